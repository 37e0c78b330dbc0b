"""Writes workouts to one device calendar so that any write can be interrupted and repeated.

The platforms have no idempotency keys. An entry is therefore saved as unconfirmed before the first
request, and the next write of an unconfirmed entry first looks for records whose IDs were lost.
"""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, select

from leadout.connections.exports.device_workout import DeviceWorkout
from leadout.connections.models import CalendarEntry, PlatformGrant
from leadout.connections.platform_access import open_platform_session
from leadout.connections.platforms.errors import ResourceMissingError
from leadout.connections.platforms.interfaces import CalendarClient
from leadout.connections.platforms.registry import CALENDAR_CLASSES
from leadout.core.context import Context, open_context
from leadout.core.locks import acquire_advisory_lock
from leadout.core.services import Services


def get_calendar_entries(context: Context, grant_id: UUID) -> dict[UUID, CalendarEntry]:
    """Return the grant's entries by workout ID."""
    entries = context.session.scalars(select(CalendarEntry).filter_by(grant_id=grant_id))
    return {entry.workout_id: entry for entry in entries}


@contextmanager
def lock_calendar(services: Services, grant_id: UUID) -> Iterator[dict[UUID, CalendarEntry]]:
    """Yield the grant's entries, while no other job writes to its calendar."""
    with open_context(services) as lock_context:
        acquire_advisory_lock(lock_context, f"calendar:{grant_id}")
        with open_context(services) as context:
            entries = get_calendar_entries(context, grant_id)
        yield entries


def is_workout_current(entries: dict[UUID, CalendarEntry], workout: DeviceWorkout) -> bool:
    return workout.id in entries and entries[workout.id].content_hash == workout.compute_hash()


@dataclass(frozen=True)
class CalendarWriter:
    services: Services
    grant_id: UUID
    client: CalendarClient

    def write_workout(self, workout: DeviceWorkout, entry: CalendarEntry | None) -> None:
        if entry is None:
            entry = CalendarEntry(grant_id=self.grant_id, workout_id=workout.id)
        else:
            self._recover_ids(entry)
        entry.scheduled_date = workout.date
        entry.content_hash = None
        self._save_entry(entry)
        definition_id = self._write_definition(entry, workout)
        self._write_schedule(entry, definition_id, workout)
        entry.content_hash = workout.compute_hash()
        self._save_entry(entry)

    def delete_workout(self, entry: CalendarEntry) -> None:
        self._recover_ids(entry)
        # If the deletion is interrupted and the rider undoes the change, the workout is resent.
        entry.content_hash = None
        self._save_entry(entry)
        if entry.schedule_id is not None:
            with suppress(ResourceMissingError):
                self.client.delete_schedule(entry.schedule_id)
        if entry.definition_id is not None:
            with suppress(ResourceMissingError):
                self.client.delete_definition(entry.definition_id)
        self.discard_entry(entry)

    def discard_entry(self, entry: CalendarEntry) -> None:
        """Stop tracking the workout, without changing the calendar."""
        with open_context(self.services) as context:
            context.session.execute(
                delete(CalendarEntry).filter_by(grant_id=self.grant_id, workout_id=entry.workout_id)
            )

    def _recover_ids(self, entry: CalendarEntry) -> None:
        if entry.definition_id is None:
            entry.definition_id = self.client.find_definition(entry.workout_id)
        if entry.definition_id is not None and entry.schedule_id is None:
            entry.schedule_id = self.client.find_schedule(entry.definition_id, entry.scheduled_date)

    def _write_definition(self, entry: CalendarEntry, workout: DeviceWorkout) -> int:
        if entry.definition_id is not None:
            with suppress(ResourceMissingError):
                self.client.update_definition(entry.definition_id, workout)
                return entry.definition_id
            entry.definition_id = None
            self._save_entry(entry)
        entry.definition_id = self.client.create_definition(workout)
        self._save_entry(entry)
        return entry.definition_id

    def _write_schedule(
        self, entry: CalendarEntry, definition_id: int, workout: DeviceWorkout
    ) -> None:
        if entry.schedule_id is not None:
            with suppress(ResourceMissingError):
                self.client.update_schedule(entry.schedule_id, definition_id, workout)
                return
            entry.schedule_id = None
            self._save_entry(entry)
        entry.schedule_id = self.client.create_schedule(definition_id, workout)

    def _save_entry(self, entry: CalendarEntry) -> None:
        with open_context(self.services) as context:
            context.session.merge(entry)


@contextmanager
def open_calendar_writer(services: Services, grant: PlatformGrant) -> Iterator[CalendarWriter]:
    with open_platform_session(services, grant) as session:
        client = CALENDAR_CLASSES[grant.provider](session, services.clock.now())
        yield CalendarWriter(services, grant.id, client)
