from functools import cache
from typing import NamedTuple
from uuid import UUID
from zoneinfo import available_timezones

from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchline.errors import ValidationFailedError
from trenchline.exports.models import Export, ExportState
from trenchline.files.references import reject_file_of_other_project
from trenchline.gis.crs import get_crs_code, require_crs
from trenchline.jobs import enqueue_after_commit
from trenchline.projects.models import Project
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import lock_project_if_exists

RUN_TASK_NAME = "exports.run_export"

get_time_zone_names = cache(available_timezones)


class LockedExport(NamedTuple):
    project: Project
    export: Export


def create_export(changes: ChangeSet, values: Values) -> Export:
    period_start, period_end = values["period_start"], values["period_end"]
    if period_start and period_end and period_end < period_start:
        raise ValidationFailedError("payload.periodEnd: must not precede periodStart")
    if values["time_zone"] not in get_time_zone_names():
        raise ValidationFailedError("payload.timeZone: must be an IANA time zone name")
    if pdf_file_id := values["pdf_file_id"]:
        reject_file_of_other_project(changes.session, changes.project.id, pdf_file_id, "pdfFileId")
    if values["crs"]:
        values = values | {"crs": get_crs_code(require_crs(values["crs"]))}
    initial_values = {"state": ExportState.QUEUED, "progress": 0, "attempt_count": 0}
    export = changes.create(Export, values | initial_values)
    enqueue_after_commit(changes.session, RUN_TASK_NAME, export.id)
    return export


def lock_export(session: Session, export_id: UUID) -> LockedExport | None:
    """Lock the export's project. Return None if the export or the project has been deleted."""
    project_id = session.scalar(select(Export.project_id).where(Export.id == export_id))
    if project_id is None:
        return None
    project = lock_project_if_exists(session, project_id, wait_for_import=True)
    export = session.get(Export, export_id)
    return LockedExport(project, export) if project and export else None


def lock_attempt(session: Session, attempt: Export) -> LockedExport | None:
    """Like `lock_export`, but also return None if a later attempt has started.

    A database restart releases the job lock of a worker that is still running.
    """
    locked = lock_export(session, attempt.id)
    return locked if locked and locked.export.attempt_count == attempt.attempt_count else None
