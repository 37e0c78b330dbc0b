"""The expected effort of a whole ride, from which its planned Load follows in any mode."""

from dataclasses import dataclass

from leadout.training.load import compute_hr_load, compute_power_load, compute_rpe_load
from leadout.training.thresholds import TargetMode


@dataclass(frozen=True)
class RideEffort:
    intensity: float
    avg_hr_pct: float
    rpe: int

    def compute_load(self, duration_s: int, mode: TargetMode) -> float:
        if mode is TargetMode.POWER:
            load = compute_power_load(duration_s, self.intensity, ftp_w=1)
        elif mode is TargetMode.HR:
            load = compute_hr_load(duration_s, self.avg_hr_pct, threshold_hr=100)
        else:
            load = compute_rpe_load(duration_s, self.rpe)
        return round(load, 1)
