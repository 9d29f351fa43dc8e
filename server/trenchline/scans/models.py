from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Double
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import (
    ProjectRow,
    create_cursor_index,
    create_foreign_key,
    create_partial_index,
)


class ScanFormat(StrEnum):
    USDZ = "usdz"
    GLB = "glb"
    PHOTOSET = "photoset"


class MeasurementKind(StrEnum):
    DISTANCE = "distance"
    DEPTH = "depth"


class Scan(ProjectRow):
    __tablename__ = "scans"
    __table_args__ = (
        create_cursor_index(),
        create_partial_index("feature_id"),
        create_partial_index("task_id"),
        CheckConstraint("abs(lat) <= 90 AND abs(lon) <= 180", name="position_range"),
    )

    document_id: Mapped[UUID] = mapped_column(create_foreign_key("documents.id"), index=True)
    feature_id: Mapped[UUID | None] = mapped_column(create_foreign_key("features.id"))
    task_id: Mapped[UUID | None] = mapped_column(create_foreign_key("tasks.id"))
    format: Mapped[ScanFormat]
    point_count: Mapped[int | None]
    captured_at: Mapped[datetime]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    length_m: Mapped[float | None]


class Measurement(ProjectRow):
    __tablename__ = "measurements"
    __table_args__ = (
        create_cursor_index(),
        CheckConstraint("value_m >= 0", name="value_not_negative"),
    )

    scan_id: Mapped[UUID] = mapped_column(create_foreign_key("scans.id"), index=True)
    kind: Mapped[MeasurementKind]
    start: Mapped[list[float]] = mapped_column(ARRAY(Double))
    end: Mapped[list[float]] = mapped_column(ARRAY(Double))
    value_m: Mapped[float]
