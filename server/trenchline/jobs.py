"""Hands jobs to Celery without making a request wait for Redis.

Delivery is best effort. Each job is also recorded in PostgreSQL, and a scheduled task of its
domain picks up the records whose message was lost.
"""

import logging
from functools import cache
from queue import Full, Queue
from threading import Thread
from uuid import UUID

from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy.orm import Session

from trenchline.database import run_after_commit
from trenchline.worker import app

logger = logging.getLogger(__name__)

MAX_QUEUED_JOB_COUNT = 10_000

Job = tuple[str, tuple[str, ...]]


def enqueue_after_commit(session: Session, task_name: str, *row_ids: UUID) -> None:
    """Run the task `task_name` with `row_ids`, as strings, once `session` has committed."""
    job = (task_name, tuple(str(row_id) for row_id in row_ids))
    run_after_commit(session, job, lambda: _enqueue_job(job))


def _enqueue_job(job: Job) -> None:
    try:
        _get_job_queue().put_nowait(job)
    except Full:
        logger.warning("Job queue is full; leaving %s to the scheduler", job)


@cache
def _get_job_queue() -> Queue[Job]:
    job_queue: Queue[Job] = Queue(MAX_QUEUED_JOB_COUNT)
    Thread(target=_send_jobs, args=[job_queue], name="job-sender", daemon=True).start()
    return job_queue


def _send_jobs(job_queue: Queue[Job]) -> None:
    while True:
        task_name, arguments = job_queue.get()
        try:
            app.send_task(task_name, arguments, retry=False, ignore_result=True)
        except (OperationalError, RedisError, OSError) as error:
            logger.warning("Leaving %s to the scheduler: %s", task_name, error)
