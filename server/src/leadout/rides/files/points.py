"""The table of samples that every file format is read into."""

import math
from array import array
from dataclasses import dataclass, fields
from datetime import UTC, datetime
from typing import Self

import numpy as np
from numpy.typing import NDArray

from leadout.rides.activity import Activity
from leadout.rides.errors import InvalidStartError, NoRideDataError, RideTooLongError
from leadout.rides.limits import MAX_POINT_COUNT
from leadout.training.ride_streams import Series
from leadout.training.track import compute_total_distance, compute_track_distances

MAX_SUMMARY_OFFSET_S = 24 * 3600
# So few points, this long before or after all the others, come from a clock that was not set.
MAX_OUTLIER_COUNT = 10
MIN_OUTLIER_GAP_S = 12 * 3600


@dataclass(frozen=True)
class Points:
    """Columns of equal length, NaN where missing. timestamp_s is Unix time."""

    timestamp_s: Series
    latitude_deg: Series
    longitude_deg: Series
    altitude_m: Series
    distance_m: Series
    power_w: Series
    heart_rate: Series
    cadence: Series
    temperature_c: Series

    def __len__(self) -> int:
        return len(self.timestamp_s)

    def select_rows(self, mask: NDArray[np.bool_]) -> Self:
        return type(self)(**{name: column[mask] for name, column in vars(self).items()})


COLUMN_NAMES = [column.name for column in fields(Points)]


class PointBuffer:
    """Collects rows as packed doubles, a quarter of the memory of a list of floats."""

    def __init__(self) -> None:
        self._values = array("d")

    def append_row(self, row: dict[str, float]) -> None:
        if len(self._values) >= MAX_POINT_COUNT * len(COLUMN_NAMES):
            raise RideTooLongError
        self._values.extend([row.get(name, math.nan) for name in COLUMN_NAMES])

    def build_points(self) -> Points:
        return Points(*np.array(self._values).reshape(-1, len(COLUMN_NAMES)).T)


def build_activity(points: Points, start_timestamp_s: float = math.nan) -> Activity:
    """Return the timed points as an Activity.

    start_timestamp_s, from the file's summary, is the start if it is within a day of the points.
    """
    points = points.select_rows(np.isfinite(points.timestamp_s))
    points = points.select_rows(~_find_time_outliers(points.timestamp_s))
    first_timestamp_s = points.timestamp_s.min() if len(points) else start_timestamp_s
    if math.isnan(first_timestamp_s):
        raise NoRideDataError
    if not math.isclose(start_timestamp_s, first_timestamp_s, abs_tol=MAX_SUMMARY_OFFSET_S):
        start_timestamp_s = first_timestamp_s
    has_odometer = compute_total_distance(points.distance_m) is not None
    return Activity(
        start_at=_convert_timestamp(start_timestamp_s),
        time_s=points.timestamp_s - start_timestamp_s,
        power_w=points.power_w,
        heart_rate=points.heart_rate,
        cadence=points.cadence,
        altitude_m=points.altitude_m,
        temperature_c=points.temperature_c,
        distance_m=points.distance_m
        if has_odometer
        else compute_track_distances(points.latitude_deg, points.longitude_deg),
    )


def _find_time_outliers(timestamp_s: Series) -> NDArray[np.bool_]:
    sorted_s = np.sort(timestamp_s)
    groups = np.split(sorted_s, np.flatnonzero(np.diff(sorted_s) > MIN_OUTLIER_GAP_S) + 1)
    ridden_groups = [group for group in groups if len(group) > MAX_OUTLIER_COUNT]
    return ~np.isin(timestamp_s, np.concatenate(ridden_groups or groups))


def _convert_timestamp(timestamp_s: float) -> datetime:
    try:
        return datetime.fromtimestamp(timestamp_s, UTC)
    except (OverflowError, OSError, ValueError) as error:
        raise InvalidStartError from error
