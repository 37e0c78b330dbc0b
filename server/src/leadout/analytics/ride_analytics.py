from uuid import UUID

import numpy as np

from leadout.accounts.models import User
from leadout.analytics.ride_history import RideHistory, load_ride_history
from leadout.analytics.schemas.power import RideAnalytics, WPrimeBalance
from leadout.billing.limits import PremiumFeature, require_premium
from leadout.core.context import Context
from leadout.rides.models import Ride
from leadout.rides.queries import get_ride
from leadout.rides.samples import load_streams
from leadout.training.analytics.w_prime_balance import compute_ride_balances
from leadout.training.ride_charts import compute_bucket_duration

CHART_BUCKET_COUNT = 240


def describe_ride_analytics(context: Context, user: User, ride_id: UUID) -> RideAnalytics:
    ride = get_ride(context, user, ride_id)
    require_premium(context, user, PremiumFeature.ANALYTICS)
    if not ride.power_curve:
        return RideAnalytics(balance=None, breakthrough=None)
    history = load_ride_history(context, user, ride.date)
    return RideAnalytics(
        balance=describe_balance(history, ride, CHART_BUCKET_COUNT),
        breakthrough=history.find_breakthrough(ride),
    )


def describe_balance(
    history: RideHistory, ride: Ride, max_bucket_count: int
) -> WPrimeBalance | None:
    model = history.find_power_model(ride)
    if model is None:
        return None
    streams = load_streams(ride)
    balances_j = compute_ride_balances(model, streams.elapsed_s, streams.power_w)
    recorded_s = len(balances_j)
    bucket_s = compute_bucket_duration(recorded_s, max_bucket_count)
    lowest_balances_j = np.minimum.reduceat(balances_j, range(0, recorded_s, bucket_s))
    return WPrimeBalance(
        ride_id=ride.id,
        date=ride.date,
        power_model=model,
        recorded_s=recorded_s,
        bucket_s=bucket_s,
        balances_j=lowest_balances_j.round().tolist(),
        min_fraction=balances_j.min() / model.w_prime_j,
    )
