"""Decodes text whose file does not name its encoding, or names the wrong one."""

import json
import re
from pathlib import Path

from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, check_limit

# What Excel writes for "CSV", "CSV (MS-DOS)" and "CSV (Macintosh)". The first wins a tie.
_LEGACY_ENCODINGS = ("cp1252", "cp850", "mac_roman")
_GERMAN_WORD_PATTERN = re.compile("[A-Za-z][äöü][a-z]|traße")


def read_text_bytes(path: Path) -> bytes:
    check_limit(ImportErrorCode.UNPACKED_TOO_LARGE, path.stat().st_size, limits.MAX_TEXT_BYTES)
    return path.read_bytes()


def read_text(path: Path) -> str:
    return decode_text(read_text_bytes(path))


def decode_text(content: bytes) -> str:
    # Recognises UTF-16 and UTF-32 by a byte order mark or by their NUL bytes, in any text.
    encoding: str = json.detect_encoding(content)
    if encoding == "utf-8" and not is_utf8(content):
        encoding = max(_LEGACY_ENCODINGS, key=lambda item: count_german_words(content, item))
    try:
        return content.decode(encoding).lstrip("\ufeff")
    except UnicodeDecodeError as error:
        raise PlanError(
            ImportErrorCode.UNREADABLE_FILE, f"Byte {error.start} is not valid in {encoding}"
        ) from error


def is_utf8(content: bytes) -> bool:
    try:
        content.decode()
    except UnicodeDecodeError:
        return False
    return True


def count_german_words(content: bytes, encoding: str) -> int:
    """Decoded with the wrong code page, the umlauts of these words become other characters."""
    return len(_GERMAN_WORD_PATTERN.findall(content.decode(encoding, errors="replace")))
