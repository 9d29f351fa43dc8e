"""A local SMTP server that records what the mail task sends."""

import re
from collections.abc import Iterator
from email import message_from_bytes, policy
from email.message import EmailMessage

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from tests.processes import find_free_port
from trenchline.mail.delivery import send_due_mail
from trenchline.settings import get_settings


class Mailbox:
    def __init__(self, port: int) -> None:
        self.port = port
        self.recipient_reply = "250 OK"
        self._messages: list[EmailMessage] = []

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        self._messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def get_messages(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self._messages if message["To"] == recipient]

    def deliver_messages(self, recipient: str) -> list[EmailMessage]:
        """Run the mail task, then return everything that `recipient` has received."""
        send_due_mail()
        return self.get_messages(recipient)


def extract_link(message: EmailMessage) -> str:
    return re.findall(r"http://\S+", message.get_body(["plain"]).get_content())[0]


def extract_code(message: EmailMessage) -> str:
    return extract_link(message).rpartition("code=")[2]


@pytest.fixture
def mailbox(monkeypatch: pytest.MonkeyPatch) -> Iterator[Mailbox]:
    mailbox = Mailbox(find_free_port())
    monkeypatch.setattr(get_settings(), "smtp_host", "127.0.0.1")
    monkeypatch.setattr(get_settings(), "smtp_port", mailbox.port)
    monkeypatch.setattr(get_settings(), "smtp_security", "none")
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port)
    controller.start()
    yield mailbox
    controller.stop()
