"""Fixed-window rate limits. They live in PostgreSQL, so they hold while Redis is down."""

import math
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from trenchline.accounts.errors import RateLimitedError
from trenchline.accounts.models import RateLimitWindow
from trenchline.clock import get_current_time

WINDOW_DURATION = timedelta(minutes=15)
MAX_INVITATION_COUNT = 200


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_event_count: int

    @property
    def key(self) -> str:
        return f"{self.name}:{self.subject}"


def get_failed_login_limits(email: str, client_address: str) -> list[RateLimit]:
    """The first limit stops one person long before they exhaust the two shared ones."""
    return [
        RateLimit("failed_logins_per_email_and_address", f"{email} {client_address}", 10),
        RateLimit("failed_logins_per_email", email, 50),
        RateLimit("failed_logins_per_address", client_address, 300),
    ]


def get_magic_link_limits(email: str, client_address: str) -> list[RateLimit]:
    return [
        RateLimit("magic_links_per_email", email, 5),
        RateLimit("magic_links_per_address", client_address, 300),
    ]


def get_failed_password_change_limits(email: str) -> list[RateLimit]:
    return [RateLimit("failed_password_changes_per_email", email, 10)]


def get_invitation_limits(inviter_id: UUID) -> list[RateLimit]:
    return [RateLimit("invitations_per_inviter", str(inviter_id), MAX_INVITATION_COUNT)]


def get_resend_limits(inviter_id: UUID, email: str) -> list[RateLimit]:
    return [RateLimit("resent_invitations_per_email", email, 5), *get_invitation_limits(inviter_id)]


def check_limits(session: Session, limits: list[RateLimit]) -> None:
    """Raise if a limit is exhausted, without counting an event."""
    now = get_current_time()
    for limit in limits:
        window = session.get(RateLimitWindow, limit.key)
        if window and window.expires_at > now and window.event_count >= limit.max_event_count:
            raise _create_error(limit, window)


def consume_limits(session: Session, limits: list[RateLimit]) -> None:
    """Count one event, and raise if it exceeds a limit."""
    for limit in limits:
        window = _increment_window(session, limit)
        if window.event_count > limit.max_event_count:
            raise _create_error(limit, window)


def _increment_window(session: Session, limit: RateLimit) -> RateLimitWindow:
    now = get_current_time()
    expires_at = now + WINDOW_DURATION
    is_open = RateLimitWindow.expires_at > now
    statement = (
        insert(RateLimitWindow)
        .values(key=limit.key, event_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "event_count": case((is_open, RateLimitWindow.event_count + 1), else_=1),
                "expires_at": case((is_open, RateLimitWindow.expires_at), else_=expires_at),
            },
        )
        .returning(RateLimitWindow)
    )
    return session.scalars(statement).one()


def _create_error(limit: RateLimit, window: RateLimitWindow) -> RateLimitedError:
    remaining = window.expires_at - get_current_time()
    return RateLimitedError(limit.name, max(1, math.ceil(remaining.total_seconds())))
