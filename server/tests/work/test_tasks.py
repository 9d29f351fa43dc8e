from tests.device import Device, get_error
from tests.factories import create_user


def test_task_created_as_done_has_full_progress(manager_device: Device) -> None:
    assert manager_device.create("task", status="done", progress=10)["progress"] == 100


def test_marking_done_forces_full_progress(manager_device: Device, field_device: Device) -> None:
    task = manager_device.create("task")

    assert field_device.update("task", task, status="done")["progress"] == 100


def test_done_task_keeps_full_progress(manager_device: Device) -> None:
    task = manager_device.create("task", status="done")

    assert manager_device.update("task", task, progress=40)["progress"] == 100


def test_reopened_task_accepts_lower_progress(manager_device: Device) -> None:
    task = manager_device.create("task", status="done")

    assert manager_device.update("task", task, status="open", progress=40)["progress"] == 40


def test_full_progress_does_not_mark_done(manager_device: Device) -> None:
    task = manager_device.create("task")

    assert manager_device.update("task", task, progress=100)["status"] == "open"


def test_status_change_takes_device_time(manager_device: Device) -> None:
    item = manager_device.build_update("task", manager_device.create("task"), progress=10)

    task = manager_device.apply(item | {"changedAt": "2020-01-01T10:00:00+02:00"})

    assert task["statusChangedAt"] == "2020-01-01T08:00:00.000Z"


def test_future_device_time_is_clamped(manager_device: Device) -> None:
    item = manager_device.build_update("task", manager_device.create("task"), progress=10)

    task = manager_device.apply(item | {"changedAt": "2900-01-01T00:00:00Z"})

    assert task["statusChangedAt"] == task["updatedAt"]


def test_member_can_be_assigned(manager_device: Device, field_device: Device) -> None:
    assignee_id = str(field_device.user.id)

    assert manager_device.create("task", assigneeId=assignee_id)["assigneeId"] == assignee_id


def test_non_member_cannot_be_assigned(manager_device: Device) -> None:
    item = manager_device.build_create("task", assigneeId=str(create_user().id))

    assert get_error(manager_device.send(item)) == (422, "reference_not_found")
