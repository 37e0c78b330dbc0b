from pydantic import Field

from leadout.core.schemas import ApiModel, Rounded
from leadout.plans.schemas.events import EventResponse
from leadout.training.thresholds import TargetMode


class ProfilePoint(ApiModel):
    distance_m: int
    altitude_m: Rounded


class PacingTarget(ApiModel):
    kind: TargetMode
    value: int = Field(description="Watts, bpm, or RPE from 1 to 10.")
    threshold_pct: int | None = Field(description="% of FTP or of threshold HR. Null for RPE.")
    zone_index: int


class ClimbResponse(ApiModel):
    name: str | None
    start_m: int
    end_m: int
    gain_m: int
    gradient_pct: Rounded
    duration_s: int
    target: PacingTarget


class FuelResponse(ApiModel):
    carbohydrate_g_per_hour: int
    fluid_ml_per_hour: int
    total_carbohydrate_g: int
    total_fluid_ml: int


class RouteStrategy(ApiModel):
    file_name: str
    distance_m: Rounded
    elevation_gain_m: Rounded | None = Field(description="Null if the file has no elevation.")
    profile: list[ProfilePoint] = Field(description="Empty if the file has no elevation.")
    climbs: list[ClimbResponse]
    base_target: PacingTarget = Field(description="The target between climbs.")
    duration_s: int = Field(description="Moving time. Without elevation, as if the route is flat.")
    suggested_duration_s: int | None = Field(description="Null if the plan needs no update.")
    load: Rounded
    intensity: Rounded
    weighted_power: Rounded | None = Field(description="Null unless the targets are power.")
    min_w_prime_fraction: Rounded
    is_ftp_estimated: bool
    fuel: FuelResponse


class EventRouteResponse(ApiModel):
    event: EventResponse
    strategy: RouteStrategy | None = Field(description="Null until a route is uploaded.")
