import pytest

from tests.device import Device, create_id, get_error
from tests.imports.factories import (
    analyse_plan,
    build_geojson,
    build_route,
    build_zip,
    import_routes,
)
from trenchline.imports import apply

TWO_LAYERS = build_zip(
    {
        "ducts.geojson": build_geojson(build_route(0, id=1)),
        "cables.geojson": build_geojson(build_route(1, id=1)),
    }
)


def test_features_reach_other_members_through_sync(
    manager_device: Device, field_device: Device
) -> None:
    route = build_route(label="Mühlenweg", art="duct", size=50)

    import_routes(manager_device, route, nameColumn="label", typeColumn="art")

    [feature] = field_device.pull_rows("feature")
    assert (feature["name"], feature["objectType"], feature["status"]) == (
        "Mühlenweg",
        "duct",
        "planned",
    )
    assert feature["sourceAttributes"] == route["properties"]
    assert feature["lengthM"] == pytest.approx(68.68, abs=0.01)


def test_paged_sync_delivers_every_imported_row(manager_device: Device) -> None:
    import_routes(manager_device, *map(build_route, range(7)), newWorkPackageName="Civil works")

    row_count, page = 0, {"cursor": 0, "hasMore": True}
    while page["hasMore"]:
        page = manager_device.pull(since=page["cursor"], limit=3)
        row_count += len(page["changes"]["features"]) + len(page["changes"]["tasks"])

    assert row_count == 14


def test_unnamed_feature_is_named_after_layer_and_row(manager_device: Device) -> None:
    import_routes(manager_device, build_route())

    assert manager_device.pull_rows("feature")[0]["name"] == "plan 1"


def test_only_chosen_layers_are_applied(manager_device: Device) -> None:
    analyse_plan(manager_device, TWO_LAYERS, "plan.zip").apply(layerIds=[1])

    assert [feature["name"] for feature in manager_device.pull_rows("feature")] == ["cables 1"]


def test_each_feature_gets_a_task(manager_device: Device) -> None:
    work_package = manager_device.create("workPackage")

    import_routes(manager_device, build_route(0), build_route(1), workPackageId=work_package["id"])

    tasks = manager_device.pull_rows("task")
    assert {task["featureId"] for task in tasks} == {
        row["id"] for row in manager_device.pull_rows("feature")
    }
    assert [task["workPackageId"] for task in tasks] == [work_package["id"]] * 2


def test_work_package_of_another_project_is_rejected(
    manager_device: Device, other_project_device: Device
) -> None:
    work_package = other_project_device.create("workPackage")

    result = analyse_plan(manager_device, build_geojson(build_route())).apply(
        workPackageId=work_package["id"]
    )

    assert (result["state"], result["error"]["code"]) == ("ready", "work_package_not_found")


def test_failed_apply_writes_nothing(
    manager_device: Device, monkeypatch: pytest.MonkeyPatch
) -> None:
    def raise_error(*_arguments: object) -> None:
        raise OSError("No space left on device")

    monkeypatch.setattr(apply, "_create_tasks", raise_error)

    result = analyse_plan(manager_device, build_geojson(build_route())).apply(
        newWorkPackageName="Civil works"
    )

    assert (result["state"], result["error"]["code"]) == ("ready", "internal_error")
    assert manager_device.pull_rows("feature") == manager_device.pull_rows("workPackage") == []


def test_repeated_apply_duplicates_nothing(manager_device: Device) -> None:
    import_routes(manager_device, build_route()).apply()

    assert len(manager_device.pull_rows("feature")) == 1


def test_second_apply_with_other_options_conflicts(manager_device: Device) -> None:
    response = import_routes(manager_device, build_route()).send(
        "POST", "/apply", workPackageId=create_id()
    )

    assert get_error(response) == (409, "import_state_conflict")


def test_unknown_column_is_rejected(manager_device: Device) -> None:
    response = analyse_plan(manager_device, build_geojson(build_route())).send(
        "POST", "/apply", nameColumn="x"
    )

    assert get_error(response) == (422, "validation_failed")


def test_revision_updates_geometry_and_keeps_field_work(manager_device: Device) -> None:
    import_routes(manager_device, build_route(ref="A"), idColumn="ref")
    [original] = manager_device.pull_rows("feature")
    report = manager_device.create("fieldReport", featureId=original["id"], status="built")

    import_routes(manager_device, build_route(end_longitude=9.002, ref="A"), idColumn="ref")

    [feature] = manager_device.pull_rows("feature")
    assert feature["lengthM"] == pytest.approx(2 * original["lengthM"])
    assert (feature["id"], feature["status"]) == (original["id"], "built")
    assert manager_device.pull_row("fieldReport", report)["featureId"] == original["id"]


def test_revision_is_recorded_in_history(manager_device: Device) -> None:
    import_routes(manager_device, build_route(ref="A"), idColumn="ref")

    import_routes(manager_device, build_route(end_longitude=9.002, ref="A"), idColumn="ref")

    [entry] = manager_device.pull_history()
    assert entry["changes"].keys() == {"geometry", "lengthM"}


def test_revision_matches_although_first_import_named_no_id(manager_device: Device) -> None:
    import_routes(manager_device, build_route(ref=7))

    import_routes(manager_device, build_route(1, ref="7.0"), idColumn="ref")

    assert len(manager_device.pull_rows("feature")) == 1


def test_revision_under_another_file_name_matches(manager_device: Device) -> None:
    import_routes(manager_device, build_route(ref="A"), idColumn="ref")

    analyse_plan(manager_device, build_geojson(build_route(1, ref="A")), "plan v2.geojson").apply(
        idColumn="ref"
    )

    assert len(manager_device.pull_rows("feature")) == 1


def test_revision_adds_tasks_only_where_missing(manager_device: Device) -> None:
    options = {"idColumn": "ref", "workPackageId": manager_device.create("workPackage")["id"]}
    import_routes(manager_device, build_route(0, ref="A"), **options)

    import_routes(manager_device, build_route(0, ref="A"), build_route(1, ref="B"), **options)

    assert len(manager_device.pull_rows("task")) == 2


def test_layers_with_equal_ids_match_separately(manager_device: Device) -> None:
    analyse_plan(manager_device, TWO_LAYERS, "plan.zip").apply(idColumn="id")

    result = analyse_plan(manager_device, TWO_LAYERS, "plan.zip").apply(idColumn="id")

    assert result["applyResult"]["unchangedCount"] == 2


def test_parts_of_one_row_match_separately(manager_device: Device) -> None:
    geometry = {"type": "MultiPoint", "coordinates": [[9, 52], [9.1, 52]]}
    row = {"type": "Feature", "id": "A", "geometry": geometry}
    import_routes(manager_device, row, idColumn="id")

    result = import_routes(manager_device, row, idColumn="id").get()

    assert result["applyResult"]["unchangedCount"] == 2


def test_comparison_predicts_the_revision(manager_device: Device) -> None:
    import_routes(manager_device, build_route(0, ref="A"), build_route(1, ref="B"))
    revision = build_geojson(
        build_route(0, ref="A"), build_route(5, ref="B"), build_route(2, ref="C")
    )

    response = analyse_plan(manager_device, revision).send("POST", "/comparison", idColumn="ref")

    assert response.json() == {
        "createdCount": 1,
        "updatedCount": 1,
        "unchangedCount": 1,
        "error": None,
    }


@pytest.mark.parametrize(("second_id", "code"), [("A", "duplicate_id"), (None, "missing_id")])
def test_unusable_id_names_its_row(
    manager_device: Device, second_id: str | None, code: str
) -> None:
    content = build_geojson(build_route(0, ref="A"), build_route(1, ref=second_id))

    error = analyse_plan(manager_device, content).apply(idColumn="ref")["error"]

    assert (error["code"], error["parameters"]["row"]) == (code, 2)


def test_id_shared_by_two_features_is_ambiguous(manager_device: Device) -> None:
    import_routes(manager_device, build_route(0, ref="A"), build_route(1, ref="A"))

    result = analyse_plan(manager_device, build_geojson(build_route(ref="A"))).apply(idColumn="ref")

    assert result["error"]["code"] == "ambiguous_id"
