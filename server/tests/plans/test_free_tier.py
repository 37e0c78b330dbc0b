import pytest

from tests.support.plans import (
    TUESDAY,
    create_plan,
    format_day,
    get_overview,
    get_workout_on,
    list_changes,
    list_workouts,
    post_workout_edit,
    propose_workout_edit,
    reload_workout,
)
from tests.support.responses import read_error

LAST_VISIBLE_DAY = format_day(13)


@pytest.fixture
def locked_workout(rider, change_tier):
    change_tier(rider, "premium")
    create_plan(rider)
    workout = list_workouts(rider, 14)[0]
    change_tier(rider, "free")
    return workout


def list_diff_dates(change):
    sides = (item[side] for item in change["diff"]["items"] for side in ("before", "after"))
    return [side["date"] for side in sides if side]


def test_diff_lists_only_the_visible_days(rider):
    create_plan(rider, goal_day_index=83)

    [change] = list_changes(rider, "create_plan")

    assert max(list_diff_dates(change)) == LAST_VISIBLE_DAY


def test_diff_summarises_each_later_week(rider, change_tier):
    create_plan(rider, goal_day_index=83)
    [change] = list_changes(rider, "create_plan")
    change_tier(rider, "premium")
    loads = [workout["plannedLoad"] for workout in list_workouts(rider, 14, 20)]

    assert change["diff"]["laterWeeks"][0] == {
        "startDate": format_day(14),
        "before": {"workoutCount": 0, "load": 0},
        "after": {"workoutCount": len(loads), "load": pytest.approx(sum(loads))},
    }


def test_move_out_of_the_visible_days_does_not_name_its_target(premium_rider, change_tier):
    create_plan(premium_rider)
    workout = get_workout_on(premium_rider, TUESDAY)
    propose_workout_edit(premium_rider, workout, "move", date=format_day(21))
    change_tier(premium_rider, "free")

    [change] = list_changes(premium_rider, "move")

    assert list_diff_dates(change) == [workout["date"]]
    assert "3 May" not in str(change)


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/alternatives"), ("POST", "/skip")]
)
def test_locked_workout_needs_premium(rider, locked_workout, method, suffix):
    response = rider.request(method, f"/workouts/{locked_workout['id']}{suffix}")

    assert read_error(response) == (402, "workout_locked")


def test_move_to_a_locked_day_needs_premium(rider):
    create_plan(rider)

    response = post_workout_edit(rider, get_workout_on(rider, TUESDAY), "move", date=format_day(15))

    assert read_error(response) == (402, "workout_locked")


def test_calendar_leaves_locked_workouts_out(rider, locked_workout):
    assert locked_workout["id"] not in rider.get("/calendar").text


def test_locked_day_says_when_it_unlocks(rider):
    create_plan(rider)

    days = get_overview(rider)["days"]

    assert [day["unlocksOn"] for day in days[13:16]] == [None, format_day(1), format_day(2)]


def test_locked_workout_appears_once_it_is_within_14_days(rider, locked_workout, clock):
    clock.advance_time(days=2)

    assert reload_workout(rider, locked_workout) == locked_workout
