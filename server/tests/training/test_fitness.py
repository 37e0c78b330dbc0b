from datetime import date

from pytest import approx

from leadout.training.fitness import (
    FitnessDay,
    compute_next_day,
    estimate_fitness,
    project_fitness,
)
from leadout.training.thresholds import TargetMode

START_DATE = date(2027, 1, 1)


def test_seven_days_of_load_100_from_zero():
    load_by_date = {date(2027, 1, day): 100 for day in range(2, 9)}

    last_day = project_fitness(FitnessDay(START_DATE, 0, 0), load_by_date, date(2027, 1, 8))[-1]

    assert (last_day.fitness, last_day.fatigue) == approx((15.35, 63.21), abs=0.005)


def test_form_uses_the_previous_day():
    assert compute_next_day(FitnessDay(START_DATE, fitness=50, fatigue=60), load=300).form == -10


def test_seven_weekly_hours_with_power_estimate_fitness_50():
    assert estimate_fitness(recent_weekly_hours=7, target_mode=TargetMode.POWER) == 50
