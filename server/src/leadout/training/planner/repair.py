"""Repairs a week after missed workouts: saves what matters most, and never adds time."""

from collections.abc import Collection
from uuid import UUID

from leadout.training.dates import ONE_DAY, ONE_WEEK, list_dates
from leadout.training.planner.breaks import MIN_BREAK_DAYS, resume_after_break
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.relocation import (
    Importance,
    get_importance,
    relocate_workout,
    substitute_workout,
)
from leadout.training.planner.state import PlannerState, ScheduledWorkout

MAX_SAVED_COUNT = 2
# A repair cannot know that the break is over, so it looks only a short way ahead.
WEEKS_ADJUSTED_AFTER_BREAK = 2
SAVE_REASONS = {
    Importance.TEST: "Saves the test that sets your training zones.",
    Importance.KEY: "Saves your key session of the week.",
    Importance.HARD: "Keeps this step of your progression.",
    Importance.LONG: "Saves your long ride.",
    Importance.ENDURANCE: "Keeps this ride, with no extra hours.",
    Importance.FILLER: "Keeps this spin, with no extra hours.",
}
SKIP_REASON = "Catching up would only add fatigue."


def repair_week(state: PlannerState, missed_ids: Collection[UUID]) -> Candidate:
    """Return one repair for the last 7 days of missed_ids, which state already has as missed."""
    draft = Draft(state)
    if draft.get_day(state.today).period:
        return draft.to_candidate()
    missed = [
        workout
        for workout in draft.list_workouts(list_dates(state.today - ONE_WEEK, state.today))
        if workout.id in missed_ids and _needs_repair(draft, workout)
    ]
    missed.sort(key=lambda workout: (get_importance(workout), workout.date), reverse=True)
    saved_count = 0
    for workout in missed:
        reason = SAVE_REASONS[get_importance(workout)]
        if moved := _save_workout(draft, workout, saved_count, reason):
            draft.pin(moved, moved.prescription, reason)
            saved_count += 1
        else:
            draft.put(workout, SKIP_REASON)
    if missed and _is_after_break(draft):
        resume_after_break(draft, state.today, WEEKS_ADJUSTED_AFTER_BREAK)
    return draft.to_candidate()


def _needs_repair(draft: Draft, workout: ScheduledWorkout) -> bool:
    """Time off is not made up, and a taper is over once its race day comes."""
    day = draft.get_day(workout.date)
    is_taper_over = day.taper_event is not None and day.taper_event.date <= draft.today
    return workout.is_ride and not (day.period or is_taper_over)


def _save_workout(
    draft: Draft, workout: ScheduledWorkout, saved_count: int, reason: str
) -> ScheduledWorkout | None:
    """Only the first workout that a repair saves may be an easy ride, or leave its week."""
    importance = get_importance(workout)
    if draft.get_day(draft.today).taper_event and importance < Importance.KEY:
        return None
    if saved_count == 0:
        return relocate_workout(draft, workout, reason) or substitute_workout(
            draft, workout, reason
        )
    if saved_count < MAX_SAVED_COUNT and importance >= Importance.LONG:
        return relocate_workout(draft, workout, reason)
    return None


def _is_after_break(draft: Draft) -> bool:
    """Return whether the plan has run for MIN_BREAK_DAYS days up to today without a ride."""
    dates = list_dates(draft.today - ONE_DAY * MIN_BREAK_DAYS, draft.today)
    has_ride = any(ride.date >= dates[0] for ride in draft.state.rides)
    has_done_workout = any(workout.is_done for workout in draft.list_workouts(dates))
    return draft.get_day(dates[0]).plan_id is not None and not (has_ride or has_done_workout)
