"""Requests that arrive while an import holds the project's lock."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from tests.device import Device, get_error
from trenchline.database import open_transaction
from trenchline.sync.changes import lock_project_for_import


@contextmanager
def hold_import_lock(device: Device) -> Iterator[None]:
    with open_transaction() as session:
        lock_project_for_import(session, UUID(device.project_id))
        yield


def test_write_is_rejected_without_waiting(field_device: Device) -> None:
    with hold_import_lock(field_device):
        response = field_device.send(field_device.build_create("fieldReport"))

    assert get_error(response) == (503, "project_busy")


def test_rejected_write_succeeds_after_the_import(field_device: Device) -> None:
    item = field_device.build_create("fieldReport")
    with hold_import_lock(field_device):
        field_device.send(item)

    assert field_device.send(item).status_code == 200


def test_batch_applies_the_items_of_other_projects(
    manager_device: Device, other_project_device: Device
) -> None:
    items = [
        manager_device.build_create("fieldReport"),
        other_project_device.build_create("fieldReport"),
    ]

    with hold_import_lock(manager_device):
        results = manager_device.send_batch(items)

    assert [result["status"] for result in results] == [503, 200]


def test_pull_is_not_blocked(field_device: Device) -> None:
    with hold_import_lock(field_device):
        assert field_device.get("sync").status_code == 200
