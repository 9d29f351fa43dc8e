"""Builds a queued export in a worker, and publishes its progress and result through sync."""

import logging
import shutil
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import select

from trenchline.database import open_transaction
from trenchline.exports.errors import ExportError, ExportErrorCode
from trenchline.exports.formats import FORMAT_BY_KIND
from trenchline.exports.jobs import ExportJob
from trenchline.exports.models import Export, ExportState
from trenchline.exports.results import store_result
from trenchline.exports.service import RUN_TASK_NAME, lock_attempt, lock_export
from trenchline.job_locks import hold_job_lock
from trenchline.jobs import enqueue_after_commit
from trenchline.settings import get_settings
from trenchline.sync.changes import record_change

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
# Every stored change makes each phone of the project pull.
MIN_PROGRESS_STEP = 5

_UNFINISHED_STATES = (ExportState.QUEUED, ExportState.RUNNING)


def run_export(export_id: UUID) -> None:
    with hold_job_lock(export_id) as is_locked:
        if not is_locked:
            return
        with _create_work_directory(export_id) as directory:
            if export := _begin_attempt(export_id):
                _attempt_export(export, Path(directory))


def requeue_unfinished_exports() -> None:
    with open_transaction() as session:
        for export_id in session.scalars(
            select(Export.id).where(Export.state.in_(_UNFINISHED_STATES))
        ):
            enqueue_after_commit(session, RUN_TASK_NAME, export_id)


def _attempt_export(export: Export, directory: Path) -> None:
    try:
        export_format = FORMAT_BY_KIND[export.kind]
        output_path = directory / f"export{export_format.suffix}"
        export_format.build(ExportJob(export, output_path, partial(_store_progress, export)))
        store_result(export, output_path, export_format.suffix)
    except ExportError as error:
        logger.info("Export %s failed: %s", export.id, error)
        _store_failure(export, error.code)
    except SoftTimeLimitExceeded:
        _store_failure(export, ExportErrorCode.TIME_LIMIT_EXCEEDED)
    except Exception:
        # The cause may be transient, such as a full disk or a database restart.
        logger.exception("Attempt %d of export %s failed", export.attempt_count, export.id)
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            _store_failure(export, ExportErrorCode.INTERNAL_ERROR)


def _create_work_directory(export_id: UUID) -> TemporaryDirectory[str]:
    """Create this attempt's directory, and remove those that killed attempts left behind."""
    parent = get_settings().files_directory / "exports"
    parent.mkdir(parents=True, exist_ok=True)
    for abandoned_directory in parent.glob(f"{export_id.hex}*"):
        shutil.rmtree(abandoned_directory, ignore_errors=True)
    return TemporaryDirectory(prefix=export_id.hex, dir=parent)


def _begin_attempt(export_id: UUID) -> Export | None:
    with open_transaction() as session:
        locked = lock_export(session, export_id)
        if locked is None or locked.export.state not in _UNFINISHED_STATES:
            return None
        project, export = locked
        record_change(project, export)
        if export.attempt_count >= MAX_ATTEMPT_COUNT:
            export.state = ExportState.FAILED
            export.error_code = ExportErrorCode.INTERRUPTED
            return None
        export.attempt_count += 1
        export.state = ExportState.RUNNING
        export.progress = 0
        return export


def _store_progress(export: Export, progress: int) -> None:
    if progress - export.progress < MIN_PROGRESS_STEP:
        return
    export.progress = progress
    with open_transaction() as session:
        if locked := lock_attempt(session, export):
            locked.export.progress = progress
            record_change(locked.project, locked.export)


def _store_failure(export: Export, error_code: ExportErrorCode) -> None:
    with open_transaction() as session:
        if locked := lock_attempt(session, export):
            locked.export.state = ExportState.FAILED
            locked.export.error_code = error_code
            record_change(locked.project, locked.export)
