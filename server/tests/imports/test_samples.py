"""Public sample files. The expected values follow from what GDAL's ogrinfo reads from them."""

import csv
import os
from pathlib import Path

import pytest
from pyproj import Transformer

from tests.device import Device, Json
from tests.imports.factories import analyse_plan

SAMPLES_DIRECTORY = os.environ.get("TRENCHLINE_SAMPLES_DIRECTORY", "")
GIS_DIRECTORY = Path(SAMPLES_DIRECTORY, "gis")

pytestmark = pytest.mark.skipif(
    not SAMPLES_DIRECTORY, reason="TRENCHLINE_SAMPLES_DIRECTORY is not set"
)


def analyse_sample(device: Device, name: str, crs: str | None = None) -> Json:
    return analyse_plan(device, (GIS_DIRECTORY / name).read_bytes(), name, crs=crs).get()


def get_expected_bounds(name: str, chosen_crs: str | None) -> tuple[float, ...]:
    with (GIS_DIRECTORY / "expected.csv").open() as table:
        [row] = [row for row in csv.DictReader(table) if row["file"] == name]
    crs = chosen_crs or row["crs"].replace("none", "EPSG:4326")
    transformer = Transformer.from_crs(crs, "EPSG:4326", always_xy=True)
    return transformer.transform_bounds(*map(float, row["extent"].split()))


@pytest.mark.parametrize(
    ("name", "crs", "feature_count"),
    [
        ("heat_pipes_epsg4647.geojson", None, 295),
        ("heat_buildings_epsg25832.geojson", None, 145),
        ("multipolygon.geojson", None, 2),
        ("multilinestring.geojson", None, 2),
        ("geometrycollection.geojson", None, 2),
        ("point_z.geojson", None, 1),
        ("point_utf8_bom.geojson", None, 1),
        ("multigeometry.kml", None, 2),
        ("waypoints_routes_tracks.gpx", None, 5),
        ("codepage_1250.zip", None, 2),
        ("latin1_no_cpg.zip", None, 1),
        ("macos_archive.zip", None, 2),
        ("mergin_3d.gpkg", None, 7),
        ("assorted.dxf", "EPSG:3857", 25),
        ("polylines.dxf", "EPSG:3857", 12),
        ("addresses_utm33_semicolon.csv", "EPSG:25833", 9),
        ("heat_forks_lat_lon.csv", None, 3),
    ],
)
def test_sample_gives_its_features_and_position(
    manager_device: Device, name: str, crs: str | None, feature_count: int
) -> None:
    result = analyse_sample(manager_device, name, crs)

    assert (result["state"], result["featureCount"]) == ("ready", feature_count)
    assert result["bounds"] == pytest.approx(get_expected_bounds(name, crs), abs=2e-5)


def test_kml_sample_accounts_for_every_row(manager_device: Device) -> None:
    result = analyse_sample(manager_device, "folders.kml")

    assert result["featureCount"] == 19
    assert result["skippedCounts"] == {"no_geometry": 1, "unsupported_geometry": 1}


@pytest.mark.parametrize("name", ["assorted.dxf", "polylines.dxf", "addresses_utm33_semicolon.csv"])
def test_sample_without_crs_asks_for_one(manager_device: Device, name: str) -> None:
    assert analyse_sample(manager_device, name)["state"] == "needs_crs"


@pytest.mark.parametrize(
    ("name", "code"),
    [
        ("polygons_epsg27700.zip", "outside_crs_area"),
        ("addresses_excel_export.csv", "no_coordinate_columns"),
        ("null_geometry.geojson", "no_geometry"),
    ],
)
def test_unusable_sample_names_the_cause(manager_device: Device, name: str, code: str) -> None:
    assert analyse_sample(manager_device, name)["error"]["code"] == code
