"""Records the result of a calendar sync on the connections and on the workout cards."""

from datetime import timedelta
from uuid import UUID

from leadout.accounts.models import User
from leadout.connections.calendar_target import CalendarTarget, list_upcoming_workouts
from leadout.connections.calendar_writer import get_calendar_entries, is_workout_current
from leadout.connections.models import Connection
from leadout.connections.platforms.errors import PlatformError, RateLimitedError
from leadout.connections.queries import list_device_connections
from leadout.connections.scheduling import compute_retry_at
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.plans.models import DeviceSyncState


def record_sync_results(
    context: Context, user: User, target: CalendarTarget, errors: dict[UUID, PlatformError]
) -> None:
    """errors is keyed by connection ID. A workout is sent once every calendar has it."""
    connections = list_device_connections(context, user)
    states = dict.fromkeys(target.workouts, DeviceSyncState.SENT) if connections else {}
    for connection in connections:
        error = errors.get(connection.id)
        _schedule_next_sync(context, connection, error)
        is_failure = error is not None and not isinstance(error, RateLimitedError)
        for workout_id in _list_unsent_workouts(context, connection, target):
            if is_failure:
                states[workout_id] = DeviceSyncState.FAILED
            elif states[workout_id] is DeviceSyncState.SENT:
                states[workout_id] = DeviceSyncState.PENDING

    for workout in list_upcoming_workouts(context, user):
        state = states.get(workout.id, DeviceSyncState.OFF)
        if workout.device_sync_state is not state:
            workout.device_sync_state = state
            publish_update(context, user.id, "plan")


def _list_unsent_workouts(
    context: Context, connection: Connection, target: CalendarTarget
) -> list[UUID]:
    entries = get_calendar_entries(context, connection.grant_id)
    return [item.id for item in target.workouts.values() if not is_workout_current(entries, item)]


def _schedule_next_sync(
    context: Context, connection: Connection, error: PlatformError | None
) -> None:
    if error is None:
        # The visible plan also changes with the date and the tier. A sync without differences
        # makes no platform call, so it can run on every hour.
        hour_start_at = context.now.replace(minute=0, second=0, microsecond=0)
        connection.calendar_due_at = hour_start_at + timedelta(hours=1)
        connection.calendar_failure_count = 0
    elif isinstance(error, RateLimitedError):
        # The periodic job skips a paused provider until the pause ends.
        connection.calendar_due_at = context.now
    else:
        connection.calendar_failure_count += 1
        connection.calendar_due_at = compute_retry_at(
            context.now, connection.calendar_failure_count
        )
    publish_update(context, connection.user_id, "connections")
