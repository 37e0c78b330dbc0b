"""Row queries. They ignore the rider's tier; responses read workouts through workouts.py."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.models import (
    AvailabilityOverride,
    Event,
    Plan,
    PlanStatus,
    UnavailablePeriod,
    Workout,
)


def list_active_plans(context: Context, user: User) -> Sequence[Plan]:
    """Return the event plans in date order, then the general-fitness plan."""
    return context.session.scalars(
        select(Plan)
        .where(Plan.user_id == user.id, Plan.status == PlanStatus.ACTIVE)
        .order_by(Plan.goal_event_id.is_(None), Plan.end_date)
        # Reloads goal_event after a change of goal_event_id in this transaction.
        .execution_options(populate_existing=True)
    ).all()


def list_workouts_between(
    context: Context, user: User, start_date: date, end_date: date, limit: int | None = None
) -> Sequence[Workout]:
    """Return the workouts in date order, with each day's ride before its strength session."""
    return context.session.scalars(
        select(Workout)
        .where(Workout.user_id == user.id, Workout.date.between(start_date, end_date))
        .order_by(Workout.date, Workout.planned_load.desc(), Workout.id)
        .limit(limit)
    ).all()


def list_events_from(context: Context, user: User, start_date: date) -> Sequence[Event]:
    """Return the events, and the weekly club rides, that have not ended before start_date."""
    is_repeating = Event.repeats_weekly & (
        func.coalesce(Event.repeat_until, date.max) >= start_date
    )
    return context.session.scalars(
        select(Event)
        .where(Event.user_id == user.id, ~Event.is_removed)
        .where((Event.date >= start_date) | is_repeating)
        .order_by(Event.date, Event.id)
    ).all()


def list_overrides_from(
    context: Context, user: User, start_date: date
) -> Sequence[AvailabilityOverride]:
    return context.session.scalars(
        select(AvailabilityOverride)
        .where(AvailabilityOverride.user_id == user.id, AvailabilityOverride.date >= start_date)
        .order_by(AvailabilityOverride.date)
    ).all()


def list_periods_from(
    context: Context, user: User, start_date: date
) -> Sequence[UnavailablePeriod]:
    return context.session.scalars(
        select(UnavailablePeriod)
        .where(UnavailablePeriod.user_id == user.id, UnavailablePeriod.end_date >= start_date)
        .order_by(UnavailablePeriod.start_date, UnavailablePeriod.end_date)
    ).all()
