"""What each role may write. Every active member may read the whole project."""

from dataclasses import dataclass
from uuid import UUID

from pydantic.alias_generators import to_camel

from trenchline.errors import PermissionDeniedError
from trenchline.memberships.models import Membership, Role
from trenchline.reports.models import ReportStatus
from trenchline.sync.base_schemas import Values
from trenchline.sync.columns import VersionedRow
from trenchline.sync.entities import Entity, Operation


@dataclass(frozen=True)
class Grant:
    # None allows every field.
    fields: frozenset[str] | None = None
    is_limited_to_own_rows: bool = False


ANY_ROW = Grant()
OWN_ROWS = Grant(is_limited_to_own_rows=True)

VIEWER_GRANTS = {
    (Entity.COMMENT, Operation.CREATE): ANY_ROW,
    (Entity.EXPORT, Operation.CREATE): ANY_ROW,
    (Entity.EXPORT, Operation.DELETE): OWN_ROWS,
}

FIELD_GRANTS = VIEWER_GRANTS | {
    (Entity.TASK, Operation.UPDATE): Grant(fields=frozenset({"status", "progress"})),
    (Entity.UNIT, Operation.UPDATE): Grant(fields=frozenset({"status"})),
    (Entity.FIELD_REPORT, Operation.CREATE): ANY_ROW,
    (Entity.DOCUMENT, Operation.CREATE): ANY_ROW,
    (Entity.DOCUMENT, Operation.UPDATE): OWN_ROWS,
    (Entity.DOCUMENT, Operation.DELETE): OWN_ROWS,
    (Entity.SCAN, Operation.CREATE): ANY_ROW,
    (Entity.SCAN, Operation.UPDATE): OWN_ROWS,
    (Entity.SCAN, Operation.DELETE): OWN_ROWS,
    (Entity.MEASUREMENT, Operation.CREATE): ANY_ROW,
    (Entity.MEASUREMENT, Operation.DELETE): OWN_ROWS,
}

APPEND_ONLY_ENTITIES = {Entity.FIELD_REPORT, Entity.COMMENT}

MANAGER_GRANTS = {
    (entity, operation): ANY_ROW
    for entity in Entity
    for operation in Operation
    if not (operation is Operation.DELETE and entity in APPEND_ONLY_ENTITIES)
}

GRANTS = {Role.MANAGER: MANAGER_GRANTS, Role.FIELD: FIELD_GRANTS, Role.VIEWER: VIEWER_GRANTS}

# Links that make a new row part of its parent, such as a photo of a report.
OWNED_PARENT_COLUMNS = {
    (Entity.DOCUMENT, "field_report_id"),
    (Entity.DOCUMENT, "scan_id"),
    (Entity.SCAN, "document_id"),
}


def require_grant(role: Role, entity: Entity, operation: Operation, values: Values) -> Grant:
    grant = GRANTS[role].get((entity, operation))
    if grant is None:
        raise PermissionDeniedError(f"Role {role} may not {operation} entity {entity}.")
    if grant.fields is not None and (denied_fields := values.keys() - grant.fields):
        names = ", ".join(sorted(map(to_camel, denied_fields)))
        raise PermissionDeniedError(f"Role {role} may not change {names} of entity {entity}.")
    if role is not Role.MANAGER and values.get("status") == ReportStatus.DOCUMENTED:
        raise PermissionDeniedError(f"Role {role} may not set status documented.")
    return grant


def require_row_access(grant: Grant, user_id: UUID, row: VersionedRow) -> None:
    if grant.is_limited_to_own_rows and row.created_by != user_id:
        raise PermissionDeniedError(f"Only its creator or a manager may change row {row.id}.")


def require_parent_access(
    membership: Membership, entity: Entity, column_name: str, parent: VersionedRow
) -> None:
    if (entity, column_name) in OWNED_PARENT_COLUMNS and membership.role is not Role.MANAGER:
        require_row_access(OWN_ROWS, membership.user_id, parent)
