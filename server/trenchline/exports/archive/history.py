"""The change history as a table with one row for each changed field."""

import json
from collections.abc import Iterator

from pydantic.alias_generators import to_snake
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from trenchline.documents.models import Document
from trenchline.exports.archive.csv_writer import Table
from trenchline.exports.archive.labels import Label
from trenchline.exports.archive.period import is_in_period
from trenchline.exports.archive.tables import stream_rows
from trenchline.exports.models import Export
from trenchline.features.models import Feature, Unit
from trenchline.history.models import HistoryEntry
from trenchline.reports.models import FieldReport
from trenchline.users.models import User
from trenchline.work.models import Task, WorkPackage

_COLUMNS = (
    "time",
    "author",
    "action",
    "kind",
    "name",
    "field",
    "old_value",
    "new_value",
    "id",
    "report_id",
)
_ENUM_FIELDS = {"status", "reviewState"}


def build_history_table(session: Session, export: Export) -> Table:
    return Table("history", _COLUMNS, _stream_changes(session, export))


def _stream_changes(session: Session, export: Export) -> Iterator[list[object]]:
    entity_id = HistoryEntry.entity_id
    current_name = func.coalesce(
        Task.title,
        Feature.name,
        WorkPackage.name,
        Unit.name,
        Document.name,
        FieldReport.subject_name,
    )
    statement = (
        select(HistoryEntry, User.display_name, current_name)
        .select_from(HistoryEntry)
        .join(User, User.id == HistoryEntry.user_id)
        .outerjoin(Task, Task.id == entity_id)
        .outerjoin(Feature, Feature.id == entity_id)
        .outerjoin(WorkPackage, WorkPackage.id == entity_id)
        .outerjoin(Unit, Unit.id == entity_id)
        .outerjoin(Document, Document.id == entity_id)
        .outerjoin(FieldReport, FieldReport.id == entity_id)
        .where(
            HistoryEntry.project_id == export.project_id,
            is_in_period(HistoryEntry.changed_at, export),
        )
        .order_by(HistoryEntry.change_sequence)
    )
    for entry, author, name in stream_rows(session, statement):
        # The deletion of a row without a name has no fields, but still needs its line.
        changes = entry.changes or {"": {"from": None, "to": None}}
        for field_name, change in changes.items():
            yield [
                entry.changed_at,
                author,
                entry.op,
                entry.entity,
                name,
                Label(to_snake(field_name)),
                _get_cell(field_name, change["from"]),
                _get_cell(field_name, change["to"]),
                entry.entity_id,
                entry.field_report_id,
            ]


def _get_cell(field_name: str, value: object) -> object:
    if isinstance(value, dict | list):
        return json.dumps(value, ensure_ascii=False)
    return Label(value) if value and field_name in _ENUM_FIELDS else value
