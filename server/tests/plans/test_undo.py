import pytest

from leadout.training.load import compute_rpe_load
from tests.support.plans import (
    FRIDAY,
    MONDAY,
    SUNDAY,
    THURSDAY,
    WEDNESDAY,
    apply_change,
    apply_workout_edit,
    build_availability,
    build_event,
    create_plan,
    format_day,
    get_workout_on,
    list_workouts,
    post_decision,
    propose_workout_edit,
    reload_workout,
    undo_change,
)
from tests.support.responses import read_error, read_json


@pytest.fixture
def workout(rider):
    create_plan(rider, goal_day_index=83)
    return get_workout_on(rider, THURSDAY)


def test_undo_is_refused_if_it_restores_strength_after_it_was_turned_off(create_rider):
    rider = create_rider(strengthEnabled=True)
    create_plan(rider)
    session = next(each for each in list_workouts(rider) if each["type"] == "strength")
    skip = apply_workout_edit(rider, session, "skip")
    rider.put("/me", json={"strengthEnabled": False})

    assert read_error(post_decision(rider, skip, "undo")) == (409, "undo_unavailable")


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/events", build_event(26, priority="B", kind="race")),
        ("POST", "/events", build_event(6, priority="C", kind="club", repeatsWeekly=True)),
        ("PUT", "/events/{goalEventId}", build_event(62)),
        ("DELETE", "/events/{goalEventId}", None),
        ("POST", "/plans/{id}/archive", None),
        ("POST", "/availability/proposals", {"availability": build_availability(45, 0, 4)}),
        ("PUT", f"/availability/overrides/{format_day(SUNDAY)}", {"maxMinutes": 30}),
        (
            "POST",
            "/unavailable-periods",
            {"startDate": format_day(1), "endDate": format_day(9), "reason": "ill"},
        ),
    ],
)
def test_undo_restores_the_calendar_exactly(premium_rider, method, path, body):
    plan = create_plan(premium_rider, goal_day_index=83)
    calendar = read_json(premium_rider.get("/calendar"))
    change = read_json(premium_rider.request(method, path.format(**plan), json=body))
    apply_change(premium_rider, change)
    assert read_json(premium_rider.get("/calendar")) != calendar

    undo_change(premium_rider, change)

    assert read_json(premium_rider.get("/calendar")) == calendar


def test_undo_is_refused_after_a_later_change_to_the_workout(rider, workout):
    change = apply_workout_edit(rider, workout, "shorten", durationS=1800)
    apply_workout_edit(rider, workout, "skip")

    assert read_error(post_decision(rider, change, "undo")) == (409, "undo_unavailable")


def test_undo_is_refused_if_it_puts_a_hard_workout_in_a_return_from_illness(rider, workout):
    skip = apply_workout_edit(rider, workout, "skip")
    illness = {"startDate": format_day(MONDAY), "endDate": format_day(WEDNESDAY), "reason": "ill"}
    apply_change(rider, read_json(rider.post("/unavailable-periods", json=illness)))

    assert read_error(post_decision(rider, skip, "undo")) == (409, "undo_unavailable")


def test_undo_restores_a_workout_with_the_load_of_the_current_target_mode(rider, workout):
    skip = apply_workout_edit(rider, workout, "skip")
    rider.put("/me", json={"preferredTargetMode": "rpe"})

    undo_change(rider, skip)

    expected_load = compute_rpe_load(workout["durationS"], workout["expectedRpe"])
    assert reload_workout(rider, workout)["plannedLoad"] == pytest.approx(expected_load, abs=0.1)


def test_skip_can_be_undone_on_a_day_with_two_rides(rider, workout):
    long_ride = get_workout_on(rider, SUNDAY)
    apply_workout_edit(rider, workout, "move", date=long_ride["date"])
    skip = apply_workout_edit(rider, long_ride, "skip")

    assert undo_change(rider, skip)["state"] == "undone"


def test_changes_can_be_undone_in_reverse_order(rider, workout):
    move = propose_workout_edit(rider, workout, "move", date=format_day(FRIDAY))
    apply_change(rider, move)
    skip = apply_workout_edit(rider, workout, "skip")

    undo_change(rider, skip)
    undo_change(rider, move)

    assert reload_workout(rider, workout) == workout
