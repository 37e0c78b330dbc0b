import numpy as np
import pytest
from pytest import approx

from leadout.training.workouts import (
    HARD_TYPES,
    MAX_LEVEL,
    MIN_LEVEL,
    TEST_PRESCRIPTIONS,
    Prescription,
    ThresholdTestKind,
    build_workout,
    get_min_duration,
)
from leadout.training.workouts.library import STRUCTURES


def list_workouts_of(key):
    durations_s = [*range(get_min_duration(key), 7200, 420), 10800, 21600]
    return [
        (duration_s, build_workout(Prescription(key, level, duration_s)))
        for level in (MIN_LEVEL, 5, MAX_LEVEL)
        for duration_s in durations_s
    ]


def test_library_has_at_least_40_named_structures_over_six_types():
    assert len({structure.title for structure in STRUCTURES.values()}) >= 40
    assert len({structure.type for structure in STRUCTURES.values()}) == 6


@pytest.mark.parametrize("key", [*STRUCTURES, "strength", "test_ramp", "test_threshold_hr"])
class TestEveryStructure:
    def test_steps_fill_the_duration_exactly(self, key):
        for duration_s, workout in list_workouts_of(key):
            assert (
                sum(step.duration_s for step in workout.steps if step.duration_s > 0) == duration_s
            )

    def test_starts_with_a_warmup_and_ends_with_a_cooldown(self, key):
        for _, workout in list_workouts_of(key):
            assert (workout.steps[0].role, workout.steps[-1].role) == ("warmup", "cooldown")

    def test_has_at_most_100_steps(self, key):
        assert max(len(workout.steps) for _, workout in list_workouts_of(key)) <= 100


@pytest.mark.parametrize("key", [key for key in STRUCTURES if STRUCTURES[key].type in HARD_TYPES])
def test_hard_structure_keeps_an_interval_at_its_shortest(key):
    workout = build_workout(Prescription(key, MAX_LEVEL, get_min_duration(key)))

    assert any(step.repeat_index for step in workout.steps)


@pytest.mark.parametrize("workout_type", HARD_TYPES)
def test_higher_level_has_more_interval_time(workout_type):
    workouts = [build_workout(Prescription(workout_type, level, 7200)) for level in (1, 5, 10)]

    first, middle, last = (
        sum(step.duration_s for step in workout.steps if step.repeat_index) for workout in workouts
    )

    assert first < middle < last


def test_strength_session_lists_exercises_with_sets():
    workout = build_workout(Prescription("strength", MIN_LEVEL, 1200))

    assert [exercise.set_count for exercise in workout.exercises] == [3] * 5


def test_threshold_hr_test_holds_30_minutes_of_work():
    workout = build_workout(TEST_PRESCRIPTIONS[ThresholdTestKind.THRESHOLD_HR])

    assert [step.duration_s for step in workout.steps if step.role == "work"] == [600, 1200]


def test_ramp_test_rises_6_percent_of_ftp_a_minute():
    workout = build_workout(TEST_PRESCRIPTIONS[ThresholdTestKind.RAMP])

    heights = [step.height for step in workout.steps if step.role == "work"]

    assert np.diff(heights) == approx(0.06)
