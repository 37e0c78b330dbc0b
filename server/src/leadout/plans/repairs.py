"""Detects missed workouts and repairs the week around them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import update

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.adjustments import has_effect, list_proposed_adjustments, submit_adjustment
from leadout.plans.changes import revert_plan_change
from leadout.plans.edits import RepairWeek
from leadout.plans.models import ChangeKind, PlanChange, Workout
from leadout.plans.patches import is_applicable, read_patch
from leadout.plans.planner_state import load_planner_state
from leadout.plans.queries import list_workouts_between
from leadout.plans.reopening import restore_pending_status
from leadout.training.dates import ONE_DAY
from leadout.training.planner import WorkoutStatus
from leadout.training.planner.state import PENDING_STATUSES


def mark_missed_workouts(context: Context, user: User) -> Sequence[UUID]:
    """Mark the pending workouts before today as missed, and return their ids."""
    return context.session.scalars(
        update(Workout)
        .where(
            Workout.user_id == user.id,
            Workout.date < user.get_local_date(context.now),
            Workout.status.in_(PENDING_STATUSES),
        )
        .values(status=WorkoutStatus.MISSED)
        .returning(Workout.id)
    ).all()


def restore_unexpired_workouts(context: Context, user: User) -> None:
    """A time zone further west can return the rider to a day whose workouts were marked missed."""
    today = user.get_local_date(context.now)
    for workout in list_workouts_between(context, user, today, today + ONE_DAY):
        if workout.status is WorkoutStatus.MISSED:
            restore_pending_status(context, user, workout)


def repair_missed_workouts(context: Context, user: User, missed_ids: Sequence[UUID]) -> None:
    """Submit one repair, for missed_ids and for those of any proposed repair that it replaces."""
    replaced = _withdraw_outdated_proposals(context, user, has_new_misses=bool(missed_ids))
    earlier_ids = [workout_id for change in replaced for workout_id in change.trigger_ids]
    all_ids = tuple(dict.fromkeys([*earlier_ids, *missed_ids]))
    if not all_ids:
        return
    repair = submit_adjustment(context, user, RepairWeek(all_ids), trigger_ids=all_ids)
    for change in replaced:
        change.superseded_by_id = repair.id if repair else None


def refresh_proposed_adjustments(context: Context, user: User) -> None:
    """After another change, replace or withdraw the automatic proposals that it invalidated."""
    repair_missed_workouts(context, user, missed_ids=[])


def _withdraw_outdated_proposals(
    context: Context, user: User, *, has_new_misses: bool
) -> list[PlanChange]:
    """Withdraw the automatic proposals that no longer fit, and return the repairs among them."""
    outdated = [
        change
        for change in list_proposed_adjustments(context, user)
        if _is_outdated(context, user, change, has_new_misses=has_new_misses)
    ]
    for change in outdated:
        revert_plan_change(context, user, change)
    return [change for change in outdated if change.kind is ChangeKind.REPAIR]


def _is_outdated(context: Context, user: User, change: PlanChange, *, has_new_misses: bool) -> bool:
    if change.kind is ChangeKind.REPAIR:
        repair = RepairWeek(tuple(change.trigger_ids))
        if has_new_misses or not has_effect(context, user, repair):
            return True
    return not is_applicable(read_patch(change), load_planner_state(context, user))
