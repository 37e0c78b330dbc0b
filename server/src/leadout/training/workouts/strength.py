"""Bodyweight strength circuits."""

from dataclasses import dataclass, replace

from leadout.training.workouts.steps import EASY, TEMPO, Step, StepRole, sum_durations

STRENGTH_PURPOSE = "Keeps your hips, back and shoulders comfortable on long rides."
EXERCISE_S = 60
WARMUP_S = 180
MIN_COOLDOWN_S = 120
MAX_SET_COUNT = 4


@dataclass(frozen=True)
class Exercise:
    name: str
    repetitions: str
    cue: str
    set_count: int = 1


@dataclass(frozen=True)
class Circuit:
    title: str
    exercises: tuple[Exercise, ...]


CIRCUITS = {
    "strength": Circuit(
        "Strength Foundations",
        (
            Exercise("Squat", "15", "Sit back, chest up, knees over your toes"),
            Exercise("Push-up", "10", "Keep a straight line from head to heels"),
            Exercise("Glute bridge", "15", "Press through your heels and pause at the top"),
            Exercise("Bird dog", "10 each side", "Reach long and keep your hips level"),
            Exercise("Plank", "40 seconds", "Brace your stomach and keep breathing"),
        ),
    ),
    "strength_core": Circuit(
        "Core and Posture",
        (
            Exercise("Dead bug", "10 each side", "Keep your lower back on the floor"),
            Exercise("Side plank", "20 seconds each side", "Lift your hips in line with your body"),
            Exercise("Back extension", "12", "Lift your chest a little and look at the floor"),
            Exercise("Shoulder tap", "10 each side", "Keep your hips from rocking"),
            Exercise("Reverse lunge", "10 each side", "Step back softly and stay tall"),
        ),
    ),
    "strength_legs": Circuit(
        "Single-Leg Strength",
        (
            Exercise(
                "Split squat", "10 each side", "Lower straight down with your front heel flat"
            ),
            Exercise("Single-leg bridge", "10 each side", "Keep both hips at the same height"),
            Exercise("Push-up", "12", "Lower slowly with your elbows close"),
            Exercise("Single-leg hinge", "10 each side", "Fold at the hip with a long, flat back"),
            Exercise("Calf raise", "20", "Rise fully and lower slowly"),
        ),
    ),
}


def fit_exercises(circuit: Circuit, duration_s: int) -> tuple[Exercise, ...]:
    """Return the circuit's exercises with as many sets as fit duration_s."""
    round_s = len(circuit.exercises) * EXERCISE_S
    set_count = min((duration_s - WARMUP_S - MIN_COOLDOWN_S) // round_s, MAX_SET_COUNT)
    return tuple(replace(exercise, set_count=set_count) for exercise in circuit.exercises)


def build_strength_steps(exercises: tuple[Exercise, ...], duration_s: int) -> list[Step]:
    set_count = exercises[0].set_count
    steps = [Step(WARMUP_S, EASY, StepRole.WARMUP, "March on the spot and swing your legs")]
    steps += [
        Step(
            duration_s=EXERCISE_S,
            effort=replace(TEMPO, label=exercise.name),
            role=StepRole.WORK,
            cue=f"{exercise.name}, {exercise.repetitions}. {exercise.cue}",
            repeat_index=set_index,
            repeat_count=set_count,
        )
        for set_index in range(1, set_count + 1)
        for exercise in exercises
    ]
    cooldown_s = duration_s - sum_durations(steps)
    return [*steps, Step(cooldown_s, EASY, StepRole.COOLDOWN, "Stretch your hips and thighs")]
