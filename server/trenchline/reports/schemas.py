from typing import Self
from uuid import UUID

from pydantic import MISSING, Field, model_validator

from trenchline.features.models import FeatureStatus
from trenchline.reports.models import LayingMethod, ReportStatus, ReviewState, Surface
from trenchline.schemas import Latitude, Longitude, LongText, Metres, Percentage, Text, Timestamp
from trenchline.sync.base_schemas import CreatePayload, ProjectRowSchema, UpdatePayload
from trenchline.work.models import TaskStatus

TASK_STATUSES: list[str] = list(TaskStatus)
FEATURE_STATUSES: list[str] = list(FeatureStatus)


class FieldReportRow(ProjectRowSchema):
    created_by: UUID = Field(alias="authorId")
    task_id: UUID | None
    feature_id: UUID | None
    subject_name: str
    note: str
    status: ReportStatus | None
    progress: int | None
    built_length_m: float | None
    depth_m: float | None
    laying_method: LayingMethod | None
    surface: Surface | None
    lat: float | None
    lon: float | None
    accuracy_m: float | None
    captured_at: Timestamp
    photo_count: int
    corrects_report_id: UUID | None
    review_state: ReviewState
    review_note: str | None
    reviewed_by: UUID | None
    reviewed_at: Timestamp | None


class FieldReportCreate(CreatePayload):
    task_id: UUID | None = None
    feature_id: UUID | None = None
    subject_name: Text = Field(default="", max_length=200)
    note: LongText = ""
    status: ReportStatus | None = None
    progress: Percentage | None = None
    built_length_m: Metres | None = None
    depth_m: Metres | None = None
    laying_method: LayingMethod | None = None
    surface: Surface | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    accuracy_m: Metres | None = None
    captured_at: Timestamp | None = None
    photo_count: int = Field(default=0, ge=0, le=10_000)
    corrects_report_id: UUID | None = None

    @model_validator(mode="after")
    def validate_status(self) -> Self:
        if self.status is None or not (self.task_id or self.feature_id):
            return self
        allowed_statuses = TASK_STATUSES if self.task_id else FEATURE_STATUSES
        if self.status not in allowed_statuses:
            raise ValueError(f"status must be one of {', '.join(allowed_statuses)}")
        return self


class FieldReportUpdate(UpdatePayload):
    """A manager's review. The other fields of a report never change."""

    review_state: ReviewState | MISSING = MISSING
    review_note: LongText | MISSING | None = MISSING
