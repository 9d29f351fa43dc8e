import pytest

from tests.device import Device, get_error


@pytest.mark.parametrize(
    ("parent", "field_name", "child"),
    [
        ("feature", "featureId", "task"),
        ("feature", "featureId", "document"),
        ("feature", "featureId", "fieldReport"),
        ("feature", "featureId", "scan"),
        ("task", "taskId", "fieldReport"),
        ("task", "taskId", "document"),
        ("task", "taskId", "scan"),
    ],
)
def test_deleting_parent_unlinks_child(
    manager_device: Device, parent: str, field_name: str, child: str
) -> None:
    parent_row = manager_device.create(parent)
    child_row = manager_device.create(child, **{field_name: parent_row["id"]})
    cursor = manager_device.pull()["cursor"]

    manager_device.delete(parent, parent_row)

    [pulled] = manager_device.pull(since=cursor)["changes"][f"{child}s"]
    assert (pulled["id"], pulled[field_name]) == (child_row["id"], None)


@pytest.mark.parametrize(
    ("parent", "field_name", "child"),
    [
        ("feature", "featureId", "unit"),
        ("workPackage", "workPackageId", "task"),
        ("task", "taskId", "comment"),
        ("document", "documentId", "scan"),
        ("scan", "scanId", "document"),
        ("scan", "scanId", "measurement"),
    ],
)
def test_deleting_parent_deletes_child(
    manager_device: Device, parent: str, field_name: str, child: str
) -> None:
    parent_row = manager_device.create(parent)
    child_row = manager_device.create(child, **{field_name: parent_row["id"]})

    manager_device.delete(parent, parent_row)

    assert {"entity": child, "id": child_row["id"]} in manager_device.pull()["removed"]


def test_deleting_work_package_keeps_reports_of_its_tasks(manager_device: Device) -> None:
    task = manager_device.create("task", title="Dig trench")
    manager_device.create("fieldReport", taskId=task["id"])

    manager_device.delete("workPackage", {"id": task["workPackageId"]})

    [report] = manager_device.pull_rows("fieldReport")
    assert (report["taskId"], report["subjectName"]) == (None, "Dig trench")


def test_deleting_cover_document_deletes_whole_photoset(field_device: Device) -> None:
    scan = field_device.create("scan")
    field_device.create("document", scanId=scan["id"])
    field_device.create("measurement", scanId=scan["id"])

    field_device.delete("document", {"id": scan["documentId"]})

    changes = field_device.pull()["changes"]
    assert changes["documents"] == changes["scans"] == changes["measurements"] == []


def test_optional_link_to_deleted_row_is_stored_as_null(manager_device: Device) -> None:
    feature = manager_device.create("feature")
    manager_device.delete("feature", feature)

    assert manager_device.create("document", featureId=feature["id"])["featureId"] is None


def test_required_link_to_deleted_row_gives_parent_deleted(manager_device: Device) -> None:
    task = manager_device.create("task")
    manager_device.delete("task", task)

    response = manager_device.send(manager_device.build_create("comment", taskId=task["id"]))

    assert get_error(response) == (410, "parent_deleted")
