"""Recognises the geometry columns of a CSV table by their headings."""

import re
from dataclasses import dataclass

from trenchline.imports.errors import ImportErrorCode, PlanError

_LONGITUDE_WORDS = {"lon", "lng", "long", "longitude", "längengrad", "laengengrad"}
_LATITUDE_WORDS = {"lat", "latitude", "breitengrad"}
_EASTING_WORDS = {
    *("x", "xcoord", "xkoord", "xkoordinate", "utmx", "e", "east", "easting", "eastings"),
    *("ost", "ostwert", "rechts", "rechtswert", "rw"),
}
_NORTHING_WORDS = {
    *("y", "ycoord", "ykoord", "ykoordinate", "utmy", "n", "north", "northing", "northings"),
    *("nord", "nordwert", "hoch", "hochwert", "hw"),
}
_WKT_HEADINGS = {"wkt", "geometry", "geom", "the_geom", "geometrie", "wkt_geom", "shape"}
_WKT_PATTERN = re.compile(
    r"(SRID=\d+;)?(MULTI)?(POINT|LINESTRING|POLYGON|GEOMETRYCOLLECTION) ?Z?M? ?\(", re.IGNORECASE
)


@dataclass(frozen=True)
class WktColumn:
    index: int


@dataclass(frozen=True)
class CoordinateColumns:
    x_index: int
    y_index: int
    is_degrees: bool


def find_geometry_columns(
    headings: list[str], following_rows: list[list[str]]
) -> WktColumn | CoordinateColumns | None:
    """Return None if `headings` is not the header row of a table with geometry."""
    return (
        _find_wkt_column(headings, following_rows)
        or _find_pair(headings, _LONGITUDE_WORDS, _LATITUDE_WORDS, is_degrees=True)
        or _find_pair(headings, _EASTING_WORDS, _NORTHING_WORDS, is_degrees=False)
    )


def _find_wkt_column(headings: list[str], following_rows: list[list[str]]) -> WktColumn | None:
    for index, heading in enumerate(headings):
        # Under any other heading the WKT must start at once, or this row could be a title.
        rows = following_rows if heading.lower() in _WKT_HEADINGS else following_rows[:1]
        cells = [row[index] for row in rows if index < len(row) and not any(row[len(headings) :])]
        if heading and any(_WKT_PATTERN.match(cell) and cell.endswith(")") for cell in cells):
            return WktColumn(index)
    return None


def _find_pair(
    headings: list[str], x_words: set[str], y_words: set[str], *, is_degrees: bool
) -> CoordinateColumns | None:
    """Pair headings that differ only in the axis word, such as UTM_X and UTM_Y."""
    x_indexes = _index_by_qualifier(headings, x_words)
    y_indexes = _index_by_qualifier(headings, y_words)
    qualifiers = [qualifier for qualifier in x_indexes if qualifier in y_indexes]
    if not qualifiers:
        return None
    qualifier = min(qualifiers, key=len)
    if qualifier and len(qualifiers) > 1:
        columns = ", ".join(
            f"{headings[x_indexes[item]]}/{headings[y_indexes[item]]}" for item in qualifiers
        )
        raise PlanError(
            ImportErrorCode.AMBIGUOUS_COORDINATE_COLUMNS,
            f"Several column pairs hold coordinates: {columns}",
            columns=columns,
        )
    return CoordinateColumns(x_indexes[qualifier], y_indexes[qualifier], is_degrees)


def _index_by_qualifier(headings: list[str], axis_words: set[str]) -> dict[str, int]:
    indexes: dict[str, int] = {}
    for index, heading in enumerate(headings):
        spaced_heading = re.sub(r"(?<=[a-z])(?=[A-Z])", " ", heading[:100])
        words = re.findall(r"[^\W\d_]+|\d+", spaced_heading.lower())
        if axis_words.intersection(words):
            other_words = [word for word in words if word not in axis_words]
            # "Longitude (E)" and "Latitude (N)" belong together.
            qualifier = " ".join(word for word in other_words if word not in ("x", "y", "e", "n"))
            indexes.setdefault(qualifier, index)
    return indexes
