"""A route's elevation at evenly spaced distances."""

import math
from dataclasses import dataclass

import numpy as np

from leadout.training.load import compute_rolling_means
from leadout.training.ride_streams import Series

MAX_SEGMENT_M = 50
# Elevation models are too coarse for the gradient of a single segment.
SMOOTHING_POINT_COUNT = 5


@dataclass(frozen=True)
class RouteProfile:
    distance_m: float
    altitudes_m: Series

    @property
    def segment_m(self) -> float:
        return self.distance_m / (len(self.altitudes_m) - 1)

    @property
    def gradients(self) -> Series:
        return np.diff(self.altitudes_m) / self.segment_m


def build_profile(distances_m: Series, altitudes_m: Series) -> RouteProfile:
    """Resample and smooth a track. NaN altitudes are interpolated; with only NaN it is flat."""
    distance_m = float(distances_m[-1])
    grid_m = np.linspace(0, distance_m, math.ceil(distance_m / MAX_SEGMENT_M) + 1)
    is_known = ~np.isnan(altitudes_m)
    if not is_known.any():
        return RouteProfile(distance_m, np.zeros(len(grid_m)))
    resampled_m = np.interp(grid_m, distances_m[is_known], altitudes_m[is_known])
    # Odd reflection continues the slope, so that a summit finish keeps its height.
    padded_m = np.pad(resampled_m, SMOOTHING_POINT_COUNT // 2, "reflect", reflect_type="odd")
    return RouteProfile(distance_m, compute_rolling_means(padded_m, SMOOTHING_POINT_COUNT))


def select_chart_indexes(profile: RouteProfile, bucket_count: int) -> set[int]:
    """Return both ends, and the lowest and highest point of each bucket."""
    altitudes_m = profile.altitudes_m
    indexes = {0, len(altitudes_m) - 1}
    bucket_size = math.ceil(len(altitudes_m) / bucket_count)
    for start in range(0, len(altitudes_m), bucket_size):
        bucket_m = altitudes_m[start : start + bucket_size]
        indexes |= {start + int(bucket_m.argmin()), start + int(bucket_m.argmax())}
    return indexes
