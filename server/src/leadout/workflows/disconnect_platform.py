from contextlib import suppress

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.connections.grants import remove_connection
from leadout.connections.models import Connection
from leadout.connections.queries import ConnectionRemovedError, lock_connection
from leadout.connections.status import REVOCATION_GRACE_PERIOD
from leadout.core.context import Context, open_context
from leadout.core.services import Services
from leadout.rides.models import RideSource
from leadout.workflows.remove_rides import remove_recordings


def disconnect_platform(context: Context, user: User, connection: Connection) -> None:
    remove_connection(context, user, connection)
    remove_recordings(context, user, RideSource(connection.provider))


def disconnect_revoked_platforms(services: Services) -> None:
    """Disconnect the riders who revoked access on the platform and have not reconnected."""
    with open_context(services) as context:
        is_overdue = Connection.revoked_at <= context.now - REVOCATION_GRACE_PERIOD
        connection_ids = context.session.scalars(select(Connection.id).where(is_overdue)).all()
    for connection_id in connection_ids:
        with suppress(ConnectionRemovedError), open_context(services) as context:
            user, connection = lock_connection(context, connection_id)
            # A webhook alone deletes nothing: the platform must also have refused the tokens.
            if connection.grant.is_expired:
                disconnect_platform(context, user, connection)
