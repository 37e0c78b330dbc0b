import datetime as dt
from uuid import UUID

from pydantic import Field

from leadout.accounts.schemas import MAX_DAILY_MINUTES
from leadout.core.schemas import ApiModel, InputDate, InputText
from leadout.plans.models import DeviceSyncState
from leadout.training.durations import SECONDS_PER_MINUTE
from leadout.training.planner import WorkoutStatus
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import StepRole, ThresholdTestKind, WorkoutType


class TargetRange(ApiModel):
    low: int
    high: int


class Targets(ApiModel):
    power: TargetRange | None = Field(description="Watts. Null without an FTP.")
    hr: TargetRange | None = Field(description="bpm. Null without a threshold HR, or under 3 min.")
    rpe: TargetRange


class ChartBlock(ApiModel):
    duration_s: int
    height: float = Field(description="A fraction of FTP.")
    zone_index: int


class StepResponse(ChartBlock):
    target_kind: TargetMode
    low_pct: int = Field(description="% of FTP, % of threshold HR, or RPE from 1 to 10.")
    high_pct: int
    cadence_low: int | None
    cadence_high: int | None
    cue: str
    label: str
    role: StepRole
    repeat_index: int | None = Field(description="Counts from 1.")
    repeat_count: int | None
    targets: Targets


class StepGroupResponse(ApiModel):
    title: str
    detail: str
    role: StepRole
    zone_index: int
    targets: Targets


class ExerciseResponse(ApiModel):
    name: str
    repetitions: str
    cue: str
    set_count: int


class TimeInZones(ApiModel):
    """Seconds by zone index."""

    power: list[int]
    hr: list[int]
    rpe: list[int]


class WorkoutBasics(ApiModel):
    type: WorkoutType
    name: str
    duration_s: int
    planned_load: float


class WorkoutContentResponse(WorkoutBasics):
    purpose: str
    intensity: float
    weighted_power: int | None
    expected_rpe: int
    test_kind: ThresholdTestKind | None
    target_mode: TargetMode
    ftp_w: float | None = Field(description="The FTP behind the watts; estimated for a first ramp.")
    steps: list[StepResponse]
    step_groups: list[StepGroupResponse]
    exercises: list[ExerciseResponse]
    time_in_zones: TimeInZones


class WorkoutResponse(WorkoutContentResponse):
    id: UUID
    plan_id: UUID
    date: dt.date
    status: WorkoutStatus
    is_key: bool
    moved_from: dt.date | None
    device_sync_state: DeviceSyncState
    ride_id: UUID | None


class WorkoutSummary(WorkoutBasics):
    id: UUID
    date: dt.date
    profile: list[ChartBlock]


class WorkoutAlternative(WorkoutBasics):
    structure_key: str
    purpose: str
    profile: list[ChartBlock]


class MoveRequest(ApiModel):
    date: InputDate


class ShortenRequest(ApiModel):
    duration_s: int = Field(gt=0, le=MAX_DAILY_MINUTES * SECONDS_PER_MINUTE)


class SwapRequest(ApiModel):
    structure_key: InputText = Field(max_length=64)


class LinkRequest(ApiModel):
    workout_id: UUID
