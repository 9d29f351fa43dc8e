"""Builds plan files and drives an import through the API, running the worker's part in process."""

import io
import json
import zipfile
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from httpx2 import Response

from tests.device import Device, Json
from tests.factories import get_auth_headers
from tests.files.factories import upload_file
from trenchline.database import open_transaction
from trenchline.imports.runner import run_import
from trenchline.projects.models import Project


def build_route(index: int = 0, end_longitude: float = 9.001, **properties: Any) -> Json:
    latitude = 52 + index / 1000
    geometry = {"type": "LineString", "coordinates": [[9, latitude], [end_longitude, latitude]]}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def build_geojson(*features: Json, **members: Any) -> bytes:
    return json.dumps({"type": "FeatureCollection", "features": features} | members).encode()


def build_zip(entries: dict[str, bytes]) -> bytes:
    stream = io.BytesIO()
    with zipfile.ZipFile(stream, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in entries.items():
            archive.writestr(name, content)
    return stream.getvalue()


def upload_plan(device: Device, content: bytes, name: str = "plan.geojson") -> str:
    project_id = UUID(device.project_id)
    with open_transaction() as session:
        project = session.get_one(Project, project_id)
    return str(
        upload_file(device.client, device.user, project, content, name=name, purpose="import")
    )


def send_import_request(device: Device, method: str, path: str = "", **body: Any) -> Response:
    return device.client.request(
        method,
        f"/projects/{device.project_id}/imports{path}",
        json=None if method in ("GET", "DELETE") else body,
        headers=get_auth_headers(device.user),
    )


@dataclass
class ImportClient:
    device: Device
    id: str

    def send(self, method: str, path: str = "", **body: Any) -> Response:
        return send_import_request(self.device, method, f"/{self.id}{path}", **body)

    def get(self, path: str = "") -> Json:
        return dict(self.send("GET", path).raise_for_status().json())

    def run_worker(self) -> Json:
        run_import(UUID(self.id))
        return self.get()

    def set_crs(self, crs: str) -> Json:
        self.send("PUT", "/crs", crs=crs).raise_for_status()
        return self.run_worker()

    def apply(self, **options: Any) -> Json:
        self.send("POST", "/apply", **options).raise_for_status()
        return self.run_worker()

    def undo(self) -> Json:
        self.send("POST", "/undo").raise_for_status()
        return self.run_worker()


def start_import(
    device: Device, content: bytes, name: str = "plan.geojson", **body: Any
) -> ImportClient:
    response = send_import_request(
        device, "POST", fileId=upload_plan(device, content, name), **body
    )
    return ImportClient(device, response.raise_for_status().json()["id"])


def analyse_plan(
    device: Device, content: bytes, name: str = "plan.geojson", **body: Any
) -> ImportClient:
    plan_import = start_import(device, content, name, **body)
    plan_import.run_worker()
    return plan_import


def import_routes(device: Device, *routes: Json, **options: Any) -> ImportClient:
    plan_import = analyse_plan(device, build_geojson(*routes))
    assert plan_import.apply(**options)["state"] == "applied"
    return plan_import
