"""A private address at which calendar apps subscribe to the visible plan."""

import secrets
from datetime import date, timedelta

from sqlalchemy import delete, select

from leadout.accounts.models import User
from leadout.connections.exports.ical_feed import FeedEntry, encode_ical_feed
from leadout.connections.models import CalendarFeed
from leadout.core.context import Context
from leadout.core.encryption import compute_digest, create_cipher
from leadout.core.errors import NotFoundError
from leadout.core.rate_limits import enforce_rate_limit
from leadout.plans.models import Workout
from leadout.plans.workouts import list_visible_workouts
from leadout.training.planner import WorkoutStatus
from leadout.training.workouts import format_duration

HISTORY_DURATION = timedelta(days=28)
MAX_FETCH_COUNT_PER_MINUTE = 60


def find_feed_url(context: Context, user: User) -> str | None:
    feed = context.session.get(CalendarFeed, user.id)
    if feed is None:
        return None
    token = create_cipher(context.settings).decrypt(feed.encrypted_token).decode()
    return f"{context.settings.public_url}/calendar/{token}.ics"


def enable_feed(context: Context, user: User) -> None:
    if context.session.get(CalendarFeed, user.id) is not None:
        return
    token = secrets.token_urlsafe()
    context.session.add(
        CalendarFeed(
            user_id=user.id,
            token_digest=_compute_token_digest(context, token),
            encrypted_token=create_cipher(context.settings).encrypt(token.encode()),
        )
    )


def revoke_feed(context: Context, user: User) -> None:
    context.session.execute(delete(CalendarFeed).filter_by(user_id=user.id))


def render_feed(context: Context, token: str) -> bytes:
    digest = _compute_token_digest(context, token)
    user = context.session.scalar(select(User).join(CalendarFeed).filter_by(token_digest=digest))
    if user is None:
        raise NotFoundError("not_found", "This calendar link has been turned off.")
    enforce_rate_limit(context, f"feed:{user.id}", MAX_FETCH_COUNT_PER_MINUTE, window_s=60)
    start_date = user.get_local_date(context.now) - HISTORY_DURATION
    entries = (
        _build_entry(workout)
        for workout in list_visible_workouts(context, user, start_date, date.max)
        if workout.status is WorkoutStatus.DONE or (workout.is_pending and not user.external_plan)
    )
    return encode_ical_feed(entries, context.now)


def _build_entry(workout: Workout) -> FeedEntry:
    content = workout.content
    rows = [f"{item.name}: {item.set_count} × {item.repetitions}" for item in content.exercises]
    outline = rows or [f"{group.title}: {group.detail}" for group in content.groups]
    return FeedEntry(
        uid=f"{workout.id}@leadout",
        date=workout.date,
        title=f"{content.name} · {format_duration(content.duration_s)}",
        description="\n".join([content.purpose, "", *outline]),
    )


def _compute_token_digest(context: Context, token: str) -> str:
    return compute_digest(context.settings, "calendar_feed", token)
