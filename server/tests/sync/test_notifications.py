from uuid import UUID

import pytest

from tests.device import Device
from trenchline.sync import changes


@pytest.fixture
def published_ids(manager_device: Device, monkeypatch: pytest.MonkeyPatch) -> list[UUID]:
    project_ids: list[UUID] = []
    monkeypatch.setattr(changes, "publish_project_change", project_ids.append)
    return project_ids


def test_batch_is_published_once(manager_device: Device, published_ids: list[UUID]) -> None:
    manager_device.send_batch([manager_device.build_create("feature") for _ in range(3)])

    assert published_ids == [UUID(manager_device.project_id)]


def test_rejected_item_is_not_published(manager_device: Device, published_ids: list[UUID]) -> None:
    manager_device.send(manager_device.build_create("feature", kind="area"))

    assert published_ids == []


def test_project_deletion_is_published(manager_device: Device, published_ids: list[UUID]) -> None:
    manager_device.delete("project", {"id": manager_device.project_id})

    assert published_ids == [UUID(manager_device.project_id)]
