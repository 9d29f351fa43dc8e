from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from trenchline.scans.models import MeasurementKind, ScanFormat
from trenchline.schemas import Latitude, Longitude, Metres, Timestamp
from trenchline.sync.base_schemas import CreatePayload, ProjectRowSchema, UpdatePayload

Vector3 = Annotated[list[float], Field(min_length=3, max_length=3)]


class ScanRow(ProjectRowSchema):
    document_id: UUID
    feature_id: UUID | None
    task_id: UUID | None
    format: ScanFormat
    point_count: int | None
    captured_at: Timestamp
    lat: float | None
    lon: float | None
    accuracy_m: float | None
    length_m: float | None


class ScanCreate(CreatePayload):
    document_id: UUID
    feature_id: UUID | None = None
    task_id: UUID | None = None
    format: ScanFormat
    point_count: Annotated[int, Field(ge=0, le=2**31 - 1)] | None = None
    captured_at: Timestamp | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    accuracy_m: Metres | None = None
    length_m: Metres | None = None


class ScanUpdate(UpdatePayload):
    feature_id: UUID | MISSING | None = MISSING
    task_id: UUID | MISSING | None = MISSING


class MeasurementRow(ProjectRowSchema):
    scan_id: UUID
    kind: MeasurementKind
    start: Vector3
    end: Vector3
    value_m: float


class MeasurementCreate(CreatePayload):
    scan_id: UUID
    kind: MeasurementKind
    start: Vector3
    end: Vector3
    value_m: Metres
