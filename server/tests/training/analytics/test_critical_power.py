from pytest import approx

from leadout.training.analytics.critical_power import estimate_power_model, fit_power_model
from tests.support.analytics import build_bests


def test_310_w_for_3_minutes_and_260_w_for_20_give_251_w_and_10588_j():
    model = fit_power_model({180: 310, 1200: 260}, short_s=180, long_s=1200)

    assert model.critical_power_w == approx(251.18, abs=0.005)
    assert model.w_prime_j == approx(10_588, abs=0.5)


def test_submaximal_efforts_do_not_lower_the_estimate():
    maximal_bests = build_bests(250, 20_000)
    bests = build_bests(200, 10_000) | {180: maximal_bests[180], 720: maximal_bests[720]}

    model = estimate_power_model(bests, ftp_w=250)

    assert (model.critical_power_w, model.w_prime_j) == approx((250, 20_000))


def test_steady_riding_gives_no_model():
    assert estimate_power_model(build_bests(250, w_prime_j=0), ftp_w=250) is None


def test_efforts_far_below_ftp_give_no_model():
    assert estimate_power_model(build_bests(critical_power_w=180), ftp_w=250) is None


def test_rides_shorter_than_10_minutes_give_no_model():
    bests = build_bests() | dict.fromkeys((600, 720, 900, 1200), 0)

    assert estimate_power_model(bests, ftp_w=None) is None
