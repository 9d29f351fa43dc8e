"""The session shares one database. Each test creates its own users and projects in it."""

import os
from collections.abc import Iterator
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from fastapi import FastAPI
from fastapi.testclient import TestClient
from redis import Redis

from tests.databases import create_temporary_database
from trenchline.database import get_engine

pytest_plugins = ["tests.mail.mailbox", "tests.device_fixtures"]

SERVER_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture(scope="session", autouse=True)
def environment(tmp_path_factory: pytest.TempPathFactory) -> Iterator[None]:
    redis_url = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
    redis_key_prefix = f"trenchline_test_{uuid4().hex}"
    with create_temporary_database("trenchline_test") as database_url:
        os.environ.update(
            DATABASE_URL=database_url,
            REDIS_URL=redis_url,
            REDIS_KEY_PREFIX=redis_key_prefix,
            SECRET_KEY=uuid4().hex,
            FILES_DIRECTORY=str(tmp_path_factory.mktemp("files")),
            PUBLIC_URL="http://testserver",
        )
        command.upgrade(Config(toml_file=SERVER_DIRECTORY / "pyproject.toml"), "head")
        yield
        get_engine().dispose()
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{redis_key_prefix}*"):
            redis.delete(key)


@pytest.fixture(scope="session")
def app(environment: None) -> FastAPI:
    # Importing the module reads the settings, which `environment` provides.
    from trenchline.main import app

    return app


@pytest.fixture(scope="session")
def client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as client:
        yield client
