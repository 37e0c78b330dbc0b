from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.rides.activity import RecordingInput
from leadout.rides.models import Ride
from leadout.workflows.ingest_ride import apply_history, store_ride


def ingest_history(
    context: Context, user: User, recording_inputs: list[RecordingInput]
) -> list[Ride]:
    """Store earlier rides, which get no Coach review."""
    stored_rides = [store_ride(context, user, recording) for recording in recording_inputs]
    return apply_history(context, user, stored_rides)
