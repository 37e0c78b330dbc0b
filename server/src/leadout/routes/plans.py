from typing import Annotated
from uuid import UUID

from fastapi import Query

from leadout.core.schemas import ItemList
from leadout.plans import lifecycle, next_goal
from leadout.plans.calendar import build_calendar
from leadout.plans.change_responses import build_change_response
from leadout.plans.overview import build_overview
from leadout.plans.schemas.calendar import CalendarResponse, DateRangeQuery, PlanOverview
from leadout.plans.schemas.changes import PlanChangeResponse
from leadout.plans.schemas.plans import PlanRequest, PlanResponse
from leadout.routes.http import RequestContext, create_router
from leadout.routes.http.plan_user import PlanUser

router = create_router("plans")


@router.get("/plan-overview")
def get_plan_overview(context: RequestContext, user: PlanUser) -> PlanOverview:
    return build_overview(context, user)


@router.get("/calendar")
def get_calendar(
    context: RequestContext, user: PlanUser, query: Annotated[DateRangeQuery, Query()]
) -> CalendarResponse:
    return build_calendar(context, user, query)


@router.get("/plans")
def list_plans(context: RequestContext, user: PlanUser) -> ItemList[PlanResponse]:
    plans = lifecycle.list_plans(context, user)
    return ItemList(items=[lifecycle.build_plan_response(user, plan) for plan in plans])


@router.post("/plans")
def create_plan(context: RequestContext, user: PlanUser, body: PlanRequest) -> PlanResponse:
    return lifecycle.build_plan_response(user, lifecycle.create_plan(context, user, body))


@router.post("/plans/{plan_id}/archive")
def propose_plan_archiving(
    context: RequestContext, user: PlanUser, plan_id: UUID
) -> PlanChangeResponse:
    return build_change_response(context, user, lifecycle.propose_archiving(context, user, plan_id))


@router.delete("/plans/{plan_id}/next-goal-prompt", status_code=204)
def dismiss_next_goal_prompt(context: RequestContext, user: PlanUser, plan_id: UUID) -> None:
    next_goal.dismiss_next_goal_prompt(context, user, plan_id)
