"""Expresses a power target as heart rate and RPE, on the scale that workouts use."""

import numpy as np

from leadout.training.thresholds import TargetMode
from leadout.training.workouts.steps import EASY, STEADY, SWEET_SPOT, TEMPO, THRESHOLD, VO2

REFERENCE_EFFORTS = (EASY, STEADY, TEMPO, SWEET_SPOT, THRESHOLD, VO2)


def convert_power_target(ftp_pct: float, mode: TargetMode) -> float:
    """Return ftp_pct as % of threshold HR for TargetMode.HR, or as RPE for TargetMode.RPE."""
    power_pcts = [effort.get_midpoint(TargetMode.POWER) for effort in REFERENCE_EFFORTS]
    mode_values = [effort.get_midpoint(mode) for effort in REFERENCE_EFFORTS]
    return float(np.interp(ftp_pct, power_pcts, mode_values))
