"""Identifies an uploaded file by its content and reads its layers."""

import re
import shutil
import tempfile
from collections.abc import Callable, Iterable, Iterator
from pathlib import Path, PurePath

from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, check_limit
from trenchline.imports.readers.archive import UnpackedFile, unpack_archive
from trenchline.imports.readers.csv_table import read_csv
from trenchline.imports.readers.dxf import read_dxf
from trenchline.imports.readers.geojson import read_geojson
from trenchline.imports.readers.kml import read_kml
from trenchline.imports.readers.ogr import read_geopackage, read_gpx
from trenchline.imports.readers.shapefile import read_shapefile
from trenchline.imports.readers.values import clean_text
from trenchline.imports.source import SourceLayer

_READERS: dict[str, Callable[[Path, str], Iterable[SourceLayer]]] = {
    ".csv": read_csv,
    ".dxf": read_dxf,
    ".geojson": read_geojson,
    ".json": read_geojson,
    ".gpkg": read_geopackage,
    ".gpx": read_gpx,
    ".kml": read_kml,
    ".shp": read_shapefile,
}
# Phones and mail programs rename files, so the first bytes decide before the name does.
_SUFFIX_BY_SIGNATURE = {
    rb"PK(\x03\x04|\x05\x06)": ".zip",
    rb"\xd0\xcf\x11\xe0": ".xls",
    rb"SQLite format 3\x00": ".gpkg",
    rb"\x00\x00\x27\x0a": ".shp",
    rb"AC10\d\d\x00": ".dwg",
    rb"AutoCAD Binary DXF|\s*0\s*\n\s*SECTION": ".dxf",
    rb"(\xef\xbb\xbf)?\s*<.*<gpx\b|<gpx\b": ".gpx",
    rb"(\xef\xbb\xbf)?\s*<.*<kml\b|<kml\b": ".kml",
    rb'(\xef\xbb\xbf)?\s*\{\s*"': ".geojson",
}
_SUFFIX_ALIASES = {".txt": ".csv", ".tsv": ".csv", ".kmz": ".zip"}
_SPREADSHEET_SUFFIXES = {".xlsx", ".xls", ".ods"}
_SHAPEFILE_SUFFIXES = {".shp", ".shx", ".dbf", ".prj", ".cpg"}
_SIGNATURE_BYTE_COUNT = 2048
_MAX_LAYER_NAME_LENGTH = 120


def read_source(path: Path, file_name: str) -> list[SourceLayer]:
    """Return the layers that have rows. `file_name` is the name that the user's file had."""
    layers: list[SourceLayer] = []
    row_count = 0
    with tempfile.TemporaryDirectory(prefix="trenchline-import-") as directory:
        for layer in _read_layers(path, file_name, Path(directory)):
            layer.name = clean_text(layer.name)[:_MAX_LAYER_NAME_LENGTH] or PurePath(file_name).stem
            if layer.rows:
                layers.append(layer)
            row_count += len(layer.rows)
            check_limit(ImportErrorCode.TOO_MANY_FEATURES, row_count, limits.MAX_FEATURE_COUNT)
            check_limit(ImportErrorCode.TOO_MANY_LAYERS, len(layers), limits.MAX_LAYER_COUNT)
    return layers


def _read_layers(path: Path, file_name: str, directory: Path) -> Iterator[SourceLayer]:
    suffix = _identify_format(path, file_name)
    if suffix == ".zip":
        files = unpack_archive(path, directory)
    else:
        # GDAL needs the suffix, and looks for sidecar files in the file's directory.
        copy_path = shutil.copyfile(path, directory / f"source{suffix}")
        files = [UnpackedFile(copy_path, PurePath(file_name).stem)]
    for file in files:
        yield from _READERS[file.path.suffix](file.path, file.name)


def _identify_format(path: Path, file_name: str) -> str:
    with path.open("rb") as file:
        head = file.read(_SIGNATURE_BYTE_COUNT)
    if not head:
        raise PlanError(ImportErrorCode.EMPTY_FILE, "The file has 0 bytes")
    name_suffix = PurePath(file_name).suffix.lower()
    suffix = next(
        (
            item
            for pattern, item in _SUFFIX_BY_SIGNATURE.items()
            if re.match(pattern, head, re.DOTALL)
        ),
        _SUFFIX_ALIASES.get(name_suffix, name_suffix),
    )
    if suffix == ".dwg":
        raise PlanError(ImportErrorCode.DWG_NOT_SUPPORTED, "DWG must be saved as DXF")
    if suffix in _SHAPEFILE_SUFFIXES:
        raise PlanError(ImportErrorCode.SHAPEFILE_NOT_ZIPPED, f"Got a single {suffix} file")
    if name_suffix in _SPREADSHEET_SUFFIXES or suffix not in (*_READERS, ".zip"):
        raise PlanError(ImportErrorCode.UNSUPPORTED_FORMAT, f"No reader for suffix {name_suffix!r}")
    return suffix
