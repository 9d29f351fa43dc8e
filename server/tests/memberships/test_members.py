import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.factories import (
    create_member,
    create_membership,
    create_project,
    create_user,
    get_auth_headers,
)
from tests.mail.mailbox import Mailbox
from trenchline.memberships.models import Membership, MembershipState, Role
from trenchline.projects.models import Project
from trenchline.users.models import User

ERROR_CODES_BY_ROLE = [
    (Role.FIELD, "permission_denied"),
    (Role.VIEWER, "permission_denied"),
    (None, "membership_required"),
]


@pytest.fixture
def manager() -> User:
    return create_user()


@pytest.fixture
def project(manager: User) -> Project:
    return create_project(manager)


@pytest.fixture
def invitation(project: Project) -> Membership:
    invitee = create_user(first_signed_in_at=None)
    return create_membership(project, invitee, Role.FIELD, MembershipState.INVITED)


def list_members(client: TestClient, user: User, project: Project) -> Response:
    return client.get(f"/projects/{project.id}/members", headers=get_auth_headers(user))


def post_resend(
    client: TestClient, user: User, project: Project, membership: Membership
) -> Response:
    url = f"/projects/{project.id}/members/{membership.id}/resend"
    return client.post(url, headers=get_auth_headers(user))


def test_list_shows_who_has_synced(client: TestClient, manager: User, project: Project) -> None:
    worker = create_member(project, Role.FIELD)
    client.get(f"/projects/{project.id}/sync?since=0", headers=get_auth_headers(worker))

    members = list_members(client, manager, project).json()

    has_synced = {member["email"]: member["lastSyncedAt"] is not None for member in members}
    assert has_synced == {manager.email: False, worker.email: True}


@pytest.mark.parametrize(("role", "expected_code"), ERROR_CODES_BY_ROLE)
def test_only_managers_list_members(
    client: TestClient, project: Project, role: Role | None, expected_code: str
) -> None:
    user = create_member(project, role) if role else create_user()

    assert list_members(client, user, project).json()["code"] == expected_code


@pytest.mark.parametrize(("role", "expected_code"), ERROR_CODES_BY_ROLE)
def test_only_managers_resend(
    client: TestClient,
    project: Project,
    invitation: Membership,
    role: Role | None,
    expected_code: str,
) -> None:
    user = create_member(project, role) if role else create_user()

    assert post_resend(client, user, project, invitation).json()["code"] == expected_code


def test_resend_sends_invitation(
    client: TestClient, mailbox: Mailbox, manager: User, project: Project, invitation: Membership
) -> None:
    post_resend(client, manager, project, invitation)

    [message] = mailbox.deliver_messages(invitation.email)
    assert message["Subject"] == "Invitation to “Pipe Lane” on Trenchline"


def test_resend_is_rate_limited(
    client: TestClient, manager: User, project: Project, invitation: Membership
) -> None:
    statuses = [post_resend(client, manager, project, invitation).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_resend_rejects_membership_of_another_project(
    client: TestClient, manager: User, invitation: Membership
) -> None:
    assert post_resend(client, manager, create_project(manager), invitation).status_code == 404
