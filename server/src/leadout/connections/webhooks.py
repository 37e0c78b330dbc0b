"""Authenticates webhooks and stores the work that they announce.

A job then asks the platform for the current state, so repetition and order do not matter.
"""

from secrets import compare_digest

from sqlalchemy import select

from leadout.connections.grants import request_catch_up
from leadout.connections.models import Connection, PlatformGrant
from leadout.connections.platforms.interfaces import AccessEvent, WebhookEvent
from leadout.connections.platforms.registry import find_provider_settings
from leadout.connections.providers import Provider
from leadout.connections.ride_imports import request_imports
from leadout.connections.scheduling import IMPORT_JOB_NAME
from leadout.core.context import Context
from leadout.core.errors import UnauthorizedError


def authenticate_webhook(context: Context, provider: Provider, secret: str) -> None:
    settings = find_provider_settings(context.settings, provider)
    if settings is None or not compare_digest(
        secret.encode(), settings.webhook_secret.get_secret_value().encode()
    ):
        raise UnauthorizedError("invalid_webhook_secret", "The webhook secret is not valid.")


def receive_webhook(
    context: Context, provider: Provider, secret: str, events: list[WebhookEvent]
) -> None:
    """Events of accounts that no rider has connected are dropped."""
    authenticate_webhook(context, provider, secret)
    connections = context.session.scalars(
        select(Connection)
        .join(PlatformGrant)
        .where(
            PlatformGrant.provider == provider,
            PlatformGrant.account_id.in_({event.account_id for event in events}),
        )
        # Keeps each connection from being deleted until its imports are stored.
        .with_for_update(read=True, key_share=True, of=Connection)
    )
    connections_by_account = {connection.grant.account_id: connection for connection in connections}
    for event in events:
        if event.account_id in connections_by_account:
            _store_event(context, connections_by_account[event.account_id], event)


def _store_event(context: Context, connection: Connection, event: WebhookEvent) -> None:
    if isinstance(event, AccessEvent):
        request_catch_up(context, connection)
    else:
        request_imports(context, connection, [event.reference], should_refetch=event.is_change)
        context.enqueue_job(IMPORT_JOB_NAME, connection.id)
