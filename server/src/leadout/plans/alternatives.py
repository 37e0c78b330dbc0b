"""The workouts that a rider can swap a workout for."""

from uuid import UUID

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.errors import InvalidInputError
from leadout.plans.edits import SwapWorkout
from leadout.plans.models import PlanChange
from leadout.plans.planner_state import load_planner_state
from leadout.plans.proposals import propose_rider_edit
from leadout.plans.schemas.workouts import WorkoutAlternative
from leadout.plans.workout_responses import build_profile
from leadout.plans.workouts import get_visible_workout
from leadout.training.planner import list_alternatives
from leadout.training.workouts import Prescription, build_workout


def describe_alternatives(
    context: Context, user: User, workout_id: UUID
) -> list[WorkoutAlternative]:
    prescriptions = _list_prescriptions(context, user, workout_id)
    return [_describe_alternative(user, prescription) for prescription in prescriptions]


def propose_swap(context: Context, user: User, workout_id: UUID, structure_key: str) -> PlanChange:
    for prescription in _list_prescriptions(context, user, workout_id):
        if prescription.structure_key == structure_key:
            edit = SwapWorkout(workout_id, prescription)
            return propose_rider_edit(context, user, edit)
    raise InvalidInputError("unknown_alternative", "That workout can’t replace this one.")


def _list_prescriptions(context: Context, user: User, workout_id: UUID) -> list[Prescription]:
    if not get_visible_workout(context, user, workout_id).is_pending:
        return []
    return list_alternatives(load_planner_state(context, user), workout_id)


def _describe_alternative(user: User, prescription: Prescription) -> WorkoutAlternative:
    content = build_workout(prescription)
    return WorkoutAlternative(
        structure_key=prescription.structure_key,
        type=content.type,
        name=content.name,
        purpose=content.purpose,
        duration_s=content.duration_s,
        planned_load=content.get_load(user.target_mode),
        profile=build_profile(content),
    )
