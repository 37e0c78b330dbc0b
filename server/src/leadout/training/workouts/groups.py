"""Summarises steps as the rows of Workout Detail, such as "5 × 4 min hard"."""

from collections import defaultdict
from collections.abc import Hashable, Sequence
from dataclasses import dataclass

from leadout.training.durations import format_duration
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.steps import Step, StepRole, Target, sum_durations


@dataclass(frozen=True)
class StepGroup:
    title: str
    detail: str
    steps: tuple[Step, ...]

    @property
    def role(self) -> StepRole:
        return self.steps[0].role

    @property
    def zone_index(self) -> int:
        return self.steps[len(self.steps) // 2].zone_index

    def get_target(self, mode: TargetMode) -> Target:
        """Return the range that spans every step, in the target kind of the longest."""
        kind = max(self.steps, key=lambda step: step.duration_s).get_target(mode).kind
        lows, highs = zip(*(step.effort.get_range(kind) for step in self.steps), strict=True)
        return Target(kind, min(lows), max(highs))


def group_steps(steps: Sequence[Step]) -> list[StepGroup]:
    """Return one group for each distinct step, in order of first appearance."""
    steps_by_key: dict[Hashable, list[Step]] = defaultdict(list)
    for step in steps:
        steps_by_key[_get_group_key(step)].append(step)
    return [_build_group(members) for members in steps_by_key.values()]


def _get_group_key(step: Step) -> Hashable:
    if step.role in (StepRole.WARMUP, StepRole.COOLDOWN):
        return step.role
    return (step.label, step.cue, step.duration_s)


def _build_group(steps: list[Step]) -> StepGroup:
    first = steps[0]
    if first.role in (StepRole.WARMUP, StepRole.COOLDOWN):
        total = format_duration(sum_durations(steps))
        return StepGroup(
            first.label, f"{total}, building" if len(steps) > 1 else total, tuple(steps)
        )
    title = f"{format_duration(first.duration_s)} {first.label.lower()}"
    if first.role is StepRole.RECOVERY and first.repeat_index is None:
        title = f"{title} between"
    elif len(steps) > 1:
        title = f"{len(steps)} × {title}"
    detail = f"{first.cadence_low}–{first.cadence_high} rpm" if first.cadence_rpm else first.cue
    return StepGroup(title, detail, tuple(steps))
