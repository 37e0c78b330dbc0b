from uuid import uuid4

import pytest

from tests.support.plans import (
    MONDAY,
    SATURDAY,
    THURSDAY,
    TUESDAY,
    apply_change,
    apply_workout_edit,
    build_availability,
    create_plan,
    format_day,
    get_workout_on,
    list_workouts,
    post_workout_edit,
    reload_workout,
    ride_workout,
    upload_power,
)
from tests.support.responses import list_items, read_error, read_json

COMMUTE_POWER_W = [120] * 900


@pytest.fixture
def workout(rider, clock):
    create_plan(rider)
    clock.advance_time(days=1)
    return get_workout_on(rider, TUESDAY)


def test_ride_as_prescribed_completes_the_workout(rider, workout):
    ride = ride_workout(rider, workout)

    assert ride["workoutId"] == workout["id"]
    assert reload_workout(rider, workout)["status"] == "done"


def test_short_commute_does_not_complete_the_workout(rider, workout):
    upload_power(rider, workout["date"], COMMUTE_POWER_W)

    assert reload_workout(rider, workout) == workout


def test_ride_from_the_player_completes_the_workout_that_it_ran(rider, workout):
    thursday = get_workout_on(rider, THURSDAY)

    upload_power(rider, workout["date"], [180] * 3600, workoutId=thursday["id"])

    assert reload_workout(rider, thursday)["status"] == "done"


def test_false_start_in_the_player_leaves_the_workout_open(rider, workout):
    upload_power(rider, workout["date"], [180] * 83, workoutId=workout["id"])

    assert reload_workout(rider, workout) == workout


@pytest.mark.parametrize(("minute_count", "expected_status"), [(2, "moved"), (9, "done")])
def test_ramp_in_the_player_counts_once_it_can_give_an_ftp(
    premium_rider, minute_count, expected_status
):
    create_plan(premium_rider)
    ramp = next(each for each in list_workouts(premium_rider) if each["testKind"] == "ramp")
    apply_workout_edit(premium_rider, ramp, "move", date=format_day(MONDAY))
    power_w = [145 + 15 * minute for minute in range(minute_count) for _ in range(60)]

    upload_power(premium_rider, format_day(MONDAY), power_w, workoutId=ramp["id"])

    assert reload_workout(premium_rider, ramp)["status"] == expected_status


def test_ride_of_a_workout_that_no_longer_exists_is_stored(rider, workout):
    ride = upload_power(rider, workout["date"], COMMUTE_POWER_W, workoutId=str(uuid4()))

    assert ride["workoutId"] is None


def test_manual_link_survives_a_rating(rider, workout):
    ride = upload_power(rider, workout["date"], COMMUTE_POWER_W)
    rider.put(f"/rides/{ride['id']}/workout", json={"workoutId": workout["id"]})

    rider.patch(f"/rides/{ride['id']}", json={"rpe": 2})

    assert reload_workout(rider, workout)["rideId"] == ride["id"]


def test_manual_unlink_survives_a_rating(rider, workout):
    ride = ride_workout(rider, workout)
    rider.delete(f"/rides/{ride['id']}/workout")

    rider.patch(f"/rides/{ride['id']}", json={"rpe": 6})

    assert reload_workout(rider, workout) == workout


def test_linking_another_workout_reopens_the_first(rider, workout):
    ride = ride_workout(rider, workout)
    candidate = list_items(rider, f"/rides/{ride['id']}/workout-candidates")[0]

    rider.put(f"/rides/{ride['id']}/workout", json={"workoutId": candidate["id"]})

    assert reload_workout(rider, workout) == workout


def test_done_workout_takes_no_second_ride(rider, workout):
    ride_workout(rider, workout)
    commute = upload_power(rider, format_day(MONDAY), COMMUTE_POWER_W)

    response = rider.put(f"/rides/{commute['id']}/workout", json={"workoutId": workout["id"]})

    assert read_error(response) == (409, "workout_done")


@pytest.mark.parametrize(("day_count", "expected_status"), [(0, "planned"), (1, "missed")])
def test_deleting_the_ride_reopens_its_workout(rider, workout, clock, day_count, expected_status):
    ride = ride_workout(rider, workout)
    clock.advance_time(days=day_count)

    rider.delete(f"/rides/{ride['id']}")

    assert reload_workout(rider, workout)["status"] == expected_status


def test_ride_completes_a_workout_that_is_moved_to_its_day_afterwards(rider, clock):
    create_plan(rider)
    workout = get_workout_on(rider, TUESDAY)
    ride_workout(rider, workout | {"date": format_day(MONDAY)})
    apply_workout_edit(rider, workout, "move", date=format_day(MONDAY))

    clock.advance_time(days=1)

    assert reload_workout(rider, workout)["status"] == "done"


def test_done_workout_cannot_be_edited(rider, workout):
    ride_workout(rider, workout)

    assert post_workout_edit(rider, workout, "skip").status_code == 422


@pytest.fixture
def strength_session(rider):
    rider.put("/me", json={"strengthEnabled": True})
    create_plan(rider)
    return next(each for each in list_workouts(rider) if each["type"] == "strength")


def test_strength_session_is_completed_without_a_ride(rider, strength_session):
    path = f"/workouts/{strength_session['id']}/completion"

    assert read_json(rider.put(path))["status"] == "done"


def test_completed_strength_session_can_be_reopened(rider, strength_session):
    path = f"/workouts/{strength_session['id']}/completion"
    rider.put(path).raise_for_status()

    assert read_json(rider.delete(path)) == strength_session


def test_strength_session_is_not_offered_for_linking(rider, clock, strength_session):
    clock.advance_time(days=7)
    ride = upload_power(rider, strength_session["date"], COMMUTE_POWER_W)

    candidates = list_items(rider, f"/rides/{ride['id']}/workout-candidates")

    assert strength_session["id"] not in [candidate["id"] for candidate in candidates]


def test_cycling_workout_is_not_completed_without_a_ride(rider, workout):
    assert read_error(rider.put(f"/workouts/{workout['id']}/completion")) == (422, "ride_required")


def test_reopened_workout_is_skipped_if_its_day_has_lost_the_time(rider, workout):
    ride = ride_workout(rider, workout)
    override = rider.put(f"/availability/overrides/{workout['date']}", json={"maxMinutes": 30})
    apply_change(rider, read_json(override))

    rider.delete(f"/rides/{ride['id']}")

    assert reload_workout(rider, workout)["status"] == "skipped"


def test_reopened_workout_that_a_repair_moved_is_skipped_if_its_day_lost_the_time(
    premium_rider, clock
):
    create_plan(premium_rider)
    clock.advance_time(days=5)
    workout = get_workout_on(premium_rider, SATURDAY)
    ride = ride_workout(premium_rider, workout)
    premium_rider.put("/me", json={"availability": build_availability(30, SATURDAY)})

    premium_rider.delete(f"/rides/{ride['id']}")

    reopened = reload_workout(premium_rider, workout)
    assert (reopened["movedFrom"], reopened["status"]) == (format_day(TUESDAY), "skipped")


def test_reopened_workout_stays_on_the_rest_day_that_the_rider_chose(rider):
    create_plan(rider)
    apply_workout_edit(rider, get_workout_on(rider, TUESDAY), "move", date=format_day(MONDAY))
    workout = get_workout_on(rider, MONDAY)
    ride = ride_workout(rider, workout)

    rider.delete(f"/rides/{ride['id']}")

    assert reload_workout(rider, workout) == workout


def test_reopened_workout_stays_on_a_rest_day_chosen_weeks_earlier(premium_rider, clock):
    create_plan(premium_rider)
    workout = get_workout_on(premium_rider, 21 + SATURDAY)
    apply_workout_edit(premium_rider, workout, "move", date=format_day(21))
    clock.advance_time(days=21)
    ride = ride_workout(premium_rider, reload_workout(premium_rider, workout))

    premium_rider.delete(f"/rides/{ride['id']}")

    assert reload_workout(premium_rider, workout)["status"] == "moved"


def test_reopened_workout_that_the_rider_moved_is_skipped_on_a_day_of_illness(rider):
    create_plan(rider)
    apply_workout_edit(rider, get_workout_on(rider, TUESDAY), "move", date=format_day(MONDAY))
    workout = get_workout_on(rider, MONDAY)
    ride = ride_workout(rider, workout)
    illness = {"startDate": workout["date"], "endDate": workout["date"], "reason": "ill"}
    apply_change(rider, read_json(rider.post("/unavailable-periods", json=illness)))

    rider.delete(f"/rides/{ride['id']}")

    assert reload_workout(rider, workout)["status"] == "skipped"
