from uuid import UUID

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.accounts.users import lock_user
from leadout.connections.models import Connection
from leadout.connections.providers import PROVIDER_NAMES, Provider
from leadout.core.context import Context
from leadout.core.errors import NotFoundError


class ConnectionRemovedError(Exception):
    """Ends a job whose connection was removed while it ran."""


def list_connections(context: Context, user: User) -> list[Connection]:
    query = select(Connection).where(Connection.user_id == user.id).order_by(Connection.provider)
    return list(context.session.scalars(query))


def list_device_connections(context: Context, user: User) -> list[Connection]:
    return [item for item in list_connections(context, user) if item.can_send_workouts]


def find_connection(context: Context, user: User, provider: Provider) -> Connection | None:
    return context.session.scalar(
        select(Connection).where(Connection.user_id == user.id, Connection.provider == provider)
    )


def get_connection(context: Context, user: User, provider: Provider) -> Connection:
    connection = find_connection(context, user, provider)
    if connection is None:
        raise NotFoundError("not_connected", f"{PROVIDER_NAMES[provider]} isn’t connected.")
    return connection


def lock_connection(context: Context, connection_id: UUID) -> tuple[User, Connection]:
    """Lock the rider who owns the connection, and return both as they are now."""
    user_id = context.session.scalar(
        select(Connection.user_id).where(Connection.id == connection_id)
    )
    user = lock_user(context, user_id) if user_id else None
    connection = context.session.get(Connection, connection_id)
    if user is None or connection is None:
        raise ConnectionRemovedError(f"connection id={connection_id} does not exist")
    return user, connection
