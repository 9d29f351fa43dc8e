from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchline.memberships.models import Membership, MembershipState
from trenchline.projects.models import Project
from trenchline.projects.schemas import ProjectListItem


def list_member_projects(session: Session, user_id: UUID) -> list[ProjectListItem]:
    rows = session.execute(
        select(Project.__table__, Membership.role)
        .join(Membership, Membership.project_id == Project.id)
        .where(Membership.user_id == user_id, Membership.state == MembershipState.ACTIVE)
        .order_by(Project.name, Project.id)
    )
    return [ProjectListItem.model_validate(row) for row in rows]
