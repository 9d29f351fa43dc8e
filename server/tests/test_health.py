from fastapi.testclient import TestClient


def test_health_is_ok_with_reachable_database(client: TestClient) -> None:
    assert client.get("/health").json() == {"status": "ok"}
