"""Workout files, for riders without a device platform."""

from dataclasses import dataclass
from uuid import UUID

from leadout.accounts.models import User
from leadout.connections.device_workouts import build_device_workout, require_ride
from leadout.connections.exports.fit_workout import encode_fit_workout
from leadout.connections.exports.zwo_workout import encode_zwo_workout
from leadout.connections.schemas import ExportFormat
from leadout.core.context import Context
from leadout.plans.workouts import get_visible_workout


@dataclass(frozen=True)
class WorkoutFile:
    name: str
    media_type: str
    content: bytes


def build_workout_file(
    context: Context, user: User, workout_id: UUID, export_format: ExportFormat
) -> WorkoutFile:
    workout = get_visible_workout(context, user, workout_id)
    require_ride(workout)
    device_workout = build_device_workout(workout, user)
    name = f"leadout-{workout.date}-{workout.content.type}.{export_format}"
    if export_format is ExportFormat.FIT:
        content = encode_fit_workout(device_workout, context.now)
        return WorkoutFile(name, "application/vnd.ant.fit", content)
    return WorkoutFile(name, "application/xml", encode_zwo_workout(device_workout))
