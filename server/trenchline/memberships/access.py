from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from trenchline.errors import MembershipRequiredError, PermissionDeniedError
from trenchline.memberships.models import Membership, MembershipState, Role

ACTIVE_MEMBERSHIP_QUERY = select(Membership).where(
    Membership.project_id == bindparam("project_id"),
    Membership.user_id == bindparam("user_id"),
    Membership.state == MembershipState.ACTIVE,
)


def find_active_membership(session: Session, project_id: UUID, user_id: UUID) -> Membership | None:
    return session.scalar(ACTIVE_MEMBERSHIP_QUERY, {"project_id": project_id, "user_id": user_id})


def require_membership(session: Session, project_id: UUID, user_id: UUID) -> Membership:
    """Return the active membership. An unknown or deleted project gives the same error."""
    membership = find_active_membership(session, project_id, user_id)
    if membership is None:
        raise MembershipRequiredError(project_id)
    return membership


def require_manager(session: Session, project_id: UUID, user_id: UUID) -> None:
    role = require_membership(session, project_id, user_id).role
    if role is not Role.MANAGER:
        raise PermissionDeniedError(f"The request requires role manager; the caller has {role}.")
