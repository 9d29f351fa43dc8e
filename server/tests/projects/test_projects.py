from fastapi.testclient import TestClient

from tests.device import DEFAULT_PAYLOADS, Device, Json, create_id, get_error
from tests.factories import create_user, get_auth_headers


def list_projects(device: Device) -> list[Json]:
    return device.client.get("/projects", headers=get_auth_headers(device.user)).json()


def delete_project(device: Device) -> None:
    device.delete("project", {"id": device.project_id})


def test_list_requires_access_token(client: TestClient) -> None:
    assert get_error(client.get("/projects")) == (401, "unauthenticated")


def test_list_has_only_own_projects_with_role_and_cursor(
    field_device: Device, other_project_device: Device
) -> None:
    page = field_device.pull()

    assert list_projects(field_device) == [
        page["changes"]["projects"][0] | {"role": "field", "cursor": page["cursor"]}
    ]


def test_creator_becomes_active_manager(manager_device: Device) -> None:
    [membership] = manager_device.pull_rows("membership")

    assert (membership["role"], membership["state"]) == ("manager", "active")


def test_creating_project_requires_account_flag(client: TestClient) -> None:
    device = Device(client, create_user(), create_id())

    assert get_error(device.send(device.build_create("project"))) == (403, "permission_denied")


def test_create_cannot_take_over_existing_project(manager_device: Device) -> None:
    user = create_user(can_create_projects=True)
    device = Device(manager_device.client, user, manager_device.project_id)

    assert get_error(device.send(device.build_create("project"))) == (422, "already_exists")


def test_end_date_cannot_precede_stored_start_date(manager_device: Device) -> None:
    [project] = manager_device.pull_rows("project")

    response = manager_device.send(
        manager_device.build_update("project", project, endDate="2027-01-03")
    )

    assert get_error(response) == (422, "validation_failed")


def test_deleted_project_gives_membership_required(
    manager_device: Device, field_device: Device
) -> None:
    for entity in DEFAULT_PAYLOADS.keys() - {"project"}:
        manager_device.create(entity)

    delete_project(manager_device)

    assert get_error(field_device.get("sync")) == (403, "membership_required")


def test_replayed_delete_succeeds(manager_device: Device) -> None:
    item = manager_device.build_delete("project", {"id": manager_device.project_id})
    manager_device.apply(item)

    assert manager_device.send(item).json() == {"row": None}


def test_replayed_create_does_not_restore_deleted_project(client: TestClient) -> None:
    device = Device(client, create_user(can_create_projects=True), create_id())
    item = device.build_create("project")
    device.apply(item)
    delete_project(device)

    device.send(item)

    assert list_projects(device) == []
