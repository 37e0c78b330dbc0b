"""Simulates believable 1 Hz recordings: terrain, power, a lagging heart rate and cadence."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime

import numpy as np
from numpy.random import Generator

from leadout.rides.activity import Activity
from leadout.training.ride_streams import Series
from leadout.training.workouts.steps import NATURAL_RPM, Step

# The fraction of FTP that a rider holds for each duration, in seconds, when going all out.
SHORT_EFFORTS = {8: 3.9, 15: 3.3, 30: 2.6, 60: 1.98, 120: 1.55}
LONG_EFFORTS = {180: 1.4, 300: 1.25, 420: 1.18, 720: 1.11, 1200: 1.05}
LATE_EFFORT_START_S = 8000
HR_TIME_CONSTANT_S = 40


@dataclass(frozen=True)
class RideSimulator:
    generator: Generator
    ftp_w: float
    thr_hr: int
    has_power_meter: bool

    def simulate_workout(self, start_at: datetime, steps: Sequence[Step]) -> Activity:
        durations_s = [step.duration_s for step in steps]
        effort = np.repeat([step.height for step in steps], durations_s)
        cadences = [np.mean(step.cadence_rpm or NATURAL_RPM) for step in steps]
        effort *= 1 + 0.025 * self._generate_noise(len(effort), period_s=6)
        activity = self._record_effort(start_at, effort, np.repeat(cadences, durations_s))
        return replace(activity, is_indoor=True)

    def simulate_road_ride(
        self, start_at: datetime, duration_s: int, intensity: float, *, has_attack: bool = False
    ) -> Activity:
        gradient = 0.022 * self._generate_noise(duration_s, period_s=420)
        effort = intensity + 4.5 * gradient + 0.07 * self._generate_noise(duration_s, period_s=12)
        effort = np.where(gradient < -0.035, 0, effort.clip(0, 1.02))
        if has_attack:
            self._add_attacks(effort)
        speed_mps = (8.4 + 3 * (effort - intensity) - 75 * gradient).clip(3, 16)
        climb_m = gradient * speed_mps
        season = -np.cos(2 * np.pi * (start_at.timetuple().tm_yday - 20) / 365)
        return replace(
            self._record_effort(start_at, effort, 88 - 220 * gradient),
            distance_m=np.cumsum(speed_mps),
            altitude_m=(420 + np.cumsum(climb_m - climb_m.mean())).round(1),
            temperature_c=np.full(duration_s, round(13 + 10 * season)),
        )

    def _add_attacks(self, effort: Series) -> None:
        self._add_maximal_effort(effort, LONG_EFFORTS, start_s=900, power_scale=1)
        self._add_maximal_effort(effort, SHORT_EFFORTS, start_s=3000, power_scale=1)
        if len(effort) > LATE_EFFORT_START_S + max(LONG_EFFORTS):
            self._add_maximal_effort(effort, LONG_EFFORTS, LATE_EFFORT_START_S, power_scale=0.89)
        effort *= 1 + 0.03 * self._generate_noise(len(effort), period_s=4)

    def _add_maximal_effort(
        self, effort: Series, choices: dict[int, float], start_s: int, power_scale: float
    ) -> None:
        duration_s = int(self.generator.choice(list(choices)))
        mean_effort = choices[duration_s] * power_scale * self.generator.uniform(0.92, 1)
        effort[start_s - 240 : start_s + duration_s + 360] = 0.5
        effort[start_s : start_s + duration_s] = mean_effort * np.linspace(1.04, 0.96, duration_s)

    def _record_effort(self, start_at: datetime, effort: Series, cadence: Series) -> Activity:
        """effort is power as a fraction of FTP."""
        sample_count = len(effort)
        time_s = np.arange(sample_count, dtype=float)
        lag = np.exp(-np.arange(5 * HR_TIME_CONSTANT_S) / HR_TIME_CONSTANT_S)
        lagged_effort = np.convolve(effort, lag / lag.sum())[:sample_count]
        hr_fraction = (0.38 + 0.6 * lagged_effort + time_s / 400_000).clip(0.55, 1.1)
        cadence = cadence + 1.5 * self._generate_noise(sample_count, period_s=8)
        return Activity(
            start_at=start_at,
            time_s=time_s,
            power_w=(effort * self.ftp_w).round() if self.has_power_meter else (),
            heart_rate=(hr_fraction * self.thr_hr).round(),
            cadence=np.where(effort > 0, cadence.round(), 0),
        )

    def _generate_noise(self, sample_count: int, period_s: int) -> Series:
        """Return standard normal values, interpolated between points period_s apart."""
        points = self.generator.standard_normal(sample_count // period_s + 2)
        return np.interp(np.arange(sample_count) / period_s, np.arange(len(points)), points)
