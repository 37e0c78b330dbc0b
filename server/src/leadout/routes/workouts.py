from typing import Annotated
from uuid import UUID

from fastapi import Query

from leadout.core.schemas import ItemList, Page
from leadout.plans.alternatives import describe_alternatives, propose_swap
from leadout.plans.change_responses import build_change_response
from leadout.plans.edits import MoveWorkout, ShortenWorkout, SkipWorkout
from leadout.plans.proposals import propose_rider_edit
from leadout.plans.schemas.calendar import WorkoutQuery
from leadout.plans.schemas.changes import PlanChangeResponse
from leadout.plans.schemas.workouts import (
    MoveRequest,
    ShortenRequest,
    SwapRequest,
    WorkoutAlternative,
    WorkoutContentResponse,
    WorkoutResponse,
)
from leadout.plans.workout_responses import build_content, build_workout_response
from leadout.plans.workouts import build_workout_page, get_visible_workout
from leadout.routes.http import RequestContext, create_router
from leadout.routes.http.plan_user import PlanUser
from leadout.training.workouts import TEST_PRESCRIPTIONS

router = create_router("workouts")


@router.get("/workouts")
def list_workouts(
    context: RequestContext, user: PlanUser, query: Annotated[WorkoutQuery, Query()]
) -> Page[WorkoutResponse]:
    """The range defaults to a week ago through the last date that the rider's tier shows."""
    return build_workout_page(context, user, query)


@router.get("/workouts/{workout_id}")
def get_workout(context: RequestContext, user: PlanUser, workout_id: UUID) -> WorkoutResponse:
    return build_workout_response(context, user, get_visible_workout(context, user, workout_id))


@router.get("/threshold-tests")
def list_threshold_tests(user: PlanUser) -> ItemList[WorkoutContentResponse]:
    return ItemList(items=[build_content(user, test) for test in TEST_PRESCRIPTIONS.values()])


@router.get("/workouts/{workout_id}/alternatives")
def list_workout_alternatives(
    context: RequestContext, user: PlanUser, workout_id: UUID
) -> ItemList[WorkoutAlternative]:
    return ItemList(items=describe_alternatives(context, user, workout_id))


@router.post("/workouts/{workout_id}/move")
def propose_workout_move(
    context: RequestContext, user: PlanUser, workout_id: UUID, body: MoveRequest
) -> PlanChangeResponse:
    change = propose_rider_edit(context, user, MoveWorkout(workout_id, body.date))
    return build_change_response(context, user, change)


@router.post("/workouts/{workout_id}/shorten")
def propose_workout_shortening(
    context: RequestContext, user: PlanUser, workout_id: UUID, body: ShortenRequest
) -> PlanChangeResponse:
    change = propose_rider_edit(context, user, ShortenWorkout(workout_id, body.duration_s))
    return build_change_response(context, user, change)


@router.post("/workouts/{workout_id}/swap")
def propose_workout_swap(
    context: RequestContext, user: PlanUser, workout_id: UUID, body: SwapRequest
) -> PlanChangeResponse:
    change = propose_swap(context, user, workout_id, body.structure_key)
    return build_change_response(context, user, change)


@router.post("/workouts/{workout_id}/skip")
def propose_workout_skip(
    context: RequestContext, user: PlanUser, workout_id: UUID
) -> PlanChangeResponse:
    change = propose_rider_edit(context, user, SkipWorkout(workout_id))
    return build_change_response(context, user, change)
