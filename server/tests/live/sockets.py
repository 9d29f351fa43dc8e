import json
from collections.abc import Iterator
from contextlib import contextmanager

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from tests.processes import ApiProcess
from trenchline.authentication import create_access_token
from trenchline.users.models import User

# Shorter than the heartbeat interval, so that waiting for a missing message ends.
RECEIVE_TIMEOUT_SECONDS = 20


def connect_socket(api: ApiProcess) -> ClientConnection:
    # With a bounded queue, a socket that is not being read stops answering pings.
    return connect(f"ws://127.0.0.1:{api.port}/live", max_queue=None)


@contextmanager
def connect_user(api: ApiProcess, user: User) -> Iterator[ClientConnection]:
    with connect_socket(api) as socket:
        send_token(socket, create_access_token(user.id))
        wait_for_message(socket, "ready")
        yield socket


def send_token(socket: ClientConnection, access_token: str) -> None:
    socket.send(json.dumps({"type": "authenticate", "accessToken": access_token}))


def wait_for_message(socket: ClientConnection, message_type: str) -> dict[str, str]:
    while True:
        message = json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))
        if message["type"] == message_type:
            return message


def receive_close_code(socket: ClientConnection) -> int:
    with pytest.raises(ConnectionClosed) as raised:
        wait_for_message(socket, "heartbeat")
    return raised.value.rcvd.code
