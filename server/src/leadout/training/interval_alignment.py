"""Finds where a ride holds each planned interval.

Outdoors a rider starts late and rests as the road allows, and indoors they can skip a step, so
the planned times are only a first guess. Dynamic programming places the intervals in order,
with the least total deviation from their targets.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from leadout.training.load import compute_rolling_means
from leadout.training.ride_streams import Series

# A cost is a sum of relative deviations: one second at half the target costs 0.5.
SHIFT_COST = 5.0
# Less than a recovery's deviation, so that intervals after an early finish stay unridden.
MISSING_SECOND_COST = 0.25
# Riding above the target is more likely to be the interval than riding as far below it.
OVERSHOOT_WEIGHT = 0.2


@dataclass(frozen=True)
class PlannedInterval:
    """target is in the unit of the ride's values."""

    start_s: int
    duration_s: int
    target: float


def align_intervals(values: Series, intervals: Sequence[PlannedInterval]) -> list[int]:
    """Return each interval's start index in 1 Hz values. An unridden one starts past the end."""
    if not intervals:
        return []
    missing_s = max(intervals[-1].start_s + intervals[-1].duration_s - len(values), 0)
    values = np.pad(values, (0, missing_s), constant_values=np.nan)

    previous = PlannedInterval(start_s=0, duration_s=0, target=0)
    total_costs = np.where(np.arange(len(values)) == 0, 0.0, np.inf)
    predecessor_tables = []
    for interval in intervals:
        arrival_costs, predecessors = _choose_predecessors(total_costs, previous, interval)
        total_costs = arrival_costs + _compute_window_costs(values, interval)
        predecessor_tables.append(predecessors)
        previous = interval

    start_indexes = [int(np.argmin(total_costs))]
    for predecessors in reversed(predecessor_tables[1:]):
        start_indexes.append(int(predecessors[start_indexes[-1]]))
    return start_indexes[::-1]


def _compute_window_costs(values: Series, interval: PlannedInterval) -> Series:
    """Return the cost of starting interval at each index; infinite where it does not fit."""
    errors = values / interval.target - 1
    deviations = np.where(errors > 0, errors * OVERSHOOT_WEIGHT, -errors)
    deviations = np.nan_to_num(deviations, nan=MISSING_SECOND_COST)
    costs = compute_rolling_means(deviations, interval.duration_s) * interval.duration_s
    return np.pad(costs, (0, len(values) - len(costs)), constant_values=np.inf)


def _choose_predecessors(
    previous_costs: Series, previous: PlannedInterval, interval: PlannedInterval
) -> tuple[Series, NDArray[np.int64]]:
    """For each start of interval, return the cheapest start of previous: its cost and index."""
    indexes = np.arange(len(previous_costs))
    is_cheapest_so_far = previous_costs == np.minimum.accumulate(previous_costs)
    cheapest_indexes = np.maximum.accumulate(np.where(is_cheapest_so_far, indexes, 0))

    planned_indexes = indexes - (interval.start_s - previous.start_s)
    planned_costs = np.where(planned_indexes >= 0, previous_costs[planned_indexes], np.inf)
    latest_indexes = indexes - previous.duration_s
    shifted_indexes = cheapest_indexes[latest_indexes]
    shifted_costs = np.where(latest_indexes >= 0, previous_costs[shifted_indexes], np.inf)

    is_shifted = shifted_costs + SHIFT_COST < planned_costs
    return (
        np.where(is_shifted, shifted_costs + SHIFT_COST, planned_costs),
        np.where(is_shifted, shifted_indexes, planned_indexes),
    )
