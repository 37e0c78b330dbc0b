"""Describes a PlanChange, without any workout that the rider's tier hides."""

from dataclasses import replace
from datetime import date

from leadout.accounts.models import User
from leadout.billing.limits import get_last_visible_date
from leadout.core.context import Context
from leadout.plans.edits import EDITS_ADAPTER, RemoveEvent, SaveEvent, WorkoutEdit
from leadout.plans.edits.base import DEFAULT_TITLE
from leadout.plans.models import PlanChange
from leadout.plans.patches import Patch, list_versions, read_patch
from leadout.plans.schemas.changes import (
    DiffItemResponse,
    DiffResponse,
    PlanChangeResponse,
    RaceDayFitness,
    RaceDayResponse,
    WeekChangeResponse,
)
from leadout.plans.schemas.workouts import WorkoutSummary
from leadout.plans.workout_responses import build_profile
from leadout.training.dates import get_monday
from leadout.training.fitness import FitnessDay
from leadout.training.planner import DiffAction, DiffItem, RaceDayEffect, ScheduledWorkout

# Profiles are most of a diff's size, and a new 52-week plan has hundreds of items.
MAX_PROFILED_ITEM_COUNT = 20


def build_change_response(context: Context, user: User, change: PlanChange) -> PlanChangeResponse:
    edit = EDITS_ADAPTER.validate_python(change.edits)[0]
    diff = _build_diff(read_patch(change), get_last_visible_date(context, user))
    # After a downgrade, the title can name a workout that is now hidden.
    is_title_hidden = change.cause is None and isinstance(edit, WorkoutEdit) and diff.later_weeks
    return PlanChangeResponse(
        id=change.id,
        plan_id=change.plan_id,
        event_id=edit.event.id if isinstance(edit, SaveEvent | RemoveEvent) else None,
        origin=change.origin,
        kind=change.kind,
        state=change.state,
        title=DEFAULT_TITLE if is_title_hidden else change.title,
        cause=change.cause,
        diff=diff,
        superseded_by_id=change.superseded_by_id,
        created_at=change.created_at,
        resolved_at=change.resolved_at,
    )


def _build_diff(patch: Patch, last_date: date) -> DiffResponse:
    items = filter(None, (_redact_item(item, last_date) for item in patch.items))
    hidden_weeks = {
        get_monday(workout.date)
        for workout in list_versions(patch.items)
        if workout.date > last_date
    }
    return DiffResponse(
        items=[
            _build_item(item, has_profiles=index < MAX_PROFILED_ITEM_COUNT)
            for index, item in enumerate(items)
        ],
        later_weeks=[
            WeekChangeResponse.model_validate(week)
            for week in patch.weeks
            if week.start_date in hidden_weeks
        ],
        conflicts=[
            *(violation.message for violation in patch.violations if violation.date <= last_date),
            *patch.event_conflicts,
        ],
        race_day=_build_race_day(patch.race_day) if patch.race_day else None,
    )


def _redact_item(item: DiffItem, last_date: date) -> DiffItem | None:
    """A move across last_date becomes a removal or an addition."""
    before = item.before if item.before and item.before.date <= last_date else None
    after = item.after if item.after and item.after.date <= last_date else None
    if before is item.before and after is item.after:
        return item
    if before:
        return replace(item, action=DiffAction.REMOVE, after=None, reason="Moves to a later day.")
    if after:
        return replace(item, action=DiffAction.ADD, before=None, reason="Moves from a later day.")
    return None


def _build_item(item: DiffItem, *, has_profiles: bool) -> DiffItemResponse:
    def build_summary(workout: ScheduledWorkout) -> WorkoutSummary:
        return WorkoutSummary(
            id=workout.id,
            date=workout.date,
            type=workout.type,
            name=workout.name,
            duration_s=workout.duration_s,
            planned_load=workout.planned_load,
            profile=build_profile(workout.content) if has_profiles else [],
        )

    return DiffItemResponse(
        action=item.action,
        before=build_summary(item.before) if item.before else None,
        after=build_summary(item.after) if item.after else None,
        reason=item.reason,
    )


def _build_race_day(effect: RaceDayEffect) -> RaceDayResponse:
    def round_values(day: FitnessDay) -> RaceDayFitness:
        return RaceDayFitness(fitness=round(day.fitness, 1), form=round(day.form, 1))

    return RaceDayResponse(
        event_name=effect.event.name,
        date=effect.event.date,
        before=round_values(effect.before),
        after=round_values(effect.after),
    )
