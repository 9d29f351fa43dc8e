from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import ProjectRow, PulledRow, create_cursor_index


class Role(StrEnum):
    MANAGER = "manager"
    FIELD = "field"
    VIEWER = "viewer"


class MembershipState(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"


class Membership(ProjectRow):
    __tablename__ = "memberships"
    __table_args__ = (create_cursor_index(), UniqueConstraint("user_id", "project_id"))

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    role: Mapped[Role]
    state: Mapped[MembershipState]
    email: Mapped[str]
    invited_email: Mapped[str | None]
    last_synced_at: Mapped[datetime | None]


class ProjectUser(PulledRow):
    """A current or former member, whose display name the project's devices receive."""

    __tablename__ = "project_users"
    __table_args__ = (create_cursor_index(),)

    id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    display_name: Mapped[str]
    change_sequence: Mapped[int] = mapped_column(BigInteger)
