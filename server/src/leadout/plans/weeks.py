"""The phase and the totals of each week. Totals are shown on both tiers."""

from datetime import date

from sqlalchemy import Date, cast, func, select

from leadout.accounts.models import User
from leadout.billing.limits import get_last_visible_date
from leadout.core.context import Context
from leadout.plans.models import Workout
from leadout.plans.planner_state import build_rider
from leadout.plans.schemas.calendar import CalendarWeek
from leadout.rides.models import Ride
from leadout.training.dates import DAYS_PER_WEEK, ONE_WEEK, get_monday, list_dates, list_week_dates
from leadout.training.planner import Calendar, Rider, WorkoutStatus, outline_weeks
from leadout.training.planner.outline import outline_calendar

Weeks = dict[date, CalendarWeek]


def build_weeks(
    context: Context, user: User, calendar: Calendar, start_date: date, end_date: date
) -> list[CalendarWeek]:
    """Return every ISO week that the range touches."""
    dates = list_dates(get_monday(start_date), list_week_dates(end_date)[-1])
    last_visible_date = get_last_visible_date(context, user)
    weeks = {
        monday: CalendarWeek(start_date=monday, is_locked=monday > last_visible_date)
        for monday in dates[::DAYS_PER_WEEK]
    }
    _add_phases(weeks, build_rider(context, user), calendar)
    _add_workout_totals(context, user, weeks, dates)
    _add_ride_totals(context, user, weeks, dates)
    _add_event_totals(user, weeks, calendar, dates)
    return list(weeks.values())


def _add_phases(weeks: Weeks, rider: Rider, calendar: Calendar) -> None:
    effective_outlines = outline_calendar(rider, calendar)
    for plan in calendar.plans:
        goal = calendar.find_goal(plan)
        week_count = (goal.date - get_monday(plan.start_date)) // ONE_WEEK + 1 if goal else None
        for outline in outline_weeks(rider, calendar, plan):
            week = weeks.get(outline.start_date)
            if week is not None and outline == effective_outlines[outline.start_date]:
                week.plan_id = plan.id
                week.number = outline.index + 1
                week.week_count = week_count
                week.phase = outline.phase
                week.is_recovery = outline.is_recovery
                week.has_goal_event = week.number == week_count


def _add_workout_totals(context: Context, user: User, weeks: Weeks, dates: list[date]) -> None:
    monday = cast(func.date_trunc("week", Workout.date), Date)
    totals = context.session.execute(
        select(monday, func.count(), func.sum(Workout.planned_load), func.sum(Workout.duration_s))
        .where(Workout.user_id == user.id, Workout.date.between(dates[0], dates[-1]))
        .where(Workout.status != WorkoutStatus.SKIPPED)
        .group_by(monday)
    )
    for start_date, workout_count, load, duration_s in totals:
        week = weeks[start_date]
        week.workout_count = workout_count
        week.planned_load = round(load, 1)
        week.duration_s = duration_s


def _add_ride_totals(context: Context, user: User, weeks: Weeks, dates: list[date]) -> None:
    monday = cast(func.date_trunc("week", Ride.date), Date)
    totals = context.session.execute(
        select(monday, func.sum(Ride.load))
        .where(Ride.user_id == user.id, Ride.date.between(dates[0], dates[-1]))
        .group_by(monday)
    )
    for start_date, load in totals:
        weeks[start_date].actual_load = round(load, 1)


def _add_event_totals(user: User, weeks: Weeks, calendar: Calendar, dates: list[date]) -> None:
    for day in dates:
        for event in calendar.list_events(day):
            if not calendar.find_unavailable_period(day):
                week = weeks[get_monday(day)]
                week.planned_load = round(week.planned_load + event.get_load(user.target_mode), 1)
                week.duration_s += event.expected_duration_s
