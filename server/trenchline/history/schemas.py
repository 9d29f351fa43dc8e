from typing import Any
from uuid import UUID

from pydantic import Field

from trenchline.schemas import Schema, Timestamp
from trenchline.sync.entities import Entity, Operation


class FieldChange(Schema):
    previous: Any = Field(alias="from")
    current: Any = Field(alias="to")


class HistoryEntryRow(Schema):
    id: UUID
    project_id: UUID
    entity: Entity
    entity_id: UUID
    op: Operation
    changes: dict[str, FieldChange]
    user_id: UUID
    changed_at: Timestamp
    field_report_id: UUID | None


class HistoryPage(Schema):
    cursor: int
    has_more: bool
    entries: list[HistoryEntryRow]
