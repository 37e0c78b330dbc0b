from typing import Annotated
from uuid import UUID

from fastapi import Depends
from starlette.datastructures import UploadFile

from leadout.analytics.event_routes import (
    describe_route,
    propose_route_duration,
    remove_route,
    save_route,
)
from leadout.analytics.route_file import MAX_ROUTE_FILE_BYTES
from leadout.analytics.schemas.route import EventRouteResponse
from leadout.plans.change_responses import build_change_response
from leadout.plans.schemas.changes import PlanChangeResponse
from leadout.routes.http import CurrentUser, RequestContext, create_router
from leadout.routes.http.plan_user import PlanUser
from leadout.routes.http.uploads import UPLOAD_OPENAPI, UploadReceiver

RouteUpload = Annotated[UploadFile, Depends(UploadReceiver(max_concurrent_count=1))]

router = create_router("event routes")


@router.get("/events/{event_id}/route")
def get_event_route(
    context: RequestContext, user: CurrentUser, event_id: UUID
) -> EventRouteResponse:
    """Premium: the climbs, targets, finish time and fuel of the event's route."""
    return describe_route(context, user, event_id)


@router.put(
    "/events/{event_id}/route", max_body_size=MAX_ROUTE_FILE_BYTES, openapi_extra=UPLOAD_OPENAPI
)
def upload_event_route(
    upload: RouteUpload, context: RequestContext, user: CurrentUser, event_id: UUID
) -> EventRouteResponse:
    """Premium: add or replace the event's route from a GPX file."""
    return save_route(context, user, event_id, upload.filename or "", upload.file.read())


@router.delete("/events/{event_id}/route", status_code=204)
def delete_event_route(context: RequestContext, user: CurrentUser, event_id: UUID) -> None:
    remove_route(context, user, event_id)


@router.post("/events/{event_id}/route/proposals")
def create_route_proposal(
    context: RequestContext, user: PlanUser, event_id: UUID
) -> PlanChangeResponse:
    """Premium: propose a plan for the route's suggestedDurationS."""
    return build_change_response(context, user, propose_route_duration(context, user, event_id))
