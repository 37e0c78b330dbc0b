"""Edits of the time that a rider has."""

from dataclasses import dataclass, replace
from datetime import date
from typing import Literal

from leadout.plans.edits.base import BaseEdit, require_lead_time
from leadout.plans.models import ChangeKind
from leadout.training.dates import format_date
from leadout.training.planner import (
    HISTORY_DAYS,
    Candidate,
    PlannerState,
    PlanningError,
    UnavailablePeriod,
    UnavailableReason,
    replan,
)

MAX_PERIOD_COUNT = 50
MAX_PERIOD_DAYS = 366
PERIOD_NAMES = {
    UnavailableReason.ILL: "illness",
    UnavailableReason.INJURED: "injury",
    UnavailableReason.AWAY: "time away",
}


@dataclass(frozen=True)
class SetAvailability(BaseEdit):
    """A weekday that minutes_by_weekday omits keeps its minutes."""

    minutes_by_weekday: dict[int, int]
    kind: Literal[ChangeKind.AVAILABILITY] = ChangeKind.AVAILABILITY

    def build_candidate(self, state: PlannerState) -> Candidate:
        minutes = dict(enumerate(state.rider.weekly_minutes)) | self.minutes_by_weekday
        return replan(state, rider=replace(state.rider, weekly_minutes=tuple(minutes.values())))

    def format_title(self, state: PlannerState) -> str:
        return "Change your availability"


@dataclass(frozen=True)
class SetOverride(BaseEdit):
    """A max_minutes of None returns day to the availability of its weekday."""

    day: date
    max_minutes: int | None
    kind: Literal[ChangeKind.OVERRIDE] = ChangeKind.OVERRIDE

    def build_candidate(self, state: PlannerState) -> Candidate:
        if self.day < state.today:
            raise PlanningError("date_in_past", "That day has already passed.")
        require_lead_time(state, self.day)
        overrides = dict(state.calendar.overrides)
        if self.max_minutes is None:
            overrides.pop(self.day, None)
        else:
            overrides[self.day] = self.max_minutes
        return replan(state, calendar=replace(state.calendar, overrides=overrides))

    def format_title(self, state: PlannerState) -> str:
        return f"Change your time on {format_date(self.day)}"


@dataclass(frozen=True)
class SaveUnavailablePeriod(BaseEdit):
    period: UnavailablePeriod
    replaced_period: UnavailablePeriod | None = None
    kind: Literal[ChangeKind.SAVE_PERIOD] = ChangeKind.SAVE_PERIOD

    def build_candidate(self, state: PlannerState) -> Candidate:
        others = [
            period
            for period in state.calendar.unavailable_periods
            if period not in (self.period, self.replaced_period)
        ]
        _validate_period(state, self.period, len(others))
        periods = (*others, self.period)
        return replan(state, calendar=replace(state.calendar, unavailable_periods=periods))

    def format_title(self, state: PlannerState) -> str:
        return f"Plan around your {PERIOD_NAMES[self.period.reason]}"


@dataclass(frozen=True)
class RemoveUnavailablePeriod(BaseEdit):
    period: UnavailablePeriod
    kind: Literal[ChangeKind.REMOVE_PERIOD] = ChangeKind.REMOVE_PERIOD

    def build_candidate(self, state: PlannerState) -> Candidate:
        periods = tuple(
            period for period in state.calendar.unavailable_periods if period != self.period
        )
        return replan(state, calendar=replace(state.calendar, unavailable_periods=periods))

    def format_title(self, state: PlannerState) -> str:
        return f"Remove your {PERIOD_NAMES[self.period.reason]}"


def _validate_period(state: PlannerState, period: UnavailablePeriod, other_count: int) -> None:
    require_lead_time(state, period.end_date)
    if (state.today - period.end_date).days > HISTORY_DAYS:
        raise PlanningError("date_in_past", "That ended too long ago to affect your plan.")
    if (period.end_date - period.start_date).days >= MAX_PERIOD_DAYS:
        raise PlanningError("period_too_long", "Time off can last up to a year.")
    if other_count >= MAX_PERIOD_COUNT:
        raise PlanningError(
            "too_many_periods", f"You can have up to {MAX_PERIOD_COUNT} periods of time off."
        )
