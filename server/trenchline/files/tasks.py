from uuid import UUID

from trenchline.files import cleanup, thumbnails
from trenchline.worker import app

THUMBNAIL_TIMEOUT_SECONDS = 120


@app.task(name=thumbnails.THUMBNAIL_TASK_NAME, time_limit=THUMBNAIL_TIMEOUT_SECONDS)
def create_thumbnail(file_id: str) -> None:
    thumbnails.generate_thumbnail(UUID(file_id))


@app.task(name="files.requeue_thumbnails")
def requeue_thumbnails() -> None:
    thumbnails.requeue_pending_thumbnails()


@app.task(name="files.remove_unneeded_files")
def remove_unneeded_files() -> None:
    cleanup.remove_unneeded_files()
