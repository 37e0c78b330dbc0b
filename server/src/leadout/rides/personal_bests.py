from datetime import date

from sqlalchemy import delete, func, select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.rides.models import PersonalBest, Ride
from leadout.training.power_curve import PERSONAL_BEST_DURATIONS_S, get_curve_power


def list_current_bests(context: Context, user: User) -> list[PersonalBest]:
    """Return the standing best of each duration that has one, shortest first."""
    bests = context.session.scalars(
        select(PersonalBest)
        .where(PersonalBest.user_id == user.id)
        .order_by(PersonalBest.duration_s, PersonalBest.watts)
    )
    return list({best.duration_s: best for best in bests}.values())


def recompute_personal_bests(context: Context, user: User, start_date: date) -> None:
    context.session.execute(
        delete(PersonalBest).where(PersonalBest.user_id == user.id, PersonalBest.date >= start_date)
    )
    watts_by_duration = {best.duration_s: best.watts for best in list_current_bests(context, user)}
    rides = context.session.execute(
        select(Ride.id, Ride.date, Ride.power_curve)
        .where(Ride.user_id == user.id, Ride.date >= start_date)
        .where(func.cardinality(Ride.power_curve) > 0)
        .order_by(Ride.date, Ride.start_at)
    )
    for ride_id, ride_date, power_curve in rides:
        for duration_s in PERSONAL_BEST_DURATIONS_S:
            watts = get_curve_power(power_curve, duration_s)
            if watts is None or watts <= watts_by_duration.get(duration_s, 0):
                continue
            context.session.add(
                PersonalBest(
                    user_id=user.id,
                    ride_id=ride_id,
                    date=ride_date,
                    duration_s=duration_s,
                    watts=watts,
                    previous_watts=watts_by_duration.get(duration_s),
                )
            )
            watts_by_duration[duration_s] = watts
