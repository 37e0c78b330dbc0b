import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from leadout.core.schemas import ApiModel, InputText, InputTime, Rounded
from leadout.rides.limits import (
    MAX_DISTANCE_M,
    MAX_ELEVATION_GAIN_M,
    MAX_NAME_LENGTH,
    MAX_RECORDED_S,
)
from leadout.rides.models import RideSource
from leadout.training.thresholds import TargetMode

Rpe = Annotated[int, Field(ge=1, le=10)]
DurationS = Annotated[int, Field(ge=1, le=MAX_RECORDED_S)]
RideName = Annotated[InputText, Field(max_length=MAX_NAME_LENGTH)]
Samples = Annotated[list[float | None], Field(max_length=MAX_RECORDED_S, fail_fast=True)]


class PlayerSamples(ApiModel):
    """1 Hz values of the recorded seconds. One outside its sensor's range counts as missing."""

    power: Samples | None = None
    heart_rate: Samples | None = None
    cadence: Samples | None = None


class PlayerRideInput(ApiModel):
    source: Literal["player"]
    external_id: Annotated[InputText, Field(min_length=1, max_length=200)]
    start_at: InputTime
    duration_s: DurationS
    samples: PlayerSamples = Field(default_factory=PlayerSamples)
    name: RideName | None = None
    workout_id: UUID | None = None


class ManualRideInput(ApiModel):
    start_at: InputTime
    duration_s: DurationS
    name: RideName | None = None
    distance_m: Annotated[float, Field(ge=0, le=MAX_DISTANCE_M)] | None = None
    elevation_gain_m: Annotated[float, Field(ge=0, le=MAX_ELEVATION_GAIN_M)] | None = None
    is_indoor: bool = False
    rpe: Rpe | None = None


class RideUpdate(ApiModel):
    """An omitted field is unchanged. A null name restores the recording's own."""

    name: RideName | None = None
    rpe: Rpe | None = None
    is_power_excluded: bool = False


class RecordingResponse(ApiModel):
    source: RideSource
    external_id: str
    device_name: str | None


class PersonalBestResponse(ApiModel):
    ride_id: UUID
    date: dt.date
    duration_s: int
    watts: float
    previous_watts: float | None


class FtpPromptResponse(ApiModel):
    best_power_w: int
    suggested_ftp_w: int
    current_ftp_w: float | None


class RideResponse(ApiModel):
    id: UUID
    user_id: UUID
    source: RideSource
    external_id: str
    name: str | None
    start_at: dt.datetime
    local_start_at: dt.datetime = Field(description="startAt with the offset it was imported in.")
    date: dt.date
    duration_s: int
    distance_m: Rounded | None
    elevation_gain_m: Rounded | None
    is_indoor: bool
    avg_power: Rounded | None
    max_power: Rounded | None
    weighted_power: Rounded | None
    work_kj: Rounded | None
    avg_hr: Rounded | None
    max_hr: Rounded | None
    avg_cadence: Rounded | None
    avg_temperature_c: Rounded | None
    is_power_estimated: bool
    is_power_excluded: bool
    ftp_w: float | None
    thr_hr: int | None
    weight_kg: float | None
    intensity: Rounded | None
    load: Rounded
    load_source: TargetMode
    rpe: int | None
    needs_rating: bool
    workout_id: UUID | None
    workout_name: str | None = None
    recordings: list[RecordingResponse]
    personal_bests: list[PersonalBestResponse]
    ftp_prompt: FtpPromptResponse | None = None
