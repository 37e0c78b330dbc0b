from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.ride_adaptation import release_rides
from leadout.rides.history import recompute_history
from leadout.rides.models import Ride, RideSource
from leadout.rides.recordings import list_recordings
from leadout.rides.scoring import refresh_ride


def delete_rides(context: Context, user: User, rides: list[Ride]) -> None:
    """Delete rides with all their recordings."""
    if not rides:
        return
    release_rides(context, user, rides)
    for ride in rides:
        context.session.delete(ride)
    recompute_history(context, user, min(ride.date for ride in rides))


def remove_recordings(
    context: Context, user: User, source: RideSource, external_id: str | None = None
) -> None:
    """Remove one or all of source's recordings. A ride with another recording falls back to it."""
    recordings = set(list_recordings(context, user, source, external_id))
    rides = {recording.ride for recording in recordings}
    emptied_rides = [ride for ride in rides if recordings.issuperset(ride.recordings)]
    delete_rides(context, user, emptied_rides)

    changed_dates = []
    for ride in rides.difference(emptied_rides):
        previous_date = ride.date
        ride.recordings = [other for other in ride.recordings if other not in recordings]
        refresh_ride(ride)
        changed_dates += [previous_date, ride.date]
    if changed_dates:
        recompute_history(context, user, min(changed_dates))
