import json
from typing import Any

import pytest
import shapely
from shapely.geometry import shape

from tests.device import Device, Json
from tests.exports.factories import create_finished_export, download_export
from tests.imports.factories import ImportClient, analyse_plan

GIS_KINDS = ["geojson", "geopackage", "shapefile"]
# Less than 1 cm in any direction.
TOLERANCE_DEGREES = 8e-8


def export_properties(device: Device) -> Json:
    [feature] = json.loads(download_export(device, create_finished_export(device)))["features"]
    return feature["properties"]


def export_and_analyse(source: Device, target: Device, **payload: Any) -> ImportClient:
    export = create_finished_export(source, **payload)
    return analyse_plan(target, download_export(source, export), export["fileName"])


def create_reports(device: Device, *reports: Json) -> None:
    for day, report in enumerate(reports, start=1):
        device.create("fieldReport", capturedAt=f"2026-03-{day:02}T10:00:00Z", **report)


def create_network(device: Device, x: float, y: float) -> None:
    center = shapely.Point(x + 0.000123456789, y + 0.000987654321)
    geometries = {
        "object": center,
        "route": shapely.LineString([center, (x + 0.01, y), (x + 0.01, y + 0.02)]),
        "area": center.buffer(0.002).difference(center.buffer(0.001)),
    }
    for kind, geometry in geometries.items():
        device.create("feature", kind=kind, geometry=json.loads(shapely.to_geojson(geometry)))


@pytest.mark.parametrize("kind", GIS_KINDS)
@pytest.mark.parametrize(
    ("crs", "x", "y"),
    [
        (None, 9, 52),
        ("EPSG:25832", 13.4, 52.5),
        ("EPSG:4647", 9, 54),
        ("EPSG:31467", 9.2, 48.8),
        ("EPSG:27700", -1.5, 53.8),
    ],
)
def test_round_trip_keeps_geometry_within_one_centimetre(
    manager_device: Device,
    other_project_device: Device,
    kind: str,
    crs: str | None,
    x: float,
    y: float,
) -> None:
    create_network(manager_device, x, y)

    export_and_analyse(manager_device, other_project_device, kind=kind, crs=crs).apply()

    imported = {
        row["kind"]: shape(row["geometry"]) for row in other_project_device.pull_rows("feature")
    }
    for original in manager_device.pull_rows("feature"):
        assert (
            shape(original["geometry"]).hausdorff_distance(imported[original["kind"]])
            < TOLERANCE_DEGREES
        )


@pytest.mark.parametrize("kind", GIS_KINDS)
def test_round_trip_keeps_values(
    manager_device: Device, other_project_device: Device, kind: str
) -> None:
    attributes = {
        "Straße": "Łódź",
        "count": 3,
        "width": 0.4,
        "existing": True,
        "name": "Plan name",
        "fid": "x",
    }
    feature = manager_device.create("feature", sourceAttributes=attributes)
    create_reports(
        manager_device, {"featureId": feature["id"], "builtLengthM": 20.5, "depthM": 0.6}
    )

    export_and_analyse(manager_device, other_project_device, kind=kind).apply()

    values = other_project_device.pull_rows("feature")[0]["sourceAttributes"]
    expected = {
        "Straße": "Łódź",
        "count": 3,
        "width": 0.4,
        "existing": True,
        "src_name": "Plan name",
        "src_fid": "x",
    }
    expected |= {"name": "Main Street", "status": "planned", "built_m": 20.5, "depth_m": 0.6}
    assert {key: values[key] for key in expected} == expected


def test_shapefile_keeps_columns_with_a_common_prefix(
    manager_device: Device, other_project_device: Device
) -> None:
    manager_device.create(
        "feature", sourceAttributes={"pipe_diameter_in": 1, "pipe_diameter_out": 2}
    )

    export_and_analyse(manager_device, other_project_device, kind="shapefile").apply()

    values = other_project_device.pull_rows("feature")[0]["sourceAttributes"]
    assert (values["pipe_diame"], values["pipe_dia_2"]) == (1, 2)


def test_own_export_matches_by_feature_id(manager_device: Device) -> None:
    manager_device.create("feature")

    export_and_analyse(manager_device, manager_device, kind="geopackage").apply(
        idColumn="feature_id"
    )

    assert len(manager_device.pull_rows("feature")) == 1


def test_two_tasks_on_one_route_count_once(manager_device: Device) -> None:
    feature_id = manager_device.create("feature")["id"]
    digging, blowing = (manager_device.create("task", featureId=feature_id)["id"] for _ in range(2))
    create_reports(
        manager_device,
        {"taskId": digging, "builtLengthM": 60},
        {"taskId": blowing, "builtLengthM": 40},
    )

    assert export_properties(manager_device)["built_m"] == 60


def test_later_report_lowers_the_built_length(manager_device: Device) -> None:
    subject = {"featureId": manager_device.create("feature")["id"]}
    create_reports(manager_device, subject | {"builtLengthM": 60}, subject | {"builtLengthM": 45})

    assert export_properties(manager_device)["built_m"] == 45


def test_returned_report_does_not_count(manager_device: Device) -> None:
    feature_id = manager_device.create("feature")["id"]
    create_reports(manager_device, {"featureId": feature_id, "builtLengthM": 30, "depthM": 0.6})
    report = manager_device.create("fieldReport", featureId=feature_id, builtLengthM=70, depthM=0.2)
    manager_device.update("fieldReport", report, reviewState="returned", reviewNote="Too shallow")

    properties = export_properties(manager_device)

    assert (properties["built_m"], properties["depth_m"]) == (30, 0.6)


def test_each_detail_comes_from_the_latest_report_that_has_it(manager_device: Device) -> None:
    subject = {"featureId": manager_device.create("feature")["id"]}
    create_reports(
        manager_device,
        subject | {"depthM": 0.6, "layingMethod": "open_trench", "surface": "asphalt"},
        subject | {"surface": "paving"},
    )

    properties = export_properties(manager_device)

    assert [properties[key] for key in ("depth_m", "method", "surface")] == [
        0.6,
        "open_trench",
        "paving",
    ]
