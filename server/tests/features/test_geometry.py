import math

import pytest

from tests.device import Device, Json, get_error
from trenchline.features.geometry import MAX_VERTEX_COUNT, measure_geometry
from trenchline.features.models import FeatureKind

# One degree of longitude along the equator, from WGS84's semi-major axis.
EQUATOR_DEGREE_M = 6_378_137 * math.pi / 180
# One degree of latitude at the equator, from WGS84's meridional radius of curvature there.
MERIDIAN_DEGREE_M = 6_335_439.327 * math.pi / 180


def build_line(*positions: list[float]) -> Json:
    return {"type": "LineString", "coordinates": list(positions)}


def build_polygon(*rings: list[list[float]]) -> Json:
    return {"type": "Polygon", "coordinates": list(rings)}


def build_ring(west: float, south: float, east: float, north: float) -> list[list[float]]:
    return [[west, south], [east, south], [east, north], [west, north], [west, south]]


def measure_area(*rings: list[list[float]]) -> float | None:
    return measure_geometry(FeatureKind.AREA, build_polygon(*rings)).area_m2


def test_server_replaces_submitted_length(manager_device: Device) -> None:
    route = manager_device.create("feature", geometry=build_line([0, 0], [1, 0]), lengthM=5)

    assert route["lengthM"] == pytest.approx(EQUATOR_DEGREE_M)


def test_geometry_update_recomputes_length(manager_device: Device) -> None:
    route = manager_device.create("feature")

    updated = manager_device.update("feature", route, geometry=build_line([0, 0], [2, 0]))

    assert updated["lengthM"] == pytest.approx(2 * EQUATOR_DEGREE_M)


def test_length_cannot_be_updated_without_geometry(manager_device: Device) -> None:
    route = manager_device.create("feature")

    assert manager_device.update("feature", route, lengthM=1)["lengthM"] == route["lengthM"]


def test_route_across_antimeridian_takes_shorter_arc() -> None:
    measures = measure_geometry(FeatureKind.ROUTE, build_line([179.5, 0], [-179.5, 0]))

    assert measures.length_m == pytest.approx(EQUATOR_DEGREE_M)


@pytest.mark.parametrize("direction", [1, -1])
def test_area_is_independent_of_ring_orientation(direction: int) -> None:
    area = measure_area(build_ring(0, 0, 0.01, 0.01)[::direction])

    assert area == pytest.approx(EQUATOR_DEGREE_M * MERIDIAN_DEGREE_M / 10_000)


def test_area_excludes_holes() -> None:
    area = measure_area(build_ring(0, 0, 0.02, 0.02), build_ring(0.005, 0.005, 0.015, 0.015))

    assert area == pytest.approx(3 * EQUATOR_DEGREE_M * MERIDIAN_DEGREE_M / 10_000)


def test_area_with_hole_across_antimeridian_equals_area_at_greenwich() -> None:
    area = measure_area(build_ring(179, 60, -179, 61), build_ring(-179.8, 60.2, -179.5, 60.5))

    assert area == pytest.approx(
        measure_area(build_ring(-1, 60, 1, 61), build_ring(0.2, 60.2, 0.5, 60.5))
    )


INVALID_GEOMETRIES = {
    "self_intersection": ("area", build_polygon([[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]])),
    "open_ring": ("area", build_polygon([[0, 0], [1, 0], [1, 1], [0, 1]])),
    "collinear_ring": ("area", build_polygon([[0, 0], [1, 0], [2, 0], [0, 0]])),
    "hole_outside": ("area", build_polygon(build_ring(0, 0, 1, 1), build_ring(2, 2, 3, 3))),
    "identical_points": ("route", build_line([1, 1], [1, 1])),
    "latitude_out_of_range": ("route", build_line([0, 0], [0, 91])),
    "projected_coordinates": ("object", {"type": "Point", "coordinates": [691_000, 5_334_000]}),
    "type_differs_from_kind": ("object", build_line([0, 0], [1, 1])),
    "too_many_vertices": ("route", build_line([0, 0], *[[1, 1]] * MAX_VERTEX_COUNT)),
}


@pytest.mark.parametrize("case", INVALID_GEOMETRIES)
def test_invalid_geometry_is_rejected(manager_device: Device, case: str) -> None:
    kind, geometry = INVALID_GEOMETRIES[case]

    response = manager_device.send(
        manager_device.build_create("feature", kind=kind, geometry=geometry)
    )

    assert get_error(response) == (422, "invalid_geometry")
