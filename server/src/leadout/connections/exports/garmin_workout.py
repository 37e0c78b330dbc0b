"""Encodes a workout as the JSON of Garmin's Training API."""

from collections.abc import Iterator
from itertools import count
from typing import Any

from leadout.connections.exports.device_workout import (
    DeviceStep,
    DeviceWorkout,
    StepBlock,
    group_repeats,
)
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import StepRole

INTENSITIES = {
    StepRole.WARMUP: "WARMUP",
    StepRole.WORK: "ACTIVE",
    StepRole.RECOVERY: "RECOVERY",
    StepRole.COOLDOWN: "COOLDOWN",
}
TARGET_TYPES = {TargetMode.POWER: "POWER", TargetMode.HR: "HEART_RATE", TargetMode.RPE: "OPEN"}


def build_garmin_workout(workout: DeviceWorkout) -> dict[str, Any]:
    # stepOrder counts through repeats and their children.
    step_orders = count(1)
    steps = [_build_block(block, step_orders) for block in group_repeats(workout.steps)]
    return {
        "workoutName": workout.name,
        "description": workout.description,
        "sport": "CYCLING",
        "workoutProvider": "Leadout",
        "workoutSourceId": "Leadout",
        "isSessionTransitionEnabled": False,
        "segments": [{"segmentOrder": 1, "sport": "CYCLING", "steps": steps}],
    }


def _build_block(block: StepBlock, step_orders: Iterator[int]) -> dict[str, Any]:
    if block.repeat_count == 1:
        return _build_step(block.steps[0], next(step_orders))
    return {
        "type": "WorkoutRepeatStep",
        "stepOrder": next(step_orders),
        "repeatType": "REPEAT_UNTIL_STEPS_CMPLT",
        "repeatValue": block.repeat_count,
        "skipLastRestStep": False,
        "steps": [_build_step(step, next(step_orders)) for step in block.steps],
    }


def _build_step(step: DeviceStep, step_order: int) -> dict[str, Any]:
    target_low, target_high = (None, None) if step.target_kind is TargetMode.RPE else step.target
    cadence_low, cadence_high = step.cadence_rpm or (None, None)
    return {
        "type": "WorkoutStep",
        "stepOrder": step_order,
        "intensity": INTENSITIES[step.role],
        "description": f"{step.title}. {step.cue}",
        "durationType": "TIME",
        "durationValue": step.duration_s,
        "targetType": TARGET_TYPES[step.target_kind],
        "targetValueLow": target_low,
        "targetValueHigh": target_high,
        "secondaryTargetType": "CADENCE" if step.cadence_rpm else None,
        "secondaryTargetValueLow": cadence_low,
        "secondaryTargetValueHigh": cadence_high,
    }
