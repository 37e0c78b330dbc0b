"""Training zones for power, heart rate and RPE, after Coggan's training levels."""

from bisect import bisect_left
from dataclasses import dataclass

from leadout.training.thresholds import TargetMode

# The inclusive upper limit of every zone but the last, as % of FTP, % of threshold HR, or RPE.
ZONE_UPPER_LIMITS = {
    TargetMode.POWER: (55, 75, 90, 105, 120, 150),
    TargetMode.HR: (68, 83, 94, 105),
    TargetMode.RPE: (2, 4, 6, 8, 9),
}


@dataclass(frozen=True)
class ZoneRange:
    """An inclusive range in watts or bpm. high is None for the last zone."""

    index: int
    low: int
    high: int | None


def get_zone_index(value: float, target_mode: TargetMode) -> int:
    """Return the zero-based zone of value, in the units of ZONE_UPPER_LIMITS[target_mode]."""
    return bisect_left(ZONE_UPPER_LIMITS[target_mode], value)


def compute_zone_ranges(threshold: float, target_mode: TargetMode) -> list[ZoneRange]:
    """Return the power zones of an FTP, or the heart-rate zones of a threshold HR."""
    highs = [int(threshold * percent / 100) for percent in ZONE_UPPER_LIMITS[target_mode]]
    lows = [0, *(high + 1 for high in highs)]
    return [
        ZoneRange(index, low, high)
        for index, (low, high) in enumerate(zip(lows, [*highs, None], strict=True))
    ]
