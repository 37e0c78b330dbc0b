"""The workout library. build_workout turns a Prescription into steps, targets and Load."""

from leadout.training.workouts.groups import StepGroup
from leadout.training.workouts.steps import Step, StepRole, Target
from leadout.training.workouts.strength import Exercise
from leadout.training.workouts.structure import (
    HARD_TYPES,
    MAX_LEVEL,
    MIN_DURATION_S,
    MIN_LEVEL,
    TYPE_NAMES,
    Prescription,
    WorkoutType,
)
from leadout.training.workouts.threshold_tests import TEST_PRESCRIPTIONS, ThresholdTestKind
from leadout.training.workouts.workout import Workout, build_workout, get_min_duration

__all__ = [
    "HARD_TYPES",
    "MAX_LEVEL",
    "MIN_DURATION_S",
    "MIN_LEVEL",
    "TEST_PRESCRIPTIONS",
    "TYPE_NAMES",
    "Exercise",
    "Prescription",
    "Step",
    "StepGroup",
    "StepRole",
    "Target",
    "ThresholdTestKind",
    "Workout",
    "WorkoutType",
    "build_workout",
    "get_min_duration",
]
