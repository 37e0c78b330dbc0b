"""A workout with its targets in absolute units, which is what every encoder takes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from hashlib import sha256
from uuid import UUID

from leadout.training.thresholds import TargetMode
from leadout.training.workouts import StepRole
from leadout.training.workouts.steps import Range

MAX_REPEAT_LENGTH = 4
TARGET_TEMPLATES = {
    TargetMode.POWER: "{} W",
    TargetMode.HR: "{} bpm",
    TargetMode.RPE: "effort {}/10",
}


@dataclass(frozen=True)
class DeviceStep:
    """target is in watts, bpm or RPE. ftp_fraction is None where the rider sets the pace."""

    duration_s: int
    role: StepRole
    label: str
    cue: str
    target_kind: TargetMode
    target: Range
    ftp_fraction: float | None
    cadence_rpm: Range | None

    @property
    def title(self) -> str:
        """Garmin devices have no effort target, so the title carries it."""
        is_effort = self.target_kind is TargetMode.RPE
        return f"{self.label}, {self.format_target()}" if is_effort else self.label

    def format_target(self) -> str:
        low, high = self.target
        return TARGET_TEMPLATES[self.target_kind].format(low if low == high else f"{low}-{high}")


@dataclass(frozen=True)
class DeviceWorkout:
    id: UUID
    date: date
    time_zone: str
    name: str
    description: str
    steps: tuple[DeviceStep, ...]

    @property
    def duration_s(self) -> int:
        return sum(step.duration_s for step in self.steps)

    def compute_hash(self) -> str:
        return sha256(repr(self).encode()).hexdigest()


@dataclass(frozen=True)
class StepBlock:
    steps: Sequence[DeviceStep]
    repeat_count: int

    @property
    def step_count(self) -> int:
        return len(self.steps) * self.repeat_count


def group_repeats(steps: Sequence[DeviceStep]) -> list[StepBlock]:
    """Fold consecutive repetitions into blocks, because Garmin devices limit the step count."""
    blocks = []
    while steps:
        candidates = (_read_block(steps, length) for length in range(2, MAX_REPEAT_LENGTH + 1))
        block = max(
            (candidate for candidate in candidates if candidate.repeat_count > 1),
            key=lambda candidate: candidate.step_count,
            default=StepBlock(steps[:1], repeat_count=1),
        )
        blocks.append(block)
        steps = steps[block.step_count :]
    return blocks


def _read_block(steps: Sequence[DeviceStep], length: int) -> StepBlock:
    repeat_count = 1
    while steps[repeat_count * length : (repeat_count + 1) * length] == steps[:length]:
        repeat_count += 1
    return StepBlock(steps[:length], repeat_count)
