import datetime as dt

from pydantic import Field

from leadout.core.schemas import ApiModel, Rounded


class DailyFitnessResponse(ApiModel):
    date: dt.date
    fitness: Rounded
    fatigue: Rounded
    form: Rounded
    load: Rounded | None = Field(description="Null on a day whose workouts are locked.")


class FitnessResponse(ApiModel):
    history: list[DailyFitnessResponse]
    forecast: list[DailyFitnessResponse]
