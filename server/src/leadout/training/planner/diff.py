"""Describes a candidate to the rider: what changes, why, and the effect on race day."""

from dataclasses import dataclass
from enum import StrEnum

from leadout.training.dates import format_date
from leadout.training.fitness import FitnessDay
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.events import Event, Priority
from leadout.training.planner.forecast import project_race_morning
from leadout.training.planner.state import PlannerState, ScheduledWorkout, WorkoutStatus

DEFAULT_REASON = "Keeps your plan in balance."


class DiffAction(StrEnum):
    ADD = "add"
    REMOVE = "remove"
    MOVE = "move"
    MODIFY = "modify"
    SKIP = "skip"


@dataclass(frozen=True)
class DiffItem:
    action: DiffAction
    before: ScheduledWorkout | None
    after: ScheduledWorkout | None
    reason: str


@dataclass(frozen=True)
class RaceDayEffect:
    """before and after hold the values on the morning of event."""

    event: Event
    before: FitnessDay
    after: FitnessDay


def compute_diff(state: PlannerState, candidate: Candidate) -> list[DiffItem]:
    """Return one item for each changed workout, in date order.

    A missed workout that a repair lets go stays missed, and is listed as a skip.
    """
    old = {workout.id: workout for workout in state.workouts}
    new = {workout.id: workout for workout in candidate.state.workouts}
    items = []
    for workout in sorted((old | new).values(), key=lambda workout: workout.date):
        before, after = old.get(workout.id), new.get(workout.id)
        reason = candidate.reasons.get(workout.id)
        if before == after and not (reason and workout.status == WorkoutStatus.MISSED):
            continue
        items.append(
            DiffItem(_classify_change(before, after), before, after, reason or DEFAULT_REASON)
        )
    return items


def compute_race_day_effect(state: PlannerState, candidate: Candidate) -> RaceDayEffect | None:
    """Return the effect on the candidate's next goal or A event, if it has one."""
    calendar = candidate.state.calendar
    goal_ids = {plan.goal_event_id for plan in calendar.plans}
    targets = [
        event
        for event in calendar.events
        if event.date >= state.today and (event.id in goal_ids or event.has_priority(Priority.A))
    ]
    if not targets:
        return None
    event = min(targets, key=lambda event: event.date)
    return RaceDayEffect(
        event,
        project_race_morning(Draft(state), event),
        project_race_morning(Draft(candidate.state), event),
    )


def list_event_conflicts(state: PlannerState, candidate: Candidate) -> list[str]:
    """Return a message for each event that candidate puts in a return from illness or injury."""
    known = _describe_return_events(state)
    return [message for message in _describe_return_events(candidate.state) if message not in known]


def _describe_return_events(state: PlannerState) -> list[str]:
    calendar, messages = state.calendar, []
    for day in sorted(day for day in calendar.medical_return_dates if day >= state.today):
        messages += [
            f"{ride.name} is left out on {format_date(day)}, while you ease back in."
            for ride in calendar.list_suspended_rides(day)
        ]
        messages += [
            f"{event.name} on {format_date(day)} comes while you are still easing back in."
            for event in calendar.list_events(day)
        ]
    return messages


def _classify_change(before: ScheduledWorkout | None, after: ScheduledWorkout | None) -> DiffAction:
    if before is None:
        return DiffAction.ADD
    if after is None:
        return DiffAction.REMOVE
    if not after.is_pending:
        return DiffAction.SKIP
    return DiffAction.MODIFY if before.date == after.date else DiffAction.MOVE
