"""Propagates account changes to the projects of that account."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchline.memberships.models import Membership, MembershipState, ProjectUser
from trenchline.projects.models import Project
from trenchline.sync.changes import record_change
from trenchline.users.models import User


def activate_memberships(session: Session, user: User) -> None:
    """Accept the pending invitations of a user who has signed in."""
    is_pending = (Membership.user_id == user.id) & (Membership.state == MembershipState.INVITED)
    projects = session.scalars(
        select(Project)
        .where(Project.id.in_(select(Membership.project_id).where(is_pending)))
        .order_by(Project.id)
        .with_for_update(key_share=True)
    ).all()
    for project in projects:
        query = select(Membership).where(is_pending, Membership.project_id == project.id)
        if membership := session.scalar(query):
            membership.state = MembershipState.ACTIVE
            record_change(project, membership)


def propagate_display_name(session: Session, user: User) -> None:
    projects = session.scalars(
        select(Project)
        .where(Project.id.in_(select(ProjectUser.project_id).where(ProjectUser.id == user.id)))
        .order_by(Project.id)
        .with_for_update(key_share=True)
    ).all()
    for project in projects:
        project_user = session.get_one(ProjectUser, (user.id, project.id))
        project_user.display_name = user.display_name
        record_change(project, project_user)
