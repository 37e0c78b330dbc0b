"""A private address at which calendar apps subscribe to the visible plan."""

from datetime import date, timedelta
from secrets import compare_digest
from uuid import UUID

from sqlalchemy import delete, select

from leadout.accounts.models import User
from leadout.billing.limits import get_last_visible_date
from leadout.connections.exports.ical_feed import FeedEntry, encode_ical_feed
from leadout.connections.models import CalendarFeed
from leadout.core.context import Context
from leadout.core.encryption import compute_digest
from leadout.core.errors import NotFoundError
from leadout.core.rate_limits import enforce_rate_limit
from leadout.plans.models import Workout
from leadout.plans.planner_state import load_calendar
from leadout.plans.workouts import list_visible_workouts
from leadout.training.dates import list_dates
from leadout.training.durations import format_duration
from leadout.training.planner import WorkoutStatus

HISTORY_DURATION = timedelta(days=28)
# A weekly club ride can repeat without end.
EVENT_HORIZON = timedelta(days=365)
MAX_FETCH_COUNT_PER_MINUTE = 60


def find_feed_url(context: Context, user: User) -> str | None:
    feed_id = _find_feed_id(context, user)
    if feed_id is None:
        return None
    signature = _compute_signature(context, feed_id)
    return f"{context.settings.public_url}/calendar/{feed_id}/{signature}.ics"


def enable_feed(context: Context, user: User) -> None:
    if _find_feed_id(context, user) is None:
        context.session.add(CalendarFeed(user_id=user.id))


def revoke_feed(context: Context, user: User) -> None:
    context.session.execute(delete(CalendarFeed).filter_by(user_id=user.id))


def render_feed(context: Context, feed_id: UUID, signature: str) -> bytes:
    user = _authenticate_feed(context, feed_id, signature)
    enforce_rate_limit(context, f"feed:{user.id}", MAX_FETCH_COUNT_PER_MINUTE, window_s=60)
    start_date = user.get_local_date(context.now) - HISTORY_DURATION
    entries = [
        _build_workout_entry(workout)
        for workout in list_visible_workouts(context, user, start_date, date.max)
        if workout.status is WorkoutStatus.DONE or (workout.is_pending and not user.external_plan)
    ]
    return encode_ical_feed(entries + _list_event_entries(context, user, start_date), context.now)


def _authenticate_feed(context: Context, feed_id: UUID, signature: str) -> User:
    user = context.session.scalar(select(User).join(CalendarFeed).where(CalendarFeed.id == feed_id))
    expected_signature = _compute_signature(context, feed_id)
    if user is None or not compare_digest(signature.encode(), expected_signature.encode()):
        raise NotFoundError("not_found", "This calendar link has been turned off.")
    return user


def _build_workout_entry(workout: Workout) -> FeedEntry:
    content = workout.content
    rows = [f"{item.name}: {item.set_count} × {item.repetitions}" for item in content.exercises]
    outline = rows or [f"{group.title}: {group.detail}" for group in content.groups]
    return FeedEntry(
        uid=f"{workout.id}@leadout",
        date=workout.date,
        title=f"{content.name} · {format_duration(content.duration_s)}",
        description="\n".join([content.purpose, "", *outline]),
    )


def _list_event_entries(context: Context, user: User, start_date: date) -> list[FeedEntry]:
    calendar = load_calendar(context, user, start_date)
    horizon_date = user.get_local_date(context.now) + EVENT_HORIZON
    end_date = min(horizon_date, get_last_visible_date(context, user))
    return [
        FeedEntry(
            uid=f"{event.id}-{day}@leadout",
            date=day,
            title=event.name,
            description=f"Starts at {event.start_time:%H:%M}" if event.start_time else "",
        )
        for day in list_dates(start_date, end_date)
        for event in calendar.list_events(day)
    ]


def _find_feed_id(context: Context, user: User) -> UUID | None:
    return context.session.scalar(select(CalendarFeed.id).filter_by(user_id=user.id))


def _compute_signature(context: Context, feed_id: UUID) -> str:
    return compute_digest(context.settings, "calendar_feed", str(feed_id))
