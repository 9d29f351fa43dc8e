from collections.abc import Iterator

import pytest
from fastapi.testclient import TestClient

from tests.device import Device
from tests.device_fixtures import create_manager_device, invite_device
from tests.factories import create_user
from tests.live.sockets import (
    connect_socket,
    connect_user,
    receive_close_code,
    send_token,
    wait_for_message,
)
from tests.processes import ApiProcess, run_api
from trenchline.authentication import create_access_token
from trenchline.live import router
from trenchline.memberships.models import Role
from trenchline.settings import get_settings


@pytest.fixture(scope="module")
def api() -> Iterator[ApiProcess]:
    """Sockets connect to this process, while the devices write in the test's own process."""
    with run_api() as api:
        yield api


@pytest.mark.parametrize("role", Role)
def test_member_is_notified_of_change_in_other_process(
    api: ApiProcess, manager_device: Device, role: Role
) -> None:
    with connect_user(api, invite_device(manager_device, role).user) as socket:
        manager_device.create("workPackage")

        assert wait_for_message(socket, "projectChanged")["projectId"] == manager_device.project_id


def test_non_member_is_not_notified_of_change(
    api: ApiProcess, client: TestClient, manager_device: Device
) -> None:
    own_device = create_manager_device(client)

    with connect_user(api, own_device.user) as socket:
        manager_device.create("workPackage")
        own_device.create("workPackage")

        assert wait_for_message(socket, "projectChanged")["projectId"] == own_device.project_id


def test_new_member_is_notified_of_joined_project(api: ApiProcess, manager_device: Device) -> None:
    user = create_user()

    with connect_user(api, user) as socket:
        manager_device.create("membership", invitedEmail=user.email)

        assert wait_for_message(socket, "projectChanged")["projectId"] == manager_device.project_id


def test_removed_member_is_notified_and_disconnected(
    api: ApiProcess, manager_device: Device
) -> None:
    user = create_user()
    membership = manager_device.create("membership", invitedEmail=user.email)

    with connect_user(api, user) as socket:
        manager_device.delete("membership", membership)

        assert wait_for_message(socket, "projectRemoved")["projectId"] == manager_device.project_id
        assert receive_close_code(socket) == router.CLOSE_CODE_MEMBERSHIP_REMOVED


def test_member_is_notified_of_deleted_project(
    api: ApiProcess, manager_device: Device, viewer_device: Device
) -> None:
    with connect_user(api, viewer_device.user) as socket:
        manager_device.delete("project", {"id": manager_device.project_id})

        assert wait_for_message(socket, "projectRemoved")["projectId"] == manager_device.project_id


@pytest.mark.parametrize(
    "message", ['{"type": "authenticate", "accessToken": "invalid"}', "{", b"\x00"]
)
def test_socket_without_valid_token_is_closed(api: ApiProcess, message: str | bytes) -> None:
    with connect_socket(api) as socket:
        socket.send(message)

        assert receive_close_code(socket) == router.CLOSE_CODE_UNAUTHENTICATED


def test_socket_is_closed_when_token_expires(
    api: ApiProcess, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(get_settings(), "access_token_lifetime_seconds", 2)

    with connect_socket(api) as socket:
        send_token(socket, create_access_token(create_user().id))

        assert receive_close_code(socket) == router.CLOSE_CODE_UNAUTHENTICATED


def test_silent_socket_is_closed(client: TestClient, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/live") as socket:
        assert socket.receive()["code"] == router.CLOSE_CODE_UNAUTHENTICATED


def test_idle_socket_receives_heartbeats(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(router, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    token = create_access_token(create_user().id)

    with client.websocket_connect("/live") as socket:
        socket.send_json({"type": "authenticate", "accessToken": token})

        assert {"type": "heartbeat"} in [socket.receive_json(), socket.receive_json()]
