"""Applies the gap rule to an Activity and settles its duration, distance and climbing."""

from dataclasses import dataclass

import numpy as np

from leadout.rides.activity import Activity, Channel
from leadout.rides.errors import NoRideDataError, RideTooLongError, SparseRecordingError
from leadout.rides.limits import MAX_DISTANCE_M, MAX_ELEVATION_GAIN_M, MAX_RECORDED_S
from leadout.training.ride_streams import MAX_HOLD_S, Resampler, RideStreams, Series, drop_missing
from leadout.training.track import compute_elevation_gain, compute_total_distance, remove_jumps

# A value outside its range is a sensor fault, and counts as missing.
POWER_RANGE_W = (0, 2500)
HEART_RATE_RANGE_BPM = (1, 250)
CADENCE_RANGE_RPM = (0, 250)
ALTITUDE_RANGE_M = (-450, 9000)
TEMPERATURE_RANGE_C = (-60, 70)
# A larger step between samples is a bad GPS fix or an altimeter reset, and was not ridden.
MAX_ALTITUDE_STEP_M = 60
MAX_SPEED_M_PER_S = 40
MAX_GPS_ERROR_M = 150


@dataclass(frozen=True)
class ActivitySummary:
    streams: RideStreams
    duration_s: int
    distance_m: float | None
    elevation_gain_m: float | None


def summarize_activity(activity: Activity) -> ActivitySummary:
    resampler = Resampler(_convert_channel(activity.time_s), activity.pauses_s)
    duration_s = _compute_duration(activity, recorded_s=len(resampler.elapsed_s))
    streams = _build_streams(activity, resampler)
    altitudes_m = remove_jumps(drop_missing(streams.altitude_m), MAX_ALTITUDE_STEP_M)
    return ActivitySummary(
        streams=streams,
        duration_s=duration_s,
        distance_m=_select_plausible(
            activity.total_distance_m,
            _compute_distance(activity),
            maximum=MAX_DISTANCE_M,
        ),
        elevation_gain_m=_select_plausible(
            activity.total_ascent_m,
            compute_elevation_gain(altitudes_m),
            maximum=MAX_ELEVATION_GAIN_M,
        ),
    )


def _compute_duration(activity: Activity, recorded_s: int) -> int:
    if recorded_s > MAX_RECORDED_S:
        raise RideTooLongError
    if total_duration_s := _select_plausible(activity.total_duration_s, maximum=MAX_RECORDED_S):
        return round(total_duration_s)
    if recorded_s < 2:
        raise NoRideDataError
    # The gap rule would count nearly all of such a recording as pauses.
    if np.median(np.diff(np.unique(_convert_channel(activity.time_s)))) > MAX_HOLD_S:
        raise SparseRecordingError
    return recorded_s


def _compute_distance(activity: Activity) -> float | None:
    distance_m = _convert_channel(activity.distance_m)
    indexes = np.flatnonzero(~np.isnan(distance_m))
    # A position that is stale in a tunnel has the whole of that time to catch up.
    indexes = indexes[np.diff(distance_m[indexes], prepend=-np.inf) != 0]
    gaps_s = np.abs(np.diff(_convert_channel(activity.time_s)[indexes]))
    max_steps_m = MAX_GPS_ERROR_M + MAX_SPEED_M_PER_S * gaps_s
    return compute_total_distance(remove_jumps(distance_m[indexes], max_steps_m))


def _build_streams(activity: Activity, resampler: Resampler) -> RideStreams:
    def resample_channel(channel: Channel, valid_range: tuple[float, float]) -> Series:
        return resampler.resample(_convert_channel(channel), valid_range)

    return RideStreams(
        elapsed_s=resampler.elapsed_s,
        power_w=resample_channel(activity.power_w, POWER_RANGE_W),
        heart_rate=resample_channel(activity.heart_rate, HEART_RATE_RANGE_BPM),
        cadence=resample_channel(activity.cadence, CADENCE_RANGE_RPM),
        altitude_m=resample_channel(activity.altitude_m, ALTITUDE_RANGE_M),
        temperature_c=resample_channel(activity.temperature_c, TEMPERATURE_RANGE_C),
    )


def _convert_channel(channel: Channel) -> Series:
    return np.asarray(channel, dtype=np.float64)


def _select_plausible(*totals: float | None, maximum: float) -> float | None:
    """Return the first of totals from 1 to maximum."""
    return next((total for total in totals if total is not None and 1 <= total <= maximum), None)
