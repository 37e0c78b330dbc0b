"""Decides which workout, if any, a ride completes."""

import math
from collections.abc import Iterable

from leadout.training.planner.state import RideSummary, ScheduledWorkout, WorkoutStatus
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import ThresholdTestKind

MIN_DURATION_RATIO = 0.6
MIN_ATTEMPT_DURATION_RATIO = 0.25
# The shortest ramp from which the player computes an FTP. The rider can skip the other steps.
MIN_RAMP_ATTEMPT_S = 180
MIN_RAMP_TEST_S = 900
MIN_RAMP_INTENSITY_RATIO = 0.8
# The least intensity, relative to a hard workout's, that counts as an attempt at it. Heart rate
# varies less between easy and hard rides than power does, and ratings vary more.
MIN_INTENSITY_RATIOS = {TargetMode.POWER: 0.85, TargetMode.HR: 0.92, TargetMode.RPE: 0.65}


def match_ride(ride: RideSummary, workouts: Iterable[ScheduledWorkout]) -> ScheduledWorkout | None:
    """Return the open workout of the ride's date that is nearest in duration and intensity.

    A longer or harder ride still completes the workout. Auto-ease deals with the excess.
    """
    matches = [workout for workout in workouts if _is_match(ride, workout)]
    return min(
        matches,
        key=lambda workout: (
            abs(ride.duration_s / workout.duration_s - 1)
            + abs(_compute_intensity_ratio(ride, workout) - 1)
        ),
        default=None,
    )


def is_false_start(ride: RideSummary, workout: ScheduledWorkout) -> bool:
    """Return whether a ride in the player ended too soon to count as an attempt at its workout."""
    if workout.content.test_kind is ThresholdTestKind.RAMP:
        return ride.duration_s < MIN_RAMP_ATTEMPT_S
    return ride.duration_s < workout.duration_s * MIN_ATTEMPT_DURATION_RATIO


def _is_match(ride: RideSummary, workout: ScheduledWorkout) -> bool:
    is_open = workout.is_pending or workout.status == WorkoutStatus.MISSED
    if not (is_open and workout.is_ride and workout.date == ride.date):
        return False
    if workout.content.test_kind is ThresholdTestKind.RAMP:
        # The ramp ends when the rider fails, well before its last step.
        return (
            ride.duration_s >= MIN_RAMP_TEST_S
            and _compute_intensity_ratio(ride, workout) >= MIN_RAMP_INTENSITY_RATIO
        )
    if ride.duration_s < workout.duration_s * MIN_DURATION_RATIO:
        return False
    if not workout.is_hard or ride.load_source is None:
        return True
    return _compute_intensity_ratio(ride, workout) >= MIN_INTENSITY_RATIOS[ride.load_source]


def _compute_intensity_ratio(ride: RideSummary, workout: ScheduledWorkout) -> float:
    """In all three formulas, Load per second is proportional to intensity squared."""
    if ride.load_source is None:
        return 1
    planned_rate = workout.content.get_load(ride.load_source) / workout.duration_s
    return math.sqrt(ride.load / ride.duration_s / planned_rate)
