"""Submits and finds the changes that the server makes without a request."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from leadout.accounts.models import User
from leadout.billing.limits import is_premium
from leadout.core.context import Context
from leadout.notifications.schemas import Notice
from leadout.notifications.updates import publish_update
from leadout.plans.changes import apply_plan_change, revert_plan_change
from leadout.plans.edits import PlanEdit
from leadout.plans.models import ChangeKind, ChangeOrigin, ChangeState, PlanChange
from leadout.plans.planner_state import load_planner_state
from leadout.plans.proposals import draft_change, store_change
from leadout.training.planner import compute_diff

PLAN_LINK = "leadout://plan"
REVERSAL_WINDOW = timedelta(days=14)
EFFECT_HORIZON = timedelta(weeks=6)


def submit_adjustment(
    context: Context,
    user: User,
    edit: PlanEdit,
    *,
    trigger_ids: Sequence[UUID] = (),
    deduplication_key: str | None = None,
) -> PlanChange | None:
    """Apply or propose edit, by tier. Return None if it changes no workout or already happened."""
    if user.external_plan or (deduplication_key and is_key_used(context, user, deduplication_key)):
        return None
    if not has_effect(context, user, edit):
        return None
    origin = ChangeOrigin.REPAIR if edit.kind is ChangeKind.REPAIR else ChangeOrigin.AUTO
    change = draft_change(load_planner_state(context, user), origin, [edit])
    change.trigger_ids = list(trigger_ids)
    change.deduplication_key = deduplication_key
    store_change(context, user, change)

    # Race week follows Form on both tiers. A free rider gets the other adjustments as proposals.
    is_automatic = is_premium(context, user) or edit.kind is ChangeKind.RACE_WEEK
    if is_automatic:
        apply_plan_change(context, user, change)
    change.needs_attention = True
    body = "Your plan has been adjusted." if is_automatic else "A change is ready to review."
    notice = Notice(title=change.cause or change.title, body=body, link=PLAN_LINK)
    publish_update(context, user.id, "plan", notice=notice)
    return change


def is_key_used(context: Context, user: User, deduplication_key: str) -> bool:
    match = exists().where(
        PlanChange.user_id == user.id, PlanChange.deduplication_key == deduplication_key
    )
    return bool(context.session.scalar(select(match)))


def list_recent_changes(
    context: Context, user: User, *conditions: ColumnElement[bool]
) -> Sequence[PlanChange]:
    """Return the matching proposed or applied changes within REVERSAL_WINDOW, newest first."""
    return context.session.scalars(
        select(PlanChange)
        .where(
            PlanChange.user_id == user.id,
            PlanChange.created_at >= context.now - REVERSAL_WINDOW,
            PlanChange.state.in_([ChangeState.PROPOSED, ChangeState.APPLIED]),
            *conditions,
        )
        .order_by(PlanChange.sequence_number.desc())
    ).all()


def list_proposed_adjustments(context: Context, user: User) -> Sequence[PlanChange]:
    return context.session.scalars(
        select(PlanChange).where(
            PlanChange.user_id == user.id,
            PlanChange.needs_attention,
            PlanChange.state == ChangeState.PROPOSED,
        )
    ).all()


def withdraw_proposed_adjustments(context: Context, user: User) -> None:
    for change in list_proposed_adjustments(context, user):
        revert_plan_change(context, user, change)


def has_effect(context: Context, user: User, edit: PlanEdit) -> bool:
    """Most rides and most days change nothing, which the next few weeks are enough to tell."""
    state = load_planner_state(context, user, user.get_local_date(context.now) + EFFECT_HORIZON)
    return bool(compute_diff(state, edit.build_candidate(state)))
