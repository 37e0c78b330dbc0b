from dataclasses import replace
from datetime import timedelta
from functools import cache
from itertools import pairwise
from random import Random

import numpy as np
import pytest

from leadout.training.planner import (
    Candidate,
    compute_diff,
    outline_weeks,
    replan,
    validate_schedule,
)
from tests.support.planner_states import (
    build_event,
    build_planned_state,
    draw_event_plan,
    draw_rider,
    draw_rider_with_spare_time,
    draw_start_date,
    list_workouts,
    project_days,
    sum_hours,
    sum_load,
)

SEED_COUNT = 40
pytestmark = pytest.mark.parametrize("seed", range(SEED_COUNT))


@cache
def draw_plan(seed):
    """Every fourth plan is for general fitness. The others have short, medium or long horizons."""
    random = Random(seed)
    if seed % 4 == 0:
        return build_planned_state(draw_rider(random), today=draw_start_date(random))
    return draw_event_plan(random, max_days=(45, 130, 364)[seed % 4 - 1])


@cache
def draw_tapered_plan(seed):
    """Return an event plan of 6 to 20 weeks, for any rider."""
    return draw_event_plan(Random(seed), min_days=42, max_days=140)


@cache
def draw_plan_with_spare_time(seed):
    """Return an event plan of 8 weeks or more, for a rider with time beyond their recent hours.

    Other riders can lose Fitness, which puts the taper's Load and its Form range in conflict.
    """
    random = Random(seed)
    rider, today = draw_rider_with_spare_time(random), draw_start_date(random)
    goal = build_event(today + timedelta(days=random.randint(56, 140)))
    return build_planned_state(rider, goal, today)


def test_new_plan_breaks_no_invariant(seed):
    state = draw_plan(seed)

    assert validate_schedule(replace(state, workouts=()), Candidate(state, {})) == []


def test_replanning_with_unchanged_inputs_changes_nothing(seed):
    state = draw_plan(seed)

    assert compute_diff(state, replan(state)) == []


def test_first_week_stays_near_recent_hours(seed):
    state = draw_plan(seed)
    hours = state.rider.recent_weekly_hours

    assert sum_hours(list_workouts(state, state.today, 7)) <= max(hours * 1.3, hours + 2)


def test_fitness_rises_at_most_6_in_any_7_days(seed):
    state = draw_plan(seed)
    last_training_date = state.calendar.plans[0].end_date - timedelta(days=8)

    values = [state.fitness.fitness] * 7 + [
        day.fitness for day in project_days(state, last_training_date)
    ]

    assert max(np.subtract(values[7:], values[:-7])) <= 6


def test_recovery_weeks_cut_hours_and_30_to_50_percent_of_load(seed):
    state = draw_plan(seed)
    weeks = outline_weeks(state.rider, state.calendar, state.calendar.plans[0])

    for previous, week in pairwise(weeks):
        if week.is_recovery:
            before = list_workouts(state, previous.start_date, 7)
            during = list_workouts(state, week.start_date, 7)
            assert sum_hours(during) < sum_hours(before)
            assert 0.5 <= sum_load(during) / sum_load(before) <= 0.7


def test_first_week_holds_a_test_only_without_a_threshold(seed):
    state = draw_tapered_plan(seed)

    has_test = any(workout.is_test for workout in list_workouts(state, state.today, 7))

    assert has_test != state.rider.has_threshold


def test_tests_are_6_to_8_weeks_apart(seed):
    dates = [workout.date for workout in draw_plan(seed).workouts if workout.is_test]

    assert all(42 <= (later - earlier).days <= 56 for earlier, later in pairwise(dates))


def test_fitness_rises_where_availability_allows(seed):
    state = draw_plan_with_spare_time(seed)
    last_date_before_taper = state.calendar.events[0].date - timedelta(days=11)

    last_week = project_days(state, last_date_before_taper)[-7:]

    assert max(day.fitness for day in last_week) > state.fitness.fitness


def test_taper_holds_about_40_percent_less_load(seed):
    state = draw_tapered_plan(seed)
    first_date = state.calendar.events[0].date - timedelta(days=10)

    taper, *earlier = (
        sum_load(list_workouts(state, first_date - timedelta(weeks=count), 10))
        for count in (0, 2, 3, 4)
    )

    assert 0.5 <= taper / max(earlier) <= 0.7


def test_taper_keeps_intensity(seed):
    state = draw_tapered_plan(seed)
    first_date = state.calendar.events[0].date - timedelta(days=10)

    assert any(workout.is_hard for workout in list_workouts(state, first_date, 10))


def test_race_morning_form_is_between_10_percent_of_fitness_and_25(seed):
    state = draw_plan_with_spare_time(seed)

    *_, eve, race_day = project_days(state, state.calendar.events[0].date)

    assert eve.fitness * 0.1 <= race_day.form <= 25
