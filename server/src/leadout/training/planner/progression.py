"""Progression levels: advance on success, hold on a high RPE, and step back on failure."""

from dataclasses import replace
from enum import StrEnum
from uuid import UUID

from leadout.training.dates import get_monday
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.outline import list_recovery_mondays
from leadout.training.planner.state import PlannerState, Rider, RideSummary, ScheduledWorkout
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import MAX_LEVEL, MIN_LEVEL, TYPE_NAMES, build_workout

MIN_COMPLETED_FRACTION = 0.8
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
    if actual < planned * MIN_COMPLETED_FRACTION:
        return Outcome.FAILED
    if ride.rpe is not None and ride.rpe >= workout.content.expected_rpe + HIGH_RPE_EXCESS:
        return Outcome.STRUGGLED
    return Outcome.SUCCESS


def update_levels(rider: Rider, workout: ScheduledWorkout, ride: RideSummary) -> Rider:
    """Return rider with the level that follows workout.

    A second call for the same ride, as after a late rating, replaces the first result.
    """
    if not _has_level(workout):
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


def adjust_levels(state: PlannerState, workout_id: UUID) -> Candidate:
    """Bring the next workouts of a done workout's type into line with the rider's level.

    Generation assumes one level gained a week, so a ride as prescribed changes nothing.
    """
    draft = Draft(state)
    done = state.find_workout(workout_id)
    if done is None or not _has_level(done):
        return draft.to_candidate()
    level = state.rider.get_level(done.type)
    for index, workout in enumerate(_list_next_workouts(draft, done)):
        min_level = level - 1 if get_monday(workout.date) == get_monday(done.date) else level
        adjusted = replace(
            workout.prescription,
            level=min(max(workout.prescription.level, min_level), level + index),
        )
        if build_workout(adjusted) != workout.content:
            direction = "Harder" if adjusted.level > workout.prescription.level else "Easier"
            reason = f"{direction}, to follow on from your last {TYPE_NAMES[done.type]} ride."
            draft.prescribe(workout, adjusted, reason)
    return draft.to_candidate()


def _has_level(workout: ScheduledWorkout) -> bool:
    return workout.is_hard and not workout.is_test


def _list_next_workouts(draft: Draft, done: ScheduledWorkout) -> list[ScheduledWorkout]:
    recovery_mondays = list_recovery_mondays(draft.rider, draft.state.calendar)
    workouts = [
        workout
        for workout in draft.list_upcoming()
        if workout.type is done.type
        and _has_level(workout)
        and not workout.is_pinned
        and get_monday(workout.date) not in recovery_mondays
        and draft.get_day(workout.date).taper_event is None
    ]
    return workouts[:ADJUSTED_WORKOUT_COUNT]
