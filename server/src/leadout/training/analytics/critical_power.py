"""The two-parameter model, work = critical power × duration + W′ (Skiba and Clarke, 2021)."""

from dataclasses import dataclass
from itertools import product

from leadout.training.analytics.power_history import BestPowers

SHORT_DURATIONS_S = (120, 180, 240, 300)
MIDDLE_DURATION_S = 420
LONG_DURATIONS_S = (600, 720, 900, 1200)

# A fit outside these limits shows that the short or the long efforts were not maximal.
MIN_W_PRIME_J = 5_000
MAX_W_PRIME_J = 45_000
MIN_FRACTION_OF_FTP = 0.85


@dataclass(frozen=True)
class PowerModel:
    critical_power_w: float
    w_prime_j: float

    def predict_power(self, duration_s: float) -> float:
        return self.critical_power_w + self.w_prime_j / duration_s


def fit_power_model(bests: BestPowers, short_s: int, long_s: int) -> PowerModel:
    """Return the model that passes through the best efforts of short_s and long_s."""
    short_work_j, long_work_j = bests[short_s] * short_s, bests[long_s] * long_s
    critical_power_w = (long_work_j - short_work_j) / (long_s - short_s)
    return PowerModel(critical_power_w, short_work_j - critical_power_w * short_s)


def estimate_power_model(bests: BestPowers, ftp_w: float | None) -> PowerModel | None:
    """Return the fit through the strongest pair of efforts, or None if they were not maximal.

    Most points of a curve are parts of other efforts, and would pull a regression down.
    """
    fits = (fit_power_model(bests, *pair) for pair in product(SHORT_DURATIONS_S, LONG_DURATIONS_S))
    model = max(fits, key=lambda fit: fit.predict_power(MIDDLE_DURATION_S))
    has_short_effort = model.w_prime_j >= MIN_W_PRIME_J
    has_long_effort = (
        model.w_prime_j <= MAX_W_PRIME_J
        and model.critical_power_w > MIN_FRACTION_OF_FTP * (ftp_w or 0)
    )
    return model if has_short_effort and has_long_effort else None
