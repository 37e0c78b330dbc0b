"""The differential model of W′ balance (Skiba et al., 2015)."""

import numpy as np

from leadout.training.analytics.critical_power import PowerModel
from leadout.training.ride_streams import Series


def compute_balances(model: PowerModel, power_w: Series, durations_s: Series) -> Series:
    """Return the joules left after each period of constant power, starting from a full W′."""
    deficit_j = 0.0
    balances_j = []
    for watts, duration_s in zip(power_w.tolist(), durations_s.tolist(), strict=True):
        excess_w = watts - model.critical_power_w
        if excess_w > 0:
            deficit_j += excess_w * duration_s
        else:
            deficit_j *= (1 + excess_w / model.w_prime_j) ** duration_s
        balances_j.append(model.w_prime_j - deficit_j)
    return np.array(balances_j)


def compute_ride_balances(model: PowerModel, elapsed_s: Series, power_w: Series) -> Series:
    """Return the joules left after each recorded second. Pauses and dropouts count as 0 W."""
    pauses_s = np.diff(elapsed_s, append=elapsed_s[-1] + 1) - 1
    # Each recorded second is followed by its pause, which usually lasts 0 s.
    period_power_w = np.column_stack((np.nan_to_num(power_w), np.zeros_like(power_w))).ravel()
    period_durations_s = np.column_stack((np.ones_like(pauses_s), pauses_s)).ravel()
    return compute_balances(model, period_power_w, period_durations_s)[::2]
