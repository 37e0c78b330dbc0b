from uuid import UUID

from leadout.core.schemas import InputDate, ItemList
from leadout.plans import availability
from leadout.plans.change_responses import build_change_response
from leadout.plans.edits import SetOverride
from leadout.plans.proposals import propose_rider_edit
from leadout.plans.queries import list_overrides_from, list_periods_from
from leadout.plans.schemas.availability import (
    AvailabilityRequest,
    OverrideRequest,
    OverrideResponse,
    UnavailablePeriodRequest,
    UnavailablePeriodResponse,
)
from leadout.plans.schemas.changes import PlanChangeResponse
from leadout.routes.http import RequestContext, create_router
from leadout.routes.http.plan_user import PlanUser

router = create_router("availability")


@router.post("/availability/proposals")
def propose_availability(
    context: RequestContext, user: PlanUser, body: AvailabilityRequest
) -> PlanChangeResponse:
    change = availability.propose_availability(context, user, body)
    return build_change_response(context, user, change)


@router.get("/availability/overrides")
def list_overrides(context: RequestContext, user: PlanUser) -> ItemList[OverrideResponse]:
    rows = list_overrides_from(context, user, user.get_local_date(context.now))
    return ItemList(items=[OverrideResponse.model_validate(row) for row in rows])


@router.put("/availability/overrides/{day}")
def propose_override(
    context: RequestContext, user: PlanUser, day: InputDate, body: OverrideRequest
) -> PlanChangeResponse:
    change = propose_rider_edit(context, user, SetOverride(day, body.max_minutes))
    return build_change_response(context, user, change)


@router.delete("/availability/overrides/{day}")
def propose_override_removal(
    context: RequestContext, user: PlanUser, day: InputDate
) -> PlanChangeResponse:
    change = propose_rider_edit(context, user, SetOverride(day, max_minutes=None))
    return build_change_response(context, user, change)


@router.get("/unavailable-periods")
def list_unavailable_periods(
    context: RequestContext, user: PlanUser
) -> ItemList[UnavailablePeriodResponse]:
    rows = list_periods_from(context, user, user.get_local_date(context.now))
    return ItemList(items=[UnavailablePeriodResponse.model_validate(row) for row in rows])


@router.post("/unavailable-periods")
def propose_unavailable_period(
    context: RequestContext, user: PlanUser, body: UnavailablePeriodRequest
) -> PlanChangeResponse:
    return build_change_response(context, user, availability.propose_period(context, user, body))


@router.put("/unavailable-periods/{period_id}")
def propose_unavailable_period_update(
    context: RequestContext, user: PlanUser, period_id: UUID, body: UnavailablePeriodRequest
) -> PlanChangeResponse:
    change = availability.propose_period(context, user, body, period_id)
    return build_change_response(context, user, change)


@router.delete("/unavailable-periods/{period_id}")
def propose_unavailable_period_removal(
    context: RequestContext, user: PlanUser, period_id: UUID
) -> PlanChangeResponse:
    change = availability.propose_period_removal(context, user, period_id)
    return build_change_response(context, user, change)
