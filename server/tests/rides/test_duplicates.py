from datetime import datetime
from itertools import permutations

import pytest

from leadout.accounts.users import lock_user
from leadout.core.context import open_context
from leadout.rides.activity import Activity, RecordingInput
from leadout.rides.models import RideSource
from leadout.rides.recordings import count_rides_only_from
from leadout.workflows.ingest_ride import ingest_ride
from leadout.workflows.remove_rides import remove_recordings
from tests.support.rides import THIS_MORNING, list_rides, post_ride, update_ride


@pytest.fixture
def call_as_rider(services, rider):
    def call_as_rider(function, *args):
        with open_context(services) as context:
            return function(context, lock_user(context, rider.user_id), *args)

    return call_as_rider


def build_strava_input(start_at=THIS_MORNING, **fields):
    activity = Activity(
        datetime.fromisoformat(start_at), time_s=range(600), power_w=[300] * 600, **fields
    )
    return RecordingInput(RideSource.STRAVA, start_at, activity)


def test_same_external_id_is_stored_once(rider):
    post_ride(rider, power=200, externalId="session-1")
    post_ride(rider, power=200, externalId="session-1")

    [ride] = list_rides(rider)
    assert len(ride["recordings"]) == 1


@pytest.mark.parametrize(("second_start", "ride_count"), [("06:02:00", 1), ("06:02:01", 2)])
def test_recordings_within_two_minutes_are_one_ride(rider, second_start, ride_count):
    post_ride(rider, "2027-04-12T06:00:00Z")
    post_ride(rider, f"2027-04-12T{second_start}Z")

    assert len(list_rides(rider)) == ride_count


@pytest.mark.parametrize("step", [1, -1], ids=["best first", "best last"])
@pytest.mark.parametrize(
    "recordings",
    [
        pytest.param([{"duration_s": 600, "power": 200}, {"heart_rate": 140}], id="power over HR"),
        pytest.param([{"duration_s": 600, "heart_rate": 140}, {}], id="HR over nothing"),
        pytest.param([{"duration_s": 600}, {"duration_s": 500}], id="longer over shorter"),
    ],
)
def test_best_recording_wins(rider, recordings, step):
    for recording in recordings[::step]:
        post_ride(rider, **recording)

    assert [ride["durationS"] for ride in list_rides(rider)] == [600]


@pytest.mark.parametrize("minutes", list(permutations([0, 2, 4])))
def test_chain_of_duplicates_is_one_ride_in_any_order(rider, minutes):
    for minute in minutes:
        post_ride(rider, f"2027-04-12T06:0{minute}:00Z", duration_s=600 + minute)

    [ride] = list_rides(rider)
    assert (ride["durationS"], len(ride["recordings"])) == (604, 3)


def test_rating_carries_over_to_a_better_recording(rider):
    update_ride(rider, post_ride(rider, heart_rate=140), rpe=6)

    assert post_ride(rider, power=200)["rpe"] == 6


def test_duplicate_counts_once_in_fitness(rider):
    post_ride(rider, heart_rate=144)
    post_ride(rider, power=250)

    assert rider.get("/fitness").json()["history"][-1]["load"] == 100


def test_two_riders_rides_are_never_duplicates(rider, create_rider):
    ride = post_ride(rider, externalId="same")

    assert post_ride(create_rider(), externalId="same")["id"] != ride["id"]


def test_measured_heart_rate_outranks_estimated_power(rider, call_as_rider):
    call_as_rider(ingest_ride, build_strava_input(is_power_estimated=True))

    assert post_ride(rider, heart_rate=144)["loadSource"] == "hr"


def test_removing_a_source_falls_back_to_the_other_recording(rider, call_as_rider):
    post_ride(rider, heart_rate=144)
    call_as_rider(ingest_ride, build_strava_input())

    call_as_rider(remove_recordings, RideSource.STRAVA)

    [ride] = list_rides(rider)
    assert (ride["source"], ride["load"], ride["personalBests"]) == ("player", 81, [])


def test_removing_the_only_recording_deletes_the_ride(rider, call_as_rider):
    call_as_rider(ingest_ride, build_strava_input())

    call_as_rider(remove_recordings, RideSource.STRAVA, THIS_MORNING)

    assert list_rides(rider) == []


def test_ride_with_another_source_is_not_counted_as_only_from_one(rider, call_as_rider):
    post_ride(rider)
    call_as_rider(ingest_ride, build_strava_input())
    call_as_rider(ingest_ride, build_strava_input("2027-04-10T06:00:00Z"))

    assert call_as_rider(count_rides_only_from, RideSource.STRAVA) == 1
