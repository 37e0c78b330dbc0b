"""Makes the rest of a week easier, after too much riding or at the rider's request."""

from datetime import date

from leadout.training.dates import get_monday, list_dates, list_week_dates
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.state import (
    PlannerState,
    RideSummary,
    ScheduledWorkout,
    WorkoutStatus,
)
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.variants import ease_prescription, scale_prescription

AUTO_EASE_LOAD_RATIO = 1.15
LIGHTER_WEEK_DURATION_FRACTION = 0.75


def auto_ease_week(state: PlannerState) -> Candidate:
    """Lower each remaining ride one level if the week to date is 15% or more over its plan."""
    draft = Draft(state)
    monday = get_monday(state.today)
    rides = [ride for ride in state.rides if monday <= ride.date <= state.today]
    # Today's workout is due once the rider has ridden today.
    due_dates = [
        day
        for day in list_dates(monday, state.today)
        if day < state.today or any(ride.date == day for ride in rides)
    ]
    if not any(_list_due_workouts(draft, day) for day in due_dates):
        return draft.to_candidate()
    planned_load = sum(_score_planned_day(draft, day, rides) for day in due_dates)
    actual_load = sum(ride.load for ride in rides)
    if round(actual_load / planned_load, 3) >= AUTO_EASE_LOAD_RATIO:
        reason = f"Your Load this week is {actual_load / planned_load - 1:.0%} over plan."
        for workout in draft.list_upcoming_rides(list_week_dates(monday)):
            if eased := ease_prescription(workout.prescription, state.rider.target_mode):
                draft.pin(workout, eased, reason)
    return draft.to_candidate()


def lighten_week(state: PlannerState, week_date: date) -> Candidate:
    """Shorten the remaining rides of the week of week_date, and lower the hard ones one level."""
    draft = Draft(state)
    for workout in draft.list_upcoming_rides(list_week_dates(week_date)):
        eased = (
            ease_prescription(workout.prescription, state.rider.target_mode)
            if workout.is_hard
            else None
        )
        lighter = scale_prescription(eased or workout.prescription, LIGHTER_WEEK_DURATION_FRACTION)
        draft.pin(workout, lighter, "You asked for a lighter week.")
    return draft.to_candidate()


def _list_due_workouts(draft: Draft, day: date) -> list[ScheduledWorkout]:
    return [
        workout
        for workout in draft.list_workouts([day])
        if workout.is_ride and workout.status != WorkoutStatus.SKIPPED
    ]


def _score_planned_day(draft: Draft, day: date, week_rides: list[RideSummary]) -> float:
    """Return the planned Load of day, by the formula that scored the riding."""
    rides = [ride for ride in week_rides if ride.date == day]
    day_mode = _get_load_source(rides) or draft.rider.target_mode
    load = draft.get_day(day).get_event_load(day_mode)
    for workout in _list_due_workouts(draft, day):
        linked = [ride for ride in week_rides if ride.workout_id == workout.id]
        load += workout.content.get_load(_get_load_source(linked) or day_mode)
    return load


def _get_load_source(rides: list[RideSummary]) -> TargetMode | None:
    return max(rides, key=lambda ride: ride.load).load_source if rides else None
