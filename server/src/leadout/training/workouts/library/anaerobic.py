"""Anaerobic workouts."""

from leadout.training.workouts.steps import (
    ANAEROBIC,
    ATTACK,
    FAST_RPM,
    QUICK_RPM,
    SEATED_RPM,
    SPRINT,
    STEADY,
)
from leadout.training.workouts.structure import Segment, Structure, WorkoutType

ANAEROBIC_STRUCTURES = (
    Structure(
        key="anaerobic",
        type=WorkoutType.ANAEROBIC,
        title="Anaerobic Power",
        purpose="Enlarges the reserve that you spend on attacks and steep ramps.",
        segments=(Segment(ATTACK, "Very hard from the first pedal stroke", FAST_RPM),),
        interval_minutes=(0.5, 0.75, 1),
        max_repeat_count=9,
    ),
    Structure(
        key="anaerobic_corners",
        type=WorkoutType.ANAEROBIC,
        title="Criterium Corners",
        purpose="Rehearses jumping out of corner after corner.",
        segments=(
            Segment(ATTACK, "Jump out of the corner"),
            Segment(STEADY, "Tuck in and follow", weight=3),
        ),
        interval_minutes=(4, 5, 6, 8),
        max_repeat_count=4,
        cycle_s=60,
        work_scale=3.5,
    ),
    Structure(
        key="anaerobic_sprints",
        type=WorkoutType.ANAEROBIC,
        title="Sprints",
        purpose="Sharpens your top speed, with full recovery between efforts.",
        segments=(Segment(SPRINT, "Sprint, all the way through the line", FAST_RPM),),
        interval_minutes=(0.25, 0.5),
        max_repeat_count=8,
        rest_s=270,
        work_scale=0.5,
    ),
    Structure(
        key="anaerobic_bridge",
        type=WorkoutType.ANAEROBIC,
        title="Bridge the Gap",
        purpose="Builds the power to cross to a breakaway alone.",
        segments=(Segment(ANAEROBIC, "Commit, and hold it until you are across", QUICK_RPM),),
        interval_minutes=(1, 1.5, 2),
        max_repeat_count=6,
        rest_s=300,
        work_scale=1.3,
    ),
    Structure(
        key="anaerobic_leadout",
        type=WorkoutType.ANAEROBIC,
        title="Leadouts",
        purpose="Practises sprinting when your legs are already burning.",
        segments=(
            Segment(ANAEROBIC, "Wind it up", QUICK_RPM, weight=3),
            Segment(SPRINT, "Now sprint"),
        ),
        interval_minutes=(1,),
        max_repeat_count=8,
        rest_s=300,
    ),
    Structure(
        key="anaerobic_kickers",
        type=WorkoutType.ANAEROBIC,
        title="Steep Kickers",
        purpose="Builds the punch for short, steep ramps.",
        segments=(Segment(ATTACK, "Out of the saddle and over the top", SEATED_RPM),),
        interval_minutes=(0.5, 0.75),
        max_repeat_count=10,
        rest_s=210,
    ),
)
