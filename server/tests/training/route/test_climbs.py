import numpy as np
import pytest
from pytest import approx

from leadout.training.route.climbs import detect_climbs
from leadout.training.route.profile import select_chart_indexes
from tests.support.analytics import TWO_CLIMB_ROUTE, build_route_profile


def find_climbs(altitude_m_by_km):
    return detect_climbs(build_route_profile(altitude_m_by_km))


def test_climbs_run_from_foot_to_summit():
    bounds_m = [
        bound for climb in find_climbs(TWO_CLIMB_ROUTE) for bound in (climb.start_m, climb.end_m)
    ]

    assert bounds_m == approx([10_000, 16_000, 40_000, 48_000], abs=100)


def test_route_that_is_one_climb_keeps_its_whole_gain():
    [climb] = find_climbs({0: 100, 5: 500})

    assert (climb.gain_m, climb.gradient) == approx((400, 0.08))


def test_short_dip_does_not_split_a_climb():
    assert len(find_climbs({0: 0, 3: 200, 3.3: 190, 6: 400})) == 1


def test_long_plateau_splits_a_climb():
    assert len(find_climbs({0: 0, 3: 200, 6: 200, 9: 400})) == 2


@pytest.mark.parametrize(
    "altitude_m_by_km",
    [{0: 0, 20: 400}, {0: 0, 5: 0, 5.2: 20, 10: 20}],
    ids=["2% drag", "200 m ramp"],
)
def test_shallow_or_short_rise_is_no_climb(altitude_m_by_km):
    assert find_climbs(altitude_m_by_km) == []


def test_altitude_noise_is_no_climb():
    noise_m = np.random.default_rng(0).normal(100, 4, size=2000)

    assert find_climbs({index / 50: altitude for index, altitude in enumerate(noise_m)}) == []


def test_chart_keeps_the_highest_summit():
    profile = build_route_profile(TWO_CLIMB_ROUTE)

    assert profile.altitudes_m.argmax() in select_chart_indexes(profile, bucket_count=7)
