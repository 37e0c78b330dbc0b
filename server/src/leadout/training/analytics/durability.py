"""Durability Score: best power late in a ride, as a percentage of the overall best."""

from dataclasses import dataclass
from statistics import fmean

from leadout.training.analytics.power_history import BestPowers

# The fraction of FTP from which a late effort counts. An easy finish says nothing about fatigue.
HARD_FRACTION_BY_DURATION_S = {300: 0.95, 1200: 0.8}


@dataclass(frozen=True)
class LateEffort:
    duration_s: int
    best_watts: float
    fatigued_watts: float


@dataclass(frozen=True)
class Durability:
    score: int
    efforts: list[LateEffort]


def compute_durability(
    bests: BestPowers, fatigued_bests: BestPowers, ftp_w: float | None
) -> Durability | None:
    """Return None without a hard late effort, or without an FTP to recognise one by."""
    efforts = [
        LateEffort(duration_s, bests[duration_s], fatigued_bests[duration_s])
        for duration_s, fraction in HARD_FRACTION_BY_DURATION_S.items()
        if ftp_w and fatigued_bests[duration_s] >= fraction * ftp_w
    ]
    if not efforts:
        return None
    retained_fraction = fmean(effort.fatigued_watts / effort.best_watts for effort in efforts)
    return Durability(round(100 * retained_fraction), efforts)
