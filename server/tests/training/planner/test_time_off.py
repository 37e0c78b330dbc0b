from dataclasses import replace

from leadout.training.planner import (
    ClubEffort,
    EventKind,
    Priority,
    UnavailablePeriod,
    UnavailableReason,
    compute_diff,
    list_event_conflicts,
)
from tests.support.planner_states import (
    build_event,
    build_planned_state,
    edit_calendar,
    get_date,
    get_workout,
    list_workouts,
)

STATE = build_planned_state()
SATURDAY_CLUB_RIDE = build_event(
    get_date(5),
    Priority.C,
    EventKind.CLUB,
    "Chaingang",
    effort=ClubEffort.HARD,
    repeats_weekly=True,
)
CLUB_STATE = edit_calendar(STATE, events=(SATURDAY_CLUB_RIDE,)).state


def add_period(state, first_offset, last_offset, reason=UnavailableReason.ILL):
    period = UnavailablePeriod(get_date(first_offset), get_date(last_offset), reason)
    return edit_calendar(state, unavailable_periods=(period,))


def test_illness_clears_its_days():
    assert list_workouts(add_period(STATE, 1, 5).state, get_date(1), 5) == []


def test_return_from_illness_has_no_hard_workout():
    workouts = list_workouts(add_period(STATE, 0, 6).state, get_date(7), 7)

    assert not any(workout.is_hard for workout in workouts)


def test_return_from_illness_lengthens_its_rides():
    workouts = list_workouts(add_period(STATE, 0, 6).state, get_date(7), 7)

    assert workouts[0].duration_s < workouts[-1].duration_s


def test_hard_workouts_resume_at_the_level_before_a_long_illness():
    state = add_period(STATE, 0, 13).state

    first = next(workout for workout in state.workouts if workout.type == "sweetspot")

    assert first.prescription.level == STATE.rider.get_level(first.type)


def test_short_trip_needs_no_gradual_return():
    (item,) = compute_diff(STATE, add_period(STATE, 9, 9, UnavailableReason.AWAY))

    assert item.before.date == get_date(9)


def test_weekly_club_ride_resumes_after_the_return_from_illness():
    calendar = add_period(CLUB_STATE, 0, 6).state.calendar

    assert [len(calendar.list_events(get_date(offset))) for offset in (5, 12, 19)] == [0, 0, 1]


def test_easy_ride_replaces_the_club_ride_and_says_why():
    candidate = add_period(CLUB_STATE, 0, 6)

    workout = get_workout(candidate.state, 12)

    assert workout.type == "endurance"
    assert candidate.reasons[workout.id] == "Replaces Chaingang while you ease back in."


def test_suspended_club_ride_adds_no_hard_workout_before_the_illness():
    state = add_period(CLUB_STATE, 11, 11).state

    assert list_workouts(state, get_date(7), 4) == list_workouts(CLUB_STATE, get_date(7), 4)


def test_removing_the_illness_clears_the_day_for_the_club_ride():
    state = edit_calendar(add_period(CLUB_STATE, 0, 6).state, unavailable_periods=()).state

    assert list_workouts(state, get_date(12)) == []


def test_weekly_club_ride_stays_after_a_trip():
    calendar = add_period(CLUB_STATE, 0, 4, UnavailableReason.AWAY).state.calendar

    assert calendar.list_events(get_date(5)) == (SATURDAY_CLUB_RIDE,)


def test_one_off_event_in_the_return_from_illness_is_a_conflict():
    state = add_period(STATE, 0, 4).state

    candidate = edit_calendar(state, events=(replace(SATURDAY_CLUB_RIDE, repeats_weekly=False),))

    assert list_event_conflicts(state, candidate) == [
        "Chaingang on Saturday 6 March comes while you are still easing back in."
    ]


def test_later_change_does_not_repeat_an_event_conflict():
    state = add_period(CLUB_STATE, 0, 6).state

    assert list_event_conflicts(state, edit_calendar(state, overrides={get_date(15): 30})) == []
