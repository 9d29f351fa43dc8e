"""Removes files that nothing needs. A complete file with a document is never removed."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, or_, select, update

from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.files.access import HAS_DOCUMENT
from trenchline.files.models import File, FilePurpose
from trenchline.files.storage import delete_content

# The device still has these bytes, and restarts the upload if the server has dropped it.
ABANDONED_UPLOAD_RETENTION = timedelta(days=7)
# Lets a copy of the files directory, taken after a database dump, contain every dumped file.
ORPHAN_RETENTION = timedelta(days=1)
TEMPORARY_FILE_RETENTION = timedelta(days=30)
# A device that uploaded the file may hold the document's row in its outbox for a long time.
UNLINKED_DOCUMENT_FILE_RETENTION = timedelta(days=365)
BATCH_SIZE = 200


def remove_unneeded_files() -> None:
    _mark_orphans()
    while _remove_batch():
        pass


def _mark_orphans() -> None:
    with open_transaction() as session:
        session.execute(
            update(File)
            .where(
                File.orphaned_at.is_(None),
                or_(File.project_id.is_(None), and_(File.was_linked, ~HAS_DOCUMENT)),
            )
            .values(orphaned_at=get_current_time())
        )


def _remove_batch() -> bool:
    with open_transaction() as session:
        files = session.scalars(
            select(File).where(_is_removable()).limit(BATCH_SIZE).with_for_update(skip_locked=True)
        ).all()
        for file in files:
            delete_content(file.id)
            session.delete(file)
    return bool(files)


def _is_removable() -> ColumnElement[bool]:
    now = get_current_time()
    is_abandoned = and_(
        File.received_bytes < File.size_bytes, File.updated_at < now - ABANDONED_UPLOAD_RETENTION
    )
    is_expired = or_(
        File.updated_at < now - UNLINKED_DOCUMENT_FILE_RETENTION,
        and_(
            File.purpose != FilePurpose.DOCUMENT, File.updated_at < now - TEMPORARY_FILE_RETENTION
        ),
    )
    is_unneeded = or_(File.orphaned_at < now - ORPHAN_RETENTION, and_(~File.was_linked, is_expired))
    return or_(is_abandoned, and_(is_unneeded, ~HAS_DOCUMENT))
