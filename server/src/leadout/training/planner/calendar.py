"""Everything on a rider's calendar except workouts."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from uuid import UUID

from leadout.training.planner.events import Event, Priority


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


@dataclass(frozen=True)
class Plan:
    """A plan without goal_event_id is for general fitness."""

    id: UUID
    start_date: date
    end_date: date
    goal_event_id: UUID | None = None


@dataclass(frozen=True)
class Calendar:
    """plans holds active plans only. overrides maps a date to its available minutes."""

    plans: tuple[Plan, ...] = ()
    events: tuple[Event, ...] = ()
    overrides: Mapping[date, int] = field(default_factory=dict)
    unavailable_periods: tuple[UnavailablePeriod, ...] = ()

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
