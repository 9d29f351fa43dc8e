"""Validation and geodesic measures of GeoJSON geometries on WGS84."""

from dataclasses import dataclass
from typing import Any

import shapely
from pyproj import Geod

from trenchline.errors import ApiError
from trenchline.features.models import FeatureKind

MAX_VERTEX_COUNT = 20_000
WGS84 = Geod(ellps="WGS84")
GEOMETRY_TYPE_BY_KIND = {
    FeatureKind.OBJECT: "Point",
    FeatureKind.ROUTE: "LineString",
    FeatureKind.AREA: "Polygon",
}

Positions = list[list[float]]


class InvalidGeometryError(ApiError):
    status_code = 422
    code = "invalid_geometry"

    def __init__(self, reason: str) -> None:
        super().__init__(f"payload.geometry: {reason}")


@dataclass(frozen=True)
class Measures:
    length_m: float | None = None
    area_m2: float | None = None


def measure_geometry(kind: FeatureKind, geometry: dict[str, Any]) -> Measures:
    """Raise InvalidGeometryError unless `geometry` is a valid shape for `kind`."""
    expected_type = GEOMETRY_TYPE_BY_KIND[kind]
    if geometry["type"] != expected_type:
        raise InvalidGeometryError(f"kind {kind} requires type {expected_type}")

    coordinates = geometry["coordinates"]
    match kind:
        case FeatureKind.OBJECT:
            _validate_positions([coordinates])
            return Measures()
        case FeatureKind.ROUTE:
            return Measures(length_m=_measure_line(coordinates))
        case FeatureKind.AREA:
            return Measures(area_m2=_measure_polygon(coordinates))


def _measure_line(positions: Positions) -> float:
    _validate_positions(positions)
    length_m = WGS84.line_length(*_split_axes(positions))
    if length_m == 0:
        raise InvalidGeometryError("a route requires at least 2 distinct points")
    return length_m


def _measure_polygon(rings: list[Positions]) -> float:
    _validate_positions([position for ring in rings for position in ring])
    if any(ring[0] != ring[-1] for ring in rings):
        raise InvalidGeometryError("each ring must end at its first position")

    origin_longitude = rings[0][0][0]
    shell, *holes = (_unwrap_longitudes(ring, origin_longitude) for ring in rings)
    polygon = shapely.Polygon(shell, holes)
    if not polygon.is_valid:
        raise InvalidGeometryError(shapely.is_valid_reason(polygon))

    shell_area, *hole_areas = (
        abs(WGS84.polygon_area_perimeter(*_split_axes(ring))[0]) for ring in rings
    )
    return max(shell_area - sum(hole_areas), 0)


def _validate_positions(positions: Positions) -> None:
    if len(positions) > MAX_VERTEX_COUNT:
        raise InvalidGeometryError(
            f"{len(positions)} vertices exceed the limit of {MAX_VERTEX_COUNT}"
        )
    for position in positions:
        if not (abs(position[0]) <= 180 and abs(position[1]) <= 90):
            raise InvalidGeometryError(f"position {position} is not [longitude, latitude]")


def _split_axes(positions: Positions) -> tuple[list[float], list[float]]:
    return [position[0] for position in positions], [position[1] for position in positions]


def _unwrap_longitudes(ring: Positions, origin_longitude: float) -> list[tuple[float, float]]:
    """Shift longitudes by 360 degrees so that a ring across the antimeridian is continuous."""
    return [
        (longitude - 360 * round((longitude - origin_longitude) / 360), latitude)
        for longitude, latitude, *_ in ring
    ]
