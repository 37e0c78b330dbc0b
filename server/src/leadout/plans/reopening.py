"""Makes a done or missed workout pending again."""

from dataclasses import replace

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.device_sync import get_unsent_state
from leadout.plans.models import ChangeState, PlanChange, Workout
from leadout.plans.patches import read_patch
from leadout.plans.planner_state import load_planner_state
from leadout.training.planner import Violation, WorkoutStatus, compare_violations


def restore_pending_status(context: Context, user: User, workout: Workout) -> None:
    """Reopen workout, which is today or later, or skip it if it adds an unaccepted violation.

    Replanning fits only pending workouts to new limits, so its day may have changed meanwhile.
    """
    violations = _list_added_violations(context, user, workout)
    if all(_is_accepted(context, user, violation) for violation in violations):
        workout.status = workout.pending_status
        workout.device_sync_state = get_unsent_state(user)
    else:
        workout.status = WorkoutStatus.SKIPPED


def _list_added_violations(context: Context, user: User, workout: Workout) -> list[Violation]:
    state = load_planner_state(context, user)
    workouts = tuple(
        replace(other, status=workout.pending_status) if other.id == workout.id else other
        for other in state.workouts
    )
    violations, _ = compare_violations(state, replace(state, workouts=workouts))
    return violations


def _is_accepted(context: Context, user: User, violation: Violation) -> bool:
    """Return whether the rider applied a change with violation, or a larger one, as a conflict."""
    key = {"rule": violation.rule, "date": violation.date.isoformat()}
    changes = context.session.scalars(
        select(PlanChange)
        .filter_by(user_id=user.id, state=ChangeState.APPLIED)
        .where(PlanChange.patch["violations"].contains([key]))
    )
    return any(
        (accepted.rule, accepted.date) == (violation.rule, violation.date)
        and accepted.excess >= violation.excess
        for change in changes
        for accepted in read_patch(change).violations
    )
