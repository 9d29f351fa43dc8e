"""Real server, worker and Redis processes. They inherit the test session's environment."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ApiProcess:
    port: int
    process: subprocess.Popen[bytes]

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after {WAIT_TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@contextmanager
def run_api(**environment: str) -> Iterator[ApiProcess]:
    port = find_free_port()
    arguments = ["trenchline.main:app", "--port", str(port), "--log-level", "warning"]
    with _run_process([sys.executable, "-m", "uvicorn", *arguments], environment) as process:
        wait_until(lambda: _is_listening(port))
        yield ApiProcess(port, process)


@contextmanager
def run_celery(*arguments: str, **environment: str) -> Iterator[None]:
    command = [sys.executable, "-m", "celery", "--quiet", "-A", "trenchline.worker", *arguments]
    with _run_process(command, environment):
        yield


@contextmanager
def run_redis(port: int) -> Iterator[None]:
    with _run_process(
        ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""], {}
    ):
        wait_until(lambda: _is_listening(port))
        yield


@contextmanager
def _run_process(
    command: list[str], environment: dict[str, str]
) -> Iterator[subprocess.Popen[bytes]]:
    with subprocess.Popen(command, env=os.environ | environment) as process:
        try:
            yield process
        finally:
            process.kill()


def _is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0
