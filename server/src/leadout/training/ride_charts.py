"""Downsamples 1 Hz streams for charts. A bucket whose samples are all missing is None."""

import math

import numpy as np

from leadout.training.ride_streams import Series


def compute_bucket_duration(recorded_s: int, max_bucket_count: int) -> int:
    return max(math.ceil(recorded_s / max_bucket_count), 1)


def compute_bucket_means(values: Series, bucket_s: int) -> list[float | None]:
    means: list[float | None] = _split_buckets(values, bucket_s).mean(axis=1).tolist()
    return means


def compute_bucket_peaks(values: Series, bucket_s: int) -> list[float | None]:
    """Return each bucket's maximum, which keeps a sprint visible however long the ride is."""
    peaks: list[float | None] = _split_buckets(values, bucket_s).max(axis=1).tolist()
    return peaks


def _split_buckets(values: Series, bucket_s: int) -> np.ma.MaskedArray:
    """Return one row per bucket, with the missing samples masked."""
    padded_values = np.pad(values, (0, -len(values) % bucket_s), constant_values=np.nan)
    return np.ma.masked_invalid(padded_values.reshape(-1, bucket_s))
