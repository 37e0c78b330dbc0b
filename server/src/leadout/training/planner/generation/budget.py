"""How much a week may ask of the rider, in Load and in time."""

from dataclasses import dataclass, replace
from datetime import date
from statistics import mean

import numpy as np

from leadout.training.dates import DAYS_PER_WEEK, ONE_WEEK, list_week_dates
from leadout.training.durations import SECONDS_PER_HOUR
from leadout.training.fitness import FITNESS_WEIGHT, LOAD_PER_HOUR
from leadout.training.planner.days import find_upcoming_event
from leadout.training.planner.draft import Draft
from leadout.training.planner.events import Priority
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
# A fitter rider keeps more Load in a recovery week, or it would undo the block's gain.
RECOVERY_FITNESS = (30, 60, 160, 220)
RECOVERY_LOAD_FRACTIONS = (0.55, 0.59, 0.65, 0.675)
MIN_RECOVERY_LOAD_FRACTION = 0.55
RECOVERY_TIME_FRACTION = 0.9
CONSOLIDATION_DAYS = 38
MAX_LOAD_PER_FITNESS_BEFORE_EVENT = 1.45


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


def compute_week_budget(draft: Draft, week: WeekOutline, fitness: float) -> Budget:
    """Return the budget of a week that the rider starts at fitness."""
    budget = _compute_loading_budget(draft.state, week, fitness)
    if week.is_recovery:
        return _compute_recovery_budget(draft, week, fitness, budget)
    if find_upcoming_event(draft.state.calendar, week.start_date, CONSOLIDATION_DAYS, Priority.A):
        return _hold_load(draft, week, fitness, budget)
    return budget


def compute_first_week_limit(rider: Rider) -> float:
    """Return the most seconds that the first 7 days of a plan may hold."""
    hours = rider.recent_weekly_hours
    return (hours + MAX_FIRST_WEEK_INCREASE.compute_hours(hours)) * SECONDS_PER_HOUR


def sum_club_rides(draft: Draft, week_date: date) -> Budget:
    """Return the Load and time of the club rides in the week of week_date."""
    events = [
        event
        for day in list_week_dates(week_date)
        for event in draft.get_day(day).events
        if event.is_club_ride
    ]
    return Budget(
        load=sum(event.get_load(draft.rider.target_mode) for event in events),
        duration_s=sum(event.expected_duration_s for event in events),
    )


def _compute_loading_budget(state: PlannerState, week: WeekOutline, fitness: float) -> Budget:
    ceiling = max(FITNESS_CEILING, state.fitness.fitness + MIN_FITNESS_HEADROOM)
    ramp = min(float(np.interp(fitness, RAMP_FITNESS, RAMP_PER_WEEK)), ceiling - fitness)
    load = fitness * DAYS_PER_WEEK + ramp * LOAD_PER_FITNESS_POINT
    return Budget(load, _compute_weekly_hours(state, week) * SECONDS_PER_HOUR)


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


def _sum_week(draft: Draft, monday: date) -> Budget:
    workouts, club = draft.list_workouts(list_week_dates(monday)), sum_club_rides(draft, monday)
    return Budget(
        load=club.load + sum(workout.planned_load for workout in workouts),
        duration_s=club.duration_s + sum(workout.duration_s for workout in workouts),
    )


def _is_ordinary_week(draft: Draft, monday: date) -> bool:
    days = [draft.get_day(day) for day in list_week_dates(monday)]
    return all(day.plan_id and not (day.period or day.easy) for day in days)


def _compute_recovery_budget(
    draft: Draft, week: WeekOutline, fitness: float, loading_budget: Budget
) -> Budget:
    """Return a fraction of the two weeks before, or of a loading week if those were disrupted."""
    mondays = [week.start_date - ONE_WEEK * count for count in (1, 2)]
    references = [
        _sum_week(draft, monday) for monday in mondays if _is_ordinary_week(draft, monday)
    ]
    if not references:
        available_s = sum(draft.get_day(day).usual_s for day in list_week_dates(week.start_date))
        duration_s = min(loading_budget.duration_s, available_s)
        load = duration_s / SECONDS_PER_HOUR * LOAD_PER_HOUR[draft.rider.target_mode]
        references = [Budget(min(load, loading_budget.load), duration_s)]
    fraction = float(np.interp(fitness, RECOVERY_FITNESS, RECOVERY_LOAD_FRACTIONS))
    latest = references[0]
    load = fraction * min(latest.load, mean(reference.load for reference in references))
    return Budget(
        max(load, latest.load * MIN_RECOVERY_LOAD_FRACTION),
        latest.duration_s * RECOVERY_TIME_FRACTION,
    )


def _hold_load(draft: Draft, week: WeekOutline, fitness: float, budget: Budget) -> Budget:
    """Stop Load from growing far ahead of Fitness, which would leave Form low on race day."""
    recent_load = max(_sum_week(draft, week.start_date - ONE_WEEK * count).load for count in (1, 2))
    if week.index < STARTING_WEEK_COUNT or not recent_load:
        return budget
    limit = max(recent_load, fitness * DAYS_PER_WEEK * MAX_LOAD_PER_FITNESS_BEFORE_EVENT)
    return replace(budget, load=min(budget.load, limit))
