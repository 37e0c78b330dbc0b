"""Downsamples 1 Hz streams for charts."""

import math

import numpy as np

from leadout.training.ride_streams import Series, compute_maximum, compute_mean


def compute_bucket_duration(recorded_s: int, max_bucket_count: int) -> int:
    return max(math.ceil(recorded_s / max_bucket_count), 1)


def compute_bucket_means(values: Series, bucket_s: int) -> list[float | None]:
    return [compute_mean(bucket) for bucket in _split_buckets(values, bucket_s)]


def compute_bucket_peaks(values: Series, bucket_s: int) -> list[float | None]:
    """Return each bucket's maximum, which keeps a sprint visible however long the ride is."""
    return [compute_maximum(bucket) for bucket in _split_buckets(values, bucket_s)]


def _split_buckets(values: Series, bucket_s: int) -> list[Series]:
    return np.split(values, range(bucket_s, len(values), bucket_s))
