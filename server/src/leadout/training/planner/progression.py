"""Progression levels: advance on success, hold on a high RPE, and step back on failure."""

from dataclasses import replace
from enum import StrEnum

from leadout.training.planner.dates import get_monday
from leadout.training.planner.draft import Draft
from leadout.training.planner.outline import outline_calendar
from leadout.training.planner.state import Rider, RideSummary, ScheduledWorkout
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import MAX_LEVEL, MIN_LEVEL, TYPE_NAMES, build_workout

MIN_COMPLETED_SHARE = 0.8
HIGH_RPE_EXCESS = 2
# Each outcome adjusts only the next workouts of its type. Later outcomes adjust the rest.
ADJUSTED_WORKOUT_COUNT = 2


class Outcome(StrEnum):
    SUCCESS = "success"
    STRUGGLED = "struggled"
    FAILED = "failed"


def assess_outcome(workout: ScheduledWorkout, ride: RideSummary) -> Outcome:
    """A measured ride is judged by its Load. A low rating is no failure, so others go by time."""
    if ride.load_source in (TargetMode.POWER, TargetMode.HR):
        actual, planned = ride.load, workout.content.get_load(ride.load_source)
    else:
        actual, planned = ride.duration_s, workout.duration_s
    if actual < planned * MIN_COMPLETED_SHARE:
        return Outcome.FAILED
    if ride.rpe is not None and ride.rpe >= workout.content.expected_rpe + HIGH_RPE_EXCESS:
        return Outcome.STRUGGLED
    return Outcome.SUCCESS


def update_levels(rider: Rider, workout: ScheduledWorkout, ride: RideSummary) -> Rider:
    """Return rider with the level that follows workout.

    A second call for the same ride, as after a late rating, replaces the first result.
    """
    if not workout.is_hard or workout.is_test:
        return rider
    ridden_level = workout.prescription.level
    # Recovery weeks and tapers prescribe a lower level, which says nothing about the rider's.
    if ridden_level < rider.get_level(workout.type) - 1:
        return rider
    change = {Outcome.SUCCESS: 1, Outcome.STRUGGLED: 0, Outcome.FAILED: -1}[
        assess_outcome(workout, ride)
    ]
    level = min(max(ridden_level + change, MIN_LEVEL), MAX_LEVEL)
    return replace(rider, levels={**rider.levels, workout.type: level})


def apply_levels(previous: Rider, draft: Draft) -> None:
    """Bring the next workouts of each type whose level changed to the new level."""
    recovery_mondays = {
        monday
        for monday, week in outline_calendar(draft.rider, draft.state.calendar).items()
        if week.is_recovery
    }
    for workout_type, level in draft.rider.levels.items():
        if level == previous.levels.get(workout_type):
            continue
        workouts = [
            workout
            for workout in draft.list_upcoming()
            if workout.type == workout_type
            and not (workout.is_test or workout.is_pinned)
            and not (
                draft.get_day(workout.date).taper_event
                or get_monday(workout.date) in recovery_mondays
            )
        ]
        reason = f"because your last {TYPE_NAMES[workout_type]} ride puts you at level {level}"
        for index, workout in enumerate(workouts[:ADJUSTED_WORKOUT_COUNT]):
            prescription = replace(workout.prescription, level=min(level + index, MAX_LEVEL))
            if build_workout(prescription) != workout.content:
                draft.prescribe(workout, prescription, reason)
