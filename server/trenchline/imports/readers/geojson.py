"""GeoJSON is parsed without GDAL, which requests the URL of a linked `crs`."""

import json
from pathlib import Path
from typing import Any

import shapely
from pyproj import CRS
from shapely.geometry.base import BaseGeometry

from trenchline.gis.crs import find_crs
from trenchline.imports import limits
from trenchline.imports.errors import ImportErrorCode, PlanError, SkipReason, check_limit
from trenchline.imports.readers.text import read_text
from trenchline.imports.readers.values import (
    Position,
    build_attributes,
    build_line,
    build_polygon,
)
from trenchline.imports.source import CoordinateHint, SourceLayer, SourceRow


class _UnsupportedGeometryError(Exception):
    pass


def read_geojson(path: Path, name: str) -> list[SourceLayer]:
    document = _parse_json(read_text(path))
    if isinstance(document, list):
        document = {"type": "FeatureCollection", "features": document}
    if not isinstance(document, dict) or document.get("type") in (None, "Topology"):
        raise PlanError(ImportErrorCode.UNSUPPORTED_FORMAT, "The JSON document is not GeoJSON")
    features = document.get("features", [document])
    if not isinstance(features, list):
        raise PlanError(ImportErrorCode.UNREADABLE_FILE, "`features` is not an array")
    check_limit(ImportErrorCode.TOO_MANY_FEATURES, len(features), limits.MAX_FEATURE_COUNT)

    layer_name = document.get("name")
    layer = SourceLayer(layer_name if isinstance(layer_name, str) else name)
    layer.rows = [_read_row(number, feature) for number, feature in enumerate(features, start=1)]
    if document.get("crs"):
        layer.crs = _read_legacy_crs(document["crs"])
    else:
        layer.coordinate_hint = CoordinateHint.DEGREES
    return [layer]


def _parse_json(text: str) -> object:
    try:
        return json.loads(text, strict=False)
    except json.JSONDecodeError as error:
        raise PlanError(
            ImportErrorCode.SYNTAX_ERROR, f"Invalid JSON: {error}", line=error.lineno
        ) from error
    except (RecursionError, ValueError) as error:
        raise PlanError(ImportErrorCode.UNREADABLE_FILE, f"Invalid JSON: {error}") from error


def _read_legacy_crs(member: object) -> CRS | None:
    if isinstance(member, dict) and isinstance(properties := member.get("properties"), dict):
        member = properties.get("name") or properties.get("code") or properties.get("urn")
    return find_crs(str(member))


def _read_row(number: int, feature: object) -> SourceRow:
    if not isinstance(feature, dict):
        return SourceRow(number, SkipReason.NO_GEOMETRY, {})
    properties = feature.get("properties")
    attributes = build_attributes(properties.items() if isinstance(properties, dict) else [])
    if feature.get("id") is not None and attributes.get("id") is None:
        attributes |= build_attributes([("id", feature["id"])])
    is_bare_geometry = "coordinates" in feature or "geometries" in feature
    geometry = feature if is_bare_geometry else feature.get("geometry")
    return SourceRow(number, _read_geometry(geometry), attributes)


def _read_geometry(geometry: object) -> BaseGeometry | SkipReason:
    if not geometry:
        return SkipReason.NO_GEOMETRY
    try:
        return _build_geometry(geometry)
    except _UnsupportedGeometryError:
        return SkipReason.UNSUPPORTED_GEOMETRY
    except (
        ArithmeticError,
        LookupError,
        RecursionError,
        TypeError,
        ValueError,
        shapely.errors.GEOSException,
    ):
        return SkipReason.INVALID_COORDINATES


def _build_geometry(geometry: Any) -> BaseGeometry:
    """Unlike `shapely.shape`, this accepts positions with any mix of Z and M values."""
    geometry_type = str(geometry["type"]).lower()
    if geometry_type == "geometrycollection":
        parts = [_build_geometry(part) for part in geometry["geometries"] if part]
        return shapely.GeometryCollection(parts)
    coordinates = geometry["coordinates"]
    if not coordinates:
        return shapely.GeometryCollection()
    if geometry_type.startswith("multi"):
        part_type = geometry_type.removeprefix("multi")
        return shapely.GeometryCollection([_build_part(part_type, part) for part in coordinates])
    return _build_part(geometry_type, coordinates)


def _build_part(geometry_type: str, coordinates: Any) -> BaseGeometry:
    match geometry_type:
        case "point":
            return shapely.Point(_read_positions([coordinates])[0])
        case "linestring":
            return build_line(_read_positions(coordinates))
        case "polygon":
            return build_polygon([_read_positions(ring) for ring in coordinates])
    raise _UnsupportedGeometryError(geometry_type)


def _read_positions(positions: Any) -> list[Position]:
    if not all(isinstance(position, list) for position in positions):
        raise TypeError("A position must be an array")
    return [(float(position[0]), float(position[1])) for position in positions]
