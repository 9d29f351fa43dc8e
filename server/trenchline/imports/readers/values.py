"""Builds attributes and geometries from the loosely typed values found in files."""

import json
import math
import re
from collections.abc import Iterable, Sequence

import shapely

from trenchline.imports.source import Attributes, AttributeValue

Position = tuple[float, float]

_MAX_JAVASCRIPT_INTEGER = 2**53 - 1
# PostgreSQL stores neither NUL nor unpaired surrogates; resaved files have stray byte order marks.
_REMOVED_CHARACTERS = re.compile("[\x00\ud800-\udfff\ufeff]")


def clean_text(text: str) -> str:
    return _REMOVED_CHARACTERS.sub("", text).replace("\u00a0", " ").strip()


def build_attributes(items: Iterable[tuple[str, object]]) -> Attributes:
    return {clean_text(name): _convert_value(value) for name, value in items}


def _convert_value(value: object) -> AttributeValue:
    if value is None or isinstance(value, bool):
        return value
    if isinstance(value, str):
        return clean_text(value) or None
    if isinstance(value, int):
        return value if abs(value) <= _MAX_JAVASCRIPT_INTEGER else str(value)
    if isinstance(value, float):
        if not math.isfinite(value):
            return None
        # 7.0 and 7 must be the same id, whichever program saved the file.
        return int(value) if value.is_integer() and abs(value) <= _MAX_JAVASCRIPT_INTEGER else value
    if isinstance(value, list | dict):
        return clean_text(json.dumps(value, ensure_ascii=False))
    return clean_text(str(value))


def build_line(positions: Sequence[Position]) -> shapely.LineString:
    return shapely.LineString(_pad_positions(positions, 2))


def build_polygon(rings: Sequence[Sequence[Position]]) -> shapely.Polygon:
    if not rings or not rings[0]:
        return shapely.Polygon()
    shell, *holes = (_pad_positions(ring, 4) for ring in rings if ring)
    return shapely.Polygon(shell, holes)


def _pad_positions(positions: Sequence[Position], minimum_count: int) -> list[Position]:
    """Repeat the last position, so that a degenerate shape is later skipped with its reason."""
    return [*positions, *list(positions[-1:]) * (minimum_count - len(positions))]
