"""Apply and Undo as a rider requests them, when the plan may have changed in the meantime."""

from typing import NoReturn

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.errors import ConflictError, InvalidInputError
from leadout.plans.change_responses import build_change_response
from leadout.plans.changes import (
    apply_plan_change,
    require_state,
    resolve_change,
    revert_plan_change,
)
from leadout.plans.edits import EDITS_ADAPTER
from leadout.plans.models import ChangeState, PlanChange
from leadout.plans.patches import is_applicable, read_patch
from leadout.plans.planner_state import load_planner_state
from leadout.plans.proposals import draft_change, store_change
from leadout.plans.repairs import refresh_proposed_adjustments


def accept_plan_change(context: Context, user: User, change: PlanChange) -> None:
    """Apply a stored proposal, or raise ConflictError with a fresh one if it is stale."""
    if change.state is ChangeState.APPLIED:
        return
    if change.state is ChangeState.SUPERSEDED:
        _raise_stale_error(context, user, change)
    require_state(change, ChangeState.PROPOSED)
    if not is_applicable(read_patch(change), load_planner_state(context, user)):
        _replace_proposal(context, user, change)
        # The replacement must outlive the error, which rolls the transaction back.
        context.commit()
        _raise_stale_error(context, user, change)
    apply_plan_change(context, user, change)
    refresh_proposed_adjustments(context, user)


def undo_plan_change(context: Context, user: User, change: PlanChange) -> None:
    if change.state is ChangeState.UNDONE:
        return
    require_state(change, ChangeState.APPLIED)
    if not revert_plan_change(context, user, change):
        raise ConflictError(
            "undo_unavailable",
            "This can’t be undone, because its workouts have changed or their days have passed.",
        )
    refresh_proposed_adjustments(context, user)


def _replace_proposal(context: Context, user: User, change: PlanChange) -> None:
    """Supersede change, and propose its edits again if they are possible and have an effect."""
    needs_attention = change.needs_attention
    resolve_change(context, user, change, ChangeState.SUPERSEDED)
    edits = EDITS_ADAPTER.validate_python(change.edits)
    try:
        replacement = draft_change(load_planner_state(context, user), change.origin, edits)
    except (ConflictError, InvalidInputError):
        return
    if not read_patch(replacement).is_empty:
        replacement.trigger_ids = change.trigger_ids
        replacement.needs_attention = needs_attention
        replacement.deduplication_key, change.deduplication_key = change.deduplication_key, None
        context.session.flush()
        change.superseded_by_id = store_change(context, user, replacement).id


def _raise_stale_error(context: Context, user: User, change: PlanChange) -> NoReturn:
    message = "Your plan has changed since this was proposed, so it no longer applies."
    response = None
    if change.superseded_by_id:
        replacement = context.session.get_one(PlanChange, change.superseded_by_id)
        response = build_change_response(context, user, replacement)
        message = "Your plan has changed since this was proposed. Here is an updated proposal."
    raise ConflictError("plan_change_stale", message, replacement=response)
