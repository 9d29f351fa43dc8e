"""The per-project change counter behind the sync cursor.

A writer holds the project's row lock from its first increment until it commits, so sequence
numbers become visible in ascending order and a cursor never skips a row. Each changed row
takes a number of its own, so a page can end inside a large transaction.
"""

from typing import Protocol
from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, select
from sqlalchemy.orm import Session

from trenchline.database import get_advisory_lock_key, run_after_commit
from trenchline.errors import MembershipRequiredError, ProjectBusyError
from trenchline.live.publisher import publish_project_change
from trenchline.projects.models import Project

PROJECT_LOCK_QUERY = (
    select(Project)
    .where(Project.id == bindparam("project_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
# An import holds this advisory lock exclusively.
SHARED_LOCK_QUERY = select(
    func.pg_try_advisory_xact_lock_shared(bindparam("key", type_=BigInteger))
)


class SequencedRow(Protocol):
    change_sequence: int


def lock_project(session: Session, project_id: UUID) -> Project:
    """Lock the project until the transaction ends. Lock several projects in id order."""
    project = lock_project_if_exists(session, project_id)
    if project is None:
        raise MembershipRequiredError(project_id)
    return project


def lock_project_for_import(session: Session, project_id: UUID) -> Project:
    """Lock the project for a transaction that may take minutes."""
    session.execute(select(func.pg_advisory_xact_lock(get_advisory_lock_key(project_id))))
    return lock_project(session, project_id)


def lock_project_if_exists(
    session: Session, project_id: UUID, *, wait_for_import: bool = False
) -> Project | None:
    """Raise ProjectBusyError while an import holds the lock. Only a worker may wait for one.

    Waiting requests would occupy the threads and connections that other projects need.
    """
    session.flush()
    if not wait_for_import:
        _require_no_import(session, project_id)
    project = session.scalar(PROJECT_LOCK_QUERY, {"project_id": project_id})
    if project is not None:
        _publish_after_commit(session, project)
    return project


def advance_cursor(project: Project, row_count: int = 1) -> range:
    """Reserve `row_count` sequence numbers. `project` must come from `lock_project`."""
    first_sequence = project.cursor + 1
    project.cursor += row_count
    return range(first_sequence, first_sequence + row_count)


def record_change(project: Project, row: SequencedRow) -> None:
    """Include `row` in the next pull, leaving its version unchanged."""
    row.change_sequence = advance_cursor(project).start


def _require_no_import(session: Session, project_id: UUID) -> None:
    if not session.scalar(SHARED_LOCK_QUERY, {"key": get_advisory_lock_key(project_id)}):
        raise ProjectBusyError(project_id)


def _publish_after_commit(session: Session, project: Project) -> None:
    initial_cursor = project.cursor

    def publish_if_changed() -> None:
        if project.cursor != initial_cursor:
            publish_project_change(project.id)

    run_after_commit(session, (project.id, initial_cursor), publish_if_changed)
