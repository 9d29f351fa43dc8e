"""Reads an unpacked Shapefile. `path` is a temporary copy, which this module may change."""

import re
from pathlib import Path

from trenchline.gis import gdal
from trenchline.imports.readers.ogr import read_layer
from trenchline.imports.readers.text import detect_encoding
from trenchline.imports.source import SourceLayer

_DBF_HEADER_LENGTH = slice(8, 10)
_DBF_LANGUAGE = slice(29, 30)
# "None" and "the system's ANSI code page", which programs also write for UTF-8.
_UNSPECIFIC_DBF_LANGUAGES = (b"\x00", b"\x57")


def read_shapefile(path: Path, name: str) -> list[SourceLayer]:
    dbf_path = path.with_suffix(".dbf")
    encoding = _find_encoding(dbf_path) if dbf_path.exists() else None
    if encoding == "UTF-8":
        _replace_invalid_utf8(dbf_path)
    # Rebuilding an index that exists would reject files with slightly wrong record lengths.
    gdal.set_gdal_config_options({"SHAPE_RESTORE_SHX": not path.with_suffix(".shx").exists()})
    return [read_layer(path, name, encoding=encoding)]


def _find_encoding(dbf_path: Path) -> str | None:
    """Return None where the files name a code page other than UTF-8, which GDAL then applies."""
    cpg_path = dbf_path.with_suffix(".cpg")
    if cpg_path.exists():
        return "UTF-8" if re.search(rb"(?i)UTF-?8|65001", cpg_path.read_bytes()) else None
    header, records = _read_dbf(dbf_path)
    if header[_DBF_LANGUAGE] not in _UNSPECIFIC_DBF_LANGUAGES:
        return None
    match = detect_encoding(records)
    return "UTF-8" if match and match.encoding == "utf_8" else "CP1252"


def _replace_invalid_utf8(dbf_path: Path) -> None:
    """Programs cut a text at the column's width in bytes, even inside a character.

    Each invalid byte becomes "?", so every record keeps its length.
    """
    header, records = _read_dbf(dbf_path)
    dbf_path.write_bytes(header + records.decode(errors="surrogateescape").encode(errors="replace"))


def _read_dbf(dbf_path: Path) -> tuple[bytes, bytes]:
    content = dbf_path.read_bytes()
    header_length = int.from_bytes(content[_DBF_HEADER_LENGTH], "little")
    return content[:header_length], content[header_length:]
