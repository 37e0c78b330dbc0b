"""Races, organised events and club rides, and the Load that each is expected to add."""

import datetime
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

import numpy as np

from leadout.training.durations import SECONDS_PER_HOUR
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.ride_effort import RideEffort


class EventKind(StrEnum):
    RACE = "race"
    EVENT = "event"
    CLUB = "club"


class Priority(StrEnum):
    A = "A"
    B = "B"
    C = "C"


class Discipline(StrEnum):
    ROAD_RACE = "road_race"
    CRITERIUM = "criterium"
    TIME_TRIAL = "time_trial"
    GRAN_FONDO = "gran_fondo"
    GRAVEL = "gravel"
    CLIMB = "climb"


class ClubEffort(StrEnum):
    EASY = "easy"
    STEADY = "steady"
    HARD = "hard"


DEFAULT_DURATION_S = 7200
DISCIPLINE_DURATION_S = {
    Discipline.ROAD_RACE: 9000,
    Discipline.CRITERIUM: 3600,
    Discipline.TIME_TRIAL: 3600,
    Discipline.GRAN_FONDO: 18000,
    Discipline.GRAVEL: 14400,
    Discipline.CLIMB: 3600,
}
CLUB_EFFORTS = {
    ClubEffort.EASY: RideEffort(0.6, 74, 3),
    ClubEffort.STEADY: RideEffort(0.7, 81, 5),
    ClubEffort.HARD: RideEffort(0.8, 88, 7),
}
# The Intensity that a rider can sustain falls with the event's duration.
RACE_HOURS = (1, 2, 4, 6)
RACE_INTENSITIES = (0.95, 0.85, 0.75, 0.68)
RACE_HR_PCT = (98, 92, 85, 80)
RACE_RPES = (9, 7, 7, 6)


@dataclass(frozen=True)
class Event:
    id: UUID
    name: str
    date: datetime.date
    kind: EventKind
    priority: Priority
    discipline: Discipline | None = None
    duration_s: int | None = None
    effort: ClubEffort | None = None
    repeats_weekly: bool = False
    repeat_until: datetime.date | None = None
    start_time: datetime.time | None = None

    @property
    def is_club_ride(self) -> bool:
        return self.kind == EventKind.CLUB

    @property
    def is_hard(self) -> bool:
        return not self.is_club_ride or self.effort == ClubEffort.HARD

    @property
    def expected_duration_s(self) -> int:
        default_s = (
            DISCIPLINE_DURATION_S[self.discipline] if self.discipline else DEFAULT_DURATION_S
        )
        return self.duration_s or default_s

    def has_priority(self, *priorities: Priority) -> bool:
        """Club rides and weekly series get no taper or easy days, whatever their priority."""
        return self.priority in priorities and not (self.is_club_ride or self.repeats_weekly)

    def occurs_on(self, day: datetime.date) -> bool:
        if not self.repeats_weekly:
            return day == self.date
        is_in_range = self.date <= day <= (self.repeat_until or day)
        return is_in_range and day.weekday() == self.date.weekday()

    def get_load(self, mode: TargetMode) -> float:
        return self._estimate_effort().compute_load(self.expected_duration_s, mode)

    def _estimate_effort(self) -> RideEffort:
        if self.is_club_ride:
            return CLUB_EFFORTS[self.effort or ClubEffort.STEADY]
        hours = self.expected_duration_s / SECONDS_PER_HOUR
        return RideEffort(
            intensity=float(np.interp(hours, RACE_HOURS, RACE_INTENSITIES)),
            avg_hr_pct=float(np.interp(hours, RACE_HOURS, RACE_HR_PCT)),
            rpe=round(np.interp(hours, RACE_HOURS, RACE_RPES)),
        )
