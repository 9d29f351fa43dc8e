from collections.abc import Callable
from io import BytesIO
from pathlib import Path

import pytest
from PIL import ExifTags, Image

from tests.files.factories import Upload, create_image
from trenchline.files import thumbnails

CreateUpload = Callable[..., Upload]

# An orange image of 1200 x 800 pixels, with an orientation of 90 degrees clockwise.
HEIC_PATH = Path(__file__).parent / "rotated.heic"


def upload_image(create_upload: CreateUpload, content: bytes, name: str = "a.jpg") -> Upload:
    upload = create_upload(content, name=name)
    upload.send_all().raise_for_status()
    return upload


def create_thumbnail(upload: Upload) -> Image.Image:
    thumbnails.generate_thumbnail(upload.file_id)
    return Image.open(BytesIO(upload.download_thumbnail().content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "TIFF"])
def test_thumbnail_is_scaled_jpeg(create_upload: CreateUpload, image_format: str) -> None:
    thumbnail = create_thumbnail(upload_image(create_upload, create_image(image_format)))

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (640, 427))


def test_thumbnail_applies_exif_orientation(create_upload: CreateUpload) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    thumbnail = create_thumbnail(upload_image(create_upload, create_image("JPEG", exif=exif)))

    assert thumbnail.size == (427, 640)


def test_thumbnail_of_heic_is_rotated_once(create_upload: CreateUpload) -> None:
    thumbnail = create_thumbnail(upload_image(create_upload, HEIC_PATH.read_bytes(), "a.heic"))

    assert thumbnail.size == (427, 640)


def test_transparent_pixels_become_white(create_upload: CreateUpload) -> None:
    stream = BytesIO()
    Image.new("RGBA", (10, 10)).save(stream, "PNG")

    thumbnail = create_thumbnail(upload_image(create_upload, stream.getvalue(), "a.png"))

    assert thumbnail.getpixel((5, 5)) == (255, 255, 255)


def test_thumbnail_updates_existing_document(create_upload: CreateUpload) -> None:
    upload = upload_image(create_upload, create_image("JPEG"))
    upload.create_document()
    cursor = upload.device.pull()["cursor"]

    thumbnails.generate_thumbnail(upload.file_id)

    assert upload.device.pull(since=cursor)["changes"]["documents"][0]["hasThumbnail"] is True


def test_document_created_after_thumbnail_has_it(create_upload: CreateUpload) -> None:
    upload = upload_image(create_upload, create_image("JPEG"))
    thumbnails.generate_thumbnail(upload.file_id)

    assert upload.create_document()["hasThumbnail"] is True


def test_undecodable_image_is_kept_without_thumbnail(create_upload: CreateUpload) -> None:
    upload = upload_image(create_upload, create_image("JPEG")[:1000])

    thumbnails.generate_thumbnail(upload.file_id)

    assert upload.download_thumbnail().json()["code"] == "thumbnail_not_found"
    assert upload.download().content == upload.content


def test_image_that_crashes_decoder_is_not_retried_indefinitely(
    create_upload: CreateUpload, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_memory_error(path: Path) -> None:
        raise MemoryError

    upload = upload_image(create_upload, create_image("JPEG"))
    monkeypatch.setattr(thumbnails, "render_thumbnail", raise_memory_error)
    for _ in range(thumbnails.MAX_ATTEMPT_COUNT):
        with pytest.raises(MemoryError):
            thumbnails.generate_thumbnail(upload.file_id)

    thumbnails.generate_thumbnail(upload.file_id)

    assert upload.download_thumbnail().status_code == 404
