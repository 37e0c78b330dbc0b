from dataclasses import replace
from itertools import combinations

import pytest

from leadout.training.planner import (
    UnavailablePeriod,
    UnavailableReason,
    WorkoutStatus,
    compute_diff,
    repair_week,
)
from tests.support.planner_states import (
    MONDAY,
    build_event,
    build_planned_state,
    build_rider,
    edit_calendar,
    get_date,
    get_workout,
    list_workouts,
    set_status,
    sum_hours,
    sum_load,
)


def miss_workouts(state, *offsets):
    """Return the state on the morning after the last of offsets, and its repair."""
    state = set_status(state, list_workouts(state, MONDAY, offsets[-1]), WorkoutStatus.DONE)
    missed = [get_workout(state, offset) for offset in offsets]
    state = replace(
        set_status(state, missed, WorkoutStatus.MISSED), today=get_date(offsets[-1] + 1)
    )
    return state, repair_week(state, [workout.id for workout in missed])


def list_actions(state, candidate):
    return [item.action for item in compute_diff(state, candidate)]


def test_repair_moves_the_key_workout():
    state, candidate = miss_workouts(build_planned_state(), 1)

    (move,) = (item for item in compute_diff(state, candidate) if item.action == "move")

    assert move.after.status == "moved"
    assert move.reason == "Saves your key session of the week."


@pytest.mark.parametrize("offset", [1, 2, 3, 5])
def test_repair_never_adds_load_to_the_week(offset):
    state, candidate = miss_workouts(build_planned_state(), offset)

    assert sum_load(list_workouts(candidate.state, MONDAY, 7)) <= sum_load(
        list_workouts(state, MONDAY, 7)
    )


def test_several_missed_days_save_the_key_workout_first():
    state = build_planned_state(build_rider(weekly_minutes=(60, 0, 60, 0, 60, 0, 0)))

    _, candidate = miss_workouts(state, 0, 2)

    assert get_workout(candidate.state, 4).id == get_workout(state, 0).id


def test_any_missed_workout_moves_for_any_three_days_of_an_hour():
    for weekdays in combinations(range(7), 3):
        minutes = tuple(60 if weekday in weekdays else 0 for weekday in range(7))
        state = build_planned_state(build_rider(weekly_minutes=minutes, recent_weekly_hours=3))

        for weekday in weekdays:
            assert "move" in list_actions(*miss_workouts(state, weekday)), (weekdays, weekday)


def test_missed_sunday_adds_no_time_to_the_next_week():
    state, candidate = miss_workouts(build_planned_state(), 6)

    next_week = list_workouts(candidate.state, get_date(7), 7)

    assert get_workout(state, 6).id in {workout.id for workout in next_week}
    assert sum_hours(next_week) <= sum_hours(list_workouts(state, get_date(7), 7))


def test_missed_hard_workout_stays_out_of_a_recovery_week():
    state = build_planned_state(build_rider(weekly_minutes=(0, 0, 0, 0, 90, 90, 90)))

    assert list_actions(*miss_workouts(state, 20)) == ["skip"]


def test_workout_is_skipped_a_week_after_its_original_date():
    state = build_planned_state(build_rider(weekly_minutes=(60, 0, 60, 0, 60, 0, 0)))
    _, candidate = miss_workouts(state, 4)

    assert list_actions(*miss_workouts(candidate.state, 11)) == ["skip"]


def test_easy_ride_missed_in_the_taper_is_skipped():
    state = build_planned_state(goal=build_event(get_date(13)))

    assert list_actions(*miss_workouts(state, 5)) == ["skip"]


def test_unavailable_period_suspends_repairs():
    illness = UnavailablePeriod(get_date(2), get_date(2), UnavailableReason.ILL)
    state = edit_calendar(build_planned_state(), unavailable_periods=(illness,)).state

    assert compute_diff(*miss_workouts(state, 1)) == []


def test_workout_missed_while_ill_is_not_made_up_afterwards():
    state = build_planned_state()
    illness = UnavailablePeriod(get_date(1), get_date(1), UnavailableReason.ILL)
    state = replace(state, calendar=replace(state.calendar, unavailable_periods=(illness,)))

    assert compute_diff(*miss_workouts(state, 1)) == []


def test_repair_leaves_out_workouts_missed_over_a_week_ago():
    state, candidate = miss_workouts(build_planned_state(), 1, 10)

    assert get_workout(state, 1) not in [item.before for item in compute_diff(state, candidate)]
