"""Enqueues the work that PostgreSQL records as due: retries, catch-ups and jobs that Redis lost."""

from sqlalchemy import ColumnElement, select

from leadout.connections.models import Connection, PlatformGrant, RideImport
from leadout.connections.platform_access import get_pauses
from leadout.connections.scheduling import IMPORT_JOB_NAME, REVOKE_JOB_NAME
from leadout.core.context import Context
from leadout.plans.device_sync import SYNC_JOB_NAME
from leadout.plans.models import DeviceSyncRequest


def enqueue_due_imports(context: Context) -> None:
    due_connection_ids = select(RideImport.connection_id).where(RideImport.due_at <= context.now)
    has_due_ride = Connection.can_import_rides & Connection.id.in_(due_connection_ids)
    is_due = has_due_ride | (Connection.catch_up_due_at <= context.now)
    for connection in _list_active_connections(context, is_due):
        context.enqueue_job(IMPORT_JOB_NAME, connection.id)


def enqueue_due_calendar_syncs(context: Context) -> None:
    for user_id in context.session.scalars(select(DeviceSyncRequest.user_id)):
        context.enqueue_job(SYNC_JOB_NAME, user_id)
    for connection in _list_active_connections(context, Connection.calendar_due_at <= context.now):
        context.enqueue_job(SYNC_JOB_NAME, connection.user_id)


def enqueue_due_revocations(context: Context) -> None:
    query = select(PlatformGrant.id).where(PlatformGrant.revocation_due_at <= context.now)
    for grant_id in context.session.scalars(query):
        context.enqueue_job(REVOKE_JOB_NAME, grant_id)


def _list_active_connections(context: Context, condition: ColumnElement[bool]) -> list[Connection]:
    query = (
        select(Connection)
        .join(PlatformGrant)
        .where(
            condition,
            PlatformGrant.encrypted_tokens.is_not(None),
            Connection.provider.not_in(get_pauses(context)),
        )
    )
    return list(context.session.scalars(query))
