"""The best power of many rides, read from their stored curves."""

from bisect import bisect_right
from collections.abc import Sequence
from datetime import date, timedelta

import numpy as np

from leadout.training.power_curve import CURVE_DURATIONS_S
from leadout.training.ride_streams import Series

RECENT_DAYS = 90

# Watts by each of CURVE_DURATIONS_S; 0 where no ride is that long.
BestPowers = dict[int, float]


class PowerHistory:
    """dates is ascending, and curves holds the power curve of the ride on each."""

    def __init__(self, dates: Sequence[date], curves: Sequence[Sequence[float]]) -> None:
        self._dates = dates
        self._watts = np.zeros((len(curves), len(CURVE_DURATIONS_S)))
        for row, curve in zip(self._watts, curves, strict=True):
            row[: len(curve)] = curve

    def compute_bests(self, end_date: date, day_count: int = RECENT_DAYS) -> BestPowers:
        """Return the bests of the day_count days through end_date."""
        end_index = bisect_right(self._dates, end_date)
        return _take_maxima(self._watts[self._find_start_index(end_date, day_count) : end_index])

    def compute_bests_before(self, ride_index: int) -> BestPowers:
        """Return the bests of the RECENT_DAYS that lead up to a ride, without that ride."""
        start_index = self._find_start_index(self._dates[ride_index], RECENT_DAYS)
        return _take_maxima(self._watts[start_index:ride_index])

    def compute_bests_after(self, ride_index: int) -> BestPowers:
        """Return the same window as compute_bests_before, with the ride added."""
        start_index = self._find_start_index(self._dates[ride_index], RECENT_DAYS)
        return _take_maxima(self._watts[start_index : ride_index + 1])

    def list_new_best_indexes(self) -> list[int]:
        """Return the index of each ride that beats a best of the RECENT_DAYS before it."""
        windows = [
            (self._find_start_index(ride_date, RECENT_DAYS), ride_index)
            for ride_index, ride_date in enumerate(self._dates)
        ]
        # reduceat also reduces from each window's end to the next one's start, in the odd rows.
        bests_before = np.maximum.reduceat(self._watts, np.array(windows, dtype=int).ravel())[::2]
        return np.flatnonzero((self._watts > bests_before).any(axis=1)).tolist()

    def _find_start_index(self, end_date: date, day_count: int) -> int:
        return bisect_right(self._dates, end_date - timedelta(days=day_count))


def _take_maxima(watts: Series) -> BestPowers:
    return dict(zip(CURVE_DURATIONS_S, watts.max(axis=0, initial=0).tolist(), strict=True))
