"""Regenerates the dates whose purpose changed, and keeps every workout that still serves."""

from dataclasses import replace
from datetime import date

from leadout.training.dates import list_week_dates
from leadout.training.planner.days import MIN_RIDE_S, Day
from leadout.training.planner.draft import Draft
from leadout.training.planner.generation.season import generate_season
from leadout.training.planner.outline import Phase, WeekOutline, outline_calendar
from leadout.training.planner.state import ScheduledWorkout
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import WorkoutType
from leadout.training.workouts.library import TEMPO_KEYS

# On an unchanged day, a workout of the right type stays if its duration is this close.
DURATION_TOLERANCE = 0.25


def rebuild_changed_weeks(previous: Draft, draft: Draft) -> None:
    reasons = _find_dates_to_rebuild(previous, draft)
    if not reasons:
        return
    generated = generate_season(draft.to_candidate().state)
    for day, reason in reasons.items():
        if draft.is_settled(day):
            continue
        limits = draft.get_day(day)
        current, replacements = draft.list_upcoming([day]), generated.list_upcoming([day])
        is_same_day = _get_signature(previous.get_day(day)) == _get_signature(limits)
        if not (is_same_day and _are_equivalent(current, replacements)):
            _replace_workouts(draft, current, replacements, _explain_day(limits) or reason)


def _find_dates_to_rebuild(previous: Draft, draft: Draft) -> dict[date, str]:
    """Return the reason to rebuild each date that has one."""
    old_outlines = outline_calendar(previous.rider, previous.state.calendar)
    reasons: dict[date, str] = {}
    for monday, week in outline_calendar(draft.rider, draft.state.calendar).items():
        dates = [
            day
            for day in list_week_dates(monday)
            if day >= draft.today and draft.get_day(day).plan_id
        ]
        pairs = [(previous.get_day(day), draft.get_day(day)) for day in dates]
        week_reasons = [
            _explain_week(week) if week != old_outlines.get(monday) else None,
            _explain_preferences(previous, draft),
            *(_explain_new_layout(old, new) for old, new in pairs),
        ]
        week_reason = next(filter(None, week_reasons), None)
        for old, new in pairs:
            if reason := _explain_changed_day(week, old, new) or week_reason:
                reasons[new.date] = reason
    return reasons


def _explain_changed_day(week: WeekOutline, old: Day, new: Day) -> str | None:
    """Return why the date itself needs another workout, whatever happens to its week."""
    if old.plan_id != new.plan_id or _get_taper_date(old) != _get_taper_date(new):
        return _explain_week(week)
    if new.available_s > old.available_s and not old.period:
        return new.explain_availability()
    return None


def _get_taper_date(day: Day) -> date | None:
    return day.taper_event.date if day.taper_event else None


def _get_signature(day: Day) -> tuple[object, ...]:
    return day.plan_id, day.max_ride_s, day.easy is None, day.has_openers, _get_taper_date(day)


def _explain_week(week: WeekOutline) -> str:
    if week.is_recovery or week.phase is Phase.TRANSITION:
        return f"Week {week.index + 1} is for recovery."
    if week.discipline is None:
        return f"Week {week.index + 1} is a {week.phase} week for general fitness."
    return f"Week {week.index + 1} is in your {week.phase} phase."


def _explain_day(day: Day) -> str | None:
    if not day.allows_ride:
        return day.explain_availability()
    if day.suspended_rides:
        return f"Replaces {day.suspended_rides[0].name} while you ease back in."
    if day.taper_event:
        return f"Tapers you for {day.taper_event.name}."
    return day.easy.reason if day.easy else None


def _explain_preferences(previous: Draft, draft: Draft) -> str | None:
    if draft.rider.max_hard_days != previous.rider.max_hard_days:
        return f"You chose {draft.rider.max_hard_days} hard days a week."
    if draft.rider.includes_strength != previous.rider.includes_strength:
        setting = "on" if draft.rider.includes_strength else "off"
        return f"You turned strength sessions {setting}."
    return None


def _explain_new_layout(old: Day, new: Day) -> str | None:
    """Return why a change to one day calls for a new layout of its week, if it does."""
    if new.usual_s > old.usual_s or new.usual_s < MIN_RIDE_S <= old.usual_s:
        return f"Rebalances the week, as your {new.date:%A}s have changed."
    old_load, new_load = (day.get_event_load(TargetMode.POWER) for day in (old, new))
    if new_load > old_load and (series := [event for event in new.events if event.repeats_weekly]):
        return f"Balances the week around {series[0].name}."
    has_lighter_events = new_load < old_load or (old.has_hard_event and not new.has_hard_event)
    if has_lighter_events and not (new.period or new.suspended_rides):
        change = "has changed" if new.events else "is no longer on that week's calendar"
        return f"{old.events[0].name} {change}."
    ended_easy = old.easy if new.allows_hard_ride else None
    if ended_easy and ended_easy.event:
        return f"You no longer need easy days for {ended_easy.event.name}."
    if ended_easy or (old.period and not new.period):
        return "You can train again that week."
    return None


def _are_equivalent(current: list[ScheduledWorkout], replacements: list[ScheduledWorkout]) -> bool:
    durations_s = {_get_intensity(workout): workout.duration_s for workout in replacements}
    return {_get_intensity(workout) for workout in current} == set(durations_s) and all(
        abs(workout.duration_s / durations_s[_get_intensity(workout)] - 1) <= DURATION_TOLERANCE
        for workout in current
    )


def _get_intensity(workout: ScheduledWorkout) -> tuple[WorkoutType, bool]:
    """A tempo ride has the type endurance, but is no substitute for an easy day."""
    return workout.type, workout.prescription.structure_key in TEMPO_KEYS


def _replace_workouts(
    draft: Draft, current: list[ScheduledWorkout], replacements: list[ScheduledWorkout], reason: str
) -> None:
    """A ride takes over the id of the ride that it replaces, so the diff shows one change."""
    unmatched = list(current)
    for replacement in replacements:
        match = next((other for other in unmatched if other.is_ride == replacement.is_ride), None)
        if match is None:
            draft.put(replacement, reason)
            continue
        unmatched.remove(match)
        if match.content != replacement.content:
            draft.put(replace(replacement, id=match.id), reason)
    for workout in unmatched:
        draft.remove(workout, reason)
