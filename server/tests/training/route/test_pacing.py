from itertools import accumulate

from hypothesis import given, settings
from hypothesis import strategies as st
from pytest import approx

from leadout.training.analytics.critical_power import PowerModel
from leadout.training.planner import Discipline
from leadout.training.route.climbs import detect_climbs
from leadout.training.route.conditions import build_paced_rider
from leadout.training.route.pacing import get_sustainable_intensity, plan_pacing
from tests.support.analytics import TWO_CLIMB_ROUTE, build_route_profile


def pace_route(altitude_m_by_km=TWO_CLIMB_ROUTE, ftp_w=250, weight_kg=72, **rider_fields):
    profile = build_route_profile(altitude_m_by_km)
    rider = build_paced_rider(ftp_w, weight_kg, **rider_fields)
    return plan_pacing(rider, profile, detect_climbs(profile))


def test_climbs_are_ridden_harder_than_the_road_between_them():
    pacing = pace_route()

    assert min(climb.power_w for climb in pacing.climbs) > pacing.base_power_w


def test_later_of_two_equal_climbs_has_the_higher_target():
    first, last = pace_route({0: 0, 5: 300, 15: 0, 75: 0, 80: 300}).climbs

    assert last.power_w > first.power_w


def test_pacing_uses_nearly_all_of_the_sustainable_intensity():
    pacing = pace_route()

    assert pacing.intensity == approx(get_sustainable_intensity(pacing.duration_s), abs=0.02)


def test_low_critical_power_lowers_the_climb_targets():
    limited = pace_route(power_model=PowerModel(critical_power_w=215, w_prime_j=8000))

    assert limited.climbs[-1].power_w < pace_route().climbs[-1].power_w


def test_flat_40_km_time_trial_at_ftp_280_takes_about_an_hour():
    pacing = pace_route({0: 50, 40: 50}, ftp_w=280, discipline=Discipline.TIME_TRIAL)

    assert pacing.duration_s == approx(3600, rel=0.04)


def test_gravel_is_slower_than_road():
    assert pace_route(discipline=Discipline.GRAVEL).duration_s > pace_route().duration_s


@settings(deadline=None, derandomize=True, max_examples=60)
@given(
    rises_m_per_km=st.lists(st.integers(-200, 200), min_size=1, max_size=80),
    ftp_w=st.integers(40, 600),
    weight_kg=st.integers(30, 250),
)
def test_any_route_is_paced_sustainably(rises_m_per_km, ftp_w, weight_kg):
    altitude_m_by_km = dict(enumerate(accumulate(rises_m_per_km, initial=1000)))

    pacing = pace_route(altitude_m_by_km, ftp_w, weight_kg)

    assert pacing.min_w_prime_fraction > 0
    assert pacing.intensity <= get_sustainable_intensity(pacing.duration_s)
