"""The accepted file types and size limits. The app reads them from openapi.json."""

import codecs
import re
from collections.abc import Callable
from dataclasses import dataclass

MEBIBYTE = 1024 * 1024
MAX_FILE_BYTES = 200 * MEBIBYTE
MAX_SCAN_BYTES = 2048 * MEBIBYTE
MAX_IMAGE_PIXELS = 150_000_000

# Number of leading bytes that a content predicate inspects.
HEADER_BYTES = 1024

ZIP_SIGNATURES = (b"PK\x03\x04", b"PK\x05\x06", b"PK\x07\x08")
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
IMAGE_SIGNATURE = re.compile(
    rb"\xff\xd8\xff"  # JPEG
    rb"|\x89PNG\r\n\x1a\n"
    rb"|RIFF.{4}WEBP"
    rb"|II[*+]\x00|MM\x00[*+]"  # TIFF
    rb"|.{4}ftyp(hei[cxms]|hev[cxms]|mif1|msf1)",
    re.DOTALL,
)


def is_image(header: bytes) -> bool:
    # Messengers and photo pickers convert images without changing the extension, so any
    # supported image format is valid under any image extension.
    return IMAGE_SIGNATURE.match(header) is not None


def is_pdf(header: bytes) -> bool:
    # PDF readers allow the signature anywhere in the first 1024 bytes.
    return b"%PDF-" in header


def is_zip(header: bytes) -> bool:
    return header.startswith(ZIP_SIGNATURES)


def is_text(header: bytes) -> bool:
    is_utf16 = header.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    return is_utf16 or b"\x00" not in header


def is_office_document(header: bytes) -> bool:
    # A password-protected OOXML file is a compound file, not a ZIP archive.
    return is_zip(header) or header.startswith(COMPOUND_FILE_SIGNATURE)


def is_legacy_office_document(header: bytes) -> bool:
    # Business software commonly exports RTF as .doc and delimited text as .xls.
    return is_office_document(header) or is_text(header)


def is_glb(header: bytes) -> bool:
    return header.startswith(b"glTF")


def is_ply(header: bytes) -> bool:
    return header.startswith(b"ply")


def is_dxf(header: bytes) -> bool:
    return is_text(header) or header.startswith(b"AutoCAD Binary DXF")


def is_dwg(header: bytes) -> bool:
    return header.startswith((b"AC1", b"AC2"))


def is_sqlite(header: bytes) -> bool:
    return header.startswith(b"SQLite format 3\x00")


@dataclass(frozen=True)
class FileType:
    mime: str
    matches_header: Callable[[bytes], bool]
    max_bytes: int = MAX_FILE_BYTES

    @property
    def is_image(self) -> bool:
        return self.matches_header is is_image


OOXML = "application/vnd.openxmlformats-officedocument"
OPEN_DOCUMENT = "application/vnd.oasis.opendocument"

FILE_TYPES_BY_EXTENSION = {
    "jpg": FileType("image/jpeg", is_image),
    "jpeg": FileType("image/jpeg", is_image),
    "png": FileType("image/png", is_image),
    "heic": FileType("image/heic", is_image),
    "heif": FileType("image/heif", is_image),
    "webp": FileType("image/webp", is_image),
    "tif": FileType("image/tiff", is_image),
    "tiff": FileType("image/tiff", is_image),
    "pdf": FileType("application/pdf", is_pdf),
    "glb": FileType("model/gltf-binary", is_glb, MAX_SCAN_BYTES),
    "usdz": FileType("model/vnd.usdz+zip", is_zip, MAX_SCAN_BYTES),
    "ply": FileType("application/x-ply", is_ply, MAX_SCAN_BYTES),
    "doc": FileType("application/msword", is_legacy_office_document),
    "xls": FileType("application/vnd.ms-excel", is_legacy_office_document),
    "ppt": FileType("application/vnd.ms-powerpoint", is_office_document),
    "docx": FileType(f"{OOXML}.wordprocessingml.document", is_office_document),
    "xlsx": FileType(f"{OOXML}.spreadsheetml.sheet", is_office_document),
    "pptx": FileType(f"{OOXML}.presentationml.presentation", is_office_document),
    "odt": FileType(f"{OPEN_DOCUMENT}.text", is_zip),
    "ods": FileType(f"{OPEN_DOCUMENT}.spreadsheet", is_zip),
    "odp": FileType(f"{OPEN_DOCUMENT}.presentation", is_zip),
    "rtf": FileType("application/rtf", is_text),
    "txt": FileType("text/plain", is_text),
    "csv": FileType("text/csv", is_text),
    "tsv": FileType("text/tab-separated-values", is_text),
    "zip": FileType("application/zip", is_zip),
    "dxf": FileType("image/vnd.dxf", is_dxf),
    "dwg": FileType("image/vnd.dwg", is_dwg),
    "geojson": FileType("application/geo+json", is_text),
    "json": FileType("application/json", is_text),
    "gpkg": FileType("application/geopackage+sqlite3", is_sqlite),
    "kml": FileType("application/vnd.google-earth.kml+xml", is_text),
    "kmz": FileType("application/vnd.google-earth.kmz", is_zip),
    "gpx": FileType("application/gpx+xml", is_text),
}


FILE_TYPES_BY_MIME = {file_type.mime: file_type for file_type in FILE_TYPES_BY_EXTENSION.values()}

# The letter excludes the end of a date or version, as in "Minutes 11.01.2027".
EXTENSION_PATTERN = re.compile(r"\.(\d?[a-z][a-z0-9]*)$")


def find_file_type(name: str, mime: str) -> FileType | None:
    """Prefer the extension: phones report many of these formats as application/octet-stream."""
    if match := EXTENSION_PATTERN.search(name.lower()):
        return FILE_TYPES_BY_EXTENSION.get(match[1])
    return FILE_TYPES_BY_MIME.get(mime)
