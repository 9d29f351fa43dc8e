import pytest

from tests.imports.factories import build_geojson, build_route
from tests.imports.readers.plans import PlanReader
from trenchline.imports.plan import CrsRequiredError

UTM_POINT = {"type": "Point", "coordinates": [500000, 5761038]}


@pytest.mark.filterwarnings("ignore:invalid value encountered")
@pytest.mark.parametrize(
    ("geometry_type", "coordinates", "expected"),
    [
        ("LineString", [[9, 52, 1, 2], [9, 52], [9, 53, 1]], ["LINESTRING (9 52, 9 53)"]),
        ("LineString", [[9, 52]], ["too_few_vertices"]),
        ("LineString", [[9, 52], [9, 52]], ["too_few_vertices"]),
        ("LineString", [[9, 52], [9, None]], ["invalid_coordinates"]),
        ("LineString", [[9, 52], [9, float("nan")]], ["invalid_coordinates"]),
        ("LineString", [[9, 52 + index * 1e-6] for index in range(20_001)], ["too_many_vertices"]),
        (
            "MultiLineString",
            [[[9, 52], [9, 53]], [[9, 52]]],
            ["LINESTRING (9 52, 9 53)", "too_few_vertices"],
        ),
        ("Point", [], ["no_geometry"]),
        ("Point", ["9.5", "52"], ["POINT (9.5 52)"]),
        ("Polygon", [[[0, 0], [1, 0], [1, 1]]], ["POLYGON ((0 0, 1 0, 1 1, 0 0))"]),
        ("Polygon", [[[0, 0], [1, 0], [0, 0]]], ["too_few_vertices"]),
        ("Polygon", [[[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]]], ["self_intersecting"]),
        ("CircularString", [[0, 0], [1, 1], [2, 0]], ["unsupported_geometry"]),
    ],
)
def test_geometry_is_cleaned_or_skipped(
    reader: PlanReader, geometry_type: str, coordinates: object, expected: list[str]
) -> None:
    content = build_geojson(
        build_route(0), build_route(1), {"type": geometry_type, "coordinates": coordinates}
    )

    assert reader.read_wkts("plan.geojson", content)[2:] == expected


def test_polygon_keeps_its_hole(reader: PlanReader) -> None:
    rings = [[[0, 0], [4, 0], [4, 4], [0, 4], [0, 0]], [[1, 1], [1, 2], [2, 2], [1, 1]]]

    [part] = reader.read_parts(
        "plan.geojson", build_geojson({"type": "Polygon", "coordinates": rings})
    )

    assert part.geometry.area == 15.5


def test_spike_is_removed_from_a_polygon(reader: PlanReader) -> None:
    ring = [[0, 0], [1, 0], [2, 0], [1, 0], [1, 1], [0, 1], [0, 0]]

    [part] = reader.read_parts(
        "plan.geojson", build_geojson({"type": "Polygon", "coordinates": [ring]})
    )

    assert part.geometry.bounds == (0, 0, 1, 1)


@pytest.mark.parametrize(
    "properties",
    [
        {"name": "EPSG:25832"},
        {"name": "urn:ogc:def:crs:EPSG::25832"},
        {"name": "urn:ogc:def:crs:EPSG:6.9:25832"},
        {"name": "http://www.opengis.net/def/crs/EPSG/0/25832"},
        {"code": 25832},
    ],
)
def test_legacy_crs_is_applied(reader: PlanReader, properties: dict[str, object]) -> None:
    content = build_geojson(UTM_POINT, crs={"type": "name", "properties": properties})

    assert reader.read_wkts("plan.geojson", content) == ["POINT (9 52)"]


def test_projected_coordinates_without_crs_need_one(reader: PlanReader) -> None:
    with pytest.raises(CrsRequiredError):
        reader.read_layers("plan.geojson", build_geojson(UTM_POINT))


def test_swapped_axes_are_named_as_the_cause(reader: PlanReader) -> None:
    content = build_geojson({"type": "Point", "coordinates": [5761038, 500000]})

    assert reader.read_error("plan.geojson", content, "25832").code == "axes_swapped"


def test_attributes_become_flat_and_storable(reader: PlanReader) -> None:
    route = build_route(tags={"a": 1}, text="a\x00b\ud800", large=2**60, missing=float("nan"))

    [part] = reader.read_parts("plan.geojson", build_geojson(route))

    assert part.attributes == {
        "tags": '{"a": 1}',
        "text": "ab",
        "large": str(2**60),
        "missing": None,
    }


def test_syntax_error_names_its_line(reader: PlanReader) -> None:
    error = reader.read_error("plan.geojson", '{"type": "Point",\n"coordinates": [9 52]}')

    assert (error.code, error.parameters) == ("syntax_error", {"line": 2})


def test_content_decides_over_the_file_name(reader: PlanReader) -> None:
    assert len(reader.read_parts("plan.geojson.txt", build_geojson(build_route()))) == 1
