import pytest

from tests.device import Device, get_error
from tests.imports.factories import analyse_plan, build_geojson, build_route, import_routes


def test_undo_removes_features_tasks_and_their_work_package(manager_device: Device) -> None:
    plan_import = import_routes(manager_device, build_route(), newWorkPackageName="Civil works")
    cursor = manager_device.pull()["cursor"]

    assert plan_import.undo()["state"] == "undone"

    removed = manager_device.pull(since=cursor)["removed"]
    assert sorted(row["entity"] for row in removed) == ["feature", "task", "workPackage"]


@pytest.mark.parametrize("entity", ["fieldReport", "document", "scan", "unit", "task"])
def test_undo_keeps_feature_with_linked_work(manager_device: Device, entity: str) -> None:
    plan_import = import_routes(manager_device, build_route(0), build_route(1))
    feature = manager_device.pull_rows("feature")[0]
    manager_device.create(entity, featureId=feature["id"])

    result = plan_import.undo()["undoResult"]

    assert (result["removedCount"], result["keptCount"]) == (1, 1)
    assert [row["id"] for row in manager_device.pull_rows("feature")] == [feature["id"]]


@pytest.mark.parametrize("edit", [{"status": "built"}, {"geometry": build_route(3)["geometry"]}])
def test_undo_keeps_edited_feature(manager_device: Device, edit: dict[str, object]) -> None:
    plan_import = import_routes(manager_device, build_route())
    manager_device.update("feature", manager_device.pull_rows("feature")[0], **edit)

    assert plan_import.undo()["undoResult"]["keptCount"] == 1


def test_undo_keeps_commented_task_and_its_feature(manager_device: Device) -> None:
    plan_import = import_routes(manager_device, build_route(), newWorkPackageName="Civil works")
    manager_device.create("comment", taskId=manager_device.pull_rows("task")[0]["id"])

    plan_import.undo()

    assert [len(manager_device.pull_rows(entity)) for entity in ("feature", "task", "comment")] == [
        1,
        1,
        1,
    ]


def test_undo_preview_equals_the_result(manager_device: Device) -> None:
    plan_import = import_routes(
        manager_device, build_route(0), build_route(1), newWorkPackageName="Civil works"
    )
    manager_device.update("task", manager_device.pull_rows("task")[0], progress=10)

    assert plan_import.get("/undo") == plan_import.undo()["undoResult"]


def test_undoing_a_revision_restores_the_previous_plan(manager_device: Device) -> None:
    import_routes(manager_device, build_route(ref="A"), idColumn="ref")
    [original] = manager_device.pull_rows("feature")
    revision = import_routes(
        manager_device, build_route(end_longitude=9.002, ref="A", note="moved"), idColumn="ref"
    )

    revision.undo()

    [feature] = manager_device.pull_rows("feature")
    for key in ("geometry", "lengthM", "sourceAttributes"):
        assert feature[key] == original[key]


def test_undoing_a_revision_keeps_a_later_edit(manager_device: Device) -> None:
    options = {"idColumn": "ref", "nameColumn": "name"}
    import_routes(manager_device, build_route(ref="A", name="First"), **options)
    revision = import_routes(manager_device, build_route(ref="A", name="Second"), **options)
    manager_device.update("feature", manager_device.pull_rows("feature")[0], name="Edited")

    revision.undo()

    assert manager_device.pull_rows("feature")[0]["name"] == "Edited"


def test_undo_keeps_features_of_a_later_revision(manager_device: Device) -> None:
    first_import = import_routes(manager_device, build_route(ref="A"))
    import_routes(manager_device, build_route(ref="A"), idColumn="ref")

    assert first_import.undo()["undoResult"]["keptCount"] == 1


def test_undoing_in_reverse_order_empties_the_project(manager_device: Device) -> None:
    first_import = import_routes(manager_device, build_route(0, ref="A"))
    import_routes(manager_device, build_route(1, ref="A"), idColumn="ref").undo()

    first_import.undo()

    assert manager_device.pull_rows("feature") == []


def test_repeated_undo_keeps_the_first_result(manager_device: Device) -> None:
    plan_import = import_routes(manager_device, build_route())

    assert plan_import.undo() == plan_import.undo()


def test_unapplied_import_cannot_be_undone(manager_device: Device) -> None:
    response = analyse_plan(manager_device, build_geojson(build_route())).send("POST", "/undo")

    assert get_error(response) == (409, "import_state_conflict")
