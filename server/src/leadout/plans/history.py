"""Reads a rider's PlanChanges, and tracks which notices the rider has seen."""

from uuid import UUID

from sqlalchemy import select, update

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.queries import get_owned_row
from leadout.core.schemas import Page
from leadout.notifications.updates import publish_update
from leadout.plans.change_responses import build_change_response
from leadout.plans.models import ChangeKind, ChangeState, PlanChange
from leadout.plans.schemas.changes import PlanChangeResponse


def get_plan_change(context: Context, user: User, change_id: UUID) -> PlanChange:
    return get_owned_row(context, PlanChange, change_id, user.id)


def build_history_page(
    context: Context, user: User, state: ChangeState | None, cursor: int | None, limit: int
) -> Page[PlanChangeResponse]:
    """List changes newest first, without the weekly extensions of a general-fitness plan."""
    statement = select(PlanChange).where(
        PlanChange.user_id == user.id, PlanChange.kind != ChangeKind.EXTEND_PLAN
    )
    if state is not None:
        statement = statement.where(PlanChange.state == state)
    if cursor is not None:
        statement = statement.where(PlanChange.sequence_number <= cursor)
    statement = statement.order_by(PlanChange.sequence_number.desc()).limit(limit + 1)
    changes = context.session.scalars(statement).all()
    return Page(
        items=[build_change_response(context, user, change) for change in changes[:limit]],
        next_cursor=str(changes[limit].sequence_number) if len(changes) > limit else None,
    )


def find_pending_change(context: Context, user: User) -> PlanChange | None:
    return context.session.scalar(
        select(PlanChange)
        .where(PlanChange.user_id == user.id, PlanChange.needs_attention)
        .order_by(PlanChange.sequence_number.desc())
        .limit(1)
    )


def acknowledge_change(context: Context, user: User, change: PlanChange) -> None:
    """Mark the notice of change as seen, with the earlier ones that accumulate in an absence."""
    context.session.execute(
        update(PlanChange)
        .where(
            PlanChange.user_id == user.id,
            PlanChange.needs_attention,
            PlanChange.state == ChangeState.APPLIED,
            PlanChange.sequence_number <= change.sequence_number,
        )
        .values(needs_attention=False)
    )
    publish_update(context, user.id, "plan")
