"""Queues mail in the caller's transaction, so that it survives an outage of Redis or SMTP."""

from uuid import UUID

from sqlalchemy.orm import Session

from trenchline.jobs import enqueue_after_commit
from trenchline.mail.models import PendingMail
from trenchline.memberships.models import Membership
from trenchline.users.models import Language, User

SEND_TASK_NAME = "mail.send_pending_mail"


def queue_magic_link(session: Session, email: str, language: Language | None) -> None:
    """The worker discards the mail if `email` has no account."""
    _queue_mail(session, PendingMail(recipient=email, language=language))


def queue_invitation(session: Session, membership: Membership, inviter_id: UUID) -> None:
    session.flush()
    inviter = session.get_one(User, inviter_id)
    invitee = session.get_one(User, membership.user_id)
    mail = PendingMail(
        recipient=invitee.email,
        language=invitee.language if invitee.first_signed_in_at else inviter.language,
        membership_id=membership.id,
        inviter_name=inviter.display_name,
    )
    _queue_mail(session, mail)


def _queue_mail(session: Session, mail: PendingMail) -> None:
    session.add(mail)
    session.flush()
    enqueue_after_commit(session, SEND_TASK_NAME)
