"""Finds the hardest pacing of a route that keeps Intensity sustainable and W′ in reserve."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np

from leadout.training.analytics.w_prime_balance import compute_balances
from leadout.training.durations import SECONDS_PER_HOUR
from leadout.training.load import compute_intensity, compute_weighted_power
from leadout.training.planner.events import RACE_HOURS, RACE_INTENSITIES
from leadout.training.ride_streams import Series
from leadout.training.route.climbs import Climb
from leadout.training.route.conditions import PacedRider
from leadout.training.route.power_speed import compute_air_density, compute_speed
from leadout.training.route.profile import RouteProfile

# The planner's race table, extended to single climbs and to ultra distances.
SUSTAINABLE_HOURS = (5 / 60, 20 / 60, *RACE_HOURS, 12, 24)
SUSTAINABLE_INTENSITIES = (1.1, 1.0, *RACE_INTENSITIES, 0.6, 0.55)
MIN_W_PRIME_FRACTION = 0.25

# Extra power saves the most time where speed is low, and costs the least where a climb is short.
CLIMB_DURATIONS_S = (120, 600, 3600)
CLIMB_POWER_RATIOS = (1.35, 1.27, 1.2)
# From the start to the finish, so that the first climb is not the hardest.
PROGRESS_RATIOS = (0.93, 1.07)
COASTING_GRADIENT = -0.05
FULL_POWER_GRADIENT = -0.01

TARGET_STEP_W = 5
BASE_FRACTION_RANGE = (0.3, 1.1)
REFERENCE_FRACTION = 0.8
BISECTION_COUNT = 9


@dataclass(frozen=True)
class PacedClimb:
    climb: Climb
    power_w: int
    duration_s: int


@dataclass(frozen=True)
class Pacing:
    climbs: list[PacedClimb]
    base_power_w: int
    duration_s: int
    weighted_power_w: float
    intensity: float
    min_w_prime_fraction: float

    @property
    def is_sustainable(self) -> bool:
        return (
            self.intensity <= get_sustainable_intensity(self.duration_s)
            and self.min_w_prime_fraction >= MIN_W_PRIME_FRACTION
        )


def get_sustainable_intensity(duration_s: float) -> float:
    hours = duration_s / SECONDS_PER_HOUR
    return float(np.interp(hours, SUSTAINABLE_HOURS, SUSTAINABLE_INTENSITIES))


def plan_pacing(rider: PacedRider, profile: RouteProfile, climbs: Sequence[Climb]) -> Pacing:
    """Bisect on the power between climbs, from which every climb's target follows."""
    simulator = RouteSimulator(rider, profile, climbs)
    low_w, high_w = (fraction * rider.ftp_w for fraction in BASE_FRACTION_RANGE)
    for _ in range(BISECTION_COUNT):
        base_w = (low_w + high_w) / 2
        if simulator.simulate_ride(base_w).is_sustainable:
            low_w = base_w
        else:
            high_w = base_w
    return simulator.simulate_ride(low_w)


class RouteSimulator:
    def __init__(self, rider: PacedRider, profile: RouteProfile, climbs: Sequence[Climb]) -> None:
        self._rider = rider
        self._profile = profile
        self._climbs = climbs
        # A target depends on the climb's duration, so that is estimated once, at a fixed power.
        reference_power_w = np.full_like(profile.gradients, REFERENCE_FRACTION * rider.ftp_w)
        self._reference_durations_s = self._compute_durations(reference_power_w)

    def simulate_ride(self, base_w: float) -> Pacing:
        targets_w = {climb: self._compute_target(climb, base_w) for climb in self._climbs}
        base_power_w = min([_round_target(base_w), *targets_w.values()])
        power_w = np.interp(
            self._profile.gradients, (COASTING_GRADIENT, FULL_POWER_GRADIENT), (0, base_power_w)
        )
        for climb, target_w in targets_w.items():
            power_w[climb.segments] = target_w

        durations_s = self._compute_durations(power_w)
        whole_durations_s = np.diff(np.cumsum(durations_s).astype(int), prepend=0)
        weighted_power_w = compute_weighted_power(np.repeat(power_w, whole_durations_s))
        model = self._rider.power_model
        min_balance_j = float(compute_balances(model, power_w, durations_s).min())
        return Pacing(
            climbs=[
                PacedClimb(climb, target_w, int(whole_durations_s[climb.segments].sum()))
                for climb, target_w in targets_w.items()
            ],
            base_power_w=base_power_w,
            duration_s=int(whole_durations_s.sum()),
            weighted_power_w=weighted_power_w,
            intensity=compute_intensity(weighted_power_w, self._rider.ftp_w),
            min_w_prime_fraction=min_balance_j / model.w_prime_j,
        )

    def _compute_target(self, climb: Climb, base_w: float) -> int:
        duration_s = float(self._reference_durations_s[climb.segments].sum())
        length_ratio = np.interp(duration_s, CLIMB_DURATIONS_S, CLIMB_POWER_RATIOS)
        progress_ratio = np.interp(climb.end_m, (0, self._profile.distance_m), PROGRESS_RATIOS)
        max_power_w = get_sustainable_intensity(duration_s) * self._rider.ftp_w
        return _round_target(min(float(base_w * length_ratio * progress_ratio), max_power_w))

    def _compute_durations(self, power_w: Series) -> Series:
        rider, profile = self._rider, self._profile
        air_density = compute_air_density(profile.altitudes_m[:-1])
        speed_mps = compute_speed(rider.resistance, power_w, profile.gradients, air_density)
        return profile.segment_m / np.minimum(speed_mps, rider.max_speed_mps)


def _round_target(power_w: float) -> int:
    return int(power_w // TARGET_STEP_W) * TARGET_STEP_W
