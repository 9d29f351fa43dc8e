"""Reads a layer through GDAL, and the formats that need nothing more: GeoPackage and GPX."""

import warnings
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import numpy as np

from trenchline.gis import gdal
from trenchline.gis.crs import WGS84, parse_crs_definition
from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, check_limit
from trenchline.imports.readers.values import build_attributes
from trenchline.imports.readers.wkb import parse_wkb
from trenchline.imports.source import SourceLayer, SourceRow


def read_geopackage(path: Path, _name: str) -> Iterator[SourceLayer]:
    with _translate_gdal_errors():
        tables = gdal.list_layers(path)
    # A table without a geometry column holds styles or lookup values, not features.
    table_names = [table_name for table_name, geometry_type in tables if geometry_type]
    check_limit(ImportErrorCode.TOO_MANY_LAYERS, len(table_names), limits.MAX_LAYER_COUNT)
    for table_name in table_names:
        yield read_layer(path, table_name, layer=table_name, return_fids=True)


def read_gpx(path: Path, _name: str) -> Iterator[SourceLayer]:
    for layer_name in ("waypoints", "routes", "tracks"):
        layer = read_layer(path, layer_name, layer=layer_name)
        layer.crs, layer.is_crs_fixed = WGS84, True
        for row in layer.rows:
            # GDAL reports every element of the GPX schema, present or not.
            row.attributes = {
                key: value for key, value in row.attributes.items() if value is not None
            }
        yield layer


def read_layer(path: Path, name: str, **options: object) -> SourceLayer:
    """Read one layer. `options` go to `pyogrio.raw.read`, which also linearises curves."""
    with _translate_gdal_errors():
        metadata, fids, wkb_values, arrays = gdal.raw.read(
            path,
            force_2d=True,
            datetime_as_string=True,
            max_features=limits.MAX_FEATURE_COUNT + 1,
            **options,
        )
    if wkb_values is None:
        return SourceLayer(name)
    check_limit(ImportErrorCode.TOO_MANY_FEATURES, len(wkb_values), limits.MAX_FEATURE_COUNT)
    check_limit(ImportErrorCode.TOO_MANY_COLUMNS, len(arrays), limits.MAX_COLUMN_COUNT)

    columns = {} if fids is None else {"fid": fids.tolist()}
    for column_name, dtype, array in zip(
        metadata["fields"], metadata["dtypes"], arrays, strict=True
    ):
        columns[column_name] = _convert_column(array, dtype)
    rows = [
        SourceRow(
            index + 1,
            parse_wkb(wkb),
            build_attributes((key, values[index]) for key, values in columns.items()),
        )
        for index, wkb in enumerate(wkb_values)
    ]
    return SourceLayer(
        name, rows, parse_crs_definition(metadata["crs"]) if metadata["crs"] else None
    )


def _convert_column(array: Any, dtype: str) -> list[object]:
    if dtype == "bool":
        # pyogrio returns a column with nulls as floats, with NaN for null.
        return [None if np.isnan(value) else bool(value) for value in array]
    if dtype == "float32":
        return [float(str(value)) for value in array]
    return [_convert_cell(value) for value in array.tolist()]


def _convert_cell(value: object) -> object:
    if isinstance(value, np.ndarray):
        return value.tolist()
    return value.hex() if isinstance(value, bytes) else value


@contextmanager
def _translate_gdal_errors() -> Iterator[None]:
    gdal.check_drivers()
    try:
        with warnings.catch_warnings():
            warnings.filterwarnings("ignore", module="pyogrio")
            yield
    except (gdal.errors.DataSourceError, gdal.errors.DataLayerError, ValueError) as error:
        # GDAL's own message names paths on the server, so only its type is passed on.
        raise PlanError(
            ImportErrorCode.UNREADABLE_FILE, f"GDAL cannot read the file: {type(error).__name__}"
        ) from error
