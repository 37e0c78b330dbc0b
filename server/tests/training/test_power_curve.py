import numpy as np

from leadout.training.power_curve import (
    compute_fatigued_power_curve,
    compute_power_curve,
    get_curve_power,
)
from leadout.training.ride_streams import RideStreams


def build_streams(power_w, elapsed_s=None):
    missing = np.full(len(power_w), np.nan)
    elapsed_s = np.array(elapsed_s or range(len(power_w)), dtype=float)
    return RideStreams(elapsed_s, np.array(power_w, dtype=float), *[missing] * 4)


def test_curve_ends_at_the_length_of_the_ride():
    assert compute_power_curve(build_streams([600] + [100] * 11)) == [600, 200, 150]


def test_pause_counts_as_zero_watts():
    streams = build_streams([400] * 60, elapsed_s=[*range(30), *range(1000, 1030)])

    assert get_curve_power(compute_power_curve(streams), 60) == 200


def test_ride_without_power_has_no_curve():
    assert compute_power_curve(build_streams([None] * 60)) == []


def test_fatigued_curve_starts_after_15_kj_per_kg():
    streams = build_streams([400] * 600 + [200] * 5000)

    assert get_curve_power(compute_fatigued_power_curve(streams, weight_kg=70), 300) == 200


def test_short_ride_has_no_fatigued_curve():
    assert compute_fatigued_power_curve(build_streams([250] * 3600), weight_kg=70) == []
