from dataclasses import replace
from itertools import pairwise

import numpy as np
import pytest
from pytest import approx

from leadout.training.durations import format_duration
from leadout.training.load import compute_power_load, compute_rpe_load, compute_weighted_power
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import Prescription, build_workout
from leadout.training.workouts.variants import ease_prescription

VO2_5_BY_4 = build_workout(Prescription("vo2", 7, 3600))


def test_name_states_the_intervals():
    assert VO2_5_BY_4.name == "VO2 Max 5 × 4"


def test_repeated_steps_form_one_group():
    assert [group.title for group in VO2_5_BY_4.groups] == [
        "Warm up",
        "5 × 4 min hard",
        "3 min easy between",
        "Cool down",
    ]


def test_intervals_know_their_position():
    positions = [
        (step.repeat_index, step.repeat_count) for step in VO2_5_BY_4.steps if step.role == "work"
    ]

    assert positions == [(1, 5), (2, 5), (3, 5), (4, 5), (5, 5)]


def test_time_in_zone_counts_the_intervals():
    assert VO2_5_BY_4.compute_time_in_zones(TargetMode.POWER)[4] == 20 * 60


@pytest.mark.parametrize("mode", TargetMode)
def test_time_in_zones_adds_up_to_the_duration(mode):
    assert sum(VO2_5_BY_4.compute_time_in_zones(mode)) == 3600


@pytest.mark.parametrize(("duration_s", "expected"), [(179, "rpe"), (180, "hr")])
def test_hr_mode_uses_rpe_under_3_minutes(duration_s, expected):
    step = replace(VO2_5_BY_4.steps[3], duration_s=duration_s)

    assert step.get_target(TargetMode.HR).kind == expected


def test_power_load_equals_that_of_a_ride_at_the_targets():
    watts = np.concatenate(
        [np.full(step.duration_s, step.height * 250) for step in VO2_5_BY_4.steps]
    )

    ridden_load = compute_power_load(3600, compute_weighted_power(watts), ftp_w=250)

    assert VO2_5_BY_4.get_load(TargetMode.POWER) == approx(ridden_load, abs=0.05)


def test_rpe_load_uses_the_expected_rating():
    assert VO2_5_BY_4.get_load(TargetMode.RPE) == approx(compute_rpe_load(3600, rpe=7))


@pytest.mark.parametrize("mode", TargetMode)
@pytest.mark.parametrize(
    ("harder", "easier"),
    list(pairwise(["anaerobic", "vo2", "threshold", "sweetspot", "endurance", "recovery"])),
)
def test_easing_gives_the_next_type_with_less_load(harder, easier, mode):
    prescription = Prescription(harder, 5, 4500)

    eased = build_workout(ease_prescription(prescription, mode))

    assert eased.type == easier
    assert eased.get_load(mode) < build_workout(prescription).get_load(mode)


@pytest.mark.parametrize(
    ("duration_s", "expected"),
    [(30, "30 s"), (240, "4 min"), (330, "5 min 30 s"), (3600, "1 h"), (3900, "1 h 05")],
)
def test_duration_is_formatted_as_riders_say_it(duration_s, expected):
    assert format_duration(duration_s) == expected
