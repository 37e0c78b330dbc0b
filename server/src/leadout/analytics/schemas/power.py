import datetime as dt
from uuid import UUID

from pydantic import Field

from leadout.core.schemas import ApiModel, Rounded
from leadout.training.analytics.rider_profile import RiderType


class CurvePoint(ApiModel):
    duration_s: int
    recent_watts: float | None = Field(description="The best of the last 90 days.")
    year_watts: float


class PowerModelResponse(ApiModel):
    critical_power_w: Rounded
    w_prime_j: Rounded


class BreakthroughResponse(ApiModel):
    ride_id: UUID
    date: dt.date
    duration_s: int
    watts: float
    predicted_watts: Rounded
    before: PowerModelResponse
    after: PowerModelResponse


class WPrimeBalance(ApiModel):
    ride_id: UUID
    date: dt.date
    power_model: PowerModelResponse
    recorded_s: int
    bucket_s: int
    balances_j: list[int] = Field(description="The lowest balance of each bucket.")
    min_fraction: Rounded = Field(description="Negative where the ride exceeded powerModel.")


class LateEffortResponse(ApiModel):
    duration_s: int
    best_watts: float
    fatigued_watts: float


class DurabilityPoint(ApiModel):
    date: dt.date
    score: int


class DurabilityResponse(ApiModel):
    score: int
    efforts: list[LateEffortResponse]
    trend: list[DurabilityPoint] = Field(description="Weekly, oldest first, through today.")


class AbilityResponse(ApiModel):
    duration_s: int
    watts_per_kg: Rounded
    score: int = Field(description="0 is untrained and 100 is world class.")


class RiderProfileResponse(ApiModel):
    rider_type: RiderType
    abilities: list[AbilityResponse]


class PowerAnalytics(ApiModel):
    """Each analytic is null until the rider's rides support it."""

    power_curve: list[CurvePoint]
    power_model: PowerModelResponse | None
    recent_balance: WPrimeBalance | None = Field(description="The hardest ride of the last week.")
    durability: DurabilityResponse | None
    durability_work_kj: int | None = Field(
        description="The work after which an effort counts as late. Null without a weight."
    )
    rider_profile: RiderProfileResponse | None
    missing_profile_durations_s: list[int]
    breakthroughs: list[BreakthroughResponse] = Field(description="The last year's, newest first.")


class RideAnalytics(ApiModel):
    balance: WPrimeBalance | None
    breakthrough: BreakthroughResponse | None
