"""The input of every planner operation."""

import datetime
from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum
from uuid import UUID

from leadout.training.fitness import FitnessDay
from leadout.training.planner.calendar import Calendar
from leadout.training.thresholds import TargetMode, Thresholds
from leadout.training.workouts import (
    HARD_TYPES,
    MIN_LEVEL,
    Prescription,
    Workout,
    WorkoutType,
    build_workout,
)

HISTORY_DAYS = 63
NOVICE_WEEKLY_HOURS = 2
WEEKLY_HOURS_PER_STARTING_LEVEL = 3
MAX_STARTING_LEVEL = 5


class WorkoutStatus(StrEnum):
    PLANNED = "planned"
    DONE = "done"
    MISSED = "missed"
    SKIPPED = "skipped"
    MOVED = "moved"


PENDING_STATUSES = (WorkoutStatus.PLANNED, WorkoutStatus.MOVED)


@dataclass(frozen=True)
class Rider:
    """weekly_minutes starts on Monday. levels holds the level of each type's next workout."""

    age: int
    target_mode: TargetMode
    thresholds: Thresholds
    weekly_minutes: tuple[int, ...]
    recent_weekly_hours: float
    max_hard_days: int = 2
    includes_strength: bool = False
    levels: Mapping[WorkoutType, int] = field(default_factory=dict, hash=False)

    @property
    def has_threshold(self) -> bool:
        return self.thresholds.ftp_w is not None or self.thresholds.thr_hr is not None

    @property
    def is_novice(self) -> bool:
        return self.recent_weekly_hours < NOVICE_WEEKLY_HOURS

    def get_level(self, workout_type: WorkoutType) -> int:
        starting_level = MIN_LEVEL + int(self.recent_weekly_hours / WEEKLY_HOURS_PER_STARTING_LEVEL)
        return self.levels.get(workout_type, min(starting_level, MAX_STARTING_LEVEL))


@dataclass(frozen=True)
class ScheduledWorkout:
    """is_pinned marks a deliberate adjustment, which replanning keeps where it can."""

    id: UUID
    plan_id: UUID
    date: datetime.date
    prescription: Prescription
    planned_load: float
    status: WorkoutStatus = WorkoutStatus.PLANNED
    is_key: bool = False
    is_pinned: bool = False
    moved_from: datetime.date | None = None

    @property
    def content(self) -> Workout:
        return build_workout(self.prescription)

    @property
    def type(self) -> WorkoutType:
        return self.content.type

    @property
    def name(self) -> str:
        return self.content.name

    @property
    def duration_s(self) -> int:
        return self.prescription.duration_s

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_STATUSES

    @property
    def is_done(self) -> bool:
        return self.status == WorkoutStatus.DONE

    @property
    def is_hard(self) -> bool:
        return self.type in HARD_TYPES

    @property
    def is_ride(self) -> bool:
        return self.content.is_ride

    @property
    def is_test(self) -> bool:
        return self.content.test_kind is not None


@dataclass(frozen=True)
class RideSummary:
    """load_source is None for a ride with no power, heart rate or rating."""

    date: datetime.date
    duration_s: int
    load: float
    load_source: TargetMode | None
    rpe: int | None = None
    workout_id: UUID | None = None


@dataclass(frozen=True)
class PlannerState:
    """A rider's schedule and everything that it depends on.

    workouts holds every status, from HISTORY_DAYS before today on. fitness is yesterday's.
    rides covers the same past days, and today.
    """

    today: datetime.date
    rider: Rider
    calendar: Calendar
    workouts: tuple[ScheduledWorkout, ...]
    fitness: FitnessDay
    rides: tuple[RideSummary, ...] = ()

    @property
    def form(self) -> float:
        """This morning's Form."""
        return self.fitness.fitness - self.fitness.fatigue

    def find_workout(self, workout_id: UUID) -> ScheduledWorkout | None:
        return next((workout for workout in self.workouts if workout.id == workout_id), None)
