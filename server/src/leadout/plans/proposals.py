"""Turns edits into a proposed PlanChange."""

from collections.abc import Sequence
from uuid import UUID

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.errors import InvalidInputError
from leadout.plans.edits import EDITS_ADAPTER, MoveWorkout, PlanEdit, WorkoutEdit
from leadout.plans.edits.base import DEFAULT_TITLE
from leadout.plans.models import ChangeOrigin, ChangeState, PlanChange
from leadout.plans.patches import PATCH_ADAPTER, create_patch, list_versions
from leadout.plans.planner_state import load_planner_state
from leadout.plans.tier_checks import require_visible_date
from leadout.plans.workouts import get_visible_workout
from leadout.training.planner import Candidate, PlannerState, PlanningError


def propose_change(
    context: Context, user: User, origin: ChangeOrigin, edits: Sequence[PlanEdit]
) -> PlanChange:
    """Store one proposal for edits, which run in order."""
    for edit in edits:
        if isinstance(edit, WorkoutEdit):
            get_visible_workout(context, user, edit.workout_id)
        if isinstance(edit, MoveWorkout):
            require_visible_date(context, user, edit.target_date)
    change = draft_change(load_planner_state(context, user), origin, edits)
    return store_change(context, user, change)


def propose_rider_edit(context: Context, user: User, edit: PlanEdit) -> PlanChange:
    return propose_change(context, user, ChangeOrigin.RIDER, [edit])


def draft_change(
    state: PlannerState, origin: ChangeOrigin, edits: Sequence[PlanEdit]
) -> PlanChange:
    """Return a proposal that is not yet stored. An impossible edit raises InvalidInputError."""
    try:
        candidate = _run_edits(state, edits)
        title = edits[0].format_title(state) if len(edits) == 1 else DEFAULT_TITLE
    except PlanningError as error:
        raise InvalidInputError(error.code, error.message) from error
    patch = create_patch(state, candidate)
    plan_ids = [workout.plan_id for workout in list_versions(patch.items)]
    plan_ids += [plan.id for plan in candidate.state.calendar.plans]
    return PlanChange(
        plan_id=next(iter(plan_ids), None),
        origin=origin,
        kind=edits[0].kind,
        state=ChangeState.PROPOSED,
        title=title,
        cause=edits[0].format_cause(state),
        edits=EDITS_ADAPTER.dump_python(list(edits), mode="json"),
        patch=PATCH_ADAPTER.dump_python(patch, mode="json"),
    )


def store_change(context: Context, user: User, change: PlanChange) -> PlanChange:
    change.user_id = user.id
    change.created_at = context.now
    context.session.add(change)
    context.session.flush()
    return change


def _run_edits(state: PlannerState, edits: Sequence[PlanEdit]) -> Candidate:
    reasons: dict[UUID, str] = {}
    for edit in edits:
        candidate = edit.build_candidate(state)
        state = candidate.state
        reasons.update(candidate.reasons)
    return Candidate(state, reasons)
