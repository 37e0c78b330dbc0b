"""The protocols that measure threshold HR (Friel's 30 minutes) and FTP (a ramp)."""

from enum import StrEnum

from leadout.training.workouts.intervals import build_cooldown, build_warmup
from leadout.training.workouts.steps import EASY, NATURAL_RPM, Effort, Step, StepRole, sum_durations
from leadout.training.workouts.structure import MAX_LEVEL, MIN_LEVEL, Prescription


class ThresholdTestKind(StrEnum):
    THRESHOLD_HR = "threshold_hr"
    RAMP = "ramp"


# The ramp has every step, because a rider who tests outside a plan may have no FTP yet.
TEST_PRESCRIPTIONS = {
    ThresholdTestKind.THRESHOLD_HR: Prescription("test_threshold_hr", MIN_LEVEL, 3300),
    ThresholdTestKind.RAMP: Prescription("test_ramp", MAX_LEVEL, 2700),
}
MIN_TEST_DURATION_S = {ThresholdTestKind.THRESHOLD_HR: 2100, ThresholdTestKind.RAMP: 1200}
TEST_NAMES = {
    ThresholdTestKind.THRESHOLD_HR: "Threshold Heart Rate Test",
    ThresholdTestKind.RAMP: "FTP Ramp Test",
}
TEST_PURPOSES = {
    ThresholdTestKind.THRESHOLD_HR: (
        "Your heart rate over the last 20 minutes sets your zones. No heart rate monitor, or new "
        "to hard exercise? Swap this for another workout and keep training by feel."
    ),
    ThresholdTestKind.RAMP: "Sets your FTP at 75% of the best minute that you reach.",
}

TIME_TRIAL = Effort("Test", (96, 104), (97, 103), (7, 9))
RAMP_STEP_S = 60
RAMP_POWER_PCT = range(58, 203, 6)
# A rider fails near 133% of FTP. MIN_LEVEL ends at 148%, and each level adds a step.
RAMP_BASE_STEP_COUNT = 15
MIN_RAMP_EASY_S = 300
RAMP_MAX_HR_PCT = 108


def build_test_steps(kind: ThresholdTestKind, prescription: Prescription) -> list[Step]:
    """Return the fixed protocol, with the rest of the time as warm-up and cool-down."""
    main = _build_ramp(prescription) if kind is ThresholdTestKind.RAMP else _build_time_trial()
    spare_s = prescription.duration_s - sum_durations(main)
    warmup_s = spare_s * 3 // 5
    if kind is ThresholdTestKind.RAMP:
        warmup = [Step(warmup_s, EASY, StepRole.WARMUP, "Spin easily before the test")]
    else:
        warmup = build_warmup(warmup_s)
    return [*warmup, *main, build_cooldown(spare_s - warmup_s)]


def _build_time_trial() -> list[Step]:
    return [
        Step(
            600, TIME_TRIAL, StepRole.WORK, "Start the test at a pace you can hold for 30 minutes"
        ),
        Step(1200, TIME_TRIAL, StepRole.WORK, "These 20 minutes count, so give all you have left"),
    ]


def _build_ramp(prescription: Prescription) -> list[Step]:
    fitting_count = (prescription.duration_s - MIN_RAMP_EASY_S) // RAMP_STEP_S
    powers_pct = RAMP_POWER_PCT[: min(RAMP_BASE_STEP_COUNT + prescription.level, fitting_count)]
    cue = "Stay seated, and end the test when you cannot hold the pace"
    return [
        Step(
            RAMP_STEP_S,
            _build_ramp_effort(power_pct),
            StepRole.WORK,
            cue,
            NATURAL_RPM,
            index,
            len(powers_pct),
        )
        for index, power_pct in enumerate(powers_pct, start=1)
    ]


def _build_ramp_effort(power_pct: int) -> Effort:
    """Heart rate and RPE rise linearly with power until they reach their maximum."""
    hr_pct = min(round(38 + 0.55 * power_pct), RAMP_MAX_HR_PCT)
    rpe = min(round(power_pct / 10) - 3, 10)
    return Effort("Ramp", (power_pct - 2, power_pct + 2), (hr_pct - 3, hr_pct + 3), (rpe, rpe))
