from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.clock import get_current_time
from trenchline.database import Base
from trenchline.users.models import Language


class PendingMail(Base):
    """A mail that the SMTP server has not accepted yet.

    It holds no secret: the worker creates the magic link when it composes the message.
    """

    __tablename__ = "pending_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    recipient: Mapped[str]
    # None selects the language of the recipient's account.
    language: Mapped[Language | None]
    # Both are set for an invitation. Removing the member cancels the mail.
    membership_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE")
    )
    inviter_name: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
