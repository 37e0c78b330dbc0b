from datetime import datetime
from enum import StrEnum

from pydantic import Field

from leadout.connections.providers import Provider
from leadout.core.schemas import ApiModel, InputText

MAX_PARAMETER_LENGTH = 2000


class ConnectionStatus(StrEnum):
    DISCONNECTED = "disconnected"
    CONNECTED = "connected"
    EXPIRED = "expired"
    ERROR = "error"


class ConnectionErrorCode(StrEnum):
    MISSING_RIDE_PERMISSION = "missing_ride_permission"
    MISSING_WORKOUT_PERMISSION = "missing_workout_permission"
    PLATFORM_UNAVAILABLE = "platform_unavailable"


class ExportFormat(StrEnum):
    FIT = "fit"
    ZWO = "zwo"


class ImportProgress(ApiModel):
    done_count: int
    total_count: int


class ConnectionResponse(ApiModel):
    provider: Provider
    has_calendar: bool
    status: ConnectionStatus
    error_code: ConnectionErrorCode | None = None
    can_send_workouts: bool = False
    last_sync_at: datetime | None = None
    import_progress: ImportProgress | None = None
    paused_until: datetime | None = Field(
        default=None, description="Set while the platform's rate limit is exhausted."
    )


class AuthorizationResponse(ApiModel):
    url: str


class AuthorizationCallback(ApiModel):
    """A callback without a code is a denied consent."""

    state: InputText = Field(default="", max_length=MAX_PARAMETER_LENGTH)
    code: InputText = Field(default="", max_length=MAX_PARAMETER_LENGTH)
    scope: InputText = Field(default="", max_length=MAX_PARAMETER_LENGTH)


class ConnectionRequest(ApiModel):
    ticket: InputText = Field(max_length=MAX_PARAMETER_LENGTH)


class ConnectionRemoval(ApiModel):
    ride_count: int


class CalendarFeedResponse(ApiModel):
    url: str | None
