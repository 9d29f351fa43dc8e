from itertools import permutations

import pytest

from tests.device import Device, Json, get_error

MORNING = "2020-06-01T08:00:00.000Z"
NOON = "2020-06-01T12:00:00.000Z"
EVENING = "2020-06-01T18:00:00.000Z"


@pytest.fixture
def route(manager_device: Device) -> Json:
    return manager_device.create("feature")


@pytest.fixture
def task(manager_device: Device, route: Json) -> Json:
    return manager_device.create("task", featureId=route["id"])


def test_report_applies_status_and_progress_to_task(field_device: Device, task: Json) -> None:
    field_device.create("fieldReport", taskId=task["id"], status="blocked", progress=40)

    current = field_device.pull_row("task", task)
    assert (current["status"], current["progress"]) == ("blocked", 40)


def test_done_report_forces_full_progress(field_device: Device, task: Json) -> None:
    field_device.create("fieldReport", taskId=task["id"], status="done", progress=40)

    assert field_device.pull_row("task", task)["progress"] == 100


def test_report_without_status_or_progress_leaves_task(field_device: Device, task: Json) -> None:
    field_device.create("fieldReport", taskId=task["id"])

    assert field_device.pull_row("task", task) == task


def test_report_copies_feature_and_title_of_task(field_device: Device, task: Json) -> None:
    report = field_device.create("fieldReport", taskId=task["id"])

    assert (report["featureId"], report["subjectName"]) == (task["featureId"], task["title"])


def test_task_report_leaves_feature(field_device: Device, task: Json, route: Json) -> None:
    field_device.create("fieldReport", taskId=task["id"], status="in_progress")

    assert field_device.pull_row("feature", route) == route


def test_feature_report_applies_status(field_device: Device, route: Json) -> None:
    field_device.create("fieldReport", featureId=route["id"], status="built")

    assert field_device.pull_row("feature", route)["status"] == "built"


def test_field_user_cannot_set_documented(field_device: Device, route: Json) -> None:
    item = field_device.build_create("fieldReport", featureId=route["id"], status="documented")

    assert get_error(field_device.send(item)) == (403, "permission_denied")


def test_manager_report_sets_documented(manager_device: Device, route: Json) -> None:
    manager_device.create("fieldReport", featureId=route["id"], status="documented")

    assert manager_device.pull_row("feature", route)["status"] == "documented"


def test_task_report_rejects_feature_status(field_device: Device, task: Json) -> None:
    item = field_device.build_create("fieldReport", taskId=task["id"], status="built")

    assert get_error(field_device.send(item)) == (422, "validation_failed")


def test_feature_report_rejects_task_status(field_device: Device, route: Json) -> None:
    item = field_device.build_create("fieldReport", featureId=route["id"], status="done")

    assert get_error(field_device.send(item)) == (422, "validation_failed")


def test_report_older_than_task_edit_is_kept_without_effect(
    manager_device: Device, field_device: Device, task: Json
) -> None:
    edited = manager_device.update("task", task, progress=80)

    report = field_device.create("fieldReport", taskId=task["id"], progress=20, capturedAt=NOON)

    assert report["progress"] == 20
    assert field_device.pull_row("task", task) == edited


def test_title_edit_does_not_suppress_older_report(
    manager_device: Device, field_device: Device, task: Json
) -> None:
    manager_device.update("task", task, title="Lay duct")

    field_device.create("fieldReport", taskId=task["id"], progress=20, capturedAt=NOON)

    assert field_device.pull_row("task", task)["progress"] == 20


@pytest.mark.parametrize("order", list(permutations(range(3))), ids=str)
def test_latest_capture_wins_in_any_arrival_order(
    field_device: Device, task: Json, order: tuple[int, ...]
) -> None:
    captures = [(MORNING, 50), (NOON, 25), (EVENING, 50)]

    for captured_at, progress in (captures[index] for index in order):
        field_device.create(
            "fieldReport", taskId=task["id"], progress=progress, capturedAt=captured_at
        )

    assert field_device.pull_row("task", task)["progress"] == 50


def test_future_capture_does_not_suppress_later_report(field_device: Device, task: Json) -> None:
    field_device.create(
        "fieldReport", taskId=task["id"], progress=10, capturedAt="2900-01-01T00:00:00Z"
    )

    field_device.create("fieldReport", taskId=task["id"], progress=60)

    assert field_device.pull_row("task", task)["progress"] == 60


def test_report_on_deleted_task_is_kept_and_leaves_feature(
    manager_device: Device, field_device: Device, task: Json, route: Json
) -> None:
    manager_device.delete("task", task)

    report = field_device.create(
        "fieldReport", taskId=task["id"], featureId=route["id"], status="in_progress"
    )

    assert (report["taskId"], report["featureId"]) == (None, route["id"])
    assert field_device.pull_row("feature", route) == route


def test_report_on_deleted_feature_is_kept(
    manager_device: Device, field_device: Device, route: Json
) -> None:
    manager_device.delete("feature", route)

    report = field_device.create("fieldReport", featureId=route["id"], status="built")

    assert (report["featureId"], report["status"]) == (None, "built")


def test_report_cannot_approve_itself(field_device: Device) -> None:
    assert field_device.create("fieldReport", reviewState="approved")["reviewState"] == "pending"


def test_review_records_reviewer(manager_device: Device, field_device: Device) -> None:
    report = field_device.create("fieldReport")

    reviewed = manager_device.update("fieldReport", report, reviewState="approved")

    assert reviewed["reviewedBy"] == str(manager_device.user.id)
    assert reviewed["reviewedAt"] == reviewed["updatedAt"]


def test_returning_report_requires_reason(manager_device: Device, field_device: Device) -> None:
    report = field_device.create("fieldReport")

    response = manager_device.send(
        manager_device.build_update("fieldReport", report, reviewState="returned", reviewNote=" ")
    )

    assert get_error(response) == (422, "validation_failed")


def test_author_receives_returned_report(manager_device: Device, field_device: Device) -> None:
    report = field_device.create("fieldReport")

    manager_device.update("fieldReport", report, reviewState="returned", reviewNote="No depth")

    current = field_device.pull_row("fieldReport", report)
    assert (current["reviewState"], current["reviewNote"]) == ("returned", "No depth")


def test_manager_cannot_edit_report_content(manager_device: Device, field_device: Device) -> None:
    item = manager_device.build_update("fieldReport", field_device.create("fieldReport"), note="")

    assert get_error(manager_device.send(item)) == (422, "validation_failed")
