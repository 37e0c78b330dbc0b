"""Encodes a workout as a FIT workout file."""

from datetime import datetime
from typing import Any

from garmin_fit_sdk import Encoder, Profile

from leadout.connections.exports.device_workout import DeviceStep, DeviceWorkout, group_repeats
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import StepRole

MILLISECONDS_PER_SECOND = 1000
CUSTOM_TARGET_VALUE = 0
INTENSITIES = {
    StepRole.WARMUP: "warmup",
    StepRole.WORK: "active",
    StepRole.RECOVERY: "recovery",
    StepRole.COOLDOWN: "cooldown",
}
# FIT reads a custom target below the offset as a percentage, and above it as watts or bpm.
TARGET_TYPES_AND_OFFSETS = {TargetMode.POWER: ("power", 1000), TargetMode.HR: ("heart_rate", 100)}

Message = dict[str, Any]


def encode_fit_workout(workout: DeviceWorkout, created_at: datetime) -> bytes:
    step_messages = _build_step_messages(workout)
    file_id = {
        "type": "workout",
        "manufacturer": "development",
        "product": 0,
        # A device keeps one file for each combination of these fields.
        "serial_number": workout.id.time_low,
        "time_created": created_at,
    }
    header = {"wkt_name": workout.name, "sport": "cycling", "num_valid_steps": len(step_messages)}
    encoder = Encoder()
    encoder.on_mesg(Profile["mesg_num"]["FILE_ID"], file_id)
    encoder.on_mesg(Profile["mesg_num"]["WORKOUT"], header)
    for index, message in enumerate(step_messages):
        encoder.on_mesg(Profile["mesg_num"]["WORKOUT_STEP"], {"message_index": index, **message})
    return bytes(encoder.close())


def _build_step_messages(workout: DeviceWorkout) -> list[Message]:
    messages: list[Message] = []
    for block in group_repeats(workout.steps):
        first_index = len(messages)
        messages += [_build_step_message(step) for step in block.steps]
        if block.repeat_count > 1:
            messages.append(
                {
                    "duration_type": "repeat_until_steps_cmplt",
                    "duration_value": first_index,
                    "target_value": block.repeat_count,
                }
            )
    return messages


def _build_step_message(step: DeviceStep) -> Message:
    message: Message = {
        "wkt_step_name": step.title,
        "notes": step.cue,
        "intensity": INTENSITIES[step.role],
        "duration_type": "time",
        "duration_value": step.duration_s * MILLISECONDS_PER_SECOND,
        "target_type": "open",
        "target_value": CUSTOM_TARGET_VALUE,
    }
    if step.target_kind in TARGET_TYPES_AND_OFFSETS:
        target_type, offset = TARGET_TYPES_AND_OFFSETS[step.target_kind]
        message |= {
            "target_type": target_type,
            "custom_target_value_low": step.target[0] + offset,
            "custom_target_value_high": step.target[1] + offset,
        }
    if step.cadence_rpm:
        message |= {
            "secondary_target_type": "cadence",
            "secondary_target_value": CUSTOM_TARGET_VALUE,
            "secondary_custom_target_value_low": step.cadence_rpm[0],
            "secondary_custom_target_value_high": step.cadence_rpm[1],
        }
    return message
