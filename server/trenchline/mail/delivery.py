import asyncio
import logging
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

import aiosmtplib
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from trenchline.accounts.service import find_user_by_email
from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.mail.composition import compose_message
from trenchline.mail.models import PendingMail
from trenchline.settings import get_settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20
# Another worker retries a mail after this time if the claiming worker died.
CLAIM_DURATION = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 120, 600)]
MAX_MAIL_AGE = timedelta(days=3)
MIN_PERMANENT_SMTP_CODE = 500


def send_due_mail() -> None:
    while mail := _claim_next_mail():
        with open_transaction() as session:
            message = _prepare_message(session, mail)
        if message is None or _attempt_delivery(mail.id, message):
            _delete_mail(mail.id)
        else:
            _schedule_retry(mail)


def _claim_next_mail() -> PendingMail | None:
    now = get_current_time()
    with open_transaction() as session:
        mail = session.scalar(
            select(PendingMail)
            .where(PendingMail.next_attempt_at <= now)
            .order_by(PendingMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if mail:
            mail.next_attempt_at = now + CLAIM_DURATION
        return mail


def _prepare_message(session: Session, mail: PendingMail) -> EmailMessage | None:
    if get_current_time() - mail.created_at > MAX_MAIL_AGE:
        logger.error("Discarding mail %s after %d attempts", mail.id, mail.attempt_count)
        return None
    recipient = find_user_by_email(session, mail.recipient)
    return compose_message(session, mail, recipient) if recipient else None


def _attempt_delivery(mail_id: UUID, message: EmailMessage) -> bool:
    """Return whether the outcome is final: accepted, or the recipient permanently refused."""
    try:
        asyncio.run(_send_message(message))
    except aiosmtplib.SMTPRecipientsRefused as error:
        logger.warning("Recipient of mail %s refused: %s", mail_id, error)
        return error.recipients[0].code >= MIN_PERMANENT_SMTP_CODE
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("Sending mail %s failed: %s", mail_id, error)
        return False
    return True


async def _send_message(message: EmailMessage) -> None:
    settings = get_settings()
    await aiosmtplib.send(
        message,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def _delete_mail(mail_id: UUID) -> None:
    with open_transaction() as session:
        session.execute(delete(PendingMail).where(PendingMail.id == mail_id))


def _schedule_retry(mail: PendingMail) -> None:
    delay = RETRY_DELAYS[min(mail.attempt_count, len(RETRY_DELAYS) - 1)]
    with open_transaction() as session:
        session.execute(
            update(PendingMail)
            .where(PendingMail.id == mail.id)
            .values(
                attempt_count=mail.attempt_count + 1, next_attempt_at=get_current_time() + delay
            )
        )
