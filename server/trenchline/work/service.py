from trenchline.errors import ReferenceNotFoundError
from trenchline.sync.base_schemas import Values
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.status import add_status_changed_at
from trenchline.work.models import Task, TaskStatus


def create_task(changes: ChangeSet, values: Values) -> Task:
    _validate_assignee(changes, values)
    return changes.create(Task, force_progress_if_done(values["status"], values))


def update_task(changes: ChangeSet, task: Task, values: Values) -> None:
    _validate_assignee(changes, values)
    values = force_progress_if_done(task.status, values)
    changes.update(task, add_status_changed_at(changes, task, values))


def force_progress_if_done(current_status: TaskStatus, values: Values) -> Values:
    if values.get("status", current_status) == TaskStatus.DONE:
        return values | {"progress": 100}
    return values


def _validate_assignee(changes: ChangeSet, values: Values) -> None:
    """A former member is accepted: the edit may have been made offline before the removal."""
    assignee_id = values.get("assignee_id")
    if assignee_id is not None and assignee_id not in changes.project_user_ids:
        raise ReferenceNotFoundError("assigneeId", assignee_id)
