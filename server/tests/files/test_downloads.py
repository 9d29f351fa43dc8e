from collections.abc import Callable

from tests.files.factories import Upload

CreateUpload = Callable[..., Upload]


def test_range_request_returns_requested_bytes(upload: Upload) -> None:
    upload.send_chunk()

    response = upload.download(Range="bytes=100-199")

    assert (response.status_code, response.content) == (206, upload.content[100:200])


def test_range_beyond_end_is_rejected(upload: Upload) -> None:
    upload.send_chunk()

    assert upload.download(Range="bytes=999999-").status_code == 416


def test_incomplete_file_is_not_served(upload: Upload) -> None:
    upload.send_chunk(0, 2000)

    response = upload.download()

    assert (response.status_code, response.json()["code"]) == (409, "file_not_uploaded")


def test_markup_is_not_served_as_active_content(create_upload: CreateUpload) -> None:
    upload = create_upload(b"<script>alert(1)</script>", name="note.txt", mime="text/html")
    upload.send_all()

    headers = upload.download().headers

    assert headers["Content-Type"] == "text/plain"
    assert headers["Content-Disposition"].startswith("attachment;")
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert "sandbox" in headers["Content-Security-Policy"]


def test_file_name_is_escaped_in_header(create_upload: CreateUpload) -> None:
    upload = create_upload(name='../Straße"\r\nX: y.pdf')
    upload.send_all()

    disposition = upload.download().headers["Content-Disposition"]

    assert disposition == "attachment; filename*=utf-8''.._Stra%C3%9Fe%22__X%3A%20y.pdf"


def test_file_of_deleted_document_is_not_served(upload: Upload) -> None:
    upload.send_chunk()

    upload.device.delete("document", upload.create_document())

    assert upload.download().status_code == 404
