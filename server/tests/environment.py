import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from alembic import command
from alembic.config import Config
from redis import Redis

from tests.databases import create_temporary_database
from trenchline.database import get_engine

SERVER_DIRECTORY = Path(__file__).parent.parent


@contextmanager
def create_temporary_environment() -> Iterator[None]:
    """Point the settings at a migrated database, Redis prefix and directory of their own."""
    redis_url = os.environ.get("REDIS_URL", "redis://localhost:6379/0")
    redis_key_prefix = f"trenchline_test_{uuid4().hex}"
    with (
        create_temporary_database("trenchline_test") as database_url,
        TemporaryDirectory(prefix="trenchline-files-") as files_directory,
    ):
        os.environ.update(
            DATABASE_URL=database_url,
            REDIS_URL=redis_url,
            REDIS_KEY_PREFIX=redis_key_prefix,
            SECRET_KEY=uuid4().hex,
            FILES_DIRECTORY=files_directory,
            PUBLIC_URL="http://testserver",
        )
        command.upgrade(Config(toml_file=SERVER_DIRECTORY / "pyproject.toml"), "head")
        try:
            yield
        finally:
            get_engine().dispose()
            with Redis.from_url(redis_url) as redis:
                for key in redis.scan_iter(f"{redis_key_prefix}*"):
                    redis.delete(key)
