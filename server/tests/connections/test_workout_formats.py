"""Each format is read back with a library that did not write it."""

from datetime import UTC, date, datetime
from io import BytesIO
from uuid import uuid4

import fitdecode
import pytest
from lxml import etree

from dev.platforms.garmin import has_valid_step_orders
from leadout.accounts.models import User
from leadout.connections.device_workouts import build_device_workout
from leadout.connections.exports.fit_workout import encode_fit_workout
from leadout.connections.exports.garmin_workout import build_garmin_workout
from leadout.connections.exports.wahoo_plan import build_wahoo_plan
from leadout.connections.exports.zwo_workout import encode_zwo_workout
from leadout.plans.models import Workout
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import MAX_LEVEL, StepRole
from leadout.training.workouts.library import STRUCTURES

# The lowest limit among Garmin devices.
MAX_FIT_STEP_COUNT = 50


def build_library_workout(structure_key="sweetspot", mode=TargetMode.POWER, duration_s=7200):
    user = User(ftp_w=250, thr_hr=160, time_zone="UTC", preferred_target_mode=mode)
    workout = Workout(
        id=uuid4(),
        date=date(2027, 4, 13),
        structure_key=structure_key,
        level=MAX_LEVEL,
        duration_s=duration_s,
    )
    return build_device_workout(workout, user)


def read_fit_steps(workout):
    content = encode_fit_workout(workout, datetime(2027, 4, 12, tzinfo=UTC))
    with fitdecode.FitReader(BytesIO(content), check_crc=fitdecode.CrcCheck.RAISE) as reader:
        return [
            {field.name: field.raw_value for field in frame.fields}
            for frame in reader
            if isinstance(frame, fitdecode.FitDataMessage) and frame.name == "workout_step"
        ]


def expand_fit_repeats(messages):
    steps = []
    for index, message in enumerate(messages):
        if "repeat_steps" in message:
            steps += messages[message["duration_step"] : index] * (message["repeat_steps"] - 1)
        else:
            steps.append(message)
    return steps


def find_garmin_work_step(workout):
    blocks = build_garmin_workout(workout)["segments"][0]["steps"]
    steps = [step for block in blocks for step in block.get("steps", [block])]
    return next(step for step in steps if step["intensity"] == "ACTIVE")


def find_work_index(workout):
    return [step.role for step in workout.steps].index(StepRole.WORK)


@pytest.mark.parametrize("structure_key", STRUCTURES)
def test_fit_keeps_every_duration_and_power_target(structure_key):
    workout = build_library_workout(structure_key)

    steps = [
        (
            step["duration_time"] / 1000,
            (step["custom_target_power_low"] - 1000, step["custom_target_power_high"] - 1000),
        )
        for step in expand_fit_repeats(read_fit_steps(workout))
    ]

    assert steps == [(step.duration_s, step.target) for step in workout.steps]


@pytest.mark.parametrize("structure_key", STRUCTURES)
def test_fit_stays_within_the_step_limit_of_garmin_devices(structure_key):
    assert len(read_fit_steps(build_library_workout(structure_key))) <= MAX_FIT_STEP_COUNT


@pytest.mark.parametrize("structure_key", STRUCTURES)
def test_garmin_steps_are_numbered_within_the_limit(structure_key):
    assert has_valid_step_orders(build_garmin_workout(build_library_workout(structure_key)))


def test_fit_has_heart_rate_targets():
    workout = build_library_workout(mode=TargetMode.HR)

    step = read_fit_steps(workout)[find_work_index(workout)]

    assert step["custom_target_heart_rate_low"] - 100 == 147


def test_fit_has_cadence_targets():
    workout = build_library_workout(mode=TargetMode.HR)

    step = read_fit_steps(workout)[find_work_index(workout)]

    assert step["secondary_custom_target_cadence_low"] == 85


def test_fit_names_the_effort_of_a_step_ridden_by_feel():
    workout = build_library_workout(mode=TargetMode.RPE)

    step = read_fit_steps(workout)[find_work_index(workout)]

    assert step["wkt_step_name"] == "Strong, effort 6/10"


@pytest.mark.parametrize(
    ("mode", "expected_target"),
    [
        (TargetMode.POWER, ("POWER", 220, 230)),
        (TargetMode.HR, ("HEART_RATE", 147, 154)),
        (TargetMode.RPE, ("OPEN", None, None)),
    ],
)
def test_garmin_receives_the_target_of_the_mode_with_cadence(mode, expected_target):
    step = find_garmin_work_step(build_library_workout(mode=mode))

    assert (step["targetType"], step["targetValueLow"], step["targetValueHigh"]) == expected_target
    assert (step["secondaryTargetValueLow"], step["secondaryTargetValueHigh"]) == (85, 95)


@pytest.mark.parametrize(
    ("mode", "expected_target"),
    [
        (TargetMode.POWER, {"type": "watts", "low": 220, "high": 230}),
        (TargetMode.HR, {"type": "hr", "low": 147, "high": 154}),
        (TargetMode.RPE, {"type": "rpe", "low": 6, "high": 6}),
    ],
)
def test_wahoo_receives_the_target_of_the_mode_before_cadence(mode, expected_target):
    workout = build_library_workout(mode=mode)

    interval = build_wahoo_plan(workout)["intervals"][find_work_index(workout)]

    assert interval["targets"] == [expected_target, {"type": "rpm", "low": 85, "high": 95}]


@pytest.mark.parametrize("structure_key", STRUCTURES)
def test_zwo_lasts_as_long_as_the_workout(structure_key):
    root = etree.fromstring(encode_zwo_workout(build_library_workout(structure_key)))

    assert root.xpath("sum(/workout_file/workout/*/@Duration)") == 7200


@pytest.mark.parametrize("mode", TargetMode)
def test_zwo_has_fractions_of_ftp_in_every_mode(mode):
    workout = build_library_workout(mode=mode)

    segment = etree.fromstring(encode_zwo_workout(workout)).find("workout")[
        find_work_index(workout)
    ]

    assert (segment.tag, segment.get("Power"), segment.get("Cadence")) == (
        "SteadyState",
        "0.900",
        "90",
    )


def test_zwo_lets_the_rider_pace_the_threshold_test():
    workout = build_library_workout("test_threshold_hr", TargetMode.RPE, duration_s=3300)

    root = etree.fromstring(encode_zwo_workout(workout))

    assert root.xpath("sum(//FreeRide/@Duration)") == 1800
