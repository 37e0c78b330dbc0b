"""The state transitions of a PlanChange. The caller holds the rider's lock."""

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.notifications.updates import publish_update
from leadout.plans.device_sync import request_device_sync
from leadout.plans.models import ChangeState, PlanChange
from leadout.plans.patch_writer import write_patch
from leadout.plans.patches import (
    Patch,
    is_applicable,
    mark_overdue_as_missed,
    read_patch,
    reverse_patch,
)
from leadout.plans.planner_state import load_planner_state
from leadout.plans.tier_checks import require_plan_allowance


def apply_plan_change(context: Context, user: User, change: PlanChange) -> None:
    """Write change, which the caller has just drafted or found applicable."""
    _publish_patch(context, user, read_patch(change))
    resolve_change(context, user, change, ChangeState.APPLIED)


def decline_plan_change(context: Context, user: User, change: PlanChange) -> None:
    if change.state in (ChangeState.DECLINED, ChangeState.SUPERSEDED):
        return
    require_state(change, ChangeState.PROPOSED)
    resolve_change(context, user, change, ChangeState.DECLINED)


def revert_plan_change(
    context: Context, user: User, change: PlanChange, *, restores_past_days: bool = False
) -> bool:
    """Withdraw a proposal or undo an applied change. Return False if it is too late to.

    With restores_past_days, a workout whose day has passed since the change returns as missed.
    """
    if change.state is ChangeState.PROPOSED:
        resolve_change(context, user, change, ChangeState.SUPERSEDED)
        return True
    patch = reverse_patch(read_patch(change))
    if restores_past_days:
        patch = mark_overdue_as_missed(patch, user.get_local_date(context.now))
    if not is_applicable(patch, load_planner_state(context, user)):
        return False
    _publish_patch(context, user, patch)
    resolve_change(context, user, change, ChangeState.UNDONE)
    return True


def resolve_change(context: Context, user: User, change: PlanChange, state: ChangeState) -> None:
    change.state = state
    change.resolved_at = context.now
    change.needs_attention = False
    publish_update(context, user.id, "plan", "coach")


def require_state(change: PlanChange, expected_state: ChangeState) -> None:
    if change.state is expected_state:
        return
    is_proposed = change.state is ChangeState.PROPOSED
    detail = "hasn’t been applied" if is_proposed else f"was already {change.state}"
    raise ConflictError(f"plan_change_{change.state}", f"This change {detail}.")


def _publish_patch(context: Context, user: User, patch: Patch) -> None:
    if patch.adds_plan:
        require_plan_allowance(context, user)
    write_patch(context, user, patch)
    request_device_sync(context, user)
    publish_update(context, user.id, "fitness")
    if patch.added.preferences:
        publish_update(context, user.id, "me")
