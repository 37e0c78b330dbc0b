import pytest
from pytest import approx

from tests.support.plans import TUESDAY, create_plan, get_workout_on, ride_workout
from tests.support.rides import (
    THIS_MORNING,
    build_ride_body,
    list_rides,
    post_ride,
    update_ride,
)

MANUAL_RIDE = {"startAt": THIS_MORNING, "durationS": 3600, "distanceM": 28000, "rpe": 4}


def test_pages_list_every_ride_once_newest_first(rider):
    for day in (3, 1, 2):
        post_ride(rider, f"2027-04-0{day}T06:00:00+02:00")

    first_page = rider.get("/rides?limit=2").json()
    last_page = rider.get(f"/rides?limit=2&cursor={first_page['nextCursor']}").json()

    dates = [ride["date"] for ride in first_page["items"] + last_page["items"]]
    assert dates == ["2027-04-03", "2027-04-02", "2027-04-01"]
    assert last_page["nextCursor"] is None


def test_date_is_local_to_the_rider(create_rider):
    ride = post_ride(create_rider(timeZone="America/Los_Angeles"), "2027-04-12T02:00:00Z")

    assert (ride["date"], ride["localStartAt"]) == ("2027-04-11", "2027-04-11T19:00:00-07:00")


def test_ride_keeps_its_date_after_a_change_of_time_zone(rider):
    ride = post_ride(rider, "2027-04-12T02:00:00Z")

    rider.put("/me", json={"timeZone": "America/Los_Angeles"})

    assert update_ride(rider, ride, rpe=5)["date"] == "2027-04-12"


def test_riders_name_outlives_a_better_recording(rider):
    update_ride(rider, post_ride(rider), name="Café loop")

    assert post_ride(rider, power=200, name="Endurance")["name"] == "Café loop"


def test_update_leaves_omitted_fields_unchanged(rider):
    ride = update_ride(rider, post_ride(rider, power=200), rpe=5, isPowerExcluded=True)

    ride = update_ride(rider, ride, name="Commute")

    assert (ride["rpe"], ride["isPowerExcluded"]) == (5, True)


def test_deleted_ride_is_gone(rider):
    rider.delete(f"/rides/{post_ride(rider)['id']}")

    assert list_rides(rider) == []


def test_manual_ride_is_scored_by_its_rating(rider):
    ride = rider.post("/rides/manual", json=MANUAL_RIDE).json()

    assert (ride["source"], ride["distanceM"], ride["load"]) == ("manual", 28000, approx(52.8))


def test_moving_a_manual_ride_moves_its_load(rider):
    ride = rider.post("/rides/manual", json=MANUAL_RIDE | {"startAt": "2027-04-11T06:00Z"}).json()

    rider.put(f"/rides/{ride['id']}", json=MANUAL_RIDE)

    *_, yesterday, today = rider.get("/fitness").json()["history"]
    assert (yesterday["load"], today["load"]) == (0, approx(52.8))


def test_manual_ride_at_the_start_of_another_is_a_conflict(rider):
    post_ride(rider)

    assert rider.post("/rides/manual", json=MANUAL_RIDE).json()["code"] == "ride_exists"


def test_manual_ride_dated_tomorrow_is_refused(rider):
    response = rider.post("/rides/manual", json=MANUAL_RIDE | {"startAt": "2027-04-13T06:00Z"})

    assert response.json()["code"] == "invalid_start"


def test_recorded_ride_cannot_be_replaced(rider):
    ride = post_ride(rider, power=200)

    assert rider.put(f"/rides/{ride['id']}", json=MANUAL_RIDE).status_code == 409


@pytest.mark.parametrize(
    "fields",
    [
        {"durationS": 0},
        {"durationS": 10**9},
        {"startAt": "2027-04-12T06:00:00"},
        {"startAt": "0001-01-01T00:00:00+14:00"},
        {"startAt": "2028-01-01T00:00:00Z"},
        {"source": "strava"},
        {"externalId": ""},
        {"samples": {"power": ["high"]}},
    ],
    ids=str,
)
def test_invalid_ride_is_refused(rider, fields):
    assert rider.post("/rides", json=build_ride_body(**fields)).status_code == 422


@pytest.mark.parametrize("rpe", [0, 11, 5.5])
def test_rating_outside_the_scale_is_refused(rider, rpe):
    ride = post_ride(rider)

    assert rider.patch(f"/rides/{ride['id']}", json={"rpe": rpe}).status_code == 422


def test_linked_ride_names_its_workout(rider, clock):
    create_plan(rider)
    clock.advance_time(days=TUESDAY)
    workout = get_workout_on(rider, TUESDAY)

    assert ride_workout(rider, workout)["workoutName"] == workout["name"]
