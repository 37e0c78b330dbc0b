"""What a rider says about whether a workout was done."""

from uuid import UUID

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.errors import ConflictError, InvalidInputError
from leadout.notifications.updates import publish_update
from leadout.plans.models import Workout
from leadout.plans.progression import adjust_progression
from leadout.plans.ride_links import LINK_WINDOW, link_ride, reopen_workout, unlink_ride
from leadout.plans.workouts import get_visible_workout
from leadout.rides.models import Ride
from leadout.training.planner import WorkoutStatus


def link_ride_manually(context: Context, user: User, ride: Ride, workout_id: UUID) -> Workout:
    workout = get_visible_workout(context, user, workout_id)
    if ride.workout_id == workout.id:
        return workout
    if workout.status is WorkoutStatus.DONE:
        raise ConflictError("workout_done", "Another ride already completed that workout.")
    if abs(workout.date - ride.date) > LINK_WINDOW:
        raise InvalidInputError(
            "workout_too_far", f"Choose a workout within {LINK_WINDOW.days} days of the ride."
        )
    link_ride(context, user, ride, workout)
    workout.manual_ride_id = ride.id
    adjust_progression(context, user, ride)
    return workout


def unlink_ride_manually(context: Context, user: User, ride: Ride) -> None:
    if ride.workout_id is None:
        return
    context.session.get_one(Workout, ride.workout_id).manual_ride_id = ride.id
    unlink_ride(context, user, ride)
    adjust_progression(context, user, ride)


def complete_strength_session(context: Context, user: User, workout_id: UUID) -> Workout:
    workout = _get_strength_session(context, user, workout_id)
    workout.status = WorkoutStatus.DONE
    publish_update(context, user.id, "plan")
    return workout


def reopen_strength_session(context: Context, user: User, workout_id: UUID) -> Workout:
    workout = _get_strength_session(context, user, workout_id)
    if ride := context.session.scalar(select(Ride).where(Ride.workout_id == workout.id)):
        unlink_ride_manually(context, user, ride)
    elif workout.status is WorkoutStatus.DONE:
        reopen_workout(context, user, workout)
    return workout


def _get_strength_session(context: Context, user: User, workout_id: UUID) -> Workout:
    workout = get_visible_workout(context, user, workout_id)
    if workout.content.is_ride:
        raise InvalidInputError("ride_required", "Add or link a ride to complete this workout.")
    return workout
