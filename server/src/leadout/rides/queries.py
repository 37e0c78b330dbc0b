from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import defer, selectinload
from sqlalchemy.orm.interfaces import LoaderOption

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.queries import get_owned_row
from leadout.rides.models import Ride


def defer_power_curves() -> list[LoaderOption]:
    """Return the options of a query that does not read Ride's two largest columns."""
    return [defer(Ride.power_curve), defer(Ride.fatigued_power_curve)]


def get_ride(context: Context, user: User, ride_id: UUID) -> Ride:
    return get_owned_row(context, Ride, ride_id, user.id)


def list_rides_between(
    context: Context, user: User, start_date: date, end_date: date
) -> list[Ride]:
    """Return the rides from start_date through end_date, oldest first."""
    query = select(Ride).where(Ride.user_id == user.id, Ride.date.between(start_date, end_date))
    return list(context.session.scalars(query.order_by(Ride.start_at)))


def list_recent_rides(
    context: Context, user: User, limit: int, before: datetime | None = None
) -> list[Ride]:
    """Return rides newest first. Duplicates are merged, so start_at is a unique page cursor."""
    query = (
        select(Ride)
        .where(Ride.user_id == user.id)
        .options(selectinload(Ride.recordings), selectinload(Ride.personal_bests))
        .options(*defer_power_curves())
        .order_by(Ride.start_at.desc())
        .limit(limit)
    )
    if before is not None:
        query = query.where(Ride.start_at < before)
    return list(context.session.scalars(query))
