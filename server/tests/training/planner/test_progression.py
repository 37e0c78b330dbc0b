from dataclasses import replace

import pytest

from leadout.training.planner import (
    WorkoutStatus,
    adjust_levels,
    compute_diff,
    update_levels,
)
from tests.support.planner_states import (
    build_planned_state,
    get_workout,
    ride_workout,
    set_status,
)

STATE = build_planned_state()
KEY = get_workout(STATE, 1)


def list_adjustments(ride):
    state = replace(
        set_status(STATE, [KEY], WorkoutStatus.DONE), rider=update_levels(STATE.rider, KEY, ride)
    )
    return compute_diff(state, adjust_levels(state, KEY.id))


def list_level_changes(ride):
    items = list_adjustments(ride)
    return [item.after.prescription.level - item.before.prescription.level for item in items]


@pytest.mark.parametrize(
    ("ride", "expected_change"),
    [
        pytest.param(ride_workout(KEY), 1, id="success"),
        pytest.param(ride_workout(KEY, rpe=9), 0, id="high RPE"),
        pytest.param(ride_workout(KEY, load_factor=0.7), -1, id="failure"),
    ],
)
def test_outcome_sets_the_next_level(ride, expected_change):
    rider = update_levels(STATE.rider, KEY, ride)

    assert rider.get_level(KEY.type) == KEY.prescription.level + expected_change


def test_success_leaves_the_plan_unchanged():
    assert list_level_changes(ride_workout(KEY)) == []


def test_failure_lowers_the_next_workouts_of_the_type():
    assert list_level_changes(ride_workout(KEY, load_factor=0.7)) == [-1, -1]


def test_reason_says_which_way_the_workout_changes():
    first_item, _ = list_adjustments(ride_workout(KEY, load_factor=0.7))

    assert first_item.reason == "Easier, to follow on from your last Sweet Spot ride."


def test_easy_taper_workout_does_not_lower_a_high_level():
    rider = replace(STATE.rider, levels={KEY.type: 9})

    assert update_levels(rider, KEY, ride_workout(KEY)) == rider
