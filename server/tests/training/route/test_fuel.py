import pytest

from leadout.training.route.fuel import plan_fuel


@pytest.mark.parametrize(("minutes", "expected_g"), [(45, 0), (90, 30), (150, 60), (300, 90)])
def test_carbohydrate_per_hour_rises_with_duration(minutes, expected_g):
    assert plan_fuel(minutes * 60, weighted_power_w=200).carbohydrate_g_per_hour == expected_g


@pytest.mark.parametrize(("power_w", "expected_ml"), [(60, 400), (190, 600), (400, 800)])
def test_fluid_per_hour_rises_with_power_from_400_to_800_ml(power_w, expected_ml):
    assert plan_fuel(7200, power_w).fluid_ml_per_hour == expected_ml
