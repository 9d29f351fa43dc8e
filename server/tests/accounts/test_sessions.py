from concurrent.futures import ThreadPoolExecutor
from typing import Any

import pytest
from fastapi.testclient import TestClient

from tests.accounts.factories import (
    create_user_with_password,
    get_bearer_headers,
    post_login,
    post_refresh,
)
from trenchline.accounts import sessions, tasks
from trenchline.clock import get_current_time

Tokens = dict[str, Any]


@pytest.fixture
def tokens(client: TestClient) -> Tokens:
    return post_login(client, create_user_with_password().email).json()


def test_refresh_returns_usable_access_token(client: TestClient, tokens: Tokens) -> None:
    renewed_tokens = post_refresh(client, tokens).json()

    assert client.get("/me", headers=get_bearer_headers(renewed_tokens)).status_code == 200


def test_refresh_token_survives_lost_responses(client: TestClient, tokens: Tokens) -> None:
    assert [post_refresh(client, tokens).status_code for _ in range(3)] == [200, 200, 200]


def test_concurrent_refreshes_return_usable_tokens(client: TestClient, tokens: Tokens) -> None:
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: post_refresh(client, tokens), range(5)))

    assert {post_refresh(client, response.json()).status_code for response in responses} == {200}


def test_refresh_token_is_invalid_once_successor_is_used(
    client: TestClient, tokens: Tokens
) -> None:
    post_refresh(client, post_refresh(client, tokens).json())

    assert post_refresh(client, tokens).json()["code"] == "session_expired"


def test_idle_session_expires(
    client: TestClient, tokens: Tokens, monkeypatch: pytest.MonkeyPatch
) -> None:
    expires_at = get_current_time() + sessions.SESSION_IDLE_LIFETIME
    monkeypatch.setattr(sessions, "get_current_time", lambda: expires_at)

    assert post_refresh(client, tokens).json()["code"] == "session_expired"


def test_logout_revokes_refresh_token(client: TestClient, tokens: Tokens) -> None:
    client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert post_refresh(client, tokens).status_code == 401


def test_logout_keeps_session_of_other_device(client: TestClient, tokens: Tokens) -> None:
    other_tokens = post_login(client, tokens["user"]["email"]).json()

    client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})

    assert post_refresh(client, other_tokens).status_code == 200


def test_access_token_is_not_a_refresh_token(client: TestClient, tokens: Tokens) -> None:
    assert post_refresh(client, {"refreshToken": tokens["accessToken"]}).status_code == 401


def test_refresh_token_is_not_an_access_token(client: TestClient, tokens: Tokens) -> None:
    headers = get_bearer_headers({"accessToken": tokens["refreshToken"]})

    assert client.get("/me", headers=headers).status_code == 401


def test_cleanup_keeps_unexpired_session(client: TestClient, tokens: Tokens) -> None:
    tasks.delete_expired_rows()

    assert post_refresh(client, tokens).status_code == 200
