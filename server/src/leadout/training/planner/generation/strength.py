"""Schedules a week's optional strength sessions."""

from datetime import date

from leadout.training.dates import DAYS_PER_WEEK, ONE_DAY, get_monday, list_week_dates
from leadout.training.planner.draft import Draft
from leadout.training.planner.events import Priority
from leadout.training.planner.generation.layout import WeekLayout
from leadout.training.planner.outline import Phase, WeekOutline
from leadout.training.workouts import MIN_LEVEL, Prescription
from leadout.training.workouts.strength import CIRCUITS

SESSION_S = 1200
SHORT_SESSION_S = 900
MIN_DAY_FOR_FULL_SESSION_S = 4500
MIN_SHARED_DAY_S = 2100
MIN_WEEK_FOR_TWO_SESSIONS_S = 10800


def schedule_strength_sessions(
    draft: Draft, week: WeekOutline, layout: WeekLayout, duration_s: float
) -> dict[date, Prescription]:
    """Return two sessions in base and build, one in peak, and none in a recovery week."""
    if not draft.rider.includes_strength or week.is_recovery:
        return {}
    has_time_for_two = duration_s >= MIN_WEEK_FOR_TWO_SESSIONS_S
    session_count = 2 if has_time_for_two and week.phase in (Phase.BASE, Phase.BUILD) else 1
    ranked = sorted(
        (day for day in list_week_dates(week.start_date) if _accepts_session(draft, layout, day)),
        key=lambda day: (
            day in layout.hard_dates,
            day == layout.long_date,
            day + ONE_DAY in layout.hard_dates,
        ),
    )
    sessions: dict[date, Prescription] = {}
    for day in ranked:
        is_spaced = all(abs(day - other) > ONE_DAY for other in sessions)
        if is_spaced and len(sessions) < session_count:
            key = list(CIRCUITS)[(week.index + len(sessions)) % len(CIRCUITS)]
            has_time = draft.get_day(day).available_s >= MIN_DAY_FOR_FULL_SESSION_S
            sessions[day] = Prescription(key, MIN_LEVEL, SESSION_S if has_time else SHORT_SESSION_S)
    return sessions


def is_race_week(draft: Draft, day: date) -> bool:
    """Return whether day is in the 7 days before a one-off race or event, or in its ISO week."""
    return any(
        0 <= (event.date - day).days <= DAYS_PER_WEEK or get_monday(event.date) == get_monday(day)
        for event in draft.state.calendar.events
        if event.has_priority(*Priority)
    )


def _accepts_session(draft: Draft, layout: WeekLayout, day: date) -> bool:
    """A session may replace a short easy ride, but only shares a day with a hard one."""
    limits = draft.get_day(day)
    has_room = day not in layout.hard_dates or limits.available_s >= MIN_SHARED_DAY_S
    is_near_race = limits.taper_event is not None or is_race_week(draft, day)
    return has_room and limits.allows_hard_ride and not is_near_race
