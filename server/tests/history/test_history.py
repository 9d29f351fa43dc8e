from tests.device import Device
from trenchline.history.schemas import HistoryPage


def test_update_records_user_and_changed_fields(
    manager_device: Device, field_device: Device
) -> None:
    task = manager_device.create("task")

    field_device.update("task", task, status="open", progress=30)

    [entry] = manager_device.pull_history()
    assert entry["entityId"] == task["id"]
    assert entry["userId"] == str(field_device.user.id)
    assert entry["changes"] == {"progress": {"from": 0, "to": 30}}


def test_effect_of_report_names_the_report(manager_device: Device) -> None:
    task = manager_device.create("task")

    report = manager_device.create("fieldReport", taskId=task["id"], progress=30)

    [entry] = manager_device.pull_history()
    assert (entry["entity"], entry["fieldReportId"]) == ("task", report["id"])


def test_entries_outlive_deleted_row(manager_device: Device) -> None:
    task = manager_device.create("task")
    manager_device.update("task", task, dueDate="2027-03-01")

    manager_device.delete("task", task)

    assert [entry["op"] for entry in manager_device.pull_history()] == ["update", "delete"]


def test_update_without_change_records_nothing(manager_device: Device) -> None:
    task = manager_device.create("task")

    manager_device.update("task", task, title=task["title"])

    assert manager_device.pull_history() == []


def test_history_is_paged_in_order(manager_device: Device) -> None:
    task = manager_device.create("task")
    for progress in (10, 20, 30):
        task = manager_device.update("task", task, progress=progress)

    first = manager_device.get("history", limit=2).json()
    second = manager_device.get("history", limit=2, since=first["cursor"]).json()

    entries = first["entries"] + second["entries"]
    assert [entry["changes"]["progress"]["to"] for entry in entries] == [10, 20, 30]
    assert (first["hasMore"], second["hasMore"]) == (True, False)


def test_page_matches_its_schema(manager_device: Device) -> None:
    manager_device.update("task", manager_device.create("task"), status="done")

    page = manager_device.get("history").json()

    assert HistoryPage.model_validate(page).model_dump(mode="json") == page
