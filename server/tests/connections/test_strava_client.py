from datetime import UTC, datetime

import httpx2
import pytest

from dev.platforms import strava as strava_stand_in
from leadout.connections.platforms.strava import StravaClient
from tests.support.rides import list_rides


def override_activity_fields(monkeypatch, fields):
    describe_activity = strava_stand_in.describe_activity
    monkeypatch.setattr(
        strava_stand_in, "describe_activity", lambda *args: describe_activity(*args) | fields
    )


@pytest.mark.parametrize(("usage", "expected_s"), [("101,400", 600), ("12,1000", 6900)])
def test_pause_lasts_until_the_exhausted_limit_resets(usage, expected_s):
    headers = httpx2.Headers({"X-ReadRateLimit-Limit": "100,1000", "X-ReadRateLimit-Usage": usage})
    now = datetime(2027, 4, 12, 22, 5, tzinfo=UTC)

    assert StravaClient.read_retry_after_s(headers, now) == expected_s


@pytest.mark.parametrize("fields", [{"device_watts": False}, {"sport_type": "EBikeRide"}])
def test_estimated_and_e_bike_power_set_no_personal_best(
    rider, strava, connect_rider, monkeypatch, fields
):
    override_activity_fields(monkeypatch, fields)
    strava.add_ride()

    connect_rider(strava)

    assert len(list_rides(rider)) == 1
    assert rider.get("/personal-bests").json()["items"] == []


def test_ride_with_power_keeps_its_recorded_stops(rider, strava, connect_rider, monkeypatch):
    override_activity_fields(monkeypatch, {"moving_time": 600})
    strava.add_ride(duration_s=900)

    connect_rider(strava)

    assert list_rides(rider)[0]["durationS"] == pytest.approx(900, abs=2)


def test_manual_ride_is_imported_without_samples(rider, strava, connect_rider):
    ride_id = strava.add_ride(duration_s=1800)
    strava.account.activities[ride_id].streams.clear()

    connect_rider(strava)

    [ride] = list_rides(rider)
    assert (ride["durationS"], ride["avgPower"]) == (1800, None)
