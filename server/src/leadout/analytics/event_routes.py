"""A rider's operations on the route of an event."""

from uuid import UUID

from sqlalchemy import delete

from leadout.accounts.models import User
from leadout.analytics.models import EventRoute
from leadout.analytics.route_file import read_route
from leadout.analytics.route_storage import store_route
from leadout.analytics.route_strategy import build_strategy
from leadout.analytics.schemas.route import EventRouteResponse
from leadout.billing.limits import PremiumFeature, require_premium
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.notifications.updates import publish_update
from leadout.plans.events import build_event_response, get_event, propose_event_duration
from leadout.plans.models import PlanChange
from leadout.rides.files.decoder_pool import decode_in_pool


def describe_route(context: Context, user: User, event_id: UUID) -> EventRouteResponse:
    event = get_event(context, user, event_id)
    require_premium(context, user, PremiumFeature.ROUTE_STRATEGY)
    route = context.session.get(EventRoute, event.id)
    return EventRouteResponse(
        event=build_event_response(user, event),
        strategy=build_strategy(context, user, event, route) if route else None,
    )


def save_route(
    context: Context, user: User, event_id: UUID, file_name: str, content: bytes
) -> EventRouteResponse:
    event = get_event(context, user, event_id)
    require_premium(context, user, PremiumFeature.ROUTE_STRATEGY)
    store_route(context, event, file_name, decode_in_pool(read_route, content))
    publish_update(context, user.id, "plan")
    return describe_route(context, user, event_id)


def remove_route(context: Context, user: User, event_id: UUID) -> None:
    """Either tier may remove a route, because it is the rider's data."""
    event = get_event(context, user, event_id)
    context.session.execute(delete(EventRoute).where(EventRoute.event_id == event.id))
    publish_update(context, user.id, "plan")


def propose_route_duration(context: Context, user: User, event_id: UUID) -> PlanChange:
    strategy = describe_route(context, user, event_id).strategy
    if strategy is None or strategy.suggested_duration_s is None:
        raise ConflictError("no_new_duration", "There’s no new finish time to plan for.")
    return propose_event_duration(context, user, event_id, strategy.suggested_duration_s)
