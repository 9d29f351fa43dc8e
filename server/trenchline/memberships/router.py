from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.orm import Session

from trenchline.accounts import rate_limits
from trenchline.authentication import CurrentUserId
from trenchline.database import open_transaction
from trenchline.errors import NotFoundError, PermissionDeniedError
from trenchline.mail.service import queue_invitation
from trenchline.memberships.access import require_membership
from trenchline.memberships.models import Membership, Role
from trenchline.memberships.schemas import MembershipRow
from trenchline.schemas import Timestamp

router = APIRouter(prefix="/projects/{project_id}/members", tags=["members"])


class Member(MembershipRow):
    last_synced_at: Timestamp | None


@router.get("")
def list_members(project_id: UUID, user_id: CurrentUserId) -> list[Member]:
    with open_transaction() as session:
        _require_manager(session, project_id, user_id)
        memberships = session.scalars(
            select(Membership).where(Membership.project_id == project_id).order_by(Membership.email)
        )
        return [Member.model_validate(membership) for membership in memberships]


@router.post("/{membership_id}/resend", status_code=204)
def resend_invitation(project_id: UUID, membership_id: UUID, user_id: CurrentUserId) -> None:
    with open_transaction() as session:
        _require_manager(session, project_id, user_id)
        membership = session.get(Membership, membership_id)
        if membership is None or membership.project_id != project_id:
            raise NotFoundError(f"Membership {membership_id} does not exist in this project.")
        rate_limits.consume_limits(session, rate_limits.get_resend_limits(membership.email))
        queue_invitation(session, membership, user_id)


def _require_manager(session: Session, project_id: UUID, user_id: UUID) -> None:
    role = require_membership(session, project_id, user_id).role
    if role != Role.MANAGER:
        raise PermissionDeniedError(f"Role {role} may not manage members.")
