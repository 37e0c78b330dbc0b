"""What a file, the player or a platform recorded, before the gap rule is applied."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime

from leadout.rides.models import RideSource
from leadout.training.ride_streams import Series

Channel = Sequence[float | None] | Series


@dataclass(frozen=True)
class Activity:
    """Each channel is empty, or has one value for each of time_s, the seconds from start_at.

    distance_m is cumulative. The totals are the device's own, and outrank computed ones.
    """

    start_at: datetime
    time_s: Channel = ()
    power_w: Channel = ()
    heart_rate: Channel = ()
    cadence: Channel = ()
    distance_m: Channel = ()
    altitude_m: Channel = ()
    temperature_c: Channel = ()
    pauses_s: Sequence[tuple[float, float]] = ()
    total_duration_s: float | None = None
    total_distance_m: float | None = None
    total_ascent_m: float | None = None
    name: str | None = None
    device_name: str | None = None
    is_indoor: bool = False
    # True also for an e-bike: neither is the rider's measured power.
    is_power_estimated: bool = False


@dataclass(frozen=True)
class RecordingInput:
    source: RideSource
    external_id: str
    activity: Activity
    rpe: int | None = None
