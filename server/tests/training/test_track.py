import numpy as np
from pytest import approx

from leadout.training.track import (
    compute_elevation_gain,
    compute_total_distance,
    compute_track_distances,
)


def test_point_without_a_fix_adds_no_distance():
    distances_m = compute_track_distances(np.array([47, 0, 48.0]), np.array([8, 0, 8.0]))

    assert distances_m[-1] == approx(111_195, abs=1)


def test_odometer_that_restarts_at_a_lap_is_summed():
    assert compute_total_distance(np.array([0, 500, 1000, 0, 400.0])) == 1400


def test_odometer_jitter_adds_no_distance():
    assert compute_total_distance(np.array([0, 500, 450, 600, 550, 1000.0])) == 1000


def test_altimeter_noise_is_not_climbing():
    assert compute_elevation_gain(np.array([100, 102.0] * 50)) == 0


def test_each_climb_adds_to_the_gain():
    assert compute_elevation_gain(np.array([100, 150, 120, np.nan, 200.0])) == 130
