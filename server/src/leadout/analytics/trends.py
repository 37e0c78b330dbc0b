from datetime import date
from itertools import zip_longest

from leadout.accounts.models import User
from leadout.analytics.schemas.trends import WeeklyTotals
from leadout.core.context import Context
from leadout.rides.models import Ride
from leadout.rides.queries import list_rides_between
from leadout.training.dates import ONE_WEEK, get_monday

TREND_WEEK_COUNT = 12


def list_weekly_totals(context: Context, user: User) -> list[WeeklyTotals]:
    """Return TREND_WEEK_COUNT ISO weeks, oldest first. The last is the current week."""
    today = user.get_local_date(context.now)
    mondays = [get_monday(today) - ONE_WEEK * age for age in reversed(range(TREND_WEEK_COUNT))]
    rides_by_monday: dict[date, list[Ride]] = {monday: [] for monday in mondays}
    for ride in list_rides_between(context, user, mondays[0], today):
        rides_by_monday[get_monday(ride.date)].append(ride)
    return [_sum_rides(monday, rides) for monday, rides in rides_by_monday.items()]


def _sum_rides(monday: date, rides: list[Ride]) -> WeeklyTotals:
    times_by_zone = zip_longest(*(ride.zone_times_s or [] for ride in rides), fillvalue=0)
    return WeeklyTotals(
        start_date=monday,
        ride_count=len(rides),
        duration_s=sum(ride.duration_s for ride in rides),
        load=sum(ride.load for ride in rides),
        zone_times_s=[sum(times_s) for times_s in times_by_zone],
    )
