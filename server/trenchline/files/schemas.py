from uuid import UUID

from pydantic import Field

from trenchline.files import file_types
from trenchline.files.models import FilePurpose
from trenchline.schemas import Schema, Sha256, Text, TrimmedText


class UploadStart(Schema):
    id: UUID
    project_id: UUID
    name: TrimmedText = Field(min_length=1, max_length=255)
    mime: Text = Field(
        max_length=255, description="Decides the type only if `name` has no extension."
    )
    size_bytes: int = Field(ge=1)
    sha256: Sha256
    purpose: FilePurpose = FilePurpose.DOCUMENT


class UploadStatus(Schema):
    id: UUID
    offset: int = Field(description="Equals sizeBytes once the file is stored and verified.")


class FileTypeRule(Schema):
    extension: str
    mime: str
    max_bytes: int


class FileRules(Schema):
    """The defaults are the values, so a generated client has them without a request."""

    types: tuple[FileTypeRule, ...] = tuple(
        FileTypeRule(extension=extension, mime=file_type.mime, max_bytes=file_type.max_bytes)
        for extension, file_type in file_types.FILE_TYPES_BY_EXTENSION.items()
    )
    max_file_bytes: int = file_types.MAX_FILE_BYTES
    max_scan_bytes: int = file_types.MAX_SCAN_BYTES
    max_image_pixels: int = file_types.MAX_IMAGE_PIXELS
