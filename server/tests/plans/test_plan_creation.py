import pytest

from tests.support.plans import (
    MONDAY,
    SUNDAY,
    WEDNESDAY,
    apply_change,
    build_availability,
    build_event,
    create_plan,
    format_day,
    get_overview,
    list_workouts,
    post_decision,
)
from tests.support.responses import list_items, read_error, read_json


def test_free_rider_with_three_hours_a_week_sees_14_days_of_workouts(create_rider):
    rider = create_rider(availability=build_availability(60, MONDAY, WEDNESDAY, SUNDAY))

    create_plan(rider)

    dates = [workout["date"] for workout in list_workouts(rider)]
    assert dates == [format_day(index) for index in (0, 2, 6, 7, 9, 13)]


def test_premium_rider_sees_workouts_up_to_race_week(premium_rider):
    create_plan(premium_rider, goal_day_index=83)

    assert list_workouts(premium_rider, 77, 82)


def test_event_plan_names_its_goal(rider):
    plan = create_plan(rider, goal_day_index=83)

    assert read_json(rider.get(f"/events/{plan['goalEventId']}"))["date"] == format_day(83)


def test_second_free_plan_is_refused(rider):
    create_plan(rider)

    response = rider.post("/plans", json={"goalEvent": build_event(83)})

    assert read_error(response) == (402, "plan_limit")


@pytest.mark.parametrize(("day_index", "code"), [(-1, "event_in_past"), (400, "event_too_far")])
def test_goal_outside_the_horizon_is_refused(rider, day_index, code):
    response = rider.post("/plans", json={"goalEvent": build_event(day_index)})

    assert read_error(response) == (422, code)


def test_week_with_no_availability_is_refused(create_rider):
    rider = create_rider(availability=[])

    assert read_error(rider.post("/plans", json={})) == (422, "no_availability")


@pytest.mark.parametrize("goal_day_indexes", [(55, 160), (160, 55)])
def test_event_plans_run_end_to_end(premium_rider, goal_day_indexes):
    for day_index in goal_day_indexes:
        create_plan(premium_rider, day_index)

    spring, autumn = list_items(premium_rider, "/plans")

    assert (spring["endDate"], autumn["startDate"]) == (format_day(62), format_day(63))


def test_goals_too_close_for_separate_plans_conflict(premium_rider):
    create_plan(premium_rider, goal_day_index=55)

    response = premium_rider.post("/plans", json={"goalEvent": build_event(58)})

    assert read_error(response) == (409, "plan_overlap")


def test_general_plan_resumes_after_the_event_plan_that_interrupts_it(premium_rider):
    general_plan = create_plan(premium_rider)

    event_plan = create_plan(premium_rider, goal_day_index=34)

    assert {each["planId"] for each in list_workouts(premium_rider, 0, 41)} == {event_plan["id"]}
    assert {each["planId"] for each in list_workouts(premium_rider, 42)} == {general_plan["id"]}


def test_archiving_removes_the_upcoming_workouts(rider):
    plan = create_plan(rider)

    apply_change(rider, read_json(rider.post(f"/plans/{plan['id']}/archive")))

    assert list_workouts(rider) == []


def test_archived_plan_makes_room_for_a_free_riders_next(rider):
    plan = create_plan(rider)
    apply_change(rider, read_json(rider.post(f"/plans/{plan['id']}/archive")))

    create_plan(rider, goal_day_index=55)

    assert [each["status"] for each in list_items(rider, "/plans")] == ["active", "archived"]


def test_undo_cannot_restore_a_second_plan_after_a_downgrade(premium_rider, change_tier):
    create_plan(premium_rider)
    plan = create_plan(premium_rider, goal_day_index=55)
    change = read_json(premium_rider.post(f"/plans/{plan['id']}/archive"))
    apply_change(premium_rider, change)
    change_tier(premium_rider, "free")

    assert read_error(post_decision(premium_rider, change, "undo")) == (402, "plan_limit")


def test_general_plan_gains_a_week_every_week(premium_rider, clock):
    plan = create_plan(premium_rider)

    clock.advance_time(days=7)

    assert list_workouts(premium_rider)[-1]["date"] > plan["endDate"]


def test_event_plan_is_archived_after_its_easy_week(rider, clock):
    create_plan(rider, goal_day_index=6)

    clock.advance_time(days=14)

    assert [plan["status"] for plan in list_items(rider, "/plans")] == ["archived"]


def test_next_goal_prompt_follows_the_target_event(rider, clock):
    create_plan(rider, goal_day_index=6)

    clock.advance_time(days=7)

    assert get_overview(rider)["nextGoalPrompt"]["eventName"] == "Three Passes Fondo"


def test_next_goal_prompt_can_be_dismissed(rider, clock):
    plan = create_plan(rider, goal_day_index=6)
    clock.advance_time(days=7)

    rider.delete(f"/plans/{plan['id']}/next-goal-prompt")

    assert get_overview(rider)["nextGoalPrompt"] is None


def test_free_rider_answers_the_prompt_with_a_plan_during_the_easy_week(rider, clock):
    create_plan(rider, goal_day_index=6)
    clock.advance_time(days=7)

    create_plan(rider, goal_day_index=90)

    assert get_overview(rider)["nextGoalPrompt"] is None
