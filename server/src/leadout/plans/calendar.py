"""A range of days, with their workouts, events and availability."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.billing.limits import get_last_visible_date
from leadout.core.context import Context
from leadout.core.errors import InvalidInputError
from leadout.plans.events import describe_event
from leadout.plans.models import Workout
from leadout.plans.planner_state import load_calendar
from leadout.plans.schemas.calendar import (
    CalendarDay,
    CalendarResponse,
    CalendarRide,
    DateRangeQuery,
)
from leadout.plans.weeks import build_weeks
from leadout.plans.workout_responses import build_workout_responses
from leadout.plans.workouts import list_visible_workouts
from leadout.rides.models import Ride
from leadout.rides.queries import defer_power_curves
from leadout.training.dates import ONE_WEEK, get_monday, list_dates, list_week_dates
from leadout.training.planner import Calendar

MAX_WEEK_COUNT = 60
# How far outside a range its calendar reaches, for moved workouts and a goal that has just passed.
MARGIN = 2 * ONE_WEEK


def build_calendar(context: Context, user: User, query: DateRangeQuery) -> CalendarResponse:
    """The range defaults to this Monday through the last week of the last plan."""
    today = user.get_local_date(context.now)
    start_date = query.start_date or get_monday(min(today, query.end_date or today))
    calendar = load_calendar(context, user, min(start_date, today) - MARGIN)
    last_plan_date = max([start_date, *(plan.end_date for plan in calendar.plans)])
    end_date = query.end_date or list_week_dates(last_plan_date)[-1]
    if end_date - start_date >= MAX_WEEK_COUNT * ONE_WEEK:
        raise InvalidInputError("range_too_long", f"Choose up to {MAX_WEEK_COUNT} weeks.")
    workouts = list_calendar_workouts(context, user, start_date, end_date)
    return CalendarResponse(
        weeks=build_weeks(context, user, calendar, start_date, end_date),
        days=build_days(context, user, calendar, workouts, list_dates(start_date, end_date)),
        workouts=build_workout_responses(context, user, workouts),
    )


def list_calendar_workouts(
    context: Context, user: User, start_date: date, end_date: date
) -> list[Workout]:
    """Return the visible workouts that are in the range, or that moved out of it."""
    return [
        workout
        for workout in list_visible_workouts(context, user, start_date - MARGIN, end_date + MARGIN)
        if any(day and start_date <= day <= end_date for day in (workout.date, workout.moved_from))
    ]


def build_days(
    context: Context,
    user: User,
    calendar: Calendar,
    workouts: Sequence[Workout],
    dates: Sequence[date],
) -> list[CalendarDay]:
    today = user.get_local_date(context.now)
    last_visible_date = get_last_visible_date(context, user)
    days = {day: _build_day(user, calendar, day) for day in dates}
    for day in dates:
        if day > last_visible_date:
            days[day].unlocks_on = today + (day - last_visible_date)
    for workout in workouts:
        if workout.date in days:
            days[workout.date].workout_ids.append(workout.id)
        if workout.moved_from in days and workout.moved_from != workout.date:
            days[workout.moved_from].moved_workout_ids.append(workout.id)
    rides = context.session.scalars(
        select(Ride)
        .options(*defer_power_curves())
        .where(Ride.user_id == user.id, Ride.date.between(dates[0], dates[-1]))
        .order_by(Ride.start_at)
    )
    for ride in rides:
        days[ride.date].rides.append(CalendarRide.model_validate(ride))
    return list(days.values())


def _build_day(user: User, calendar: Calendar, day: date) -> CalendarDay:
    period = calendar.find_unavailable_period(day)
    return CalendarDay(
        date=day,
        events=[describe_event(user, event) for event in calendar.list_events(day)],
        available_minutes=calendar.overrides.get(day, user.weekday_minutes[day.weekday()]),
        has_override=day in calendar.overrides,
        unavailable_reason=period.reason if period else None,
    )
