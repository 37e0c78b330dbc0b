"""Adapts a schedule to a changed rider or calendar, with as small a diff as the cause allows."""

from dataclasses import replace

from leadout.training.dates import ONE_DAY, ONE_WEEK
from leadout.training.planner.breaks import MIN_BREAK_DAYS, resume_after_break
from leadout.training.planner.calendar import Calendar
from leadout.training.planner.conforming import assign_plans, conform_schedule, resolve_hard_days
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.generation.threshold_tests import select_test
from leadout.training.planner.rebuilding import rebuild_changed_weeks
from leadout.training.planner.state import PlannerState, Rider
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import WorkoutType
from leadout.training.workouts.variants import prescribe_type

WEEKS_ADJUSTED_AFTER_PERIOD = 6
MODE_NAMES = {TargetMode.POWER: "power", TargetMode.HR: "heart rate", TargetMode.RPE: "feel"}


def replan(
    state: PlannerState, *, rider: Rider | None = None, calendar: Calendar | None = None
) -> Candidate:
    """Return the schedule for the new rider and calendar. state holds the old ones."""
    previous = Draft(state)
    draft = Draft(replace(state, rider=rider or state.rider, calendar=calendar or state.calendar))
    assign_plans(draft)
    _rescore_workouts(previous, draft)
    _update_tests(previous, draft)
    conform_schedule(previous, draft)
    rebuild_changed_weeks(previous, draft)
    resolve_hard_days(previous, draft)
    for period in draft.state.calendar.unavailable_periods:
        if period not in state.calendar.unavailable_periods and period.day_count >= MIN_BREAK_DAYS:
            resume_after_break(draft, period.end_date + ONE_DAY, WEEKS_ADJUSTED_AFTER_PERIOD)
    return draft.to_candidate()


def _rescore_workouts(previous: Draft, draft: Draft) -> None:
    if draft.rider.target_mode != previous.rider.target_mode:
        reason = f"Load is now scored by {MODE_NAMES[draft.rider.target_mode]}."
        for workout in draft.list_upcoming_rides():
            draft.prescribe(workout, workout.prescription, reason)


def _update_tests(previous: Draft, draft: Draft) -> None:
    """Match each test to the rider's threshold, and drop the first week's once one is known."""
    has_first_threshold = draft.rider.has_threshold and not previous.rider.has_threshold
    for workout in (workout for workout in draft.list_upcoming() if workout.is_test):
        plan = draft.state.calendar.find_plan(workout.date)
        test = select_test(draft.rider, workout.duration_s)
        if has_first_threshold and plan and workout.date < plan.start_date + 2 * ONE_WEEK:
            level = draft.rider.get_level(WorkoutType.SWEETSPOT)
            sweet_spot = prescribe_type(WorkoutType.SWEETSPOT, workout.duration_s, level)
            draft.prescribe(workout, sweet_spot, "Your threshold is known, so no test is needed.")
        elif test and test != select_test(previous.rider, workout.duration_s):
            draft.prescribe(workout, test, "Tests the threshold that you now train by.")
