import pytest

from tests.support.plans import (
    MONDAY,
    SATURDAY,
    SUNDAY,
    apply_change,
    build_event,
    create_plan,
    format_day,
    get_overview,
    propose_event,
)
from tests.support.responses import list_items, read_json

CLUB_RIDE = {
    "name": "Valley CC",
    "priority": "C",
    "kind": "club",
    "durationS": 7200,
    "effort": "steady",
    "startTime": "08:30",
    "repeatsWeekly": True,
}


def test_event_exists_only_once_its_change_is_applied(rider):
    create_plan(rider)
    change = propose_event(rider, SATURDAY, priority="C")
    assert list_items(rider, "/events") == []

    apply_change(rider, change)

    assert [event["id"] for event in list_items(rider, "/events")] == [change["eventId"]]


def test_event_can_be_added_before_any_plan(rider):
    change = apply_change(rider, propose_event(rider, 55))

    plan = read_json(rider.post("/plans", json={"goalEventId": change["eventId"]}))

    assert plan["goalEvent"]["date"] == format_day(55)


def test_weekly_club_ride_replaces_the_workout_of_every_sunday(rider):
    create_plan(rider)

    apply_change(rider, propose_event(rider, SUNDAY, **CLUB_RIDE))

    sundays = get_overview(rider)["days"][SUNDAY::7]
    assert [(day["workoutIds"], day["events"][0]["startTime"]) for day in sundays] == [
        ([], "08:30")
    ] * 3


def test_club_ride_counts_in_the_weeks_planned_load(rider):
    apply_change(rider, propose_event(rider, SUNDAY, **CLUB_RIDE))

    [club_ride] = list_items(rider, "/events")

    assert get_overview(rider)["weeks"][0]["plannedLoad"] == club_ride["plannedLoad"] > 0


def test_removed_club_ride_stays_on_past_days(rider, clock):
    change = apply_change(rider, propose_event(rider, MONDAY, **CLUB_RIDE))
    clock.advance_time(days=1)

    apply_change(rider, read_json(rider.delete(f"/events/{change['eventId']}")))

    assert [len(day["events"]) for day in get_overview(rider)["days"][::7]] == [1, 0, 0]


def test_a_event_becomes_the_goal_of_a_free_riders_general_plan(rider):
    create_plan(rider)

    change = apply_change(rider, propose_event(rider, 55))

    assert [plan["goalEventId"] for plan in list_items(rider, "/plans")] == [change["eventId"]]


def test_a_event_gets_a_plan_of_its_own_on_premium(premium_rider):
    create_plan(premium_rider)

    change = apply_change(premium_rider, propose_event(premium_rider, 55))

    goal_ids = [plan["goalEventId"] for plan in list_items(premium_rider, "/plans")]
    assert goal_ids == [change["eventId"], None]


def test_new_date_of_the_goal_moves_the_end_of_its_plan(rider):
    plan = create_plan(rider, goal_day_index=55)

    response = rider.put(f"/events/{plan['goalEventId']}", json=build_event(69))
    apply_change(rider, read_json(response))

    assert get_overview(rider)["plan"]["endDate"] == format_day(76)


def test_renaming_an_event_changes_no_workout(premium_rider):
    plan = create_plan(premium_rider, goal_day_index=55)

    response = premium_rider.put(f"/events/{plan['goalEventId']}", json=build_event(55, name="3P"))

    assert read_json(response)["diff"]["items"] == []


def test_target_event_stays_until_its_removal_is_applied(rider):
    plan = create_plan(rider, goal_day_index=55)

    rider.delete(f"/events/{plan['goalEventId']}")

    assert get_overview(rider)["plan"] == plan


def test_plan_continues_for_general_fitness_without_its_target_event(rider):
    plan = create_plan(rider, goal_day_index=55)

    apply_change(rider, read_json(rider.delete(f"/events/{plan['goalEventId']}")))

    current_plan = get_overview(rider)["plan"]
    assert (current_plan["id"], current_plan["goalEvent"]) == (plan["id"], None)


@pytest.mark.parametrize(
    "fields",
    [
        {"date": format_day(-1)},
        {"date": "2199-01-01"},
        {"name": "  "},
        {"durationS": 0},
        {"kind": "race", "repeatsWeekly": True},
        {"kind": "club", "repeatsWeekly": True, "repeatUntil": format_day(0)},
    ],
)
def test_invalid_event_is_refused(rider, fields):
    assert rider.post("/events", json=build_event(SUNDAY, **fields)).status_code == 422


def test_another_riders_event_is_not_found(rider, premium_rider):
    plan = create_plan(rider, goal_day_index=55)

    assert premium_rider.delete(f"/events/{plan['goalEventId']}").status_code == 404


@pytest.mark.parametrize(
    ("day_index", "priority", "expected_kinds"),
    [(SATURDAY, "C", ["event"]), (SUNDAY, "A", []), (SUNDAY, "B", ["club"])],
    ids=["same day", "day before an A event", "day before a B event"],
)
def test_event_replaces_a_conflicting_weekly_club_ride(rider, day_index, priority, expected_kinds):
    create_plan(rider)
    apply_change(rider, propose_event(rider, SATURDAY, **CLUB_RIDE))

    apply_change(rider, propose_event(rider, day_index + 7, priority=priority))

    events = get_overview(rider)["days"][SATURDAY + 7]["events"]
    assert [event["kind"] for event in events] == expected_kinds


def test_day_of_illness_does_not_list_its_club_ride(rider):
    create_plan(rider)
    apply_change(rider, propose_event(rider, SATURDAY, **CLUB_RIDE))
    period = {"startDate": format_day(MONDAY), "endDate": format_day(SUNDAY), "reason": "ill"}

    apply_change(rider, read_json(rider.post("/unavailable-periods", json=period)))

    assert get_overview(rider)["days"][SATURDAY]["events"] == []
