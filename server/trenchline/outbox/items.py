"""One schema per entity and operation, so that generated clients get typed payloads."""

from typing import Literal, Self
from uuid import UUID

from pydantic import Field, model_validator
from typing_extensions import TypeAliasType

from trenchline.documents.schemas import DocumentCreate, DocumentUpdate
from trenchline.exports.schemas import ExportCreate
from trenchline.features.schemas import FeatureCreate, FeatureUpdate, UnitCreate, UnitUpdate
from trenchline.memberships.schemas import MembershipCreate, MembershipUpdate
from trenchline.projects.schemas import ProjectCreate, ProjectUpdate
from trenchline.reports.schemas import FieldReportCreate, FieldReportUpdate
from trenchline.scans.schemas import MeasurementCreate, ScanCreate, ScanUpdate
from trenchline.schemas import Schema, Timestamp
from trenchline.sync.base_schemas import CreatePayload, UpdatePayload
from trenchline.sync.entities import Entity, Operation
from trenchline.work.schemas import (
    CommentCreate,
    TaskCreate,
    TaskUpdate,
    WorkPackageCreate,
    WorkPackageUpdate,
)


class BaseItem(Schema):
    id: UUID = Field(description="The idempotency key.")
    project_id: UUID
    entity: Entity
    entity_id: UUID
    changed_at: Timestamp | None = Field(default=None, description="The device time of the edit.")


class CreateItem(BaseItem):
    op: Literal[Operation.CREATE]
    payload: CreatePayload


class UpdateItem(BaseItem):
    op: Literal[Operation.UPDATE]
    base_version: int
    payload: UpdatePayload


class DeleteItem(BaseItem):
    op: Literal[Operation.DELETE]
    base_version: int | None = None


class ProjectCreateItem(CreateItem):
    entity: Literal[Entity.PROJECT]
    payload: ProjectCreate

    @model_validator(mode="after")
    def require_equal_ids(self) -> Self:
        if self.entity_id != self.project_id:
            raise ValueError("entityId must equal projectId")
        return self


class ProjectUpdateItem(UpdateItem):
    entity: Literal[Entity.PROJECT]
    payload: ProjectUpdate


class MembershipCreateItem(CreateItem):
    entity: Literal[Entity.MEMBERSHIP]
    payload: MembershipCreate


class MembershipUpdateItem(UpdateItem):
    entity: Literal[Entity.MEMBERSHIP]
    payload: MembershipUpdate


class FeatureCreateItem(CreateItem):
    entity: Literal[Entity.FEATURE]
    payload: FeatureCreate


class FeatureUpdateItem(UpdateItem):
    entity: Literal[Entity.FEATURE]
    payload: FeatureUpdate


class UnitCreateItem(CreateItem):
    entity: Literal[Entity.UNIT]
    payload: UnitCreate


class UnitUpdateItem(UpdateItem):
    entity: Literal[Entity.UNIT]
    payload: UnitUpdate


class WorkPackageCreateItem(CreateItem):
    entity: Literal[Entity.WORK_PACKAGE]
    payload: WorkPackageCreate


class WorkPackageUpdateItem(UpdateItem):
    entity: Literal[Entity.WORK_PACKAGE]
    payload: WorkPackageUpdate


class TaskCreateItem(CreateItem):
    entity: Literal[Entity.TASK]
    payload: TaskCreate


class TaskUpdateItem(UpdateItem):
    entity: Literal[Entity.TASK]
    payload: TaskUpdate


class FieldReportCreateItem(CreateItem):
    entity: Literal[Entity.FIELD_REPORT]
    payload: FieldReportCreate


class FieldReportUpdateItem(UpdateItem):
    entity: Literal[Entity.FIELD_REPORT]
    payload: FieldReportUpdate


class CommentCreateItem(CreateItem):
    entity: Literal[Entity.COMMENT]
    payload: CommentCreate


class DocumentCreateItem(CreateItem):
    entity: Literal[Entity.DOCUMENT]
    payload: DocumentCreate


class DocumentUpdateItem(UpdateItem):
    entity: Literal[Entity.DOCUMENT]
    payload: DocumentUpdate


class ScanCreateItem(CreateItem):
    entity: Literal[Entity.SCAN]
    payload: ScanCreate


class ScanUpdateItem(UpdateItem):
    entity: Literal[Entity.SCAN]
    payload: ScanUpdate


class MeasurementCreateItem(CreateItem):
    entity: Literal[Entity.MEASUREMENT]
    payload: MeasurementCreate


class ExportCreateItem(CreateItem):
    entity: Literal[Entity.EXPORT]
    payload: ExportCreate


OutboxItem = TypeAliasType(
    "OutboxItem",
    ProjectCreateItem
    | ProjectUpdateItem
    | MembershipCreateItem
    | MembershipUpdateItem
    | FeatureCreateItem
    | FeatureUpdateItem
    | UnitCreateItem
    | UnitUpdateItem
    | WorkPackageCreateItem
    | WorkPackageUpdateItem
    | TaskCreateItem
    | TaskUpdateItem
    | FieldReportCreateItem
    | FieldReportUpdateItem
    | CommentCreateItem
    | DocumentCreateItem
    | DocumentUpdateItem
    | ScanCreateItem
    | ScanUpdateItem
    | MeasurementCreateItem
    | ExportCreateItem
    | DeleteItem,
)
