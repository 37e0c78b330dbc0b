"""The road cycling power model of Martin et al. (1998), in SI units."""

from dataclasses import dataclass

import numpy as np

from leadout.training.ride_streams import Series

GRAVITY_MPS2 = 9.81
SEA_LEVEL_AIR_DENSITY = 1.225
AIR_DENSITY_SCALE_HEIGHT_M = 10_400
DRIVETRAIN_EFFICIENCY = 0.976
SPOKE_DRAG_AREA_M2 = 0.0044
BEARING_FORCE_N = 0.091
BEARING_DAMPING_N_PER_MPS = 0.0087
# The wheels' moment of inertia over their squared radius.
WHEEL_INERTIAL_MASS_KG = 0.14 / 0.311**2

WALKING_SPEED_MPS = 1
MAX_SPEED_MPS = 30
BISECTION_COUNT = 16


@dataclass(frozen=True)
class Resistance:
    """mass_kg includes the bike, and drag_area_m2 is CdA."""

    mass_kg: float
    drag_area_m2: float
    rolling_coefficient: float


def compute_air_density(altitude_m: Series) -> Series:
    return SEA_LEVEL_AIR_DENSITY * np.exp(-altitude_m / AIR_DENSITY_SCALE_HEIGHT_M)


def compute_power(
    resistance: Resistance,
    speed_mps: Series,
    gradient: Series,
    air_density: Series,
    *,
    headwind_mps: float = 0,
    acceleration_mps2: float = 0,
) -> Series:
    """Return the watts at the pedals."""
    drag_area_m2 = resistance.drag_area_m2 + SPOKE_DRAG_AREA_M2
    drag_n = 0.5 * air_density * drag_area_m2 * (speed_mps + headwind_mps) ** 2
    normal_force_n = resistance.mass_kg * GRAVITY_MPS2 / np.sqrt(1 + gradient**2)
    road_n = normal_force_n * (resistance.rolling_coefficient + gradient)
    bearing_n = BEARING_FORCE_N + BEARING_DAMPING_N_PER_MPS * speed_mps
    inertia_n = (resistance.mass_kg + WHEEL_INERTIAL_MASS_KG) * acceleration_mps2
    force_n: Series = drag_n + road_n + bearing_n + inertia_n
    return force_n * speed_mps / DRIVETRAIN_EFFICIENCY


def compute_speed(
    resistance: Resistance, power_w: Series, gradient: Series, air_density: Series
) -> Series:
    """Return the steady speed in still air, by bisection."""
    low_mps = np.full_like(gradient, WALKING_SPEED_MPS)
    high_mps = np.full_like(gradient, MAX_SPEED_MPS)
    for _ in range(BISECTION_COUNT):
        speed_mps = (low_mps + high_mps) / 2
        is_too_fast = compute_power(resistance, speed_mps, gradient, air_density) > power_w
        low_mps = np.where(is_too_fast, low_mps, speed_mps)
        high_mps = np.where(is_too_fast, speed_mps, high_mps)
    return low_mps
