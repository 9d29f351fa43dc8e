from concurrent.futures import ThreadPoolExecutor

from tests.device import Device, create_id, get_error


def test_update_increments_version(manager_device: Device) -> None:
    task = manager_device.create("task")

    assert manager_device.update("task", task, title="Lay duct")["version"] == 2


def test_update_keeps_fields_absent_from_payload(manager_device: Device) -> None:
    task = manager_device.create("task", dueDate="2027-03-01")

    assert manager_device.update("task", task, title="Lay duct")["dueDate"] == "2027-03-01"


def test_null_clears_optional_field(manager_device: Device) -> None:
    task = manager_device.create("task", dueDate="2027-03-01")

    assert manager_device.update("task", task, dueDate=None)["dueDate"] is None


def test_stale_update_returns_current_row(manager_device: Device) -> None:
    task = manager_device.create("task")
    current = manager_device.update("task", task, title="First")

    response = manager_device.send(manager_device.build_update("task", task, title="Second"))

    assert get_error(response) == (409, "version_conflict")
    assert response.json()["current"] == current


def test_one_of_concurrent_updates_wins(manager_device: Device) -> None:
    task = manager_device.create("task")
    items = [manager_device.build_update("task", task, title=f"Title {n}") for n in range(6)]

    with ThreadPoolExecutor(6) as executor:
        statuses = [response.status_code for response in executor.map(manager_device.send, items)]

    assert sorted(statuses) == [200, 409, 409, 409, 409, 409]


def test_stale_delete_is_a_conflict(manager_device: Device) -> None:
    task = manager_device.create("task")
    manager_device.update("task", task, progress=50)

    response = manager_device.send(manager_device.build_delete("task", task) | {"baseVersion": 1})

    assert get_error(response) == (409, "version_conflict")


def test_update_of_deleted_row_gives_entity_deleted(manager_device: Device) -> None:
    task = manager_device.create("task")
    manager_device.delete("task", task)

    response = manager_device.send(manager_device.build_update("task", task, title="Late"))

    assert get_error(response) == (410, "entity_deleted")


def test_deleted_row_cannot_be_recreated(manager_device: Device) -> None:
    item = manager_device.build_create("feature")
    manager_device.delete("feature", manager_device.apply(item))

    assert get_error(manager_device.send(item | {"id": create_id()})) == (410, "entity_deleted")


def test_second_delete_succeeds(manager_device: Device) -> None:
    task = manager_device.create("task")
    manager_device.delete("task", task)

    assert manager_device.send(manager_device.build_delete("task", task)).json() == {"row": None}


def test_server_sets_author_and_version(field_device: Device) -> None:
    report = field_device.create("fieldReport", authorId=create_id(), version=9)

    assert (report["authorId"], report["version"]) == (str(field_device.user.id), 1)
