from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.clock import get_current_time
from trenchline.database import Base


class Language(StrEnum):
    ENGLISH = "en"
    GERMAN = "de"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("email = btrim(email)", name="email_trimmed"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    password_hash: Mapped[str | None]
    can_create_projects: Mapped[bool] = mapped_column(default=False)
    first_signed_in_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
