from datetime import date, datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, EmailStr, Field, field_validator

from leadout.accounts.models import Sex, ThresholdKind, Tier, Units
from leadout.core.schemas import ApiModel, InputDate, InputText
from leadout.training.dates import DAYS_PER_WEEK
from leadout.training.thresholds import TargetMode

MAX_DAILY_MINUTES = 720

list_time_zones = cache(available_timezones)


class Availability(ApiModel):
    weekday: int = Field(ge=0, le=6, description="0 is Monday.")
    max_minutes: int = Field(ge=0, le=MAX_DAILY_MINUTES)


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("must be an IANA time zone, such as Europe/Zurich")
    return name


def validate_unique_weekdays(days: list[Availability]) -> list[Availability]:
    if len({day.weekday for day in days}) < len(days):
        raise ValueError("must list each weekday at most once")
    return days


Email = Annotated[EmailStr, AfterValidator(str.lower)]
TimeZone = Annotated[str, AfterValidator(validate_time_zone)]
WeeklyAvailability = Annotated[
    list[Availability], Field(max_length=DAYS_PER_WEEK), AfterValidator(validate_unique_weekdays)
]


class CodeRequest(ApiModel):
    email: Email


class CodeVerification(ApiModel):
    email: Email
    code: InputText = Field(max_length=32)


class TokenResponse(ApiModel):
    access_token: str
    expires_at: datetime


class ProfileUpdate(ApiModel):
    """A partial update: omitted fields keep their values."""

    name: Annotated[InputText, Field(max_length=80)] | None = None
    birth_date: InputDate | None = None
    sex: Sex | None = None
    weight_kg: float | None = Field(default=None, ge=30, le=250)
    ftp_w: float | None = Field(default=None, ge=40, le=600)
    thr_hr: int | None = Field(default=None, ge=80, le=220)
    max_hr: int | None = Field(default=None, ge=100, le=230)
    units: Units | None = None
    time_zone: TimeZone | None = None
    recent_weekly_hours: float | None = Field(default=None, ge=0, le=40)
    availability: WeeklyAvailability | None = None
    preferred_target_mode: TargetMode | None = None
    strength_enabled: bool | None = None
    max_hard_days: int | None = Field(default=None, ge=2, le=3)
    external_plan: bool | None = None
    language_model_consent: bool | None = None
    disclaimer_accepted: bool | None = None

    @field_validator(
        "birth_date",
        "units",
        "time_zone",
        "recent_weekly_hours",
        "availability",
        "strength_enabled",
        "max_hard_days",
        "external_plan",
        "language_model_consent",
    )
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("cannot be cleared")
        return value


class ZoneResponse(ApiModel):
    index: int
    low: int
    high: int | None


class UserResponse(ApiModel):
    id: UUID
    email: str
    name: str | None
    birth_date: date | None
    sex: Sex | None
    weight_kg: float | None
    ftp_w: float | None
    thr_hr: int | None
    max_hr: int | None
    units: Units
    time_zone: str
    recent_weekly_hours: float
    preferred_target_mode: TargetMode | None
    target_mode: TargetMode
    strength_enabled: bool
    max_hard_days: int
    external_plan: bool
    language_model_consent: bool
    has_device_connection: bool
    disclaimer_at: datetime | None
    disclaimer_accepted: bool
    is_onboarded: bool
    tier: Tier
    availability: list[Availability]
    target_modes: list[TargetMode]
    watts_per_kg: float | None
    power_zones: list[ZoneResponse]
    hr_zones: list[ZoneResponse]


class ThresholdEntryResponse(ApiModel):
    kind: ThresholdKind
    effective_date: date
    value: float | None
