"""Fits a structure's intervals to a level and a duration, and lays out the steps."""

from dataclasses import dataclass
from functools import cache, cached_property

from leadout.training.durations import SECONDS_PER_MINUTE
from leadout.training.workouts.steps import (
    EASY,
    LIGHT,
    REST,
    STEADY,
    TEMPO,
    Step,
    StepRole,
    sum_durations,
)
from leadout.training.workouts.structure import (
    HARD_TYPES,
    MAX_LEVEL,
    MIN_LEVEL,
    Structure,
    WorkoutType,
)

# Total interval minutes at MIN_LEVEL and at MAX_LEVEL.
WORK_MINUTES = {
    WorkoutType.SWEETSPOT: (24, 90),
    WorkoutType.THRESHOLD: (18, 60),
    WorkoutType.VO2: (10, 25),
    WorkoutType.ANAEROBIC: (3, 9),
}
EASY_RIDE_WORK_FRACTION = 0.3
# Sets within this fraction of the most interval time count as equal, and the best shape wins.
WORK_TOLERANCE = 0.9
PREFERRED_REPEAT_FRACTION = 0.85
MIN_STEADY_S = 600
WARMUP_EXTENSION_S = 300


@dataclass(frozen=True)
class IntervalSet:
    repeat_count: int
    interval_s: int

    @cached_property
    def work_s(self) -> int:
        return self.repeat_count * self.interval_s


def choose_interval_set(structure: Structure, level: int, duration_s: int) -> IntervalSet | None:
    """Return the set nearest the level's interval time that fits duration_s, if any fits."""
    main_s = duration_s - sum(_compute_warmup_and_cooldown(structure, duration_s))
    # An easy ride also has steady riding before its first interval and after its last.
    extra_rest_count = -1 if structure.type in HARD_TYPES else 0
    fitting = [
        option
        for option in _list_interval_sets(structure.interval_minutes, structure.max_repeat_count)
        if option.work_s + (option.repeat_count + extra_rest_count) * structure.rest_s <= main_s
    ]
    if not fitting:
        return None
    target_s = _compute_work_target(structure, level, duration_s)
    totals = [option.work_s for option in fitting]
    best_s = max((total for total in totals if total <= target_s), default=min(totals))
    preferred_count = structure.max_repeat_count * PREFERRED_REPEAT_FRACTION
    return min(
        (option for option in fitting if best_s * WORK_TOLERANCE <= option.work_s <= best_s),
        key=lambda option: (abs(option.repeat_count - preferred_count), -option.work_s),
    )


def build_steps(structure: Structure, intervals: IntervalSet | None, duration_s: int) -> list[Step]:
    """Return steps that last exactly duration_s."""
    if intervals and structure.type in HARD_TYPES:
        return _build_hard_steps(structure, intervals, duration_s)
    return _build_easy_steps(structure, intervals, duration_s)


def build_warmup(duration_s: int) -> list[Step]:
    """Return a warm-up for hard work, in three rising steps."""
    tempo_s = max(SECONDS_PER_MINUTE, _floor_to_minute(duration_s / 4))
    steady_s = max(SECONDS_PER_MINUTE, _floor_to_minute(duration_s / 3))
    return [
        Step(duration_s - steady_s - tempo_s, EASY, StepRole.WARMUP, "Start gently"),
        Step(steady_s, STEADY, StepRole.WARMUP, "Build to a steady pace"),
        Step(tempo_s, TEMPO, StepRole.WARMUP, "Lift the pace, ready for the work"),
    ]


def build_cooldown(duration_s: int) -> Step:
    return Step(duration_s, EASY, StepRole.COOLDOWN, "Spin easily and let your breathing settle")


@cache
def _list_interval_sets(
    interval_minutes: tuple[float, ...], max_repeat_count: int
) -> tuple[IntervalSet, ...]:
    return tuple(
        IntervalSet(count, round(minutes * SECONDS_PER_MINUTE))
        for minutes in interval_minutes
        for count in range(1, max_repeat_count + 1)
    )


def _floor_to_minute(duration_s: float) -> int:
    return int(duration_s // SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE


def _compute_warmup_and_cooldown(structure: Structure, duration_s: int) -> tuple[int, int]:
    """Return the minimum seconds of each: 3 to 12 minutes, and 2 to 5 minutes."""
    warmup_fraction = 0.2 if structure.type in HARD_TYPES else 0.12
    warmup_s = min(max(_floor_to_minute(duration_s * warmup_fraction), 180), 720)
    cooldown_s = min(max(_floor_to_minute(duration_s * 0.08), 120), 300)
    return warmup_s, cooldown_s


def _compute_work_target(structure: Structure, level: int, duration_s: int) -> float:
    if structure.type not in HARD_TYPES:
        return duration_s * EASY_RIDE_WORK_FRACTION * structure.work_scale
    first, last = WORK_MINUTES[structure.type]
    minutes = first + (last - first) * (level - MIN_LEVEL) / (MAX_LEVEL - MIN_LEVEL)
    return minutes * SECONDS_PER_MINUTE * structure.work_scale


def _build_interval(structure: Structure, intervals: IntervalSet, repeat_index: int) -> list[Step]:
    cycle_s = structure.cycle_s or intervals.interval_s
    total_weight = sum(segment.weight for segment in structure.segments)
    cycle = [
        Step(
            duration_s=cycle_s * segment.weight // total_weight,
            effort=segment.effort,
            role=StepRole.RECOVERY if segment.effort is REST else StepRole.WORK,
            cue=segment.cue,
            cadence_rpm=segment.cadence_rpm,
            repeat_index=repeat_index,
            repeat_count=intervals.repeat_count,
        )
        for segment in structure.segments
    ]
    return cycle * (intervals.interval_s // cycle_s)


def _build_hard_steps(structure: Structure, intervals: IntervalSet, duration_s: int) -> list[Step]:
    """Put the intervals first, on fresh legs. Spare time becomes steady riding after them."""
    main = _build_interval(structure, intervals, 1)
    for repeat_index in range(2, intervals.repeat_count + 1):
        main.append(Step(structure.rest_s, REST, StepRole.RECOVERY, "Spin lightly"))
        main += _build_interval(structure, intervals, repeat_index)
    warmup_s, cooldown_s = _compute_warmup_and_cooldown(structure, duration_s)
    spare_s = duration_s - warmup_s - cooldown_s - sum_durations(main)
    extension_s = min(_floor_to_minute(spare_s / 2), WARMUP_EXTENSION_S)
    steady_s = _floor_to_minute(spare_s - extension_s)
    if steady_s >= MIN_STEADY_S:
        main.append(Step(steady_s, STEADY, StepRole.WORK, "The hard work is done, ride steadily"))
    steps = [*build_warmup(warmup_s + extension_s), *main]
    return [*steps, build_cooldown(duration_s - sum_durations(steps))]


def _build_easy_steps(
    structure: Structure, intervals: IntervalSet | None, duration_s: int
) -> list[Step]:
    """Spread the intervals evenly through the ride."""
    if structure.type is WorkoutType.RECOVERY:
        warmup_effort, effort, cue = EASY, EASY, "Keep it so easy that it feels like cheating"
    else:
        warmup_effort, effort, cue = LIGHT, STEADY, "Ride at a pace where you can chat"
    intervals = intervals or IntervalSet(repeat_count=0, interval_s=0)
    warmup_s, cooldown_s = _compute_warmup_and_cooldown(structure, duration_s)
    steady_s = duration_s - warmup_s - cooldown_s - intervals.work_s
    steady = Step(
        _floor_to_minute(steady_s / (intervals.repeat_count + 1)), effort, StepRole.WORK, cue
    )
    main = [steady]
    for repeat_index in range(1, intervals.repeat_count + 1):
        main += [*_build_interval(structure, intervals, repeat_index), steady]
    warmup_s = duration_s - cooldown_s - sum_durations(main)
    warmup = Step(warmup_s, warmup_effort, StepRole.WARMUP, "Start gently")
    return [warmup, *main, build_cooldown(cooldown_s)]
