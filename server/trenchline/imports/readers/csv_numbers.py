"""Parses coordinates as spreadsheets write them in English and German."""

import re
import unicodedata
from collections.abc import Iterable

_GROUPING_CHARACTERS = str.maketrans({"\u2212": "-"} | dict.fromkeys(" '\u2019"))
_NUMBER_PATTERN = re.compile(r"[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?", re.IGNORECASE)
# 530.125 is a decimal fraction in English and 530125 in German.
_AMBIGUOUS_PATTERN = re.compile(r"[+-]?[1-9]\d{0,2}[.,]\d{3}")
_GROUPED_PATTERN = re.compile(r"[+-]?\d{1,3}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?")
_SEXAGESIMAL_PATTERN = re.compile(
    r"(?P<prefix>[NSEOW+-])?\s*(?P<degrees>\d+(?:[.,]\d+)?)\s*°?\s*"
    r"(?:(?<=[°\s])(?P<minutes>\d+(?:[.,]\d+)?)\s*['\u2032\u2019]\s*"
    r"(?:(?P<seconds>\d+(?:[.,]\d+)?)\s*(?:[\"\u2033\u201d]|'')\s*)?)?(?P<suffix>[NSEOW])?"
)
_MAX_NUMBER_LENGTH = 50


def is_ambiguous_number(text: str) -> bool:
    return _AMBIGUOUS_PATTERN.fullmatch(text) is not None


def find_decimal_separator(texts: Iterable[str]) -> str | None:
    """Return the separator that the unambiguous numbers agree on, if any."""
    separators = {_get_decimal_separator(text) for text in texts if not is_ambiguous_number(text)}
    separators.discard(None)
    return separators.pop() if len(separators) == 1 else None


def _get_decimal_separator(text: str) -> str | None:
    separators: list[str] = re.findall(r"(?<=\d)[.,](?=\d)", text)
    if not separators:
        return None
    if separators.count(separators[-1]) > 1:
        return "," if separators[-1] == "." else "."
    return separators[-1]


def parse_coordinate(text: str, decimal_separator: str | None) -> float | None:
    """`decimal_separator` resolves ambiguous numbers; without it they are read as fractions."""
    if len(text) > _MAX_NUMBER_LENGTH:
        return None
    number = unicodedata.normalize("NFKC", text).translate(_GROUPING_CHARACTERS)
    if grouped := _GROUPED_PATTERN.fullmatch(number):
        is_fraction = decimal_separator in (None, grouped[1]) or number.lstrip("+-").startswith("0")
        if grouped[2] or grouped[3] or not is_fraction:
            number = number.replace(grouped[1], "")
    number = number.replace(",", ".")
    return float(number) if _NUMBER_PATTERN.fullmatch(number) else _parse_sexagesimal(text)


def _parse_sexagesimal(text: str) -> float | None:
    match = _SEXAGESIMAL_PATTERN.fullmatch(text)
    if match is None:
        return None
    degrees, minutes, seconds = (
        float((match[group] or "0").replace(",", "."))
        for group in ("degrees", "minutes", "seconds")
    )
    if minutes >= 60 or seconds >= 60:
        return None
    sign = -1 if {match["prefix"], match["suffix"]} & {"S", "W", "-"} else 1
    return sign * (degrees + minutes / 60 + seconds / 3600)
