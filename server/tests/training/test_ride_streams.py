import numpy as np
from numpy.testing import assert_array_equal

from leadout.training.ride_streams import Resampler


def resample(time_s, values):
    resampler = Resampler(np.array(time_s, dtype=float))
    return resampler.resample(np.array(values, dtype=float), valid_range=(0, 2500))


def test_value_is_held_across_a_gap_of_25_s():
    assert_array_equal(resample([0, 25], [100, 300]), [100] * 25 + [300])


def test_gap_of_26_s_is_removed():
    assert_array_equal(resample([0, 26], [100, 300]), [100, 300])


def test_samples_within_one_second_are_averaged():
    assert_array_equal(resample([0, 0.5, 1, 1], [100, 200, 300, None]), [150, 300])


def test_samples_out_of_order_are_sorted():
    assert_array_equal(resample([1, 0, 2], [200, 100, 300]), [100, 200, 300])


def test_dropout_stays_missing():
    assert_array_equal(resample([0, 1, 2], [100, None, 300]), [100, np.nan, 300])


def test_value_out_of_range_is_missing():
    assert_array_equal(resample([0, 1], [2500, 2501]), [2500, np.nan])


def test_all_zero_channel_is_missing():
    assert_array_equal(resample([0, 1], [0, 0]), [np.nan, np.nan])
