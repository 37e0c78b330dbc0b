import pytest

from leadout.training.planner import Discipline, Phase, outline_weeks
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import WorkoutType
from tests.support.planner_states import (
    MONDAY,
    build_event,
    build_planned_state,
    build_rider,
    get_date,
    get_workout,
    list_workouts,
)


def list_weeks(state):
    return outline_weeks(state.rider, state.calendar, state.calendar.plans[0])


def plan_for_discipline(discipline):
    rider = build_rider(weekly_minutes=(0, 90, 90, 90, 0, 360, 120), recent_weekly_hours=7)
    return build_planned_state(rider, build_event(get_date(111), discipline=discipline))


def test_event_plan_runs_through_every_phase_in_order():
    weeks = list_weeks(build_planned_state(goal=build_event(get_date(111))))

    assert list(dict.fromkeys(week.phase for week in weeks)) == list(Phase)


@pytest.mark.parametrize(("age", "expected"), [(54, [3, 7, 11]), (55, [2, 5, 8, 11])])
def test_recovery_weeks_come_sooner_from_age_55(age, expected):
    weeks = list_weeks(build_planned_state(build_rider(age=age)))

    assert [week.index for week in weeks[:12] if week.is_recovery] == expected


def test_general_plan_uses_all_six_types():
    types = {workout.type for workout in build_planned_state().workouts}

    assert types == set(WorkoutType) - {WorkoutType.STRENGTH}


def test_criterium_plan_has_more_anaerobic_work_than_time_trial_plan():
    criterium, time_trial = (
        sum(workout.type == "anaerobic" for workout in plan_for_discipline(discipline).workouts)
        for discipline in (Discipline.CRITERIUM, Discipline.TIME_TRIAL)
    )

    assert criterium > time_trial


def test_long_ride_reaches_70_percent_of_a_gran_fondo():
    state = plan_for_discipline(Discipline.GRAN_FONDO)

    longest_s = max(workout.duration_s for workout in state.workouts)

    assert longest_s >= 0.7 * state.calendar.events[0].expected_duration_s


def test_week_after_an_a_event_is_easy():
    state = build_planned_state(goal=build_event(get_date(55)))

    assert {workout.type for workout in list_workouts(state, get_date(56), 7)} == {
        "recovery",
        "endurance",
    }


def test_day_before_an_a_event_holds_openers():
    state = build_planned_state(goal=build_event(get_date(83)))

    assert get_workout(state, 82).name == "Openers"


def test_rider_who_opts_in_gets_three_hard_days():
    state = build_planned_state(build_rider(max_hard_days=3))

    assert sum(workout.is_hard for workout in list_workouts(state, MONDAY, 7)) == 3


def test_strength_sessions_stop_before_race_week():
    state = build_planned_state(build_rider(includes_strength=True), build_event(get_date(55)))

    assert max(workout.date for workout in state.workouts if not workout.is_ride) < get_date(48)


def test_time_limited_week_with_days_off_spends_no_day_on_a_recovery_spin():
    rider = build_rider(weekly_minutes=(0, 60, 60, 60, 0, 60, 60), recent_weekly_hours=5)

    week = list_workouts(build_planned_state(rider), MONDAY, 7)

    assert "recovery" not in {workout.type for workout in week}


def test_day_between_two_hard_days_holds_no_tempo():
    state = build_planned_state(build_rider(weekly_minutes=(0, 60, 60, 60, 0, 0, 0)))

    assert not get_workout(state, 2).name.startswith("Tempo")


def test_long_ride_takes_an_easy_day_that_has_ample_time():
    minutes = (90, 180, 240, 180, 90, 360, 300)
    rider = build_rider(weekly_minutes=minutes, recent_weekly_hours=16, max_hard_days=3)

    assert get_workout(build_planned_state(rider), 6).name == "Long Ride"


def test_week_of_under_3_hours_has_one_strength_session():
    rider = build_rider(weekly_minutes=(20, 20, 20, 0, 0, 0, 20), includes_strength=True)

    week = list_workouts(build_planned_state(rider), MONDAY, 7)

    assert sum(not workout.is_ride for workout in week) == 1


def test_week_whose_load_allows_under_3_hours_has_one_hard_workout():
    state = build_planned_state(build_rider(TargetMode.RPE, recent_weekly_hours=0))

    assert sum(workout.is_hard for workout in list_workouts(state, get_date(35), 7)) == 1


def test_recovery_week_that_needs_intensity_has_it_on_its_last_hard_day():
    rider = build_rider(
        TargetMode.RPE, weekly_minutes=(0, 45, 0, 45, 0, 90, 0), recent_weekly_hours=3
    )

    week = list_workouts(build_planned_state(rider), get_date(77), 7)

    assert [workout.is_hard for workout in week] == [False, True, False]


@pytest.mark.parametrize("goal_offset", [11, 12, 13])
def test_short_plan_tapers_with_no_ride_under_25_minutes(goal_offset):
    rider = build_rider(weekly_minutes=(0, 90, 60, 75, 75, 90, 180))

    state = build_planned_state(rider, build_event(get_date(goal_offset)))

    assert min(workout.duration_s for workout in state.workouts) >= 25 * 60
