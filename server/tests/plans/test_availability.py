import pytest

from tests.support.plans import (
    FRIDAY,
    MONDAY,
    SUNDAY,
    TUESDAY,
    WEDNESDAY,
    apply_change,
    build_availability,
    create_plan,
    format_day,
    get_overview,
    get_workout_on,
    list_workouts,
    propose_event,
)
from tests.support.responses import list_items, read_json

ILLNESS = {"startDate": format_day(MONDAY), "endDate": format_day(SUNDAY), "reason": "ill"}


@pytest.fixture(autouse=True)
def plan(rider):
    return create_plan(rider)


@pytest.fixture
def illness(rider):
    apply_change(rider, read_json(rider.post("/unavailable-periods", json=ILLNESS)))
    return list_items(rider, "/unavailable-periods")[0]


def list_weekday_minutes(rider):
    return [day["maxMinutes"] for day in read_json(rider.get("/me"))["availability"]]


def test_availability_changes_only_once_its_proposal_is_applied(rider):
    body = {"availability": build_availability(45, MONDAY, FRIDAY)}
    change = read_json(rider.post("/availability/proposals", json=body))
    assert list_weekday_minutes(rider) == [0, 75, 0, 75, 0, 120, 180]

    apply_change(rider, change)

    assert list_weekday_minutes(rider) == [45, 0, 0, 0, 45, 0, 0]


def test_override_limits_its_date(rider):
    response = rider.put(f"/availability/overrides/{format_day(SUNDAY)}", json={"maxMinutes": 40})

    apply_change(rider, read_json(response))

    assert get_workout_on(rider, SUNDAY)["durationS"] <= 2400


def test_override_can_be_removed(rider):
    url = f"/availability/overrides/{format_day(SUNDAY)}"
    apply_change(rider, read_json(rider.put(url, json={"maxMinutes": 0})))

    apply_change(rider, read_json(rider.delete(url)))

    assert list_items(rider, "/availability/overrides") == []
    assert get_workout_on(rider, SUNDAY)["status"] == "planned"


@pytest.mark.usefixtures("illness")
def test_illness_clears_its_days(rider):
    assert list_workouts(rider, MONDAY, SUNDAY) == []


def test_illness_proposal_names_the_club_ride_that_the_return_leaves_out(rider):
    club_ride = {"name": "Chaingang", "kind": "club", "effort": "hard", "repeatsWeekly": True}
    apply_change(rider, propose_event(rider, WEDNESDAY, **club_ride))

    change = read_json(rider.post("/unavailable-periods", json=ILLNESS))

    assert change["diff"]["conflicts"] == [
        "Chaingang is left out on Wednesday 21 April, while you ease back in."
    ]


@pytest.mark.usefixtures("illness")
def test_plan_that_starts_during_the_return_leaves_out_the_club_ride(rider, clock, change_tier):
    apply_change(rider, propose_event(rider, WEDNESDAY, kind="club", repeatsWeekly=True))
    clock.advance_time(days=7)
    change_tier(rider, "premium")

    create_plan(rider, goal_day_index=40)

    assert get_overview(rider)["days"][WEDNESDAY]["events"] == []


def test_early_recovery_brings_workouts_back(rider, illness):
    body = ILLNESS | {"endDate": format_day(TUESDAY)}

    apply_change(rider, read_json(rider.put(f"/unavailable-periods/{illness['id']}", json=body)))

    assert list_workouts(rider, WEDNESDAY, SUNDAY)


def test_unavailable_period_can_be_removed(rider, illness):
    apply_change(rider, read_json(rider.delete(f"/unavailable-periods/{illness['id']}")))

    assert not any(day["unavailableReason"] for day in get_overview(rider)["days"])
