"""Builders of planner inputs: a typical rider, and seeded riders from the whole input space."""

from dataclasses import replace
from datetime import date, timedelta
from uuid import uuid4

from leadout.training.fitness import FitnessDay, estimate_fitness, project_fitness
from leadout.training.planner import (
    Calendar,
    Discipline,
    Event,
    EventKind,
    Plan,
    PlannerState,
    Priority,
    Rider,
    RideSummary,
    compute_plan_end,
    compute_planned_loads,
    replan,
)
from leadout.training.thresholds import TargetMode, Thresholds

MONDAY = date(2027, 3, 1)
THRESHOLDS = {
    TargetMode.POWER: Thresholds(ftp_w=250),
    TargetMode.HR: Thresholds(thr_hr=160),
    TargetMode.RPE: Thresholds(),
}
DAILY_MINUTES = (20, 25, 30, 40, 45, 47, 60, 60, 75, 90, 90, 120, 150, 180, 240, 300, 360)


def get_date(offset):
    """Return the date offset days after MONDAY."""
    return MONDAY + timedelta(days=offset)


def build_rider(target_mode=TargetMode.POWER, **fields):
    defaults = {
        "age": 38,
        "thresholds": THRESHOLDS[target_mode],
        "weekly_minutes": (0, 75, 60, 75, 0, 180, 120),
        "recent_weekly_hours": 6,
    }
    return Rider(target_mode=target_mode, **defaults | fields)


def build_event(day, priority=Priority.A, kind=EventKind.RACE, name="Spring Classic", **fields):
    return Event(uuid4(), name, day, kind, priority, **fields)


def build_empty_state(rider, today=MONDAY):
    fitness = estimate_fitness(rider.recent_weekly_hours, rider.target_mode)
    yesterday = FitnessDay(today - timedelta(days=1), fitness, fitness)
    return PlannerState(today, rider, Calendar(), (), yesterday)


def build_planned_state(rider=None, goal=None, today=MONDAY):
    """Return a state with a new plan for the event goal, or for general fitness."""
    plan = Plan(uuid4(), today, compute_plan_end(today, goal and goal.date), goal and goal.id)
    calendar = Calendar(plans=(plan,), events=(goal,) if goal else ())
    return replan(build_empty_state(rider or build_rider(), today), calendar=calendar).state


def edit_calendar(state, **fields):
    return replan(state, calendar=replace(state.calendar, **fields))


def ride_workout(workout, mode=TargetMode.POWER, load_factor=1.0, **fields):
    """Return the ride of a rider who follows workout, with load_factor times its Load."""
    load = workout.content.get_load(mode) * load_factor
    ride = RideSummary(workout.date, workout.duration_s, load, mode, workout_id=workout.id)
    return replace(ride, **fields)


def set_status(state, workouts, status):
    ids = {workout.id for workout in workouts}
    changed = (
        replace(workout, status=status) if workout.id in ids else workout
        for workout in state.workouts
    )
    return replace(state, workouts=tuple(changed))


def list_workouts(state, first, day_count=1):
    return [workout for workout in state.workouts if 0 <= (workout.date - first).days < day_count]


def get_workout(state, offset):
    (workout,) = list_workouts(state, get_date(offset))
    return workout


def project_days(state, end_date):
    return project_fitness(state.fitness, compute_planned_loads(state, end_date), end_date)


def sum_load(workouts):
    return sum(workout.planned_load for workout in workouts)


def sum_hours(workouts):
    return sum(workout.duration_s for workout in workouts) / 3600


def draw_weekly_minutes(random):
    """Half of the riders have the same time on every available day."""
    weekdays = random.sample(range(7), random.randint(1, 7))
    choices = [random.choice(DAILY_MINUTES)] if random.random() < 0.5 else DAILY_MINUTES
    return tuple(random.choice(choices) if weekday in weekdays else 0 for weekday in range(7))


def draw_rider(random):
    return build_rider(
        target_mode=random.choice(list(TargetMode)),
        age=random.randint(18, 80),
        weekly_minutes=draw_weekly_minutes(random),
        recent_weekly_hours=random.choice((0, 1, 2, 3, 4, 5, 6, 7.5, 9, 10, 12, 15, 18, 20)),
        max_hard_days=random.choice((2, 2, 2, 3)),
        includes_strength=random.random() < 0.25,
    )


def draw_rider_with_spare_time(random):
    """Return a rider whose availability is at least 1.4 times their recent hours."""
    rider = draw_rider(random)
    hours = min(rider.recent_weekly_hours, sum(rider.weekly_minutes) / 60 / 1.4)
    return replace(rider, recent_weekly_hours=hours)


def draw_start_date(random):
    return get_date(random.randrange(365))


def draw_event_plan(random, min_days=2, max_days=364):
    rider, today = draw_rider(random), draw_start_date(random)
    goal = build_event(
        today + timedelta(days=random.randint(min_days, max_days)),
        discipline=random.choice([None, *Discipline]),
    )
    return build_planned_state(rider, goal, today)
