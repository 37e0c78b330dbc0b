"""Reads a rider's PlanChanges, and tracks which notices the rider has seen."""

from datetime import date
from uuid import UUID

from sqlalchemy import select, update

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.queries import get_owned_row
from leadout.core.schemas import Page
from leadout.notifications.updates import publish_update
from leadout.plans.change_responses import build_change_response
from leadout.plans.models import ChangeKind, ChangeOrigin, ChangeState, PlanChange
from leadout.plans.patches import list_versions, read_patch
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
    change = context.session.scalar(
        select(PlanChange)
        .where(PlanChange.user_id == user.id, PlanChange.needs_attention)
        .order_by(PlanChange.sequence_number.desc())
        .limit(1)
    )
    return None if change and _is_expired(change, user.get_local_date(context.now)) else change


def _is_expired(change: PlanChange, today: date) -> bool:
    """A repair never expires, because its notice also reports the missed workouts."""
    workouts = list_versions(read_patch(change).items)
    return change.origin is ChangeOrigin.AUTO and all(workout.date < today for workout in workouts)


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
