import numpy as np
from pytest import approx

from leadout.training.route.power_speed import Resistance, compute_power, compute_speed


def test_martins_worked_example_needs_213_w():
    power_w = compute_power(
        Resistance(mass_kg=90, drag_area_m2=0.2565, rolling_coefficient=0.0032),
        speed_mps=471.8 / 56.42,
        gradient=0.003,
        air_density=1.2234,
        headwind_mps=2.546,
        acceleration_mps2=(8.45 - 8.28) / 56.42,
    )

    assert power_w == approx(213, abs=0.5)


def test_speeds_at_200_w_match_gribbles_table():
    resistance = Resistance(mass_kg=85, drag_area_m2=0.4, rolling_coefficient=0.004)

    speeds_mps = compute_speed(resistance, 200, np.array([0, 0.04, 0.08]), air_density=1.275)

    # The table has no spoke or bearing losses, and a 98% efficient drivetrain.
    assert speeds_mps * 3.6 == approx([31.27, 16.74, 9.84], rel=0.01)
