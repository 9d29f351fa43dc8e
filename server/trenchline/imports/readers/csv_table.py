"""Reads a CSV table with coordinate columns or a WKT column."""

import csv
import io
import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path

import shapely
from shapely.geometry.base import BaseGeometry

from trenchline.gis.crs import find_crs
from trenchline.gis.names import make_names_unique
from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, SkipReason, check_limit
from trenchline.imports.readers.csv_columns import (
    CoordinateColumns,
    WktColumn,
    find_geometry_columns,
)
from trenchline.imports.readers.csv_numbers import (
    find_decimal_separator,
    is_ambiguous_number,
    parse_coordinate,
)
from trenchline.imports.readers.text import read_text
from trenchline.imports.readers.values import build_attributes, clean_text
from trenchline.imports.source import CoordinateHint, SourceLayer, SourceRow

_DELIMITERS = ";\t,|"
_HEADER_SEARCH_ROW_COUNT = 30
_TOTAL_LABELS = {"total", "sum", "summe", "gesamt", "ergebnis"}
_SRID_PATTERN = re.compile(r"SRID=(\d+);", re.IGNORECASE)

# One WKT cell can exceed the default of 128 KB.
csv.field_size_limit(limits.MAX_TEXT_BYTES)

# The cells of each non-empty row, by its row number in a spreadsheet.
Records = dict[int, list[str]]
Geometries = dict[int, BaseGeometry | SkipReason]


@dataclass(frozen=True)
class _Header:
    delimiter: str
    row_number: int
    headings: list[str]
    geometry_columns: WktColumn | CoordinateColumns


def read_csv(path: Path, name: str) -> list[SourceLayer]:
    lines = io.StringIO(read_text(path), newline="").readlines()
    header = _find_header(lines)
    records = _read_data_records(lines, header)
    layer = SourceLayer(name)
    columns = header.geometry_columns
    if isinstance(columns, WktColumn):
        geometries = _read_wkt_geometries(records, columns, layer)
        geometry_indexes = {columns.index}
    else:
        geometries = _read_points(records, columns)
        geometry_indexes = {columns.x_index, columns.y_index}
        if columns.is_degrees:
            layer.coordinate_hint = CoordinateHint.DEGREES

    column_names = make_names_unique(
        [heading or f"column_{index + 1}" for index, heading in enumerate(header.headings)]
    )
    attribute_indexes = [
        index
        for index, heading in enumerate(header.headings)
        if index not in geometry_indexes
        and (heading or any(row[index] for row in records.values()))
    ]
    last_number = max(records, default=0)
    for number, cells in records.items():
        is_last = number == last_number
        geometry = _find_skip_reason(cells, len(column_names), is_last) or geometries[number]
        attributes = build_attributes((column_names[i], cells[i]) for i in attribute_indexes)
        layer.rows.append(SourceRow(number, geometry, attributes))
    return [layer]


def _find_skip_reason(cells: list[str], column_count: int, is_last: bool) -> SkipReason | None:
    # The sum of a few coordinates can itself be a valid position.
    if is_last and cells[0].lower().rstrip(":") in _TOTAL_LABELS:
        return SkipReason.TOTAL_ROW
    # An unquoted delimiter inside a value has shifted the cells after it.
    return SkipReason.TOO_MANY_CELLS if any(cells[column_count:]) else None


def _iterate_records(lines: list[str], delimiter: str) -> Iterator[tuple[int, list[str], slice]]:
    """Yield each non-empty row's number, its cells, and the part of `lines` that it spans."""
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    start = 0
    for number, raw_cells in enumerate(reader, start=1):
        cells = [clean_text(cell) for cell in raw_cells]
        if any(cells):
            yield number, cells, slice(start, reader.line_num)
        start = reader.line_num


def _check_quotes(lines: list[str], span: slice, delimiter: str) -> None:
    """A quote that is never closed would silently merge the following rows into one cell."""
    if span.stop - span.start == 1:
        return
    try:
        next(csv.reader(lines[span], delimiter=delimiter, skipinitialspace=True, strict=True))
    except csv.Error as error:
        line = span.start + 1
        raise PlanError(
            ImportErrorCode.SYNTAX_ERROR, f"Unclosed quote in line {line}: {error}", line=line
        ) from error


def _find_header(lines: list[str]) -> _Header:
    """Find the delimiter and the row, below any title rows, that name geometry columns."""
    headers: list[_Header] = []
    widest_row: list[str] = []
    for delimiter in _DELIMITERS:
        records = list(islice(_iterate_records(lines, delimiter), _HEADER_SEARCH_ROW_COUNT))
        for index, (number, cells, _) in enumerate(records):
            following_rows = [row for _, row, _ in records[index + 1 :]]
            columns = find_geometry_columns(cells[: limits.MAX_COLUMN_COUNT], following_rows)
            if columns:
                headers.append(_Header(delimiter, number, cells, columns))
            widest_row = max(widest_row, cells, key=len)
    if not headers:
        headings = ", ".join(widest_row)[:300]
        raise PlanError(
            ImportErrorCode.NO_COORDINATE_COLUMNS,
            f"No coordinate or WKT column among: {headings}",
            columns=headings,
        )
    # A title such as "Points, X, Y" can resemble a header, but has fewer cells than the real one.
    header = max(headers, key=lambda item: (_count_headings(item), -item.row_number))
    check_limit(ImportErrorCode.TOO_MANY_COLUMNS, len(header.headings), limits.MAX_COLUMN_COUNT)
    return header


def _count_headings(header: _Header) -> int:
    """A row that itself holds WKT is data, and counts as having no headings."""
    columns = header.geometry_columns
    if isinstance(columns, WktColumn) and header.headings[columns.index].count("(") > 0:
        return 0
    return sum(1 for heading in header.headings if heading)


def _read_data_records(lines: list[str], header: _Header) -> Records:
    records: Records = {}
    for number, cells, span in _iterate_records(lines, header.delimiter):
        if number > header.row_number:
            _check_quotes(lines, span, header.delimiter)
            records[number] = cells + [""] * (len(header.headings) - len(cells))
            check_limit(ImportErrorCode.TOO_MANY_FEATURES, len(records), limits.MAX_FEATURE_COUNT)
    return records


def _read_wkt_geometries(records: Records, column: WktColumn, layer: SourceLayer) -> Geometries:
    """Also set `layer.crs` if all rows name the same SRID, as PostGIS writes it."""
    texts = {number: cells[column.index] for number, cells in records.items()}
    srids = {match[1] for text in texts.values() if (match := _SRID_PATTERN.match(text))}
    if len(srids) == 1:
        layer.crs = find_crs(srids.pop())
    return {number: _parse_wkt(_SRID_PATTERN.sub("", text)) for number, text in texts.items()}


def _parse_wkt(text: str) -> BaseGeometry | SkipReason:
    if not text:
        return SkipReason.NO_GEOMETRY
    if re.search("CURVE|CIRCULAR|SURFACE", text, re.IGNORECASE):
        return SkipReason.UNSUPPORTED_GEOMETRY
    geometry = shapely.from_wkt(text, on_invalid="fix")
    return SkipReason.INVALID_COORDINATES if geometry is None else geometry


def _read_points(records: Records, columns: CoordinateColumns) -> Geometries:
    pairs = {
        number: (cells[columns.x_index], cells[columns.y_index])
        for number, cells in records.items()
    }
    # No value in degrees is large enough for a thousands separator.
    separator = None if columns.is_degrees else _find_separator(pairs)
    return {number: _parse_point(pair, separator) for number, pair in pairs.items()}


def _find_separator(pairs: dict[int, tuple[str, str]]) -> str | None:
    separator = find_decimal_separator(text for pair in pairs.values() for text in pair)
    if separator:
        return separator
    for number, pair in pairs.items():
        for text in pair:
            if is_ambiguous_number(text) and abs(float(text.replace(",", "."))) > 180:
                raise PlanError(
                    ImportErrorCode.AMBIGUOUS_NUMBER,
                    f"Row {number}: {text} may have a decimal or a thousands separator",
                    row=number,
                    value=text,
                )
    return None


def _parse_point(pair: tuple[str, str], separator: str | None) -> BaseGeometry | SkipReason:
    if not any(pair):
        return SkipReason.NO_GEOMETRY
    x, y = (parse_coordinate(text, separator) for text in pair)
    return SkipReason.INVALID_COORDINATES if x is None or y is None else shapely.Point(x, y)
