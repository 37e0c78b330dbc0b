"""Turns what the app sends into the RecordingInput that every source shares."""

import hashlib

import numpy as np

from leadout.rides.activity import Activity, RecordingInput
from leadout.rides.models import RideSource
from leadout.rides.schemas.rides import ManualRideInput, PlayerRideInput


def build_file_input(content: bytes, activity: Activity) -> RecordingInput:
    return RecordingInput(RideSource.FILE, hashlib.sha256(content).hexdigest(), activity)


def build_player_input(body: PlayerRideInput) -> RecordingInput:
    channels = [body.samples.power or [], body.samples.heart_rate or [], body.samples.cadence or []]
    sample_count = max(map(len, channels))
    power_w, heart_rate, cadence = (
        [*channel, *[None] * (sample_count - len(channel))] for channel in channels
    )
    activity = Activity(
        start_at=body.start_at,
        time_s=np.arange(sample_count, dtype=np.float64),
        power_w=power_w,
        heart_rate=heart_rate,
        cadence=cadence,
        total_duration_s=body.duration_s,
        name=body.name,
        is_indoor=True,
    )
    return RecordingInput(RideSource.PLAYER, body.external_id, activity)


def build_manual_input(body: ManualRideInput, external_id: str) -> RecordingInput:
    activity = Activity(
        start_at=body.start_at,
        total_duration_s=body.duration_s,
        total_distance_m=body.distance_m,
        total_ascent_m=body.elevation_gain_m,
        name=body.name,
        is_indoor=body.is_indoor,
    )
    return RecordingInput(RideSource.MANUAL, external_id, activity, body.rpe)
