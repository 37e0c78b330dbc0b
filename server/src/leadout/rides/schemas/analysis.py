from typing import Annotated, Literal

from pydantic import AfterValidator

from leadout.core.schemas import ApiModel
from leadout.training.thresholds import TargetMode

ChartValue = Annotated[float, AfterValidator(lambda value: round(value, 1))]
IntervalOutcome = Literal["below", "on_target", "above", "not_ridden"]


class EffortBar(ApiModel):
    value: ChartValue | None
    zone_index: int | None


class EffortChart(ApiModel):
    """Mean watts or bpm per bucketS. Without a threshold the bars have no zone."""

    mode: TargetMode
    threshold: float | None
    bucket_s: int
    bars: list[EffortBar]


class ChannelChart(ApiModel):
    channel: Literal["power", "hr", "cadence", "altitude"]
    bucket_s: int
    means: list[ChartValue | None]
    peaks: list[ChartValue | None]


class BestEffort(ApiModel):
    duration_s: int
    watts: float
    start_s: int
    end_s: int


class IntervalResult(ApiModel):
    """Targets and actual are in watts or bpm, as the analysis's zoneMode says."""

    label: str
    duration_s: int
    zone_index: int
    target_low: int
    target_high: int
    actual: int | None
    outcome: IntervalOutcome


class RideAnalysis(ApiModel):
    """Times count recorded seconds, without pauses."""

    recorded_s: int
    effort_chart: EffortChart | None
    channel_charts: list[ChannelChart]
    best_efforts: list[BestEffort]
    zone_mode: TargetMode | None
    zone_times_s: list[int]
    intervals: list[IntervalResult]
