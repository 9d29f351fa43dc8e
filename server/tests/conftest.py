"""The session shares one database. Each test creates its own users and projects in it."""

from collections.abc import Iterator

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from tests.environment import create_temporary_environment
from trenchline.accounts.passwords import password_context

MIN_BCRYPT_ROUNDS = 4

pytest_plugins = ["tests.mail.mailbox", "tests.device_fixtures"]


@pytest.fixture(scope="session", autouse=True)
def environment() -> Iterator[None]:
    with create_temporary_environment():
        yield


@pytest.fixture(scope="session", autouse=True)
def fast_password_hashing() -> None:
    password_context.update(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS)


@pytest.fixture(scope="session")
def app(environment: None) -> FastAPI:
    # Importing the module reads the settings, which `environment` provides.
    from trenchline.main import app

    return app


@pytest.fixture(scope="session")
def client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as client:
        yield client
