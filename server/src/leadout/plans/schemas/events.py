import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from leadout.core.schemas import ApiModel, InputDate, InputText
from leadout.training.durations import SECONDS_PER_HOUR, SECONDS_PER_MINUTE
from leadout.training.planner import ClubEffort, Discipline, EventKind, Priority

MIN_EVENT_DURATION_S = 5 * SECONDS_PER_MINUTE
MAX_EVENT_DURATION_S = 24 * SECONDS_PER_HOUR


class EventRequest(ApiModel):
    name: InputText = Field(min_length=1, max_length=120)
    date: InputDate
    priority: Priority
    kind: EventKind
    discipline: Discipline | None = None
    duration_s: int | None = Field(default=None, ge=MIN_EVENT_DURATION_S, le=MAX_EVENT_DURATION_S)
    effort: ClubEffort | None = None
    start_time: dt.time | None = Field(default=None, description="Local time, with no offset.")
    repeats_weekly: bool = False
    repeat_until: InputDate | None = None

    @model_validator(mode="after")
    def validate_schedule(self) -> Self:
        if self.repeats_weekly and self.kind is not EventKind.CLUB:
            raise ValueError("repeatsWeekly requires the kind club")
        if self.repeat_until is not None and self.repeat_until < self.date:
            raise ValueError("repeatUntil must not be before date")
        if self.start_time is not None and self.start_time.tzinfo is not None:
            raise ValueError("startTime must be a local time, with no offset")
        return self


class EventResponse(ApiModel):
    id: UUID
    user_id: UUID
    name: str
    date: dt.date
    priority: Priority
    kind: EventKind
    discipline: Discipline | None
    duration_s: int = Field(description="The rider's value, else one typical of the discipline.")
    effort: ClubEffort | None
    start_time: str | None = Field(description="Local time, as HH:MM.")
    repeats_weekly: bool
    repeat_until: dt.date | None
    planned_load: float
