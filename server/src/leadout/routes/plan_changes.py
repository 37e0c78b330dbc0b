from typing import Annotated
from uuid import UUID

from fastapi import Depends

from leadout.core.schemas import Page
from leadout.plans import changes, decisions, history
from leadout.plans.change_responses import build_change_response
from leadout.plans.models import ChangeState, PlanChange
from leadout.plans.schemas.changes import ChangeConflictResponse, PlanChangeResponse
from leadout.routes.http import RequestContext, create_router
from leadout.routes.http.pagination import DEFAULT_PAGE_SIZE, PageSize, SequenceCursor
from leadout.routes.http.plan_user import PlanUser

router = create_router("plan changes")


def get_requested_change(context: RequestContext, user: PlanUser, change_id: UUID) -> PlanChange:
    return history.get_plan_change(context, user, change_id)


RequestedChange = Annotated[PlanChange, Depends(get_requested_change)]


@router.get("/plan-changes")
def list_plan_changes(
    context: RequestContext,
    user: PlanUser,
    state: ChangeState | None = None,
    cursor: SequenceCursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[PlanChangeResponse]:
    return history.build_history_page(context, user, state, cursor, limit)


@router.get("/plan-changes/{change_id}")
def get_plan_change(
    context: RequestContext, user: PlanUser, change: RequestedChange
) -> PlanChangeResponse:
    return build_change_response(context, user, change)


@router.post("/plan-changes/{change_id}/apply", responses={409: {"model": ChangeConflictResponse}})
def apply_plan_change(
    context: RequestContext, user: PlanUser, change: RequestedChange
) -> PlanChangeResponse:
    """Applying twice has no second effect. A stale proposal is superseded by a fresh one."""
    decisions.accept_plan_change(context, user, change)
    return build_change_response(context, user, change)


@router.post("/plan-changes/{change_id}/decline")
def decline_plan_change(
    context: RequestContext, user: PlanUser, change: RequestedChange
) -> PlanChangeResponse:
    changes.decline_plan_change(context, user, change)
    return build_change_response(context, user, change)


@router.post("/plan-changes/{change_id}/undo")
def undo_plan_change(
    context: RequestContext, user: PlanUser, change: RequestedChange
) -> PlanChangeResponse:
    decisions.undo_plan_change(context, user, change)
    return build_change_response(context, user, change)


@router.post("/plan-changes/{change_id}/acknowledge", status_code=204)
def acknowledge_plan_change(
    context: RequestContext, user: PlanUser, change: RequestedChange
) -> None:
    """Record that the rider saw the notice of an automatically applied change."""
    history.acknowledge_change(context, user, change)
