"""Carbohydrate after Jeukendrup (2014), and fluid within the conventional 0.4 to 0.8 L/h."""

from dataclasses import dataclass

import numpy as np

from leadout.training.durations import SECONDS_PER_HOUR

# Each rate applies to events longer than its hours.
CARBOHYDRATE_G_PER_HOUR_BY_HOURS = {3: 90, 2: 60, 1: 30}
# Sweat rate follows heat production, and so power.
FLUID_POWER_RANGE_W = (100, 280)
FLUID_RANGE_ML_PER_HOUR = (400, 800)
FLUID_STEP_ML = 50


@dataclass(frozen=True)
class Fuel:
    carbohydrate_g_per_hour: int
    fluid_ml_per_hour: int
    total_carbohydrate_g: int
    total_fluid_ml: int


def get_carbohydrate_rate(hours: float) -> int:
    """Return the grams an hour for a ride that lasts hours."""
    rates = CARBOHYDRATE_G_PER_HOUR_BY_HOURS.items()
    return next((grams for min_hours, grams in rates if hours > min_hours), 0)


def plan_fuel(duration_s: int, weighted_power_w: float) -> Fuel:
    hours = duration_s / SECONDS_PER_HOUR
    carbohydrate_g = get_carbohydrate_rate(hours)
    exact_fluid_ml = np.interp(weighted_power_w, FLUID_POWER_RANGE_W, FLUID_RANGE_ML_PER_HOUR)
    fluid_ml = round(exact_fluid_ml / FLUID_STEP_ML) * FLUID_STEP_ML
    return Fuel(
        carbohydrate_g_per_hour=carbohydrate_g,
        fluid_ml_per_hour=fluid_ml,
        total_carbohydrate_g=int(round(carbohydrate_g * hours, -1)),
        total_fluid_ml=int(round(fluid_ml * hours, -2)),
    )
