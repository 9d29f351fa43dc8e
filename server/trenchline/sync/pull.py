"""Pages of changes. They are joined from the rows' stored JSON, which is never parsed."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import msgspec
from sqlalchemy import Connection, Row, bindparam, select, update
from sqlalchemy.orm import InstrumentedAttribute, Session

from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.errors import ApiError
from trenchline.history.models import HistoryEntry
from trenchline.memberships.access import require_membership
from trenchline.memberships.models import Membership, ProjectUser
from trenchline.projects.models import Project
from trenchline.sync.columns import PulledRow
from trenchline.sync.models import Tombstone
from trenchline.sync.page_query import FORCE_INDEX_SCANS_QUERY, build_page_query
from trenchline.sync.registry import ENTITY_TYPES

LAST_SYNCED_RESOLUTION = timedelta(minutes=1)


class CursorAheadError(ApiError):
    """The database was restored from a backup that is older than the device's copy."""

    status_code = 422
    code = "cursor_ahead"


@dataclass(frozen=True)
class Page:
    cursor: int
    latest_cursor: int
    json_arrays: dict[str, msgspec.Raw]


class ChangeStream:
    def __init__(
        self, counter: InstrumentedAttribute[int], models: dict[str, type[PulledRow]]
    ) -> None:
        self.names = list(models)
        self.latest_cursor_query = select(counter).where(Project.id == bindparam("project_id"))
        self.page_query = build_page_query(list(models.values()))

    def read_page(self, session: Session, project_id: UUID, since: int, limit: int) -> Page:
        connection = session.connection()
        latest = connection.scalars(self.latest_cursor_query, {"project_id": project_id}).one()
        if since > latest:
            raise CursorAheadError(f"since: {since} exceeds the project's cursor {latest}")
        rows = self._read_rows(connection, project_id, since, limit) if since < latest else []

        rows_by_model: list[list[str]] = [[] for _ in self.names]
        for model_index, _, row_json in rows:
            rows_by_model[model_index].append(row_json)
        json_arrays = {
            name: msgspec.Raw(f"[{','.join(model_rows)}]")
            for name, model_rows in zip(self.names, rows_by_model, strict=True)
        }
        return Page(rows[-1].change_sequence if rows else latest, latest, json_arrays)

    def _read_rows(
        self, connection: Connection, project_id: UUID, since: int, limit: int
    ) -> Sequence[Row[int, int, str]]:
        connection.execute(FORCE_INDEX_SCANS_QUERY)
        parameters = {"project_id": project_id, "since": since, "limit": limit}
        return connection.execute(self.page_query, parameters).all()


ROW_STREAM = ChangeStream(
    Project.cursor,
    {
        "removed": Tombstone,
        "users": ProjectUser,
        **{f"{entity}s": entity_type.model for entity, entity_type in ENTITY_TYPES.items()},
    },
)
HISTORY_STREAM = ChangeStream(Project.history_cursor, {"entries": HistoryEntry})


def read_sync_page(project_id: UUID, user_id: UUID, since: int, limit: int) -> bytes:
    with open_transaction() as session:
        _begin_snapshot(session)
        membership = require_membership(session, project_id, user_id)
        page = ROW_STREAM.read_page(session, project_id, since, limit)
    _record_sync_time(membership)

    removed = page.json_arrays.pop("removed")
    return msgspec.json.encode(
        {
            "cursor": page.cursor,
            "latestCursor": page.latest_cursor,
            "hasMore": page.cursor < page.latest_cursor,
            "changes": page.json_arrays,
            "removed": removed,
        }
    )


def read_history_page(project_id: UUID, user_id: UUID, since: int, limit: int) -> bytes:
    with open_transaction() as session:
        _begin_snapshot(session)
        require_membership(session, project_id, user_id)
        page = HISTORY_STREAM.read_page(session, project_id, since, limit)

    return msgspec.json.encode(
        {
            "cursor": page.cursor,
            "hasMore": page.cursor < page.latest_cursor,
            **page.json_arrays,
        }
    )


def _begin_snapshot(session: Session) -> None:
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def _record_sync_time(membership: Membership) -> None:
    now = get_current_time()
    if membership.last_synced_at and now - membership.last_synced_at < LAST_SYNCED_RESOLUTION:
        return
    with open_transaction() as session:
        session.execute(
            update(Membership).where(Membership.id == membership.id).values(last_synced_at=now)
        )
