"""Edits that follow from what the rider did, not from a request."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from leadout.plans.edits.base import BaseEdit
from leadout.plans.edits.workouts import WorkoutEdit
from leadout.plans.models import ChangeKind
from leadout.training import planner
from leadout.training.planner import Candidate, PlannerState, WorkoutStatus
from leadout.training.workouts import TYPE_NAMES


@dataclass(frozen=True)
class RepairWeek(BaseEdit):
    missed_ids: tuple[UUID, ...]
    kind: Literal[ChangeKind.REPAIR] = ChangeKind.REPAIR

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.repair_week(state, [workout.id for workout in self._list_missed(state)])

    def format_title(self, state: PlannerState) -> str:
        return "Repair your week"

    def format_cause(self, state: PlannerState) -> str:
        missed = self._list_missed(state)
        if len(missed) == 1:
            [workout] = missed
            name = "test" if workout.is_test else TYPE_NAMES[workout.type]
            return f"Missed {workout.date:%A}’s {name}"
        return f"Missed {len(missed)} workouts"

    def _list_missed(self, state: PlannerState) -> list[planner.ScheduledWorkout]:
        return [
            workout
            for workout in state.workouts
            if workout.id in self.missed_ids and workout.status is WorkoutStatus.MISSED
        ]


@dataclass(frozen=True)
class AutoEaseWeek(BaseEdit):
    kind: Literal[ChangeKind.AUTO_EASE] = ChangeKind.AUTO_EASE

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.auto_ease_week(state)

    def format_title(self, state: PlannerState) -> str:
        return "Ease the rest of your week"

    def format_cause(self, state: PlannerState) -> str:
        return "You rode harder than planned"


@dataclass(frozen=True)
class AdjustProgression(WorkoutEdit):
    kind: Literal[ChangeKind.PROGRESSION] = ChangeKind.PROGRESSION

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.adjust_levels(state, self.workout_id)

    def format_title(self, state: PlannerState) -> str:
        return (
            f"Adjust your {TYPE_NAMES[planner.get_workout(state, self.workout_id).type]} workouts"
        )

    def format_cause(self, state: PlannerState) -> str:
        return f"After {self.format_subject(state)}"


@dataclass(frozen=True)
class ResizeRaceWeek(BaseEdit):
    kind: Literal[ChangeKind.RACE_WEEK] = ChangeKind.RACE_WEEK

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.resize_race_week(state)

    def format_title(self, state: PlannerState) -> str:
        return "Size race week to your Form"

    def format_cause(self, state: PlannerState) -> str:
        return "Your Form is low" if planner.needs_race_week_cut(state) else "Race week is here"


@dataclass(frozen=True)
class ChangeProfile(BaseEdit):
    rider: planner.Rider
    kind: Literal[ChangeKind.PROFILE] = ChangeKind.PROFILE

    def build_candidate(self, state: PlannerState) -> Candidate:
        return planner.replan(state, rider=self.rider)

    def format_title(self, state: PlannerState) -> str:
        return "Fit your plan to your new settings"
