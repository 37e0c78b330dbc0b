"""Development API routes that forward a rider's dev controls to a platform's stand-in."""

from typing import Literal

import httpx2

from dev.platforms.stand_in import Json
from dev.users import get_user_by_email
from leadout.accounts.schemas import Email
from leadout.connections.grants import request_catch_up
from leadout.connections.models import Connection
from leadout.connections.platforms.registry import find_provider_settings
from leadout.connections.providers import Provider
from leadout.connections.queries import get_connection
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.routes.http import RequestContext, create_router

router = create_router("dev")


@router.get("/dev/platforms/{provider}/calendar")
def get_platform_calendar(context: RequestContext, provider: Provider, email: Email) -> Json:
    connection = get_connection(context, get_user_by_email(context, email), provider)
    return call_control(context, connection, "GET", "calendar").json()


@router.post("/dev/platforms/{provider}/{control}", status_code=204)
def run_platform_control(
    context: RequestContext,
    provider: Provider,
    control: Literal["rides", "expiry", "revocation", "fault"],
    email: Email,
    body: Json | None = None,
) -> None:
    connection = get_connection(context, get_user_by_email(context, email), provider)
    call_control(context, connection, "POST", control, body or {})
    if control != "rides":
        # Leadout notices the change at once, instead of at its next call to the platform.
        request_catch_up(context, connection)


def call_control(
    context: Context, connection: Connection, method: str, control: str, body: Json | None = None
) -> httpx2.Response:
    api_url = find_provider_settings(context.settings, connection.provider).api_url
    url = f"{api_url}/controls/{connection.grant.account_id}/{control}"
    response = httpx2.request(method, url, json=body)
    if response.is_error:
        raise ConflictError("stand_in_error", response.text)
    return response
