"""Workout steps, and the efforts that give each step a target in every mode."""

from dataclasses import dataclass
from enum import StrEnum

from leadout.training.thresholds import TargetMode
from leadout.training.zones import get_zone_index

# Heart rate lags effort too much to pace a shorter step.
MIN_HR_STEP_S = 180

Range = tuple[int, int]

CLIMBING_RPM = (60, 70)
SEATED_RPM = (70, 80)
NATURAL_RPM = (85, 95)
QUICK_RPM = (95, 105)
FAST_RPM = (100, 115)


class StepRole(StrEnum):
    WARMUP = "warmup"
    WORK = "work"
    RECOVERY = "recovery"
    COOLDOWN = "cooldown"


@dataclass(frozen=True)
class Target:
    """An inclusive range in % of FTP, % of threshold HR, or RPE from 1 to 10."""

    kind: TargetMode
    low: int
    high: int


@dataclass(frozen=True)
class Effort:
    """One intensity, expressed in all three target modes."""

    label: str
    power_pct: Range
    hr_pct: Range
    rpe: Range

    def get_range(self, mode: TargetMode) -> Range:
        if mode is TargetMode.POWER:
            return self.power_pct
        return self.hr_pct if mode is TargetMode.HR else self.rpe

    def get_midpoint(self, mode: TargetMode) -> float:
        return sum(self.get_range(mode)) / 2

    def get_zone_index(self, mode: TargetMode) -> int:
        return get_zone_index(self.get_midpoint(mode), mode)


# The top of each power and HR range is within 7% of its midpoint, so a ride at the top of every
# range has under 15% more Load than planned and cannot trigger auto-ease.
EASY = Effort("Easy", (47, 53), (60, 68), (1, 2))
REST = Effort("Easy", (47, 53), (64, 72), (1, 2))
LIGHT = Effort("Light", (56, 62), (70, 78), (2, 3))
STEADY = Effort("Steady", (64, 72), (74, 83), (3, 4))
BRISK = Effort("Brisk", (71, 75), (79, 83), (4, 4))
TEMPO = Effort("Tempo", (78, 85), (85, 92), (5, 5))
SWEET_SPOT = Effort("Strong", (88, 92), (92, 96), (6, 6))
UNDER = Effort("Firm", (92, 96), (95, 99), (7, 7))
THRESHOLD = Effort("Threshold", (96, 102), (96, 102), (7, 8))
OVER = Effort("Over", (103, 107), (100, 105), (8, 8))
LONG_VO2 = Effort("Hard", (106, 112), (103, 108), (9, 9))
VO2 = Effort("Hard", (110, 118), (104, 109), (9, 9))
SHORT_VO2 = Effort("Hard", (116, 124), (104, 109), (9, 9))
ANAEROBIC = Effort("Very hard", (125, 138), (104, 110), (10, 10))
ATTACK = Effort("Very hard", (138, 150), (104, 110), (10, 10))
SPRINT = Effort("Sprint", (165, 185), (104, 110), (10, 10))


@dataclass(frozen=True)
class Step:
    """repeat_index counts from 1. The steps of one repetition share it."""

    duration_s: int
    effort: Effort
    role: StepRole
    cue: str
    cadence_rpm: Range | None = None
    repeat_index: int | None = None
    repeat_count: int | None = None

    @property
    def label(self) -> str:
        labels = {StepRole.WARMUP: "Warm up", StepRole.COOLDOWN: "Cool down"}
        return labels.get(self.role, self.effort.label)

    @property
    def cadence_low(self) -> int | None:
        return self.cadence_rpm[0] if self.cadence_rpm else None

    @property
    def cadence_high(self) -> int | None:
        return self.cadence_rpm[1] if self.cadence_rpm else None

    @property
    def zone_index(self) -> int:
        """The power zone, which colours the step in every mode."""
        return self.effort.get_zone_index(TargetMode.POWER)

    @property
    def height(self) -> float:
        """The height in a chart, as a fraction of FTP."""
        return self.effort.get_midpoint(TargetMode.POWER) / 100

    def get_target(self, mode: TargetMode) -> Target:
        if mode is TargetMode.HR and self.duration_s < MIN_HR_STEP_S:
            mode = TargetMode.RPE
        return Target(mode, *self.effort.get_range(mode))


def sum_durations(steps: list[Step]) -> int:
    return sum(step.duration_s for step in steps)
