import datetime as dt

from pydantic import Field

from leadout.core.schemas import ApiModel, Rounded


class WeeklyTotals(ApiModel):
    start_date: dt.date
    ride_count: int
    duration_s: int
    load: Rounded
    zone_times_s: list[int] = Field(description="Power zones, or HR zones for a ride without.")
