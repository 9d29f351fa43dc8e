import pytest
from fastapi.testclient import TestClient

from tests.factories import create_user, get_auth_headers
from trenchline.settings import get_settings


def test_config_has_no_default_tile_source(client: TestClient) -> None:
    config = client.get("/config", headers=get_auth_headers(create_user())).json()

    assert config["tileSource"] is None


def test_config_has_configured_tile_source(
    client: TestClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    url_template = "https://tiles.example.com/{z}/{x}/{y}.png"
    monkeypatch.setattr(get_settings(), "tile_url_template", url_template)

    config = client.get("/config", headers=get_auth_headers(create_user())).json()

    assert config["tileSource"]["urlTemplate"] == url_template


def test_config_requires_authentication(client: TestClient) -> None:
    assert client.get("/config").status_code == 401
