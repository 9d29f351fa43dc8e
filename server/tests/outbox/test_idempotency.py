from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient

from tests.device import Device, create_id, get_error
from tests.factories import create_user


def test_replay_returns_first_result_after_row_changed(manager_device: Device) -> None:
    item = manager_device.build_create("task")
    task = manager_device.apply(item)
    manager_device.update("task", task, title="Lay duct")

    assert manager_device.apply(item) == task


def test_replayed_update_is_not_a_conflict(manager_device: Device) -> None:
    item = manager_device.build_update("task", manager_device.create("task"), progress=40)
    updated = manager_device.apply(item)

    assert manager_device.apply(item) == updated


def test_replay_does_not_advance_cursor(field_device: Device) -> None:
    item = field_device.build_create("fieldReport")
    field_device.apply(item)
    cursor = field_device.pull()["cursor"]

    field_device.send_batch([item])

    assert field_device.pull()["cursor"] == cursor


def test_item_repeated_within_batch_is_applied_once(field_device: Device) -> None:
    item = field_device.build_create("fieldReport")

    first, second = field_device.send_batch([item, item])

    assert first == second
    assert field_device.pull_rows("fieldReport") == [first["row"]]


def test_concurrent_replays_store_one_report(field_device: Device) -> None:
    item = field_device.build_create("fieldReport")

    with ThreadPoolExecutor(8) as executor:
        rows = list(executor.map(field_device.apply, [item] * 8))

    assert rows == field_device.pull_rows("fieldReport") * 8


def test_concurrent_replays_create_one_project(client: TestClient) -> None:
    device = Device(client, create_user(can_create_projects=True), create_id())

    with ThreadPoolExecutor(8) as executor:
        rows = list(executor.map(device.apply, [device.build_create("project")] * 8))

    assert rows == device.pull_rows("project") * 8


def test_same_id_sent_to_two_projects_concurrently_is_stored_once(
    manager_device: Device, other_project_device: Device
) -> None:
    entity_id = create_id()

    def create_package(device: Device) -> int:
        return device.send(device.build_create("workPackage") | {"entityId": entity_id}).status_code

    with ThreadPoolExecutor(2) as executor:
        statuses = executor.map(create_package, [manager_device, other_project_device])

    assert sorted(statuses) == [200, 422]


def test_rejected_item_succeeds_once_its_cause_is_gone(manager_device: Device) -> None:
    package_item = manager_device.build_create("workPackage")
    task_item = manager_device.build_create("task", workPackageId=package_item["entityId"])
    assert manager_device.send(task_item).status_code == 422
    manager_device.apply(package_item)

    assert manager_device.send(task_item).status_code == 200


def test_stored_result_is_not_returned_to_another_user(manager_device: Device) -> None:
    item = manager_device.build_create("task")
    manager_device.apply(item)
    non_member = Device(manager_device.client, create_user(), manager_device.project_id)

    assert get_error(non_member.send(item)) == (403, "membership_required")
