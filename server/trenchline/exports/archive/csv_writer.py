"""Writes a table so that Excel opens it correctly on a double click."""

import csv
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from zoneinfo import ZoneInfo

from trenchline.exports.archive.labels import Label, get_label
from trenchline.users.models import Language

_FORMULA_PREFIXES = ("=", "+", "-", "@")
_MONTHS = (
    "jan(uary?)?|feb(ruary?)?|mar(ch)?|mär(z)?|mrz|apr(il)?|ma[iy]|jun[ei]?|jul[iy]?|aug(ust)?"
    "|sept?(ember)?|o[ck]t(ober)?|nov(ember)?|de[cz](ember)?"
)
# What English or German Excel turns into a number, date, time or truth value: 007, 1-2, 12E3.
_CONVERTED_PATTERN = re.compile(
    rf"true|false|wahr|falsch|(?=\D*\d)([\d\s.,:/()%€£$+-]|(?<=\d)e(?=[\d+-])|[ap]m|{_MONTHS})+",
    re.IGNORECASE,
)
# Converted too, but without loss. Excel shows numbers of 12 or more digits with an exponent.
_LOSSLESS_PATTERN = re.compile(r"0|[1-9]\d{0,10}|\d{4}-\d\d-\d\d")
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
            return _escape_text(get_label(value, language))
        case str():
            return _escape_text(value)
        case float():
            number = f"{value:.{_DECIMAL_DIGIT_COUNT}f}".rstrip("0").removesuffix(".")
            return number.replace(".", ",") if language == Language.GERMAN else number
        case datetime():
            return f"{value.astimezone(time_zone):%Y-%m-%d %H:%M:%S}"
        case _:
            return value


def _escape_text(text: str) -> str:
    """Quotes do not stop a spreadsheet from interpreting a cell; a leading apostrophe does."""
    content = text.strip()
    is_converted = _CONVERTED_PATTERN.fullmatch(content) and not _LOSSLESS_PATTERN.fullmatch(
        content
    )
    return f"'{text}" if is_converted or content.startswith(_FORMULA_PREFIXES) else text
