"""Repairs a week after missed workouts: saves what matters most, and never adds Load."""

from collections.abc import Collection
from uuid import UUID

from leadout.training.planner.breaks import MIN_BREAK_DAYS, resume_after_break
from leadout.training.planner.dates import ONE_DAY, ONE_WEEK, list_dates, list_week_dates
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.relocation import Importance, get_importance, relocate_workout
from leadout.training.planner.state import PlannerState, ScheduledWorkout

MAX_SAVED_COUNT = 2
# A repair cannot know that the break is over, so it looks only a short way ahead.
WEEKS_ADJUSTED_AFTER_BREAK = 2
SAVE_REASONS = {
    Importance.TEST: "because the test sets your training zones",
    Importance.KEY: "to save your key session of the week",
    Importance.HARD: "to keep this week's hard work",
    Importance.LONG: "to save your long ride",
    Importance.ENDURANCE: "because that day has room for it",
}
LET_GO_REASON = "because catching up would cost more in fatigue than it gains"


def repair_week(state: PlannerState, missed_ids: Collection[UUID]) -> Candidate:
    """Return one repair for all of missed_ids, whose status in state is already missed."""
    draft = Draft(state)
    if draft.get_day(state.today).period:
        return draft.to_candidate()
    missed = [workout for workout in state.workouts if workout.id in missed_ids and workout.is_ride]
    saved_count = 0
    for workout in sorted(
        missed, key=lambda workout: (get_importance(workout), workout.date), reverse=True
    ):
        if _is_worth_saving(draft, workout, saved_count) and _save_workout(draft, workout):
            saved_count += 1
        else:
            draft.put(workout, LET_GO_REASON)
    if missed and _is_after_break(draft):
        resume_after_break(draft, state.today, WEEKS_ADJUSTED_AFTER_BREAK)
    return draft.to_candidate()


def _is_worth_saving(draft: Draft, workout: ScheduledWorkout, saved_count: int) -> bool:
    importance = get_importance(workout)
    if draft.get_day(draft.today).taper_event:
        return importance >= Importance.KEY
    if importance is Importance.ENDURANCE:
        return saved_count == 0
    return importance > Importance.ENDURANCE and saved_count < MAX_SAVED_COUNT


def _save_workout(draft: Draft, workout: ScheduledWorkout) -> bool:
    """Only a test crosses into the next week, which has its own key session."""
    dates = (
        list_dates(workout.date, workout.date + ONE_WEEK)
        if workout.is_test and not workout.moved_from
        else list_week_dates(workout.date)
    )
    reason = SAVE_REASONS[get_importance(workout)]
    moved = relocate_workout(draft, workout, dates, reason)
    if moved:
        draft.pin(moved, moved.prescription, reason)
    return moved is not None


def _is_after_break(draft: Draft) -> bool:
    """Return whether the plan has run for MIN_BREAK_DAYS days up to today without a ride."""
    dates = list_dates(draft.today - ONE_DAY * MIN_BREAK_DAYS, draft.today)
    has_ride = any(ride.date >= dates[0] for ride in draft.state.rides)
    has_done_workout = any(workout.is_done for workout in draft.list_workouts(dates))
    return draft.get_day(dates[0]).plan_id is not None and not (has_ride or has_done_workout)
