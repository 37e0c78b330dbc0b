"""Edits that start, extend and end plans."""

from dataclasses import dataclass, replace
from typing import Literal
from uuid import UUID

from leadout.core.errors import ConflictError
from leadout.plans.edits.base import BaseEdit
from leadout.plans.edits.events import add_event
from leadout.plans.edits.plan_dates import (
    find_general_plan,
    require_goal_date,
    sequence_event_plans,
)
from leadout.plans.models import ChangeKind
from leadout.training.durations import SECONDS_PER_MINUTE, format_duration
from leadout.training.planner import (
    Candidate,
    Event,
    Plan,
    PlannerState,
    PlanningError,
    compute_plan_end,
    replan,
)
from leadout.training.workouts import MIN_DURATION_S


@dataclass(frozen=True)
class CreatePlan(BaseEdit):
    """A goal of None creates the general-fitness plan."""

    plan_id: UUID
    goal: Event | None
    kind: Literal[ChangeKind.CREATE_PLAN] = ChangeKind.CREATE_PLAN

    def build_candidate(self, state: PlannerState) -> Candidate:
        calendar = state.calendar
        if self.goal is None:
            if find_general_plan(calendar):
                raise ConflictError("plan_overlap", "You already have a general fitness plan.")
            plan = Plan(self.plan_id, state.today, compute_plan_end(state.today, None))
        else:
            require_goal_date(state.today, self.goal)
            calendar = add_event(state, self.goal)
            if any(plan.goal_event_id == self.goal.id for plan in calendar.plans):
                raise ConflictError("plan_overlap", f"{self.goal.name} already has a plan.")
            end_date = compute_plan_end(state.today, self.goal.date)
            plan = Plan(self.plan_id, state.today, end_date, self.goal.id)
        _require_availability(state)
        calendar = replace(calendar, plans=(*calendar.plans, plan))
        return replan(state, calendar=sequence_event_plans(state.today, calendar))

    def format_title(self, state: PlannerState) -> str:
        return f"Create a plan for {self.goal.name if self.goal else 'general fitness'}"


@dataclass(frozen=True)
class ArchivePlan(BaseEdit):
    plan_id: UUID
    kind: Literal[ChangeKind.ARCHIVE_PLAN] = ChangeKind.ARCHIVE_PLAN

    def build_candidate(self, state: PlannerState) -> Candidate:
        plans = tuple(plan for plan in state.calendar.plans if plan.id != self.plan_id)
        if plans == state.calendar.plans:
            raise ConflictError("plan_archived", "That plan is already archived.")
        calendar = sequence_event_plans(state.today, replace(state.calendar, plans=plans))
        return replan(state, calendar=calendar)

    def format_title(self, state: PlannerState) -> str:
        return "Archive your plan"


@dataclass(frozen=True)
class ExtendPlan(BaseEdit):
    """Advances the end of the general-fitness plan."""

    kind: Literal[ChangeKind.EXTEND_PLAN] = ChangeKind.EXTEND_PLAN

    def build_candidate(self, state: PlannerState) -> Candidate:
        end_date = compute_plan_end(state.today, None)
        plans = tuple(
            plan if plan.goal_event_id else replace(plan, end_date=end_date)
            for plan in state.calendar.plans
        )
        return replan(state, calendar=replace(state.calendar, plans=plans))

    def format_title(self, state: PlannerState) -> str:
        return "Extend your plan"


def _require_availability(state: PlannerState) -> None:
    if max(state.rider.weekly_minutes) * SECONDS_PER_MINUTE < MIN_DURATION_S:
        raise PlanningError(
            "no_availability",
            "Your week has no time for training. "
            f"Give at least one day {format_duration(MIN_DURATION_S)} or more.",
        )
