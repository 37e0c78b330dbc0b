"""Writes a patch to the database. Only changes.py calls it."""

from dataclasses import asdict
from typing import Any

from sqlalchemy import delete, insert, update

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.device_sync import get_unsent_state
from leadout.plans.inputs import Preferences
from leadout.plans.models import (
    AvailabilityOverride,
    DeviceSyncState,
    Event,
    Plan,
    PlanStatus,
    UnavailablePeriod,
    Workout,
)
from leadout.plans.patches import Patch
from leadout.training.planner import ScheduledWorkout


def write_patch(context: Context, user: User, patch: Patch) -> None:
    if patch.added.preferences:
        _write_preferences(user, patch.added.preferences)
    _write_availability(context, user, patch)
    # In foreign-key order.
    _write_events(context, user, patch)
    _write_plans(context, user, patch)
    _write_workouts(context, user, patch)


def _write_preferences(user: User, preferences: Preferences) -> None:
    user.weekday_minutes = list(preferences.weekly_minutes)
    user.max_hard_days = preferences.max_hard_days
    user.strength_enabled = preferences.includes_strength
    if user.target_mode is not preferences.target_mode:
        user.preferred_target_mode = preferences.target_mode


def _write_availability(context: Context, user: User, patch: Patch) -> None:
    session = context.session
    for day, _ in patch.removed.overrides:
        session.execute(delete(AvailabilityOverride).filter_by(user_id=user.id, date=day))
    for day, minutes in patch.added.overrides:
        session.add(AvailabilityOverride(user_id=user.id, date=day, max_minutes=minutes))
    for period in patch.removed.periods:
        session.execute(delete(UnavailablePeriod).filter_by(user_id=user.id, **asdict(period)))
    for period in patch.added.periods:
        session.add(UnavailablePeriod(user_id=user.id, **asdict(period)))


def _write_events(context: Context, user: User, patch: Patch) -> None:
    for event in patch.removed.events:
        context.session.get_one(Event, event.id).is_removed = True
    for event in patch.added.events:
        context.session.merge(Event(user_id=user.id, is_removed=False, **asdict(event)))
    context.session.flush()


def _write_plans(context: Context, user: User, patch: Patch) -> None:
    for plan in patch.removed.plans or ():
        context.session.get_one(Plan, plan.id).status = PlanStatus.ARCHIVED
    for plan in patch.added.plans or ():
        context.session.merge(Plan(user_id=user.id, status=PlanStatus.ACTIVE, **asdict(plan)))
    context.session.flush()


def _write_workouts(context: Context, user: User, patch: Patch) -> None:
    """Use at most three statements, however many workouts change."""
    removed_ids, new_rows, changed_rows = [], [], []
    for item in patch.items:
        if item.before and item.after:
            changed_rows.append(_build_row(user, item.after))
        elif item.after:
            new_rows.append(_build_row(user, item.after))
        elif item.before:
            removed_ids.append(item.before.id)
    if removed_ids:
        context.session.execute(delete(Workout).where(Workout.id.in_(removed_ids)))
    if changed_rows:
        context.session.execute(update(Workout), changed_rows)
    if new_rows:
        context.session.execute(insert(Workout).execution_options(render_nulls=True), new_rows)


def _build_row(user: User, workout: ScheduledWorkout) -> dict[str, Any]:
    columns = vars(workout) | vars(workout.prescription)
    del columns["prescription"]
    if workout.is_pending:
        # The patch can be older than the rider's target mode.
        columns["planned_load"] = workout.content.get_load(user.target_mode)
    sync_state = get_unsent_state(user) if workout.is_pending else DeviceSyncState.OFF
    return columns | {"user_id": user.id, "device_sync_state": sync_state}
