"""Reads workouts within the dates that the rider's tier shows."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from leadout.accounts.models import User
from leadout.billing.limits import get_last_visible_date
from leadout.core.context import Context
from leadout.core.queries import get_owned_row
from leadout.core.schemas import Page
from leadout.plans.models import Workout
from leadout.plans.queries import list_workouts_between
from leadout.plans.schemas.calendar import WorkoutQuery
from leadout.plans.schemas.workouts import WorkoutResponse
from leadout.plans.tier_checks import require_visible_date
from leadout.plans.workout_responses import build_workout_responses

# Above the workout count of a 52-week plan with daily rides and strength sessions.
PAGE_SIZE = 600
DEFAULT_LOOKBACK = timedelta(days=7)


def get_visible_workout(context: Context, user: User, workout_id: UUID) -> Workout:
    workout = get_owned_row(context, Workout, workout_id, user.id)
    require_visible_date(context, user, workout.date)
    return workout


def list_visible_workouts(
    context: Context, user: User, start_date: date, end_date: date, limit: int | None = None
) -> Sequence[Workout]:
    end_date = min(end_date, get_last_visible_date(context, user))
    return list_workouts_between(context, user, start_date, end_date, limit)


def build_workout_page(context: Context, user: User, query: WorkoutQuery) -> Page[WorkoutResponse]:
    """A page holds whole days, and its cursor is the first date of the next page."""
    default_start = user.get_local_date(context.now) - DEFAULT_LOOKBACK
    start_date = query.cursor or query.start_date or default_start
    end_date = query.end_date or date.max
    rows = list_visible_workouts(context, user, start_date, end_date, PAGE_SIZE + 1)
    next_date = rows[PAGE_SIZE].date if len(rows) > PAGE_SIZE else None
    rows = [row for row in rows if row.date != next_date]
    return Page(
        items=build_workout_responses(context, user, rows),
        next_cursor=next_date.isoformat() if next_date else None,
    )
