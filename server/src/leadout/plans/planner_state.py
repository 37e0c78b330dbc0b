"""Reads a rider's rows into the planner's dataclasses."""

from collections.abc import Iterable
from dataclasses import fields
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import load_only

from leadout.accounts.models import User
from leadout.accounts.profile import MIN_AGE_YEARS, compute_age
from leadout.core.context import Context
from leadout.plans.models import Event, UnavailablePeriod, Workout
from leadout.plans.queries import (
    list_active_plans,
    list_events_from,
    list_overrides_from,
    list_periods_from,
    list_workouts_between,
)
from leadout.rides.daily_fitness import get_starting_fitness
from leadout.rides.models import Ride
from leadout.training import planner
from leadout.training.dates import ONE_DAY
from leadout.training.fitness_history import BEFORE_FIRST_RIDE
from leadout.training.planner.calendar import MAX_RETURN_DAYS


def load_planner_state(
    context: Context, user: User, end_date: date = date.max
) -> planner.PlannerState:
    """end_date omits later workouts, for a caller that only reads."""
    today = user.get_local_date(context.now)
    start_date = today - timedelta(days=planner.HISTORY_DAYS)
    rows = list_workouts_between(context, user, start_date, end_date)
    workouts = tuple(map(convert_workout, rows))
    rides = _list_ride_summaries(context, user, start_date)
    return planner.PlannerState(
        today=today,
        rider=_derive_levels(build_rider(context, user), workouts, rides),
        calendar=load_calendar(context, user, start_date),
        workouts=workouts,
        fitness=get_starting_fitness(context, user, today),
        rides=rides,
    )


def build_rider(context: Context, user: User) -> planner.Rider:
    """Return the rider's profile, without progression levels."""
    today = user.get_local_date(context.now)
    return planner.Rider(
        age=compute_age(user.birth_date, today) if user.birth_date else MIN_AGE_YEARS,
        target_mode=user.target_mode,
        thresholds=user.thresholds,
        weekly_minutes=tuple(user.weekday_minutes),
        recent_weekly_hours=user.recent_weekly_hours,
        max_hard_days=user.max_hard_days,
        includes_strength=user.strength_enabled,
    )


def load_calendar(context: Context, user: User, start_date: date) -> planner.Calendar:
    # A period that has ended can still have return days.
    periods = list_periods_from(context, user, start_date - timedelta(days=MAX_RETURN_DAYS))
    return planner.Calendar(
        plans=tuple(
            planner.Plan(row.id, row.start_date, row.end_date, row.goal_event_id)
            for row in list_active_plans(context, user)
        ),
        events=tuple(map(convert_event, list_events_from(context, user, start_date))),
        overrides={
            row.date: row.max_minutes for row in list_overrides_from(context, user, start_date)
        },
        unavailable_periods=tuple(map(convert_period, periods)),
    )


def get_planned_loads(context: Context, user: User, end_date: date) -> dict[date, float]:
    """Return the expected Load of each day from today, with today's rides included."""
    today = user.get_local_date(context.now)
    rows = () if user.external_plan else list_workouts_between(context, user, today, end_date)
    # Planned Load depends on neither past days nor Fitness, so they are not read.
    state = planner.PlannerState(
        today=today,
        rider=build_rider(context, user),
        # An A event yesterday cancels a weekly club ride today.
        calendar=load_calendar(context, user, today - ONE_DAY),
        workouts=tuple(map(convert_workout, rows)),
        fitness=BEFORE_FIRST_RIDE,
        rides=_list_ride_summaries(context, user, today),
    )
    return planner.compute_planned_loads(state, end_date)


def convert_workout(row: Workout) -> planner.ScheduledWorkout:
    return planner.ScheduledWorkout(
        id=row.id,
        plan_id=row.plan_id,
        date=row.date,
        prescription=row.prescription,
        planned_load=row.planned_load,
        status=row.status,
        is_key=row.is_key,
        is_pinned=row.is_pinned,
        moved_from=row.moved_from,
    )


def convert_event(row: Event) -> planner.Event:
    values = {field.name: getattr(row, field.name) for field in fields(planner.Event)}
    return planner.Event(**values)


def convert_period(row: UnavailablePeriod) -> planner.UnavailablePeriod:
    return planner.UnavailablePeriod(row.start_date, row.end_date, row.reason)


def convert_ride(ride: Ride) -> planner.RideSummary:
    return planner.RideSummary(
        date=ride.date,
        duration_s=ride.duration_s,
        load=ride.load,
        load_source=None if ride.needs_rating else ride.load_source,
        rpe=ride.rpe,
        workout_id=ride.workout_id,
    )


def _list_ride_summaries(
    context: Context, user: User, start_date: date
) -> tuple[planner.RideSummary, ...]:
    rides = context.session.scalars(
        select(Ride)
        .options(load_only(*(getattr(Ride, field.name) for field in fields(planner.RideSummary))))
        .where(Ride.user_id == user.id, Ride.date >= start_date)
        .order_by(Ride.start_at)
    )
    return tuple(map(convert_ride, rides))


def _derive_levels(
    rider: planner.Rider,
    workouts: Iterable[planner.ScheduledWorkout],
    rides: Iterable[planner.RideSummary],
) -> planner.Rider:
    """Progression levels are not stored, so a new rating or a deleted ride corrects them."""
    workouts_by_id = {workout.id: workout for workout in workouts}
    for ride in rides:
        if ride.workout_id in workouts_by_id:
            rider = planner.update_levels(rider, workouts_by_id[ride.workout_id], ride)
    return rider
