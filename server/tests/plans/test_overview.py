from datetime import datetime

import pytest

from tests.support.plans import (
    FRIDAY,
    MONDAY,
    THURSDAY,
    apply_workout_edit,
    create_plan,
    format_day,
    get_overview,
    get_workout_on,
    list_workouts,
    reload_workout,
    upload_power,
)
from tests.support.responses import read_json
from tests.support.rides import get_ride, post_ride


def test_rider_without_a_plan_gets_the_empty_state(rider):
    overview = get_overview(rider)

    assert (overview["plan"], overview["workouts"]) == (None, [])


@pytest.mark.parametrize(
    ("day_count", "expected"),
    [
        (0, {"dayCount": 64, "weekCount": 9, "unit": "weeks"}),
        (58, {"dayCount": 6, "weekCount": 1, "unit": "days"}),
        (64, {"dayCount": 0, "weekCount": 0, "unit": "race_day"}),
    ],
)
def test_countdown_changes_unit_as_the_event_nears(rider, clock, day_count, expected):
    create_plan(rider, goal_day_index=64)

    clock.advance_time(days=day_count)

    assert get_overview(rider)["countdown"] == expected


def test_free_rider_sees_the_phase_and_load_of_every_week(rider):
    create_plan(rider, goal_day_index=111)

    weeks = get_overview(rider)["weeks"]

    phases = list(dict.fromkeys(week["phase"] for week in weeks))
    assert phases == ["base", "build", "peak", "taper", "transition"]
    assert all(week["plannedLoad"] > 0 for week in weeks)


def test_week_of_the_goal_is_the_last_that_counts(rider):
    create_plan(rider, goal_day_index=111)

    [week] = [week for week in get_overview(rider)["weeks"] if week["hasGoalEvent"]]

    assert (week["startDate"], week["number"], week["weekCount"]) == (format_day(105), 16, 16)


def test_week_sums_the_load_of_its_rides(rider):
    upload_power(rider, format_day(MONDAY), [250] * 3600)

    assert get_overview(rider)["weeks"][0]["actualLoad"] == 100


def test_day_lists_an_unplanned_ride(rider):
    ride = upload_power(rider, format_day(MONDAY), [250] * 3600)

    assert [each["id"] for each in get_overview(rider)["days"][MONDAY]["rides"]] == [ride["id"]]


def test_day_lists_the_workout_that_moved_away_from_it(rider):
    create_plan(rider)
    workout = get_workout_on(rider, THURSDAY)
    apply_workout_edit(rider, workout, "move", date=format_day(FRIDAY))

    days = get_overview(rider)["days"]

    assert days[THURSDAY]["movedWorkoutIds"] == days[FRIDAY]["workoutIds"] == [workout["id"]]


@pytest.mark.parametrize("last_day_index", [-1, 500])
def test_reversed_or_oversized_calendar_range_is_refused(rider, last_day_index):
    params = {"from": format_day(0), "to": format_day(last_day_index)}

    assert rider.get("/calendar", params=params).status_code == 422


def test_planned_workouts_raise_the_forecast(rider):
    forecast = read_json(rider.get("/fitness"))["forecast"]

    create_plan(rider)

    assert read_json(rider.get("/fitness"))["forecast"][-1]["fitness"] > forecast[-1]["fitness"]


@pytest.mark.parametrize(("power", "expected"), [(None, True), (200, False)])
def test_ride_of_a_day_says_whether_it_needs_a_rating(rider, power, expected):
    post_ride(rider, power=power)

    assert get_overview(rider)["days"][MONDAY]["rides"][0]["needsRating"] is expected


def test_threshold_test_result_rescores_the_planned_load_of_the_test(create_rider, clock):
    rider = create_rider(ftpW=None, thrHr=None)
    create_plan(rider)
    workout = next(workout for workout in list_workouts(rider) if workout["testKind"])
    clock.set_time(datetime.fromisoformat(f"{workout['date']}T12:00:00Z"))
    ride = post_ride(rider, f"{workout['date']}T06:00:00Z", workout["durationS"], heart_rate=142)

    rider.put("/me", json={"thrHr": 160}).raise_for_status()

    expected_load = pytest.approx(get_ride(rider, ride)["load"], rel=0.1)
    assert reload_workout(rider, workout)["plannedLoad"] == expected_load
