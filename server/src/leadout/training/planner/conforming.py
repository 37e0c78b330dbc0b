"""Makes the fewest changes that fit an existing schedule to tighter limits."""

from dataclasses import replace
from datetime import date

from leadout.training.dates import ONE_DAY, list_week_dates
from leadout.training.planner.days import MIN_RIDE_S, Day
from leadout.training.planner.draft import Draft
from leadout.training.planner.events import Event
from leadout.training.planner.fitting import fit_to_limits
from leadout.training.planner.relocation import SPACING_REASON, relocate_workout
from leadout.training.planner.state import ScheduledWorkout
from leadout.training.planner.validation import Rule, validate_schedule
from leadout.training.workouts import WorkoutType
from leadout.training.workouts.variants import prescribe_type


def assign_plans(draft: Draft) -> None:
    """Give each upcoming workout to the plan that owns its date, or drop it if none does."""
    for workout in draft.list_upcoming():
        plan_id = draft.get_day(workout.date).plan_id
        if plan_id is None:
            draft.remove(workout, "No plan covers that day any more.")
        elif plan_id != workout.plan_id:
            draft.put(
                replace(workout, plan_id=plan_id, is_pinned=False), "Carries over to your new plan."
            )


def conform_schedule(previous: Draft, draft: Draft) -> None:
    """Fit draft to every limit that is tighter than in previous."""
    for workout_date in sorted({workout.date for workout in draft.list_upcoming()}):
        day = draft.get_day(workout_date)
        if _is_tighter(previous.get_day(workout_date), day):
            _conform_day(draft, day)
        if previous.get_day(workout_date).allows_strength and not day.allows_strength:
            _remove_strength_sessions(draft, workout_date)


def resolve_hard_days(previous: Draft, draft: Draft) -> None:
    """Turn hard workouts into endurance rides until draft adds no hard-day violation."""
    for violation in validate_schedule(previous.state, draft.to_candidate()):
        if violation.rule is Rule.HARD_DAY_SPACING:
            dates = [violation.date, violation.date + ONE_DAY]
            event = _find_hard_event(draft, dates)
            reason = f"Avoids a hard day next to {event.name}." if event else SPACING_REASON
            _limit_hard_days(draft, dates, 1, reason)
        elif violation.rule is Rule.HARD_DAY_COUNT:
            dates, max_count = list_week_dates(violation.date), draft.rider.max_hard_days
            event = _find_hard_event(draft, dates)
            detail = f", counting {event.name}" if event else ""
            reason = f"Keeps the week to {max_count} hard days{detail}."
            _limit_hard_days(draft, dates, max_count, reason)


def _is_tighter(old: Day, new: Day) -> bool:
    """A day with no availability can hold a workout that the rider moved there."""
    is_newly_blocked = bool(new.period or new.events) and not (old.period or old.events)
    is_easier = new.easy is not None and (old.easy is None or new.easy.fraction < old.easy.fraction)
    return new.available_s < old.available_s or is_newly_blocked or is_easier


def _conform_day(draft: Draft, day: Day) -> None:
    lack_of_time = day.explain_availability()
    reason = day.easy.reason if day.easy and day.allows_ride else lack_of_time
    used_s = sum(workout.duration_s for workout in draft.list_active(day.date) if workout.is_done)
    for workout in sorted(
        draft.list_upcoming([day.date]), key=lambda workout: -workout.planned_load
    ):
        fitted = fit_to_limits(day, workout.prescription, used_s)
        if fitted:
            used_s += draft.prescribe(workout, fitted, reason).duration_s
        elif not _save_key_workout(draft, day, workout, lack_of_time):
            draft.remove(workout, reason)


def _remove_strength_sessions(draft: Draft, day: date) -> None:
    is_enabled = draft.rider.includes_strength
    reason = (
        "Keeps your legs fresh in race week." if is_enabled else "You turned strength sessions off."
    )
    for workout in draft.list_upcoming([day]):
        if not workout.is_ride:
            draft.remove(workout, reason)


def _save_key_workout(draft: Draft, day: Day, workout: ScheduledWorkout, reason: str) -> bool:
    """Move a key workout whose day is lost just this once, and return whether it moved.

    A hard event replaces the workout, and a rider who is ill or injured does not catch up.
    """
    is_unwell = day.period is not None and day.period.is_medical
    is_lost_weekly = day.usual_s < MIN_RIDE_S or any(event.repeats_weekly for event in day.events)
    if not workout.is_key or day.has_hard_event or is_unwell or is_lost_weekly:
        return False
    return relocate_workout(draft, workout, reason) is not None


def _find_hard_event(draft: Draft, dates: list[date]) -> Event | None:
    events = (event for day in dates for event in draft.get_day(day).events)
    return next((event for event in events if event.is_hard), None)


def _limit_hard_days(draft: Draft, dates: list[date], max_count: int, reason: str) -> None:
    """Ease the least important hard workouts, latest first, until dates has max_count hard days."""
    workouts = [workout for workout in draft.list_upcoming(reversed(dates)) if workout.is_hard]
    for workout in sorted(workouts, key=lambda workout: (workout.is_pinned, workout.is_key)):
        if sum(draft.is_hard_day(day) for day in dates) > max_count:
            endurance = prescribe_type(WorkoutType.ENDURANCE, workout.duration_s)
            draft.prescribe(workout, endurance, reason)
