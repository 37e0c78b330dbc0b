"""A ride's averages, Load and time in zone."""

from dataclasses import dataclass

import numpy as np

from leadout.training.load import (
    compute_hr_load,
    compute_intensity,
    compute_power_load,
    compute_rpe_load,
    compute_weighted_power,
)
from leadout.training.power_curve import JOULES_PER_KILOJOULE
from leadout.training.ride_streams import (
    MAX_HOLD_S,
    RideStreams,
    Series,
    compute_maximum,
    compute_mean,
    drop_missing,
)
from leadout.training.thresholds import TargetMode, Thresholds
from leadout.training.zones import compute_zone_ranges

# Power from less of a ride than this, as when a battery dies early, says little about the rest.
MIN_POWER_COVERAGE = 0.15


@dataclass(frozen=True)
class SensorMetrics:
    """Each value is None where its sensor is absent."""

    avg_power: float | None
    max_power: float | None
    weighted_power: float | None
    work_kj: float | None
    avg_hr: float | None
    max_hr: float | None
    avg_cadence: float | None
    avg_temperature_c: float | None


@dataclass(frozen=True)
class RideScore:
    load: float
    load_source: TargetMode
    intensity: float | None = None


@dataclass(frozen=True)
class ScoredChannel:
    """1 Hz watts with an FTP, or bpm with a threshold HR."""

    mode: TargetMode
    values: Series
    threshold: float


def has_power_coverage(streams: RideStreams) -> bool:
    """Return whether enough of the ride has power to score it. A short dropout is covered."""
    sampled_indexes = np.flatnonzero(~np.isnan(streams.power_w))
    gaps_s = np.diff(sampled_indexes, append=len(streams.power_w))
    return bool(np.minimum(gaps_s, MAX_HOLD_S).sum() > MIN_POWER_COVERAGE * len(streams.power_w))


def compute_sensor_metrics(streams: RideStreams) -> SensorMetrics:
    """Average power includes coasting and average cadence excludes it, as on head units."""
    power_w = drop_missing(streams.power_w)
    return SensorMetrics(
        avg_power=compute_mean(power_w),
        max_power=compute_maximum(power_w),
        weighted_power=compute_weighted_power(power_w) if has_power_coverage(streams) else None,
        work_kj=float(power_w.sum()) / JOULES_PER_KILOJOULE if len(power_w) else None,
        avg_hr=compute_mean(streams.heart_rate),
        max_hr=compute_maximum(streams.heart_rate),
        avg_cadence=compute_mean(streams.cadence[streams.cadence > 0]),
        avg_temperature_c=compute_mean(streams.temperature_c),
    )


def compute_ride_score(
    duration_s: int,
    thresholds: Thresholds,
    *,
    weighted_power: float | None = None,
    avg_hr: float | None = None,
    rpe: int | None = None,
) -> RideScore:
    """Use the first of power, heart rate and RPE that can be scored. With none, Load is 0."""
    if weighted_power is not None and thresholds.ftp_w is not None:
        return RideScore(
            compute_power_load(duration_s, weighted_power, thresholds.ftp_w),
            TargetMode.POWER,
            compute_intensity(weighted_power, thresholds.ftp_w),
        )
    if avg_hr is not None and thresholds.thr_hr is not None:
        return RideScore(compute_hr_load(duration_s, avg_hr, thresholds.thr_hr), TargetMode.HR)
    return RideScore(compute_rpe_load(duration_s, rpe or 0), TargetMode.RPE)


def select_scored_channel(streams: RideStreams, thresholds: Thresholds) -> ScoredChannel | None:
    """Return power or else heart rate, whichever was recorded and has a threshold."""
    if thresholds.ftp_w is not None and has_power_coverage(streams):
        return ScoredChannel(TargetMode.POWER, streams.power_w, thresholds.ftp_w)
    if thresholds.thr_hr is not None and not np.isnan(streams.heart_rate).all():
        return ScoredChannel(TargetMode.HR, streams.heart_rate, thresholds.thr_hr)
    return None


def compute_zone_times(channel: ScoredChannel) -> list[int]:
    """Return the seconds in each of the channel's zones."""
    zone_lows = [zone.low for zone in compute_zone_ranges(channel.threshold, channel.mode)]
    counts, _ = np.histogram(drop_missing(channel.values), bins=[*zone_lows, np.inf])
    return [int(count) for count in counts]
