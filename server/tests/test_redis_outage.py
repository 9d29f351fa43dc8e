"""Redis is down, except while a test runs its own server on `redis_port`."""

import shutil
from collections.abc import Iterator
from datetime import timedelta
from pathlib import Path

import pytest
from httpx2 import Client
from sqlalchemy import delete, update

from tests.accounts.factories import create_user_with_password, post_login
from tests.device import Device
from tests.factories import create_project, create_user
from tests.files.factories import Upload, create_image
from tests.live.sockets import connect_user, wait_for_message
from tests.mail.mailbox import Mailbox
from tests.processes import (
    START_TIMEOUT_SECONDS,
    ApiProcess,
    find_free_port,
    run_api,
    run_celery,
    run_redis,
    wait_until,
)
from trenchline.database import open_transaction
from trenchline.files.models import File
from trenchline.mail.models import PendingMail

pytestmark = pytest.mark.skipif(
    shutil.which("redis-server") is None, reason="redis-server is not on PATH"
)

WORKER_ARGUMENTS = ["worker", "--pool", "solo", "--without-mingle"]


@pytest.fixture(scope="module")
def redis_port() -> int:
    return find_free_port()


@pytest.fixture(scope="module")
def redis_url(redis_port: int) -> str:
    return f"redis://127.0.0.1:{redis_port}"


@pytest.fixture(scope="module")
def api(redis_url: str) -> Iterator[ApiProcess]:
    with run_api(REDIS_URL=redis_url) as api:
        yield api


@pytest.fixture
def client(api: ApiProcess) -> Iterator[Client]:
    with Client(base_url=api.url, timeout=30) as client:
        yield client


def test_login_works_without_redis(client: Client) -> None:
    assert post_login(client, create_user_with_password().email).status_code == 200


def test_write_succeeds_without_redis(manager_device: Device) -> None:
    manager_device.create("workPackage")

    assert len(manager_device.pull_rows("workPackage")) == 1


def test_open_socket_works_after_redis_restart(
    api: ApiProcess, manager_device: Device, redis_port: int
) -> None:
    with connect_user(api, manager_device.user) as socket:
        with run_redis(redis_port):
            wait_for_message(socket, "ready")
        with run_redis(redis_port):
            wait_for_message(socket, "ready")
            manager_device.create("workPackage")

            message = wait_for_message(socket, "projectChanged")

    assert message["projectId"] == manager_device.project_id


def test_mail_requested_during_outage_is_sent(
    mailbox: Mailbox, redis_port: int, redis_url: str, tmp_path: Path
) -> None:
    with open_transaction() as session:
        # The worker would first send the hundreds of invitations that other tests left.
        session.execute(delete(PendingMail))
    email = create_user().email
    with run_api(REDIS_URL=redis_url) as api, Client(base_url=api.url) as client:
        client.post("/auth/magic", json={"email": email}).raise_for_status()
    smtp = {"SMTP_HOST": "127.0.0.1", "SMTP_PORT": str(mailbox.port), "SMTP_SECURITY": "none"}

    with (
        run_redis(redis_port),
        run_celery(*WORKER_ARGUMENTS, REDIS_URL=redis_url, **smtp),
        run_celery("beat", "--schedule", str(tmp_path / "schedule"), REDIS_URL=redis_url),
    ):
        wait_until(lambda: mailbox.get_messages(email), START_TIMEOUT_SECONDS)

    assert len(mailbox.get_messages(email)) == 1


def test_thumbnail_job_lost_during_outage_is_requeued(
    client: Client, redis_port: int, redis_url: str
) -> None:
    manager = create_user()
    with run_api(REDIS_URL=redis_url) as api, Client(base_url=api.url) as uploader:
        upload = Upload(
            uploader, manager, create_project(manager), create_image("PNG"), name="a.png"
        )
        upload.send_all().raise_for_status()
    with open_transaction() as session:
        earlier_time = File.updated_at - timedelta(hours=1)
        session.execute(
            update(File).where(File.id == upload.file_id).values(updated_at=earlier_time)
        )

    with (
        run_redis(redis_port),
        run_celery(*WORKER_ARGUMENTS, REDIS_URL=redis_url),
        run_celery("call", "files.requeue_thumbnails", REDIS_URL=redis_url),
    ):
        upload.client = client
        wait_until(lambda: upload.download_thumbnail().is_success)

        assert upload.download_thumbnail().headers["Content-Type"] == "image/jpeg"
