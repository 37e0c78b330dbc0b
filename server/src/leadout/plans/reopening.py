"""Makes a done or missed workout pending again."""

from dataclasses import replace

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.adjustments import list_recent_changes
from leadout.plans.device_sync import get_unsent_state
from leadout.plans.models import ChangeKind, ChangeState, PlanChange, Workout
from leadout.plans.patches import list_versions, read_patch
from leadout.plans.planner_state import load_planner_state
from leadout.training.planner import WorkoutStatus, compare_violations


def restore_pending_status(context: Context, user: User, workout: Workout) -> None:
    """Reopen workout, which is today or later, or skip it if it would break a rule.

    Replanning fits only pending workouts to new limits, so its day may have changed meanwhile.
    """
    if _breaks_rule(context, user, workout) and not _is_rider_choice(context, user, workout):
        workout.status = WorkoutStatus.SKIPPED
    else:
        workout.status = workout.pending_status
        workout.device_sync_state = get_unsent_state(user)


def _breaks_rule(context: Context, user: User, workout: Workout) -> bool:
    state = load_planner_state(context, user)
    workouts = tuple(
        replace(other, status=workout.pending_status) if other.id == workout.id else other
        for other in state.workouts
    )
    violations, _ = compare_violations(state, replace(state, workouts=workouts))
    return bool(violations)


def _is_rider_choice(context: Context, user: User, workout: Workout) -> bool:
    """Return whether the rider moved or swapped workout, which may override a rule."""
    changes = list_recent_changes(
        context,
        user,
        PlanChange.kind.in_([ChangeKind.MOVE, ChangeKind.SWAP]),
        PlanChange.state == ChangeState.APPLIED,
    )
    versions = (
        version for change in changes for version in list_versions(read_patch(change).items)
    )
    return any(version.id == workout.id for version in versions)
