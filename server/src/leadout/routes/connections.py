from typing import Annotated

from fastapi import Query
from fastapi.responses import RedirectResponse

from leadout.connections.authorization import (
    finish_authorization,
    receive_callback,
    start_authorization,
)
from leadout.connections.catch_up import request_manual_sync
from leadout.connections.providers import Provider
from leadout.connections.queries import get_connection
from leadout.connections.schemas import (
    AuthorizationCallback,
    AuthorizationResponse,
    ConnectionRemoval,
    ConnectionRequest,
    ConnectionResponse,
)
from leadout.connections.status import describe_connection, describe_platforms
from leadout.core.schemas import ItemList
from leadout.rides.models import RideSource
from leadout.rides.recordings import count_rides_only_from
from leadout.routes.http import CurrentUser, RequestContext, create_router
from leadout.workflows.disconnect_platform import disconnect_platform

router = create_router("connections")


@router.get("/connections")
def list_connections(context: RequestContext, user: CurrentUser) -> ItemList[ConnectionResponse]:
    """List every platform that this server offers, connected or not."""
    return ItemList(items=describe_platforms(context, user))


@router.post("/connections/{provider}/authorization")
def create_authorization(
    context: RequestContext, user: CurrentUser, provider: Provider
) -> AuthorizationResponse:
    """Return the consent page to open in a browser."""
    return AuthorizationResponse(url=start_authorization(context, user, provider))


@router.get("/oauth/{provider}/callback", status_code=302, response_class=RedirectResponse)
def receive_oauth_callback(
    context: RequestContext, provider: Provider, callback: Annotated[AuthorizationCallback, Query()]
) -> RedirectResponse:
    """Redirect to the app with `provider`, and either `ticket` or `error` (denied, expired)."""
    return RedirectResponse(receive_callback(context, provider, callback), status_code=302)


@router.post("/connections/{provider}")
def create_connection(
    context: RequestContext, user: CurrentUser, provider: Provider, body: ConnectionRequest
) -> ConnectionResponse:
    """Redeem the callback's ticket. Only the rider who started the authorization can."""
    return describe_connection(context, finish_authorization(context, user, provider, body.ticket))


@router.post("/connections/{provider}/sync", status_code=204)
def sync_connection(context: RequestContext, user: CurrentUser, provider: Provider) -> None:
    request_manual_sync(context, user, get_connection(context, user, provider))


@router.get("/connections/{provider}/removal")
def get_connection_removal(
    context: RequestContext, user: CurrentUser, provider: Provider
) -> ConnectionRemoval:
    """Count the rides that disconnecting would delete."""
    return ConnectionRemoval(ride_count=count_rides_only_from(context, user, RideSource(provider)))


@router.delete("/connections/{provider}", status_code=204)
def delete_connection(context: RequestContext, user: CurrentUser, provider: Provider) -> None:
    """Revoke access, and delete the rides that came only from this platform."""
    disconnect_platform(context, user, get_connection(context, user, provider))
