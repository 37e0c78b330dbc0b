"""Fits one workout to the limits of a date."""

from datetime import date

from leadout.training.planner.days import MIN_RIDE_S, Day
from leadout.training.planner.draft import Draft
from leadout.training.workouts import (
    HARD_TYPES,
    MIN_LEVEL,
    Prescription,
    WorkoutType,
    build_workout,
)
from leadout.training.workouts.library import OPENERS_KEY, list_structure_keys
from leadout.training.workouts.variants import prescribe_type, resize_prescription

MAX_OPENERS_S = 2700
RECOVERY_SPIN_DAYS_AFTER_EVENT = 3


def fit_to_limits(day: Day, prescription: Prescription, used_s: int) -> Prescription | None:
    """Return prescription as shortened or eased for day, or None if used_s leaves no room."""
    free_s = day.max_ride_s - used_s
    workout_type = build_workout(prescription).type
    if free_s < MIN_RIDE_S or (day.easy and workout_type is WorkoutType.STRENGTH):
        return None
    duration_s = min(prescription.duration_s, free_s)
    if day.easy is None:
        return resize_prescription(prescription, duration_s)
    event = day.easy.event
    if event and day.has_openers:
        return Prescription(OPENERS_KEY, MIN_LEVEL, min(duration_s, MAX_OPENERS_S))
    follows_event = event and 0 < (day.date - event.date).days <= RECOVERY_SPIN_DAYS_AFTER_EVENT
    is_recovery = follows_event or workout_type is WorkoutType.RECOVERY
    easy_type = WorkoutType.RECOVERY if is_recovery else WorkoutType.ENDURANCE
    if prescription.structure_key in list_structure_keys(easy_type):
        return resize_prescription(prescription, duration_s)
    return prescribe_type(easy_type, duration_s)


def fit_to_day(draft: Draft, day: date, prescription: Prescription) -> Prescription | None:
    """As fit_to_limits, for a workout to be added: it also respects the hard days around it."""
    fitted = fit_to_limits(draft.get_day(day), prescription, draft.sum_active_duration(day))
    if fitted and build_workout(fitted).type in HARD_TYPES and not draft.accepts_hard_workout(day):
        return prescribe_type(WorkoutType.ENDURANCE, fitted.duration_s)
    return fitted
