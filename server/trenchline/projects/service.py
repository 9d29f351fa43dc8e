from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from trenchline.accounts.service import get_user
from trenchline.clock import get_current_time
from trenchline.errors import MembershipRequiredError, PermissionDeniedError, ValidationFailedError
from trenchline.memberships.models import Membership, MembershipState, Role
from trenchline.memberships.service import add_member
from trenchline.outbox.models import AppliedItem
from trenchline.projects.models import Project
from trenchline.projects.schemas import ProjectListItem
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import lock_project, record_change
from trenchline.sync.entities import Entity
from trenchline.sync.models import Tombstone


def list_member_projects(session: Session, user_id: UUID) -> list[ProjectListItem]:
    rows = session.execute(
        select(Project.__table__, Membership.role)
        .join(Membership, Membership.project_id == Project.id)
        .where(Membership.user_id == user_id, Membership.state == MembershipState.ACTIVE)
        .order_by(Project.name, Project.id)
    )
    return [ProjectListItem.model_validate(row) for row in rows]


def create_project(session: Session, user_id: UUID, project_id: UUID, values: Values) -> Project:
    user = get_user(session, user_id)
    if not user.can_create_projects:
        raise PermissionDeniedError("The account does not have canCreateProjects.")
    if session.get(Tombstone, (project_id, project_id, Entity.PROJECT)):
        raise MembershipRequiredError(project_id)
    _validate_dates(values["start_date"], values["end_date"])

    now = get_current_time()
    project = Project(
        id=project_id,
        version=1,
        cursor=0,
        created_at=now,
        created_by=user_id,
        updated_at=now,
        updated_by=user_id,
        **values,
    )
    record_change(project, project)
    session.add(project)
    changes = ChangeSet(session, lock_project(session, project_id), user_id)
    add_member(changes, user, uuid4(), Role.MANAGER, invited_email=None)
    changes.flush()
    return project


def update_project(changes: ChangeSet, values: Values) -> None:
    project = changes.project
    _validate_dates(
        values.get("start_date", project.start_date), values.get("end_date", project.end_date)
    )
    changes.update(project, values)


def delete_project(changes: ChangeSet) -> None:
    """Foreign keys delete the project's rows. Its tombstone stops a replay from recreating it."""
    session, project = changes.session, changes.project
    session.execute(delete(Tombstone).where(Tombstone.project_id == project.id))
    session.execute(delete(AppliedItem).where(AppliedItem.project_id == project.id))
    tombstone = Tombstone(project_id=project.id, id=project.id, entity=Entity.PROJECT)
    record_change(project, tombstone)
    session.add(tombstone)
    session.delete(project)


def _validate_dates(start_date: date, end_date: date | None) -> None:
    if end_date is not None and end_date < start_date:
        raise ValidationFailedError("payload.endDate: must not precede startDate")
