from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, Text
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import (
    ProjectRow,
    create_cursor_index,
    create_foreign_key,
    create_partial_index,
)


class Folder(StrEnum):
    PLANS = "plans"
    PHOTOS = "photos"
    MINUTES = "minutes"
    REPORTS = "reports"
    SCANS = "scans"


class Document(ProjectRow):
    __tablename__ = "documents"
    __table_args__ = (
        create_cursor_index(),
        create_partial_index("feature_id"),
        create_partial_index("task_id"),
        create_partial_index("field_report_id"),
        create_partial_index("scan_id"),
        CheckConstraint("size_bytes >= 0", name="size_not_negative"),
        CheckConstraint("abs(lat) <= 90 AND abs(lon) <= 180", name="position_range"),
    )

    folder: Mapped[Folder]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    # Not a foreign key: the row may arrive before its file.
    file_ref: Mapped[UUID] = mapped_column(index=True)
    sha256: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    feature_id: Mapped[UUID | None] = mapped_column(create_foreign_key("features.id"))
    task_id: Mapped[UUID | None] = mapped_column(create_foreign_key("tasks.id"))
    field_report_id: Mapped[UUID | None] = mapped_column(create_foreign_key("field_reports.id"))
    scan_id: Mapped[UUID | None] = mapped_column(create_foreign_key("scans.id", use_alter=True))
    sort_order: Mapped[int]
    captured_at: Mapped[datetime | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    is_uploaded: Mapped[bool]
    has_thumbnail: Mapped[bool]
