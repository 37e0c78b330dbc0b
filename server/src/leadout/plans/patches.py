"""The exact, reversible difference that a PlanChange stores."""

from collections import defaultdict
from dataclasses import dataclass, field, replace
from datetime import date

from pydantic import TypeAdapter

from leadout.plans.inputs import Inputs, capture_inputs, replace_inputs
from leadout.plans.models import PlanChange
from leadout.training.dates import get_monday
from leadout.training.planner import (
    Candidate,
    DiffItem,
    PlannerState,
    RaceDayEffect,
    ScheduledWorkout,
    Violation,
    WorkoutStatus,
    compare_violations,
    compute_diff,
    compute_race_day_effect,
    list_event_conflicts,
)
from leadout.training.thresholds import list_target_modes


@dataclass(frozen=True)
class WeekTotals:
    workout_count: int = 0
    load: float = 0


@dataclass(frozen=True)
class WeekChange:
    start_date: date
    before: WeekTotals
    after: WeekTotals


@dataclass(frozen=True)
class Patch:
    """violations are those that the patch introduces; undo_violations those that it resolves."""

    items: list[DiffItem]
    removed: Inputs
    added: Inputs
    violations: list[Violation]
    undo_violations: list[Violation]
    weeks: list[WeekChange]
    race_day: RaceDayEffect | None
    event_conflicts: list[str] = field(default_factory=list)

    @property
    def is_empty(self) -> bool:
        return not (self.items or self.removed or self.added)

    @property
    def adds_plan(self) -> bool:
        return len(self.added.plans or ()) > len(self.removed.plans or ())


PATCH_ADAPTER = TypeAdapter(Patch)


def read_patch(change: PlanChange) -> Patch:
    return PATCH_ADAPTER.validate_python(change.patch)


def list_versions(items: list[DiffItem]) -> list[ScheduledWorkout]:
    """Return the workouts of items, both as they were and as they become."""
    return [workout for item in items for workout in (item.after, item.before) if workout]


def create_patch(state: PlannerState, candidate: Candidate) -> Patch:
    items = compute_diff(state, candidate)
    before, after = capture_inputs(state), capture_inputs(candidate.state)
    totals_before, totals_after = _sum_weeks(state), _sum_weeks(candidate.state)
    week_starts = sorted({get_monday(workout.date) for workout in list_versions(items)})
    violations, undo_violations = compare_violations(state, candidate.state)
    return Patch(
        items=items,
        removed=before - after,
        added=after - before,
        violations=violations,
        undo_violations=undo_violations,
        weeks=[WeekChange(week, totals_before[week], totals_after[week]) for week in week_starts],
        race_day=compute_race_day_effect(state, candidate),
        event_conflicts=list_event_conflicts(state, candidate),
    )


def reverse_patch(patch: Patch) -> Patch:
    """Return the patch that undoes patch. It is for writing, and describes nothing."""
    return Patch(
        items=[replace(item, before=item.after, after=item.before) for item in patch.items],
        removed=patch.added,
        added=patch.removed,
        violations=patch.undo_violations,
        undo_violations=patch.violations,
        weeks=[],
        race_day=None,
    )


def mark_overdue_as_missed(patch: Patch, today: date) -> Patch:
    """Return patch with the status that the end of each day before today gave its workouts."""

    def mark_workout(workout: ScheduledWorkout | None) -> ScheduledWorkout | None:
        if workout and workout.is_pending and workout.date < today:
            return replace(workout, status=WorkoutStatus.MISSED)
        return workout

    items = [
        replace(item, before=mark_workout(item.before), after=mark_workout(item.after))
        for item in patch.items
    ]
    return replace(patch, items=items)


def is_applicable(patch: Patch, state: PlannerState) -> bool:
    """Return whether patch still has exactly the effect that it had when it was created."""
    if not _has_current_workouts(patch, state) or not _has_usable_inputs(patch, state):
        return False
    result = _apply_patch(patch, state)
    before, after = capture_inputs(state), capture_inputs(result)
    violations, _ = compare_violations(state, result)
    return (
        (before - after, after - before) == (patch.removed, patch.added)
        and not _has_orphaned_workout(result)
        and set(violations) <= set(patch.violations)
    )


def _has_orphaned_workout(state: PlannerState) -> bool:
    plan_ids = {plan.id for plan in state.calendar.plans}
    return any(
        workout.is_pending and workout.date >= state.today and workout.plan_id not in plan_ids
        for workout in state.workouts
    )


def _has_current_workouts(patch: Patch, state: PlannerState) -> bool:
    versions = list_versions(patch.items)
    changed_ids = {workout.id for workout in versions}
    current = {workout for workout in state.workouts if workout.id in changed_ids}
    is_late = any(workout.is_pending and workout.date < state.today for workout in versions)
    return not is_late and current == {item.before for item in patch.items if item.before}


def _has_usable_inputs(patch: Patch, state: PlannerState) -> bool:
    preferences = patch.added.preferences
    if preferences and preferences.target_mode not in list_target_modes(state.rider.thresholds):
        return False
    return all(event.repeats_weekly or event.date >= state.today for event in patch.added.events)


def _apply_patch(patch: Patch, state: PlannerState) -> PlannerState:
    removed_ids = {item.before.id for item in patch.items if item.before}
    workouts = [workout for workout in state.workouts if workout.id not in removed_ids]
    workouts += [item.after for item in patch.items if item.after]
    workouts.sort(key=lambda workout: workout.date)
    return replace(replace_inputs(state, patch.removed, patch.added), workouts=tuple(workouts))


def _sum_weeks(state: PlannerState) -> dict[date, WeekTotals]:
    totals: dict[date, WeekTotals] = defaultdict(WeekTotals)
    for workout in state.workouts:
        if workout.is_pending:
            week = get_monday(workout.date)
            load = round(totals[week].load + workout.planned_load, 1)
            totals[week] = WeekTotals(totals[week].workout_count + 1, load)
    return totals
