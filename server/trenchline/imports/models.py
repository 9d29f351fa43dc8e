from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.database import Base
from trenchline.features.models import FeatureKind
from trenchline.sync.columns import create_partial_index


class ImportState(StrEnum):
    RUNNING = "running"
    NEEDS_CRS = "needs_crs"
    READY = "ready"
    APPLIED = "applied"
    FAILED = "failed"
    UNDONE = "undone"


class ImportStep(StrEnum):
    ANALYSE = "analyse"
    APPLY = "apply"
    UNDO = "undo"


class Import(Base):
    """The JSON columns hold the schemas of the same name in `schemas`."""

    __tablename__ = "imports"
    __table_args__ = (Index(None, "state", postgresql_where=text("state = 'running'")),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    # Not a foreign key: the upload expires before the import does.
    file_id: Mapped[UUID]
    file_name: Mapped[str]
    crs: Mapped[str | None]
    created_at: Mapped[datetime]
    created_by: Mapped[UUID]
    applied_at: Mapped[datetime | None]

    state: Mapped[ImportState]
    # The step that is running, or else the last one that ran.
    step: Mapped[ImportStep]
    requested_at: Mapped[datetime]
    requested_by: Mapped[UUID]
    started_at: Mapped[datetime | None]
    attempt_count: Mapped[int]
    progress: Mapped[int]

    error: Mapped[dict[str, Any] | None]
    analysis: Mapped[dict[str, Any]]
    options: Mapped[dict[str, Any] | None]
    apply_result: Mapped[dict[str, Any] | None]
    undo_result: Mapped[dict[str, Any] | None]
    created_work_package_id: Mapped[UUID | None]


class ImportPart(Base):
    """One future feature or skipped row. After apply, it records what undo has to reverse."""

    __tablename__ = "import_parts"
    __table_args__ = (create_partial_index("feature_id"),)

    import_id: Mapped[UUID] = mapped_column(
        ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    layer_id: Mapped[int]
    layer_name: Mapped[str]
    row_number: Mapped[int]
    part_number: Mapped[int]
    attributes: Mapped[dict[str, Any]]
    skip_reason: Mapped[str | None]
    kind: Mapped[FeatureKind | None]
    geometry: Mapped[dict[str, Any] | None]
    length_m: Mapped[float | None]
    area_m2: Mapped[float | None]
    # The feature that this part created or matched.
    feature_id: Mapped[UUID | None]
    # {column: [previous value, imported value]} of a matched feature that changed.
    changes: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
