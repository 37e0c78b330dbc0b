from leadout.accounts.models import User
from leadout.connections.grants import remove_connection
from leadout.connections.models import Connection
from leadout.core.context import Context
from leadout.rides.models import RideSource
from leadout.workflows.remove_rides import remove_recordings


def disconnect_platform(context: Context, user: User, connection: Connection) -> None:
    remove_connection(context, user, connection)
    remove_recordings(context, user, RideSource(connection.provider))
