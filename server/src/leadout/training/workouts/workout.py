"""Builds a workout from its prescription, and scores it in each target mode."""

from dataclasses import dataclass
from functools import cache, cached_property, lru_cache

import numpy as np

from leadout.training.durations import SECONDS_PER_MINUTE
from leadout.training.load import compute_weighted_power
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.groups import StepGroup, group_steps
from leadout.training.workouts.intervals import (
    WORK_MINUTES,
    IntervalSet,
    build_steps,
    choose_interval_set,
)
from leadout.training.workouts.library import STRUCTURES, TEMPO_KEYS
from leadout.training.workouts.ride_effort import RideEffort
from leadout.training.workouts.steps import REST, Step
from leadout.training.workouts.strength import (
    CIRCUITS,
    STRENGTH_PURPOSE,
    Exercise,
    build_strength_steps,
    fit_exercises,
)
from leadout.training.workouts.structure import (
    HARD_TYPES,
    MIN_DURATION_S,
    MIN_HARD_DURATION_S,
    MIN_LEVEL,
    Prescription,
    Structure,
    WorkoutType,
)
from leadout.training.workouts.threshold_tests import (
    MIN_TEST_DURATION_S,
    TEST_NAMES,
    TEST_PRESCRIPTIONS,
    TEST_PURPOSES,
    ThresholdTestKind,
    build_test_steps,
)
from leadout.training.zones import ZONE_UPPER_LIMITS

WORKOUT_CACHE_SIZE = 8192
TYPICAL_RPE = {
    WorkoutType.RECOVERY: 2,
    WorkoutType.ENDURANCE: 4,
    WorkoutType.SWEETSPOT: 6,
    WorkoutType.THRESHOLD: 7,
    WorkoutType.VO2: 7,
    WorkoutType.ANAEROBIC: 7,
}
TEST_RPE = 8
# Riders rate an endurance ride one point higher from this duration on.
TIRING_DURATION_S = 7200
TEST_KINDS = {prescription.structure_key: kind for kind, prescription in TEST_PRESCRIPTIONS.items()}


@dataclass(frozen=True)
class Workout:
    """expected_rpe is the rating of the whole ride, not of its hardest step."""

    type: WorkoutType
    name: str
    purpose: str
    steps: tuple[Step, ...]
    expected_rpe: int
    exercises: tuple[Exercise, ...] = ()
    test_kind: ThresholdTestKind | None = None

    @cached_property
    def duration_s(self) -> int:
        return sum(step.duration_s for step in self.steps)

    @cached_property
    def groups(self) -> list[StepGroup]:
        return group_steps(self.steps)

    @cached_property
    def effort(self) -> RideEffort:
        """The effort of a ride at the midpoint of every target."""
        durations_s = [step.duration_s for step in self.steps]
        power = np.repeat([step.height for step in self.steps], durations_s)
        hr_total = sum(
            step.effort.get_midpoint(TargetMode.HR) * step.duration_s for step in self.steps
        )
        return RideEffort(
            compute_weighted_power(power), hr_total / self.duration_s, self.expected_rpe
        )

    @property
    def intensity(self) -> float:
        return self.effort.intensity

    @property
    def is_ride(self) -> bool:
        return self.type is not WorkoutType.STRENGTH

    def get_load(self, mode: TargetMode) -> float:
        """Return the Load by the formula of mode. Only rides count towards Fitness."""
        if not self.is_ride:
            return 0.0
        return self.effort.compute_load(self.duration_s, mode)

    def compute_time_in_zones(self, mode: TargetMode) -> list[int]:
        """Return the seconds in each zone of mode, by zone index."""
        seconds = [0] * (len(ZONE_UPPER_LIMITS[mode]) + 1)
        for step in self.steps:
            seconds[step.effort.get_zone_index(mode)] += step.duration_s
        return seconds


@cache
def get_min_duration(structure_key: str) -> int:
    """Return the shortest duration_s at which structure_key can be built."""
    if structure_key in TEST_KINDS:
        return MIN_TEST_DURATION_S[TEST_KINDS[structure_key]]
    structure = STRUCTURES.get(structure_key)
    if structure is None or structure.type not in HARD_TYPES:
        return MIN_DURATION_S
    has_short_intervals = choose_interval_set(structure, MIN_LEVEL, MIN_DURATION_S) is not None
    return MIN_DURATION_S if has_short_intervals else MIN_HARD_DURATION_S


@lru_cache(maxsize=WORKOUT_CACHE_SIZE)
def build_workout(prescription: Prescription) -> Workout:
    """Return the workout of prescription, whose duration_s is at least get_min_duration."""
    if prescription.structure_key in TEST_KINDS:
        return _build_test(prescription)
    if prescription.structure_key in CIRCUITS:
        return _build_strength_session(prescription)
    return _build_ride(prescription)


def _build_test(prescription: Prescription) -> Workout:
    kind = TEST_KINDS[prescription.structure_key]
    steps = tuple(build_test_steps(kind, prescription))
    return Workout(
        WorkoutType.THRESHOLD,
        TEST_NAMES[kind],
        TEST_PURPOSES[kind],
        steps,
        TEST_RPE,
        test_kind=kind,
    )


def _build_strength_session(prescription: Prescription) -> Workout:
    circuit = CIRCUITS[prescription.structure_key]
    exercises = fit_exercises(circuit, prescription.duration_s)
    steps = tuple(build_strength_steps(exercises, prescription.duration_s))
    return Workout(
        WorkoutType.STRENGTH,
        circuit.title,
        STRENGTH_PURPOSE,
        steps,
        expected_rpe=5,
        exercises=exercises,
    )


def _build_ride(prescription: Prescription) -> Workout:
    structure = STRUCTURES[prescription.structure_key]
    intervals = choose_interval_set(structure, prescription.level, prescription.duration_s)
    return Workout(
        type=structure.type,
        name=_format_name(structure, intervals),
        purpose=structure.purpose,
        steps=tuple(build_steps(structure, intervals, prescription.duration_s)),
        expected_rpe=_estimate_rpe(structure, intervals, prescription.duration_s),
    )


def _format_name(structure: Structure, intervals: IntervalSet | None) -> str:
    if intervals is None or structure.type not in HARD_TYPES:
        return structure.title
    minutes, seconds = divmod(intervals.interval_s, SECONDS_PER_MINUTE)
    if structure.cycle_s and structure.segments[-1].effort is REST:
        # On-off formats are named by sets and repetitions, as in 3 × 13.
        size = str(intervals.interval_s // structure.cycle_s)
    else:
        size = f"{intervals.interval_s} s" if seconds else str(minutes)
    return f"{structure.title} {intervals.repeat_count} × {size}"


def _estimate_rpe(structure: Structure, intervals: IntervalSet | None, duration_s: int) -> int:
    rpe = TYPICAL_RPE[structure.type]
    if structure.type is WorkoutType.ENDURANCE:
        has_tempo = intervals is not None and structure.key in TEMPO_KEYS
        return rpe + 1 if has_tempo or duration_s >= TIRING_DURATION_S else rpe
    if intervals and structure.type in HARD_TYPES:
        first_level_s = WORK_MINUTES[structure.type][0] * SECONDS_PER_MINUTE * structure.work_scale
        return rpe - 1 if intervals.work_s < first_level_s / 2 else rpe
    return rpe
