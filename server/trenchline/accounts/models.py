from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.database import Base


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Incremented each time the newest refresh token is exchanged.
    generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    # Until this time the session may set a password without the current one.
    password_reset_expires_at: Mapped[datetime | None]


class MagicLink(Base):
    __tablename__ = "magic_links"

    code_sha256: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]
