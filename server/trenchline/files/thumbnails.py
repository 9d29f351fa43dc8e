import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.files import storage
from trenchline.files.documents import update_documents
from trenchline.files.images import THUMBNAIL_QUALITY, render_thumbnail
from trenchline.files.models import File, ThumbnailState
from trenchline.jobs import enqueue_after_commit
from trenchline.sync.changes import lock_project_if_exists

logger = logging.getLogger(__name__)

THUMBNAIL_TASK_NAME = "files.create_thumbnail"
# An image that crashes the decoder is redelivered, so attempts are counted before decoding.
MAX_ATTEMPT_COUNT = 3
REQUEUE_DELAY = timedelta(minutes=2)


def generate_thumbnail(file_id: UUID) -> None:
    with open_transaction() as session:
        file = session.get(File, file_id, with_for_update=True)
        if file is None or file.thumbnail_state != ThumbnailState.PENDING:
            return
        file.thumbnail_attempt_count += 1
        file.updated_at = get_current_time()
        project_id = file.project_id
        if project_id is None or file.thumbnail_attempt_count > MAX_ATTEMPT_COUNT:
            file.thumbnail_state = ThumbnailState.NONE
            return

    is_written = _write_thumbnail(file_id)

    with open_transaction() as session:
        if project := lock_project_if_exists(session, project_id, wait_for_import=True):
            file = session.get_one(File, file_id, with_for_update=True)
            file.thumbnail_state = ThumbnailState.READY if is_written else ThumbnailState.NONE
            update_documents(session, project, file)


def requeue_pending_thumbnails() -> None:
    now = get_current_time()
    with open_transaction() as session:
        for file_id in session.scalars(
            update(File)
            .where(
                File.thumbnail_state == ThumbnailState.PENDING,
                File.updated_at < now - REQUEUE_DELAY,
            )
            .values(updated_at=now)
            .returning(File.id)
        ):
            enqueue_after_commit(session, THUMBNAIL_TASK_NAME, file_id)


def _write_thumbnail(file_id: UUID) -> bool:
    thumbnail = render_thumbnail(storage.get_content_path(file_id))
    if thumbnail is None:
        logger.warning("File %s is not a decodable image", file_id)
        return False
    path = storage.get_thumbnail_path(file_id)
    thumbnail.save(path, "JPEG", quality=THUMBNAIL_QUALITY)
    storage.flush_to_disk(path)
    return True
