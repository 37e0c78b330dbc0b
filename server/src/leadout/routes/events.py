from uuid import UUID

from leadout.core.schemas import ItemList
from leadout.plans import events
from leadout.plans.change_responses import build_change_response
from leadout.plans.schemas.changes import PlanChangeResponse
from leadout.plans.schemas.events import EventRequest, EventResponse
from leadout.routes.http import RequestContext, create_router
from leadout.routes.http.plan_user import PlanUser

router = create_router("events")


@router.get("/events")
def list_events(context: RequestContext, user: PlanUser) -> ItemList[EventResponse]:
    rows = events.list_events(context, user)
    return ItemList(items=[events.build_event_response(user, row) for row in rows])


@router.get("/events/{event_id}")
def get_event(context: RequestContext, user: PlanUser, event_id: UUID) -> EventResponse:
    return events.build_event_response(user, events.get_event(context, user, event_id))


@router.post("/events")
def propose_event(
    context: RequestContext, user: PlanUser, body: EventRequest
) -> PlanChangeResponse:
    return build_change_response(context, user, events.propose_new_event(context, user, body))


@router.put("/events/{event_id}")
def propose_event_update(
    context: RequestContext, user: PlanUser, event_id: UUID, body: EventRequest
) -> PlanChangeResponse:
    change = events.propose_event_update(context, user, event_id, body)
    return build_change_response(context, user, change)


@router.delete("/events/{event_id}")
def propose_event_removal(
    context: RequestContext, user: PlanUser, event_id: UUID
) -> PlanChangeResponse:
    """The event stays until the returned change is applied."""
    change = events.propose_event_removal(context, user, event_id)
    return build_change_response(context, user, change)
