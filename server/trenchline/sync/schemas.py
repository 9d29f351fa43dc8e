from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from trenchline.documents.schemas import DocumentRow
from trenchline.exports.schemas import ExportRow
from trenchline.features.schemas import FeatureRow, UnitRow
from trenchline.memberships.schemas import MembershipRow, UserRow
from trenchline.projects.schemas import ProjectRow
from trenchline.reports.schemas import FieldReportRow
from trenchline.scans.schemas import MeasurementRow, ScanRow
from trenchline.schemas import Schema, Timestamp
from trenchline.sync.entities import Entity
from trenchline.work.schemas import CommentRow, TaskRow, WorkPackageRow

EntityRow = TypeAliasType(
    "EntityRow",
    ProjectRow
    | MembershipRow
    | FeatureRow
    | UnitRow
    | WorkPackageRow
    | TaskRow
    | FieldReportRow
    | CommentRow
    | DocumentRow
    | ScanRow
    | MeasurementRow
    | ExportRow,
)


class SyncChanges(Schema):
    users: list[UserRow]
    projects: list[ProjectRow]
    memberships: list[MembershipRow]
    features: list[FeatureRow]
    units: list[UnitRow]
    work_packages: list[WorkPackageRow]
    tasks: list[TaskRow]
    field_reports: list[FieldReportRow]
    comments: list[CommentRow]
    documents: list[DocumentRow]
    scans: list[ScanRow]
    measurements: list[MeasurementRow]
    exports: list[ExportRow]


class RemovedRow(Schema):
    entity: Entity
    id: UUID


class SyncPage(Schema):
    cursor: int = Field(description="The `since` of the next request.")
    latest_cursor: int = Field(description="The project's cursor when this page was read.")
    has_more: bool
    changes: SyncChanges
    removed: list[RemovedRow]


class LastRestore(Schema):
    restored_at: Timestamp | None = Field(description="Null if the database was never restored.")
