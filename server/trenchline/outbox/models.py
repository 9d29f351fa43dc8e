from typing import Any
from uuid import UUID

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.database import Base


class AppliedItem(Base):
    """The result that a replay of an outbox item returns.

    The item that deleted a project outlives it, so there is no foreign key.
    """

    __tablename__ = "applied_items"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    row: Mapped[dict[str, Any] | None] = mapped_column(JSON)
