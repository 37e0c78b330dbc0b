from dataclasses import replace

import pytest

from leadout.training.planner import (
    RideSummary,
    WorkoutStatus,
    auto_ease_week,
    compute_diff,
    lighten_week,
)
from leadout.training.thresholds import TargetMode
from tests.support.planner_states import (
    MONDAY,
    build_planned_state,
    build_rider,
    get_workout,
    list_workouts,
    ride_workout,
    set_status,
    sum_load,
)


def ride_tuesday(load_factor, plan_mode=TargetMode.POWER, ride_mode=TargetMode.POWER):
    state = build_planned_state(build_rider(plan_mode))
    workout = get_workout(state, 1)
    state = set_status(state, [workout], WorkoutStatus.DONE)
    return replace(
        state, today=workout.date, rides=(ride_workout(workout, ride_mode, load_factor),)
    )


@pytest.mark.parametrize("plan_mode", TargetMode)
@pytest.mark.parametrize("ride_mode", TargetMode)
def test_riding_as_prescribed_never_eases(plan_mode, ride_mode):
    state = ride_tuesday(1, plan_mode, ride_mode)

    assert compute_diff(state, auto_ease_week(state)) == []


def test_14_percent_over_does_not_ease():
    state = ride_tuesday(1.14)

    assert compute_diff(state, auto_ease_week(state)) == []


def test_15_percent_over_lowers_the_remaining_rides_one_level():
    state = ride_tuesday(1.15)

    items = compute_diff(state, auto_ease_week(state))

    assert [(item.before.type, item.after.type) for item in items] == [
        ("sweetspot", "endurance"),
        ("endurance", "recovery"),
        ("endurance", "recovery"),
    ]


def test_ride_before_any_workout_is_due_does_not_ease():
    state = replace(build_planned_state(), rides=(RideSummary(MONDAY, 3600, 80, TargetMode.POWER),))

    assert compute_diff(state, auto_ease_week(state)) == []


def test_lighter_week_has_at_least_a_quarter_less_load():
    state = build_planned_state()

    lighter = lighten_week(state, MONDAY).state

    assert sum_load(list_workouts(lighter, MONDAY, 7)) <= 0.75 * sum_load(
        list_workouts(state, MONDAY, 7)
    )
