import numpy as np
import pytest

from leadout.rides.interval_results import compare_intervals
from leadout.training.ride_metrics import ScoredChannel
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.steps import LIGHT, REST, THRESHOLD, Step, StepRole
from tests.support.plans import TUESDAY, create_plan, get_workout_on, ride_workout
from tests.support.rides import post_ride

TWO_INTERVALS = [
    Step(600, LIGHT, StepRole.WARMUP, cue=""),
    Step(600, THRESHOLD, StepRole.WORK, cue=""),
    Step(600, REST, StepRole.RECOVERY, cue=""),
    Step(600, THRESHOLD, StepRole.WORK, cue=""),
]


def get_analysis(rider, ride):
    return rider.get(f"/rides/{ride['id']}/analysis").raise_for_status().json()


def test_downsampled_chart_keeps_a_one_second_peak(rider):
    ride = post_ride(rider, duration_s=10_000, power=[200] * 5000 + [1200] + [200] * 4999)

    [chart] = get_analysis(rider, ride)["channelCharts"]

    assert len(chart["peaks"]) <= 180
    assert max(chart["peaks"]) == 1200


def test_dropout_is_a_gap_in_the_chart(rider):
    ride = post_ride(rider, duration_s=3, heart_rate=[140, None, 150])

    assert get_analysis(rider, ride)["channelCharts"][0]["means"] == [140, None, 150]


def test_time_in_zone_uses_power(rider):
    ride = post_ride(rider, duration_s=900, power=[100] * 600 + [250] * 300, heart_rate=150)

    zone_times_s = get_analysis(rider, ride)["zoneTimesS"]

    assert zone_times_s == [600, 0, 0, 300, 0, 0, 0]


def test_time_in_zone_uses_heart_rate_without_power(rider):
    zone_times_s = get_analysis(rider, post_ride(rider, heart_rate=144))["zoneTimesS"]

    assert zone_times_s == [0, 0, 3600, 0, 0]


def test_best_effort_is_located_in_the_ride(rider):
    ride = post_ride(rider, duration_s=260, power=[100] * 100 + [400] * 60 + [100] * 100)

    effort = get_analysis(rider, ride)["bestEfforts"][-1]

    assert effort == {"durationS": 60, "watts": 400, "startS": 100, "endS": 160}


def test_power_is_charted_without_zones_when_ftp_is_unknown(create_rider):
    rider = create_rider(ftpW=None)

    chart = get_analysis(rider, post_ride(rider, power=200))["effortChart"]

    assert chart["bars"][0] == {"value": 200, "zoneIndex": None}


def test_ride_without_samples_has_no_charts(rider):
    analysis = get_analysis(rider, post_ride(rider))

    assert (analysis["effortChart"], analysis["channelCharts"]) == (None, [])


@pytest.mark.parametrize(
    ("effort", "expected_outcome"), [(1, "on_target"), (0.85, "below"), (1.15, "above")]
)
def test_intervals_are_compared_with_their_targets(effort, expected_outcome):
    power_w = np.repeat([150.0, 248 * effort, 125, 248 * effort], 600)

    intervals = compare_intervals(ScoredChannel(TargetMode.POWER, power_w, 250), TWO_INTERVALS)

    assert [interval.outcome for interval in intervals] == [expected_outcome] * 2


def test_interval_after_an_early_finish_is_not_ridden():
    power_w = np.repeat([150.0, 248.0], 600)

    intervals = compare_intervals(ScoredChannel(TargetMode.POWER, power_w, 250), TWO_INTERVALS)

    assert [interval.actual for interval in intervals] == [248, None]


def test_planned_workout_ridden_as_prescribed_is_on_target(rider, clock):
    create_plan(rider)
    clock.advance_time(days=TUESDAY)

    ride = ride_workout(rider, get_workout_on(rider, TUESDAY))

    assert {item["outcome"] for item in get_analysis(rider, ride)["intervals"]} == {"on_target"}
