from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest

from leadout.accounts.users import lock_user
from leadout.core.context import open_context
from leadout.plans.edits import MoveWorkout
from leadout.plans.models import ChangeOrigin
from leadout.plans.proposals import propose_change
from leadout.plans.workouts import list_visible_workouts
from tests.support.plans import (
    FRIDAY,
    MONDAY,
    SATURDAY,
    THURSDAY,
    WEDNESDAY,
    apply_change,
    apply_workout_edit,
    create_plan,
    format_day,
    get_workout_on,
    list_changes,
    post_decision,
    post_workout_edit,
    propose_event,
    propose_workout_edit,
    reload_workout,
)
from tests.support.responses import list_items, read_error, read_json


@pytest.fixture
def workout(rider):
    create_plan(rider, goal_day_index=83)
    return get_workout_on(rider, THURSDAY)


@pytest.fixture
def stale_move(rider, workout):
    move = propose_workout_edit(rider, workout, "move", date=format_day(FRIDAY))
    apply_workout_edit(rider, workout, "shorten", durationS=1800)
    return move


def test_proposal_changes_nothing(rider, workout):
    propose_workout_edit(rider, workout, "skip")

    assert reload_workout(rider, workout) == workout


def test_applied_move_keeps_the_workout_and_marks_it_moved(rider, workout):
    apply_workout_edit(rider, workout, "move", date=format_day(FRIDAY))

    moved = {"date": format_day(FRIDAY), "status": "moved", "movedFrom": workout["date"]}
    assert reload_workout(rider, workout) == workout | moved


def test_move_to_a_rest_day_names_the_conflict(rider, workout):
    change = propose_workout_edit(rider, workout, "move", date=format_day(FRIDAY))

    assert "Friday" in change["diff"]["conflicts"][0]


def test_move_to_the_past_is_refused(rider, workout):
    response = post_workout_edit(rider, workout, "move", date=format_day(-1))

    assert read_error(response) == (422, "date_in_past")


def test_shortened_workout_has_steps_of_the_new_duration(rider, workout):
    apply_workout_edit(rider, workout, "shorten", durationS=1800)

    assert sum(step["durationS"] for step in reload_workout(rider, workout)["steps"]) == 1800


def test_swap_takes_the_chosen_alternative(rider, workout):
    alternative = list_items(rider, f"/workouts/{workout['id']}/alternatives")[-1]

    change = propose_workout_edit(rider, workout, "swap", structureKey=alternative["structureKey"])
    apply_change(rider, change)

    assert reload_workout(rider, workout)["name"] == alternative["name"]


def test_skip_shows_its_cost_in_race_day_fitness(rider, workout):
    race_day = propose_workout_edit(rider, workout, "skip")["diff"]["raceDay"]

    assert race_day["after"]["fitness"] < race_day["before"]["fitness"]


def test_diff_has_a_chart_profile_before_and_after(rider, workout):
    [item] = propose_workout_edit(rider, workout, "shorten", durationS=1800)["diff"]["items"]

    assert sum(block["durationS"] for block in item["before"]["profile"]) == workout["durationS"]
    assert sum(block["durationS"] for block in item["after"]["profile"]) == 1800


@pytest.mark.usefixtures("workout")
def test_several_edits_make_one_proposal(rider, services):
    with open_context(services) as context:
        user = lock_user(context, rider.user_id)
        first, second, *_ = list_visible_workouts(context, user, date.min, date.max)
        edits = [MoveWorkout(first.id, second.date), MoveWorkout(second.id, first.date)]
        propose_change(context, user, ChangeOrigin.COACH, edits)

    [change] = list_changes(rider, "move", state="proposed")

    assert [item["action"] for item in change["diff"]["items"]] == ["move", "move"]


@pytest.mark.usefixtures("workout")
def test_concurrent_applies_have_one_effect(rider):
    change = propose_event(rider, SATURDAY, name="Hill Climb", priority="B")

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(lambda _: apply_change(rider, change), range(4)))

    assert results == [results[0]] * 4
    assert len(list_items(rider, "/events")) == 2


def test_declined_change_cannot_be_applied(rider, workout):
    change = propose_workout_edit(rider, workout, "skip")
    post_decision(rider, change, "decline")

    assert read_error(post_decision(rider, change, "apply")) == (409, "plan_change_declined")


def test_stale_proposal_is_superseded(rider, stale_move):
    response = post_decision(rider, stale_move, "apply")

    assert read_error(response) == (409, "plan_change_stale")
    assert read_json(rider.get(f"/plan-changes/{stale_move['id']}"))["state"] == "superseded"


def test_stale_proposal_comes_with_a_fresh_one(rider, workout, stale_move):
    apply_change(rider, post_decision(rider, stale_move, "apply").json()["replacement"])

    moved = reload_workout(rider, workout)
    assert (moved["date"], moved["durationS"]) == (format_day(FRIDAY), 1800)


def test_repeated_stale_apply_returns_the_same_replacement(rider, stale_move):
    first, second = (post_decision(rider, stale_move, "apply").json() for _ in range(2))

    assert first == second


def test_proposal_whose_day_has_passed_has_no_replacement(rider, workout, clock):
    change = propose_workout_edit(rider, workout, "move", date=format_day(MONDAY))
    clock.advance_time(days=1)

    response = post_decision(rider, change, "apply")

    assert (response.status_code, response.json()["replacement"]) == (409, None)


def test_event_proposal_is_stale_once_a_workout_moves_onto_its_day(rider, workout):
    event_change = propose_event(rider, WEDNESDAY, priority="C", kind="club")
    apply_workout_edit(rider, workout, "move", date=format_day(WEDNESDAY))

    assert read_error(post_decision(rider, event_change, "apply")) == (409, "plan_change_stale")


def test_history_is_paged_newest_first(rider, workout):
    propose_workout_edit(rider, workout, "shorten", durationS=1800)
    propose_workout_edit(rider, workout, "skip")

    page = read_json(rider.get("/plan-changes", params={"limit": 2}))
    older = list_items(rider, "/plan-changes", cursor=page["nextCursor"])

    assert [each["kind"] for each in page["items"] + older] == ["skip", "shorten", "create_plan"]


@pytest.mark.parametrize("decision", ["apply", "decline", "undo", "acknowledge"])
def test_another_riders_change_is_not_found(rider, premium_rider, workout, decision):
    change = propose_workout_edit(rider, workout, "skip")

    assert post_decision(premium_rider, change, decision).status_code == 404


def test_patch_stored_without_event_conflicts_applies(rider, workout, services):
    change = propose_workout_edit(rider, workout, "skip")
    with services.engine.begin() as connection:
        connection.exec_driver_sql("UPDATE plan_changes SET patch = patch - 'event_conflicts'")

    assert apply_change(rider, change)["state"] == "applied"
