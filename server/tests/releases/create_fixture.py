"""Saves this release's database, with rows in every table, as a fixture for later releases.

Run once per release: poetry run python -m tests.releases.create_fixture
"""

import json
import os
import subprocess
from importlib.metadata import version
from pathlib import Path

from fastapi.testclient import TestClient
from sqlalchemy import exists, select

from tests.accounts.factories import create_magic_code, create_user_with_password, post_login
from tests.device import Device, create_id
from tests.environment import create_temporary_environment
from tests.imports.factories import build_route, import_routes
from tests.sample_project import create_sample_rows
from trenchline.api import create_api
from trenchline.database import open_transaction
from trenchline.models import metadata
from trenchline.sync.commands import resync_devices


def populate_database(client: TestClient) -> dict[str, object]:
    """Return what the API answered, for comparison after a migration."""
    resync_devices.main([], standalone_mode=False)
    manager = create_user_with_password(email="manager@example.com", can_create_projects=True)
    post_login(client, manager.email).raise_for_status()
    create_magic_code(manager)
    device = Device(client, manager, create_id())
    device.create("project")
    create_sample_rows(device)
    device.delete("feature", device.create("feature"))
    import_routes(device, build_route(name="Mill Street"), nameColumn="name")
    item = device.build_create("fieldReport", note="Straße geöffnet")
    device.apply(item)
    return {
        "email": manager.email,
        "projectId": device.project_id,
        "appliedItem": item,
        "sync": device.pull(),
        "history": device.get("history").json(),
        "imports": device.get("imports").json(),
    }


def require_rows_in_every_table() -> None:
    with open_transaction() as session:
        for table in metadata.tables.values():
            if not session.scalar(select(exists().select_from(table))):
                raise RuntimeError(f"Table {table.name} is empty. Extend populate_database.")


def dump_database() -> str:
    """Return plain SQL, without the comments and psql commands that pg_dump adds."""
    options = ["--inserts", "--no-owner", "--no-privileges", os.environ["DATABASE_URL"]]
    lines = subprocess.check_output(["pg_dump", *options], text=True).splitlines(keepends=True)
    return "".join(line for line in lines if not line.startswith(("--", "\\", "\n")))


def main() -> None:
    with create_temporary_environment():
        responses = populate_database(TestClient(create_api()))
        require_rows_in_every_table()
        dump = dump_database()
    directory = Path(__file__).parent / version("trenchline")
    directory.mkdir(exist_ok=True)
    (directory / "dump.sql").write_text(dump, encoding="utf-8")
    (directory / "responses.json").write_text(json.dumps(responses, indent=2) + "\n")


if __name__ == "__main__":
    main()
