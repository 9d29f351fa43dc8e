from datetime import timedelta
from typing import Any
from uuid import UUID

import pytest
from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from tests.device import Device
from tests.imports.factories import ImportClient, build_geojson, build_route, start_import
from trenchline.clock import get_current_time
from trenchline.database import open_transaction
from trenchline.imports import runner
from trenchline.imports.models import Import, ImportStep
from trenchline.job_locks import hold_job_lock


@pytest.fixture
def running_import(manager_device: Device) -> ImportClient:
    return start_import(manager_device, build_geojson(build_route()))


def update_import(plan_import: ImportClient, **values: Any) -> None:
    with open_transaction() as session:
        session.execute(update(Import).where(Import.id == UUID(plan_import.id)).values(**values))


def test_import_held_by_another_worker_is_skipped(running_import: ImportClient) -> None:
    with hold_job_lock(UUID(running_import.id)):
        assert running_import.run_worker()["state"] == "running"


def test_scheduler_requeues_a_running_import(
    running_import: ImportClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    queued_ids: list[UUID] = []
    monkeypatch.setattr(
        runner, "enqueue_after_commit", lambda _session, _name, row_id: queued_ids.append(row_id)
    )

    runner.requeue_running_imports()

    assert UUID(running_import.id) in queued_ids


def test_import_resumes_after_a_killed_worker(running_import: ImportClient) -> None:
    update_import(running_import, attempt_count=1)

    assert running_import.run_worker()["state"] == "ready"


def test_import_that_keeps_killing_its_worker_fails(running_import: ImportClient) -> None:
    update_import(running_import, attempt_count=runner.MAX_ATTEMPT_COUNT)

    result = running_import.run_worker()

    assert (result["state"], result["error"]["code"]) == ("failed", "interrupted")


def test_import_killed_at_the_time_limit_is_not_retried(running_import: ImportClient) -> None:
    update_import(
        running_import, attempt_count=1, started_at=get_current_time() - timedelta(minutes=11)
    )

    assert running_import.run_worker()["error"]["code"] == "time_limit_exceeded"


def test_import_that_no_worker_takes_fails_when_polled(running_import: ImportClient) -> None:
    update_import(running_import, requested_at=get_current_time() - timedelta(hours=1))

    assert running_import.get()["error"]["code"] == "interrupted"


def test_expiry_removes_only_unapplied_imports(
    manager_device: Device, running_import: ImportClient
) -> None:
    applied_import = start_import(manager_device, build_geojson(build_route()))
    applied_import.run_worker()
    applied_import.apply()
    for plan_import in (running_import, applied_import):
        update_import(plan_import, requested_at=get_current_time() - timedelta(days=8))

    runner.remove_expired_imports()

    assert [item["id"] for item in manager_device.get("imports").json()] == [applied_import.id]


def test_import_resumes_after_a_lost_database_connection(running_import: ImportClient) -> None:
    def terminate_connection(session: Session, *_arguments: object) -> None:
        session.execute(select(func.pg_terminate_backend(func.pg_backend_pid())))

    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setitem(runner._FUNCTION_BY_STEP, ImportStep.ANALYSE, terminate_connection)
        running_import.run_worker()

    assert running_import.run_worker()["state"] == "ready"
