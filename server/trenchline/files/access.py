from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from trenchline.documents.models import Document
from trenchline.errors import PermissionDeniedError
from trenchline.files.errors import FileNotUploadedError, UnknownFileError
from trenchline.files.models import File, FilePurpose
from trenchline.memberships.access import require_membership
from trenchline.memberships.models import Role

# SQL condition on File: a document of the file's project refers to it.
HAS_DOCUMENT = exists().where(Document.file_ref == File.id, Document.project_id == File.project_id)


def require_upload_permission(role: Role, purpose: FilePurpose, mime: str) -> None:
    match purpose:
        case FilePurpose.DOCUMENT:
            is_allowed = role != Role.VIEWER
        case FilePurpose.IMPORT:
            is_allowed = role == Role.MANAGER
        case FilePurpose.EXPORT:
            is_allowed = mime == "application/pdf"
    if not is_allowed:
        raise PermissionDeniedError(f"Role {role} may not upload {mime} with purpose {purpose}.")


def get_writable_file(session: Session, file_id: UUID, user_id: UUID) -> File:
    file, role = _get_file_and_role(session, file_id, user_id)
    if file.uploaded_by != user_id:
        raise PermissionDeniedError(f"Another user started the upload of file {file_id}.")
    require_upload_permission(role, file.purpose, file.mime)
    return file


def get_readable_file(session: Session, file_id: UUID, user_id: UUID) -> File:
    """Return a completely uploaded file of a project in which `user_id` is a member."""
    file, _ = _get_file_and_role(session, file_id, user_id)
    is_referenced = select(File.id).where(File.id == file_id, HAS_DOCUMENT)
    if file.was_linked and session.scalar(is_referenced) is None:
        raise UnknownFileError(file_id)
    if not file.is_complete:
        raise FileNotUploadedError(
            f"File {file_id} has {file.received_bytes} of {file.size_bytes} bytes."
        )
    return file


def _get_file_and_role(session: Session, file_id: UUID, user_id: UUID) -> tuple[File, Role]:
    file = session.get(File, file_id)
    if file is None or file.project_id is None:
        raise UnknownFileError(file_id)
    return file, require_membership(session, file.project_id, user_id).role
