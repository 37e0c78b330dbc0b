"""A Breakthrough is an effort that the rider's earlier model says was impossible."""

from dataclasses import dataclass

from leadout.training.analytics.critical_power import (
    LONG_DURATIONS_S,
    SHORT_DURATIONS_S,
    PowerModel,
    estimate_power_model,
)
from leadout.training.analytics.power_history import BestPowers

# The effort must take the W′ balance below -10%. A smaller excess is within the model's error.
MIN_SPENT_FRACTION = 1.1
EFFORT_DURATIONS_S = (*SHORT_DURATIONS_S, *LONG_DURATIONS_S)


@dataclass(frozen=True)
class Breakthrough:
    duration_s: int
    watts: float
    predicted_watts: float
    before: PowerModel
    after: PowerModel


def detect_breakthrough(
    bests_before: BestPowers, bests_after: BestPowers, ftp_w: float | None
) -> Breakthrough | None:
    """Compare the recent bests without and with one ride."""
    # Most rides set no best, and need no model fitted.
    if all(
        bests_after[duration_s] == bests_before[duration_s] for duration_s in EFFORT_DURATIONS_S
    ):
        return None
    before = estimate_power_model(bests_before, ftp_w)
    after = estimate_power_model(bests_after, ftp_w)
    if before is None or after is None:
        return None
    spent_j, duration_s = max(
        ((bests_after[duration_s] - before.critical_power_w) * duration_s, duration_s)
        for duration_s in EFFORT_DURATIONS_S
    )
    # A model fitted to submaximal workouts can predict less than the rider's known FTP.
    is_above_ftp = bests_after[duration_s] > (ftp_w or 0)
    if spent_j <= MIN_SPENT_FRACTION * before.w_prime_j or not is_above_ftp:
        return None
    predicted_watts = before.predict_power(duration_s)
    return Breakthrough(duration_s, bests_after[duration_s], predicted_watts, before, after)
