"""What Leadout needs from every platform."""

from abc import ABC, abstractmethod
from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from typing import ClassVar
from uuid import UUID

import httpx2

from leadout.connections.exports.device_workout import DeviceWorkout
from leadout.connections.platforms.oauth import OAuthOptions
from leadout.connections.platforms.session import PlatformSession
from leadout.rides.activity import Activity


@dataclass(frozen=True)
class Permissions:
    can_import_rides: bool
    can_send_workouts: bool


@dataclass(frozen=True)
class ActivityReference:
    external_id: str
    start_at: datetime | None = None
    name: str | None = None
    file_url: str | None = field(default=None, repr=False)


@dataclass(frozen=True)
class ActivityEvent:
    """A webhook's report of a new activity or, with is_change, of an edited or deleted one."""

    account_id: str
    reference: ActivityReference
    is_change: bool = False


@dataclass(frozen=True)
class AccessEvent:
    """A webhook's report that the account's permissions changed or were revoked."""

    account_id: str


WebhookEvent = ActivityEvent | AccessEvent


@dataclass(frozen=True)
class PlatformClient(ABC):
    """An account and its rides."""

    session: PlatformSession

    oauth_options: ClassVar[OAuthOptions]
    # How far each catch-up reaches back before the previous one, to cover late uploads.
    catch_up_overlap: ClassVar[timedelta] = timedelta(days=30)

    @staticmethod
    @abstractmethod
    def read_retry_after_s(headers: httpx2.Headers, now: datetime) -> float:
        """Return how long to pause after a 429 response with these headers."""

    @abstractmethod
    def fetch_account_id(self) -> str: ...

    @abstractmethod
    def fetch_permissions(self, granted_scope: str) -> Permissions:
        """Return what the rider allows. granted_scope comes from the OAuth callback."""

    @abstractmethod
    def list_rides(self, start_at: datetime, end_at: datetime) -> list[ActivityReference] | None:
        """Return all rides of the period, or None where the platform sends them by webhook."""

    @abstractmethod
    def fetch_activity(self, reference: ActivityReference) -> Activity:
        """Raise ResourceMissingError for a deleted activity, NotCyclingError for another sport."""

    @abstractmethod
    def revoke_access(self) -> None: ...


@dataclass(frozen=True)
class CalendarClient(ABC):
    """A device calendar. A definition holds a workout's steps; a schedule puts it on a date.

    Updates and deletions raise ResourceMissingError when the rider has removed the record.
    """

    session: PlatformSession
    now: datetime

    @abstractmethod
    def find_definition(self, workout_id: UUID) -> int | None: ...

    @abstractmethod
    def create_definition(self, workout: DeviceWorkout) -> int: ...

    @abstractmethod
    def update_definition(self, definition_id: int, workout: DeviceWorkout) -> None: ...

    @abstractmethod
    def delete_definition(self, definition_id: int) -> None: ...

    @abstractmethod
    def find_schedule(self, definition_id: int, day: date) -> int | None: ...

    @abstractmethod
    def create_schedule(self, definition_id: int, workout: DeviceWorkout) -> int: ...

    @abstractmethod
    def update_schedule(
        self, schedule_id: int, definition_id: int, workout: DeviceWorkout
    ) -> None: ...

    @abstractmethod
    def delete_schedule(self, schedule_id: int) -> None: ...
