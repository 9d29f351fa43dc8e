import random
import socket
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

import pytest
from httpx2 import Client

from tests.files.factories import PDF_CONTENT, Upload
from tests.processes import run_api
from trenchline.files.storage import get_content_path

CreateUpload = Callable[..., Upload]


@pytest.mark.parametrize("seed", range(3))
def test_upload_split_at_random_offsets_arrives_intact(upload: Upload, seed: int) -> None:
    generator = random.Random(seed)

    while (offset := upload.start().json()["offset"]) < len(upload.content):
        upload.send_chunk(offset, offset + generator.randint(1, 900))

    assert upload.download().content == upload.content


def test_repeated_chunk_is_stored_once(upload: Upload) -> None:
    upload.send_chunk(0, 100)

    assert upload.send_chunk(0, 100).json()["offset"] == 100


def test_chunk_beyond_stored_offset_is_ignored(upload: Upload) -> None:
    assert upload.send_chunk(100, 200).json()["offset"] == 0


def test_repeated_last_chunk_reports_completion(upload: Upload) -> None:
    upload.send_chunk()

    assert upload.send_chunk().json()["offset"] == len(upload.content)


def test_concurrent_senders_produce_intact_file(upload: Upload) -> None:
    def send_remaining_chunks(chunk_bytes: int) -> None:
        offset = 0
        while offset < len(upload.content):
            offset = upload.send_chunk(offset, offset + chunk_bytes).json()["offset"]

    with ThreadPoolExecutor() as executor:
        list(executor.map(send_remaining_chunks, [300, 500, 700, 1100]))

    assert upload.download().content == upload.content


def test_bytes_of_uncommitted_write_are_discarded(upload: Upload) -> None:
    upload.send_chunk(0, 100)
    with get_content_path(upload.file_id).open("ab") as stream:
        stream.write(b"x" * 10_000)

    upload.send_chunk(100)

    assert upload.download().content == upload.content


def test_upload_resumes_after_server_is_killed_during_chunk(upload: Upload) -> None:
    with run_api() as api, Client(base_url=api.url) as upload.client:
        upload.send_chunk(0, 2000)
        with socket.create_connection(("127.0.0.1", api.port)) as connection:
            connection.sendall(
                f"PUT {upload.url}?offset=2000 HTTP/1.1\r\nHost: localhost\r\n"
                f"Authorization: {upload.headers['Authorization']}\r\nContent-Length: 5000\r\n"
                "Content-Type: multipart/form-data; boundary=end\r\n\r\n--end\r\n".encode()
            )
            api.kill()

    with run_api() as api, Client(base_url=api.url) as upload.client:
        offset = upload.start().json()["offset"]
        upload.send_chunk(offset)

        assert (offset, upload.download().content) == (2000, upload.content)


def test_corrupted_content_is_rejected(upload: Upload) -> None:
    upload.content = PDF_CONTENT[::-1]

    response = upload.send_chunk()

    assert (response.status_code, response.json()["code"]) == (422, "checksum_mismatch")


def test_upload_can_be_repeated_after_checksum_mismatch(upload: Upload) -> None:
    upload.content = PDF_CONTENT[::-1]
    upload.send_chunk()
    upload.content = PDF_CONTENT

    upload.send_all()

    assert upload.download().content == PDF_CONTENT


def test_incomplete_upload_restarts_with_other_content(
    upload: Upload, create_upload: CreateUpload
) -> None:
    upload.send_chunk(0, 2000)

    create_upload(b"%PDF-revised", id=str(upload.file_id)).send_all()

    assert upload.download().content == b"%PDF-revised"


def test_complete_file_cannot_be_replaced(upload: Upload, create_upload: CreateUpload) -> None:
    upload.send_chunk()

    response = create_upload(b"%PDF-revised", id=str(upload.file_id)).start()

    assert (response.status_code, response.json()["code"]) == (409, "file_conflict")


def test_chunk_beyond_declared_size_is_rejected(upload: Upload) -> None:
    upload.content += b"x"

    assert upload.send_chunk().status_code == 413


def test_chunk_without_started_upload_is_rejected(create_upload: CreateUpload) -> None:
    assert create_upload().send_chunk().json()["code"] == "file_not_found"


@pytest.mark.parametrize(
    "content_type", ["application/pdf", "multipart/form-data", "multipart/form-data; boundary=end"]
)
def test_body_without_chunk_part_is_rejected(upload: Upload, content_type: str) -> None:
    headers = upload.headers | {"Content-Type": content_type}

    response = upload.client.put(f"{upload.url}?offset=0", content=PDF_CONTENT, headers=headers)

    assert response.status_code in (400, 422)


def test_request_over_body_limit_is_rejected(upload: Upload) -> None:
    headers = upload.headers | {"Content-Length": str(2**31)}

    response = upload.client.put(f"{upload.url}?offset=0", files={"chunk": b"x"}, headers=headers)

    assert response.status_code == 413
