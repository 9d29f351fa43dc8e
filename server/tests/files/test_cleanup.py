from collections.abc import Callable
from datetime import timedelta

import pytest
from sqlalchemy import delete, update

from tests.files.factories import Upload, create_image
from trenchline.database import open_transaction
from trenchline.files import cleanup
from trenchline.files.models import File
from trenchline.files.storage import get_content_path, get_thumbnail_path
from trenchline.files.thumbnails import generate_thumbnail
from trenchline.projects.models import Project


def run_cleanup_for_days(upload: Upload, day_count: int) -> None:
    """Run the job now, and again after ageing the file of `upload` by `day_count` days."""
    cleanup.remove_unneeded_files()
    age = timedelta(days=day_count)
    with open_transaction() as session:
        session.execute(
            update(File)
            .where(File.id == upload.file_id)
            .values(updated_at=File.updated_at - age, orphaned_at=File.orphaned_at - age)
        )
    cleanup.remove_unneeded_files()


def has_content(upload: Upload) -> bool:
    return get_content_path(upload.file_id).exists()


@pytest.mark.parametrize(("day_count", "is_kept"), [(6, True), (8, False)])
def test_abandoned_upload_is_kept_for_a_week(upload: Upload, day_count: int, is_kept: bool) -> None:
    upload.send_chunk(0, 2000)

    run_cleanup_for_days(upload, day_count)

    assert has_content(upload) is is_kept


def test_removed_upload_can_be_restarted(upload: Upload) -> None:
    upload.create_document()
    upload.send_chunk(0, 2000)
    run_cleanup_for_days(upload, 8)

    upload.send_all()

    assert upload.device.pull_rows("document")[0]["isUploaded"] is True


def test_file_of_existing_document_is_kept(upload: Upload) -> None:
    upload.send_chunk()
    upload.create_document()

    run_cleanup_for_days(upload, 5000)

    assert has_content(upload)


def test_file_whose_document_is_unsent_is_kept(upload: Upload) -> None:
    upload.send_chunk()

    run_cleanup_for_days(upload, 300)

    assert has_content(upload)


def test_file_and_thumbnail_of_deleted_document_are_removed(
    create_upload: Callable[..., Upload],
) -> None:
    upload = create_upload(create_image("JPEG"), name="trench.jpg")
    upload.send_all()
    generate_thumbnail(upload.file_id)
    upload.device.delete("document", upload.create_document())

    run_cleanup_for_days(upload, 2)

    assert not has_content(upload)
    assert not get_thumbnail_path(upload.file_id).exists()


def test_file_shared_with_remaining_document_is_kept(upload: Upload) -> None:
    upload.send_chunk()
    upload.create_document()
    upload.device.delete("document", upload.create_document())

    run_cleanup_for_days(upload, 2)

    assert has_content(upload)


def test_orphan_that_gains_a_document_is_kept(upload: Upload) -> None:
    upload.send_chunk()
    upload.device.delete("document", upload.create_document())
    cleanup.remove_unneeded_files()
    upload.create_document()

    run_cleanup_for_days(upload, 2)

    assert has_content(upload)


def test_file_of_deleted_project_is_removed(upload: Upload, project: Project) -> None:
    upload.send_chunk()
    upload.create_document()
    with open_transaction() as session:
        session.execute(delete(Project).where(Project.id == project.id))

    run_cleanup_for_days(upload, 2)

    assert not has_content(upload)


def test_import_file_is_removed_after_a_month(create_upload: Callable[..., Upload]) -> None:
    upload = create_upload(b"{}", name="plan.geojson", purpose="import")
    upload.send_all()

    run_cleanup_for_days(upload, 31)

    assert not has_content(upload)
