"""A rider's thresholds and the target mode that they imply."""

from dataclasses import dataclass
from enum import StrEnum

# FTP is this percentage of the best power over FTP_TEST_DURATION_S.
FTP_PERCENT_OF_TEST_POWER = 95
FTP_TEST_DURATION_S = 1200
TYPICAL_WEIGHT_KG = 75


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
