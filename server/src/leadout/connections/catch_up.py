"""Compares a platform's recent rides with the imported ones, which covers lost webhooks.

The first catch-up of a connection is its backfill.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update

from leadout.accounts.models import User
from leadout.connections.grants import request_catch_up, save_permissions
from leadout.connections.models import Connection, RideImport
from leadout.connections.platforms.interfaces import ActivityReference, Permissions, PlatformClient
from leadout.connections.queries import lock_connection
from leadout.connections.ride_imports import record_import_success, request_imports
from leadout.connections.scheduling import compute_retry_at
from leadout.core.context import Context, open_context
from leadout.core.rate_limits import enforce_rate_limit
from leadout.core.services import Services
from leadout.plans.device_sync import request_device_sync

CATCH_UP_INTERVAL = timedelta(hours=12)
# Each catch-up spends requests from a quota that all riders share.
MAX_MANUAL_SYNC_COUNT_PER_HOUR = 10


def request_manual_sync(context: Context, user: User, connection: Connection) -> None:
    """Run the catch-up, the waiting retries and the calendar sync now."""
    key = f"sync:{connection.id}"
    enforce_rate_limit(context, key, MAX_MANUAL_SYNC_COUNT_PER_HOUR, window_s=3600)
    context.session.execute(
        update(RideImport)
        .where(RideImport.connection_id == connection.id, RideImport.due_at > context.now)
        .values(due_at=context.now)
    )
    request_catch_up(context, connection)
    request_device_sync(context, user)


def run_catch_up(services: Services, connection_id: UUID, client: PlatformClient) -> None:
    with open_context(services) as context:
        _, connection = lock_connection(context, connection_id)
        retry_at = compute_retry_at(context.now, connection.import_failure_count + 1)
        connection.catch_up_due_at = retry_at
    end_at = context.now
    start_at = end_at - timedelta(days=services.settings.platforms.backfill_days)
    if connection.caught_up_at is not None:
        start_at = max(start_at, connection.caught_up_at - client.catch_up_overlap)

    can_import_rides = _refresh_permissions(services, connection, client).can_import_rides
    references = client.list_rides(start_at, end_at) if can_import_rides else None

    with open_context(services) as context:
        _, connection = lock_connection(context, connection_id)
        if references is not None:
            request_imports(context, connection, references)
            _recheck_unlisted_rides(context, connection, references, start_at)
        if can_import_rides:
            connection.caught_up_at = end_at
        # A different value means that a webhook has asked for another catch-up meanwhile.
        if connection.catch_up_due_at == retry_at:
            connection.catch_up_due_at = context.now + CATCH_UP_INTERVAL
        record_import_success(context, connection)


def _refresh_permissions(
    services: Services, connection: Connection, client: PlatformClient
) -> Permissions:
    permissions = client.fetch_permissions(connection.grant.granted_scope)
    if permissions != Permissions(connection.can_import_rides, connection.can_send_workouts):
        with open_context(services) as context:
            user, connection = lock_connection(context, connection.id)
            save_permissions(context, user, connection, permissions)
    return permissions


def _recheck_unlisted_rides(
    context: Context,
    connection: Connection,
    references: list[ActivityReference],
    start_at: datetime,
) -> None:
    """A ride that the list omits is fetched again, and removed only if the platform lacks it."""
    context.session.execute(
        update(RideImport)
        .where(
            RideImport.connection_id == connection.id,
            RideImport.is_imported,
            RideImport.start_at > start_at,
            RideImport.external_id.not_in([reference.external_id for reference in references]),
        )
        .values(due_at=context.now)
    )
