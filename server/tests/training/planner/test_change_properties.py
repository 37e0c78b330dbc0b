from dataclasses import replace
from datetime import timedelta
from random import Random

import pytest

from leadout.training.planner import (
    ClubEffort,
    EventKind,
    Priority,
    UnavailablePeriod,
    UnavailableReason,
    WorkoutStatus,
    lighten_week,
    repair_week,
    replan,
    validate_schedule,
)
from tests.support.planner_states import (
    build_event,
    draw_event_plan,
    draw_rider,
    draw_weekly_minutes,
    edit_calendar,
    set_status,
)
from tests.support.season_simulation import SeasonSimulation

CHANGES_PER_SEQUENCE = 12


def draw_date(random, state):
    return state.today + timedelta(days=random.randint(0, 40))


def add_event(random, state):
    kind = random.choice(list(EventKind))
    event = build_event(
        draw_date(random, state),
        random.choice(list(Priority)),
        kind,
        duration_s=random.randint(1, 6) * 3600,
        effort=random.choice(list(ClubEffort)),
        repeats_weekly=kind is EventKind.CLUB and random.random() < 0.5,
    )
    return edit_calendar(state, events=(*state.calendar.events, event))


def remove_event(random, state):
    events = state.calendar.events
    return edit_calendar(state, events=tuple(random.sample(events, max(len(events) - 1, 0))))


def set_override(random, state):
    override = {draw_date(random, state): random.choice((0, 10, 25, 47, 200))}
    return edit_calendar(state, overrides={**state.calendar.overrides, **override})


def replace_unavailable_period(random, state):
    start_date = draw_date(random, state)
    end_date = start_date + timedelta(days=random.randint(0, 20))
    period = UnavailablePeriod(start_date, end_date, random.choice(list(UnavailableReason)))
    return edit_calendar(state, unavailable_periods=(period,))


def set_availability(random, state):
    return replan(state, rider=replace(state.rider, weekly_minutes=draw_weekly_minutes(random)))


def replace_profile(random, state):
    return replan(state, rider=draw_rider(random))


def repair_missed_workouts(random, state):
    return repair_week(
        state, [workout.id for workout in state.workouts if workout.status == "missed"]
    )


def lighten_any_week(random, state):
    return lighten_week(state, draw_date(random, state))


def advance_days(random, state):
    """Move up to 3 days on. The rider does or misses all the workouts in between."""
    today = state.today + timedelta(days=random.randint(0, 3))
    due = [workout for workout in state.workouts if workout.is_pending and workout.date < today]
    state = set_status(state, due, random.choice((WorkoutStatus.DONE, WorkoutStatus.MISSED)))
    return replace(state, today=today, fitness=replace(state.fitness, date=today - timedelta(1)))


CHANGES = (
    add_event,
    remove_event,
    set_override,
    replace_unavailable_period,
    set_availability,
    replace_profile,
    repair_missed_workouts,
    lighten_any_week,
)


@pytest.mark.parametrize("seed", range(25))
def test_no_sequence_of_changes_breaks_an_invariant(seed):
    random = Random(seed)
    state = draw_event_plan(random, max_days=90)

    for change in random.choices(CHANGES, k=CHANGES_PER_SEQUENCE):
        candidate = change(random, state)
        assert validate_schedule(state, candidate) == [], change.__name__
        state = advance_days(random, candidate.state)


@pytest.mark.parametrize("seed", range(6))
def test_simulated_season_breaks_no_invariant(seed):
    assert SeasonSimulation(seed).run().violations == []
