import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from leadout.accounts.schemas import MAX_DAILY_MINUTES, WeeklyAvailability
from leadout.core.schemas import ApiModel, InputDate
from leadout.training.planner import UnavailableReason


class AvailabilityRequest(ApiModel):
    availability: WeeklyAvailability = Field(description="An omitted weekday is a rest day.")


class OverrideRequest(ApiModel):
    max_minutes: int = Field(ge=0, le=MAX_DAILY_MINUTES)


class OverrideResponse(ApiModel):
    date: dt.date
    max_minutes: int


class UnavailablePeriodRequest(ApiModel):
    start_date: InputDate
    end_date: InputDate = Field(description="Inclusive.")
    reason: UnavailableReason

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError("endDate must not be before startDate")
        return self


class UnavailablePeriodResponse(ApiModel):
    id: UUID
    start_date: dt.date
    end_date: dt.date
    reason: UnavailableReason
