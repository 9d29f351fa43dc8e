"""Limits of one import. docs/import-export.md states the same values."""

MAX_FEATURE_COUNT = 200_000
MAX_VERTEX_COUNT = 5_000_000
MAX_LAYER_COUNT = 1_000
MAX_COLUMN_COUNT = 500
MAX_ATTRIBUTE_CHARACTER_COUNT = 50_000
MAX_UNPACKED_BYTES = 1024**3
# Text formats are parsed in memory, so an archive must not exceed what an upload may hold.
MAX_TEXT_BYTES = 200 * 1024**2
MAX_ARCHIVE_ENTRY_COUNT = 2_000
TIME_LIMIT_SECONDS = 600
