"""Every role, and a non-member, against every entity and operation."""

import pytest

from tests.device import DEFAULT_PAYLOADS, Device, Json, create_id, get_error
from tests.device_fixtures import invite_device
from tests.factories import create_user, get_auth_headers
from trenchline.sync.entities import Entity

MANAGER = {"manager"}
CONTRIBUTORS = {"manager", "field"}
MEMBERS = {"manager", "field", "viewer"}
NOBODY: set[str] = set()

# Updates and deletes target a row that another manager created.
ALLOWED_ROLES = {
    "project": {"update": MANAGER, "delete": MANAGER},
    "membership": {"create": MANAGER, "update": MANAGER, "delete": MANAGER},
    "feature": {"create": MANAGER, "update": MANAGER, "delete": MANAGER},
    "unit": {"create": MANAGER, "update": CONTRIBUTORS, "delete": MANAGER},
    "workPackage": {"create": MANAGER, "update": MANAGER, "delete": MANAGER},
    "task": {"create": MANAGER, "update": CONTRIBUTORS, "delete": MANAGER},
    "fieldReport": {"create": CONTRIBUTORS, "update": MANAGER, "delete": NOBODY},
    "comment": {"create": MEMBERS, "update": NOBODY, "delete": NOBODY},
    "document": {"create": CONTRIBUTORS, "update": MANAGER, "delete": MANAGER},
    "scan": {"create": CONTRIBUTORS, "update": MANAGER, "delete": MANAGER},
    "measurement": {"create": CONTRIBUTORS, "update": NOBODY, "delete": MANAGER},
    "export": {"create": MEMBERS, "update": NOBODY, "delete": MANAGER},
}

UPDATE_PAYLOADS: dict[str, Json] = {
    "project": {"name": "Mill Road"},
    "membership": {"role": "viewer"},
    "feature": {"status": "built"},
    "unit": {"status": "measured"},
    "workPackage": {"name": "Splicing"},
    "task": {"status": "blocked", "progress": 25},
    "fieldReport": {"reviewState": "approved"},
    "comment": {"body": "Edited"},
    "document": {"name": "renamed.jpg"},
    "scan": {"featureId": None},
    "measurement": {"valueM": 2},
    "export": {"kind": "zip"},
}

CASES = [
    (role, entity, operation, role in allowed_roles)
    for entity, operations in ALLOWED_ROLES.items()
    for operation, allowed_roles in operations.items()
    for role in [*sorted(MEMBERS), "non_member"]
]

LINKS = [
    ("unit", "featureId", "feature"),
    ("task", "workPackageId", "workPackage"),
    ("task", "featureId", "feature"),
    ("comment", "taskId", "task"),
    ("fieldReport", "taskId", "task"),
    ("fieldReport", "featureId", "feature"),
    ("fieldReport", "correctsReportId", "fieldReport"),
    ("document", "featureId", "feature"),
    ("document", "taskId", "task"),
    ("document", "fieldReportId", "fieldReport"),
    ("document", "scanId", "scan"),
    ("scan", "documentId", "document"),
    ("scan", "featureId", "feature"),
    ("scan", "taskId", "task"),
    ("measurement", "scanId", "scan"),
]


def create_actor(owner: Device, role: str) -> Device:
    if role == "non_member":
        return Device(owner.client, create_user(can_create_projects=True), owner.project_id)
    return invite_device(owner, role)


def build_item(owner: Device, actor: Device, entity: str, operation: str) -> Json:
    if operation == "create":
        # A scan must link to a document of its own author.
        is_contributor = entity == "scan" and actor.send(owner.build_create("document")).is_success
        return (actor if is_contributor else owner).build_create(entity)
    row = owner.pull_rows("project")[0] if entity == "project" else owner.create(entity)
    if operation == "update":
        return owner.build_update(entity, row, **UPDATE_PAYLOADS[entity])
    return owner.build_delete(entity, row)


def test_table_covers_every_entity() -> None:
    assert set(ALLOWED_ROLES) == set(DEFAULT_PAYLOADS) == set(Entity)


@pytest.mark.parametrize(("role", "entity", "operation"), [case[:3] for case in CASES if case[3]])
def test_allowed_operation_succeeds(
    manager_device: Device, role: str, entity: str, operation: str
) -> None:
    actor = create_actor(manager_device, role)

    response = actor.send(build_item(manager_device, actor, entity, operation))

    assert response.status_code == 200, response.text


@pytest.mark.parametrize(
    ("role", "entity", "operation"), [case[:3] for case in CASES if not case[3]]
)
def test_denied_operation_changes_nothing(
    manager_device: Device, role: str, entity: str, operation: str
) -> None:
    actor = create_actor(manager_device, role)
    item = build_item(manager_device, actor, entity, operation)
    page_before = manager_device.pull()

    response = actor.send(item)

    assert response.status_code == 403
    assert manager_device.pull() == page_before


def test_non_member_gets_membership_required(manager_device: Device) -> None:
    response = create_actor(manager_device, "non_member").send(
        manager_device.build_create("fieldReport")
    )

    assert get_error(response) == (403, "membership_required")


def test_denied_member_does_not_get_membership_required(viewer_device: Device) -> None:
    response = viewer_device.send(viewer_device.build_create("fieldReport"))

    assert get_error(response) == (403, "permission_denied")


@pytest.mark.parametrize("resource", ["sync", "history"])
@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("manager", 200), ("field", 200), ("viewer", 200), ("non_member", 403)],
)
def test_only_members_may_read(
    manager_device: Device, resource: str, role: str, expected_status: int
) -> None:
    assert create_actor(manager_device, role).get(resource).status_code == expected_status


@pytest.mark.parametrize(
    ("entity", "payload"),
    [
        ("task", {"title": "Renamed"}),
        ("task", {"description": "Changed"}),
        ("task", {"assigneeId": None}),
        ("task", {"dueDate": "2027-05-01"}),
        ("task", {"weight": 5}),
        ("task", {"featureId": None}),
        ("task", {"workPackageId": create_id()}),
        ("unit", {"name": "Renamed"}),
        ("unit", {"floor": 3}),
    ],
    ids=lambda value: value if isinstance(value, str) else next(iter(value)),
)
def test_field_user_cannot_change_planning_field(
    manager_device: Device, field_device: Device, entity: str, payload: Json
) -> None:
    row = manager_device.create(entity)

    response = field_device.send(field_device.build_update(entity, row, **payload))

    assert get_error(response) == (403, "permission_denied")
    assert next(iter(payload)) in response.json()["message"]


@pytest.mark.parametrize("entity", ["document", "scan", "measurement", "export"])
def test_field_user_deletes_own_row(field_device: Device, entity: str) -> None:
    field_device.delete(entity, field_device.create(entity))

    assert field_device.pull_rows(entity) == []


def test_field_user_renames_own_document(field_device: Device) -> None:
    document = field_device.create("document")

    assert field_device.update("document", document, name="duct.jpg")["name"] == "duct.jpg"


@pytest.mark.parametrize(
    ("entity", "field_name", "parent"),
    [
        ("document", "fieldReportId", "fieldReport"),
        ("document", "scanId", "scan"),
        ("scan", "documentId", "document"),
    ],
)
def test_field_user_cannot_add_to_evidence_of_another_user(
    manager_device: Device, field_device: Device, entity: str, field_name: str, parent: str
) -> None:
    item = field_device.build_create(entity, **{field_name: manager_device.create(parent)["id"]})

    assert get_error(field_device.send(item)) == (403, "permission_denied")


@pytest.mark.parametrize(("entity", "field_name", "parent"), LINKS)
def test_link_into_another_project_is_rejected(
    manager_device: Device, other_project_device: Device, entity: str, field_name: str, parent: str
) -> None:
    foreign_id = other_project_device.create(parent)["id"]

    response = manager_device.send(manager_device.build_create(entity, **{field_name: foreign_id}))

    assert get_error(response) == (422, "reference_not_found")


def test_update_cannot_link_into_another_project(
    manager_device: Device, other_project_device: Device
) -> None:
    foreign_id = other_project_device.create("feature")["id"]
    item = manager_device.build_update("task", manager_device.create("task"), featureId=foreign_id)

    assert get_error(manager_device.send(item)) == (422, "reference_not_found")


@pytest.mark.parametrize(
    ("entity", "operation"),
    [case[1:3] for case in CASES if case[0] == "manager" and case[2] != "create" and case[3]],
)
def test_row_of_another_project_is_not_found(
    manager_device: Device, other_project_device: Device, entity: str, operation: str
) -> None:
    item = build_item(other_project_device, other_project_device, entity, operation)

    response = manager_device.send(item | {"projectId": manager_device.project_id})

    assert get_error(response) == (404, "not_found")


def test_create_cannot_reuse_id_from_another_project(
    manager_device: Device, other_project_device: Device
) -> None:
    foreign_id = other_project_device.create("feature")["id"]

    response = manager_device.send(
        manager_device.build_create("feature") | {"entityId": foreign_id}
    )

    assert get_error(response) == (422, "already_exists")


def test_document_cannot_refer_to_file_of_another_project(
    manager_device: Device, other_project_device: Device
) -> None:
    file_id = create_id()
    manager_device.client.post(
        "/files",
        json={
            "id": file_id,
            "projectId": other_project_device.project_id,
            "name": "plan.pdf",
            "mime": "application/pdf",
            "sizeBytes": 10,
            "sha256": "0" * 64,
        },
        headers=get_auth_headers(manager_device.user),
    ).raise_for_status()

    response = manager_device.send(manager_device.build_create("document", fileRef=file_id))

    assert get_error(response) == (422, "reference_not_found")
