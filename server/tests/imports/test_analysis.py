import pytest

from tests.device import Device, create_id, get_error
from tests.imports.factories import (
    ImportClient,
    analyse_plan,
    build_geojson,
    build_route,
    send_import_request,
    start_import,
    upload_plan,
)
from trenchline.imports import previews

UTM_CSV = b"name;x;y\nCabinet;500000;5761038\n"
ROW_WITHOUT_GEOMETRY = {"type": "Feature", "properties": {"name": "Lost"}, "geometry": None}


def test_new_import_is_running(manager_device: Device) -> None:
    assert start_import(manager_device, build_geojson(build_route())).get()["state"] == "running"


def test_analysis_reports_counts_length_and_bounds(manager_device: Device) -> None:
    result = analyse_plan(manager_device, build_geojson(build_route(0), build_route(1))).get()

    assert (result["state"], result["featureCount"], result["routeCount"]) == ("ready", 2, 2)
    assert result["totalLengthM"] == pytest.approx(2 * 68.677, abs=0.01)
    assert result["bounds"] == [9, 52, 9.001, 52.001]


def test_analysis_changes_no_feature(manager_device: Device) -> None:
    analyse_plan(manager_device, build_geojson(build_route()))

    assert manager_device.pull_rows("feature") == []


def test_columns_say_whether_they_can_serve_as_id(manager_device: Device) -> None:
    content = build_geojson(
        build_route(0, ref="A", Typ="duct"), build_route(1, ref="B", Typ="duct")
    )

    [layer] = analyse_plan(manager_device, content).get()["layers"]

    assert layer["columns"] == [
        {"name": "ref", "sampleValue": "A", "isUnique": True},
        {"name": "Typ", "sampleValue": "duct", "isUnique": False},
    ]


def test_skipped_row_is_listed_with_reason(manager_device: Device) -> None:
    plan_import = analyse_plan(manager_device, build_geojson(build_route(), ROW_WITHOUT_GEOMETRY))

    [row] = plan_import.get("/skipped")["rows"]

    assert (row["rowNumber"], row["reason"], row["attributes"]) == (
        2,
        "no_geometry",
        {"name": "Lost"},
    )


def test_skipped_rows_are_paged(manager_device: Device) -> None:
    plan_import = analyse_plan(
        manager_device, build_geojson(build_route(), *[ROW_WITHOUT_GEOMETRY] * 130)
    )

    last_page = plan_import.get(f"/skipped?offset={plan_import.get('/skipped')['nextOffset']}")

    assert (len(last_page["rows"]), last_page["nextOffset"]) == (30, None)


def test_preview_samples_a_large_plan(
    manager_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(previews, "PREVIEW_FEATURE_COUNT", 10)
    plan_import = analyse_plan(manager_device, build_geojson(*map(build_route, range(100))))

    preview = plan_import.get("/preview")

    assert (len(preview["features"]), preview["isSample"]) == (10, True)


def test_preview_has_a_bounded_vertex_count(manager_device: Device) -> None:
    coordinates = [[9 + index * 1e-5, 52 + index % 2 * 1e-5] for index in range(15_000)]
    line = {"type": "LineString", "coordinates": coordinates}

    features = analyse_plan(manager_device, build_geojson(line, line)).get("/preview")["features"]

    vertex_count = sum(len(feature["geometry"]["coordinates"]) for feature in features)
    assert 4 <= vertex_count <= previews.MAX_PREVIEW_VERTEX_COUNT


def test_projected_csv_asks_for_crs(manager_device: Device) -> None:
    result = analyse_plan(manager_device, UTM_CSV, "plan.csv").get()

    assert (result["state"], result["sourceBounds"][:2]) == ("needs_crs", [500000, 5761038])


def test_wrong_crs_fails_with_parameters(manager_device: Device) -> None:
    result = analyse_plan(manager_device, UTM_CSV, "plan.csv", crs="EPSG:27700").get()

    assert (result["state"], result["error"]["code"]) == ("failed", "outside_crs_area")
    assert result["error"]["parameters"]["crs"] == "EPSG:27700"


def test_crs_can_be_corrected_after_failure(manager_device: Device) -> None:
    plan_import = analyse_plan(manager_device, UTM_CSV, "plan.csv", crs="EPSG:27700")

    result = plan_import.set_crs("25832")

    assert (result["state"], result["error"]) == ("ready", None)
    assert result["bounds"][:2] == pytest.approx([9, 52], abs=1e-4)


def test_changing_crs_replaces_the_preview(manager_device: Device) -> None:
    plan_import = analyse_plan(manager_device, UTM_CSV, "plan.csv", crs="EPSG:25832")

    plan_import.set_crs("EPSG:25833")

    [feature] = plan_import.get("/preview")["features"]
    assert feature["geometry"]["coordinates"] == pytest.approx([15, 52], abs=1e-4)


@pytest.mark.parametrize("crs", ["EPSG:999999", "EPSG:5783", "EPSG:4978", "+proj=utm +zone=32"])
def test_unusable_crs_is_rejected(manager_device: Device, crs: str) -> None:
    file_id = upload_plan(manager_device, UTM_CSV, "plan.csv")

    response = send_import_request(manager_device, "POST", fileId=file_id, crs=crs)

    assert get_error(response) == (422, "unknown_crs")


def test_repeated_create_returns_the_same_import(manager_device: Device) -> None:
    body = {"id": create_id(), "fileId": upload_plan(manager_device, UTM_CSV, "plan.csv")}
    send_import_request(manager_device, "POST", **body)

    send_import_request(manager_device, "POST", **body).raise_for_status()

    assert [item["id"] for item in manager_device.get("imports").json()] == [body["id"]]


def test_discarded_import_leaves_the_list(manager_device: Device) -> None:
    analyse_plan(manager_device, build_geojson(build_route())).send("DELETE").raise_for_status()

    assert manager_device.get("imports").json() == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", ""),
        ("DELETE", ""),
        ("GET", "/preview"),
        ("GET", "/skipped"),
        ("POST", "/comparison"),
        ("POST", "/apply"),
        ("GET", "/undo"),
        ("POST", "/undo"),
    ],
)
def test_field_user_cannot_use_an_import(
    manager_device: Device, field_device: Device, method: str, path: str
) -> None:
    import_id = analyse_plan(manager_device, build_geojson(build_route())).id

    response = ImportClient(field_device, import_id).send(method, path)

    assert get_error(response) == (403, "permission_denied")


def test_viewer_cannot_start_an_import(manager_device: Device, viewer_device: Device) -> None:
    file_id = upload_plan(manager_device, UTM_CSV, "plan.csv")

    response = send_import_request(viewer_device, "POST", fileId=file_id)

    assert get_error(response) == (403, "permission_denied")


def test_import_is_not_found_through_another_project(
    manager_device: Device, other_project_device: Device
) -> None:
    import_id = start_import(manager_device, UTM_CSV, "plan.csv").id

    assert ImportClient(other_project_device, import_id).send("GET").status_code == 404


def test_file_of_another_project_is_rejected(
    manager_device: Device, other_project_device: Device
) -> None:
    file_id = upload_plan(other_project_device, UTM_CSV, "plan.csv")

    response = send_import_request(manager_device, "POST", fileId=file_id)

    assert get_error(response) == (404, "file_not_found")
