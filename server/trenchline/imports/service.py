"""The requests that move an import between its states. `runner` does the work they ask for."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session, defer

from trenchline.clock import get_current_time
from trenchline.errors import ApiError, NotFoundError, ValidationFailedError
from trenchline.files.access import get_readable_file
from trenchline.files.errors import UnknownFileError
from trenchline.gis.crs import get_crs_code, require_crs
from trenchline.imports import runner
from trenchline.imports.errors import ImportErrorCode, PlanError
from trenchline.imports.matching import match_parts
from trenchline.imports.models import Import, ImportPart, ImportState, ImportStep
from trenchline.imports.schemas import (
    ImportAnalysis,
    ImportComparison,
    ImportCreate,
    ImportDetail,
    ImportOptions,
    ImportProblem,
    ImportSummary,
    ImportUndoResult,
)
from trenchline.imports.undo import plan_undo
from trenchline.job_locks import try_lock_job
from trenchline.jobs import enqueue_after_commit
from trenchline.memberships.access import require_manager

MAX_LISTED_IMPORT_COUNT = 200
# Without Redis or a worker nothing else would end the wait.
MAX_QUEUE_TIME = timedelta(minutes=15)

_UNAPPLIED_STATES = (ImportState.NEEDS_CRS, ImportState.READY, ImportState.FAILED)


class ImportStateError(ApiError):
    status_code = 409
    code = "import_state_conflict"


def build_detail(plan_import: Import) -> ImportDetail:
    summary = ImportSummary.model_validate(plan_import)
    return ImportDetail.model_validate(plan_import.analysis | summary.model_dump())


def create_import(session: Session, project_id: UUID, user_id: UUID, body: ImportCreate) -> Import:
    require_manager(session, project_id, user_id)
    if body.id and session.get(Import, body.id):
        return get_import(session, project_id, body.id, user_id)
    file = get_readable_file(session, body.file_id, user_id)
    if file.project_id != project_id:
        raise UnknownFileError(body.file_id)
    plan_import = Import(
        id=body.id or uuid4(),
        project_id=project_id,
        file_id=file.id,
        file_name=file.name,
        crs=get_crs_code(require_crs(body.crs)) if body.crs else None,
        created_at=get_current_time(),
        created_by=user_id,
        analysis={},
    )
    _start_step(session, plan_import, ImportStep.ANALYSE, user_id)
    session.add(plan_import)
    return plan_import


def list_imports(session: Session, project_id: UUID, user_id: UUID) -> Sequence[Import]:
    require_manager(session, project_id, user_id)
    plan_imports = session.scalars(
        select(Import)
        .where(Import.project_id == project_id)
        .options(defer(Import.analysis))
        .order_by(Import.created_at.desc())
        .limit(MAX_LISTED_IMPORT_COUNT)
    ).all()
    for plan_import in plan_imports:
        _fail_if_abandoned(session, plan_import)
    return plan_imports


def get_import(session: Session, project_id: UUID, import_id: UUID, user_id: UUID) -> Import:
    require_manager(session, project_id, user_id)
    plan_import = session.get(Import, import_id)
    if plan_import is None or plan_import.project_id != project_id:
        raise NotFoundError(f"Import {import_id} does not exist in project {project_id}.")
    _fail_if_abandoned(session, plan_import)
    return plan_import


def discard_import(session: Session, plan_import: Import) -> None:
    _lock_import(session, plan_import)
    _require_state(plan_import, *_UNAPPLIED_STATES)
    session.delete(plan_import)


def change_crs(session: Session, plan_import: Import, user_id: UUID, crs_name: str) -> None:
    crs = get_crs_code(require_crs(crs_name))
    _lock_import(session, plan_import)
    if _is_running(plan_import, ImportStep.ANALYSE) and plan_import.crs == crs:
        return
    _require_state(plan_import, *_UNAPPLIED_STATES)
    session.execute(delete(ImportPart).where(ImportPart.import_id == plan_import.id))
    plan_import.crs = crs
    plan_import.analysis = {}
    _start_step(session, plan_import, ImportStep.ANALYSE, user_id)


def compare_import(
    session: Session, plan_import: Import, options: ImportOptions
) -> ImportComparison:
    _require_state(plan_import, ImportState.READY)
    try:
        matches = match_parts(session, plan_import, _complete_options(plan_import, options))
    except PlanError as error:
        return ImportComparison(error=ImportProblem.model_validate(error))
    return ImportComparison(
        created_count=len(matches.new),
        updated_count=len(matches.changed),
        unchanged_count=len(matches.unchanged),
    )


def request_apply(
    session: Session, plan_import: Import, user_id: UUID, options: ImportOptions
) -> None:
    _lock_import(session, plan_import)
    is_requested = plan_import.state == ImportState.APPLIED or _is_running(
        plan_import, ImportStep.APPLY
    )
    if not is_requested:
        _require_state(plan_import, ImportState.READY)
    stored_options = _complete_options(plan_import, options).model_dump(mode="json")
    if not is_requested:
        plan_import.options = stored_options
        _start_step(session, plan_import, ImportStep.APPLY, user_id)
    elif plan_import.options != stored_options:
        raise ImportStateError(f"Import {plan_import.id} was already applied with other options.")


def preview_undo(session: Session, plan_import: Import) -> ImportUndoResult:
    _require_state(plan_import, ImportState.APPLIED)
    return plan_undo(session, plan_import).get_result()


def request_undo(session: Session, plan_import: Import, user_id: UUID) -> None:
    _lock_import(session, plan_import)
    if plan_import.state == ImportState.UNDONE or _is_running(plan_import, ImportStep.UNDO):
        return
    _require_state(plan_import, ImportState.APPLIED)
    _start_step(session, plan_import, ImportStep.UNDO, user_id)


def _lock_import(session: Session, plan_import: Import) -> None:
    session.flush()
    session.refresh(plan_import, with_for_update={"key_share": True})


def _is_running(plan_import: Import, step: ImportStep) -> bool:
    return plan_import.state == ImportState.RUNNING and plan_import.step == step


def _require_state(plan_import: Import, *states: ImportState) -> None:
    if plan_import.state not in states:
        raise ImportStateError(
            f"Import {plan_import.id} is {plan_import.state}; expected {' or '.join(states)}."
        )


def _complete_options(plan_import: Import, options: ImportOptions) -> ImportOptions:
    """Check the layers and columns against the file, and fill in the default layers."""
    layers = ImportAnalysis.model_validate(plan_import.analysis).layers
    all_ids = [layer.id for layer in layers]
    layer_ids = (
        options.layer_ids or [item.id for item in layers if not item.is_annotation] or all_ids
    )
    if unknown_ids := set(layer_ids).difference(all_ids):
        raise ValidationFailedError(f"layerIds: the file has no layers {sorted(unknown_ids)}")
    column_names = {column.name for layer in layers for column in layer.columns}
    for column_name in (options.name_column, options.type_column, options.id_column):
        if column_name is not None and column_name not in column_names:
            raise ValidationFailedError(f"The file has no column {column_name[:200]!r}.")
    return options.model_copy(update={"layer_ids": sorted(set(layer_ids))})


def _start_step(session: Session, plan_import: Import, step: ImportStep, user_id: UUID) -> None:
    plan_import.state = ImportState.RUNNING
    plan_import.step = step
    plan_import.requested_at = get_current_time()
    plan_import.requested_by = user_id
    plan_import.started_at = None
    plan_import.attempt_count = 0
    plan_import.progress = 0
    plan_import.error = None
    enqueue_after_commit(session, runner.RUN_TASK_NAME, plan_import.id)


def _fail_if_abandoned(session: Session, plan_import: Import) -> None:
    if _is_overdue(plan_import) and try_lock_job(session, plan_import.id):
        _lock_import(session, plan_import)
        if _is_overdue(plan_import):
            message = f"No worker finished the step within {MAX_QUEUE_TIME}"
            runner.record_failure(plan_import, PlanError(ImportErrorCode.INTERRUPTED, message))


def _is_overdue(plan_import: Import) -> bool:
    waiting_time = get_current_time() - plan_import.requested_at
    return plan_import.state == ImportState.RUNNING and waiting_time > MAX_QUEUE_TIME
