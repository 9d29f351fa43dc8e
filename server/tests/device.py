"""A signed-in user's view of one project through the HTTP API."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from httpx2 import Client, Response

from tests.factories import get_auth_headers
from trenchline.users.models import User

Json = dict[str, Any]

ROUTE_GEOMETRY = {"type": "LineString", "coordinates": [[11.5, 48.1], [11.501, 48.1]]}

DEFAULT_PAYLOADS: dict[str, Json] = {
    "project": {"name": "Pipe Lane", "sector": "fibre", "startDate": "2027-01-04"},
    "membership": {"role": "field"},
    "feature": {"kind": "route", "name": "Main Street", "geometry": ROUTE_GEOMETRY},
    "unit": {"floor": 1, "name": "1 left"},
    "workPackage": {"name": "Civil works"},
    "task": {"title": "Dig trench"},
    "fieldReport": {"note": "Trench open"},
    "comment": {"body": "Permit granted"},
    "document": {"folder": "photos", "name": "trench.jpg", "mime": "image/jpeg", "sizeBytes": 10},
    "scan": {"format": "photoset"},
    "measurement": {"kind": "depth", "start": [0, 0, 0], "end": [0, -1, 0], "valueM": 1},
    "export": {"kind": "geojson"},
}

REQUIRED_PARENTS = {
    "unit": ("featureId", "feature"),
    "task": ("workPackageId", "workPackage"),
    "comment": ("taskId", "task"),
    "scan": ("documentId", "document"),
    "measurement": ("scanId", "scan"),
}


def create_id() -> str:
    return str(uuid4())


@dataclass
class Device:
    client: Client
    user: User
    project_id: str

    def build_item(self, entity: str, op: str, entity_id: str, **fields: Any) -> Json:
        envelope = {"id": create_id(), "projectId": self.project_id, "entityId": entity_id}
        return envelope | {"entity": entity, "op": op} | fields

    def build_create(self, entity: str, **overrides: Any) -> Json:
        """Return a valid item. A required parent that `overrides` omits is created first."""
        payload = DEFAULT_PAYLOADS[entity] | overrides
        if entity == "membership":
            payload.setdefault("invitedEmail", f"{create_id()}@example.com")
        if entity == "document":
            payload.setdefault("fileRef", create_id())
        if entity in REQUIRED_PARENTS:
            field_name, parent = REQUIRED_PARENTS[entity]
            if field_name not in payload:
                payload[field_name] = self.create(parent)["id"]
        entity_id = self.project_id if entity == "project" else create_id()
        return self.build_item(entity, "create", entity_id, payload=payload)

    def build_update(self, entity: str, row: Json, **payload: Any) -> Json:
        return self.build_item(
            entity, "update", row["id"], baseVersion=row["version"], payload=payload
        )

    def build_delete(self, entity: str, row: Json) -> Json:
        return self.build_item(entity, "delete", row["id"], payload={})

    def send(self, item: Json) -> Response:
        return self.client.post("/outbox", json=item, headers=get_auth_headers(self.user))

    def send_batch(self, items: list[Any]) -> list[Json]:
        response = self.client.post(
            "/outbox/batch", json={"items": items}, headers=get_auth_headers(self.user)
        )
        assert response.status_code == 200, response.text
        results: list[Json] = response.json()["results"]
        return results

    def apply(self, item: Json) -> Json:
        response = self.send(item)
        assert response.status_code == 200, response.text
        row: Json = response.json()["row"]
        return row

    def create(self, entity: str, **overrides: Any) -> Json:
        return self.apply(self.build_create(entity, **overrides))

    def update(self, entity: str, row: Json, **payload: Any) -> Json:
        return self.apply(self.build_update(entity, row, **payload))

    def delete(self, entity: str, row: Json) -> None:
        self.apply(self.build_delete(entity, row))

    def get(self, resource: str, **parameters: Any) -> Response:
        return self.client.get(
            f"/projects/{self.project_id}/{resource}",
            params=parameters,
            headers=get_auth_headers(self.user),
        )

    def pull(self, **parameters: Any) -> Json:
        response = self.get("sync", **parameters)
        assert response.status_code == 200, response.text
        page: Json = response.json()
        return page

    def pull_rows(self, entity: str) -> list[Json]:
        return list(self.pull()["changes"][f"{entity}s"])

    def pull_row(self, entity: str, row: Json) -> Json:
        [current] = [pulled for pulled in self.pull_rows(entity) if pulled["id"] == row["id"]]
        return current

    def pull_history(self) -> list[Json]:
        return list(self.get("history").json()["entries"])


def get_error(response: Response) -> tuple[int, str]:
    return response.status_code, response.json()["code"]
