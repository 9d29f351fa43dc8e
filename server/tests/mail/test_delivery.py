from datetime import timedelta

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from tests.factories import create_user
from tests.mail.mailbox import Mailbox
from tests.processes import find_free_port
from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.mail import delivery
from trenchline.mail.models import PendingMail
from trenchline.settings import get_settings
from trenchline.users.models import Language


@pytest.fixture
def email(client: TestClient) -> str:
    """The recipient of one pending mail."""
    email = create_user().email
    client.post("/auth/magic", json={"email": email})
    return email


def advance_time(email: str, duration: timedelta) -> None:
    past_time = get_current_time() - duration
    with open_transaction() as session:
        session.execute(
            update(PendingMail)
            .where(PendingMail.recipient == email)
            .values(created_at=past_time, next_attempt_at=PendingMail.next_attempt_at - duration)
        )


def test_mail_is_sent_once(mailbox: Mailbox, email: str) -> None:
    delivery.send_due_mail()
    advance_time(email, timedelta(hours=1))

    assert len(mailbox.deliver_messages(email)) == 1


def test_mail_is_retried_after_smtp_outage(mailbox: Mailbox, email: str) -> None:
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(get_settings(), "smtp_port", find_free_port())
        delivery.send_due_mail()
    advance_time(email, delivery.RETRY_DELAYS[0])

    assert len(mailbox.deliver_messages(email)) == 1


@pytest.mark.parametrize(
    ("reply", "expected_count"), [("450 Try again later", 1), ("550 No such user", 0)]
)
def test_only_temporary_refusal_is_retried(
    mailbox: Mailbox, email: str, reply: str, expected_count: int
) -> None:
    mailbox.recipient_reply = reply
    delivery.send_due_mail()
    mailbox.recipient_reply = "250 OK"
    advance_time(email, timedelta(hours=1))

    assert len(mailbox.deliver_messages(email)) == expected_count


def test_mail_past_maximum_age_is_discarded(mailbox: Mailbox, email: str) -> None:
    advance_time(email, delivery.MAX_MAIL_AGE)

    assert mailbox.deliver_messages(email) == []


def test_mail_is_not_sent_unencrypted_when_starttls_is_configured(
    mailbox: Mailbox, email: str, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(get_settings(), "smtp_security", "starttls")

    assert mailbox.deliver_messages(email) == []


@pytest.mark.parametrize(
    ("requested_language", "expected_subject"),
    [("en", "Your Trenchline sign-in link"), (None, "Ihr Anmeldelink für Trenchline")],
)
def test_mail_uses_requested_language_or_else_account_language(
    client: TestClient, mailbox: Mailbox, requested_language: str | None, expected_subject: str
) -> None:
    email = create_user(language=Language.GERMAN).email

    client.post("/auth/magic", json={"email": email, "language": requested_language})

    assert mailbox.deliver_messages(email)[0]["Subject"] == expected_subject


def test_non_ascii_domain_is_sent_as_punycode(client: TestClient, mailbox: Mailbox) -> None:
    client.post("/auth/magic", json={"email": create_user(email="info@müller.example").email})

    assert len(mailbox.deliver_messages("info@xn--mller-kva.example")) == 1
