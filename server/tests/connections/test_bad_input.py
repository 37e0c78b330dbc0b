from uuid import UUID

import pytest

from dev.platforms.settings import WEBHOOK_SECRET


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("/oauth/strava/callback", 302),
        ("/oauth/strava/callback?state=%00&code=1", 422),
        ("/oauth/polar/callback", 422),
        (f"/calendar/{UUID(int=0)}/%00%ff.ics", 404),
        ("/webhooks/strava/%00%ff?hub.challenge=a", 401),
    ],
)
def test_malformed_address_causes_no_server_error(client, path, expected_status):
    assert client.get(path, follow_redirects=False).status_code == expected_status


@pytest.mark.parametrize("ticket", ['"\\u0000"', '"\\ud800"', "null", f'"{"a" * 2001}"'], ids=len)
def test_malformed_ticket_is_refused(rider, ticket):
    headers = {"Content-Type": "application/json"}

    response = rider.post("/connections/strava", content=f'{{"ticket": {ticket}}}', headers=headers)

    assert response.status_code == 422


@pytest.mark.parametrize(
    "fields", [{"startTimeInSeconds": 10**20}, {"activityName": "\x00"}, {"callbackURL": None}]
)
def test_malformed_garmin_file_is_refused(client, garmin, connect_rider, webhooks, fields):
    connect_rider(garmin)
    garmin.add_ride()
    [(path, body)] = webhooks
    body["activityFiles"][0].update(fields)

    assert client.post(path, json=body).status_code == 422


def test_garmin_webhook_of_another_kind_is_acknowledged(client):
    response = client.post(f"/webhooks/garmin/{WEBHOOK_SECRET}", json={"sleeps": [{"userId": "1"}]})

    assert response.status_code == 200


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("POST", "/sync")])
def test_platform_that_is_not_connected_is_not_found(rider, method, suffix):
    assert rider.request(method, f"/connections/wahoo{suffix}").json()["code"] == "not_connected"
