from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from pytest import approx

from leadout.training.planner import (
    ClubEffort,
    EventKind,
    Plan,
    Priority,
    WorkoutStatus,
    compute_diff,
    compute_plan_end,
    compute_planned_loads,
    lighten_week,
    replan,
    validate_schedule,
)
from leadout.training.thresholds import TargetMode
from tests.support.planner_states import (
    MONDAY,
    build_event,
    build_planned_state,
    build_rider,
    edit_calendar,
    get_date,
    get_workout,
    list_workouts,
    set_status,
    sum_hours,
)

# Tuesdays hold the key workout, Thursdays the other hard one, and Saturdays the long ride.
STATE = build_planned_state()


def add_event(offset, priority, **fields):
    return edit_calendar(STATE, events=(build_event(get_date(offset), priority, **fields),))


def list_changed_dates(candidate):
    return [(item.before or item.after).date for item in compute_diff(STATE, candidate)]


def count_hard_workouts(state, monday_offset):
    return sum(workout.is_hard for workout in list_workouts(state, get_date(monday_offset), 7))


def test_c_event_replaces_a_hard_workout():
    assert count_hard_workouts(add_event(13, Priority.C).state, 7) == 1


def test_c_event_changes_only_its_own_day_and_one_hard_day():
    assert list_changed_dates(add_event(13, Priority.C)) == [get_date(10), get_date(13)]


def test_b_event_gets_easy_days_before_it():
    state = add_event(12, Priority.B).state

    assert not get_workout(state, 10).is_hard
    assert get_workout(state, 10).duration_s < get_workout(STATE, 10).duration_s


def test_removing_an_event_restores_the_hard_workout():
    state = edit_calendar(add_event(13, Priority.C).state, events=()).state

    assert count_hard_workouts(state, 7) == 2


def test_renaming_an_event_changes_nothing():
    state = add_event(13, Priority.A).state
    renamed = replace(state.calendar.events[0], name="Autumn Classic")

    assert compute_diff(state, edit_calendar(state, events=(renamed,))) == []


def test_weekly_hard_club_ride_replaces_a_hard_workout_every_week():
    candidate = add_event(
        6, Priority.C, kind=EventKind.CLUB, effort=ClubEffort.HARD, repeats_weekly=True
    )

    assert [count_hard_workouts(candidate.state, offset) for offset in (0, 7, 14)] == [1, 1, 1]


def test_club_ride_counts_in_planned_load():
    state = add_event(6, Priority.C, kind=EventKind.CLUB, duration_s=3 * 3600).state

    assert compute_planned_loads(state, get_date(6))[get_date(6)] == approx(147)


def test_shorter_override_changes_one_workout_and_says_why():
    (item,) = compute_diff(STATE, edit_calendar(STATE, overrides={get_date(1): 45}))

    assert item.reason == "You have 45 min to train that day."


def test_key_workout_moves_when_its_day_is_lost():
    state = edit_calendar(STATE, overrides={get_date(1): 0}).state

    (key,) = (workout for workout in list_workouts(state, MONDAY, 7) if workout.is_key)

    assert key.moved_from == get_date(1)


def test_less_time_on_one_weekday_changes_only_that_weekday():
    rider = replace(STATE.rider, weekly_minutes=(0, 45, 60, 75, 0, 180, 120))

    assert {day.weekday() for day in list_changed_dates(replan(STATE, rider=rider))} == {1}


def test_rolling_extension_only_adds_the_new_week():
    plan = STATE.calendar.plans[0]
    extended = replace(plan, end_date=plan.end_date + timedelta(weeks=1))

    assert min(list_changed_dates(edit_calendar(STATE, plans=(extended,)))) > plan.end_date


def test_general_plan_resumes_after_an_event_plan():
    goal = build_event(get_date(55))
    event_plan = Plan(uuid4(), MONDAY, compute_plan_end(MONDAY, goal.date), goal.id)
    (general_plan,) = STATE.calendar.plans

    state = edit_calendar(STATE, plans=(general_plan, event_plan), events=(goal,)).state

    assert (get_workout(state, 57).plan_id, get_workout(state, 64).plan_id) == (
        event_plan.id,
        general_plan.id,
    )


def test_archiving_a_plan_keeps_only_its_done_workouts():
    state = set_status(STATE, [get_workout(STATE, 1)], WorkoutStatus.DONE)

    assert edit_calendar(state, plans=()).state.workouts == (get_workout(state, 1),)


def test_new_target_mode_rescores_workouts():
    state = replan(STATE, rider=replace(STATE.rider, target_mode=TargetMode.RPE)).state

    assert get_workout(state, 1).planned_load == get_workout(STATE, 1).content.get_load(
        TargetMode.RPE
    )


def test_losing_a_weekday_lays_weeks_out_again_instead_of_moving_workouts():
    rider = replace(STATE.rider, weekly_minutes=(0, 0, 60, 75, 0, 180, 120))

    assert {workout.status for workout in replan(STATE, rider=rider).state.workouts} == {"planned"}


def test_ride_and_strength_session_together_fit_an_override():
    state = edit_calendar(STATE, overrides={get_date(6): 40}).state

    candidate = replan(state, rider=replace(state.rider, includes_strength=True))

    assert validate_schedule(state, candidate) == []


def test_easy_day_keeps_the_structure_of_an_easy_ride():
    assert get_workout(add_event(11, Priority.B).state, 9).name == "Leg Loosener"


def test_day_freed_by_a_removed_event_has_its_own_reason():
    state = add_event(12, Priority.B).state

    *_, item = compute_diff(state, edit_calendar(state, events=()))

    assert item.reason == "You have 3 h to train that day."


def test_recovery_week_with_a_hard_club_ride_adds_no_intensity():
    club_ride = {"kind": EventKind.CLUB, "effort": ClubEffort.HARD, "repeats_weekly": True}
    state = add_event(5, Priority.C, duration_s=3 * 3600, **club_ride).state

    week = list_workouts(state, get_date(21), 7)

    assert max(workout.content.expected_rpe for workout in week) <= 4


def test_rebuilt_week_keeps_one_tempo_ride():
    state = build_planned_state(build_rider(weekly_minutes=(0, 60, 0, 60, 0, 0, 60)))

    rider = replace(state.rider, weekly_minutes=(0, 60, 0, 60, 0, 60, 60))
    week = list_workouts(replan(state, rider=rider).state, MONDAY, 7)

    assert sum(workout.name.startswith("Tempo") for workout in week) == 1


def test_fitness_scored_by_feel_does_not_inflate_the_hours_of_a_power_plan():
    minutes = (0, 180, 180, 180, 0, 300, 300)
    state = build_planned_state(build_rider(TargetMode.RPE))

    candidate = replan(state, rider=build_rider(weekly_minutes=minutes))

    assert sum_hours(list_workouts(candidate.state, get_date(14), 7)) <= 8


def test_turning_strength_off_removes_a_session_beside_a_pinned_ride():
    state = lighten_week(build_planned_state(build_rider(includes_strength=True)), MONDAY).state

    state = replan(state, rider=build_rider()).state

    assert all(workout.is_ride for workout in state.workouts)
