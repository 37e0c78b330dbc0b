"""Everything that the Plan tab shows, in one response that the app keeps for offline use."""

from collections.abc import Sequence
from datetime import date

from leadout.accounts.models import User
from leadout.billing.limits import get_last_visible_date
from leadout.core.context import Context
from leadout.plans.calendar import build_days, list_calendar_workouts
from leadout.plans.change_responses import build_change_response
from leadout.plans.history import find_pending_change
from leadout.plans.lifecycle import build_plan_response
from leadout.plans.models import Plan
from leadout.plans.next_goal import find_next_goal_prompt
from leadout.plans.planner_state import load_calendar
from leadout.plans.queries import list_active_plans
from leadout.plans.schemas.calendar import Countdown, CountdownUnit, PlanOverview
from leadout.plans.weeks import build_weeks
from leadout.plans.workout_responses import build_workout_responses
from leadout.training.dates import DAYS_PER_WEEK, ONE_DAY, ONE_WEEK, get_monday, list_dates
from leadout.training.planner.days import TAPER_DAYS

DETAILED_WEEK_COUNT = 3
# A general-fitness plan has no end, so its chart keeps only the latest past weeks.
GENERAL_PAST_WEEK_COUNT = 4


def build_overview(context: Context, user: User) -> PlanOverview:
    today = user.get_local_date(context.now)
    monday = get_monday(today)
    dates = list_dates(monday, monday + DETAILED_WEEK_COUNT * ONE_WEEK - ONE_DAY)
    plan = _select_plan(today, list_active_plans(context, user))
    chart_start, chart_end = _get_chart_range(plan, dates)
    calendar = load_calendar(context, user, chart_start)
    workouts = list_calendar_workouts(context, user, dates[0], dates[-1])
    last_visible_date = get_last_visible_date(context, user)
    change = find_pending_change(context, user)
    return PlanOverview(
        today=today,
        visible_until=None if last_visible_date == date.max else last_visible_date,
        external_plan=user.external_plan,
        plan=build_plan_response(user, plan) if plan else None,
        countdown=_build_countdown(today, plan) if plan else None,
        weeks=build_weeks(context, user, calendar, chart_start, chart_end),
        days=build_days(context, user, calendar, workouts, dates),
        workouts=build_workout_responses(context, user, workouts),
        pending_change=build_change_response(context, user, change) if change else None,
        next_goal_prompt=find_next_goal_prompt(context, user),
    )


def _select_plan(today: date, plans: Sequence[Plan]) -> Plan | None:
    """In the easy week after one goal, the countdown to the next has already begun."""
    upcoming = [plan for plan in plans if plan.goal_event and plan.goal_event.date >= today]
    return next(iter(upcoming or plans), None)


def _get_chart_range(plan: Plan | None, dates: list[date]) -> tuple[date, date]:
    if plan is None:
        return dates[0], dates[-1]
    start_date = min(get_monday(plan.start_date), dates[0])
    if plan.goal_event is None:
        start_date = max(start_date, dates[0] - GENERAL_PAST_WEEK_COUNT * ONE_WEEK)
    return start_date, plan.end_date


def _build_countdown(today: date, plan: Plan) -> Countdown | None:
    if plan.goal_event is None or plan.goal_event.date < today:
        return None
    day_count = (plan.goal_event.date - today).days
    unit = CountdownUnit.WEEKS if day_count > TAPER_DAYS else CountdownUnit.DAYS
    return Countdown(
        day_count=day_count,
        week_count=round(day_count / DAYS_PER_WEEK),
        unit=unit if day_count else CountdownUnit.RACE_DAY,
    )
