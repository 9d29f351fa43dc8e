"""Restores the dump of each release, migrates it to head and reads it through the API."""

import json
import os
import subprocess
import sys
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import psycopg
import pytest
from httpx2 import Client

from tests.accounts.factories import get_bearer_headers, post_login
from tests.databases import create_temporary_database
from tests.device import DEFAULT_PAYLOADS, Json, create_id
from tests.environment import SERVER_DIRECTORY
from tests.processes import run_api

RELEASE_DIRECTORIES = sorted(path.parent for path in Path(__file__).parent.glob("*/dump.sql"))


@pytest.fixture(scope="module", params=RELEASE_DIRECTORIES, ids=lambda path: path.name)
def release_directory(request: pytest.FixtureRequest) -> Path:
    return request.param


@pytest.fixture(scope="module")
def saved(release_directory: Path) -> Json:
    return json.loads((release_directory / "responses.json").read_text())


@pytest.fixture(scope="module")
def database_url(release_directory: Path) -> Iterator[str]:
    with create_temporary_database("trenchline_release") as url:
        with psycopg.connect(url) as connection:
            connection.execute((release_directory / "dump.sql").read_bytes())
        run_alembic(url, "upgrade", "head").check_returncode()
        yield url


@pytest.fixture(scope="module")
def manager_client(database_url: str, saved: Json) -> Iterator[Client]:
    with run_api(DATABASE_URL=database_url) as api, Client(base_url=api.url, timeout=30) as client:
        tokens = post_login(client, saved["email"]).raise_for_status().json()
        client.headers.update(get_bearer_headers(tokens))
        yield client


def run_alembic(database_url: str, *arguments: str) -> subprocess.CompletedProcess[bytes]:
    environment = os.environ | {"DATABASE_URL": database_url}
    command = [sys.executable, "-m", "alembic", *arguments]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=False)


def select_expected_fields(actual: Any, expected: Any) -> Any:
    """Return `actual` in the row order of `expected`, without what a later release added."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {name: select_expected_fields(actual[name], expected[name]) for name in expected}
    if isinstance(actual, list) and expected and isinstance(expected[0], dict):
        actual_by_id = {row["id"]: row for row in actual}
        return [select_expected_fields(actual_by_id[row["id"]], row) for row in expected]
    return actual


def test_migrated_schema_matches_models(database_url: str) -> None:
    assert run_alembic(database_url, "check").returncode == 0


@pytest.mark.parametrize("resource", ["sync", "history", "imports"])
def test_saved_data_is_unchanged(manager_client: Client, saved: Json, resource: str) -> None:
    actual = manager_client.get(f"/projects/{saved['projectId']}/{resource}").json()

    assert select_expected_fields(actual, saved[resource]) == saved[resource]


def test_item_applied_before_the_upgrade_is_replayed(manager_client: Client, saved: Json) -> None:
    response = manager_client.post("/outbox", json=saved["appliedItem"])

    assert response.json()["row"] in saved["sync"]["changes"]["fieldReports"]


def test_migrated_database_accepts_writes(manager_client: Client) -> None:
    project_id = create_id()
    item = {"id": create_id(), "projectId": project_id, "entityId": project_id, "op": "create"}

    response = manager_client.post(
        "/outbox", json=item | {"entity": "project", "payload": DEFAULT_PAYLOADS["project"]}
    )

    assert response.status_code == 200
