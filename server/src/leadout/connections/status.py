"""What the Connections screen shows."""

from leadout.accounts.models import User
from leadout.connections.models import Connection
from leadout.connections.platform_access import get_pauses
from leadout.connections.platforms.registry import CALENDAR_CLASSES, find_provider_settings
from leadout.connections.providers import Provider
from leadout.connections.queries import list_connections
from leadout.connections.ride_imports import get_import_progress
from leadout.connections.schemas import ConnectionErrorCode, ConnectionResponse, ConnectionStatus
from leadout.connections.tokens import is_grant_expired
from leadout.core.context import Context

# Shorter outages end before the rider needs to know.
MIN_REPORTED_FAILURE_COUNT = 3


def describe_platforms(context: Context, user: User) -> list[ConnectionResponse]:
    """Describe each platform that is connected, or that the operator offers."""
    connections = {item.provider: item for item in list_connections(context, user)}
    return [
        describe_connection(context, connections[provider])
        if provider in connections
        else _describe_unconnected_platform(provider)
        for provider in Provider
        if provider in connections or find_provider_settings(context.settings, provider)
    ]


def describe_connection(context: Context, connection: Connection) -> ConnectionResponse:
    response = ConnectionResponse(
        provider=connection.provider,
        has_calendar=connection.provider in CALENDAR_CLASSES,
        status=ConnectionStatus.EXPIRED,
        can_send_workouts=connection.can_send_workouts,
        last_sync_at=connection.last_sync_at,
    )
    if is_grant_expired(context, connection.grant):
        return response
    response.error_code = _find_error_code(connection)
    response.status = ConnectionStatus.ERROR if response.error_code else ConnectionStatus.CONNECTED
    response.import_progress = get_import_progress(context, connection)
    response.paused_until = get_pauses(context).get(connection.provider)
    return response


def _describe_unconnected_platform(provider: Provider) -> ConnectionResponse:
    return ConnectionResponse(
        provider=provider,
        has_calendar=provider in CALENDAR_CLASSES,
        status=ConnectionStatus.DISCONNECTED,
    )


def _find_error_code(connection: Connection) -> ConnectionErrorCode | None:
    if not connection.can_import_rides:
        return ConnectionErrorCode.MISSING_RIDE_PERMISSION
    if connection.provider in CALENDAR_CLASSES and not connection.can_send_workouts:
        return ConnectionErrorCode.MISSING_WORKOUT_PERMISSION
    failure_count = max(connection.import_failure_count, connection.calendar_failure_count)
    if failure_count >= MIN_REPORTED_FAILURE_COUNT:
        return ConnectionErrorCode.PLATFORM_UNAVAILABLE
    return None
