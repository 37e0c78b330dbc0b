"""The Send to device action."""

from uuid import UUID

from sqlalchemy import update

from leadout.accounts.models import User
from leadout.connections.device_workouts import require_ride
from leadout.connections.models import CalendarEntry
from leadout.connections.providers import PROVIDER_NAMES
from leadout.connections.queries import list_device_connections
from leadout.connections.tokens import is_grant_expired
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.core.rate_limits import enforce_rate_limit
from leadout.notifications.updates import publish_update
from leadout.plans.device_sync import request_device_sync
from leadout.plans.models import DeviceSyncState
from leadout.plans.workouts import get_visible_workout

# Each send spends requests from a quota that all riders share.
MAX_SEND_COUNT_PER_HOUR = 30


def send_workout(context: Context, user: User, workout_id: UUID) -> None:
    """Send the workout even if it was sent before: the rider may have deleted that copy."""
    workout = get_visible_workout(context, user, workout_id)
    require_ride(workout)
    if user.external_plan:
        raise ConflictError(
            "external_plan", "Your plan lives in another app, so Leadout sends no workouts."
        )
    if not workout.is_pending or workout.date < user.get_local_date(context.now):
        raise ConflictError("workout_not_upcoming", "Only an upcoming workout can be sent.")
    grant_ids = _require_device_grant_ids(context, user)
    enforce_rate_limit(context, f"send:{user.id}", MAX_SEND_COUNT_PER_HOUR, window_s=3600)

    context.session.execute(
        update(CalendarEntry)
        .where(CalendarEntry.grant_id.in_(grant_ids), CalendarEntry.workout_id == workout.id)
        .values(content_hash=None)
    )
    workout.device_sync_state = DeviceSyncState.PENDING
    request_device_sync(context, user)
    publish_update(context, user.id, "plan")


def _require_device_grant_ids(context: Context, user: User) -> list[UUID]:
    connections = list_device_connections(context, user)
    if not connections:
        raise ConflictError("no_device", "Connect Garmin Connect or Wahoo to send workouts.")
    for connection in connections:
        if is_grant_expired(context, connection.grant):
            name = PROVIDER_NAMES[connection.provider]
            raise ConflictError("connection_expired", f"Reconnect {name} to send workouts.")
    return [connection.grant_id for connection in connections]
