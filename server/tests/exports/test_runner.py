from collections.abc import Callable
from contextlib import nullcontext
from uuid import UUID

import pytest

from tests.device import Device, get_error
from tests.exports.factories import create_finished_export, download_export, run_worker
from trenchline.exports import runner
from trenchline.exports.formats import FORMAT_BY_KIND
from trenchline.exports.jobs import ExportFormat, ExportJob
from trenchline.exports.models import ExportKind
from trenchline.job_locks import hold_job_lock


@pytest.fixture(autouse=True)
def feature(manager_device: Device) -> None:
    manager_device.create("feature")


def replace_builder(monkeypatch: pytest.MonkeyPatch, build: Callable[[ExportJob], None]) -> None:
    monkeypatch.setitem(FORMAT_BY_KIND, ExportKind.GEOJSON, ExportFormat(build, ".geojson"))


def raise_disk_error(_job: ExportJob) -> None:
    raise OSError("No space left on device")


def exit_worker(_job: ExportJob) -> None:
    raise SystemExit


def test_export_is_stored_in_reports(field_device: Device) -> None:
    export = create_finished_export(field_device)

    [document] = field_device.pull_rows("document")
    assert (export["state"], export["documentId"]) == ("done", document["id"])
    assert (document["folder"], document["isUploaded"]) == ("reports", True)


def test_viewer_gets_a_file_but_no_document(viewer_device: Device) -> None:
    export = create_finished_export(viewer_device)

    assert len(download_export(viewer_device, export)) == export["sizeBytes"]
    assert viewer_device.pull_rows("document") == []


def test_redelivered_job_stores_one_document(manager_device: Device) -> None:
    run_worker(manager_device, create_finished_export(manager_device))

    assert len(manager_device.pull_rows("document")) == 1


def test_progress_reaches_the_phone_through_sync(
    manager_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    pulled_rows = []

    def build(job: ExportJob) -> None:
        cursor = manager_device.pull()["cursor"]
        job.report_progress(50)
        pulled_rows.extend(manager_device.pull(since=cursor)["changes"]["exports"])
        job.output_path.write_text("{}")

    replace_builder(monkeypatch, build)

    create_finished_export(manager_device)

    assert [(row["state"], row["progress"]) for row in pulled_rows] == [("running", 50)]


def test_unknown_crs_is_rejected_by_the_outbox(manager_device: Device) -> None:
    response = manager_device.send(manager_device.build_create("export", crs="EPSG:999999"))

    assert get_error(response) == (422, "unknown_crs")


def test_crs_for_another_country_fails(manager_device: Device) -> None:
    export = create_finished_export(manager_device, crs="EPSG:27700")

    assert (export["state"], export["errorCode"]) == ("failed", "outside_crs_area")


def test_project_without_features_fails(other_project_device: Device) -> None:
    assert create_finished_export(other_project_device)["errorCode"] == "no_features"


def test_export_succeeds_on_retry_after_a_transient_error(manager_device: Device) -> None:
    with pytest.MonkeyPatch.context() as monkeypatch:
        replace_builder(monkeypatch, raise_disk_error)
        export = create_finished_export(manager_device)

    assert run_worker(manager_device, export)["state"] == "done"


def test_persistent_error_fails_the_export(
    manager_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    replace_builder(monkeypatch, raise_disk_error)
    export = manager_device.create("export")

    for _ in range(runner.MAX_ATTEMPT_COUNT):
        export = run_worker(manager_device, export)

    assert (export["state"], export["errorCode"]) == ("failed", "internal_error")


def test_export_that_repeatedly_kills_its_worker_fails(
    manager_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    replace_builder(monkeypatch, exit_worker)
    export = manager_device.create("export")
    for _ in range(runner.MAX_ATTEMPT_COUNT):
        with pytest.raises(SystemExit):
            run_worker(manager_device, export)

    assert run_worker(manager_device, export)["errorCode"] == "interrupted"


def test_export_held_by_another_worker_is_skipped(manager_device: Device) -> None:
    export = manager_device.create("export")

    with hold_job_lock(UUID(export["id"])):
        assert run_worker(manager_device, export)["state"] == "queued"


def test_scheduler_requeues_an_export_whose_message_was_lost(
    manager_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    export = manager_device.create("export")
    queued_ids: list[UUID] = []
    monkeypatch.setattr(
        runner, "enqueue_after_commit", lambda _session, _name, row_id: queued_ids.append(row_id)
    )

    runner.requeue_unfinished_exports()

    assert UUID(export["id"]) in queued_ids


def test_export_deleted_while_running_leaves_no_document(
    manager_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    export = manager_device.create("export")

    def build(job: ExportJob) -> None:
        manager_device.delete("export", export)
        job.output_path.write_text("{}")

    replace_builder(monkeypatch, build)

    runner.run_export(UUID(export["id"]))

    assert manager_device.pull_rows("document") == []


def test_attempt_that_lost_its_job_lock_does_not_replace_the_next_attempt(
    manager_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(runner, "hold_job_lock", lambda _export_id: nullcontext(True))

    def build(job: ExportJob) -> None:
        if job.export.attempt_count == 1:
            runner.run_export(job.export.id)
            job.output_path.parent.mkdir()
        job.output_path.write_text(f"attempt {job.export.attempt_count}")

    replace_builder(monkeypatch, build)

    export = create_finished_export(manager_device)

    assert download_export(manager_device, export) == b"attempt 2"
    assert len(manager_device.pull_rows("document")) == 1
