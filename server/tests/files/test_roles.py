import pytest
from fastapi.testclient import TestClient
from sqlalchemy import delete

from tests.factories import create_member, create_project, create_user, get_auth_headers
from tests.files.factories import Upload, create_image
from trenchline.database import open_transaction
from trenchline.files.thumbnails import generate_thumbnail
from trenchline.memberships.models import Membership, Role
from trenchline.projects.models import Project
from trenchline.users.models import User

# None is a manager of another project.
CALLER_ROLES = [Role.MANAGER, Role.FIELD, Role.VIEWER, None]


def create_caller(project: Project, role: Role | None) -> User:
    return (
        create_member(project, role)
        if role
        else create_member(create_project(create_user()), Role.MANAGER)
    )


@pytest.mark.parametrize("role", CALLER_ROLES)
@pytest.mark.parametrize(
    ("purpose", "name", "allowed_roles"),
    [
        ("document", "plan.pdf", {Role.MANAGER, Role.FIELD}),
        ("import", "plan.geojson", {Role.MANAGER}),
        ("export", "report.pdf", {Role.MANAGER, Role.FIELD, Role.VIEWER}),
        ("export", "report.zip", set()),
    ],
)
def test_upload_permission(
    client: TestClient,
    project: Project,
    role: Role | None,
    purpose: str,
    name: str,
    allowed_roles: set[Role],
) -> None:
    upload = Upload(client, create_caller(project, role), project, name=name, purpose=purpose)

    assert upload.start().status_code == (200 if role in allowed_roles else 403)


@pytest.mark.parametrize("role", CALLER_ROLES)
@pytest.mark.parametrize("path_suffix", ["", "/thumbnail"])
def test_only_members_download(
    client: TestClient, manager: User, project: Project, role: Role | None, path_suffix: str
) -> None:
    upload = Upload(client, manager, project, create_image("JPEG"), name="trench.jpg")
    upload.send_all()
    generate_thumbnail(upload.file_id)
    headers = get_auth_headers(create_caller(project, role))

    response = client.get(upload.url + path_suffix, headers=headers)

    assert response.status_code == (200 if role else 403)


@pytest.mark.parametrize("role", CALLER_ROLES)
def test_only_uploader_sends_chunks(upload: Upload, project: Project, role: Role | None) -> None:
    upload.headers = get_auth_headers(create_caller(project, role))

    assert upload.send_chunk().status_code == 403


def test_every_file_route_requires_authentication(upload: Upload) -> None:
    upload.headers = {}

    responses = [
        upload.start(),
        upload.send_chunk(),
        upload.download(),
        upload.download_thumbnail(),
    ]

    assert {response.status_code for response in responses} == {401}


def test_removed_member_cannot_continue_upload(upload: Upload, manager: User) -> None:
    with open_transaction() as session:
        session.execute(delete(Membership).where(Membership.user_id == manager.id))

    assert upload.send_chunk().json()["code"] == "membership_required"


def test_file_id_cannot_move_to_another_project(upload: Upload, manager: User) -> None:
    upload.body["projectId"] = str(create_project(manager).id)

    assert upload.start().json()["code"] == "file_conflict"


def test_file_id_of_another_users_document_is_reserved(
    client: TestClient, manager: User, project: Project
) -> None:
    upload = Upload(client, create_member(project, Role.FIELD), project)
    upload.create_document()

    upload.headers = get_auth_headers(manager)

    assert upload.start().json()["code"] == "file_conflict"
