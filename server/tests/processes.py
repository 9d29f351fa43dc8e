"""Real server processes on loopback. They inherit this process's environment."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import suppress
from typing import Self

import psutil

WAIT_TIMEOUT_SECONDS = 60
START_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


class ServerProcess:
    """Runs for the duration of a `with` block, within which it can be killed and started again."""

    def __init__(
        self,
        command: list[str],
        environment: dict[str, str] | None = None,
        is_ready: Callable[[], bool] = lambda: True,
        user: str | None = None,
    ) -> None:
        self._command = command
        self._environment = environment or {}
        self._is_ready = is_ready
        self._user = user

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    @property
    def pid(self) -> int:
        return self._process.pid

    def start(self) -> None:
        environment = os.environ | self._environment
        self._process = subprocess.Popen(self._command, env=environment, user=self._user)
        try:
            wait_until(self._is_ready, START_TIMEOUT_SECONDS)
        except BaseException:
            self.kill()
            raise

    def kill(self) -> None:
        """Send SIGKILL to the process and its descendants."""
        if self._process.poll() is not None:
            return
        parent = psutil.Process(self.pid)
        # Stops the parent from replacing a child that has been killed.
        parent.suspend()
        for process in [*parent.children(recursive=True), parent]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()


class ApiProcess(ServerProcess):
    def __init__(self, worker_count: int, environment: dict[str, str]) -> None:
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        options = f"--port {self.port} --workers {worker_count} --log-level warning"
        # On a busy machine, Uvicorn would otherwise restart workers that are still importing.
        options += f" --timeout-worker-healthcheck {START_TIMEOUT_SECONDS}"
        # Longer than the clients' keep-alive, so that no request meets a closing connection.
        options += " --timeout-keep-alive 75"
        command = [sys.executable, "-m", "uvicorn", "trenchline.main:app", *options.split()]
        super().__init__(command, environment, lambda: _is_listening(self.port))


def run_api(worker_count: int = 1, **environment: str) -> ApiProcess:
    return ApiProcess(worker_count, environment)


def run_celery(*arguments: str, **environment: str) -> ServerProcess:
    command = [sys.executable, "-m", "celery", "--quiet", "-A", "trenchline.worker", *arguments]
    return ServerProcess(command, environment)


def run_redis(port: int) -> ServerProcess:
    options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--logfile", os.devnull]
    return ServerProcess(["redis-server", *options], is_ready=lambda: _is_listening(port))


def wait_until(
    condition: Callable[[], object], timeout_seconds: float = WAIT_TIMEOUT_SECONDS
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is false after {timeout_seconds} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
    return port


def _is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0
