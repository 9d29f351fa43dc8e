"""The second step of an import: write its parts to the project, in one transaction."""

from collections.abc import Iterator, Sequence
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Integer,
    Select,
    any_,
    exists,
    func,
    insert,
    literal,
    select,
    update,
)
from sqlalchemy.orm import Session

from trenchline.features.models import Feature, FeatureStatus
from trenchline.features.service import update_feature
from trenchline.imports.analysis import ReportProgress
from trenchline.imports.errors import ImportErrorCode, PlanError
from trenchline.imports.matching import Matches, get_part_value, match_parts
from trenchline.imports.models import Import, ImportPart, ImportState
from trenchline.imports.schemas import ImportApplyResult, ImportOptions
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import advance_cursor, lock_project_for_import
from trenchline.sync.columns import ProjectRow
from trenchline.work.models import Task, TaskStatus, WorkPackage

ItemT = TypeVar("ItemT")

_BATCH_SIZE = 2_000


def apply_import(
    session: Session, plan_import: Import, report_progress: ReportProgress
) -> ImportState:
    options = ImportOptions.model_validate(plan_import.options)
    changes = ChangeSet(
        session, lock_project_for_import(session, plan_import.project_id), plan_import.requested_by
    )
    work_package_id = _resolve_work_package(changes, options)
    matches = match_parts(session, plan_import, options)
    report_progress(20)
    _create_features(changes, plan_import, options, matches.new)
    report_progress(50)
    _link_matched_parts(session, plan_import, matches)
    for positions in split_into_batches(list(matches.changed)):
        _update_features(changes, plan_import, options, positions)
    report_progress(80)
    task_count = _create_tasks(changes, plan_import, work_package_id) if work_package_id else 0

    plan_import.applied_at = changes.now
    plan_import.created_work_package_id = work_package_id if options.new_work_package_name else None
    plan_import.apply_result = ImportApplyResult(
        created_count=len(matches.new),
        updated_count=len(matches.changed),
        unchanged_count=len(matches.unchanged),
        task_count=task_count,
    ).model_dump()
    return ImportState.APPLIED


def split_into_batches(items: Sequence[ItemT]) -> Iterator[Sequence[ItemT]]:
    return (items[start : start + _BATCH_SIZE] for start in range(0, len(items), _BATCH_SIZE))


def _resolve_work_package(changes: ChangeSet, options: ImportOptions) -> UUID | None:
    if options.new_work_package_name:
        last_order = changes.session.scalar(
            select(func.max(WorkPackage.order)).where(WorkPackage.project_id == changes.project.id)
        )
        order = 0 if last_order is None else last_order + 1
        values = {"id": uuid4(), "name": options.new_work_package_name, "order": order}
        work_package = changes.create(WorkPackage, values)
        changes.flush()
        return work_package.id
    if options.work_package_id and changes.find(WorkPackage, options.work_package_id) is None:
        raise PlanError(
            ImportErrorCode.WORK_PACKAGE_NOT_FOUND,
            f"Work package {options.work_package_id} does not exist in this project",
        )
    return options.work_package_id


def _create_features(
    changes: ChangeSet, plan_import: Import, options: ImportOptions, positions: list[int]
) -> None:
    # One array parameter, since there can be more positions than a statement has parameters.
    is_listed = ImportPart.position == any_(literal(positions, ARRAY(Integer)))
    is_new = (ImportPart.import_id == plan_import.id) & is_listed
    changes.session.execute(
        update(ImportPart).where(is_new).values(feature_id=func.gen_random_uuid()),
        execution_options={"synchronize_session": False},
    )
    default_name = func.concat(ImportPart.layer_name, " ", ImportPart.row_number)
    external_id = get_part_value(options.id_column)
    values = {
        "id": ImportPart.feature_id,
        "kind": ImportPart.kind,
        "name": func.coalesce(get_part_value(options.name_column), default_name),
        "object_type": get_part_value(options.type_column),
        "geometry": ImportPart.geometry,
        "length_m": ImportPart.length_m,
        "area_m2": ImportPart.area_m2,
        "status": literal(FeatureStatus.PLANNED, Feature.status.type),
        "source_attributes": ImportPart.attributes,
        "import_id": ImportPart.import_id,
        "external_id": external_id,
    }
    _insert_from_parts(changes, Feature, select().select_from(ImportPart).where(is_new), values)


def _link_matched_parts(session: Session, plan_import: Import, matches: Matches) -> None:
    feature_ids = matches.changed | matches.unchanged
    if feature_ids:
        session.execute(
            update(ImportPart),
            [
                {"import_id": plan_import.id, "position": position, "feature_id": feature_id}
                for position, feature_id in feature_ids.items()
            ],
        )


def _update_features(
    changes: ChangeSet, plan_import: Import, options: ImportOptions, positions: Sequence[int]
) -> None:
    """Status, tasks and evidence belong to the feature's id, so they stay as they are."""
    rows = changes.session.execute(
        select(
            ImportPart,
            Feature,
            get_part_value(options.name_column),
            get_part_value(options.type_column),
            get_part_value(options.id_column),
        )
        .join(Feature, Feature.id == ImportPart.feature_id)
        .where(ImportPart.import_id == plan_import.id, ImportPart.position.in_(positions))
    ).all()
    for part, feature, name, object_type, external_id in rows:
        values = {
            "name": name or feature.name,
            "object_type": object_type or feature.object_type,
            "geometry": part.geometry,
            "source_attributes": part.attributes,
            "external_id": external_id,
        }
        part.changes = {
            column: [getattr(feature, column), value]
            for column, value in values.items()
            if getattr(feature, column) != value
        }
        update_feature(changes, feature, {column: values[column] for column in part.changes})
    changes.flush()


def _create_tasks(changes: ChangeSet, plan_import: Import, work_package_id: UUID) -> int:
    has_task = exists().where(
        Task.feature_id == Feature.id, Task.work_package_id == work_package_id
    )
    source = (
        select()
        .select_from(ImportPart)
        .join(Feature, Feature.id == ImportPart.feature_id)
        .where(ImportPart.import_id == plan_import.id, ~has_task)
    )
    values = {
        "id": func.gen_random_uuid(),
        "work_package_id": literal(work_package_id),
        "feature_id": Feature.id,
        "title": Feature.name,
        "description": literal(""),
        "status": literal(TaskStatus.OPEN, Task.status.type),
        "progress": literal(0),
        "weight": literal(1),
        "order": literal(0),
        "import_id": ImportPart.import_id,
    }
    return _insert_from_parts(changes, Task, source, values)


def _insert_from_parts(
    changes: ChangeSet, model: type[ProjectRow], source: Select[Any], values: dict[str, Any]
) -> int:
    """Do what `ChangeSet.create` does for every row of `source`, inside PostgreSQL."""
    sequence: ColumnElement[int] = func.row_number().over(order_by=ImportPart.position)
    values = values | {
        "project_id": literal(changes.project.id),
        "version": literal(1),
        "change_sequence": sequence + changes.project.cursor,
        "created_at": literal(changes.now),
        "created_by": literal(changes.user_id),
        "updated_at": literal(changes.now),
        "updated_by": literal(changes.user_id),
    }
    columns = [value.label(name) for name, value in values.items()]
    result = changes.session.connection().execute(
        insert(model).from_select(list(values), source.add_columns(*columns)),
        execution_options={"preserve_rowcount": True},
    )
    advance_cursor(changes.project, result.rowcount)
    return result.rowcount
