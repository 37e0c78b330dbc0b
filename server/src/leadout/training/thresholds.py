"""A rider's thresholds and the target mode that they imply."""

from dataclasses import dataclass
from enum import StrEnum

import numpy as np

# FTP is this percentage of the best power over FTP_TEST_DURATION_S.
FTP_PERCENT_OF_TEST_POWER = 95
FTP_TEST_DURATION_S = 1200
TYPICAL_WEIGHT_KG = 75
TYPICAL_FTP_WEEKLY_HOURS = (2, 6, 12)
TYPICAL_FTP_W_PER_KG = (2.1, 2.7, 3.4)


class TargetMode(StrEnum):
    """The quantity that a workout prescribes, or that a Load was computed from."""

    POWER = "power"
    HR = "hr"
    RPE = "rpe"


@dataclass(frozen=True)
class Thresholds:
    ftp_w: float | None = None
    thr_hr: int | None = None
    weight_kg: float | None = None


def list_target_modes(thresholds: Thresholds) -> list[TargetMode]:
    """Return the modes that thresholds support, most precise first."""
    modes = []
    if thresholds.ftp_w is not None:
        modes.append(TargetMode.POWER)
    if thresholds.thr_hr is not None:
        modes.append(TargetMode.HR)
    return [*modes, TargetMode.RPE]


def select_target_mode(thresholds: Thresholds, preferred: TargetMode | None) -> TargetMode:
    """Return preferred if thresholds support it, else the most precise mode that they support."""
    modes = list_target_modes(thresholds)
    return preferred if preferred is not None and preferred in modes else modes[0]


def estimate_ftp(thresholds: Thresholds, weekly_hours: float) -> float:
    """Return the FTP, or without one, a typical value for the weight and weekly_hours."""
    w_per_kg = float(np.interp(weekly_hours, TYPICAL_FTP_WEEKLY_HOURS, TYPICAL_FTP_W_PER_KG))
    return thresholds.ftp_w or round((thresholds.weight_kg or TYPICAL_WEIGHT_KG) * w_per_kg)
