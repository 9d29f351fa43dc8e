from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from trenchline.documents.models import Folder
from trenchline.schemas import (
    Latitude,
    Longitude,
    Metres,
    Name,
    Sha256,
    SortOrder,
    Timestamp,
    TrimmedText,
)
from trenchline.sync.base_schemas import CreatePayload, ProjectRowSchema, UpdatePayload

DocumentName = Annotated[TrimmedText, Field(min_length=1, max_length=255)]
Tags = Annotated[list[Name], Field(max_length=50)]


class DocumentRow(ProjectRowSchema):
    created_by: UUID = Field(alias="uploadedBy")
    folder: Folder
    name: str
    mime: str
    size_bytes: int
    file_ref: UUID
    sha256: str | None
    tags: list[str]
    feature_id: UUID | None
    task_id: UUID | None
    field_report_id: UUID | None
    scan_id: UUID | None
    sort_order: int
    captured_at: Timestamp | None
    lat: float | None
    lon: float | None
    accuracy_m: float | None
    is_uploaded: bool
    has_thumbnail: bool


class DocumentCreate(CreatePayload):
    folder: Folder
    name: DocumentName
    mime: Name
    size_bytes: int = Field(ge=0)
    file_ref: UUID
    sha256: Sha256 | None = None
    tags: Tags = Field(default_factory=list)
    feature_id: UUID | None = None
    task_id: UUID | None = None
    field_report_id: UUID | None = None
    scan_id: UUID | None = None
    sort_order: SortOrder = 0
    captured_at: Timestamp | None = None
    lat: Latitude | None = None
    lon: Longitude | None = None
    accuracy_m: Metres | None = None


class DocumentUpdate(UpdatePayload):
    folder: Folder | MISSING = MISSING
    name: DocumentName | MISSING = MISSING
    tags: Tags | MISSING = MISSING
    feature_id: UUID | MISSING | None = MISSING
    task_id: UUID | MISSING | None = MISSING
