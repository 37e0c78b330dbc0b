"""The job that makes each of a rider's device calendars equal the visible plan."""

from uuid import UUID

from sqlalchemy import delete

from leadout.accounts.users import lock_user
from leadout.connections.calendar_target import (
    CalendarTarget,
    build_calendar_target,
    get_request_version,
    is_workout_done,
)
from leadout.connections.calendar_writer import (
    CalendarWriter,
    is_workout_current,
    lock_calendar,
    open_calendar_writer,
)
from leadout.connections.models import CalendarEntry, PlatformGrant
from leadout.connections.platforms.errors import PlatformError, RejectedError
from leadout.connections.queries import list_device_connections
from leadout.connections.sync_states import record_sync_results
from leadout.core.context import open_context
from leadout.core.locks import try_job_lock
from leadout.core.services import Services
from leadout.plans.device_sync import SYNC_JOB_NAME
from leadout.plans.models import DeviceSyncRequest


def sync_device_calendars(services: Services, user_id: str) -> None:
    with try_job_lock(services, f"calendars:{user_id}") as is_locked:
        if not is_locked:
            return
        _sync_calendars(services, user_id)
    # The job of a change that was made meanwhile has found the lock taken.
    with open_context(services) as context:
        if get_request_version(context, UUID(user_id)) is not None:
            context.enqueue_job(SYNC_JOB_NAME, user_id)


def _sync_calendars(services: Services, user_id: str) -> None:
    with open_context(services) as context:
        user = lock_user(context, user_id)
        if user is None:
            return
        target = build_calendar_target(context, user)
        connections = list_device_connections(context, user)

    errors: dict[UUID, PlatformError] = {}
    for connection in connections:
        try:
            with lock_calendar(services, connection.grant_id) as entries:
                _reconcile_calendar(services, connection.grant, entries, target)
        except PlatformError as error:
            errors[connection.id] = error

    with open_context(services) as context:
        user = lock_user(context, user_id)
        if user is not None and get_request_version(context, user.id) == target.request_version:
            context.session.execute(delete(DeviceSyncRequest).filter_by(user_id=user.id))
            record_sync_results(context, user, target, errors)


def _reconcile_calendar(
    services: Services,
    grant: PlatformGrant,
    entries: dict[UUID, CalendarEntry],
    target: CalendarTarget,
) -> None:
    """Write the differences, nearest date first. A rejected workout does not block the others."""
    rejection = None
    for workout_id in _list_differences(entries, target):
        if _is_superseded(services, target):
            return
        try:
            with open_calendar_writer(services, grant) as writer:
                if workout_id in target.workouts:
                    writer.write_workout(target.workouts[workout_id], entries.get(workout_id))
                else:
                    _remove_entry(writer, entries[workout_id], target)
        except RejectedError as error:
            rejection = error
    if rejection is not None:
        raise rejection


def _list_differences(entries: dict[UUID, CalendarEntry], target: CalendarTarget) -> list[UUID]:
    dates = {
        workout_id: entry.scheduled_date
        for workout_id, entry in entries.items()
        if workout_id not in target.workouts
    }
    for workout in target.workouts.values():
        if not is_workout_current(entries, workout):
            dates[workout.id] = workout.date
    return sorted(dates, key=lambda workout_id: dates[workout_id])


def _remove_entry(writer: CalendarWriter, entry: CalendarEntry, target: CalendarTarget) -> None:
    """A completed workout stays on the calendar, as the rider's history."""
    with open_context(writer.services) as context:
        is_done = is_workout_done(context, entry.workout_id)
    if not is_done:
        writer.delete_workout(entry)
    elif entry.scheduled_date < target.today:
        writer.discard_entry(entry)


def _is_superseded(services: Services, target: CalendarTarget) -> bool:
    with open_context(services) as context:
        return get_request_version(context, target.user_id) != target.request_version
