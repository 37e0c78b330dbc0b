"""Chooses what to ride: the types of each phase, and a rotation of structures and levels."""

from collections import Counter
from collections.abc import Sequence

from leadout.training.planner.events import Discipline
from leadout.training.planner.outline import Phase, WeekOutline
from leadout.training.planner.state import Rider
from leadout.training.workouts import MAX_LEVEL, WorkoutType

SWEETSPOT, THRESHOLD = WorkoutType.SWEETSPOT, WorkoutType.THRESHOLD
VO2, ANAEROBIC = WorkoutType.VO2, WorkoutType.ANAEROBIC

# Each rotation lists successive weeks. A week lists its hard types, the key workout first.
Rotation = tuple[tuple[WorkoutType, WorkoutType, WorkoutType], ...]
BASE_ROTATION: Rotation = (
    (SWEETSPOT, SWEETSPOT, THRESHOLD),
    (SWEETSPOT, THRESHOLD, SWEETSPOT),
    (SWEETSPOT, VO2, SWEETSPOT),
    (SWEETSPOT, THRESHOLD, ANAEROBIC),
)
GENERAL_ROTATION: Rotation = (
    (THRESHOLD, SWEETSPOT, VO2),
    (VO2, SWEETSPOT, THRESHOLD),
    (THRESHOLD, ANAEROBIC, SWEETSPOT),
    (VO2, THRESHOLD, SWEETSPOT),
)
BUILD_ROTATIONS: dict[Discipline, Rotation] = {
    Discipline.ROAD_RACE: (
        (VO2, THRESHOLD, SWEETSPOT),
        (THRESHOLD, ANAEROBIC, SWEETSPOT),
        (VO2, SWEETSPOT, THRESHOLD),
    ),
    Discipline.CRITERIUM: (
        (VO2, ANAEROBIC, SWEETSPOT),
        (ANAEROBIC, THRESHOLD, SWEETSPOT),
        (VO2, THRESHOLD, ANAEROBIC),
    ),
    Discipline.TIME_TRIAL: ((THRESHOLD, SWEETSPOT, VO2), (THRESHOLD, VO2, SWEETSPOT)),
    Discipline.GRAN_FONDO: (
        (THRESHOLD, SWEETSPOT, VO2),
        (SWEETSPOT, VO2, SWEETSPOT),
        (SWEETSPOT, THRESHOLD, SWEETSPOT),
    ),
    Discipline.GRAVEL: ((THRESHOLD, SWEETSPOT, VO2), (VO2, SWEETSPOT, THRESHOLD)),
    Discipline.CLIMB: ((THRESHOLD, VO2, SWEETSPOT), (THRESHOLD, SWEETSPOT, VO2)),
}
PEAK_ROTATIONS: dict[Discipline, Rotation] = {
    Discipline.ROAD_RACE: ((VO2, THRESHOLD, ANAEROBIC), (VO2, ANAEROBIC, THRESHOLD)),
    Discipline.CRITERIUM: ((ANAEROBIC, VO2, THRESHOLD),),
    Discipline.TIME_TRIAL: ((THRESHOLD, THRESHOLD, VO2), (THRESHOLD, VO2, SWEETSPOT)),
    Discipline.GRAN_FONDO: ((SWEETSPOT, THRESHOLD, SWEETSPOT), (THRESHOLD, SWEETSPOT, VO2)),
    Discipline.GRAVEL: ((SWEETSPOT, VO2, THRESHOLD), (THRESHOLD, SWEETSPOT, ANAEROBIC)),
    Discipline.CLIMB: ((THRESHOLD, VO2, SWEETSPOT), (VO2, THRESHOLD, ANAEROBIC)),
}


class WorkoutSelector:
    """Remembers what a season has used, so that structures vary and levels advance."""

    def __init__(self, rider: Rider, first_week_index: int) -> None:
        self._rider = rider
        self._offset = first_week_index
        self._use_counts: Counter[tuple[str, ...]] = Counter()
        self._level_gains: Counter[WorkoutType] = Counter()

    def select_structure(self, keys: Sequence[str]) -> str:
        """Return the next of keys in turn."""
        index = self._offset + self._use_counts[tuple(keys)]
        self._use_counts[tuple(keys)] += 1
        return keys[index % len(keys)]

    def get_level(self, workout_type: WorkoutType) -> int:
        return min(self._rider.get_level(workout_type) + self._level_gains[workout_type], MAX_LEVEL)

    def advance_levels(self, workout_types: set[WorkoutType]) -> None:
        """Assume that the rider completes a week that holds workout_types."""
        self._level_gains.update(workout_types)


def list_hard_types(week: WeekOutline) -> tuple[WorkoutType, ...]:
    if week.phase in (Phase.BASE, Phase.TRANSITION):
        rotation = BASE_ROTATION
    elif week.discipline is None:
        rotation = GENERAL_ROTATION
    else:
        rotation = (BUILD_ROTATIONS if week.phase is Phase.BUILD else PEAK_ROTATIONS)[
            week.discipline
        ]
    return rotation[week.loading_index % len(rotation)]
