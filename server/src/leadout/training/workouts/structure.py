"""The parameters of a workout template."""

from dataclasses import dataclass
from enum import StrEnum

from leadout.training.workouts.steps import Effort, Range

MIN_LEVEL = 1
MAX_LEVEL = 10
MIN_DURATION_S = 600
MIN_HARD_DURATION_S = 900


class WorkoutType(StrEnum):
    RECOVERY = "recovery"
    ENDURANCE = "endurance"
    SWEETSPOT = "sweetspot"
    THRESHOLD = "threshold"
    VO2 = "vo2"
    ANAEROBIC = "anaerobic"
    STRENGTH = "strength"


HARD_TYPES = (WorkoutType.SWEETSPOT, WorkoutType.THRESHOLD, WorkoutType.VO2, WorkoutType.ANAEROBIC)
TYPE_NAMES = {
    WorkoutType.RECOVERY: "Recovery",
    WorkoutType.ENDURANCE: "Endurance",
    WorkoutType.SWEETSPOT: "Sweet Spot",
    WorkoutType.THRESHOLD: "Threshold",
    WorkoutType.VO2: "VO2 Max",
    WorkoutType.ANAEROBIC: "Anaerobic",
    WorkoutType.STRENGTH: "Strength",
}


@dataclass(frozen=True)
class Prescription:
    """The three values that determine a workout's steps."""

    structure_key: str
    level: int
    duration_s: int


@dataclass(frozen=True)
class Segment:
    """A part of an interval. weight is its duration relative to the other segments."""

    effort: Effort
    cue: str
    cadence_rpm: Range | None = None
    weight: int = 1


@dataclass(frozen=True)
class Structure:
    """A template of repeated intervals.

    The segments span one interval, or repeat every cycle_s within it. work_scale multiplies the
    interval time that the type and level call for. rest_s is the minimum between intervals.
    """

    key: str
    type: WorkoutType
    title: str
    purpose: str
    segments: tuple[Segment, ...] = ()
    interval_minutes: tuple[float, ...] = ()
    max_repeat_count: int = 5
    rest_s: int = 240
    cycle_s: int | None = None
    work_scale: float = 1.0
