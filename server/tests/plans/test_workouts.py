import pytest

from tests.support.plans import (
    TUESDAY,
    create_plan,
    get_workout_on,
    list_workouts,
)
from tests.support.responses import list_items, read_json


def test_step_has_a_target_in_each_mode(rider):
    create_plan(rider)

    warm_up = get_workout_on(rider, TUESDAY)["steps"][0]

    assert warm_up["targets"] == {
        "power": {"low": 118, "high": 132},
        "hr": {"low": 96, "high": 109},
        "rpe": {"low": 1, "high": 2},
    }


def test_time_in_zones_adds_up_to_the_duration_in_each_mode(rider):
    create_plan(rider)

    workout = get_workout_on(rider, TUESDAY)

    assert {sum(times) for times in workout["timeInZones"].values()} == {workout["durationS"]}


@pytest.mark.parametrize(("weekly_hours", "expected_ftp_w"), [(0, 168), (12, 272)])
def test_ramp_test_without_an_ftp_follows_weight_and_hours(
    create_rider, weekly_hours, expected_ftp_w
):
    rider = create_rider(ftpW=None, weightKg=80, recentWeeklyHours=weekly_hours)

    [ramp] = [test for test in list_items(rider, "/threshold-tests") if test["testKind"] == "ramp"]

    step = ramp["steps"][1]
    assert step["targets"]["power"]["low"] == round(expected_ftp_w * step["lowPct"] / 100)


def test_workouts_are_paged_without_gaps(premium_rider, monkeypatch):
    create_plan(premium_rider, goal_day_index=27)
    workouts = list_workouts(premium_rider)
    monkeypatch.setattr("leadout.plans.workouts.PAGE_SIZE", 12)

    page = read_json(premium_rider.get("/workouts"))
    later = list_items(premium_rider, "/workouts", cursor=page["nextCursor"])

    assert page["items"] + later == workouts
