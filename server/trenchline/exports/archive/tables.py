"""The archive's tables. Their rows are streamed from the database, so each is read once."""

from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, aliased

from trenchline.documents.models import Document
from trenchline.exports.archive.csv_writer import Table
from trenchline.exports.archive.documents import ArchiveDocument
from trenchline.exports.archive.labels import Label
from trenchline.exports.archive.period import is_in_period
from trenchline.exports.gis_writers import ExportFeature
from trenchline.exports.models import Export
from trenchline.features.models import Feature, Unit
from trenchline.reports.models import FieldReport
from trenchline.scans.models import Measurement, Scan
from trenchline.users.models import User
from trenchline.work.models import Comment, Task, WorkPackage

Statement = Select[*tuple[Any, ...]]

_FETCH_ROW_COUNT = 1000
_FEATURE_COLUMNS = (
    "name",
    "kind",
    "type",
    "status",
    "planned_m",
    "built_m",
    "area_m2",
    "depth_m",
    "method",
    "surface",
)
_TRANSLATED_FEATURE_COLUMNS = {"kind", "status", "method", "surface"}


def stream_rows(session: Session, statement: Statement) -> Iterator[Sequence[Any]]:
    yield from session.execute(statement, execution_options={"yield_per": _FETCH_ROW_COUNT})


def list_record_tables(session: Session, export: Export) -> list[Table]:
    statements = {
        "tasks": _select_tasks(export),
        "field_reports": _select_reports(export),
        "comments": _select_comments(export),
        "units": _select_units(export),
        "measurements": _select_measurements(export),
    }
    return [
        Table(name, statement.selected_columns.keys(), stream_rows(session, statement))
        for name, statement in statements.items()
    ]


def build_feature_table(features: Sequence[ExportFeature]) -> Table:
    def get_cell(feature: ExportFeature, column: str) -> object:
        value = feature.properties[column]
        return Label(value) if value and column in _TRANSLATED_FEATURE_COLUMNS else value

    rows = (
        [
            *(get_cell(feature, column) for column in _FEATURE_COLUMNS),
            feature.properties["feature_id"],
        ]
        for feature in features
    )
    return Table("features", [*_FEATURE_COLUMNS, "id"], rows)


def build_file_table(documents: Sequence[ArchiveDocument]) -> Table:
    columns = [
        "path",
        "name",
        "feature",
        "task",
        "time",
        "author",
        "lat",
        "lon",
        "accuracy_m",
        "report_id",
    ]
    return Table("files", columns, (_get_file_cells(document) for document in documents))


def _get_file_cells(document: ArchiveDocument) -> list[object]:
    row = document.row
    return [
        document.path or Label("not_uploaded"),
        row.name,
        row.feature_name,
        row.task_title,
        row.time,
        row.author,
        row.lat,
        row.lon,
        row.accuracy_m,
        row.field_report_id,
    ]


def _select_tasks(export: Export) -> Statement:
    return (
        select(
            WorkPackage.name.label("workPackage"),
            Task.title,
            Feature.name.label("feature"),
            Task.status,
            Task.progress,
            Task.weight,
            User.display_name.label("assignee"),
            Task.due_date,
            Task.description,
            Task.id,
        )
        .select_from(Task)
        .join(WorkPackage, WorkPackage.id == Task.work_package_id)
        .outerjoin(Feature, Feature.id == Task.feature_id)
        .outerjoin(User, User.id == Task.assignee_id)
        .where(Task.project_id == export.project_id)
        .order_by(WorkPackage.order, WorkPackage.id, Task.title)
    )


def _select_reports(export: Export) -> Statement:
    reviewer = aliased(User)
    return (
        select(
            FieldReport.captured_at.label("time"),
            User.display_name.label("author"),
            FieldReport.subject_name.label("subject"),
            Feature.name.label("feature"),
            FieldReport.status,
            FieldReport.progress,
            FieldReport.built_length_m.label("built_m"),
            FieldReport.depth_m,
            FieldReport.laying_method.label("method"),
            FieldReport.surface,
            FieldReport.note,
            FieldReport.photo_count,
            FieldReport.lat,
            FieldReport.lon,
            FieldReport.accuracy_m,
            FieldReport.review_state,
            reviewer.display_name.label("reviewer"),
            FieldReport.review_note,
            FieldReport.id.label("report_id"),
            FieldReport.corrects_report_id,
        )
        .select_from(FieldReport)
        .join(User, User.id == FieldReport.created_by)
        .outerjoin(reviewer, reviewer.id == FieldReport.reviewed_by)
        .outerjoin(Feature, Feature.id == FieldReport.feature_id)
        .where(
            FieldReport.project_id == export.project_id,
            is_in_period(FieldReport.captured_at, export),
        )
        .order_by(FieldReport.captured_at)
    )


def _select_comments(export: Export) -> Statement:
    return (
        select(
            Comment.created_at.label("time"),
            User.display_name.label("author"),
            Task.title.label("task"),
            Comment.body.label("comment"),
        )
        .select_from(Comment)
        .join(Task, Task.id == Comment.task_id)
        .join(User, User.id == Comment.created_by)
        .where(Comment.project_id == export.project_id, is_in_period(Comment.created_at, export))
        .order_by(Comment.created_at)
    )


def _select_units(export: Export) -> Statement:
    return (
        select(Feature.name.label("feature"), Unit.floor, Unit.name, Unit.status)
        .select_from(Unit)
        .join(Feature, Feature.id == Unit.feature_id)
        .where(Unit.project_id == export.project_id)
        .order_by(Feature.name, Feature.id, Unit.floor, Unit.name)
    )


def _select_measurements(export: Export) -> Statement:
    return (
        select(
            Document.name.label("scan"),
            Measurement.kind,
            Measurement.value_m,
            Measurement.created_at.label("time"),
            User.display_name.label("author"),
        )
        .select_from(Measurement)
        .join(Scan, Scan.id == Measurement.scan_id)
        .join(Document, Document.id == Scan.document_id)
        .join(User, User.id == Measurement.created_by)
        .where(Measurement.project_id == export.project_id, is_in_period(Scan.captured_at, export))
        .order_by(Measurement.created_at)
    )
