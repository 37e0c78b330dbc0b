from pytest import approx

from leadout.training.analytics.breakthroughs import detect_breakthrough
from tests.support.analytics import build_bests

BESTS = build_bests(critical_power_w=250, w_prime_j=18_000)


def test_effort_that_spends_over_110_percent_of_w_prime_is_a_breakthrough():
    breakthrough = detect_breakthrough(BESTS, BESTS | {300: 317}, ftp_w=250)

    assert (breakthrough.duration_s, breakthrough.watts) == (300, 317)
    assert breakthrough.predicted_watts == approx(310)


def test_best_within_10_percent_of_w_prime_is_no_breakthrough():
    assert detect_breakthrough(BESTS, BESTS | {300: 315}, ftp_w=250) is None


def test_refitted_model_allows_the_breakthrough_effort():
    breakthrough = detect_breakthrough(BESTS, BESTS | {720: 290}, ftp_w=250)

    assert breakthrough.after.predict_power(720) == approx(290)


def test_first_maximal_efforts_are_no_breakthrough():
    assert detect_breakthrough(build_bests(180, 0), BESTS, ftp_w=250) is None


def test_ride_with_no_new_best_is_no_breakthrough():
    uneven_bests = BESTS | {120: 460, 1200: 280}

    assert detect_breakthrough(uneven_bests, uneven_bests, ftp_w=250) is None


def test_effort_below_ftp_is_no_breakthrough():
    workout_bests = build_bests(critical_power_w=217, w_prime_j=6_000)

    assert detect_breakthrough(workout_bests, workout_bests | {720: 230}, ftp_w=250) is None
