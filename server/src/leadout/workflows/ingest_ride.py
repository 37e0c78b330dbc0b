"""The one pipeline for rides from files, the player, manual entry and the platforms."""

from uuid import UUID

from leadout.accounts.models import User
from leadout.coach.insights.delivery import react_to_ride
from leadout.core.context import Context
from leadout.plans.ride_adaptation import adapt_to_history, adapt_to_ride
from leadout.rides.activity import RecordingInput
from leadout.rides.history import recompute_history
from leadout.rides.models import Ride
from leadout.rides.recordings import StoredRide, store_recording
from leadout.workflows.remove_rides import delete_rides


def ingest_ride(
    context: Context, user: User, recording_input: RecordingInput, workout_id: UUID | None = None
) -> Ride:
    """workout_id names the workout that the player ran."""
    stored = store_ride(context, user, recording_input)
    recompute_history(context, user, stored.first_changed_date)
    adapt_to_ride(context, user, stored.ride, workout_id)
    if stored.is_new:
        react_to_ride(context, user, stored.ride)
    return stored.ride


def store_ride(context: Context, user: User, recording_input: RecordingInput) -> StoredRide:
    stored = store_recording(context, user, recording_input)
    delete_rides(context, user, stored.merged_rides)
    return stored


def apply_history(context: Context, user: User, stored_rides: list[StoredRide]) -> list[Ride]:
    """Run the steps that follow storage once for a whole batch, and return its distinct rides."""
    if not stored_rides:
        return []
    merged_rides = {ride for stored in stored_rides for ride in stored.merged_rides}
    distinct_rides = dict.fromkeys(stored.ride for stored in stored_rides)
    rides = [ride for ride in distinct_rides if ride not in merged_rides]
    recompute_history(context, user, min(stored.first_changed_date for stored in stored_rides))
    adapt_to_history(context, user, rides)
    return rides
