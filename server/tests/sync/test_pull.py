from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from tests.device import DEFAULT_PAYLOADS, Device, Json, get_error
from tests.factories import get_auth_headers
from trenchline.database import open_transaction
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import lock_project
from trenchline.sync.schemas import SyncPage
from trenchline.work.models import WorkPackage

CHILD_ENTITIES = [entity for entity in DEFAULT_PAYLOADS if entity != "project"]


def pull_pages(device: Device, since: int, **parameters: int) -> list[Json]:
    pages = [device.pull(since=since, **parameters)]
    while pages[-1]["hasMore"]:
        pages.append(device.pull(since=pages[-1]["cursor"], **parameters))
    return pages


@pytest.mark.parametrize("entity", CHILD_ENTITIES)
def test_pulled_row_equals_row_returned_by_outbox(manager_device: Device, entity: str) -> None:
    row = manager_device.create(entity)

    assert manager_device.pull_row(entity, row) == row


def test_page_matches_its_schema(manager_device: Device) -> None:
    for entity in CHILD_ENTITIES:
        manager_device.create(entity)
    manager_device.delete("unit", manager_device.create("unit"))

    page = manager_device.pull()

    assert SyncPage.model_validate(page).model_dump(mode="json") == page


def test_pull_returns_only_rows_changed_since_cursor(manager_device: Device) -> None:
    task = manager_device.create("task")
    cursor = manager_device.pull()["cursor"]
    updated = manager_device.update("task", task, title="Lay duct")

    changes = manager_device.pull(since=cursor)["changes"]

    assert {name: rows for name, rows in changes.items() if rows} == {"tasks": [updated]}


def test_pull_at_latest_cursor_is_empty(manager_device: Device) -> None:
    cursor = manager_device.pull()["cursor"]

    page = SyncPage.model_validate(manager_device.pull(since=cursor))

    assert (page.cursor, page.has_more) == (cursor, False)
    assert not any(page.changes.model_dump().values())


def test_pull_lists_deleted_row_as_removed(manager_device: Device) -> None:
    feature = manager_device.create("feature")
    cursor = manager_device.pull()["cursor"]
    manager_device.delete("feature", feature)

    removed = manager_device.pull(since=cursor)["removed"]

    assert removed == [{"entity": "feature", "id": feature["id"]}]


def test_pull_excludes_rows_of_other_projects(
    manager_device: Device, other_project_device: Device
) -> None:
    other_project_device.create("feature")

    assert manager_device.pull_rows("feature") == []


def test_pull_rejects_cursor_ahead_of_project(manager_device: Device) -> None:
    assert get_error(manager_device.get("sync", since=10**30)) == (422, "cursor_ahead")


def test_pages_split_one_large_transaction(manager_device: Device) -> None:
    cursor = manager_device.pull()["cursor"]
    with open_transaction() as session:
        project = lock_project(session, UUID(manager_device.project_id))
        changes = ChangeSet(session, project, manager_device.user.id)
        for order in range(2500):
            changes.create(WorkPackage, {"id": uuid4(), "name": "Lot", "order": order})
        changes.flush()

    pages = [
        page["changes"]["workPackages"] for page in pull_pages(manager_device, cursor, limit=1000)
    ]

    assert [len(rows) for rows in pages] == [1000, 1000, 500]
    assert sorted(row["order"] for rows in pages for row in rows) == list(range(2500))


def test_page_ends_early_when_geometries_are_large(manager_device: Device) -> None:
    coordinates = [[11 + index / 70_001, 48 + index / 90_001] for index in range(20_000)]
    for _ in range(16):
        manager_device.create(
            "feature", geometry={"type": "LineString", "coordinates": coordinates}
        )

    pages = pull_pages(manager_device, 0)

    assert len(pages) > 1
    assert sum(len(page["changes"]["features"]) for page in pages) == 16


def test_page_ends_early_when_texts_are_long(manager_device: Device) -> None:
    cursor = manager_device.pull()["cursor"]
    for _ in range(60):
        manager_device.create("fieldReport", note="🚧" * 10_000)

    pages = pull_pages(manager_device, cursor)

    assert [len(page["changes"]["fieldReports"]) for page in pages] == [52, 8]


def test_row_edited_by_sql_in_another_time_zone_is_pulled_in_utc(manager_device: Device) -> None:
    task = manager_device.create("task")
    with open_transaction() as session:
        session.execute(text("SET LOCAL timezone = 'Asia/Tokyo'"))
        session.execute(
            text("UPDATE tasks SET created_at = '2027-01-04 09:30' WHERE id = :id"),
            {"id": task["id"]},
        )

    assert manager_device.pull_row("task", task)["createdAt"] == "2027-01-04T00:30:00.000Z"


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("identity", None)])
def test_page_is_compressed_only_if_client_accepts_gzip(
    manager_device: Device, accepted: str, expected: str | None
) -> None:
    manager_device.create("task")

    response = manager_device.client.get(
        f"/projects/{manager_device.project_id}/sync",
        headers=get_auth_headers(manager_device.user) | {"Accept-Encoding": accepted},
    )

    assert response.headers.get("Content-Encoding") == expected


def test_cursor_skips_no_row_of_concurrent_writers(manager_device: Device) -> None:
    def write_rows() -> list[str]:
        return [manager_device.create("workPackage")["id"] for _ in range(20)]

    pulled_ids: list[str] = []
    cursor = 0
    with ThreadPoolExecutor(8) as executor:
        writers = [executor.submit(write_rows) for _ in range(8)]
        is_finished = False
        while not is_finished:
            is_finished = all(writer.done() for writer in writers)
            for page in pull_pages(manager_device, cursor, limit=7):
                pulled_ids += [row["id"] for row in page["changes"]["workPackages"]]
                cursor = page["cursor"]

    assert sorted(pulled_ids) == sorted(row_id for writer in writers for row_id in writer.result())


def test_optional_fields_are_pulled_with_their_values(manager_device: Device) -> None:
    document = manager_device.create(
        "document",
        tags=['say "duct"', "a,b", "{c}"],
        taskId=manager_device.create("task", dueDate="2027-03-01")["id"],
        capturedAt="2027-01-04T09:30:00.123456+01:00",
        lat=-1e-07,
        accuracyM=1e22,
    )

    assert manager_device.pull_row("document", document) == document
