import os
import struct
import zlib
from collections.abc import Callable
from pathlib import Path

import pytest

from tests.files.factories import PDF_CONTENT, Upload, create_image
from trenchline.files.file_types import MAX_FILE_BYTES, MAX_SCAN_BYTES

CreateUpload = Callable[..., Upload]

EXECUTABLE_CONTENT = b"MZ\x90\x00" + bytes(4000)


def create_png_with_declared_size(side_pixels: int) -> bytes:
    content = create_image("PNG", (1, 1))
    header = b"IHDR" + struct.pack(">II", side_pixels, side_pixels) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("IMG_0001.JPG", create_image("JPEG")),
        ("converted.jpg", create_image("PNG")),
        ("truncated.jpg", create_image("JPEG")[:40]),
        ("scanned.pdf", b"\r\n" + PDF_CONTENT),
        ("minutes.docx", b"PK\x03\x04\x14\x00"),
        ("protected.xlsx", b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00"),
        ("addresses.csv", "Straße;Ort".encode("utf-16")),
        ("addresses.csv", "Straße;Ort".encode("cp1252")),
        ("plan.dwg", b"AC1032\x00\x00"),
        ("plan.dxf", b"AutoCAD Binary DXF\r\n\x1a\x00"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_file_is_accepted(create_upload: CreateUpload, name: str, content: bytes) -> None:
    assert create_upload(content, name=name).send_all().json()["offset"] == len(content)


def test_every_sample_is_accepted(create_upload: CreateUpload) -> None:
    if "TRENCHLINE_SAMPLES_DIRECTORY" not in os.environ:
        pytest.skip("TRENCHLINE_SAMPLES_DIRECTORY is not set")
    directory = Path(os.environ["TRENCHLINE_SAMPLES_DIRECTORY"])
    paths = [*directory.glob("media/*"), *directory.glob("gis/*")]

    responses = [create_upload(path.read_bytes(), name=path.name).send_all() for path in paths]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize("name", ["Site plan", "Minutes 11.01.2027"])
def test_mime_decides_type_of_name_without_extension(
    create_upload: CreateUpload, name: str
) -> None:
    assert create_upload(name=name, mime="application/pdf").send_all().status_code == 200


@pytest.mark.parametrize("name", ["setup.exe", "page.html", "logo.svg", "plan.pdf.js"])
def test_unsupported_extension_is_rejected(create_upload: CreateUpload, name: str) -> None:
    response = create_upload(name=name, mime="application/pdf").start()

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_file_type")


@pytest.mark.parametrize("name", ["a.jpg", "a.pdf", "a.glb", "a.docx", "a.xls", "a.txt", "a.gpkg"])
def test_content_of_other_type_is_rejected(create_upload: CreateUpload, name: str) -> None:
    response = create_upload(EXECUTABLE_CONTENT, name=name).send_all()

    assert (response.status_code, response.json()["code"]) == (415, "file_content_mismatch")


def test_content_of_other_type_is_rejected_at_first_chunk(create_upload: CreateUpload) -> None:
    upload = create_upload(EXECUTABLE_CONTENT)
    upload.start()

    assert upload.send_chunk(0, 2000).status_code == 415


@pytest.mark.parametrize(
    ("name", "size_bytes", "expected_status"),
    [
        ("plan.pdf", MAX_FILE_BYTES, 200),
        ("plan.pdf", MAX_FILE_BYTES + 1, 413),
        ("scan.glb", MAX_SCAN_BYTES, 200),
        ("scan.glb", MAX_SCAN_BYTES + 1, 413),
        ("scan.glb", 2**70, 413),
    ],
)
def test_size_limit_depends_on_type(
    create_upload: CreateUpload, name: str, size_bytes: int, expected_status: int
) -> None:
    assert create_upload(name=name, sizeBytes=size_bytes).start().status_code == expected_status


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("side_pixels", [13_000, 100_000])
def test_oversized_image_is_rejected(create_upload: CreateUpload, side_pixels: int) -> None:
    response = create_upload(create_png_with_declared_size(side_pixels), name="a.png").send_all()

    assert (response.status_code, response.json()["code"]) == (413, "image_too_large")
