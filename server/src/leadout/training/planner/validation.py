"""The one validator of the schedule's invariants."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum

from leadout.training.dates import ONE_DAY, ONE_WEEK, format_date, get_monday, list_dates
from leadout.training.durations import format_duration
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.state import PlannerState, ScheduledWorkout, WorkoutStatus


class Rule(StrEnum):
    AVAILABILITY = "availability"
    BLOCKED_DAY = "blocked_day"
    SHARED_DAY = "shared_day"
    HARD_DAY_SPACING = "hard_day_spacing"
    HARD_DAY_COUNT = "hard_day_count"
    EASY_DAY = "easy_day"
    STRENGTH = "strength"
    HISTORY = "history"


@dataclass(frozen=True)
class Violation:
    """message is for the rider. excess is how far the rule is exceeded, in the rule's unit."""

    rule: Rule
    date: date
    message: str = field(compare=False)
    excess: int = 1


def validate_schedule(state: PlannerState, candidate: Candidate) -> list[Violation]:
    """Return the violations that candidate adds or worsens.

    One that state already has is a conflict that the rider accepted.
    """
    added, _ = compare_violations(state, candidate.state)
    changed = set(state.workouts) ^ set(candidate.state.workouts)
    return [*added, *_check_history(changed, state.today)]


def compare_violations(
    before: PlannerState, after: PlannerState
) -> tuple[list[Violation], list[Violation]]:
    """Return the violations of upcoming days that are worse in after, and those worse in before."""
    dates = None
    if (before.rider, before.calendar) == (after.rider, after.calendar):
        dates = _list_affected_dates(set(before.workouts) ^ set(after.workouts))
    old, new = _list_violations(before, dates), _list_violations(after, dates)
    return _subtract_violations(new, old), _subtract_violations(old, new)


def _subtract_violations(violations: list[Violation], accepted: list[Violation]) -> list[Violation]:
    excesses = {(violation.rule, violation.date): violation.excess for violation in accepted}
    return [
        violation
        for violation in violations
        if violation.excess > excesses.get((violation.rule, violation.date), 0)
    ]


def _list_affected_dates(changed: set[ScheduledWorkout]) -> list[date]:
    """Return the weeks of changed and the day on each side, which is as far as any rule reaches."""
    mondays = {get_monday(workout.date) for workout in changed}
    return sorted(
        {day for monday in mondays for day in list_dates(monday - ONE_DAY, monday + ONE_WEEK)}
    )


def _list_violations(state: PlannerState, dates: list[date] | None) -> list[Violation]:
    draft = Draft(state)
    workouts = draft.list_upcoming(dates)
    checks = (
        _check_availability,
        _check_shared_days,
        _check_spacing,
        _check_hard_day_counts,
        _check_workout_types,
    )
    return [violation for check in checks for violation in check(draft, workouts)]


def _check_availability(draft: Draft, workouts: list[ScheduledWorkout]) -> Iterator[Violation]:
    for workout_date in sorted({workout.date for workout in workouts}):
        day = draft.get_day(workout_date)
        total_s = draft.sum_active_duration(day.date)
        if total_s > day.available_s:
            availability = day.describe_availability(f"on {format_date(day.date)}")
            message = f"This plans {format_duration(total_s)}, but {availability}."
            rule = Rule.BLOCKED_DAY if day.events or day.period else Rule.AVAILABILITY
            yield Violation(rule, day.date, message, total_s - day.available_s)


def _check_shared_days(draft: Draft, workouts: list[ScheduledWorkout]) -> Iterator[Violation]:
    for day in sorted({workout.date for workout in workouts if workout.is_ride}):
        names = [workout.name for workout in draft.list_active(day) if workout.is_ride]
        if len(names) > 1:
            message = f"{format_date(day)} would hold {' and '.join(names)}."
            yield Violation(Rule.SHARED_DAY, day, message, len(names) - 1)


def _check_spacing(draft: Draft, workouts: list[ScheduledWorkout]) -> Iterator[Violation]:
    """A violation's date is the first of the two hard days."""
    pairs = {
        (min(workout.date, other), max(workout.date, other))
        for workout in workouts
        if workout.is_hard
        for other in draft.list_adjacent_hard_dates(workout.date)
    }
    for first, second in sorted(pairs):
        message = f"{first:%A} and {format_date(second)} would be two hard days in a row."
        yield Violation(Rule.HARD_DAY_SPACING, first, message)


def _check_hard_day_counts(draft: Draft, workouts: list[ScheduledWorkout]) -> Iterator[Violation]:
    limit = draft.rider.max_hard_days
    mondays = {get_monday(workout.date) for workout in workouts if workout.is_hard}
    for monday in sorted(mondays):
        count = draft.count_hard_days(monday)
        if count > limit:
            week = f"The week of {format_date(monday)}"
            message = f"{week} would have {count} hard days, and your limit is {limit}."
            yield Violation(Rule.HARD_DAY_COUNT, monday, message, count - limit)


def _check_workout_types(draft: Draft, workouts: list[ScheduledWorkout]) -> Iterator[Violation]:
    for workout in workouts:
        day = draft.get_day(workout.date)
        if day.easy and workout.is_hard:
            message = f"{format_date(day.date)} is meant to be an easy day."
            yield Violation(Rule.EASY_DAY, day.date, message)
        if not (day.allows_strength or workout.is_ride):
            message = f"{format_date(day.date)} is meant to have no strength session."
            yield Violation(Rule.STRENGTH, day.date, message)


def _check_history(changed: set[ScheduledWorkout], today: date) -> Iterator[Violation]:
    """The only change to the past is that a missed workout moves to today or later."""
    upcoming_ids = {workout.id for workout in changed if workout.is_pending}
    for workout in changed:
        is_rescheduled = workout.status == WorkoutStatus.MISSED and workout.id in upcoming_ids
        if (workout.is_done or workout.date < today) and not is_rescheduled:
            message = f"{workout.name} on {format_date(workout.date)} can no longer change."
            yield Violation(Rule.HISTORY, workout.date, message)
