"""Routes a checked write to the domain service that has rules for it."""

from collections.abc import Callable

from trenchline.documents.models import Document
from trenchline.documents.service import create_document
from trenchline.exports.models import Export
from trenchline.exports.service import create_export
from trenchline.features.models import Feature
from trenchline.features.service import create_feature, update_feature
from trenchline.memberships.models import Membership
from trenchline.memberships.service import change_role, invite_member, remove_member
from trenchline.projects.models import Project
from trenchline.projects.service import delete_project, update_project
from trenchline.reports.models import FieldReport
from trenchline.reports.schemas import FieldReportCreate
from trenchline.reports.service import create_report, review_report
from trenchline.scans.models import Scan
from trenchline.scans.service import create_scan
from trenchline.sync.base_schemas import CreatePayload, Values
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.columns import ProjectRow, VersionedRow
from trenchline.work.models import Task
from trenchline.work.service import create_task, update_task

CREATE_FUNCTIONS: dict[type[ProjectRow], Callable[[ChangeSet, Values], ProjectRow]] = {
    Membership: invite_member,
    Feature: create_feature,
    Task: create_task,
    Document: create_document,
    Scan: create_scan,
    Export: create_export,
}


def create_row(
    changes: ChangeSet, model: type[ProjectRow], payload: CreatePayload, values: Values
) -> ProjectRow:
    if isinstance(payload, FieldReportCreate):
        return create_report(changes, payload, values)
    if create := CREATE_FUNCTIONS.get(model):
        return create(changes, values)
    return changes.create(model, values)


def update_row(changes: ChangeSet, row: VersionedRow, values: Values) -> None:
    match row:
        case Project():
            update_project(changes, values)
        case Membership():
            change_role(changes, row, values["role"])
        case Feature():
            update_feature(changes, row, values)
        case Task():
            update_task(changes, row, values)
        case FieldReport():
            review_report(changes, row, values)
        case _:
            changes.update(row, values)


def delete_row(changes: ChangeSet, row: VersionedRow) -> None:
    match row:
        case Project():
            delete_project(changes)
        case Membership():
            remove_member(changes, row)
        case ProjectRow():
            changes.delete(type(row), [row.id])
