"""Lets one worker at a time run a job whose state is a database row.

PostgreSQL releases the lock when its worker dies. A scheduled task can therefore re-enqueue every
unfinished job: a live one is skipped and an interrupted one starts again.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from trenchline.database import get_advisory_lock_key, open_transaction


def try_lock_job(session: Session, job_id: UUID) -> bool:
    """Take the lock until the transaction of `session` ends, unless another holds it."""
    key = get_advisory_lock_key(job_id)
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(key))))


@contextmanager
def hold_job_lock(job_id: UUID) -> Iterator[bool]:
    """Yield whether the lock was free. It occupies one connection while the job runs."""
    with open_transaction() as session:
        yield try_lock_job(session, job_id)
