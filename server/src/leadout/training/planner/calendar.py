"""Everything on a rider's calendar except workouts."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from functools import cached_property
from uuid import UUID

from leadout.training.dates import ONE_DAY, ONE_WEEK, list_dates
from leadout.training.planner.events import Event, Priority

MIN_RETURN_DAYS = 3
MAX_RETURN_DAYS = 14
AWAY_DAYS_PER_RETURN_DAY = 3


class UnavailableReason(StrEnum):
    ILL = "ill"
    INJURED = "injured"
    AWAY = "away"


@dataclass(frozen=True)
class UnavailablePeriod:
    """Both dates are inclusive."""

    start_date: date
    end_date: date
    reason: UnavailableReason

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def is_medical(self) -> bool:
        return self.reason != UnavailableReason.AWAY

    @property
    def return_day_count(self) -> int:
        """A trip of a day or two is ordinary rest, but even one day of illness is not."""
        if self.day_count < MIN_RETURN_DAYS:
            return self.day_count + 1 if self.is_medical else 0
        day_count = self.day_count // (1 if self.is_medical else AWAY_DAYS_PER_RETURN_DAY)
        return min(max(day_count, MIN_RETURN_DAYS), MAX_RETURN_DAYS)


@dataclass(frozen=True)
class Plan:
    """A plan without goal_event_id is for general fitness."""

    id: UUID
    start_date: date
    end_date: date
    goal_event_id: UUID | None = None

    @property
    def first_week_dates(self) -> list[date]:
        return list_dates(self.start_date, self.start_date + ONE_WEEK - ONE_DAY)


@dataclass(frozen=True)
class Calendar:
    """plans holds active plans only. overrides maps a date to its available minutes."""

    plans: tuple[Plan, ...] = ()
    events: tuple[Event, ...] = ()
    overrides: Mapping[date, int] = field(default_factory=dict, hash=False)
    unavailable_periods: tuple[UnavailablePeriod, ...] = ()

    @cached_property
    def medical_return_dates(self) -> frozenset[date]:
        """The days of every gradual return from illness or injury."""
        return frozenset(
            period.end_date + ONE_DAY * offset
            for period in self.unavailable_periods
            if period.is_medical
            for offset in range(1, period.return_day_count + 1)
        )

    def find_plan(self, day: date) -> Plan | None:
        """Return the plan that owns day. An event plan interrupts a general-fitness plan."""
        covering = [plan for plan in self.plans if plan.start_date <= day <= plan.end_date]
        return min(
            covering, key=lambda plan: (plan.goal_event_id is None, plan.start_date), default=None
        )

    def find_goal(self, plan: Plan) -> Event | None:
        return next((event for event in self.events if event.id == plan.goal_event_id), None)

    def find_unavailable_period(self, day: date) -> UnavailablePeriod | None:
        periods = self.unavailable_periods
        return next(
            (period for period in periods if period.start_date <= day <= period.end_date), None
        )

    def list_events(self, day: date) -> tuple[Event, ...]:
        """Return the events on day, without the club rides that time off or a race cancels."""
        suspended = self.list_suspended_rides(day)
        return tuple(event for event in self._list_scheduled_events(day) if event not in suspended)

    def list_suspended_rides(self, day: date) -> tuple[Event, ...]:
        """Return the weekly rides that day omits, because it follows illness or injury."""
        if day not in self.medical_return_dates:
            return ()
        return tuple(event for event in self._list_scheduled_events(day) if event.repeats_weekly)

    def _list_scheduled_events(self, day: date) -> tuple[Event, ...]:
        events = tuple(event for event in self.events if event.occurs_on(day))
        # A rider who is away can still race, but does not join the club ride at home.
        if events and self.find_unavailable_period(day):
            events = tuple(event for event in events if not event.is_club_ride)
        if events and any(_replaces_weekly_rides(event, day) for event in self.events):
            return tuple(event for event in events if not event.repeats_weekly)
        return events


def _replaces_weekly_rides(event: Event, day: date) -> bool:
    """A race replaces the weekly rides of its date, and an A event also those of adjacent dates."""
    distance_days = abs((event.date - day).days)
    return (distance_days == 0 and event.has_priority(*Priority)) or (
        distance_days == 1 and event.has_priority(Priority.A)
    )
