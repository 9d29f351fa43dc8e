"""Runs the requested step of an import in a worker, and records how it ended."""

import logging
from datetime import timedelta
from functools import partial
from uuid import UUID

import psycopg
from celery.exceptions import SoftTimeLimitExceeded
from sqlalchemy import delete, select, update
from sqlalchemy.exc import OperationalError

from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.imports import limits
from trenchline.imports.analysis import analyse_import
from trenchline.imports.apply import apply_import
from trenchline.imports.errors import ImportErrorCode, PlanError
from trenchline.imports.models import Import, ImportState, ImportStep
from trenchline.imports.schemas import ImportProblem
from trenchline.imports.undo import undo_import
from trenchline.job_locks import hold_job_lock
from trenchline.jobs import enqueue_after_commit

logger = logging.getLogger(__name__)

RUN_TASK_NAME = "imports.run_import"
MAX_ATTEMPT_COUNT = 2
# Shorter than the retention of the uploaded file, which a change of CRS reads again.
UNAPPLIED_IMPORT_RETENTION = timedelta(days=7)

_FUNCTION_BY_STEP = {
    ImportStep.ANALYSE: analyse_import,
    ImportStep.APPLY: apply_import,
    ImportStep.UNDO: undo_import,
}
# A step is one transaction, so a failed one leaves the import as it was before.
_STATE_AFTER_FAILURE = {
    ImportStep.ANALYSE: ImportState.FAILED,
    ImportStep.APPLY: ImportState.READY,
    ImportStep.UNDO: ImportState.APPLIED,
}


def run_import(import_id: UUID) -> None:
    with hold_job_lock(import_id) as is_locked:
        if not is_locked or not _begin_attempt(import_id):
            return
        try:
            _run_step(import_id)
        except PlanError as error:
            _store_failure(import_id, error)
        except SoftTimeLimitExceeded:
            _store_failure(import_id, _create_time_limit_error())
        except (OperationalError, psycopg.OperationalError) as error:
            logger.warning("Leaving import %s to the scheduler: %s", import_id, error)
        except Exception as error:
            logger.exception("Import %s failed", import_id)
            _store_failure(
                import_id, PlanError(ImportErrorCode.INTERNAL_ERROR, type(error).__name__)
            )


def record_failure(plan_import: Import, error: PlanError) -> None:
    plan_import.state = _STATE_AFTER_FAILURE[plan_import.step]
    plan_import.error = ImportProblem.model_validate(error).model_dump(mode="json")


def requeue_running_imports() -> None:
    with open_transaction() as session:
        for import_id in session.scalars(
            select(Import.id).where(Import.state == ImportState.RUNNING)
        ):
            enqueue_after_commit(session, RUN_TASK_NAME, import_id)


def remove_expired_imports() -> None:
    expiry_time = get_current_time() - UNAPPLIED_IMPORT_RETENTION
    with open_transaction() as session:
        session.execute(
            delete(Import).where(Import.applied_at.is_(None), Import.requested_at < expiry_time)
        )


def _begin_attempt(import_id: UUID) -> bool:
    """Count the attempt in a transaction of its own, so that the count survives a crash."""
    now = get_current_time()
    with open_transaction() as session:
        plan_import = session.get(Import, import_id, with_for_update=True)
        if plan_import is None or plan_import.state != ImportState.RUNNING:
            return False
        plan_import.started_at = plan_import.started_at or now
        plan_import.attempt_count += 1
        if (now - plan_import.started_at).total_seconds() > limits.TIME_LIMIT_SECONDS:
            record_failure(plan_import, _create_time_limit_error())
        elif plan_import.attempt_count > MAX_ATTEMPT_COUNT:
            message = f"The worker stopped during each of {MAX_ATTEMPT_COUNT} attempts"
            record_failure(plan_import, PlanError(ImportErrorCode.INTERRUPTED, message))
        return plan_import.state == ImportState.RUNNING


def _run_step(import_id: UUID) -> None:
    with open_transaction() as session:
        plan_import = session.get_one(Import, import_id)
        run_step = _FUNCTION_BY_STEP[plan_import.step]
        plan_import.state = run_step(session, plan_import, partial(_store_progress, import_id))
        plan_import.progress = 100


def _store_progress(import_id: UUID, progress: int) -> None:
    """A step must not call this after it has changed its import, whose row it then has locked."""
    with open_transaction() as session:
        session.execute(update(Import).where(Import.id == import_id).values(progress=progress))


def _store_failure(import_id: UUID, error: PlanError) -> None:
    with open_transaction() as session:
        # The import is gone if its project was deleted meanwhile.
        plan_import = session.get(Import, import_id)
        if plan_import and plan_import.state == ImportState.RUNNING:
            record_failure(plan_import, error)


def _create_time_limit_error() -> PlanError:
    return PlanError(
        ImportErrorCode.TIME_LIMIT_EXCEEDED,
        f"The step ran longer than {limits.TIME_LIMIT_SECONDS} s",
        limit=limits.TIME_LIMIT_SECONDS,
    )
