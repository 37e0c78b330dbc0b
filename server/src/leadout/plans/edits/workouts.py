"""Edits of single workouts, by the rider or through the Coach."""

from dataclasses import dataclass
from datetime import date
from typing import Literal
from uuid import UUID

from leadout.plans.edits.base import BaseEdit
from leadout.plans.models import ChangeKind
from leadout.training import planner
from leadout.training.dates import format_date
from leadout.training.planner import Candidate, PlannerState
from leadout.training.workouts import Prescription


@dataclass(frozen=True)
class WorkoutEdit(BaseEdit):
    workout_id: UUID

    def format_subject(self, state: PlannerState) -> str:
        workout = planner.get_workout(state, self.workout_id)
        return f"{workout.date:%A}’s {workout.name}"


@dataclass(frozen=True)
class MoveWorkout(WorkoutEdit):
    target_date: date
    kind: Literal[ChangeKind.MOVE] = ChangeKind.MOVE

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.move_workout(state, self.workout_id, self.target_date)

    def format_title(self, state: PlannerState) -> str:
        workout = planner.get_workout(state, self.workout_id)
        return f"Move {workout.name} to {format_date(self.target_date)}"


@dataclass(frozen=True)
class ShortenWorkout(WorkoutEdit):
    duration_s: int
    kind: Literal[ChangeKind.SHORTEN] = ChangeKind.SHORTEN

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.shorten_workout(state, self.workout_id, self.duration_s)

    def format_title(self, state: PlannerState) -> str:
        return f"Shorten {self.format_subject(state)}"


@dataclass(frozen=True)
class EaseWorkout(WorkoutEdit):
    kind: Literal[ChangeKind.EASE] = ChangeKind.EASE

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.ease_workout(state, self.workout_id)

    def format_title(self, state: PlannerState) -> str:
        return f"Ease {self.format_subject(state)}"


@dataclass(frozen=True)
class SwapWorkout(WorkoutEdit):
    prescription: Prescription
    kind: Literal[ChangeKind.SWAP] = ChangeKind.SWAP

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.swap_workout(state, self.workout_id, self.prescription)

    def format_title(self, state: PlannerState) -> str:
        return f"Swap {self.format_subject(state)}"


@dataclass(frozen=True)
class SkipWorkout(WorkoutEdit):
    kind: Literal[ChangeKind.SKIP] = ChangeKind.SKIP

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.skip_workout(state, self.workout_id)

    def format_title(self, state: PlannerState) -> str:
        return f"Skip {self.format_subject(state)}"


@dataclass(frozen=True)
class LightenWeek(BaseEdit):
    week_date: date
    kind: Literal[ChangeKind.LIGHTEN_WEEK] = ChangeKind.LIGHTEN_WEEK

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.lighten_week(state, self.week_date)

    def format_title(self, state: PlannerState) -> str:
        return "Make the week lighter"
