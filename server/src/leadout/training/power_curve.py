"""Mean-maximal power: the best average over each duration, with pauses counted as 0 W."""

from dataclasses import dataclass

import numpy as np

from leadout.training.ride_streams import RideStreams, Series

# Stored curves are indexed by this grid, so a change to it needs a data migration.
CURVE_DURATIONS_S = (
    *(1, 5, 10, 15, 30, 45, 60, 90, 120, 180, 240, 300, 420, 600, 720, 900),
    *(1200, 1800, 2700, 3600, 5400, 7200, 10800, 14400, 18000),
)
PERSONAL_BEST_DURATIONS_S = (5, 60, 300, 1200, 3600)
# Mateo-March et al. (2022) measure the loss of power from this much prior work on.
FATIGUING_WORK_KJ_PER_KG = 15
JOULES_PER_KILOJOULE = 1000


@dataclass(frozen=True)
class Effort:
    """Average watts over the recorded seconds from start_index up to end_index, exclusive."""

    watts: float
    start_index: int
    end_index: int


def find_best_effort(elapsed_s: Series, power_w: Series, duration_s: int) -> Effort:
    """Return the strongest window of duration_s elapsed seconds in a non-empty series."""
    work_j = np.concatenate(([0.0], np.nancumsum(power_w)))
    end_indexes = np.searchsorted(elapsed_s, elapsed_s + duration_s)
    window_work_j = work_j[end_indexes] - work_j[:-1]
    index = int(np.argmax(window_work_j))
    return Effort(
        round(float(window_work_j[index]) / duration_s, 1), index, int(end_indexes[index])
    )


def compute_power_curve(streams: RideStreams, after_work_kj: float = 0) -> list[float]:
    """Return the best watts for each of CURVE_DURATIONS_S that fits after after_work_kj."""
    work_j = np.nancumsum(streams.power_w)
    start_index = np.searchsorted(work_j, after_work_kj * JOULES_PER_KILOJOULE)
    elapsed_s, power_w = streams.elapsed_s[start_index:], streams.power_w[start_index:]
    if np.isnan(power_w).all():
        return []
    span_s = elapsed_s[-1] - elapsed_s[0] + 1
    return [
        find_best_effort(elapsed_s, power_w, duration_s).watts
        for duration_s in CURVE_DURATIONS_S
        if duration_s <= span_s
    ]


def compute_fatigued_power_curve(streams: RideStreams, weight_kg: float) -> list[float]:
    return compute_power_curve(streams, after_work_kj=FATIGUING_WORK_KJ_PER_KG * weight_kg)


def get_curve_power(power_curve: list[float], duration_s: int) -> float | None:
    """Return the watts at duration_s, one of CURVE_DURATIONS_S, or None for a shorter ride."""
    index = CURVE_DURATIONS_S.index(duration_s)
    return power_curve[index] if index < len(power_curve) else None
