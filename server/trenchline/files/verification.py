from pathlib import Path

from trenchline.files.errors import ChecksumMismatchError, FileContentMismatchError
from trenchline.files.file_types import FILE_TYPES_BY_MIME, HEADER_BYTES
from trenchline.files.images import check_pixel_count
from trenchline.files.models import File
from trenchline.files.storage import compute_sha256


def verify_header(file: File, path: Path) -> None:
    with path.open("rb") as stream:
        header = stream.read(HEADER_BYTES)
    if not FILE_TYPES_BY_MIME[file.mime].matches_header(header):
        raise FileContentMismatchError(f"The content of {file.name!r} is not {file.mime}.")


def verify_content(file: File, path: Path) -> None:
    # The checksum comes first: corruption in transit is recoverable, a wrong type is not.
    actual_sha256 = compute_sha256(path)
    if actual_sha256 != file.sha256:
        raise ChecksumMismatchError(
            f"sha256: expected {file.sha256}, received {actual_sha256}. Restart at offset 0."
        )
    verify_header(file, path)
    if FILE_TYPES_BY_MIME[file.mime].is_image:
        check_pixel_count(path)
