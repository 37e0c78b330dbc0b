"""Resolves availability, events and unavailable periods into the limits of one date."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date
from functools import cache, lru_cache, partial
from uuid import UUID

from leadout.training.dates import DAYS_PER_WEEK
from leadout.training.durations import SECONDS_PER_HOUR, SECONDS_PER_MINUTE, format_duration
from leadout.training.planner.calendar import Calendar, UnavailablePeriod
from leadout.training.planner.events import Event, Priority
from leadout.training.planner.state import Rider
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.variants import DURATION_STEP_S

MASTERS_AGE = 55
TAPER_DAYS = 10
TRANSITION_DAYS = 7
EASY_DAYS_BEFORE_EVENT = 2
MAX_EASY_DAYS_AFTER_EVENT = 3
POWER_LOAD_PER_EASY_DAY = 150
EASY_DAY_FRACTION = 0.6
FIRST_RETURN_FRACTION = 0.5
LAST_RETURN_FRACTION = 0.9
MIN_RIDE_S = 900
MIN_TYPICAL_RIDE_S = 3000
MAX_TYPICAL_RIDE_S = 7200
RESOLVER_CACHE_SIZE = 16


@dataclass(frozen=True)
class EasyDay:
    """A day without hard work. fraction scales the rider's typical ride."""

    fraction: float
    reason: str
    event: Event | None = None


@dataclass(frozen=True)
class Day:
    """usual_s is the weekday's availability. available_s is what is left of it on this date."""

    date: date
    plan_id: UUID | None
    usual_s: int
    available_s: int
    max_ride_s: int
    events: tuple[Event, ...]
    suspended_rides: tuple[Event, ...]
    period: UnavailablePeriod | None
    easy: EasyDay | None
    taper_event: Event | None
    has_openers: bool
    allows_strength: bool

    @property
    def has_hard_event(self) -> bool:
        return any(event.is_hard for event in self.events)

    @property
    def has_club_ride(self) -> bool:
        return any(event.is_club_ride for event in self.events)

    @property
    def allows_ride(self) -> bool:
        return self.max_ride_s >= MIN_RIDE_S

    @property
    def allows_hard_ride(self) -> bool:
        return self.allows_ride and self.easy is None

    def get_event_load(self, mode: TargetMode) -> float:
        return sum(event.get_load(mode) for event in self.events)

    def describe_availability(self, when: str) -> str:
        """Return the clause that explains available_s. when names the date, as in "on Friday"."""
        if self.period:
            return f"you are {self.period.reason} {when}"
        if self.events:
            return f"you have {self.events[0].name} {when}"
        time = format_duration(self.available_s) if self.available_s else "no time"
        return f"you have {time} to train {when}"

    def explain_availability(self) -> str:
        """Return the reason of a change that available_s calls for."""
        clause = self.describe_availability("that day")
        return f"{clause[0].upper()}{clause[1:]}."


@lru_cache(maxsize=RESOLVER_CACHE_SIZE)
def get_day_resolver(rider: Rider, calendar: Calendar) -> Callable[[date], Day]:
    """Return a memoised resolver, which the several drafts of one plan change share."""
    return cache(partial(_resolve_day, rider, calendar))


def _resolve_day(rider: Rider, calendar: Calendar, day: date) -> Day:
    plan = calendar.find_plan(day)
    period = calendar.find_unavailable_period(day)
    events = calendar.list_events(day)
    usual_minutes = rider.weekly_minutes[day.weekday()]
    minutes = 0 if period or events else calendar.overrides.get(day, usual_minutes)
    available_s = minutes * SECONDS_PER_MINUTE
    easy_days = [*_list_event_easy_days(rider, calendar, day), *_list_return_days(calendar, day)]
    easy = min(easy_days, key=lambda easy_day: easy_day.fraction, default=None)
    return Day(
        date=day,
        plan_id=plan.id if plan else None,
        usual_s=usual_minutes * SECONDS_PER_MINUTE,
        available_s=available_s,
        max_ride_s=_compute_easy_limit(rider, available_s, easy.fraction) if easy else available_s,
        events=events,
        suspended_rides=calendar.list_suspended_rides(day),
        period=period,
        easy=easy,
        taper_event=find_upcoming_event(calendar, day, TAPER_DAYS, Priority.A),
        has_openers=find_upcoming_event(calendar, day, 1, Priority.A, Priority.B) is not None,
        allows_strength=rider.includes_strength and not _is_race_week(calendar, day),
    )


def find_upcoming_event(
    calendar: Calendar, day: date, within_days: int, *priorities: Priority
) -> Event | None:
    """Return the first event of one of priorities that is 1 to within_days days after day."""
    upcoming = [
        event
        for event in calendar.events
        if 0 < (event.date - day).days <= within_days and event.has_priority(*priorities)
    ]
    return min(upcoming, key=lambda event: event.date, default=None)


def _is_race_week(calendar: Calendar, day: date) -> bool:
    """Return whether day is in the 7 days before a one-off race or event, or in its ISO week."""
    return any(
        -day.weekday() <= (event.date - day).days <= DAYS_PER_WEEK and event.has_priority(*Priority)
        for event in calendar.events
    )


def _list_event_easy_days(rider: Rider, calendar: Calendar, day: date) -> Iterator[EasyDay]:
    for event in calendar.events:
        days_after = (day - event.date).days
        if abs(days_after) > TRANSITION_DAYS:
            continue
        if 0 < -days_after <= _count_easy_days_before(rider, event):
            yield EasyDay(EASY_DAY_FRACTION, f"Keeps you fresh for {event.name}.", event)
        elif 0 < days_after <= _count_easy_days_after(event):
            yield EasyDay(EASY_DAY_FRACTION, f"Lets you recover from {event.name}.", event)


def _count_easy_days_before(rider: Rider, event: Event) -> int:
    if event.has_priority(Priority.B) and rider.age >= MASTERS_AGE:
        return EASY_DAYS_BEFORE_EVENT + 1
    return EASY_DAYS_BEFORE_EVENT if event.has_priority(Priority.A, Priority.B) else 0


def _count_easy_days_after(event: Event) -> int:
    if event.has_priority(Priority.A):
        return TRANSITION_DAYS
    if not event.has_priority(Priority.B, Priority.C):
        return 0
    day_count = int(event.get_load(TargetMode.POWER) / POWER_LOAD_PER_EASY_DAY)
    return min(day_count, MAX_EASY_DAYS_AFTER_EVENT)


def _list_return_days(calendar: Calendar, day: date) -> Iterator[EasyDay]:
    for period in calendar.unavailable_periods:
        index = (day - period.end_date).days - 1
        if 0 <= index < period.return_day_count:
            progress = index / period.return_day_count
            fraction = (
                FIRST_RETURN_FRACTION + (LAST_RETURN_FRACTION - FIRST_RETURN_FRACTION) * progress
            )
            days_off = "1 day" if period.day_count == 1 else f"{period.day_count} days"
            yield EasyDay(fraction, f"Eases you back in after {days_off} off.")


def _compute_easy_limit(rider: Rider, available_s: int, fraction: float) -> int:
    ride_count = max(sum(minutes > 0 for minutes in rider.weekly_minutes), 1)
    recent_ride_s = rider.recent_weekly_hours * SECONDS_PER_HOUR / ride_count
    typical_s = min(max(recent_ride_s, MIN_TYPICAL_RIDE_S), MAX_TYPICAL_RIDE_S, available_s)
    limit_s = round(typical_s * fraction / DURATION_STEP_S) * DURATION_STEP_S
    return min(max(limit_s, MIN_RIDE_S), available_s)
