"""Encodes a workout as a Wahoo plan file."""

from typing import Any

from leadout.connections.exports.device_workout import DeviceStep, DeviceWorkout
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import StepRole

BIKING_FAMILY_ID = 0
OUTDOOR_LOCATION_ID = 1
INTENSITY_TYPES = {
    StepRole.WARMUP: "wu",
    StepRole.WORK: "active",
    StepRole.RECOVERY: "recover",
    StepRole.COOLDOWN: "cd",
}
TARGET_TYPES = {TargetMode.POWER: "watts", TargetMode.HR: "hr", TargetMode.RPE: "rpe"}


def build_wahoo_plan(workout: DeviceWorkout) -> dict[str, Any]:
    return {
        "header": {
            "name": workout.name,
            "description": workout.description,
            "version": "1.0.0",
            "workout_type_family": BIKING_FAMILY_ID,
            "workout_type_location": OUTDOOR_LOCATION_ID,
        },
        "intervals": [_build_interval(step) for step in workout.steps],
    }


def _build_interval(step: DeviceStep) -> dict[str, Any]:
    # Bike computers show only the first target, so cadence comes second.
    ranges = {TARGET_TYPES[step.target_kind]: step.target}
    if step.cadence_rpm:
        ranges["rpm"] = step.cadence_rpm
    return {
        "name": step.title,
        "exit_trigger_type": "time",
        "exit_trigger_value": step.duration_s,
        "intensity_type": INTENSITY_TYPES[step.role],
        "targets": [
            {"type": kind, "low": low, "high": high} for kind, (low, high) in ranges.items()
        ],
    }
