"""Tracks which local days have been closed, for each rider who has had a plan."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.models import DayCursor
from leadout.training.dates import ONE_DAY

# A claimed rider whom the worker fails to process becomes due again after this time.
CLAIM_TIMEOUT = timedelta(minutes=15)


def has_unclosed_day(context: Context, user: User) -> bool:
    open_date = context.session.scalar(
        select(DayCursor.open_date).where(DayCursor.user_id == user.id)
    )
    return open_date is not None and open_date != user.get_local_date(context.now)


def advance_day_cursor(context: Context, user: User) -> None:
    """Record that every day before today is closed, and make the rider due at local midnight."""
    today = user.get_local_date(context.now)
    midnight = user.get_local_midnight(today + ONE_DAY)
    context.session.merge(DayCursor(user_id=user.id, open_date=today, due_at=midnight))


def expire_day_cursor(context: Context, user: User) -> None:
    """Make the rider due now, so that the midnight job picks up a new time zone."""
    context.session.execute(
        update(DayCursor).where(DayCursor.user_id == user.id).values(due_at=context.now)
    )


def claim_due_riders(context: Context, limit: int) -> Sequence[UUID]:
    """Return up to limit riders past their midnight. Concurrent calls get different riders."""
    due_riders = (
        select(DayCursor.user_id)
        .where(DayCursor.due_at <= context.now)
        .order_by(DayCursor.due_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    return context.session.scalars(
        update(DayCursor)
        .where(DayCursor.user_id == due_riders.c.user_id)
        .values(due_at=context.now + CLAIM_TIMEOUT)
        .returning(DayCursor.user_id)
    ).all()
