"""Rides as the app shows them, together with their planned workouts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.schemas import Page
from leadout.plans.models import Workout
from leadout.rides.analysis import analyze_ride
from leadout.rides.ftp_prompt import find_ftp_prompt
from leadout.rides.models import Ride
from leadout.rides.queries import get_ride, list_recent_rides
from leadout.rides.schemas.analysis import RideAnalysis
from leadout.rides.schemas.rides import FtpPromptResponse, RideResponse

# "Z" needs no escaping in a query string, unlike the "+" of an offset.
CURSOR_FORMAT = "%Y-%m-%dT%H:%M:%S.%fZ"


def describe_ride(context: Context, user: User, ride: Ride) -> RideResponse:
    return _describe_rides(context, user, [ride])[0]


def describe_ride_page(
    context: Context, user: User, limit: int, before: datetime | None
) -> Page[RideResponse]:
    rides = list_recent_rides(context, user, limit + 1, before)
    next_cursor = rides[limit - 1].start_at.strftime(CURSOR_FORMAT) if len(rides) > limit else None
    return Page(items=_describe_rides(context, user, rides[:limit]), next_cursor=next_cursor)


def describe_ride_analysis(context: Context, user: User, ride_id: UUID) -> RideAnalysis:
    ride = get_ride(context, user, ride_id)
    workout = context.session.get(Workout, ride.workout_id) if ride.workout_id else None
    return analyze_ride(ride, workout.content.steps if workout else [])


def _describe_rides(context: Context, user: User, rides: list[Ride]) -> list[RideResponse]:
    ftp_prompt = find_ftp_prompt(context, user)
    workouts = context.session.scalars(
        select(Workout).where(Workout.id.in_([ride.workout_id for ride in rides]))
    )
    name_by_workout_id = {workout.id: workout.content.name for workout in workouts}
    responses = [RideResponse.model_validate(ride) for ride in rides]
    for response in responses:
        if response.workout_id is not None:
            response.workout_name = name_by_workout_id[response.workout_id]
        if ftp_prompt is not None and ftp_prompt.ride_id == response.id:
            response.ftp_prompt = FtpPromptResponse.model_validate(ftp_prompt)
    return responses
