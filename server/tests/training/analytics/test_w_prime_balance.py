import numpy as np
from pytest import approx

from leadout.training.analytics.critical_power import PowerModel
from leadout.training.analytics.w_prime_balance import compute_ride_balances

MODEL = PowerModel(critical_power_w=250, w_prime_j=20_000)


def compute_unpaused_balances(power_w, model=MODEL):
    elapsed_s = np.arange(len(power_w), dtype=float)
    return compute_ride_balances(model, elapsed_s, np.array(power_w, dtype=float))


def test_ramp_depletes_w_prime_as_in_sweatpy():
    balances_j = compute_unpaused_balances(range(100), PowerModel(25, 2000))

    assert (balances_j[50], balances_j[75]) == approx((1675, 725))


def test_two_minutes_at_100_w_above_critical_power_cost_12_kj():
    assert compute_unpaused_balances([350] * 120)[-1] == approx(8000)


def test_two_minutes_at_100_w_below_critical_power_recover_to_13424_j():
    assert compute_unpaused_balances([350] * 120 + [150] * 120)[-1] == approx(13_424, abs=0.5)


def test_pause_recovers_as_much_as_coasting():
    elapsed_s = np.array([*range(120), 180], dtype=float)

    balances_j = compute_ride_balances(MODEL, elapsed_s, np.full(121, 350.0))

    assert balances_j[-1] == approx(compute_unpaused_balances([350] * 120 + [0] * 60 + [350])[-1])


def test_dropout_counts_as_zero_watts():
    assert compute_unpaused_balances([900, np.nan]) == approx(compute_unpaused_balances([900, 0]))
