import pytest

from leadout.training.planner import replan
from leadout.training.thresholds import TargetMode
from tests.support.planner_states import (
    MONDAY,
    build_event,
    build_planned_state,
    build_rider,
    get_date,
    get_workout,
    list_workouts,
)


def plan_for_novice(start_offset=0, **fields):
    rider = build_rider(TargetMode.RPE, recent_weekly_hours=0, **fields)
    return build_planned_state(rider, today=get_date(start_offset))


def test_regular_rider_without_a_threshold_tests_on_the_first_hard_day():
    assert get_workout(build_planned_state(build_rider(TargetMode.RPE)), 1).is_test


@pytest.mark.parametrize("start_offset", range(7))
def test_novice_rides_easy_until_the_test_that_ends_the_first_week(start_offset):
    state = plan_for_novice(start_offset, weekly_minutes=(0, 45, 0, 45, 0, 90, 0))

    week = list_workouts(state, state.today, 7)

    assert [workout.content.test_kind or workout.type for workout in week] == [
        "endurance",
        "endurance",
        "threshold_hr",
    ]


def test_novice_test_avoids_a_day_that_is_too_short_for_it():
    state = plan_for_novice(weekly_minutes=(45, 0, 45, 0, 20, 0, 0))

    assert get_workout(state, 2).content.test_kind == "threshold_hr"


def test_novice_with_one_riding_day_still_tests_in_the_first_week():
    assert get_workout(plan_for_novice(weekly_minutes=(0, 0, 0, 0, 0, 90, 0)), 5).is_test


def test_retest_takes_the_hard_day_that_is_6_weeks_after_the_last_test():
    rider = build_rider(
        TargetMode.RPE, age=58, weekly_minutes=(25, 25, 25, 0, 0, 0, 0), recent_weekly_hours=0.6
    )
    state = build_planned_state(rider, today=get_date(6))

    first, second, *_ = (workout.date for workout in state.workouts if workout.is_test)

    assert (second - first).days >= 42


def test_retest_is_within_8_weeks_when_the_hard_days_change():
    rider = build_rider(
        weekly_minutes=(45, 0, 0, 0, 0, 47, 0), recent_weekly_hours=1, includes_strength=True
    )
    state = build_planned_state(rider, build_event(get_date(140)), today=get_date(4))

    first, second = (workout.date for workout in state.workouts if workout.is_test)

    assert (second - first).days <= 56


def test_first_threshold_replaces_the_first_week_test():
    state = build_planned_state(build_rider(TargetMode.RPE))

    state = replan(state, rider=build_rider(TargetMode.POWER)).state

    assert not any(workout.is_test for workout in list_workouts(state, MONDAY, 7))
