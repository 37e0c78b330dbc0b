from dataclasses import replace

import pytest
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry


@pytest.fixture
def disconnect_redis(app, services, tmp_path):
    def disconnect_redis():
        redis = Redis(unix_socket_path=str(tmp_path / "absent"), retry=Retry(NoBackoff(), 0))
        app.state.services = replace(services, redis=redis)

    return disconnect_redis


def test_health_is_200_when_both_servers_answer(client):
    assert client.get("/health").status_code == 200


def test_health_is_503_without_redis(client, disconnect_redis):
    disconnect_redis()

    assert client.get("/health").status_code == 503


def test_write_succeeds_without_redis(rider, disconnect_redis):
    disconnect_redis()

    assert rider.put("/me", json={"ftpW": 260}).status_code == 200


def test_unknown_route_has_the_error_format(client):
    assert client.get("/absent").json() == {"code": "not_found", "message": "Not Found"}


def test_malformed_json_is_a_validation_error(rider):
    response = rider.put("/me", content="{", headers={"Content-Type": "application/json"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


def test_oversized_body_is_refused_with_the_limit(rider):
    response = rider.put("/me", json={"name": "x" * 2_000_000})

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


def test_response_has_a_request_id(client):
    assert len(client.get("/health").headers["X-Request-Id"]) == 32
