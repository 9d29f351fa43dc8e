"""Propagates account changes to the projects of that account."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from trenchline.memberships.models import Membership, MembershipState, ProjectUser
from trenchline.projects.models import Project
from trenchline.sync.changes import lock_project_if_exists, record_change
from trenchline.users.models import User


def activate_memberships(session: Session, user: User) -> None:
    """Accept the pending invitations of a user who has signed in."""
    is_pending = (Membership.user_id == user.id) & (Membership.state == MembershipState.INVITED)
    for project in _lock_projects(session, select(Membership.project_id).where(is_pending)):
        query = select(Membership).where(is_pending, Membership.project_id == project.id)
        if membership := session.scalar(query):
            membership.state = MembershipState.ACTIVE
            record_change(project, membership)


def propagate_display_name(session: Session, user: User) -> None:
    project_ids = select(ProjectUser.project_id).where(ProjectUser.id == user.id)
    for project in _lock_projects(session, project_ids):
        project_user = session.get_one(ProjectUser, (user.id, project.id))
        project_user.display_name = user.display_name
        record_change(project, project_user)


def _lock_projects(session: Session, id_query: Select[UUID]) -> list[Project]:
    project_ids = sorted(session.scalars(id_query))
    projects = [lock_project_if_exists(session, project_id) for project_id in project_ids]
    return [project for project in projects if project is not None]
