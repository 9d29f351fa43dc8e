"""Writes features as GeoJSON, GeoPackage or zipped Shapefile in a chosen CRS."""

import json
import tempfile
import warnings
import zipfile
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray
from pyproj import CRS
from shapely.geometry.base import BaseGeometry

from trenchline.exports.errors import ExportError, ExportErrorCode
from trenchline.features.schemas import AttributeValue
from trenchline.gis import gdal
from trenchline.gis.crs import WGS84, is_in_area_of_use, transform_coordinates
from trenchline.gis.names import make_names_unique

_LAYER_NAME_BY_GEOMETRY_TYPE = {"LineString": "routes", "Polygon": "areas", "Point": "objects"}
# GeoPackage uses these names for its own columns.
_RESERVED_COLUMN_NAMES = {"fid", "geom"}
_SHAPEFILE_NAME_BYTE_COUNT = 10
_SHAPEFILE_COLUMN_COUNT = 255


@dataclass(slots=True)
class ExportFeature:
    # In WGS 84.
    geometry: BaseGeometry
    # The same keys in every feature of one export.
    properties: dict[str, AttributeValue]
    source_attributes: dict[str, AttributeValue]


def write_geojson(features: Sequence[ExportFeature], crs: CRS, output_path: Path) -> None:
    geometries = shapely.to_geojson(shapely.orient_polygons(_project_geometries(features, crs)))
    with output_path.open("w", encoding="utf-8") as output:
        output.write('{"type":"FeatureCollection",')
        if crs != WGS84:
            # RFC 7946 allows only WGS 84, but GDAL, QGIS and ArcGIS still read this member.
            name = f"urn:ogc:def:crs:EPSG::{crs.to_epsg()}"
            output.write(f'"crs":{json.dumps({"type": "name", "properties": {"name": name}})},')
        output.write('"features":[')
        for index, (feature, geometry) in enumerate(zip(features, geometries, strict=True)):
            properties = json.dumps(_merge_properties(feature), ensure_ascii=False)
            separator = ",\n" if index else "\n"
            output.write(
                f'{separator}{{"type":"Feature","properties":{properties},"geometry":{geometry}}}'
            )
        output.write("\n]}\n")


def write_geopackage(features: Sequence[ExportFeature], crs: CRS, output_path: Path) -> None:
    for layer in _split_layers(features, crs):
        _write_layer(layer, make_names_unique(layer.columns), output_path, driver="GPKG")


def write_shapefile_zip(features: Sequence[ExportFeature], crs: CRS, output_path: Path) -> None:
    with (
        tempfile.TemporaryDirectory() as directory,
        zipfile.ZipFile(output_path, "w", zipfile.ZIP_DEFLATED) as archive,
    ):
        for layer in _split_layers(features, crs):
            if len(layer.columns) > _SHAPEFILE_COLUMN_COUNT:
                raise ExportError(
                    ExportErrorCode.TOO_MANY_COLUMNS,
                    f"{len(layer.columns)} columns exceed the limit of {_SHAPEFILE_COLUMN_COUNT}",
                )
            column_names = make_names_unique(layer.columns, _SHAPEFILE_NAME_BYTE_COUNT)
            path = Path(directory, f"{layer.name}.shp")
            _write_layer(layer, column_names, path, driver="ESRI Shapefile", encoding="UTF-8")
        for path in sorted(Path(directory).iterdir()):
            archive.write(path, path.name)


@dataclass
class _Layer:
    name: str
    geometry_type: str
    crs: CRS
    geometries: NDArray[Any]
    columns: dict[str, list[AttributeValue]]


def _project_geometries(features: Sequence[ExportFeature], crs: CRS) -> NDArray[Any]:
    geometries = shapely.force_2d(
        np.array([feature.geometry for feature in features], dtype=object)
    )
    coordinates = shapely.get_coordinates(geometries)
    if not is_in_area_of_use(coordinates, crs).all():
        message = f"A feature lies outside the area of use of {crs.name}"
        raise ExportError(ExportErrorCode.OUTSIDE_CRS_AREA, message)
    projected = transform_coordinates(coordinates, WGS84, crs).round(9 if crs.is_geographic else 4)
    return shapely.set_coordinates(geometries, projected)


def _merge_properties(feature: ExportFeature) -> dict[str, AttributeValue]:
    """A source attribute gets the prefix `src_` where its name is already in use."""
    properties = dict(feature.properties)
    for name, value in feature.source_attributes.items():
        column_name = name or "src"
        while column_name in properties or column_name.lower() in (
            *feature.properties,
            *_RESERVED_COLUMN_NAMES,
        ):
            column_name = f"src_{column_name}"
        properties[column_name] = value
    return properties


def _split_layers(features: Sequence[ExportFeature], crs: CRS) -> Iterator[_Layer]:
    for geometry_type, name in _LAYER_NAME_BY_GEOMETRY_TYPE.items():
        members = [feature for feature in features if feature.geometry.geom_type == geometry_type]
        if members:
            rows = [_merge_properties(feature) for feature in members]
            column_names = dict.fromkeys(key for row in rows for key in row)
            columns = {key: [row.get(key) for row in rows] for key in column_names}
            yield _Layer(name, geometry_type, crs, _project_geometries(members, crs), columns)


def _write_layer(layer: _Layer, column_names: list[str], path: Path, **options: str) -> None:
    with warnings.catch_warnings():
        # GDAL warns when it cuts a text to the 254 bytes that a Shapefile can hold.
        warnings.filterwarnings("ignore", module="pyogrio")
        gdal.raw.write(
            path,
            shapely.to_wkb(layer.geometries),
            [_build_array(name, values) for name, values in layer.columns.items()],
            column_names,
            field_mask=[
                np.array([value is None for value in values]) for values in layer.columns.values()
            ],
            layer=layer.name,
            geometry_type=layer.geometry_type,
            crs=f"EPSG:{layer.crs.to_epsg()}",
            **options,
        )


def _build_array(column_name: str, values: list[AttributeValue]) -> NDArray[Any]:
    """Choose the narrowest column type that holds every value."""
    value_types = {type(value) for value in values if value is not None}
    if value_types == {bool}:
        return np.array([bool(value) for value in values])
    if value_types == {int}:
        return np.array([value or 0 for value in values], dtype=np.int64)
    # A measure stays numeric while nobody has reported it yet.
    if value_types <= {int, float} and (value_types or column_name.endswith(("_m", "_m2"))):
        return np.array([value or 0 for value in values], dtype=np.float64)
    return np.array([None if value is None else str(value) for value in values], dtype=object)
