"""Finds the sustained climbs of a route."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from leadout.training.route.profile import RouteProfile

MIN_GRADIENT = 0.03
MIN_LENGTH_M = 500
MIN_GAIN_M = 30
# A climb ends once the road is this far below a line of MIN_GRADIENT: after 1 km, if it is flat.
MAX_SHORTFALL_M = 30


@dataclass(frozen=True)
class Climb:
    """Covers the profile's segments from start_index up to end_index, exclusive."""

    start_index: int
    end_index: int
    start_m: float
    end_m: float
    gain_m: float

    @property
    def segments(self) -> slice:
        return slice(self.start_index, self.end_index)

    @property
    def length_m(self) -> float:
        return self.end_m - self.start_m

    @property
    def gradient(self) -> float:
        return self.gain_m / self.length_m


def detect_climbs(profile: RouteProfile) -> list[Climb]:
    altitudes_m, segment_m = profile.altitudes_m, profile.segment_m
    # Tilted by MIN_GRADIENT, the profile rises only where the road is steep enough.
    tilted_m = altitudes_m - MIN_GRADIENT * segment_m * np.arange(len(altitudes_m))
    climbs = (
        Climb(start, end, start * segment_m, end * segment_m, altitudes_m[end] - altitudes_m[start])
        for start, end in _find_rises(tilted_m.tolist())
    )
    return [
        climb for climb in climbs if climb.length_m >= MIN_LENGTH_M and climb.gain_m >= MIN_GAIN_M
    ]


def _find_rises(heights_m: list[float]) -> Iterator[tuple[int, int]]:
    """Yield the indexes of each low point and of the high point that follows it."""
    low_index = high_index = 0
    for index, height_m in enumerate(heights_m):
        if height_m > heights_m[high_index]:
            high_index = index
        elif height_m <= max(heights_m[low_index], heights_m[high_index] - MAX_SHORTFALL_M):
            yield low_index, high_index
            low_index = high_index = index
    yield low_index, high_index
