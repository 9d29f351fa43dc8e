"""SQL that reads one page of changes as JSON. It is built once, from the row schemas."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    JSON,
    BigInteger,
    Column,
    ColumnElement,
    DateTime,
    Double,
    Enum,
    FromClause,
    Integer,
    Select,
    Text,
    Uuid,
    bindparam,
    case,
    func,
    literal_column,
    select,
    union_all,
)

from trenchline.schemas import Schema

PROJECT_ID = bindparam("project_id", type_=Uuid)
SINCE = bindparam("since", type_=BigInteger)
UNTIL = bindparam("until", type_=BigInteger)
LIMIT = bindparam("limit", type_=BigInteger)

# Ends a page early when its rows hold large geometries.
MAX_PAGE_STORED_JSON_BYTES = 2 * 1024 * 1024
TIMESTAMP_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


@dataclass(frozen=True)
class RowSource:
    table: FromClause
    schema: type[Schema]

    def match_changed_rows(self) -> ColumnElement[bool]:
        project_id = self.table.c.get("project_id", self.table.c.id)
        return (project_id == PROJECT_ID) & (self.table.c.change_sequence > SINCE)


def build_page_end_query(sources: list[RowSource]) -> Select[Any]:
    """Select the sequence of the page's last row, or nothing if the remaining rows fit."""
    candidates = union_all(*map(_select_sequences, sources)).subquery()
    sequence = candidates.c.change_sequence
    totals = (
        select(
            sequence,
            func.row_number().over(order_by=sequence, rows=(None, 0)).label("row_count"),
            func.sum(candidates.c.json_bytes).over(order_by=sequence, rows=(None, 0)).label("size"),
        )
        .order_by(sequence)
        .subquery()
    )
    return (
        select(totals.c.change_sequence)
        .where((totals.c.row_count >= LIMIT) | (totals.c.size >= MAX_PAGE_STORED_JSON_BYTES))
        .order_by(totals.c.change_sequence)
        .limit(1)
    )


def build_rows_query(sources: list[RowSource]) -> Select[Any]:
    """Select one row with the text of a JSON array per source."""
    return select(*(_select_json_array(source).scalar_subquery() for source in sources))


def _select_sequences(source: RowSource) -> Select[int, int]:
    json_bytes: ColumnElement[int] = literal_column("0")
    for column in source.table.c:
        if isinstance(column.type, JSON):
            json_bytes += func.pg_column_size(column)
    return (
        select(source.table.c.change_sequence, json_bytes.label("json_bytes"))
        .where(source.match_changed_rows())
        .order_by(source.table.c.change_sequence)
        .limit(LIMIT)
    )


def _select_json_array(source: RowSource) -> Select[str]:
    # concat takes a third less time than json_agg, which looks up each value's type and
    # escapes each key again for every row.
    parts: list[ColumnElement[Any]] = []
    for name, field in source.schema.model_fields.items():
        separator = "," if parts else "{"
        parts += _render_member(f'{separator}"{field.alias}":', source.table.c[name])
    row = func.concat(*parts, _quote("}"))
    rows = func.string_agg(row, _quote(","))
    return select(func.concat(_quote("["), rows, _quote("]"))).where(
        source.match_changed_rows(), source.table.c.change_sequence <= UNTIL
    )


def _render_member(prefix: str, column: ColumnElement[Any]) -> list[ColumnElement[Any]]:
    """Return the arguments of concat, which skips NULL, for `prefix` and the JSON value."""
    value, delimiter = _render_value(column)
    opening, closing = _quote(prefix + delimiter), _quote(delimiter)
    if isinstance(column, Column) and column.nullable:
        opening = case((column.is_(None), _quote(f"{prefix}null")), else_=opening)
        closing = case((column.is_not(None), closing))
    return [opening, value, closing] if delimiter else [opening, value]


def _render_value(column: ColumnElement[Any]) -> tuple[ColumnElement[Any], str]:
    """Return an expression and the delimiter that makes its text a JSON value."""
    match column.type:
        case DateTime():
            return func.to_char(column, _quote(TIMESTAMP_FORMAT)), '"'
        case Uuid() | Enum():
            return column, '"'
        case Integer() | Double() | JSON():
            return column, ""
        case _:
            return func.to_json(column), ""


def _quote(constant: str) -> ColumnElement[str]:
    return literal_column(f"'{constant}'", Text)
