from uuid import UUID

from sqlalchemy import exists, select

from trenchline.accounts import rate_limits
from trenchline.accounts.service import get_or_create_user, get_user
from trenchline.errors import ApiError
from trenchline.mail.service import queue_invitation
from trenchline.memberships.models import Membership, MembershipState, ProjectUser, Role
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import record_change
from trenchline.users.models import User


class AlreadyMemberError(ApiError):
    status_code = 422
    code = "already_member"


class LastManagerError(ApiError):
    status_code = 422
    code = "last_manager"


def invite_member(changes: ChangeSet, values: Values) -> Membership:
    session = changes.session
    email = values["invited_email"]
    is_member = (Membership.project_id == changes.project.id) & (Membership.email == email)
    if session.scalar(select(exists().where(is_member))):
        raise AlreadyMemberError(f"payload.invitedEmail: {email} is already a member")
    rate_limits.consume_limits(session, rate_limits.get_invitation_limits(changes.user_id))

    user = get_or_create_user(session, email)
    # The lock orders this against the first sign-in, which activates pending invitations.
    session.refresh(user, with_for_update={"key_share": True})
    membership = add_member(changes, user, values["id"], values["role"], invited_email=email)
    changes.flush()
    queue_invitation(session, membership, changes.user_id)
    return membership


def add_member(
    changes: ChangeSet, user: User, membership_id: UUID, role: Role, invited_email: str | None
) -> Membership:
    if changes.session.get(ProjectUser, (user.id, changes.project.id)) is None:
        project_user = ProjectUser(
            id=user.id, project_id=changes.project.id, display_name=user.display_name
        )
        record_change(changes.project, project_user)
        changes.session.add(project_user)
    if role is Role.MANAGER:
        user.can_create_projects = True

    is_pending = invited_email is not None and user.first_signed_in_at is None
    values = {
        "id": membership_id,
        "user_id": user.id,
        "role": role,
        "state": MembershipState.INVITED if is_pending else MembershipState.ACTIVE,
        "email": user.email,
        "invited_email": invited_email,
    }
    return changes.create(Membership, values)


def change_role(changes: ChangeSet, membership: Membership, role: Role) -> None:
    if role is Role.MANAGER:
        get_user(changes.session, membership.user_id).can_create_projects = True
    else:
        _require_other_manager(changes, membership)
    changes.update(membership, {"role": role})


def remove_member(changes: ChangeSet, membership: Membership) -> None:
    _require_other_manager(changes, membership)
    changes.delete(Membership, [membership.id])


def _require_other_manager(changes: ChangeSet, membership: Membership) -> None:
    has_other_manager = exists().where(
        Membership.project_id == membership.project_id,
        Membership.id != membership.id,
        Membership.role == Role.MANAGER,
        Membership.state == MembershipState.ACTIVE,
    )
    if not changes.session.scalar(select(has_other_manager)):
        raise LastManagerError("entityId: the project must keep one active manager")
