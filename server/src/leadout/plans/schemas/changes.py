import datetime as dt
from uuid import UUID

from pydantic import Field

from leadout.core.schemas import ApiModel, ErrorResponse
from leadout.plans.models import ChangeKind, ChangeOrigin, ChangeState
from leadout.plans.schemas.workouts import WorkoutSummary
from leadout.training.planner import DiffAction


class DiffItemResponse(ApiModel):
    action: DiffAction
    before: WorkoutSummary | None
    after: WorkoutSummary | None
    reason: str


class WeekTotalsResponse(ApiModel):
    workout_count: int
    load: float


class WeekChangeResponse(ApiModel):
    start_date: dt.date
    before: WeekTotalsResponse
    after: WeekTotalsResponse


class RaceDayFitness(ApiModel):
    fitness: float
    form: float


class RaceDayResponse(ApiModel):
    event_name: str
    date: dt.date
    before: RaceDayFitness
    after: RaceDayFitness


class DiffResponse(ApiModel):
    items: list[DiffItemResponse] = Field(description="Only the first 20 have chart profiles.")
    later_weeks: list[WeekChangeResponse] = Field(
        description="The changed weeks whose workouts the rider's tier hides."
    )
    conflicts: list[str] = Field(
        description="The rules that the rider's request overrides, "
        "and the events that fall in a return from illness or injury."
    )
    race_day: RaceDayResponse | None


class PlanChangeResponse(ApiModel):
    id: UUID
    plan_id: UUID | None
    event_id: UUID | None = Field(description="The event that is added, edited or removed.")
    origin: ChangeOrigin
    kind: ChangeKind
    state: ChangeState
    title: str
    cause: str | None
    diff: DiffResponse
    superseded_by_id: UUID | None
    created_at: dt.datetime
    resolved_at: dt.datetime | None


class ChangeConflictResponse(ErrorResponse):
    replacement: PlanChangeResponse | None = Field(
        default=None,
        description="A fresh proposal, if the change is stale and its request still applies.",
    )
