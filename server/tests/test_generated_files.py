from alembic import command
from alembic.config import Config

from tests.environment import SERVER_DIRECTORY
from trenchline.api import render_openapi


def test_openapi_file_matches_routes() -> None:
    committed = (SERVER_DIRECTORY / "openapi.json").read_text()

    assert committed == render_openapi(), "Run `trenchline openapi > openapi.json`."


def test_migrations_match_models() -> None:
    command.check(Config(toml_file=SERVER_DIRECTORY / "pyproject.toml"))
