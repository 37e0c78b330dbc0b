"""Schedules a week's optional strength sessions."""

from datetime import date

from leadout.training.dates import ONE_DAY, list_week_dates
from leadout.training.planner.draft import Draft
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
    if week.is_recovery:
        return {}
    has_time_for_two = (
        min(duration_s, sum(layout.capacity_s.values())) >= MIN_WEEK_FOR_TWO_SESSIONS_S
    )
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


def _accepts_session(draft: Draft, layout: WeekLayout, day: date) -> bool:
    """A session may replace a short easy ride, but only shares a day with a hard one."""
    limits = draft.get_day(day)
    has_room = day not in layout.hard_dates or limits.available_s >= MIN_SHARED_DAY_S
    is_tapering = limits.taper_event is not None
    return has_room and limits.allows_strength and limits.allows_hard_ride and not is_tapering
