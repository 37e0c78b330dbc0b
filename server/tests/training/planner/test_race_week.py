from dataclasses import replace

from pytest import approx

from leadout.training.fitness import FitnessDay, project_fitness
from leadout.training.planner import (
    compute_diff,
    compute_planned_loads,
    compute_race_day_effect,
    resize_race_week,
)
from tests.support.planner_states import (
    build_event,
    build_planned_state,
    get_date,
    list_workouts,
    sum_hours,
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
