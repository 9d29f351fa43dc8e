from typing import Any
from uuid import UUID

from tests.device import Device, Json
from tests.factories import get_auth_headers
from trenchline.exports.runner import run_export


def run_worker(device: Device, export: Json) -> Json:
    run_export(UUID(export["id"]))
    return device.pull_row("export", export)


def create_finished_export(device: Device, **payload: Any) -> Json:
    return run_worker(device, device.create("export", **payload))


def download_export(device: Device, export: Json) -> bytes:
    response = device.client.get(
        f"/files/{export['fileRef']}", headers=get_auth_headers(device.user)
    )
    return response.raise_for_status().content
