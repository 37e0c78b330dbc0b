"""One test for each row of the comparison between the free and Premium tiers."""

import pytest

from tests.support.analytics import build_route_gpx
from tests.support.coach import post_message
from tests.support.plans import (
    TUESDAY,
    build_event,
    create_plan,
    format_day,
    get_overview,
    get_workout_on,
    list_changes,
    list_workouts,
    reload_workout,
    ride_workout,
    upload_power,
)
from tests.support.responses import read_error, read_json
from tests.support.rides import list_rides, post_ride

ALLOWED = (200, None)
GOAL_DAY_INDEX = 55


def parametrize_by_tier(name, *, free, premium):
    return pytest.mark.parametrize(
        ("tier", name), [("free", free), ("premium", premium)], ids=["free", "premium"]
    )


@pytest.fixture
def tier():
    return "free"


@pytest.fixture
def rider(create_rider, tier):
    return create_rider(tier)


@parametrize_by_tier("expected_result", free=(402, "plan_limit"), premium=ALLOWED)
def test_second_plan_needs_premium(rider, expected_result):
    create_plan(rider, GOAL_DAY_INDEX)

    response = rider.post("/plans", json={"goalEvent": build_event(GOAL_DAY_INDEX + 98)})

    assert read_error(response) == expected_result


@parametrize_by_tier("expected_range", free=(12, 13), premium=(50, GOAL_DAY_INDEX + 7))
def test_free_shows_two_weeks_and_premium_the_whole_plan(rider, expected_range):
    create_plan(rider, GOAL_DAY_INDEX)

    min_date, max_date = map(format_day, expected_range)
    assert min_date <= list_workouts(rider)[-1]["date"] <= max_date


@parametrize_by_tier("expected_state", free="proposed", premium="applied")
def test_only_premium_applies_a_repair_automatically(rider, clock, expected_state):
    create_plan(rider)

    clock.advance_time(days=2)

    assert get_overview(rider)["pendingChange"]["state"] == expected_state


@parametrize_by_tier("expected_count", free=0, premium=1)
def test_only_premium_eases_a_week_ridden_too_hard(rider, clock, expected_count):
    create_plan(rider)
    clock.advance_time(days=TUESDAY)

    ride_workout(rider, get_workout_on(rider, TUESDAY), power_scale=1.15)

    assert len(list_changes(rider, "auto_ease")) == expected_count


@parametrize_by_tier("expected_result", free=(402, "message_limit"), premium=ALLOWED)
def test_sixth_message_of_a_week_needs_premium(rider, expected_result):
    results = [read_error(post_message(rider, "What is FTP?")) for _ in range(6)]

    assert results == [ALLOWED] * 5 + [expected_result]


@parametrize_by_tier("expected_day_counts", free=(7, 30), premium=(365, 90))
def test_tier_sets_the_history_and_forecast(rider, expected_day_counts):
    upload_power(rider, format_day(-400), [200] * 600)

    fitness = read_json(rider.get("/fitness"))

    assert (len(fitness["history"]), len(fitness["forecast"])) == expected_day_counts


@parametrize_by_tier("expected_result", free=(402, "review_locked"), premium=ALLOWED)
def test_ride_review_needs_premium(rider, expected_result):
    ride = post_ride(rider, power=200)

    assert read_error(rider.get(f"/rides/{ride['id']}/review")) == expected_result


@parametrize_by_tier("expected_result", free=(402, "voice_locked"), premium=ALLOWED)
def test_voice_call_needs_premium(rider, expected_result):
    assert read_error(rider.post("/voice/start")) == expected_result


@parametrize_by_tier("expected_result", free=(402, "route_strategy_locked"), premium=ALLOWED)
def test_route_strategy_needs_premium(rider, expected_result):
    event_id = create_plan(rider, GOAL_DAY_INDEX)["goalEventId"]

    response = rider.put(f"/events/{event_id}/route", files={"file": build_route_gpx()})

    assert read_error(response) == expected_result


@parametrize_by_tier("expected_result", free=(402, "analytics_locked"), premium=ALLOWED)
def test_durability_profile_and_breakthroughs_need_premium(rider, expected_result):
    assert read_error(rider.get("/analytics")) == expected_result


@parametrize_by_tier("expected_result", free=(402, "analytics_locked"), premium=ALLOWED)
def test_w_prime_analysis_needs_premium(rider, expected_result):
    ride = post_ride(rider, power=200)

    assert read_error(rider.get(f"/rides/{ride['id']}/analytics")) == expected_result


def test_free_keeps_rides_beyond_its_history(rider):
    for day_index in range(-20, 0):
        upload_power(rider, format_day(day_index), [200] * 600)

    assert len(list_rides(rider)) == 20


def test_free_completes_a_workout_in_the_player(rider, clock):
    create_plan(rider)
    clock.advance_time(days=TUESDAY)
    workout = get_workout_on(rider, TUESDAY)

    ride_workout(rider, workout)

    assert reload_workout(rider, workout)["status"] == "done"


def test_free_exports_a_workout_for_a_device(rider):
    create_plan(rider)
    workout = get_workout_on(rider, TUESDAY)

    assert rider.get(f"/workouts/{workout['id']}/export?format=fit").status_code == 200


def test_downgrade_hides_later_workouts(premium_rider, change_tier):
    create_plan(premium_rider, GOAL_DAY_INDEX)
    workouts = list_workouts(premium_rider)

    change_tier(premium_rider, "free")
    response = premium_rider.get(f"/workouts/{workouts[-1]['id']}")

    assert read_error(response) == (402, "workout_locked")


def test_downgrade_deletes_no_workout(premium_rider, change_tier):
    create_plan(premium_rider, GOAL_DAY_INDEX)
    workouts = list_workouts(premium_rider)

    change_tier(premium_rider, "free")
    change_tier(premium_rider, "premium")

    assert list_workouts(premium_rider) == workouts


def test_client_cannot_set_its_tier(rider):
    rider.put("/me", json={"tier": "premium", "premiumUntil": "2099-01-01T00:00:00Z"})

    assert read_json(rider.get("/me"))["tier"] == "free"
