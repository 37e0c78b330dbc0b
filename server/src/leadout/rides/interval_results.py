"""Planned against actual, for each work step of a ride's workout."""

from collections.abc import Sequence
from itertools import accumulate

from leadout.rides.schemas.analysis import IntervalOutcome, IntervalResult
from leadout.training.interval_alignment import PlannedInterval, align_intervals
from leadout.training.ride_metrics import ScoredChannel
from leadout.training.ride_streams import drop_missing
from leadout.training.workouts.steps import Step, StepRole

# The accuracy of a power meter.
TARGET_TOLERANCE = 0.02
MIN_RIDDEN_FRACTION = 0.5


def compare_intervals(channel: ScoredChannel, steps: Sequence[Step]) -> list[IntervalResult]:
    """Leave out the steps that channel cannot judge, such as a sprint by heart rate."""
    end_times_s = accumulate(step.duration_s for step in steps)
    work_steps = [
        (step, end_s - step.duration_s)
        for step, end_s in zip(steps, end_times_s, strict=True)
        if step.role is StepRole.WORK and step.get_target(channel.mode).kind is channel.mode
    ]
    intervals = [
        PlannedInterval(
            start_s,
            step.duration_s,
            target=step.effort.get_midpoint(channel.mode) * channel.threshold / 100,
        )
        for step, start_s in work_steps
    ]
    start_indexes = align_intervals(channel.values, intervals)
    return [
        _build_result(channel, step, start_index)
        for (step, _), start_index in zip(work_steps, start_indexes, strict=True)
    ]


def _build_result(channel: ScoredChannel, step: Step, start_index: int) -> IntervalResult:
    values = drop_missing(channel.values[start_index : start_index + step.duration_s])
    is_ridden = len(values) >= step.duration_s * MIN_RIDDEN_FRACTION
    actual = round(values.mean()) if is_ridden else None
    low, high = (
        round(percent * channel.threshold / 100) for percent in step.effort.get_range(channel.mode)
    )
    return IntervalResult(
        label=step.label,
        duration_s=step.duration_s,
        zone_index=step.zone_index,
        target_low=low,
        target_high=high,
        actual=actual,
        outcome=_classify_outcome(actual, low, high),
    )


def _classify_outcome(actual: int | None, low: int, high: int) -> IntervalOutcome:
    if actual is None:
        return "not_ridden"
    if actual < low * (1 - TARGET_TOLERANCE):
        return "below"
    return "above" if actual > high * (1 + TARGET_TOLERANCE) else "on_target"
