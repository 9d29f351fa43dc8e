from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from fastapi.testclient import TestClient

from tests.factories import create_project, get_auth_headers
from tests.files.factories import PDF_CONTENT, Upload
from trenchline.database import open_transaction
from trenchline.documents.models import Folder
from trenchline.files.generated import create_document_for_file, store_generated_file
from trenchline.projects.models import Project
from trenchline.sync.change_set import ChangeSet
from trenchline.sync.changes import lock_project
from trenchline.users.models import User


def test_document_created_after_its_file_is_uploaded(upload: Upload) -> None:
    upload.send_chunk()

    assert upload.create_document()["isUploaded"] is True


def test_document_with_incomplete_file_is_not_uploaded(upload: Upload) -> None:
    upload.send_chunk(0, 2000)

    assert upload.create_document()["isUploaded"] is False


def test_completed_upload_moves_cursor_but_not_version(upload: Upload) -> None:
    version = upload.create_document()["version"]
    cursor = upload.device.pull()["cursor"]

    upload.send_chunk()

    [document] = upload.device.pull(since=cursor)["changes"]["documents"]
    assert (document["isUploaded"], document["version"]) == (True, version)


def test_document_created_concurrently_with_last_chunk_is_uploaded(
    create_upload: Callable[..., Upload],
) -> None:
    uploads = [create_upload() for _ in range(15)]

    with ThreadPoolExecutor() as executor:
        for upload in uploads:
            upload.start()
            executor.submit(upload.send_chunk)
            executor.submit(upload.create_document)

    documents = uploads[0].device.pull_rows("document")
    assert [document["isUploaded"] for document in documents] == [True] * len(uploads)


def test_document_with_other_checksum_is_not_uploaded(upload: Upload) -> None:
    upload.send_chunk()

    assert upload.create_document(sha256="0" * 64)["isUploaded"] is False


def test_file_uploaded_to_another_project_does_not_count(
    create_upload: Callable[..., Upload], manager: User
) -> None:
    upload = create_upload()
    upload.create_document()

    create_upload(id=str(upload.file_id), projectId=str(create_project(manager).id)).send_all()

    assert upload.device.pull_rows("document")[0]["isUploaded"] is False


def test_generated_file_becomes_downloadable_document(
    client: TestClient, manager: User, project: Project, tmp_path: Path
) -> None:
    source_path = tmp_path / "output"
    source_path.write_bytes(PDF_CONTENT)
    headers = get_auth_headers(manager)

    file = store_generated_file(
        source_path, project_id=project.id, user_id=manager.id, name="a.pdf"
    )
    with open_transaction() as session:
        changes = ChangeSet(session, lock_project(session, project.id), manager.id)
        create_document_for_file(changes, file, Folder.REPORTS)
        changes.flush()

    page = client.get(f"/projects/{project.id}/sync?since=0", headers=headers).json()
    [document] = page["changes"]["documents"]
    assert document["isUploaded"] is True
    assert client.get(f"/files/{document['fileRef']}", headers=headers).content == PDF_CONTENT
