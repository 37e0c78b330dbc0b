import pytest
from starlette.websockets import WebSocketDisconnect


@pytest.fixture
def websocket(rider):
    with rider.websocket_connect("/updates") as websocket:
        websocket.send_json({"token": rider.token})
        websocket.receive_json()
        yield websocket


def test_profile_change_reaches_the_websocket(rider, websocket):
    rider.put("/me", json={"name": "Sam"})

    assert websocket.receive_json() == {"topics": ["me"]}


def test_websocket_closes_instead_of_updating_after_sign_out(rider, sign_in, websocket):
    rider.post("/auth/sign-out")
    sign_in(rider.email).put("/me", json={"name": "Sam"})

    with pytest.raises(WebSocketDisconnect):
        websocket.receive_json()


def test_invalid_token_closes_the_websocket(client):
    with client.websocket_connect("/updates") as websocket:
        websocket.send_json({"token": "invalid"})

        assert websocket.receive()["code"] == 1008
