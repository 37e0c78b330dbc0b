from dataclasses import replace

import pytest

from leadout.training.planner import (
    Candidate,
    PlanningError,
    WorkoutStatus,
    compute_race_day_effect,
    ease_workout,
    list_alternatives,
    move_workout,
    replan,
    shorten_workout,
    skip_workout,
    swap_workout,
    validate_schedule,
)
from leadout.training.planner.validation import Rule
from tests.support.planner_states import (
    MONDAY,
    build_event,
    build_planned_state,
    get_date,
    get_workout,
    set_status,
)

STATE = build_planned_state(goal=build_event(get_date(55)))
KEY = get_workout(STATE, 1)


def list_conflicts(candidate):
    return [violation.message for violation in validate_schedule(STATE, candidate)]


def test_move_names_each_rule_that_it_overrides():
    assert list_conflicts(move_workout(STATE, KEY.id, get_date(4))) == [
        "This plans 1 h 15, but you have no time to train on Friday 5 March.",
        "Thursday and Friday 5 March would be two hard days in a row.",
    ]


def test_second_ride_on_one_day_is_a_conflict():
    violations = validate_schedule(STATE, move_workout(STATE, KEY.id, get_date(10)))

    assert Rule.SHARED_DAY in {violation.rule for violation in violations}


def test_third_hard_day_is_a_conflict():
    conflicts = list_conflicts(move_workout(STATE, KEY.id, get_date(13)))

    assert "The week of Monday 8 March would have 3 hard days, and your limit is 2." in conflicts


def test_hard_workout_on_an_easy_day_is_a_conflict():
    conflicts = list_conflicts(move_workout(STATE, KEY.id, get_date(53)))

    assert "Friday 23 April is meant to be an easy day." in conflicts


def test_changing_a_done_workout_is_a_violation():
    state = set_status(STATE, [KEY], WorkoutStatus.DONE)

    assert [violation.rule for violation in validate_schedule(state, Candidate(STATE, {}))] == [
        Rule.HISTORY
    ]


def test_replanning_keeps_a_moved_workout():
    state = move_workout(STATE, KEY.id, MONDAY).state

    candidate = replan(state, rider=replace(state.rider, includes_strength=True))

    assert get_workout(candidate.state, 0) == get_workout(state, 0)


@pytest.mark.parametrize(
    ("offset", "code"), [(-1, "date_in_past"), (1, "same_date"), (400, "date_outside_plan")]
)
def test_impossible_move_is_refused(offset, code):
    with pytest.raises(PlanningError) as error:
        move_workout(STATE, KEY.id, get_date(offset))

    assert error.value.code == code


def test_shortened_workout_keeps_its_type():
    workout = get_workout(shorten_workout(STATE, KEY.id, 1800).state, 1)

    assert (workout.type, workout.duration_s) == (KEY.type, 1800)


@pytest.mark.parametrize("duration_s", [0, 599, KEY.duration_s])
def test_shortening_refuses_a_duration_out_of_range(duration_s):
    with pytest.raises(PlanningError, match="at least 10 min"):
        shorten_workout(STATE, KEY.id, duration_s)


def test_eased_sweet_spot_becomes_endurance():
    assert get_workout(ease_workout(STATE, KEY.id).state, 1).type == "endurance"


def test_swap_takes_an_offered_alternative():
    alternative = list_alternatives(STATE, KEY.id)[0]

    assert (
        get_workout(swap_workout(STATE, KEY.id, alternative).state, 1).prescription == alternative
    )


def test_skipping_lowers_race_day_fitness():
    effect = compute_race_day_effect(STATE, skip_workout(STATE, KEY.id))

    assert effect.after.fitness < effect.before.fitness


def test_done_workout_cannot_be_skipped():
    with pytest.raises(PlanningError, match="still to be done"):
        skip_workout(set_status(STATE, [KEY], WorkoutStatus.DONE), KEY.id)
