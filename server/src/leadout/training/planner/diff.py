"""Describes a candidate to the rider: what changes, why, and the effect on race day."""

from dataclasses import dataclass
from enum import StrEnum

from leadout.training.fitness import FitnessDay
from leadout.training.planner.dates import format_date
from leadout.training.planner.draft import Candidate, Draft
from leadout.training.planner.events import Event, Priority
from leadout.training.planner.forecast import project_race_morning
from leadout.training.planner.state import PlannerState, ScheduledWorkout, WorkoutStatus
from leadout.training.workouts import format_duration

DEFAULT_REASON = "to fit your plan"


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
        if before and after:
            action, summary = _describe_change(before, after)
        elif after:
            action, summary = DiffAction.ADD, f"Adds {_describe_workout(workout)}"
        else:
            action, summary = DiffAction.REMOVE, f"Drops {_describe_workout(workout)}"
        items.append(DiffItem(action, before, after, f"{summary} {reason or DEFAULT_REASON}."))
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


def _describe_workout(workout: ScheduledWorkout) -> str:
    load = f", Load {workout.planned_load:.0f}" if workout.is_ride else ""
    return f"{workout.name} ({format_duration(workout.duration_s)}{load})"


def _describe_change(before: ScheduledWorkout, after: ScheduledWorkout) -> tuple[DiffAction, str]:
    if not after.is_pending:
        return DiffAction.SKIP, f"Skips {_describe_workout(before)}"
    if before.date != after.date:
        return DiffAction.MOVE, f"Moves {_describe_workout(after)} to {format_date(after.date)}"
    return DiffAction.MODIFY, _describe_modification(before, after)


def _describe_modification(before: ScheduledWorkout, after: ScheduledWorkout) -> str:
    if before.prescription == after.prescription:
        if before.planned_load == after.planned_load:
            return f"Keeps {_describe_workout(after)}"
        return f"Changes the Load from {before.planned_load:.0f} to {after.planned_load:.0f}"
    is_same_structure = before.prescription.structure_key == after.prescription.structure_key
    if is_same_structure and before.duration_s != after.duration_s:
        verb = "Shortens" if after.duration_s < before.duration_s else "Lengthens"
        durations = f"{format_duration(before.duration_s)} to {format_duration(after.duration_s)}"
        return f"{verb} {before.name} from {durations}"
    return f"Replaces {before.name} with {_describe_workout(after)}"
