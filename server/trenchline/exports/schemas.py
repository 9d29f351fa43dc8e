from datetime import date
from uuid import UUID

from trenchline.exports.models import ExportKind, ExportState
from trenchline.schemas import Name
from trenchline.sync.base_schemas import CreatePayload, ProjectRowSchema
from trenchline.users.models import Language


class ExportRow(ProjectRowSchema):
    kind: ExportKind
    crs: str | None
    period_start: date | None
    period_end: date | None
    language: Language
    time_zone: str
    pdf_file_id: UUID | None
    state: ExportState
    progress: int
    error_code: str | None
    file_ref: UUID | None
    file_name: str | None
    size_bytes: int | None
    document_id: UUID | None


class ExportCreate(CreatePayload):
    kind: ExportKind
    crs: Name | None = None
    period_start: date | None = None
    period_end: date | None = None
    language: Language = Language.ENGLISH
    time_zone: Name = "UTC"
    pdf_file_id: UUID | None = None
