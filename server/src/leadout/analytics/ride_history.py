"""Loads a fixed window of stored power curves, so that cost does not grow with a rider's past."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import func, select

from leadout.accounts.models import User
from leadout.analytics.schemas.power import BreakthroughResponse
from leadout.core.context import Context
from leadout.rides.models import Ride
from leadout.training.analytics.breakthroughs import detect_breakthrough
from leadout.training.analytics.critical_power import PowerModel, estimate_power_model
from leadout.training.analytics.power_history import RECENT_DAYS, PowerHistory


class RideCurves(NamedTuple):
    id: UUID
    date: date
    ftp_w: float | None
    power_curve: list[float]
    fatigued_power_curve: list[float]


class RideHistory:
    """Rides with measured power, oldest first."""

    def __init__(self, rides: Sequence[RideCurves]) -> None:
        dates = [ride.date for ride in rides]
        self.rides = rides
        self.power = PowerHistory(dates, [ride.power_curve for ride in rides])
        self.fatigued_power = PowerHistory(dates, [ride.fatigued_power_curve for ride in rides])
        self._index_by_ride_id = {ride.id: index for index, ride in enumerate(rides)}

    def find_power_model(self, ride: Ride) -> PowerModel | None:
        """Return the model that the rider started with, else the first that the ride supplies."""
        index = self._index_by_ride_id[ride.id]
        before = estimate_power_model(self.power.compute_bests_before(index), ride.ftp_w)
        return before or estimate_power_model(self.power.compute_bests_after(index), ride.ftp_w)

    def find_breakthrough(self, ride: Ride | RideCurves) -> BreakthroughResponse | None:
        index = self._index_by_ride_id[ride.id]
        breakthrough = detect_breakthrough(
            self.power.compute_bests_before(index),
            self.power.compute_bests_after(index),
            ride.ftp_w,
        )
        if breakthrough is None:
            return None
        return BreakthroughResponse(ride_id=ride.id, date=ride.date, **vars(breakthrough))

    def list_breakthroughs(self, start_date: date) -> list[BreakthroughResponse]:
        """Return the Breakthroughs from start_date on, newest first."""
        candidates = (self.rides[index] for index in reversed(self.power.list_new_best_indexes()))
        return [
            breakthrough
            for ride in candidates
            if ride.date >= start_date and (breakthrough := self.find_breakthrough(ride))
        ]


def load_ride_history(
    context: Context, user: User, end_date: date, day_count: int = RECENT_DAYS
) -> RideHistory:
    start_date = end_date - timedelta(days=day_count - 1)
    rows = context.session.execute(
        select(Ride.id, Ride.date, Ride.ftp_w, Ride.power_curve, Ride.fatigued_power_curve)
        .where(Ride.user_id == user.id, Ride.date.between(start_date, end_date))
        .where(func.cardinality(Ride.power_curve) > 0)
        .order_by(Ride.date, Ride.start_at)
    )
    return RideHistory([RideCurves(*row) for row in rows])
