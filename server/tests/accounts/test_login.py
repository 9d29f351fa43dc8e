import unicodedata
from datetime import timedelta

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from tests.accounts.factories import (
    PASSWORD,
    create_user_with_password,
    get_bearer_headers,
    post_login,
)
from tests.factories import create_email, create_user
from trenchline.accounts import rate_limits
from trenchline.clock import get_current_time


def exhaust_login_attempts(client: TestClient, email: str) -> None:
    for _ in range(10):
        post_login(client, email, "incorrect")


def test_login_returns_usable_access_token(client: TestClient) -> None:
    user = create_user_with_password()

    tokens = post_login(client, user.email).json()

    assert client.get("/me", headers=get_bearer_headers(tokens)).json()["id"] == str(user.id)


def test_email_matches_regardless_of_case_and_spaces(client: TestClient) -> None:
    user = create_user_with_password()

    assert post_login(client, f"  {user.email.upper()} ").status_code == 200


def test_password_matches_regardless_of_unicode_composition(client: TestClient) -> None:
    user = create_user_with_password("Grüße vom Graben")

    response = post_login(client, user.email, unicodedata.normalize("NFD", "Grüße vom Graben"))

    assert response.status_code == 200


def test_password_is_compared_beyond_72_bytes(client: TestClient) -> None:
    user = create_user_with_password("a" * 72 + "1")

    assert post_login(client, user.email, "a" * 72 + "2").status_code == 401


def test_wrong_password_is_rejected(client: TestClient) -> None:
    response = post_login(client, create_user_with_password().email, "incorrect")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


def test_unknown_email_gets_same_response_as_wrong_password(client: TestClient) -> None:
    expected = post_login(client, create_user_with_password().email, "incorrect")

    assert post_login(client, create_email()).content == expected.content


def test_account_without_password_cannot_log_in(client: TestClient) -> None:
    assert post_login(client, create_user().email, "").status_code == 401


@pytest.mark.parametrize("password", ["a" * 257, "nul\x00"])
def test_invalid_password_value_names_field(client: TestClient, password: str) -> None:
    response = post_login(client, create_email(), password)

    assert response.status_code == 422
    assert "password" in response.json()["message"]


def test_repeated_failures_are_rate_limited(client: TestClient) -> None:
    user = create_user_with_password()
    exhaust_login_attempts(client, user.email)

    response = post_login(client, user.email, PASSWORD)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_rate_limit_ends_with_its_window(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    user = create_user_with_password()
    exhaust_login_attempts(client, user.email)
    window_end = get_current_time() + rate_limits.WINDOW_DURATION + timedelta(seconds=1)
    monkeypatch.setattr(rate_limits, "get_current_time", lambda: window_end)

    assert post_login(client, user.email).status_code == 200


def test_successful_logins_are_not_rate_limited(client: TestClient) -> None:
    user = create_user_with_password()

    assert {post_login(client, user.email).status_code for _ in range(60)} == {200}


def test_failures_do_not_lock_out_other_user_at_same_address(client: TestClient) -> None:
    exhaust_login_attempts(client, create_user_with_password().email)

    assert post_login(client, create_user_with_password().email).status_code == 200


def test_failures_do_not_lock_out_same_user_at_other_address(
    app: FastAPI, client: TestClient
) -> None:
    user = create_user_with_password()
    exhaust_login_attempts(TestClient(app, client=("192.0.2.1", 50000)), user.email)

    assert post_login(client, user.email).status_code == 200


def test_email_of_intranet_domain_is_accepted(client: TestClient) -> None:
    user = create_user_with_password(email="site.office@stadtwerke.local")

    assert post_login(client, user.email).status_code == 200
