from typing import Annotated
from uuid import UUID

from fastapi import Query, Response

from leadout.connections.calendar_feed import enable_feed, find_feed_url, render_feed, revoke_feed
from leadout.connections.schemas import CalendarFeedResponse, ExportFormat
from leadout.connections.workout_files import build_workout_file
from leadout.connections.workout_sending import send_workout
from leadout.routes.http import CurrentUser, RequestContext, create_router

router = create_router("workout exports")


@router.post("/workouts/{workout_id}/send", status_code=204)
def send_workout_to_devices(context: RequestContext, user: CurrentUser, workout_id: UUID) -> None:
    """The workout's deviceSyncState becomes pending, then sent or failed."""
    send_workout(context, user, workout_id)


@router.get("/workouts/{workout_id}/export", response_class=Response)
def export_workout(
    context: RequestContext,
    user: CurrentUser,
    workout_id: UUID,
    export_format: Annotated[ExportFormat, Query(alias="format")],
) -> Response:
    file = build_workout_file(context, user, workout_id, export_format)
    headers = {"Content-Disposition": f'attachment; filename="{file.name}"'}
    return Response(file.content, media_type=file.media_type, headers=headers)


@router.get("/calendar-feed")
def get_calendar_feed(context: RequestContext, user: CurrentUser) -> CalendarFeedResponse:
    return CalendarFeedResponse(url=find_feed_url(context, user))


@router.post("/calendar-feed")
def create_calendar_feed(context: RequestContext, user: CurrentUser) -> CalendarFeedResponse:
    enable_feed(context, user)
    return get_calendar_feed(context, user)


@router.delete("/calendar-feed", status_code=204)
def delete_calendar_feed(context: RequestContext, user: CurrentUser) -> None:
    """The address stops working. A feed that is created later has a new one."""
    revoke_feed(context, user)


@router.get("/calendar/{feed_id}/{signature}.ics", response_class=Response)
def download_calendar_feed(context: RequestContext, feed_id: UUID, signature: str) -> Response:
    content = render_feed(context, feed_id, signature)
    headers = {"Cache-Control": "private, no-cache"}
    return Response(content, media_type="text/calendar", headers=headers)
