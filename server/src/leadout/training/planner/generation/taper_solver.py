"""Solves a taper's daily Loads backward from race-morning Form.

Fitness and Fatigue are linear in daily Load. The solver tilts a coach's taper shape earlier or
later, shifts it to each allowed total, rounds each day to a ride that exists, and scores the grid.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from leadout.training.fitness import FATIGUE_WEIGHT, FITNESS_WEIGHT, FitnessDay

MIN_FORM_FRACTION = 0.1
MAX_FORM = 25
# Where it can, the solver avoids each end of the Form range by the smaller of these margins.
FORM_MARGIN_FRACTION = 0.3
FORM_MARGIN_PER_FITNESS = 0.015
# At a target of 60% of the reference Load, these allow 55 to 65%, and just inside 50 to 70%.
PREFERRED_LOAD_ERROR = 0.08
MAX_LOAD_ERROR = 0.16
LOAD_ERRORS = np.linspace(-MAX_LOAD_ERROR, MAX_LOAD_ERROR, 17)
# Cubing makes the grid finest near the coach's shape.
TILTS = np.linspace(-3, 3, 151) ** 3
MAX_SHIFT = 50.0
BISECTION_COUNT = 16
# Each penalty outweighs everything below it.
LOAD_PENALTY = 10_000
FORM_PENALTY = 1000
MARGIN_PENALTY = 10
PREFERENCE_PENALTY = 0.3

Values = NDArray[np.float64]


@dataclass(frozen=True)
class TaperDay:
    """loads holds the Load of each ride that the day can take."""

    days_before: int
    ideal_load: float
    loads: Sequence[float]


def solve_taper(days: Sequence[TaperDay], target_load: float, rested: FitnessDay) -> list[int]:
    """Return the index of each day's Load. rested is race morning if days had no Load."""
    ideal = np.array([day.ideal_load for day in days])
    ideal *= target_load / max(ideal.sum(), 1)
    scale = max(target_load / len(days), 1)
    decay_days = np.array([day.days_before - 1 for day in days])
    fitness_gains = FITNESS_WEIGHT * (1 - FITNESS_WEIGHT) ** decay_days
    form_costs = FATIGUE_WEIGHT * (1 - FATIGUE_WEIGHT) ** decay_days - fitness_gains

    lateness = (form_costs - form_costs.mean()) / max(np.ptp(form_costs), FITNESS_WEIGHT)
    errors, tilts = (axis.reshape(-1, 1) for axis in np.meshgrid(LOAD_ERRORS, TILTS))
    weights = (ideal + scale) / 2
    shapes = ideal + weights * tilts * lateness
    indexes, loads = _round_to_rides(
        days, _shift_to_totals(days, shapes, weights, target_load * (1 + errors))
    )

    costs = (
        (((loads - ideal) / scale) ** 2).mean(axis=1)
        + _score_load(loads.sum(axis=1), target_load)
        + _score_form(rested.form - loads @ form_costs, rested.fitness + loads @ fitness_gains)
    )
    return [int(index) for index in indexes[costs.argmin()]]


def _shift_to_totals(
    days: Sequence[TaperDay], shapes: Values, weights: Values, totals: Values
) -> Values:
    """Add to each row the multiple of weights that gives it its total, within each day's range."""
    min_loads = np.array([min(day.loads) for day in days])
    max_loads = np.array([max(day.loads) for day in days])
    shifts = np.zeros_like(totals)
    for step in MAX_SHIFT / 2 ** np.arange(1, BISECTION_COUNT):
        sums = np.clip(shapes + weights * shifts, min_loads, max_loads).sum(axis=1, keepdims=True)
        shifts += step * np.sign(totals - sums)
    return shapes + weights * shifts


def _round_to_rides(days: Sequence[TaperDay], grid: Values) -> tuple[NDArray[np.intp], Values]:
    """Return the index and the Load of the ride nearest to each cell. Columns are days."""
    options = [np.array(day.loads) for day in days]
    indexes = [
        np.abs(column[:, None] - loads).argmin(axis=1)
        for column, loads in zip(grid.T, options, strict=True)
    ]
    rounded = [loads[index] for loads, index in zip(options, indexes, strict=True)]
    return np.column_stack(indexes), np.column_stack(rounded)


def _score_load(totals: Values, target_load: float) -> Values:
    error: Values = np.abs(totals / max(target_load, 1) - 1)
    limits = [error > MAX_LOAD_ERROR, error > PREFERRED_LOAD_ERROR]
    penalty: Values = np.select(limits, [LOAD_PENALTY, PREFERENCE_PENALTY])
    return error + penalty


def _score_form(form: Values, fitness: Values) -> Values:
    min_form = fitness * MIN_FORM_FRACTION
    margin = np.minimum(
        (MAX_FORM - min_form) * FORM_MARGIN_FRACTION, fitness * FORM_MARGIN_PER_FITNESS
    )
    clearance = np.minimum(form - min_form, MAX_FORM - form)
    distance: Values = np.maximum(-clearance, 0) / MAX_FORM
    penalty: Values = np.select([clearance < 0, clearance < margin], [FORM_PENALTY, MARGIN_PENALTY])
    return distance + penalty
