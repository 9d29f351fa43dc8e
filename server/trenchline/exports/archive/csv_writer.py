"""Writes a table so that Excel opens it correctly on a double click."""

import csv
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from zoneinfo import ZoneInfo

from trenchline.exports.archive.labels import Label, get_label
from trenchline.users.models import Language

_FORMULA_PREFIXES = ("=", "+", "-", "@")
# One centimetre in degrees.
_DECIMAL_DIGIT_COUNT = 7


@dataclass(frozen=True)
class Table:
    name: str
    columns: Sequence[str]
    rows: Iterable[Sequence[object]]


def write_csv(table: Table, path: Path, language: Language, time_zone: ZoneInfo) -> None:
    """Excel takes the delimiter and decimal mark from its locale, and UTF-8 from the BOM."""
    with path.open("w", encoding="utf-8-sig", newline="") as stream:
        writer = csv.writer(stream, delimiter=";" if language == Language.GERMAN else ",")
        writer.writerow(get_label(column, language) for column in table.columns)
        for row in table.rows:
            writer.writerow(_format_cell(value, language, time_zone) for value in row)


def _format_cell(value: object, language: Language, time_zone: ZoneInfo) -> object:
    match value:
        case StrEnum() | Label():
            return _escape_formula(get_label(value, language))
        case str():
            return _escape_formula(value)
        case float():
            number = f"{value:.{_DECIMAL_DIGIT_COUNT}f}".rstrip("0").removesuffix(".")
            return number.replace(".", ",") if language == Language.GERMAN else number
        case datetime():
            return f"{value.astimezone(time_zone):%Y-%m-%d %H:%M:%S}"
        case _:
            return value


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(_FORMULA_PREFIXES) else text
