"""Reads an unpacked Shapefile. `path` is a temporary copy, which this module may change."""

import re
from pathlib import Path

from trenchline.gis import gdal
from trenchline.imports.readers.ogr import read_layer
from trenchline.imports.readers.text import count_german_words, is_utf8
from trenchline.imports.source import SourceLayer

_DBF_HEADER_LENGTH = slice(8, 10)
_DBF_LANGUAGE = slice(29, 30)
# Each column has a descriptor in the header, which starts with its name.
_DBF_DESCRIPTOR_LENGTH = 32
_DBF_NAME_LENGTH = 11
# "None" and "the system's ANSI code page", which programs also write for UTF-8.
_UNSPECIFIC_DBF_LANGUAGES = (b"\x00", b"\x57")
# QGIS 2 writes "System" where no encoding was chosen.
_UNSPECIFIC_CPG_VALUES = (b"", b"SYSTEM")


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
    cpg = cpg_path.read_bytes().strip().upper() if cpg_path.exists() else b""
    header, records = _read_dbf(dbf_path)
    if re.search(rb"UTF-?8|65001", cpg):
        # Excel resaves a table in Windows-1252 and leaves the .cpg as it was.
        return "CP1252" if count_german_words(records, "cp1252") else "UTF-8"
    if cpg not in _UNSPECIFIC_CPG_VALUES or header[_DBF_LANGUAGE] not in _UNSPECIFIC_DBF_LANGUAGES:
        return None
    texts = [records, *(header[span] for span in _list_name_spans(header))]
    return "UTF-8" if all(is_utf8(text) for text in texts) else "CP1252"


def _replace_invalid_utf8(dbf_path: Path) -> None:
    """Programs cut a column name or a text at its width in bytes, even inside a character."""
    header, records = _read_dbf(dbf_path)
    new_header = bytearray(header)
    for span in _list_name_spans(header):
        new_header[span] = _mask_invalid_bytes(header[span])
    dbf_path.write_bytes(new_header + _mask_invalid_bytes(records))


def _mask_invalid_bytes(content: bytes) -> bytes:
    """Each invalid byte becomes "?", so `content` keeps its length."""
    return content.decode(errors="surrogateescape").encode(errors="replace")


def _list_name_spans(header: bytes) -> list[slice]:
    starts = range(_DBF_DESCRIPTOR_LENGTH, len(header), _DBF_DESCRIPTOR_LENGTH)
    return [slice(start, start + _DBF_NAME_LENGTH) for start in starts]


def _read_dbf(dbf_path: Path) -> tuple[bytes, bytes]:
    content = dbf_path.read_bytes()
    header_length = int.from_bytes(content[_DBF_HEADER_LENGTH], "little")
    return content[:header_length], content[header_length:]
