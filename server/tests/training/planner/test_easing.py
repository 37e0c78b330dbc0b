from dataclasses import replace

import pytest
from pytest import approx

from leadout.training.fitness import FitnessDay, project_fitness
from leadout.training.planner import (
    RideSummary,
    WorkoutStatus,
    auto_ease_week,
    compute_diff,
    compute_planned_loads,
    compute_race_day_effect,
    lighten_week,
    resize_race_week,
)
from leadout.training.thresholds import TargetMode
from tests.support.planner_states import (
    MONDAY,
    build_event,
    build_planned_state,
    build_rider,
    get_date,
    get_workout,
    list_workouts,
    ride_workout,
    set_status,
    sum_hours,
    sum_load,
)


def ride_tuesday(load_factor, plan_mode=TargetMode.POWER, ride_mode=TargetMode.POWER):
    state = build_planned_state(build_rider(plan_mode))
    workout = get_workout(state, 1)
    state = set_status(state, [workout], WorkoutStatus.DONE)
    return replace(
        state, today=workout.date, rides=(ride_workout(workout, ride_mode, load_factor),)
    )


def reach_race_week(extra_fatigue=0):
    """Return the state on the Monday before a Sunday race, after riding the plan as written."""
    state = build_planned_state(goal=build_event(get_date(83)))
    sunday = project_fitness(
        state.fitness, compute_planned_loads(state, get_date(76)), get_date(76)
    )[-1]
    return replace(
        state, today=get_date(77), fitness=replace(sunday, fatigue=sunday.fatigue + extra_fatigue)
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


def test_form_below_minus_10_cuts_race_week_by_30_percent():
    state = reach_race_week(extra_fatigue=25)

    cut = resize_race_week(state).state

    hours_before, hours_after = (
        sum_hours(list_workouts(each, state.today, 7)) for each in (state, cut)
    )
    assert hours_after / hours_before == approx(0.7, abs=0.01)


def test_race_week_reached_as_planned_stays_as_it_is():
    state = reach_race_week()

    assert compute_diff(state, resize_race_week(state)) == []


def test_race_week_grows_for_a_rider_heading_for_too_much_form():
    state = replace(reach_race_week(), fitness=FitnessDay(get_date(76), fitness=70, fatigue=40))

    effect = compute_race_day_effect(state, resize_race_week(state))

    assert effect.after.form < effect.before.form


def test_race_week_shrinks_for_a_rider_heading_for_too_little_form():
    state = replace(reach_race_week(), fitness=FitnessDay(get_date(76), fitness=25, fatigue=34))

    effect = compute_race_day_effect(state, resize_race_week(state))

    assert effect.after.form > effect.before.form
