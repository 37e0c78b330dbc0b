"""Fitness history as checkpoints: the days with rides, and the sign-up date.

Every other day follows from the checkpoint before it, so the cost of a history depends on the
number of rides and nothing has to be written at midnight.
"""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from datetime import date, timedelta

from leadout.training.dates import DAYS_PER_WEEK, ONE_DAY, list_dates
from leadout.training.fitness import (
    FATIGUE_WEIGHT,
    FITNESS_WEIGHT,
    FitnessDay,
    compute_next_day,
    project_fitness,
)

BEFORE_FIRST_RIDE = FitnessDay(date.min, fitness=0.0, fatigue=0.0)
SEED_LOOKBACK = timedelta(weeks=12)
MIN_COVERED_WEEK_COUNT = 9


@dataclass(frozen=True)
class Seed:
    """The Fitness that a rider's reported weekly hours imply on the sign-up date."""

    date: date
    fitness: float


def advance_fitness(previous: FitnessDay, day: date, load: float = 0.0) -> FitnessDay:
    """Return day, a date after previous, with load ridden on it and none in between."""
    rest_day_count = (day - previous.date).days - 1
    day_before = FitnessDay(
        date=day - ONE_DAY,
        fitness=previous.fitness * (1 - FITNESS_WEIGHT) ** rest_day_count,
        fatigue=previous.fatigue * (1 - FATIGUE_WEIGHT) ** rest_day_count,
    )
    return compute_next_day(day_before, load)


def is_seed_covered(seed: Seed, ride_dates: Iterable[date]) -> bool:
    """Return whether ride_dates cover enough of the weeks before seed to replace it."""
    week_indexes = {
        ((seed.date - ride_date).days - 1) // DAYS_PER_WEEK
        for ride_date in ride_dates
        if seed.date - SEED_LOOKBACK <= ride_date < seed.date
    }
    return len(week_indexes) >= MIN_COVERED_WEEK_COUNT


def compute_checkpoints(
    previous: FitnessDay, load_by_date: Mapping[date, float], seed: Seed | None
) -> list[FitnessDay]:
    """Return the checkpoints after previous. Every date in load_by_date is after previous."""
    seed_dates = [seed.date] if seed and seed.date > previous.date else []
    checkpoints = []
    for day in sorted({*load_by_date, *seed_dates}):
        load = load_by_date.get(day, 0.0)
        if seed and day == seed.date and advance_fitness(previous, day).fitness < seed.fitness:
            # The seed is the day's value without a ride, so a ride that day always adds to it.
            previous = _add_load(FitnessDay(day, seed.fitness, seed.fitness), load)
        else:
            previous = advance_fitness(previous, day, load)
        checkpoints.append(previous)
    return checkpoints


def expand_checkpoints(
    previous: FitnessDay, checkpoints: Iterable[FitnessDay], start_date: date, end_date: date
) -> list[FitnessDay]:
    """Return each day from start_date through end_date. previous is the last checkpoint before."""
    checkpoint_by_date = {checkpoint.date: checkpoint for checkpoint in checkpoints}
    days = []
    for day in list_dates(start_date, end_date):
        previous = checkpoint_by_date.get(day) or advance_fitness(previous, day)
        days.append(previous)
    return days


def forecast_fitness(
    today: FitnessDay, load_by_date: Mapping[date, float], end_date: date
) -> list[FitnessDay]:
    """Return the days after today. Today's entry in load_by_date includes today's rides."""
    pending_load = max(load_by_date.get(today.date, 0.0) - today.load, 0.0)
    return project_fitness(_add_load(today, pending_load), load_by_date, end_date)


def _add_load(day: FitnessDay, load: float) -> FitnessDay:
    return replace(
        day,
        fitness=day.fitness + load * FITNESS_WEIGHT,
        fatigue=day.fatigue + load * FATIGUE_WEIGHT,
        load=day.load + load,
    )
