"""One device per role in a new project."""

import pytest
from httpx2 import Client

from tests.device import Device, create_id
from tests.factories import create_user


def create_manager_device(client: Client) -> Device:
    device = Device(client, create_user(can_create_projects=True), create_id())
    device.create("project")
    return device


def invite_device(manager: Device, role: str) -> Device:
    user = create_user()
    manager.create("membership", invitedEmail=user.email, role=role)
    return Device(manager.client, user, manager.project_id)


@pytest.fixture
def manager_device(client: Client) -> Device:
    return create_manager_device(client)


@pytest.fixture
def field_device(manager_device: Device) -> Device:
    return invite_device(manager_device, "field")


@pytest.fixture
def viewer_device(manager_device: Device) -> Device:
    return invite_device(manager_device, "viewer")


@pytest.fixture
def other_project_device(manager_device: Device) -> Device:
    """The same manager in a second project."""
    device = Device(manager_device.client, manager_device.user, create_id())
    device.create("project")
    return device
