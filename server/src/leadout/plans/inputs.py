"""The part of the planner's state, besides workouts, that a PlanChange can write."""

from dataclasses import dataclass, replace
from datetime import date

from leadout.training.planner import Calendar, Event, Plan, PlannerState, UnavailablePeriod
from leadout.training.thresholds import TargetMode


@dataclass(frozen=True)
class Preferences:
    weekly_minutes: tuple[int, ...]
    target_mode: TargetMode
    max_hard_days: int
    includes_strength: bool


@dataclass(frozen=True)
class Inputs:
    """A set of inputs. preferences and plans are each one member, which None leaves out."""

    preferences: Preferences | None = None
    plans: frozenset[Plan] | None = None
    events: frozenset[Event] = frozenset()
    overrides: frozenset[tuple[date, int]] = frozenset()
    periods: frozenset[UnavailablePeriod] = frozenset()

    def __bool__(self) -> bool:
        return self != Inputs()

    def __sub__(self, other: "Inputs") -> "Inputs":
        return Inputs(
            preferences=None if self.preferences == other.preferences else self.preferences,
            plans=None if self.plans == other.plans else self.plans,
            events=self.events - other.events,
            overrides=self.overrides - other.overrides,
            periods=self.periods - other.periods,
        )


def capture_inputs(state: PlannerState) -> Inputs:
    rider, calendar = state.rider, state.calendar
    return Inputs(
        preferences=Preferences(
            rider.weekly_minutes, rider.target_mode, rider.max_hard_days, rider.includes_strength
        ),
        plans=frozenset(calendar.plans),
        events=frozenset(calendar.events),
        overrides=frozenset(calendar.overrides.items()),
        periods=frozenset(calendar.unavailable_periods),
    )


def replace_inputs(state: PlannerState, removed: Inputs, added: Inputs) -> PlannerState:
    retained = capture_inputs(state) - removed
    calendar = Calendar(
        plans=state.calendar.plans if added.plans is None else tuple(added.plans),
        events=tuple({event.id: event for event in (*retained.events, *added.events)}.values()),
        overrides=dict(retained.overrides) | dict(added.overrides),
        unavailable_periods=tuple(retained.periods | added.periods),
    )
    rider = replace(state.rider, **vars(added.preferences)) if added.preferences else state.rider
    return replace(state, rider=rider, calendar=calendar)
