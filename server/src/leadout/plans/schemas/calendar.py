import datetime as dt
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from leadout.core.schemas import ApiModel, InputDate
from leadout.plans.schemas.changes import PlanChangeResponse
from leadout.plans.schemas.events import EventResponse
from leadout.plans.schemas.plans import NextGoalPrompt, PlanResponse
from leadout.plans.schemas.workouts import WorkoutResponse
from leadout.training.planner import Phase, UnavailableReason


class DateRangeQuery(ApiModel):
    start_date: InputDate | None = Field(default=None, alias="from")
    end_date: InputDate | None = Field(default=None, alias="to", description="Inclusive.")

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.start_date and self.end_date and self.end_date < self.start_date:
            raise ValueError("to must not be before from")
        return self


class WorkoutQuery(DateRangeQuery):
    cursor: InputDate | None = None


class CalendarWeek(ApiModel):
    """plan_id, number and phase are null in a week that no active plan covers."""

    start_date: dt.date
    plan_id: UUID | None = None
    number: int | None = Field(default=None, description="Counts from 1 within the plan.")
    week_count: int | None = Field(default=None, description="Null for general fitness.")
    phase: Phase | None = None
    is_recovery: bool = False
    has_goal_event: bool = False
    is_locked: bool = Field(description="The rider's tier hides every workout of the week.")
    planned_load: float = Field(default=0, description="Workouts and events.")
    actual_load: float = 0
    duration_s: int = 0
    workout_count: int = 0


class CalendarRide(ApiModel):
    id: UUID
    name: str | None
    duration_s: int
    load: float
    needs_rating: bool
    workout_id: UUID | None


class CalendarDay(ApiModel):
    date: dt.date
    workout_ids: list[UUID] = Field(default_factory=list)
    moved_workout_ids: list[UUID] = Field(
        default_factory=list, description="The workouts that moved away from date."
    )
    rides: list[CalendarRide] = Field(default_factory=list)
    events: list[EventResponse]
    available_minutes: int
    has_override: bool
    unavailable_reason: UnavailableReason | None
    unlocks_on: dt.date | None = Field(
        default=None, description="Set while the rider's tier hides the day."
    )


class CalendarResponse(ApiModel):
    weeks: list[CalendarWeek]
    days: list[CalendarDay]
    workouts: list[WorkoutResponse]


class CountdownUnit(StrEnum):
    WEEKS = "weeks"
    DAYS = "days"
    RACE_DAY = "race_day"


class Countdown(ApiModel):
    day_count: int
    week_count: int
    unit: CountdownUnit


class PlanOverview(CalendarResponse):
    """weeks spans the current plan. days and workouts span this week and the next two."""

    today: dt.date
    visible_until: dt.date | None = Field(description="Null when the tier shows the whole plan.")
    external_plan: bool
    plan: PlanResponse | None
    countdown: Countdown | None
    pending_change: PlanChangeResponse | None = Field(
        description="An automatic change that is proposed, or applied and not yet acknowledged."
    )
    next_goal_prompt: NextGoalPrompt | None
