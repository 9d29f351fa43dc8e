from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import (
    ProjectRow,
    create_cursor_index,
    create_foreign_key,
    create_partial_index,
)


class ReportStatus(StrEnum):
    """The union of TaskStatus and FeatureStatus."""

    OPEN = "open"
    IN_PROGRESS = "in_progress"
    BLOCKED = "blocked"
    DONE = "done"
    PLANNED = "planned"
    BUILT = "built"
    DOCUMENTED = "documented"


class LayingMethod(StrEnum):
    OPEN_TRENCH = "open_trench"
    MICRO_TRENCH = "micro_trench"
    PLOUGHING = "ploughing"
    DIRECTIONAL_DRILLING = "directional_drilling"
    MOLING = "moling"
    EXISTING_DUCT = "existing_duct"
    AERIAL = "aerial"


class Surface(StrEnum):
    ASPHALT = "asphalt"
    PAVING = "paving"
    CONCRETE = "concrete"
    GRAVEL = "gravel"
    UNPAVED = "unpaved"


class ReviewState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    RETURNED = "returned"


class FieldReport(ProjectRow):
    __tablename__ = "field_reports"
    __table_args__ = (
        create_cursor_index(),
        create_partial_index("task_id"),
        create_partial_index("feature_id"),
        create_partial_index("corrects_report_id"),
        CheckConstraint("progress BETWEEN 0 AND 100", name="progress_range"),
        CheckConstraint("built_length_m >= 0", name="built_length_not_negative"),
        CheckConstraint("abs(lat) <= 90 AND abs(lon) <= 180", name="position_range"),
    )

    task_id: Mapped[UUID | None] = mapped_column(create_foreign_key("tasks.id"))
    feature_id: Mapped[UUID | None] = mapped_column(create_foreign_key("features.id"))
    subject_name: Mapped[str]
    note: Mapped[str]
    status: Mapped[ReportStatus | None]
    progress: Mapped[int | None]
    built_length_m: Mapped[float | None]
    depth_m: Mapped[float | None]
    laying_method: Mapped[LayingMethod | None]
    surface: Mapped[Surface | None]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    captured_at: Mapped[datetime]
    photo_count: Mapped[int]
    corrects_report_id: Mapped[UUID | None] = mapped_column(create_foreign_key("field_reports.id"))
    review_state: Mapped[ReviewState]
    review_note: Mapped[str | None]
    reviewed_by: Mapped[UUID | None]
    reviewed_at: Mapped[datetime | None]
