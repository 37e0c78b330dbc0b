import numpy as np

from leadout.training.ride_charts import compute_bucket_means, compute_bucket_peaks

# Buckets of 2 s: a whole one, one with a gap, an empty one and a partial last one.
VALUES = np.array([100, 200, np.nan, 300, np.nan, np.nan, 50])


def test_bucket_means_ignore_missing_samples():
    assert compute_bucket_means(VALUES, bucket_s=2) == [150, 300, None, 50]


def test_bucket_peaks_ignore_missing_samples():
    assert compute_bucket_peaks(VALUES, bucket_s=2) == [200, 300, None, 50]
