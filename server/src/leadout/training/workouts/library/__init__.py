"""Every ride structure. Stored workouts refer to the keys, so a key is never removed."""

from leadout.training.workouts.library.anaerobic import ANAEROBIC_STRUCTURES
from leadout.training.workouts.library.endurance import ENDURANCE_STRUCTURES
from leadout.training.workouts.library.recovery import RECOVERY_STRUCTURES
from leadout.training.workouts.library.sweetspot import SWEETSPOT_STRUCTURES
from leadout.training.workouts.library.threshold import THRESHOLD_STRUCTURES
from leadout.training.workouts.library.vo2 import VO2_STRUCTURES
from leadout.training.workouts.structure import WorkoutType

# The first structure of each type is its plainest, and has the type's value as its key.
STRUCTURES = {
    structure.key: structure
    for structure in (
        *RECOVERY_STRUCTURES,
        *ENDURANCE_STRUCTURES,
        *SWEETSPOT_STRUCTURES,
        *THRESHOLD_STRUCTURES,
        *VO2_STRUCTURES,
        *ANAEROBIC_STRUCTURES,
    )
}
OPENERS_KEY = "openers"
TEMPO_KEYS = ("tempo", "tempo_torque")
LONG_RIDE_KEYS = ("long_ride", "long_climbs", "long_progressive")


def list_structure_keys(workout_type: WorkoutType) -> list[str]:
    """Return the general-purpose structures of workout_type: no openers, tempo or long rides."""
    return [
        key
        for key, structure in STRUCTURES.items()
        if structure.type is workout_type and key not in (OPENERS_KEY, *TEMPO_KEYS, *LONG_RIDE_KEYS)
    ]
