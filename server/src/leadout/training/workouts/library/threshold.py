"""Threshold workouts."""

from leadout.training.workouts.steps import (
    NATURAL_RPM,
    OVER,
    SEATED_RPM,
    SHORT_VO2,
    SWEET_SPOT,
    THRESHOLD,
    UNDER,
)
from leadout.training.workouts.structure import Segment, Structure, WorkoutType

THRESHOLD_STRUCTURES = (
    Structure(
        key="threshold",
        type=WorkoutType.THRESHOLD,
        title="Threshold",
        purpose="Extends how long you can hold your one-hour pace.",
        segments=(Segment(THRESHOLD, "Hard but even, right to the end", NATURAL_RPM),),
        interval_minutes=(4, 6, 8, 10, 12, 15, 20),
        max_repeat_count=3,
    ),
    Structure(
        key="threshold_over_under",
        type=WorkoutType.THRESHOLD,
        title="Over-Unders",
        purpose="Trains you to recover from a surge while still riding hard.",
        segments=(
            Segment(UNDER, "Just under your limit, control your breathing", weight=2),
            Segment(OVER, "Push just over your limit"),
        ),
        interval_minutes=(6, 9, 12, 15),
        max_repeat_count=4,
        rest_s=300,
        cycle_s=180,
    ),
    Structure(
        key="threshold_cruise",
        type=WorkoutType.THRESHOLD,
        title="Cruise Intervals",
        purpose="Short rests let you collect time at threshold with good form.",
        segments=(Segment(THRESHOLD, "Straight up to pace, and hold it", NATURAL_RPM),),
        interval_minutes=(4, 5, 6, 7, 8),
        max_repeat_count=7,
        rest_s=120,
    ),
    Structure(
        key="threshold_hard_start",
        type=WorkoutType.THRESHOLD,
        title="Breakaways",
        purpose="Rehearses attacking to get a gap, then holding it.",
        segments=(
            Segment(SHORT_VO2, "Attack to get the gap"),
            Segment(UNDER, "Settle, and keep the gap", weight=11),
        ),
        interval_minutes=(6, 8, 10, 12),
        rest_s=300,
        work_scale=0.9,
    ),
    Structure(
        key="threshold_time_trial",
        type=WorkoutType.THRESHOLD,
        title="Time Trial Pace",
        purpose="Practises even pacing in your race position.",
        segments=(Segment(THRESHOLD, "Race position, head still, even pace", NATURAL_RPM),),
        interval_minutes=(8, 10, 12, 15, 18, 20, 25, 30),
        max_repeat_count=2,
        rest_s=360,
    ),
    Structure(
        key="threshold_build",
        type=WorkoutType.THRESHOLD,
        title="Negative Splits",
        purpose="Teaches you to finish an effort faster than you began it.",
        segments=(
            Segment(SWEET_SPOT, "Hold back for now"),
            Segment(THRESHOLD, "Up to your one-hour pace"),
            Segment(OVER, "Finish faster than you started"),
        ),
        interval_minutes=(6, 9, 12, 15),
        max_repeat_count=4,
    ),
    Structure(
        key="threshold_climb",
        type=WorkoutType.THRESHOLD,
        title="Summit Finishes",
        purpose="Rehearses a hard climb with a kick for the top.",
        segments=(
            Segment(THRESHOLD, "Climb seated at your limit", SEATED_RPM, weight=11),
            Segment(SHORT_VO2, "Stand up and kick for the top"),
        ),
        interval_minutes=(6, 8, 10, 12),
        rest_s=300,
        work_scale=0.9,
    ),
)
