import re
from pathlib import Path
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from trenchline.authentication import CurrentUserId
from trenchline.database import open_transaction
from trenchline.errors import ApiError, ValidationFailedError
from trenchline.files import storage, uploads
from trenchline.files.access import get_readable_file
from trenchline.files.errors import ThumbnailNotFoundError
from trenchline.files.models import ThumbnailState
from trenchline.files.schemas import UploadStart, UploadStatus

router = APIRouter(prefix="/files", tags=["files"])

BINARY_SCHEMA = {"type": "string", "format": "binary"}
CHUNK_FORM_SCHEMA = {
    "type": "object",
    "properties": {"chunk": BINARY_SCHEMA},
    "required": ["chunk"],
}
CHUNK_REQUEST_BODY = {
    "required": True,
    "content": {"multipart/form-data": {"schema": CHUNK_FORM_SCHEMA}},
}
BINARY_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"application/octet-stream": {"schema": BINARY_SCHEMA}}}
}
# Together with the attachment disposition, these stop a browser from running an upload.
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}
UNSAFE_NAME_CHARACTERS = re.compile(r"[\x00-\x1f\x7f/\\]")


class DownloadResponse(FileResponse):
    chunk_size = storage.COPY_BUFFER_BYTES // 4


@router.post("")
def start_upload(body: UploadStart, user_id: CurrentUserId) -> UploadStatus:
    """Repeating the request returns the current offset."""
    with open_transaction() as session:
        file = uploads.start_upload(session, body, user_id)
    return UploadStatus(id=file.id, offset=file.received_bytes)


@router.put("/{file_id}", openapi_extra={"requestBody": CHUNK_REQUEST_BODY})
async def upload_chunk(
    file_id: UUID, offset: Annotated[int, Query(ge=0)], request: Request, user_id: CurrentUserId
) -> UploadStatus:
    """Stores nothing unless `offset` is the server's. Continue from the returned offset."""
    # FastAPI would spool a declared form parameter to disk before any access check.
    await run_in_threadpool(uploads.load_writable_file, file_id, user_id)
    try:
        async with request.form(max_files=1, max_fields=1) as form:
            chunk = form.get("chunk")
            if not isinstance(chunk, UploadFile):
                raise ValidationFailedError(
                    "body.chunk: a multipart part with a filename is required"
                )
            next_offset = await uploads.receive_chunk(file_id, user_id, offset, chunk)
    except ClientDisconnect as error:
        raise ApiError("The client disconnected before the end of the chunk.") from error
    return UploadStatus(id=file_id, offset=next_offset)


@router.get("/{file_id}", response_class=DownloadResponse, responses=BINARY_RESPONSES)
def download_file(file_id: UUID, user_id: CurrentUserId) -> DownloadResponse:
    """Supports `Range`. The ETag is the SHA-256 of the content."""
    with open_transaction() as session:
        file = get_readable_file(session, file_id, user_id)
    response = _create_download(storage.get_content_path(file_id), file.name, file.mime)
    response.headers["ETag"] = f'"{file.sha256}"'
    return response


@router.get("/{file_id}/thumbnail", response_class=DownloadResponse, responses=BINARY_RESPONSES)
def download_thumbnail(file_id: UUID, user_id: CurrentUserId) -> DownloadResponse:
    """An upright JPEG of at most 640 pixels on each side."""
    with open_transaction() as session:
        file = get_readable_file(session, file_id, user_id)
    if file.thumbnail_state != ThumbnailState.READY:
        raise ThumbnailNotFoundError(f"File {file_id} has no thumbnail.")
    return _create_download(storage.get_thumbnail_path(file_id), "thumbnail.jpg", "image/jpeg")


def _create_download(path: Path, name: str, mime: str) -> DownloadResponse:
    # An explicit Content-Type stops Starlette from claiming UTF-8 for text of unknown encoding.
    headers = DOWNLOAD_HEADERS | {"Content-Type": mime}
    return DownloadResponse(path, headers=headers, filename=UNSAFE_NAME_CHARACTERS.sub("_", name))
