"""The rider's own edits. Each may break a rule, which validate_schedule names as a conflict."""

from dataclasses import replace
from datetime import date
from uuid import UUID

from leadout.training.durations import SECONDS_PER_MINUTE, format_duration
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.state import PlannerState, ScheduledWorkout, WorkoutStatus
from leadout.training.workouts import MIN_DURATION_S, Prescription, get_min_duration
from leadout.training.workouts.library import list_structure_keys
from leadout.training.workouts.strength import CIRCUITS
from leadout.training.workouts.variants import (
    INTENSITY_ORDER,
    ease_prescription,
    prescribe_type,
    resize_prescription,
)


class PlanningError(Exception):
    """A request that cannot be carried out. message is for the rider."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


def move_workout(state: PlannerState, workout_id: UUID, target_date: date) -> Candidate:
    """Move an upcoming or missed workout. Whatever target_date already holds stays there."""
    draft = Draft(state)
    workout = get_workout(state, workout_id)
    if workout.status != WorkoutStatus.MISSED:
        workout = _get_upcoming_workout(state, workout_id)
    if target_date < state.today:
        raise PlanningError("date_in_past", "Choose today or a later day.")
    if target_date == workout.date:
        raise PlanningError("same_date", f"{workout.name} is already on that day.")
    if state.calendar.find_plan(target_date) is None:
        raise PlanningError("date_outside_plan", "Choose a day within your plan.")
    draft.move(replace(workout, is_pinned=True), target_date, "You asked for this day.")
    return draft.to_candidate()


def shorten_workout(state: PlannerState, workout_id: UUID, duration_s: int) -> Candidate:
    """Refit the workout to duration_s, rounded down to a whole minute."""
    workout = _get_upcoming_workout(state, workout_id)
    if not MIN_DURATION_S <= duration_s < workout.duration_s:
        shortest, current = format_duration(MIN_DURATION_S), format_duration(workout.duration_s)
        raise PlanningError("invalid_duration", f"Choose at least {shortest} and under {current}.")
    duration_s -= duration_s % SECONDS_PER_MINUTE
    shorter = resize_prescription(workout.prescription, duration_s)
    reason = f"Fits the {format_duration(duration_s)} that you have."
    return _replace_prescription(state, workout, shorter, reason)


def ease_workout(state: PlannerState, workout_id: UUID) -> Candidate:
    workout = _get_upcoming_workout(state, workout_id)
    eased = ease_prescription(workout.prescription, state.rider.target_mode)
    if eased is None:
        raise PlanningError(
            "already_easiest", f"{workout.name} has no easier version. Shorten or skip it instead."
        )
    return _replace_prescription(state, workout, eased, "You asked for an easier workout.")


def swap_workout(state: PlannerState, workout_id: UUID, prescription: Prescription) -> Candidate:
    if prescription not in list_alternatives(state, workout_id):
        raise PlanningError("invalid_alternative", "Choose one of the workouts offered.")
    workout = get_workout(state, workout_id)
    return _replace_prescription(state, workout, prescription, "You chose this workout instead.")


def skip_workout(state: PlannerState, workout_id: UUID) -> Candidate:
    draft = Draft(state)
    workout = _get_upcoming_workout(state, workout_id)
    draft.put(replace(workout, status=WorkoutStatus.SKIPPED), "You asked to skip this workout.")
    return draft.to_candidate()


def list_alternatives(state: PlannerState, workout_id: UUID) -> list[Prescription]:
    """Return the other structures of the workout's type, then one of each other type."""
    workout = _get_upcoming_workout(state, workout_id)
    keys = list_structure_keys(workout.type) if workout.is_ride else list(CIRCUITS)
    options = [replace(workout.prescription, structure_key=key) for key in keys]
    options += [
        prescribe_type(other, workout.duration_s, state.rider.get_level(other))
        for other in reversed(INTENSITY_ORDER)
        if workout.is_ride and other is not workout.type
    ]
    return [
        option
        for option in options
        if option != workout.prescription
        and option.duration_s >= get_min_duration(option.structure_key)
    ]


def get_workout(state: PlannerState, workout_id: UUID) -> ScheduledWorkout:
    if workout := state.find_workout(workout_id):
        return workout
    raise PlanningError("workout_not_editable", "That workout is no longer in your plan.")


def _get_upcoming_workout(state: PlannerState, workout_id: UUID) -> ScheduledWorkout:
    workout = get_workout(state, workout_id)
    if not workout.is_pending or workout.date < state.today:
        raise PlanningError("workout_not_editable", "Only a workout still to be done can change.")
    return workout


def _replace_prescription(
    state: PlannerState, workout: ScheduledWorkout, prescription: Prescription, reason: str
) -> Candidate:
    draft = Draft(state)
    draft.pin(workout, prescription, reason)
    return draft.to_candidate()
