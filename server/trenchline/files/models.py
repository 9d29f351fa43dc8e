from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.clock import get_current_time
from trenchline.database import Base


class FilePurpose(StrEnum):
    DOCUMENT = "document"
    IMPORT = "import"
    EXPORT = "export"


class ThumbnailState(StrEnum):
    NONE = "none"
    PENDING = "pending"
    READY = "ready"


class File(Base):
    __tablename__ = "files"
    __table_args__ = (
        CheckConstraint("received_bytes BETWEEN 0 AND size_bytes", name="received_bytes_range"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The row outlives its project until the cleanup job has removed the bytes.
    project_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("projects.id", ondelete="SET NULL"), index=True
    )
    uploaded_by: Mapped[UUID]
    purpose: Mapped[FilePurpose]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    sha256: Mapped[str]
    # Bytes flushed to disk. Reaches size_bytes only after the content has been verified.
    received_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    thumbnail_state: Mapped[ThumbnailState] = mapped_column(default=ThumbnailState.NONE, index=True)
    thumbnail_attempt_count: Mapped[int] = mapped_column(default=0)
    # Distinguishes a file whose document was deleted from one whose document is still unsent.
    was_linked: Mapped[bool] = mapped_column(default=False)
    # When the cleanup job first found that its documents or its project were gone.
    orphaned_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_complete(self) -> bool:
        return self.received_bytes == self.size_bytes
