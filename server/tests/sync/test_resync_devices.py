from click.testing import CliRunner
from fastapi.testclient import TestClient

from tests.device import Device
from tests.factories import get_auth_headers
from trenchline.cli import cli


def test_device_ahead_of_restored_database_pulls_all_rows(manager_device: Device) -> None:
    manager_device.create("task")
    original_page = manager_device.pull()

    CliRunner().invoke(cli, ["resync-devices"], catch_exceptions=False)

    page = manager_device.pull(since=original_page["cursor"] + 1000)
    assert page["changes"] == original_page["changes"]


def test_change_after_resync_is_pulled_incrementally(manager_device: Device) -> None:
    manager_device.create("workPackage")
    CliRunner().invoke(cli, ["resync-devices"], catch_exceptions=False)
    cursor = manager_device.pull()["cursor"]

    work_package = manager_device.create("workPackage")

    assert manager_device.pull(since=cursor)["changes"]["workPackages"] == [work_package]


def test_resync_changes_last_restore(client: TestClient, manager_device: Device) -> None:
    headers = get_auth_headers(manager_device.user)
    previous_restore = client.get("/last-restore", headers=headers).json()

    CliRunner().invoke(cli, ["resync-devices"], catch_exceptions=False)

    assert client.get("/last-restore", headers=headers).json() != previous_restore
