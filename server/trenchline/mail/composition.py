from datetime import timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

from email_validator import validate_email
from sqlalchemy.orm import Session

from trenchline.accounts.magic_links import create_magic_link
from trenchline.clock import get_current_time
from trenchline.mail import messages
from trenchline.mail.models import PendingMail
from trenchline.memberships.models import Membership
from trenchline.projects.models import Project
from trenchline.settings import get_settings
from trenchline.users.models import Language, User

MAGIC_LINK_LIFETIME_MINUTES = 30
INVITATION_LIFETIME_DAYS = 7


def compose_message(session: Session, mail: PendingMail, recipient: User) -> EmailMessage:
    language = mail.language or recipient.language
    content = _build_content(session, mail, recipient, language)
    sender = get_settings().mail_from

    message = EmailMessage()
    message["From"] = sender
    message["To"] = _encode_address(recipient.email)
    # A project name may contain line breaks, which a header may not.
    message["Subject"] = " ".join(content.subject.split())
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(messages.render_plain_text(content))
    message.add_alternative(messages.render_html(content, language), subtype="html")
    return message


def _encode_address(email: str) -> str:
    """Use Punycode for a non-ASCII domain, because many SMTP servers lack SMTPUTF8."""
    return validate_email(email, check_deliverability=False).ascii_email or email


def _build_content(
    session: Session, mail: PendingMail, recipient: User, language: Language
) -> messages.MailContent:
    if mail.membership_id is None or mail.inviter_name is None:
        lifetime = timedelta(minutes=MAGIC_LINK_LIFETIME_MINUTES)
        link = create_magic_link(session, recipient, language, lifetime)
        return messages.build_magic_link_content(language, link, MAGIC_LINK_LIFETIME_MINUTES)

    membership = session.get_one(Membership, mail.membership_id)
    lifetime = timedelta(days=INVITATION_LIFETIME_DAYS)
    return messages.build_invitation_content(
        language,
        create_magic_link(session, recipient, language, lifetime),
        lifetime_days=INVITATION_LIFETIME_DAYS,
        inviter_name=mail.inviter_name,
        project_name=session.get_one(Project, membership.project_id).name,
        role=membership.role,
    )
