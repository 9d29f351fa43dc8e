from pathlib import Path

import charset_normalizer

from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, check_limit

_EXCEL_ENCODINGS = ["utf_8", "utf_16", "cp1252"]


def detect_encoding(content: bytes) -> charset_normalizer.CharsetMatch | None:
    return charset_normalizer.from_bytes(content, cp_isolation=_EXCEL_ENCODINGS, threshold=1).best()


def read_text_bytes(path: Path) -> bytes:
    check_limit(ImportErrorCode.UNPACKED_TOO_LARGE, path.stat().st_size, limits.MAX_TEXT_BYTES)
    return path.read_bytes()


def read_text(path: Path) -> str:
    match = detect_encoding(read_text_bytes(path))
    if match is None:
        raise PlanError(
            ImportErrorCode.UNREADABLE_FILE, f"The encoding is not one of {_EXCEL_ENCODINGS}"
        )
    return str(match).lstrip("\ufeff")
