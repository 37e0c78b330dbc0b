"""Recovery rides."""

from leadout.training.workouts.steps import EASY, FAST_RPM, NATURAL_RPM
from leadout.training.workouts.structure import Segment, Structure, WorkoutType

RECOVERY_STRUCTURES = (
    Structure(
        key="recovery",
        type=WorkoutType.RECOVERY,
        title="Recovery Spin",
        purpose="Moves blood through tired legs without adding fatigue.",
    ),
    Structure(
        key="recovery_cadence",
        type=WorkoutType.RECOVERY,
        title="Leg Loosener",
        purpose="Short spells of quick, light pedalling ease stiff legs.",
        segments=(Segment(EASY, "Spin quickly with no pressure on the pedals", FAST_RPM),),
        interval_minutes=(1, 2),
        rest_s=180,
    ),
    Structure(
        key="recovery_form",
        type=WorkoutType.RECOVERY,
        title="Smooth Circles",
        purpose="Uses an easy day to practise a quiet, even pedal stroke.",
        segments=(Segment(EASY, "Relax your shoulders and pedal in circles", NATURAL_RPM),),
        interval_minutes=(3, 4, 5),
        max_repeat_count=3,
    ),
)
