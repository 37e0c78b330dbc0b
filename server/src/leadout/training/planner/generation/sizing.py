"""Shares a week's budget among its rides."""

from bisect import bisect_left
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

import numpy as np

from leadout.training.durations import SECONDS_PER_MINUTE
from leadout.training.planner.generation.budget import Budget
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import MIN_LEVEL, Prescription, build_workout, get_min_duration
from leadout.training.workouts.variants import DURATION_STEP_S

# Rides longer than this grow by a quarter of an hour at a time.
FINE_STEP_LIMIT_S = 7200
COARSE_STEP_S = 900
SHORT_DAY_S = 1800
MIN_REDUCED_FRACTION = 0.45

Rides = dict[date, Prescription]


@dataclass(frozen=True)
class RideRole:
    """weight is the ride's duration relative to the week's other rides.

    A ride passes preferred_max_s only when no other ride can take the time.
    """

    weight: float
    min_s: int
    preferred_max_s: int


HARD = RideRole(weight=1.0, min_s=2400, preferred_max_s=7200)
ENDURANCE = RideRole(weight=0.95, min_s=1800, preferred_max_s=12600)
RECOVERY = RideRole(weight=0.5, min_s=1800, preferred_max_s=3600)
# The long ride grows with the goal's duration, to about three quarters of a long event.
GOAL_DURATIONS_S = (3600, 18000, 28800)
LONG_RIDE_WEIGHTS = (1.6, 2.4, 2.6)
LONG_RIDE_PREFERRED_MAX_S = (14400, 16200, 21600)


def build_long_role(goal_duration_s: int) -> RideRole:
    return RideRole(
        weight=float(np.interp(goal_duration_s, GOAL_DURATIONS_S, LONG_RIDE_WEIGHTS)),
        min_s=HARD.min_s,
        preferred_max_s=round(
            np.interp(goal_duration_s, GOAL_DURATIONS_S, LONG_RIDE_PREFERRED_MAX_S)
        ),
    )


@dataclass(frozen=True)
class Slot:
    """A ride whose duration is still open."""

    date: date
    role: RideRole
    structure_key: str
    min_s: int
    max_s: int
    level: int = MIN_LEVEL

    def prescribe(self, duration_s: int) -> Prescription:
        return Prescription(self.structure_key, self.level, duration_s)


def list_durations(min_s: int, max_s: int) -> list[int]:
    """Return the round durations from min_s through max_s. A short day has every minute."""
    step_s = SECONDS_PER_MINUTE if max_s <= SHORT_DAY_S else DURATION_STEP_S
    return [
        duration_s
        for duration_s in range(min_s, max_s + 1, step_s)
        if duration_s <= FINE_STEP_LIMIT_S or duration_s % COARSE_STEP_S == 0
    ]


def compute_reduced_min_duration(structure_key: str, max_s: int) -> int:
    """Return the shortest ride of a recovery week or taper, on a day that allows max_s."""
    reduced_s = int(max_s * MIN_REDUCED_FRACTION / DURATION_STEP_S) * DURATION_STEP_S
    return max(min(reduced_s, RECOVERY.min_s), get_min_duration(structure_key))


def size_rides(slots: Sequence[Slot], budget: Budget, mode: TargetMode, min_count: int) -> Rides:
    """Return the rides nearest to budget.load that fit budget.duration_s.

    slots are in order of importance: a small Load leaves out those after the first min_count.
    """
    sizes = _list_week_sizes(slots, budget.duration_s)
    sizes = sizes[min(min_count, len(slots), len(sizes)) - 1 :]

    def prescribe_rides(durations_s: tuple[int, ...]) -> Rides:
        pairs = zip(slots, durations_s, strict=True)
        return {slot.date: slot.prescribe(duration_s) for slot, duration_s in pairs if duration_s}

    index = bisect_left(sizes, budget.load, key=lambda size: sum_loads(prescribe_rides(size), mode))
    nearest = [prescribe_rides(size) for size in sizes[max(index - 1, 0) : index + 1]]
    return min(nearest, key=lambda rides: abs(sum_loads(rides, mode) - budget.load), default={})


def sum_loads(rides: Rides, mode: TargetMode) -> float:
    return sum(build_workout(prescription).get_load(mode) for prescription in rides.values())


def _list_week_sizes(slots: Sequence[Slot], max_total_s: float) -> list[tuple[int, ...]]:
    """Return each slot's duration in ever larger weeks. One ride grows from each to the next."""
    increments = sorted(
        (_rank_increment(slot, duration_s), index, duration_s)
        for index, slot in enumerate(slots)
        for duration_s in list_durations(slot.min_s, slot.max_s)
    )
    durations_s = [0] * len(slots)
    sizes: list[tuple[int, ...]] = []
    for _, index, duration_s in increments:
        if not sizes or sum(durations_s) - durations_s[index] + duration_s <= max_total_s:
            durations_s[index] = duration_s
            sizes.append(tuple(durations_s))
    return sizes


def _rank_increment(slot: Slot, duration_s: int) -> tuple[bool, float]:
    if duration_s == slot.min_s:
        return False, 0
    return duration_s > slot.role.preferred_max_s, duration_s / slot.role.weight
