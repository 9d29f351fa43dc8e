from concurrent.futures import ThreadPoolExecutor

import pytest
from fastapi.testclient import TestClient

from tests.device import Device, Json, create_id
from tests.factories import create_user, get_auth_headers


def get_statuses(results: list[Json]) -> list[int]:
    return [result["status"] for result in results]


def test_items_may_depend_on_earlier_items(client: TestClient) -> None:
    device = Device(client, create_user(can_create_projects=True), create_id())
    package = device.build_create("workPackage")
    task = device.build_create("task", workPackageId=package["entityId"])
    rename = device.build_update("task", {"id": task["entityId"], "version": 1}, title="Lay duct")
    report = device.build_create("fieldReport", taskId=task["entityId"], progress=30)

    device.send_batch([device.build_create("project"), package, task, rename, report])

    [row] = device.pull_rows("task")
    assert (row["title"], row["progress"], row["version"]) == ("Lay duct", 30, 3)


def test_results_keep_order_across_projects(
    manager_device: Device, other_project_device: Device
) -> None:
    devices = [manager_device, other_project_device, manager_device]
    items = [device.build_create("feature") for device in devices]

    results = manager_device.send_batch(items)

    assert [(result["id"], result["row"]["projectId"]) for result in results] == [
        (item["id"], item["projectId"]) for item in items
    ]


@pytest.mark.parametrize("malformed", [None, 7, "text", [], {}, {"id": [], "entity": {}}], ids=repr)
def test_malformed_item_fails_alone(field_device: Device, malformed: object) -> None:
    first, last = (field_device.build_create("fieldReport") for _ in range(2))

    results = field_device.send_batch([first, malformed, last])

    assert get_statuses(results) == [200, 422, 200]
    assert len(field_device.pull_rows("fieldReport")) == 2


def test_rejected_items_fail_alone(manager_device: Device, field_device: Device) -> None:
    task = manager_device.create("task")
    items = [
        field_device.build_create("feature"),
        field_device.build_update("task", task | {"version": 5}, progress=10),
        field_device.build_create("fieldReport", progress=101),
        field_device.build_create("fieldReport") | {"projectId": create_id()},
        field_device.build_create("fieldReport"),
    ]

    results = field_device.send_batch(items)

    assert get_statuses(results) == [403, 409, 422, 403, 200]
    assert [result["id"] for result in results] == [item["id"] for item in items]


def test_result_equals_response_of_single_endpoint(manager_device: Device) -> None:
    stale_task = manager_device.create("task") | {"version": 5}
    item = manager_device.build_update("task", stale_task, progress=10)

    [result] = manager_device.send_batch([item])

    assert result == {"id": item["id"], "status": 409, **manager_device.send(item).json()}


def test_item_sees_cascade_of_earlier_delete(manager_device: Device) -> None:
    package = manager_device.build_create("workPackage")
    task = manager_device.build_create("task", workPackageId=package["entityId"])
    delete = manager_device.build_delete("workPackage", {"id": package["entityId"]})
    rename = manager_device.build_update("task", {"id": task["entityId"], "version": 1}, title="A")
    report = manager_device.build_create("fieldReport", taskId=task["entityId"])

    results = manager_device.send_batch([package, task, delete, rename, report])

    assert get_statuses(results) == [200, 200, 200, 410, 200]


def test_row_created_before_delete_can_be_updated_after_it(manager_device: Device) -> None:
    feature = manager_device.create("feature")
    package = manager_device.build_create("workPackage")
    row = {"id": package["entityId"], "version": 1}

    manager_device.send_batch(
        [
            package,
            manager_device.build_delete("feature", feature),
            manager_device.build_update("workPackage", row, name="Splicing"),
        ]
    )

    assert manager_device.pull_row("workPackage", row)["name"] == "Splicing"


def test_batch_over_limit_is_rejected(field_device: Device) -> None:
    items = [field_device.build_create("fieldReport") for _ in range(101)]

    response = field_device.client.post(
        "/outbox/batch", json={"items": items}, headers=get_auth_headers(field_device.user)
    )

    assert response.status_code == 422
    assert "at most 100 items" in response.json()["message"]


def test_400_concurrent_clients_are_all_served(field_device: Device) -> None:
    def push_and_pull(_: int) -> None:
        field_device.create("fieldReport")
        field_device.pull(limit=1)

    with ThreadPoolExecutor(400) as executor:
        list(executor.map(push_and_pull, range(400)))

    assert len(field_device.pull_rows("fieldReport")) == 400
