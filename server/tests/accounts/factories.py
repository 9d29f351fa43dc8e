from datetime import timedelta
from typing import Any

from httpx2 import Client, Response

from tests.factories import create_user
from trenchline.accounts.magic_links import create_magic_link
from trenchline.accounts.passwords import hash_password
from trenchline.database import open_transaction
from trenchline.users.models import User

PASSWORD = "correct horse battery"


def create_user_with_password(password: str = PASSWORD, **overrides: Any) -> User:
    return create_user(password_hash=hash_password(password), **overrides)


def create_magic_code(user: User, lifetime: timedelta = timedelta(minutes=5)) -> str:
    with open_transaction() as session:
        return create_magic_link(session, user, user.language, lifetime).rpartition("code=")[2]


def post_login(client: Client, email: str, password: str = PASSWORD) -> Response:
    return client.post("/auth/login", json={"email": email, "password": password})


def post_refresh(client: Client, tokens: dict[str, Any]) -> Response:
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def post_magic_code(client: Client, code: str) -> Response:
    return client.post("/auth/magic/verify", json={"code": code})


def get_bearer_headers(tokens: dict[str, Any]) -> dict[str, str]:
    return {"Authorization": f"Bearer {tokens['accessToken']}"}
