"""The parts of Ride Detail that come from samples: charts, best efforts and zones."""

from collections.abc import Sequence

import numpy as np

from leadout.rides.interval_results import compare_intervals
from leadout.rides.models import Ride
from leadout.rides.samples import load_streams
from leadout.rides.schemas.analysis import (
    BestEffort,
    ChannelChart,
    EffortBar,
    EffortChart,
    RideAnalysis,
)
from leadout.training.power_curve import (
    PERSONAL_BEST_DURATIONS_S,
    find_best_effort,
    get_curve_power,
)
from leadout.training.ride_charts import (
    compute_bucket_duration,
    compute_bucket_means,
    compute_bucket_peaks,
)
from leadout.training.ride_metrics import ScoredChannel, compute_zone_times, select_scored_channel
from leadout.training.ride_streams import RideStreams, Series
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.steps import Step
from leadout.training.zones import get_zone_index

MAX_BAR_COUNT = 72
MAX_LINE_POINT_COUNT = 180


def analyze_ride(ride: Ride, planned_steps: Sequence[Step]) -> RideAnalysis:
    streams = load_streams(ride)
    channel = select_scored_channel(streams, ride.thresholds)
    return RideAnalysis(
        recorded_s=len(streams.elapsed_s),
        effort_chart=_select_effort_chart(ride, streams, channel),
        channel_charts=_list_channel_charts(streams),
        best_efforts=_list_best_efforts(ride, streams),
        zone_mode=channel.mode if channel else None,
        zone_times_s=compute_zone_times(channel) if channel else [],
        intervals=compare_intervals(channel, planned_steps) if channel else [],
    )


def _select_effort_chart(
    ride: Ride, streams: RideStreams, channel: ScoredChannel | None
) -> EffortChart | None:
    if channel is not None:
        return _build_effort_chart(channel.mode, channel.values, channel.threshold)
    if ride.weighted_power is not None:
        return _build_effort_chart(TargetMode.POWER, streams.power_w, threshold=None)
    if ride.avg_hr is not None:
        return _build_effort_chart(TargetMode.HR, streams.heart_rate, threshold=None)
    return None


def _build_effort_chart(mode: TargetMode, values: Series, threshold: float | None) -> EffortChart:
    def build_bar(mean: float | None) -> EffortBar:
        if mean is None or threshold is None:
            return EffortBar(value=mean, zone_index=None)
        return EffortBar(value=mean, zone_index=get_zone_index(mean * 100 / threshold, mode))

    bucket_s = compute_bucket_duration(len(values), MAX_BAR_COUNT)
    bars = [build_bar(mean) for mean in compute_bucket_means(values, bucket_s)]
    return EffortChart(mode=mode, threshold=threshold, bucket_s=bucket_s, bars=bars)


def _list_channel_charts(streams: RideStreams) -> list[ChannelChart]:
    bucket_s = compute_bucket_duration(len(streams.elapsed_s), MAX_LINE_POINT_COUNT)
    values_by_channel = {
        "power": streams.power_w,
        "hr": streams.heart_rate,
        "cadence": streams.cadence,
        "altitude": streams.altitude_m,
    }
    return [
        ChannelChart(
            channel=channel,
            bucket_s=bucket_s,
            means=compute_bucket_means(values, bucket_s),
            peaks=compute_bucket_peaks(values, bucket_s),
        )
        for channel, values in values_by_channel.items()
        if not np.isnan(values).all()
    ]


def _list_best_efforts(ride: Ride, streams: RideStreams) -> list[BestEffort]:
    efforts_by_duration = {
        duration_s: find_best_effort(streams.elapsed_s, streams.power_w, duration_s)
        for duration_s in PERSONAL_BEST_DURATIONS_S
        if get_curve_power(ride.power_curve, duration_s) is not None
    }
    return [
        BestEffort(
            duration_s=duration_s,
            watts=effort.watts,
            start_s=effort.start_index,
            end_s=effort.end_index,
        )
        for duration_s, effort in efforts_by_duration.items()
    ]
