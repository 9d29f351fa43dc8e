from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import (
    ProjectRow,
    create_cursor_index,
    create_foreign_key,
    create_partial_index,
)
from trenchline.users.models import Language


class ExportKind(StrEnum):
    ZIP = "zip"
    GEOJSON = "geojson"
    GEOPACKAGE = "geopackage"
    SHAPEFILE = "shapefile"


class ExportState(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    DONE = "done"
    FAILED = "failed"


class Export(ProjectRow):
    __tablename__ = "exports"
    __table_args__ = (
        create_cursor_index(),
        create_partial_index("document_id"),
        CheckConstraint("period_end >= period_start", name="period_order"),
        CheckConstraint("progress BETWEEN 0 AND 100", name="progress_range"),
    )

    kind: Mapped[ExportKind]
    crs: Mapped[str | None]
    period_start: Mapped[date | None]
    period_end: Mapped[date | None]
    language: Mapped[Language]
    time_zone: Mapped[str]
    pdf_file_id: Mapped[UUID | None]
    state: Mapped[ExportState]
    progress: Mapped[int]
    attempt_count: Mapped[int] = mapped_column(default=0)
    error_code: Mapped[str | None]
    file_ref: Mapped[UUID | None]
    file_name: Mapped[str | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    document_id: Mapped[UUID | None] = mapped_column(create_foreign_key("documents.id"))
