from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import PulledRow
from trenchline.sync.entities import Entity, Operation


class HistoryEntry(PulledRow):
    """Append-only. Entries outlive the rows they describe."""

    __tablename__ = "history_entries"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    change_sequence: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    id: Mapped[UUID]
    entity: Mapped[Entity]
    entity_id: Mapped[UUID]
    op: Mapped[Operation]
    changes: Mapped[dict[str, Any]]
    user_id: Mapped[UUID]
    changed_at: Mapped[datetime]
    field_report_id: Mapped[UUID | None]
