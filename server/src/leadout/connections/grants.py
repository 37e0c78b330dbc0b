"""Attaches platform accounts to riders, and detaches them."""

from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.connections.models import Connection, PlatformGrant
from leadout.connections.platforms.interfaces import Permissions
from leadout.connections.platforms.oauth import Tokens
from leadout.connections.providers import PROVIDER_NAMES, Provider
from leadout.connections.queries import find_connection, list_connections, list_device_connections
from leadout.connections.scheduling import IMPORT_JOB_NAME, REVOKE_JOB_NAME
from leadout.connections.tokens import encrypt_tokens
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.core.locks import acquire_advisory_lock
from leadout.notifications.updates import publish_update
from leadout.plans.device_sync import request_device_sync, reset_device_sync


@dataclass(frozen=True)
class AuthorizedAccount:
    provider: Provider
    account_id: str
    tokens: Tokens
    granted_scope: str
    permissions: Permissions


def save_connection(context: Context, user: User, account: AuthorizedAccount) -> Connection:
    grant = _save_grant(context, user, account)
    connection = find_connection(context, user, account.provider)
    if connection is not None and connection.grant is not grant:
        remove_connection(context, user, connection)
        connection = None
    if connection is None:
        connection = Connection(id=uuid4(), user_id=user.id, provider=grant.provider, grant=grant)
        context.session.add(connection)
    # A new consent can include history that the previous one withheld, so the backfill repeats.
    connection.caught_up_at = None
    connection.import_failure_count = connection.calendar_failure_count = 0
    request_catch_up(context, connection)
    save_permissions(context, user, connection, account.permissions)
    return connection


def save_permissions(
    context: Context, user: User, connection: Connection, permissions: Permissions
) -> None:
    connection.can_import_rides = permissions.can_import_rides
    connection.can_send_workouts = permissions.can_send_workouts
    _apply_connection_change(context, user)


def request_catch_up(context: Context, connection: Connection) -> None:
    connection.catch_up_due_at = context.now
    context.enqueue_job(IMPORT_JOB_NAME, connection.id)


def remove_connection(context: Context, user: User, connection: Connection) -> None:
    # A new request stops a sync that is writing to this connection's calendar.
    request_device_sync(context, user)
    _schedule_revocation(context, connection.grant)
    context.session.delete(connection)
    _apply_connection_change(context, user)


def release_grants(context: Context, user: User) -> None:
    """Schedule the revocation of every token of a rider whose account is being deleted."""
    for connection in list_connections(context, user):
        _schedule_revocation(context, connection.grant)


def _save_grant(context: Context, user: User, account: AuthorizedAccount) -> PlatformGrant:
    """A grant that awaits revocation is reused, with its record of the device calendar."""
    acquire_advisory_lock(context, f"grant:{account.provider}:{account.account_id}")
    grant = context.session.scalar(
        select(PlatformGrant)
        .filter_by(provider=account.provider, account_id=account.account_id)
        .with_for_update()
    )
    if grant is None:
        grant = PlatformGrant(provider=account.provider, account_id=account.account_id)
        context.session.add(grant)
    grant.encrypted_tokens = encrypt_tokens(context, account.tokens)
    grant.granted_scope = account.granted_scope
    grant.revocation_due_at = None
    if _is_connected_to_another_rider(context, user, grant):
        # The code exchange can invalidate that rider's tokens, so the new ones are kept.
        context.commit()
        name = PROVIDER_NAMES[account.provider]
        raise ConflictError(
            "account_in_use",
            f"This {name} account is connected to another Leadout account. Disconnect it there.",
        )
    return grant


def _is_connected_to_another_rider(context: Context, user: User, grant: PlatformGrant) -> bool:
    owner_id = context.session.scalar(select(Connection.user_id).filter_by(grant_id=grant.id))
    return owner_id not in (None, user.id)


def _schedule_revocation(context: Context, grant: PlatformGrant) -> None:
    grant.revocation_due_at = context.now
    grant.revocation_attempt_count = 0
    context.enqueue_job(REVOKE_JOB_NAME, grant.id)


def _apply_connection_change(context: Context, user: User) -> None:
    user.has_device_connection = bool(list_device_connections(context, user))
    reset_device_sync(context, user)
    publish_update(context, user.id, "connections", "plan")
