"""The gap rule: turns irregular device samples into one value per recorded second."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

Series = NDArray[np.float64]

# Smart recording writes a sample as rarely as every 25 s. A longer gap is a pause.
MAX_HOLD_S = 25


@dataclass(frozen=True)
class RideStreams:
    """One value per recorded second, NaN where missing. elapsed_s jumps across pauses."""

    elapsed_s: Series
    power_w: Series
    heart_rate: Series
    cadence: Series
    altitude_m: Series
    temperature_c: Series


class Resampler:
    """Maps samples taken at time_s, in any order and at any rate, to recorded seconds.

    Each of pauses_s is the (stop, restart) of the timer; the seconds between them are removed.
    """

    def __init__(self, time_s: Series, pauses_s: Sequence[tuple[float, float]] = ()) -> None:
        sampled_s, self._second_indexes = np.unique(np.floor(time_s), return_inverse=True)
        gaps_s = np.diff(sampled_s, append=np.inf)
        holds_s = np.where(gaps_s <= MAX_HOLD_S, gaps_s, 1).astype(np.int64)
        source_indexes = np.repeat(np.arange(len(sampled_s)), holds_s)
        hold_offsets_s = (
            np.arange(len(source_indexes)) - (np.cumsum(holds_s) - holds_s)[source_indexes]
        )
        elapsed_s = sampled_s[source_indexes] + hold_offsets_s

        is_recorded = np.ones(len(elapsed_s), dtype=bool)
        for stop_s, restart_s in pauses_s:
            first_index = np.searchsorted(elapsed_s, stop_s, side="right")
            is_recorded[first_index : np.searchsorted(elapsed_s, restart_s)] = False

        self._source_indexes = source_indexes[is_recorded]
        self.elapsed_s: Series = elapsed_s[is_recorded]

    def resample(self, values: Series, valid_range: tuple[float, float]) -> Series:
        """Return the mean of each second's values within valid_range, held across short gaps.

        A channel that is empty or all zero has no sensor behind it, and gives all NaN.
        """
        is_valid = (values >= valid_range[0]) & (values <= valid_range[1])
        if not values[is_valid].any():
            return np.full(len(self.elapsed_s), np.nan)
        totals = np.bincount(self._second_indexes, weights=np.where(is_valid, values, 0))
        counts = np.bincount(self._second_indexes, weights=is_valid)
        means: Series = totals / np.where(counts > 0, counts, np.nan)
        return means[self._source_indexes]


def drop_missing(values: Series) -> Series:
    return values[~np.isnan(values)]


def compute_mean(values: Series) -> float | None:
    """Return the mean of the values that are present, or None if there are none."""
    present = drop_missing(values)
    return float(present.mean()) if len(present) else None


def compute_maximum(values: Series) -> float | None:
    """Return the maximum of the values that are present, or None if there are none."""
    present = drop_missing(values)
    return float(present.max()) if len(present) else None
