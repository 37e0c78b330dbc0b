"""Edits of races, events and club rides."""

from dataclasses import dataclass, field, replace
from datetime import timedelta
from typing import Literal
from uuid import UUID, uuid4

from leadout.plans.edits.base import BaseEdit, require_lead_time
from leadout.plans.edits.plan_dates import (
    MAX_GOAL_LEAD_TIME,
    find_general_plan,
    require_goal_date,
    sequence_event_plans,
)
from leadout.plans.models import ChangeKind
from leadout.training.planner import (
    Calendar,
    Candidate,
    Event,
    EventKind,
    Plan,
    PlannerState,
    PlanningError,
    Priority,
    compute_plan_end,
    replan,
)

MAX_EVENT_COUNT = 200


@dataclass(frozen=True)
class SaveEvent(BaseEdit):
    """Adds or edits event. An A event that no event plan covers becomes a goal.

    The goal gets a plan of its own if can_add_plan, else it takes over the general-fitness plan.
    """

    event: Event
    can_add_plan: bool
    new_plan_id: UUID = field(default_factory=uuid4)
    kind: Literal[ChangeKind.SAVE_EVENT] = ChangeKind.SAVE_EVENT

    def build_candidate(self, state: PlannerState) -> Candidate:
        calendar = add_event(state, self.event)
        if any(plan.goal_event_id == self.event.id for plan in calendar.plans):
            require_goal_date(state.today, self.event)
        elif self._is_new_goal(state):
            calendar = replace(calendar, plans=self._assign_goal(state))
        return replan(state, calendar=sequence_event_plans(state.today, calendar))

    def format_title(self, state: PlannerState) -> str:
        exists = any(event.id == self.event.id for event in state.calendar.events)
        return f"{'Update' if exists else 'Add'} {self.event.name}"

    def _is_new_goal(self, state: PlannerState) -> bool:
        event, plans = self.event, state.calendar.plans
        return (
            bool(plans)
            and event.priority is Priority.A
            and event.kind is not EventKind.CLUB
            and state.today < event.date <= state.today + MAX_GOAL_LEAD_TIME
            and not any(plan.goal_event_id and event.date <= plan.end_date for plan in plans)
        )

    def _assign_goal(self, state: PlannerState) -> tuple[Plan, ...]:
        plans = state.calendar.plans
        if self.can_add_plan:
            end_date = compute_plan_end(state.today, self.event.date)
            return (*plans, Plan(self.new_plan_id, state.today, end_date, self.event.id))
        return tuple(
            plan if plan.goal_event_id else replace(plan, goal_event_id=self.event.id)
            for plan in plans
        )


@dataclass(frozen=True)
class RemoveEvent(BaseEdit):
    event: Event
    kind: Literal[ChangeKind.REMOVE_EVENT] = ChangeKind.REMOVE_EVENT

    def build_candidate(self, state: PlannerState) -> Candidate:
        if all(event.id != self.event.id for event in state.calendar.events):
            raise PlanningError("event_not_editable", "That event can no longer be removed.")
        calendar = replace(
            state.calendar, events=self._remove_occurrences(state), plans=self._clear_goal(state)
        )
        return replan(state, calendar=sequence_event_plans(state.today, calendar))

    def format_title(self, state: PlannerState) -> str:
        return f"Remove {self.event.name}"

    def _remove_occurrences(self, state: PlannerState) -> tuple[Event, ...]:
        """A weekly club ride that has begun ends yesterday, so that past weeks keep it."""
        yesterday = state.today - timedelta(days=1)
        events = []
        for event in state.calendar.events:
            if event.id != self.event.id:
                events.append(event)
            elif event.repeats_weekly and event.date <= yesterday:
                repeat_until = min(event.repeat_until or yesterday, yesterday)
                events.append(replace(event, repeat_until=repeat_until))
        return tuple(events)

    def _clear_goal(self, state: PlannerState) -> tuple[Plan, ...]:
        """The event's plan continues for general fitness, unless the rider has such a plan."""
        plans = []
        for plan in state.calendar.plans:
            if plan.goal_event_id != self.event.id:
                plans.append(plan)
            elif find_general_plan(state.calendar) is None:
                start_date = min(plan.start_date, state.today)
                plans.append(Plan(plan.id, start_date, compute_plan_end(state.today, None)))
        return tuple(plans)


def add_event(state: PlannerState, event: Event) -> Calendar:
    """Return the calendar with event, in place of any event that has the same id."""
    others = [other for other in state.calendar.events if other.id != event.id]
    is_running_series = event.repeats_weekly and len(others) < len(state.calendar.events)
    if event.date < state.today and not is_running_series:
        raise PlanningError("event_in_past", "That date has already passed. Choose a later one.")
    require_lead_time(state, event.date)
    if len(others) >= MAX_EVENT_COUNT:
        raise PlanningError("too_many_events", f"You can have up to {MAX_EVENT_COUNT} events.")
    events = sorted([*others, event], key=lambda other: (other.date, other.id))
    return replace(state.calendar, events=tuple(events))
