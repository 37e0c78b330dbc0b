"""Shorter, longer and easier versions of a prescription."""

from dataclasses import replace
from itertools import pairwise

from leadout.training.durations import SECONDS_PER_MINUTE
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.library import LONG_RIDE_KEYS
from leadout.training.workouts.structure import MIN_DURATION_S, MIN_LEVEL, Prescription, WorkoutType
from leadout.training.workouts.workout import build_workout, get_min_duration

DURATION_STEP_S = 300
MAX_RECOVERY_S = 5400
MIN_SHORTENED_LONG_RIDE_S = 5400
INTENSITY_ORDER = (
    WorkoutType.ANAEROBIC,
    WorkoutType.VO2,
    WorkoutType.THRESHOLD,
    WorkoutType.SWEETSPOT,
    WorkoutType.ENDURANCE,
    WorkoutType.RECOVERY,
)
EASIER_TYPES = dict(pairwise(INTENSITY_ORDER))


def prescribe_type(
    workout_type: WorkoutType, duration_s: int, level: int = MIN_LEVEL
) -> Prescription:
    """Return the plainest structure of workout_type."""
    if workout_type is WorkoutType.RECOVERY:
        duration_s = min(duration_s, MAX_RECOVERY_S)
    return Prescription(workout_type.value, level, duration_s)


def resize_prescription(prescription: Prescription, duration_s: int) -> Prescription:
    """Return the same structure at duration_s, or an endurance ride where it does not fit."""
    key = prescription.structure_key
    if duration_s < (MIN_SHORTENED_LONG_RIDE_S if key in LONG_RIDE_KEYS else get_min_duration(key)):
        return prescribe_type(WorkoutType.ENDURANCE, duration_s)
    return replace(prescription, duration_s=duration_s)


def scale_prescription(prescription: Prescription, factor: float) -> Prescription:
    """Return prescription with its duration multiplied by factor, to the nearest minute."""
    duration_s = round(prescription.duration_s * factor / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE
    return resize_prescription(prescription, max(duration_s, MIN_DURATION_S))


def ease_prescription(prescription: Prescription, mode: TargetMode) -> Prescription | None:
    """Return a workout one intensity level lower, or None for recovery and strength.

    An easier type has more interval time, which can give it more Load. The level, and then the
    duration, drop until the Load in mode is lower too.
    """
    workout = build_workout(prescription)
    if workout.type not in EASIER_TYPES:
        return None
    eased = prescribe_type(EASIER_TYPES[workout.type], prescription.duration_s, prescription.level)
    while build_workout(eased).get_load(mode) >= workout.get_load(mode):
        if eased.level > MIN_LEVEL:
            eased = replace(eased, level=eased.level - 1)
        elif eased.duration_s - DURATION_STEP_S >= get_min_duration(eased.structure_key):
            eased = replace(eased, duration_s=eased.duration_s - DURATION_STEP_S)
        else:
            break
    return eased
