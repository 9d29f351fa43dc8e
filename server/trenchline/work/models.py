from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from trenchline.sync.columns import (
    ProjectRow,
    create_cursor_index,
    create_foreign_key,
    create_partial_index,
)


class TaskStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    BLOCKED = "blocked"
    DONE = "done"


class WorkPackage(ProjectRow):
    __tablename__ = "work_packages"
    __table_args__ = (
        create_cursor_index(),
        CheckConstraint("char_length(name) BETWEEN 1 AND 200", name="name_length"),
        CheckConstraint("planned_length_m >= 0", name="planned_length_not_negative"),
    )

    name: Mapped[str]
    order: Mapped[int]
    planned_length_m: Mapped[float | None]


class Task(ProjectRow):
    __tablename__ = "tasks"
    __table_args__ = (
        create_cursor_index(),
        create_partial_index("feature_id"),
        create_partial_index("import_id"),
        CheckConstraint("char_length(title) BETWEEN 1 AND 200", name="title_length"),
        CheckConstraint("progress BETWEEN 0 AND 100", name="progress_range"),
        CheckConstraint("weight BETWEEN 1 AND 10", name="weight_range"),
        CheckConstraint("status <> 'done' OR progress = 100", name="done_is_complete"),
    )

    work_package_id: Mapped[UUID] = mapped_column(
        create_foreign_key("work_packages.id"), index=True
    )
    feature_id: Mapped[UUID | None] = mapped_column(create_foreign_key("features.id"))
    title: Mapped[str]
    description: Mapped[str]
    assignee_id: Mapped[UUID | None] = mapped_column(create_foreign_key("users.id"))
    due_date: Mapped[date | None]
    status: Mapped[TaskStatus]
    progress: Mapped[int]
    weight: Mapped[int]
    order: Mapped[int]
    status_changed_at: Mapped[datetime | None]
    import_id: Mapped[UUID | None]


class Comment(ProjectRow):
    __tablename__ = "comments"
    __table_args__ = (
        create_cursor_index(),
        CheckConstraint("char_length(body) BETWEEN 1 AND 2000", name="body_length"),
    )

    task_id: Mapped[UUID] = mapped_column(create_foreign_key("tasks.id"), index=True)
    body: Mapped[str]
