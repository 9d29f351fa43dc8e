"""Columns shared by the tables that devices synchronise."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.database import Base


class PulledRow(Base):
    __abstract__ = True

    # The row as devices receive it. A trigger writes it; see migrations/row_json.py.
    row_json: Mapped[str] = mapped_column(deferred=True)


class VersionedRow(PulledRow):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    version: Mapped[int]
    change_sequence: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[datetime]
    created_by: Mapped[UUID]
    updated_at: Mapped[datetime]
    updated_by: Mapped[UUID]


class ProjectRow(VersionedRow):
    __abstract__ = True

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), sort_order=-1
    )


def create_cursor_index() -> Index:
    return Index(None, "project_id", "change_sequence")


def create_partial_index(column_name: str) -> Index:
    return Index(None, column_name, postgresql_where=text(f"{column_name} IS NOT NULL"))


def create_foreign_key(target_column: str, *, use_alter: bool = False) -> ForeignKey:
    """The key is checked at commit, so a transaction may write its tables in any order."""
    return ForeignKey(target_column, deferrable=True, initially="DEFERRED", use_alter=use_alter)
