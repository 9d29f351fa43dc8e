from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, Field

from trenchline.schemas import LongText, Metres, Name, Percentage, SortOrder, Timestamp, TrimmedText
from trenchline.sync.base_schemas import CreatePayload, ProjectRowSchema, UpdatePayload
from trenchline.work.models import TaskStatus

Weight = Annotated[int, Field(ge=1, le=10)]


class WorkPackageRow(ProjectRowSchema):
    name: str
    order: int
    planned_length_m: float | None


class WorkPackageCreate(CreatePayload):
    name: Name
    order: SortOrder = 0
    planned_length_m: Metres | None = None


class WorkPackageUpdate(UpdatePayload):
    name: Name | MISSING = MISSING
    order: SortOrder | MISSING = MISSING
    planned_length_m: Metres | MISSING | None = MISSING


class TaskRow(ProjectRowSchema):
    work_package_id: UUID
    feature_id: UUID | None
    title: str
    description: str
    assignee_id: UUID | None
    due_date: date | None
    status: TaskStatus
    progress: int
    weight: int
    order: int
    status_changed_at: Timestamp | None
    import_id: UUID | None


class TaskCreate(CreatePayload):
    work_package_id: UUID
    feature_id: UUID | None = None
    title: Name
    description: LongText = ""
    assignee_id: UUID | None = None
    due_date: date | None = None
    status: TaskStatus = TaskStatus.OPEN
    progress: Percentage = 0
    weight: Weight = 1
    order: SortOrder = 0


class TaskUpdate(UpdatePayload):
    work_package_id: UUID | MISSING = MISSING
    feature_id: UUID | MISSING | None = MISSING
    title: Name | MISSING = MISSING
    description: LongText | MISSING = MISSING
    assignee_id: UUID | MISSING | None = MISSING
    due_date: date | MISSING | None = MISSING
    status: TaskStatus | MISSING = MISSING
    progress: Percentage | MISSING = MISSING
    weight: Weight | MISSING = MISSING
    order: SortOrder | MISSING = MISSING


class CommentRow(ProjectRowSchema):
    created_by: UUID = Field(alias="authorId")
    task_id: UUID
    body: str


class CommentCreate(CreatePayload):
    task_id: UUID
    body: TrimmedText = Field(min_length=1, max_length=2000)
