"""The last step of an import: take back what it wrote, except what people have worked on."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import cast, delete, exists, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Session

from trenchline.database import match_any
from trenchline.documents.models import Document
from trenchline.features.models import Feature, FeatureStatus, Unit
from trenchline.features.service import update_feature
from trenchline.imports.analysis import ReportProgress
from trenchline.imports.apply import split_into_batches
from trenchline.imports.models import Import, ImportPart, ImportState
from trenchline.imports.schemas import ImportUndoResult
from trenchline.reports.models import FieldReport
from trenchline.scans.models import Scan
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import lock_project_for_import
from trenchline.work.models import Comment, Task, TaskStatus, WorkPackage


@dataclass(frozen=True)
class UndoPlan:
    removed_feature_ids: set[UUID]
    kept_feature_ids: set[UUID]
    reverted_feature_ids: list[UUID]
    removed_task_ids: set[UUID]
    kept_task_count: int

    def get_result(self) -> ImportUndoResult:
        return ImportUndoResult(
            removed_count=len(self.removed_feature_ids),
            reverted_count=len(self.reverted_feature_ids),
            kept_count=len(self.kept_feature_ids),
            removed_task_count=len(self.removed_task_ids),
            kept_task_count=self.kept_task_count,
        )


def plan_undo(session: Session, plan_import: Import) -> UndoPlan:
    created_ids = set(
        session.scalars(select(Feature.id).where(Feature.import_id == plan_import.id))
    )
    worked_task_ids = _find_worked_task_ids(session, plan_import.project_id)
    kept_ids = created_ids & _find_worked_feature_ids(session, plan_import)
    tasks = session.execute(
        select(Task.id, Task.feature_id, Task.import_id).where(
            Task.project_id == plan_import.project_id
        )
    ).all()
    kept_ids |= created_ids & {
        feature_id
        for task_id, feature_id, import_id in tasks
        if task_id in worked_task_ids or import_id != plan_import.id
    }
    created_tasks = [task for task in tasks if task.import_id == plan_import.id]
    removed_task_ids = {
        task.id
        for task in created_tasks
        if task.id not in worked_task_ids and task.feature_id not in kept_ids
    }
    reverted_ids = session.scalars(
        select(Feature.id)
        .join(ImportPart, ImportPart.feature_id == Feature.id)
        .where(ImportPart.import_id == plan_import.id, ImportPart.changes.is_not(None))
    )
    return UndoPlan(
        removed_feature_ids=created_ids - kept_ids,
        kept_feature_ids=kept_ids,
        reverted_feature_ids=list(reverted_ids),
        removed_task_ids=removed_task_ids,
        kept_task_count=len(created_tasks) - len(removed_task_ids),
    )


def undo_import(
    session: Session, plan_import: Import, report_progress: ReportProgress
) -> ImportState:
    changes = ChangeSet(
        session, lock_project_for_import(session, plan_import.project_id), plan_import.requested_by
    )
    undo_plan = plan_undo(session, plan_import)
    report_progress(20)
    changes.delete(Task, list(undo_plan.removed_task_ids))
    report_progress(45)
    changes.delete(Feature, list(undo_plan.removed_feature_ids))
    report_progress(75)
    for feature_ids in split_into_batches(undo_plan.reverted_feature_ids):
        _revert_features(changes, plan_import, feature_ids)
    work_package_id = plan_import.created_work_package_id
    if work_package_id and not session.scalar(
        select(exists().where(Task.work_package_id == work_package_id))
    ):
        changes.delete(WorkPackage, [work_package_id])
    changes.flush()
    # The parts of kept features stay: a later revision matches by their layer and part number.
    session.execute(
        delete(ImportPart).where(
            ImportPart.import_id == plan_import.id,
            ImportPart.feature_id.is_(None)
            | ~match_any(ImportPart.feature_id, list(undo_plan.kept_feature_ids)),
        ),
        execution_options={"synchronize_session": False},
    )
    plan_import.undo_result = undo_plan.get_result().model_dump()
    return ImportState.UNDONE


def _find_worked_task_ids(session: Session, project_id: UUID) -> set[UUID | None]:
    is_started = (Task.status != TaskStatus.OPEN) | (Task.progress > 0)
    task_ids: set[UUID | None] = set(
        session.scalars(select(Task.id).where(Task.project_id == project_id, is_started))
    )
    for model in (FieldReport, Comment, Document, Scan):
        task_ids.update(
            session.scalars(select(model.task_id).where(model.project_id == project_id))
        )
    return task_ids


def _find_worked_feature_ids(session: Session, plan_import: Import) -> set[UUID | None]:
    """Features with evidence, units, a status or a redrawn geometry, or in a later import."""
    project_id = plan_import.project_id
    is_redrawn = cast(Feature.geometry, JSONB) != cast(ImportPart.geometry, JSONB)
    queries = [
        select(Feature.id).where(
            Feature.project_id == project_id, Feature.status != FeatureStatus.PLANNED
        ),
        select(Feature.id)
        .join(ImportPart, ImportPart.feature_id == Feature.id)
        .where(ImportPart.import_id == plan_import.id, Feature.version > 1, is_redrawn),
        select(ImportPart.feature_id)
        .join(Import, Import.id == ImportPart.import_id)
        .where(Import.project_id == project_id, Import.applied_at > plan_import.applied_at),
        *(
            select(model.feature_id).where(model.project_id == project_id)
            for model in (FieldReport, Document, Scan, Unit)
        ),
    ]
    return {feature_id for query in queries for feature_id in session.scalars(query)}


def _revert_features(changes: ChangeSet, plan_import: Import, feature_ids: Sequence[UUID]) -> None:
    """Restore each value that the import replaced, unless somebody has changed it since."""
    rows = changes.session.execute(
        select(Feature, ImportPart.changes)
        .join(ImportPart, ImportPart.feature_id == Feature.id)
        .where(ImportPart.import_id == plan_import.id, match_any(Feature.id, feature_ids))
    ).all()
    for feature, imported_changes in rows:
        values = {
            column: previous_value
            for column, (previous_value, imported_value) in (imported_changes or {}).items()
            if getattr(feature, column) == imported_value
        }
        update_feature(changes, feature, values)
    changes.flush()
