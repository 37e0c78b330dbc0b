import pytest

from leadout.training.load import compute_rpe_load
from tests.support.plans import (
    FRIDAY,
    MONDAY,
    TUESDAY,
    build_availability,
    create_plan,
    format_day,
    get_workout_on,
    list_changes,
    list_workouts,
    undo_change,
)
from tests.support.responses import read_json


@pytest.fixture(autouse=True)
def plan(rider):
    return create_plan(rider)


def test_availability_saved_in_the_profile_refits_the_plan_at_once(rider):
    rider.put("/me", json={"availability": build_availability(45, MONDAY, FRIDAY)})

    dates = [workout["date"] for workout in list_workouts(rider)]
    assert dates == [format_day(index) for index in (0, 4, 7, 11)]


def test_undo_of_a_profile_change_restores_the_profile(rider):
    profile = read_json(rider.get("/me"))
    rider.put("/me", json={"availability": build_availability(45, FRIDAY), "strengthEnabled": True})

    undo_change(rider, list_changes(rider, "profile")[0])

    assert read_json(rider.get("/me")) == profile


def test_strength_setting_adds_strength_sessions(rider):
    rider.put("/me", json={"strengthEnabled": True})

    assert "strength" in {workout["type"] for workout in list_workouts(rider)}


def test_new_target_mode_rescores_planned_load(rider):
    rider.put("/me", json={"preferredTargetMode": "rpe"})

    workout = get_workout_on(rider, TUESDAY)
    expected_load = compute_rpe_load(workout["durationS"], workout["expectedRpe"])
    assert workout["plannedLoad"] == pytest.approx(expected_load, abs=0.1)


def test_new_ftp_changes_the_watts_without_a_plan_change(rider):
    rider.put("/me", json={"ftpW": 300})

    step = get_workout_on(rider, TUESDAY)["steps"][0]
    assert step["targets"]["power"]["low"] == step["lowPct"] * 3
    assert list_changes(rider, "profile") == []
