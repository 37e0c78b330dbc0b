"""Fitness, Fatigue and Form: exponentially weighted averages of daily Load.

The daily weight is 1 - exp(-1 / days), as in GoldenCheetah.
"""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

from leadout.training.dates import DAYS_PER_WEEK, ONE_DAY
from leadout.training.thresholds import TargetMode

FITNESS_DAYS = 42
FATIGUE_DAYS = 7
FITNESS_WEIGHT = 1 - math.exp(-1 / FITNESS_DAYS)
FATIGUE_WEIGHT = 1 - math.exp(-1 / FATIGUE_DAYS)
LOAD_PER_HOUR = {TargetMode.POWER: 50, TargetMode.HR: 60, TargetMode.RPE: 90}


@dataclass(frozen=True)
class FitnessDay:
    """fitness and fatigue include the Load of date; form is that morning's value."""

    date: date
    fitness: float
    fatigue: float
    form: float = 0.0
    load: float = 0.0


def compute_next_day(previous: FitnessDay, load: float) -> FitnessDay:
    """Return the day after previous, given the Load ridden on it."""
    return FitnessDay(
        date=previous.date + ONE_DAY,
        fitness=previous.fitness + (load - previous.fitness) * FITNESS_WEIGHT,
        fatigue=previous.fatigue + (load - previous.fatigue) * FATIGUE_WEIGHT,
        form=previous.fitness - previous.fatigue,
        load=load,
    )


def project_fitness(
    previous: FitnessDay, load_by_date: Mapping[date, float], end_date: date
) -> list[FitnessDay]:
    """Return each day after previous, through end_date. A missing date has Load 0."""
    days = []
    while previous.date < end_date:
        load = load_by_date.get(previous.date + ONE_DAY, 0.0)
        previous = compute_next_day(previous, load)
        days.append(previous)
    return days


def estimate_fitness(recent_weekly_hours: float, target_mode: TargetMode) -> float:
    """Return the Fitness that steady riding of recent_weekly_hours converges to."""
    return recent_weekly_hours * LOAD_PER_HOUR[target_mode] / DAYS_PER_WEEK
