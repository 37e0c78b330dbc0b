"""What a rider's device calendars should hold."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.connections.device_workouts import build_device_workout
from leadout.connections.exports.device_workout import DeviceWorkout
from leadout.core.context import Context
from leadout.plans.models import DeviceSyncRequest, Workout
from leadout.plans.workouts import list_visible_workouts
from leadout.training.planner import WorkoutStatus


@dataclass(frozen=True)
class CalendarTarget:
    """request_version identifies the state of the plan that the target was built from."""

    user_id: UUID
    request_version: int | None
    today: date
    workouts: dict[UUID, DeviceWorkout]


def build_calendar_target(context: Context, user: User) -> CalendarTarget:
    return CalendarTarget(
        user_id=user.id,
        request_version=get_request_version(context, user.id),
        today=user.get_local_date(context.now),
        workouts={
            workout.id: build_device_workout(workout, user)
            for workout in list_upcoming_workouts(context, user)
            if workout.content.is_ride and not user.external_plan
        },
    )


def list_upcoming_workouts(context: Context, user: User) -> list[Workout]:
    workouts = list_visible_workouts(context, user, user.get_local_date(context.now), date.max)
    return [workout for workout in workouts if workout.is_pending]


def get_request_version(context: Context, user_id: UUID) -> int | None:
    return context.session.scalar(select(DeviceSyncRequest.version).filter_by(user_id=user_id))


def is_workout_done(context: Context, workout_id: UUID) -> bool:
    status = context.session.scalar(select(Workout.status).filter_by(id=workout_id))
    return status is WorkoutStatus.DONE
