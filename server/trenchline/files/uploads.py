"""Resumable uploads. `File.received_bytes` advances only after the bytes are on disk."""

from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.documents.models import Document
from trenchline.errors import ApiError
from trenchline.files import storage
from trenchline.files.access import get_writable_file, require_upload_permission
from trenchline.files.documents import update_documents
from trenchline.files.errors import (
    FileConflictError,
    FileTooLargeError,
    UnknownFileError,
    UnsupportedFileTypeError,
)
from trenchline.files.file_types import FILE_TYPES_BY_MIME, HEADER_BYTES, FileType, find_file_type
from trenchline.files.models import File, ThumbnailState
from trenchline.files.schemas import UploadStart
from trenchline.files.thumbnails import THUMBNAIL_TASK_NAME
from trenchline.files.verification import verify_content, verify_header
from trenchline.jobs import enqueue_after_commit
from trenchline.memberships.access import require_membership
from trenchline.sync.changes import lock_project


def start_upload(session: Session, request: UploadStart, user_id: UUID) -> File:
    """Idempotent. Repeating it with other content restarts an incomplete upload."""
    role = require_membership(session, request.project_id, user_id).role
    mime = _require_file_type(request).mime
    require_upload_permission(role, request.purpose, mime)
    _require_unreserved_id(session, request, user_id)

    values = request.model_dump(by_alias=False) | {"mime": mime, "uploaded_by": user_id}
    session.execute(insert(File).values(values).on_conflict_do_nothing())
    file = session.get_one(File, request.id, with_for_update=True)
    if (file.project_id, file.uploaded_by) != (request.project_id, user_id):
        raise FileConflictError(f"id: {request.id} belongs to another upload.")
    if (file.sha256, file.size_bytes) != (request.sha256, request.size_bytes):
        if file.is_complete:
            raise FileConflictError(f"id: {request.id} already holds other content.")
        file.name, file.mime, file.purpose = request.name, mime, request.purpose
        file.sha256, file.size_bytes, file.received_bytes = request.sha256, request.size_bytes, 0
    file.updated_at = get_current_time()
    return file


def load_writable_file(file_id: UUID, user_id: UUID) -> File:
    with open_transaction() as session:
        return get_writable_file(session, file_id, user_id)


async def receive_chunk(file_id: UUID, user_id: UUID, offset: int, chunk: UploadFile) -> int:
    """Return the next offset. A chunk for any other offset than the stored one is ignored."""
    async with storage.lock_content(file_id) as path:
        file = await run_in_threadpool(load_writable_file, file_id, user_id)
        if file.is_complete or offset != file.received_bytes:
            return file.received_bytes
        end_offset = offset + (chunk.size or 0)
        if end_offset > file.size_bytes:
            raise FileTooLargeError(
                f"chunk: ends at offset {end_offset}, beyond sizeBytes {file.size_bytes}."
            )
        await storage.write_chunk(path, offset, chunk)
        return await run_in_threadpool(_commit_chunk, file, path, end_offset)


def _require_file_type(request: UploadStart) -> FileType:
    file_type = find_file_type(request.name, request.mime)
    if file_type is None:
        raise UnsupportedFileTypeError(f"name: the type of {request.name!r} is not accepted.")
    if request.size_bytes > file_type.max_bytes:
        raise FileTooLargeError(
            f"sizeBytes: exceeds the limit of {file_type.max_bytes} bytes for {file_type.mime}."
        )
    return file_type


def _require_unreserved_id(session: Session, request: UploadStart, user_id: UUID) -> None:
    # Every member learns a document's fileRef by sync, possibly before its upload starts.
    first_document = session.scalar(
        select(Document)
        .where(Document.file_ref == request.id)
        .order_by(Document.created_at)
        .limit(1)
    )
    is_reserved = first_document is not None and first_document.created_by != user_id
    if is_reserved and session.get(File, request.id) is None:
        raise FileConflictError(f"id: {request.id} belongs to another user's document.")


def _commit_chunk(file: File, path: Path, end_offset: int) -> int:
    try:
        if end_offset == file.size_bytes:
            verify_content(file, path)
        elif file.received_bytes < HEADER_BYTES <= end_offset:
            verify_header(file, path)
    except ApiError:
        _store_offset(file, 0)
        path.write_bytes(b"")
        raise
    return _store_offset(file, end_offset)


def _store_offset(snapshot: File, offset: int) -> int:
    with open_transaction() as session:
        is_last_chunk = offset == snapshot.size_bytes
        # Lock order: the project before the file.
        project = (
            lock_project(session, snapshot.project_id)
            if is_last_chunk and snapshot.project_id
            else None
        )
        file = session.get(File, snapshot.id, with_for_update=True)
        if file is None:
            raise UnknownFileError(snapshot.id)
        if _get_upload_state(file) != _get_upload_state(snapshot):
            # `start_upload` restarted the upload while this chunk was being written.
            return file.received_bytes

        file.received_bytes = offset
        file.updated_at = get_current_time()
        if project is not None:
            _request_thumbnail(session, file)
            update_documents(session, project, file)
        return offset


def _get_upload_state(file: File) -> tuple[str, int, str, int]:
    return file.sha256, file.size_bytes, file.mime, file.received_bytes


def _request_thumbnail(session: Session, file: File) -> None:
    if FILE_TYPES_BY_MIME[file.mime].is_image:
        file.thumbnail_state = ThumbnailState.PENDING
        enqueue_after_commit(session, THUMBNAIL_TASK_NAME, file.id)
