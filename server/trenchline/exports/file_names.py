import unicodedata

from pathvalidate import sanitize_filename

# Two such names and their directories stay below the 260 characters that Windows can unpack.
MAX_NAME_BYTE_COUNT = 80


def sanitize_name(name: str) -> str:
    """Return `name` as one path segment that is valid on Windows, macOS and Linux."""
    normalized = unicodedata.normalize("NFC", name)
    valid_name = sanitize_filename(normalized, replacement_text="_", max_len=MAX_NAME_BYTE_COUNT)
    return valid_name.strip(". ") or "_"
