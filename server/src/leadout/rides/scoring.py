"""Derives a Ride's columns from its recordings, its thresholds and the rider's input."""

from dataclasses import asdict
from inspect import get_annotations

from leadout.rides.models import RecordingColumns, Ride
from leadout.rides.samples import load_streams
from leadout.training.power_curve import compute_fatigued_power_curve, compute_power_curve
from leadout.training.ride_metrics import (
    compute_ride_score,
    compute_sensor_metrics,
    compute_zone_times,
    select_scored_channel,
)
from leadout.training.ride_streams import RideStreams


def refresh_ride(ride: Ride) -> None:
    """Recompute everything about ride. Call it after any change to what it is derived from."""
    _copy_best_recording(ride)
    streams = load_streams(ride)
    for name, value in asdict(compute_sensor_metrics(streams)).items():
        setattr(ride, name, value)
    is_power_trusted = not ride.is_power_estimated and not ride.is_power_excluded
    ride.power_curve = compute_power_curve(streams) if is_power_trusted else []
    apply_thresholds(ride, streams)


def apply_thresholds(ride: Ride, streams: RideStreams) -> None:
    """Recompute the columns that depend on the ride's FTP, threshold HR or weight."""
    score_ride(ride)
    _set_zone_times(ride, streams)
    ride.fatigued_power_curve = (
        compute_fatigued_power_curve(streams, ride.weight_kg)
        if ride.power_curve and ride.weight_kg
        else []
    )
    ride.needs_rescoring = False


def score_ride(ride: Ride) -> None:
    score = compute_ride_score(
        ride.duration_s,
        ride.thresholds,
        weighted_power=ride.weighted_power,
        avg_hr=ride.avg_hr,
        rpe=ride.rpe,
    )
    ride.load, ride.load_source, ride.intensity = score.load, score.load_source, score.intensity


def _copy_best_recording(ride: Ride) -> None:
    recordings = ride.ranked_recordings
    for name in get_annotations(RecordingColumns):
        setattr(ride, name, getattr(recordings[0], name))
    ride.date = ride.local_start_at.date()
    names = [ride.custom_name, *(recording.name for recording in recordings)]
    ride.name = next(filter(None, names), None)


def _set_zone_times(ride: Ride, streams: RideStreams) -> None:
    channel = select_scored_channel(streams, ride.thresholds)
    ride.zone_mode = channel.mode if channel else None
    ride.zone_times_s = compute_zone_times(channel) if channel else None
