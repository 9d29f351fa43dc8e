from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.database import Base
from trenchline.sync.columns import PulledRow, create_cursor_index
from trenchline.sync.entities import Entity


class Tombstone(PulledRow):
    """Marks a deleted row. A project's own tombstone outlives it, so there is no foreign key."""

    __tablename__ = "tombstones"
    __table_args__ = (create_cursor_index(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID] = mapped_column(primary_key=True)
    entity: Mapped[Entity] = mapped_column(primary_key=True)
    change_sequence: Mapped[int] = mapped_column(BigInteger)


class Restore(Base):
    """A run of `resync-devices`. It tells devices that acknowledged rows may be missing."""

    __tablename__ = "restores"

    restored_at: Mapped[datetime] = mapped_column(primary_key=True)
