from dataclasses import replace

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
    build_planned_state,
    build_rider,
    edit_calendar,
    get_date,
    get_workout,
    list_workouts,
    set_status,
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


def test_repair_moves_the_key_workout():
    state, candidate = miss_workouts(build_planned_state(), 1)

    (move,) = (item for item in compute_diff(state, candidate) if item.action == "move")

    assert move.after.status == "moved"
    assert move.reason.endswith("to save your key session of the week.")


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


def test_workout_with_no_day_left_is_let_go():
    state, candidate = miss_workouts(build_planned_state(), 6)

    assert [item.action for item in compute_diff(state, candidate)] == ["skip"]


def test_unavailable_period_suspends_repairs():
    illness = UnavailablePeriod(get_date(2), get_date(2), UnavailableReason.ILL)
    state = edit_calendar(build_planned_state(), unavailable_periods=(illness,)).state

    assert compute_diff(*miss_workouts(state, 1)) == []
