"""Keeps `Document.is_uploaded` and `has_thumbnail` equal to the state of the document's file.

Both functions run under the project's lock, so the row and the file may arrive in any order.
"""

from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchline.documents.models import Document
from trenchline.files.models import File, ThumbnailState
from trenchline.projects.models import Project
from trenchline.sync.changes import record_change


def link_document(session: Session, document: Document) -> None:
    """Initialise the flags of a new `document` before it is added to `session`."""
    document.is_uploaded = False
    document.has_thumbnail = False
    file = session.get(File, document.file_ref, with_for_update=True)
    if file is not None and file.project_id == document.project_id:
        _copy_file_state(file, document)


def update_documents(session: Session, project: Project, file: File) -> None:
    """`project` must come from `lock_project`."""
    for document in session.scalars(
        select(Document).where(Document.project_id == project.id, Document.file_ref == file.id)
    ):
        _copy_file_state(file, document)
        record_change(project, document)


def _copy_file_state(file: File, document: Document) -> None:
    file.was_linked = True
    file.orphaned_at = None
    document.is_uploaded = file.is_complete and document.sha256 in (None, file.sha256)
    document.has_thumbnail = document.is_uploaded and file.thumbnail_state == ThumbnailState.READY
