from dataclasses import replace

import pytest

from leadout.training.planner import (
    RideSummary,
    WorkoutStatus,
    match_ride,
)
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import (
    Prescription,
)
from tests.support.planner_states import (
    build_planned_state,
    get_date,
    get_workout,
    ride_workout,
)

VO2 = replace(get_workout(build_planned_state(), 1), prescription=Prescription("vo2", 5, 3600))


@pytest.mark.parametrize("mode", TargetMode)
def test_ride_as_prescribed_matches(mode):
    assert match_ride(ride_workout(VO2, mode), [VO2]) == VO2


def test_short_commute_does_not_match():
    assert match_ride(RideSummary(VO2.date, 1200, 25, TargetMode.POWER), [VO2]) is None


def test_easy_ride_of_the_same_length_does_not_match_a_hard_workout():
    assert match_ride(RideSummary(VO2.date, 3600, 42, TargetMode.POWER), [VO2]) is None


def test_intervals_inside_a_longer_outdoor_ride_match():
    assert match_ride(RideSummary(VO2.date, 7200, 120, TargetMode.POWER), [VO2]) == VO2


def test_unrated_ride_matches_by_duration():
    assert match_ride(RideSummary(VO2.date, 3500, 0, None), [VO2]) == VO2


def test_ride_on_another_day_does_not_match():
    assert match_ride(ride_workout(VO2, date=get_date(2)), [VO2]) is None


def test_late_upload_matches_a_missed_workout():
    missed = replace(VO2, status=WorkoutStatus.MISSED)

    assert match_ride(ride_workout(VO2), [missed]) == missed


def test_ramp_test_that_ends_at_failure_matches():
    ramp = replace(VO2, prescription=Prescription("test_ramp", 1, 2700))

    assert match_ride(RideSummary(ramp.date, 1500, 28, TargetMode.POWER), [ramp]) == ramp
