"""Steps back the weeks after a break, which were planned for a rider who kept training."""

from dataclasses import replace
from datetime import date

from leadout.training.dates import ONE_WEEK, list_dates
from leadout.training.planner.draft import Draft
from leadout.training.planner.ramp import limit_ramp
from leadout.training.workouts import HARD_TYPES, build_workout

MIN_BREAK_DAYS = 7


def resume_after_break(draft: Draft, return_date: date, week_count: int) -> None:
    last_date = return_date + ONE_WEEK * week_count
    _resume_levels(draft, return_date, last_date)
    limit_ramp(draft, return_date, last_date)


def _resume_levels(draft: Draft, return_date: date, last_date: date) -> None:
    """Continue each type from the level that it reached before the break."""
    max_levels = {workout_type: draft.rider.get_level(workout_type) for workout_type in HARD_TYPES}
    for workout in draft.list_upcoming(list_dates(draft.today, last_date)):
        if not workout.is_hard or workout.is_test:
            continue
        level = workout.prescription.level
        if workout.date >= return_date and not workout.is_pinned:
            level = min(level, max_levels[workout.type])
            resumed = replace(workout.prescription, level=level)
            if build_workout(resumed) != workout.content:
                draft.prescribe(workout, resumed, f"Picks up at level {level} after your break.")
        max_levels[workout.type] = max(max_levels[workout.type], level + 1)
