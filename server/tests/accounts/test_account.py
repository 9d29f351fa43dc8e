from typing import Any

import pytest
from fastapi.testclient import TestClient
from httpx2 import Response

from tests.accounts.factories import (
    PASSWORD,
    create_magic_code,
    create_user_with_password,
    get_bearer_headers,
    post_login,
    post_magic_code,
    post_refresh,
)
from tests.factories import create_project, create_user, get_auth_headers
from trenchline.accounts import service, sessions
from trenchline.clock import get_current_time
from trenchline.users.models import User

NEW_PASSWORD = "a different password"


@pytest.fixture
def user() -> User:
    return create_user_with_password()


def put_password(
    client: TestClient, tokens: dict[str, Any], current: str | None, new: str = NEW_PASSWORD
) -> Response:
    body = {"currentPassword": current, "newPassword": new}
    return client.put("/me/password", json=body, headers=get_bearer_headers(tokens))


def test_display_name_reaches_project_members(client: TestClient, user: User) -> None:
    project = create_project(user)
    headers = get_auth_headers(user)

    client.patch("/me", json={"displayName": " Kim Öztürk "}, headers=headers)

    page = client.get(f"/projects/{project.id}/sync?since=0", headers=headers).json()
    assert [row["displayName"] for row in page["changes"]["users"]] == ["Kim Öztürk"]


def test_blank_display_name_is_rejected(client: TestClient, user: User) -> None:
    response = client.patch("/me", json={"displayName": "  "}, headers=get_auth_headers(user))

    assert response.status_code == 422


def test_changed_password_replaces_old_one(client: TestClient, user: User) -> None:
    put_password(client, post_login(client, user.email).json(), PASSWORD)

    assert post_login(client, user.email, NEW_PASSWORD).status_code == 200
    assert post_login(client, user.email, PASSWORD).status_code == 401


@pytest.mark.parametrize("current_password", [None, "incorrect"])
def test_password_change_requires_current_password(
    client: TestClient, user: User, current_password: str | None
) -> None:
    response = put_password(client, post_login(client, user.email).json(), current_password)

    assert (response.status_code, response.json()["code"]) == (400, "wrong_password")


def test_short_password_is_rejected(client: TestClient, user: User) -> None:
    response = put_password(client, post_login(client, user.email).json(), PASSWORD, "short")

    assert response.status_code == 422


def test_password_change_revokes_other_sessions(client: TestClient, user: User) -> None:
    other_tokens = post_login(client, user.email).json()

    put_password(client, post_login(client, user.email).json(), PASSWORD)

    assert post_refresh(client, other_tokens).status_code == 401


def test_password_change_keeps_calling_session(client: TestClient, user: User) -> None:
    tokens = post_login(client, user.email).json()

    put_password(client, tokens, PASSWORD)

    assert post_refresh(client, tokens).status_code == 200


def test_password_change_revokes_unused_magic_links(client: TestClient, user: User) -> None:
    code = create_magic_code(user)

    put_password(client, post_login(client, user.email).json(), PASSWORD)

    assert post_magic_code(client, code).status_code == 401


def test_revoked_session_cannot_change_password(client: TestClient, user: User) -> None:
    tokens = post_magic_code(client, create_magic_code(user)).json()
    client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert put_password(client, tokens, None).status_code == 401


def test_magic_link_session_resets_forgotten_password(client: TestClient, user: User) -> None:
    put_password(client, post_magic_code(client, create_magic_code(user)).json(), None)

    assert post_login(client, user.email, NEW_PASSWORD).status_code == 200


def test_password_reset_right_expires(
    client: TestClient, user: User, monkeypatch: pytest.MonkeyPatch
) -> None:
    tokens = post_magic_code(client, create_magic_code(user)).json()
    expires_at = get_current_time() + sessions.PASSWORD_RESET_LIFETIME
    monkeypatch.setattr(service, "get_current_time", lambda: expires_at)

    assert put_password(client, tokens, None).json()["code"] == "wrong_password"


def test_first_password_needs_no_current_password(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    tokens = post_magic_code(client, create_magic_code(create_user())).json()
    expires_at = get_current_time() + sessions.PASSWORD_RESET_LIFETIME
    monkeypatch.setattr(service, "get_current_time", lambda: expires_at)

    assert put_password(client, tokens, None).json()["hasPassword"] is True
