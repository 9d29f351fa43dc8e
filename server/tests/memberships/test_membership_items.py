from concurrent.futures import ThreadPoolExecutor

from tests.device import Device, Json, create_id, get_error
from tests.device_fixtures import invite_device
from tests.factories import create_email, create_user
from trenchline.accounts.service import find_user_by_email
from trenchline.database import open_transaction


def get_membership(device: Device) -> Json:
    [membership] = [
        row for row in device.pull_rows("membership") if row["userId"] == str(device.user.id)
    ]
    return membership


def test_user_who_has_signed_in_is_active_at_once(field_device: Device) -> None:
    assert get_membership(field_device)["state"] == "active"


def test_invitation_creates_account_with_pending_membership(manager_device: Device) -> None:
    email = create_email()

    membership = manager_device.create("membership", invitedEmail=email)

    with open_transaction() as session:
        user = find_user_by_email(session, email)
    assert (membership["state"], membership["userId"]) == ("invited", str(user.id))


def test_invitation_ignores_case_and_surrounding_spaces(manager_device: Device) -> None:
    user = create_user()

    membership = manager_device.create("membership", invitedEmail=f" {user.email.upper()} ")

    assert membership["userId"] == str(user.id)


def test_member_cannot_be_invited_twice(manager_device: Device, field_device: Device) -> None:
    item = manager_device.build_create("membership", invitedEmail=field_device.user.email)

    assert get_error(manager_device.send(item)) == (422, "already_member")


def test_invited_manager_may_create_projects(manager_device: Device) -> None:
    device = Device(
        manager_device.client, invite_device(manager_device, "manager").user, create_id()
    )

    assert device.send(device.build_create("project")).status_code == 200


def test_role_change_applies_to_next_item(manager_device: Device, field_device: Device) -> None:
    manager_device.update("membership", get_membership(field_device), role="viewer")

    response = field_device.send(field_device.build_create("fieldReport"))

    assert get_error(response) == (403, "permission_denied")


def test_removed_member_gets_membership_required(
    manager_device: Device, field_device: Device
) -> None:
    manager_device.delete("membership", get_membership(field_device))

    assert get_error(field_device.get("sync")) == (403, "membership_required")


def test_removed_member_keeps_display_name(manager_device: Device, field_device: Device) -> None:
    manager_device.delete("membership", get_membership(field_device))

    expected = {"id": str(field_device.user.id), "displayName": field_device.user.display_name}
    assert expected in manager_device.pull_rows("user")


def test_removed_member_can_be_invited_again(manager_device: Device, field_device: Device) -> None:
    manager_device.delete("membership", get_membership(field_device))

    manager_device.create("membership", invitedEmail=field_device.user.email)

    assert field_device.get("sync").status_code == 200


def test_last_manager_cannot_be_demoted(manager_device: Device) -> None:
    item = manager_device.build_update("membership", get_membership(manager_device), role="field")

    assert get_error(manager_device.send(item)) == (422, "last_manager")


def test_pending_manager_does_not_allow_last_manager_to_leave(manager_device: Device) -> None:
    manager_device.create("membership", role="manager")

    item = manager_device.build_delete("membership", get_membership(manager_device))

    assert get_error(manager_device.send(item)) == (422, "last_manager")


def test_manager_who_leaves_loses_access_within_same_batch(manager_device: Device) -> None:
    invite_device(manager_device, "manager")
    leave = manager_device.build_delete("membership", get_membership(manager_device))

    results = manager_device.send_batch([leave, manager_device.build_create("feature")])

    assert [result["status"] for result in results] == [200, 403]


def test_two_managers_leaving_concurrently_keep_one(manager_device: Device) -> None:
    devices = [manager_device, invite_device(manager_device, "manager")]
    items = [device.build_delete("membership", get_membership(device)) for device in devices]

    with ThreadPoolExecutor(2) as executor:
        responses = executor.map(Device.send, devices, items)

    assert sorted(response.status_code for response in responses) == [200, 422]
