from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from trenchline.accounts import rate_limits
from trenchline.authentication import CurrentUserId
from trenchline.database import open_transaction
from trenchline.errors import NotFoundError
from trenchline.mail.service import queue_invitation
from trenchline.memberships.access import require_manager
from trenchline.memberships.models import Membership
from trenchline.memberships.schemas import MembershipRow
from trenchline.schemas import Timestamp

router = APIRouter(prefix="/projects/{project_id}/members", tags=["members"])


class Member(MembershipRow):
    last_synced_at: Timestamp | None


@router.get("")
def list_members(project_id: UUID, user_id: CurrentUserId) -> list[Member]:
    with open_transaction() as session:
        require_manager(session, project_id, user_id)
        memberships = session.scalars(
            select(Membership).where(Membership.project_id == project_id).order_by(Membership.email)
        )
        return [Member.model_validate(membership) for membership in memberships]


@router.post("/{membership_id}/resend", status_code=204)
def resend_invitation(project_id: UUID, membership_id: UUID, user_id: CurrentUserId) -> None:
    with open_transaction() as session:
        require_manager(session, project_id, user_id)
        membership = session.get(Membership, membership_id)
        if membership is None or membership.project_id != project_id:
            raise NotFoundError(f"Membership {membership_id} does not exist in this project.")
        limits = rate_limits.get_resend_limits(user_id, membership.email)
        rate_limits.consume_limits(session, limits)
        queue_invitation(session, membership, user_id)
