from datetime import date
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from leadout.core.schemas import ApiModel
from leadout.plans.models import PlanStatus
from leadout.plans.schemas.events import EventRequest, EventResponse


class PlanRequest(ApiModel):
    """With neither field, the plan is for general fitness."""

    goal_event: EventRequest | None = None
    goal_event_id: UUID | None = Field(default=None, description="An event on the calendar.")

    @model_validator(mode="after")
    def validate_single_goal(self) -> Self:
        if self.goal_event and self.goal_event_id:
            raise ValueError("goalEvent and goalEventId are mutually exclusive")
        return self


class PlanResponse(ApiModel):
    id: UUID
    user_id: UUID
    goal_event_id: UUID | None
    goal_event: EventResponse | None
    start_date: date
    end_date: date
    status: PlanStatus


class NextGoalPrompt(ApiModel):
    plan_id: UUID
    event_name: str
    event_date: date
