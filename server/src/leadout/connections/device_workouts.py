"""Converts the plan's workouts into the form that devices and files receive."""

from leadout.accounts.models import User
from leadout.connections.exports.device_workout import DeviceStep, DeviceWorkout
from leadout.core.errors import ConflictError
from leadout.plans.models import Workout
from leadout.plans.workout_responses import resolve_targets
from leadout.training.workouts import Step, StepRole, ThresholdTestKind


def require_ride(workout: Workout) -> None:
    if not workout.content.is_ride:
        raise ConflictError(
            "not_a_ride", "Strength sessions stay in the app. They have no targets."
        )


def build_device_workout(workout: Workout, user: User) -> DeviceWorkout:
    content = workout.content
    is_time_trial = content.test_kind is ThresholdTestKind.THRESHOLD_HR
    return DeviceWorkout(
        id=workout.id,
        date=workout.date,
        time_zone=user.time_zone,
        name=content.name,
        description=content.purpose,
        steps=tuple(_build_step(step, user, is_time_trial) for step in content.steps),
    )


def _build_step(step: Step, user: User, is_time_trial: bool) -> DeviceStep:
    target_kind = step.get_target(user.target_mode).kind
    target = getattr(resolve_targets(step, user.thresholds), target_kind)
    return DeviceStep(
        duration_s=step.duration_s,
        role=step.role,
        label=step.label,
        cue=step.cue,
        target_kind=target_kind,
        target=(target.low, target.high),
        ftp_fraction=None if is_time_trial and step.role is StepRole.WORK else step.height,
        cadence_rpm=step.cadence_rpm,
    )
