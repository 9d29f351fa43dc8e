"""Maps each entity to its table and the schema in which devices receive it."""

from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any

from trenchline.documents.models import Document
from trenchline.documents.schemas import DocumentRow
from trenchline.exports.models import Export
from trenchline.exports.schemas import ExportRow
from trenchline.features.models import Feature, Unit
from trenchline.features.schemas import FeatureRow, UnitRow
from trenchline.memberships.models import Membership
from trenchline.memberships.schemas import MembershipRow
from trenchline.projects.models import Project
from trenchline.projects.schemas import ProjectRow
from trenchline.reports.models import FieldReport
from trenchline.reports.schemas import FieldReportRow
from trenchline.scans.models import Measurement, Scan
from trenchline.scans.schemas import MeasurementRow, ScanRow
from trenchline.schemas import format_timestamp
from trenchline.sync.base_schemas import RowSchema
from trenchline.sync.columns import VersionedRow
from trenchline.sync.entities import Entity
from trenchline.work.models import Comment, Task, WorkPackage
from trenchline.work.schemas import CommentRow, TaskRow, WorkPackageRow


@dataclass(frozen=True)
class EntityType:
    model: type[VersionedRow]
    schema: type[RowSchema]


ENTITY_TYPES = {
    Entity.PROJECT: EntityType(Project, ProjectRow),
    Entity.MEMBERSHIP: EntityType(Membership, MembershipRow),
    Entity.FEATURE: EntityType(Feature, FeatureRow),
    Entity.UNIT: EntityType(Unit, UnitRow),
    Entity.WORK_PACKAGE: EntityType(WorkPackage, WorkPackageRow),
    Entity.TASK: EntityType(Task, TaskRow),
    Entity.FIELD_REPORT: EntityType(FieldReport, FieldReportRow),
    Entity.COMMENT: EntityType(Comment, CommentRow),
    Entity.DOCUMENT: EntityType(Document, DocumentRow),
    Entity.SCAN: EntityType(Scan, ScanRow),
    Entity.MEASUREMENT: EntityType(Measurement, MeasurementRow),
    Entity.EXPORT: EntityType(Export, ExportRow),
}

ENTITY_BY_MODEL = {entity_type.model: entity for entity, entity_type in ENTITY_TYPES.items()}


def serialize_row(row: VersionedRow) -> dict[str, Any]:
    """Return a snapshot of the row schema's fields for JSON encoding, without validating them."""
    values = vars(row)
    fields = {}
    for name, alias in _get_aliases(type(row)).items():
        value = values[name]
        fields[alias] = format_timestamp(value) if isinstance(value, datetime) else value
    return fields


@cache
def _get_aliases(model: type[VersionedRow]) -> dict[str, str]:
    schema = ENTITY_TYPES[ENTITY_BY_MODEL[model]].schema
    return {name: field.alias or name for name, field in schema.model_fields.items()}
