"""The Premium analytics of the Fitness tab."""

from datetime import date, timedelta

from leadout.accounts.models import User
from leadout.analytics.ride_analytics import describe_balance
from leadout.analytics.ride_history import RideHistory, load_ride_history
from leadout.analytics.schemas.power import (
    CurvePoint,
    DurabilityPoint,
    DurabilityResponse,
    PowerAnalytics,
    WPrimeBalance,
)
from leadout.billing.limits import PremiumFeature, require_premium
from leadout.core.context import Context
from leadout.rides.queries import get_ride
from leadout.training.analytics.critical_power import MIDDLE_DURATION_S, estimate_power_model
from leadout.training.analytics.durability import Durability, compute_durability
from leadout.training.analytics.power_history import RECENT_DAYS, BestPowers
from leadout.training.analytics.rider_profile import compute_rider_profile, list_missing_efforts
from leadout.training.dates import ONE_WEEK
from leadout.training.power_curve import FATIGUING_WORK_KJ_PER_KG, get_curve_power

YEAR_DAYS = 365
DURABILITY_TREND_WEEKS = 12
SPARKLINE_BUCKET_COUNT = 48


def describe_power_analytics(context: Context, user: User) -> PowerAnalytics:
    require_premium(context, user, PremiumFeature.ANALYTICS)
    today = user.get_local_date(context.now)
    weight_kg = user.weight_kg
    # The year's first ride is compared with the RECENT_DAYS before it.
    history = load_ride_history(context, user, today, YEAR_DAYS + RECENT_DAYS)
    recent_bests = history.power.compute_bests(today)
    year_bests = history.power.compute_bests(today, YEAR_DAYS)
    return PowerAnalytics(
        power_curve=_list_curve_points(recent_bests, year_bests),
        power_model=estimate_power_model(recent_bests, user.ftp_w),
        recent_balance=_describe_recent_balance(context, user, history, today),
        durability=_describe_durability(history, today, user.ftp_w),
        durability_work_kj=round(FATIGUING_WORK_KJ_PER_KG * weight_kg) if weight_kg else None,
        rider_profile=compute_rider_profile(year_bests, weight_kg, user.sex) if weight_kg else None,
        missing_profile_durations_s=list_missing_efforts(year_bests),
        breakthroughs=history.list_breakthroughs(today - timedelta(days=YEAR_DAYS - 1)),
    )


def _list_curve_points(recent_bests: BestPowers, year_bests: BestPowers) -> list[CurvePoint]:
    return [
        CurvePoint(
            duration_s=duration_s, recent_watts=recent_bests[duration_s] or None, year_watts=watts
        )
        for duration_s, watts in year_bests.items()
        if watts
    ]


def _describe_recent_balance(
    context: Context, user: User, history: RideHistory, today: date
) -> WPrimeBalance | None:
    rides = [ride for ride in history.rides if today - ride.date < ONE_WEEK]
    if not rides:
        return None
    hardest = max(rides, key=lambda ride: get_curve_power(ride.power_curve, MIDDLE_DURATION_S) or 0)
    return describe_balance(history, get_ride(context, user, hardest.id), SPARKLINE_BUCKET_COUNT)


def _describe_durability(
    history: RideHistory, today: date, ftp_w: float | None
) -> DurabilityResponse | None:
    def compute_day(day: date) -> Durability | None:
        fatigued_bests = history.fatigued_power.compute_bests(day)
        return compute_durability(history.power.compute_bests(day), fatigued_bests, ftp_w)

    current = compute_day(today)
    if current is None:
        return None
    days = [today - ONE_WEEK * age for age in range(DURABILITY_TREND_WEEKS, -1, -1)]
    trend = [
        DurabilityPoint(date=day, score=durability.score)
        for day in days
        if (durability := compute_day(day))
    ]
    return DurabilityResponse(score=current.score, efforts=current.efforts, trend=trend)
