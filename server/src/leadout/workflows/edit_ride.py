"""What a rider enters by hand: ratings, names, exclusions and manual rides."""

from uuid import UUID, uuid4

from leadout.accounts.models import User
from leadout.coach.insights.delivery import react_to_rating
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.plans.ride_adaptation import adapt_to_ride
from leadout.rides.errors import InvalidStartError
from leadout.rides.history import recompute_history
from leadout.rides.inputs import build_manual_input
from leadout.rides.models import Ride, RideSource
from leadout.rides.queries import get_ride
from leadout.rides.recordings import list_rides_starting_near
from leadout.rides.schemas.rides import ManualRideInput, RideUpdate
from leadout.rides.scoring import refresh_ride
from leadout.workflows.ingest_ride import ingest_ride

ATTRIBUTE_BY_FIELD = {"name": "custom_name"}


def edit_ride(context: Context, user: User, ride_id: UUID, update: RideUpdate) -> Ride:
    ride = get_ride(context, user, ride_id)
    for field_name, value in update.model_dump(exclude_unset=True).items():
        setattr(ride, ATTRIBUTE_BY_FIELD.get(field_name, field_name), value)
    refresh_ride(ride)
    recompute_history(context, user, ride.date)
    adapt_to_ride(context, user, ride)
    react_to_rating(context, user, ride)
    return ride


def add_manual_ride(context: Context, user: User, body: ManualRideInput) -> Ride:
    _validate_start(context, user, body, edited_ride=None)
    return ingest_ride(context, user, build_manual_input(body, external_id=str(uuid4())))


def edit_manual_ride(context: Context, user: User, ride_id: UUID, body: ManualRideInput) -> Ride:
    ride = get_ride(context, user, ride_id)
    if ride.source is not RideSource.MANUAL:
        raise ConflictError("ride_is_recorded", "A recorded ride’s time and distance can’t change.")
    _validate_start(context, user, body, edited_ride=ride)
    ride.custom_name = ride.rpe = None
    return ingest_ride(context, user, build_manual_input(body, ride.external_id))


def _validate_start(
    context: Context, user: User, body: ManualRideInput, edited_ride: Ride | None
) -> None:
    if user.get_local_date(body.start_at) > user.get_local_date(context.now):
        raise InvalidStartError
    # Merged as a duplicate, what the rider typed would disappear behind the other ride.
    if set(list_rides_starting_near(context, user, body.start_at)) - {edited_ride}:
        raise ConflictError("ride_exists", "You already have a ride that starts at that time.")
