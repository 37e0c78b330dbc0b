"""How much a week may ask of the rider, in Load and in time."""

from dataclasses import dataclass

import numpy as np

from leadout.training.dates import DAYS_PER_WEEK, ONE_WEEK
from leadout.training.durations import SECONDS_PER_HOUR
from leadout.training.fitness import FITNESS_WEIGHT
from leadout.training.planner.outline import WeekOutline
from leadout.training.planner.state import PlannerState, Rider

# The weekly Load, above maintenance, that raises Fitness by 1.
LOAD_PER_FITNESS_POINT = DAYS_PER_WEEK / (1 - (1 - FITNESS_WEIGHT) ** DAYS_PER_WEEK)
# A fitter rider loses more Fitness in a recovery week, so the loading weeks gain more.
RAMP_FITNESS = (30, 150)
RAMP_PER_WEEK = (3.5, 5.3)
# Race-day Form is between 10% of Fitness and +25, a range that closes at Fitness 250.
FITNESS_CEILING = 200
MIN_FITNESS_HEADROOM = 12
MIN_WEEKLY_HOURS = 2
MAX_WEEKLY_HOURS = 28
# The partial first week and the first full week both count as the start.
STARTING_WEEK_COUNT = 2
RIDDEN_WEEK_COUNT = 4


@dataclass(frozen=True)
class Increase:
    """An increase in weekly hours: the larger of a fraction of them and a fixed amount."""

    fraction: float
    hours: float

    def compute_hours(self, weekly_hours: float) -> float:
        return max(weekly_hours * self.fraction, self.hours)


STARTING_INCREASE = Increase(0.2, 1.5)
MAX_FIRST_WEEK_INCREASE = Increase(0.3, 2)
WEEKLY_INCREASE = Increase(0.06, 0.4)
MAX_SEASON_INCREASE = Increase(0.6, 7)


@dataclass(frozen=True)
class Budget:
    load: float
    duration_s: float


def compute_loading_budget(state: PlannerState, week: WeekOutline, fitness: float) -> Budget:
    """Return the budget of a loading week that the rider starts at fitness."""
    ceiling = max(FITNESS_CEILING, state.fitness.fitness + MIN_FITNESS_HEADROOM)
    ramp = min(float(np.interp(fitness, RAMP_FITNESS, RAMP_PER_WEEK)), ceiling - fitness)
    load = fitness * DAYS_PER_WEEK + ramp * LOAD_PER_FITNESS_POINT
    return Budget(load, _compute_weekly_hours(state, week) * SECONDS_PER_HOUR)


def compute_first_week_limit(rider: Rider) -> float:
    """Return the most seconds that the first 7 days of a plan may hold."""
    hours = rider.recent_weekly_hours
    return (hours + MAX_FIRST_WEEK_INCREASE.compute_hours(hours)) * SECONDS_PER_HOUR


def _compute_weekly_hours(state: PlannerState, week: WeekOutline) -> float:
    recent = state.rider.recent_weekly_hours
    if week.index >= STARTING_WEEK_COUNT:
        recent = max(recent, _compute_ridden_weekly_hours(state))
    starting = max(recent + STARTING_INCREASE.compute_hours(recent), MIN_WEEKLY_HOURS)
    growth = WEEKLY_INCREASE.compute_hours(recent) * max(
        week.loading_index + 1 - STARTING_WEEK_COUNT, 0
    )
    season_limit = recent + MAX_SEASON_INCREASE.compute_hours(recent)
    return min(starting + growth, season_limit, max(MAX_WEEKLY_HOURS, starting))


def _compute_ridden_weekly_hours(state: PlannerState) -> float:
    """Fitness is no guide to hours, because it keeps the scale of an earlier target mode."""
    first_date = state.today - ONE_WEEK * RIDDEN_WEEK_COUNT
    duration_s = sum(ride.duration_s for ride in state.rides if ride.date > first_date)
    return duration_s / SECONDS_PER_HOUR / RIDDEN_WEEK_COUNT
