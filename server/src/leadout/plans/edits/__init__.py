"""Every way in which a plan can change. Each edit turns a planner state into a candidate."""

from typing import Annotated

from pydantic import Field, TypeAdapter

from leadout.plans.edits.adjustments import (
    AdjustProgression,
    AutoEaseWeek,
    ChangeProfile,
    RepairWeek,
    ResizeRaceWeek,
)
from leadout.plans.edits.availability import (
    RemoveUnavailablePeriod,
    SaveUnavailablePeriod,
    SetAvailability,
    SetOverride,
)
from leadout.plans.edits.events import RemoveEvent, SaveEvent
from leadout.plans.edits.plans import ArchivePlan, CreatePlan, ExtendPlan
from leadout.plans.edits.workouts import (
    EaseWorkout,
    LightenWeek,
    MoveWorkout,
    ShortenWorkout,
    SkipWorkout,
    SwapWorkout,
    WorkoutEdit,
)

PlanEdit = (
    AdjustProgression
    | ArchivePlan
    | AutoEaseWeek
    | ChangeProfile
    | CreatePlan
    | EaseWorkout
    | ExtendPlan
    | LightenWeek
    | MoveWorkout
    | RemoveEvent
    | RemoveUnavailablePeriod
    | RepairWeek
    | ResizeRaceWeek
    | SaveEvent
    | SaveUnavailablePeriod
    | SetAvailability
    | SetOverride
    | ShortenWorkout
    | SkipWorkout
    | SwapWorkout
)
EDITS_ADAPTER = TypeAdapter(list[Annotated[PlanEdit, Field(discriminator="kind")]])

__all__ = [
    "EDITS_ADAPTER",
    "AdjustProgression",
    "ArchivePlan",
    "AutoEaseWeek",
    "ChangeProfile",
    "CreatePlan",
    "EaseWorkout",
    "ExtendPlan",
    "LightenWeek",
    "MoveWorkout",
    "PlanEdit",
    "RemoveEvent",
    "RemoveUnavailablePeriod",
    "RepairWeek",
    "ResizeRaceWeek",
    "SaveEvent",
    "SaveUnavailablePeriod",
    "SetAvailability",
    "SetOverride",
    "ShortenWorkout",
    "SkipWorkout",
    "SwapWorkout",
    "WorkoutEdit",
]
