from uuid import UUID

from leadout.core.schemas import ItemList
from leadout.plans import completion
from leadout.plans.ride_links import list_linkable_workouts
from leadout.plans.schemas.workouts import LinkRequest, WorkoutResponse
from leadout.plans.workout_responses import build_workout_response, build_workout_responses
from leadout.rides.queries import get_ride
from leadout.routes.http import RequestContext, create_router
from leadout.routes.http.plan_user import PlanUser

router = create_router("workouts")


@router.get("/rides/{ride_id}/workout-candidates")
def list_workout_candidates(
    context: RequestContext, user: PlanUser, ride_id: UUID
) -> ItemList[WorkoutResponse]:
    workouts = list_linkable_workouts(context, user, get_ride(context, user, ride_id))
    return ItemList(items=build_workout_responses(context, user, workouts))


@router.put("/rides/{ride_id}/workout")
def link_ride(
    context: RequestContext, user: PlanUser, ride_id: UUID, body: LinkRequest
) -> WorkoutResponse:
    ride = get_ride(context, user, ride_id)
    workout = completion.link_ride_manually(context, user, ride, body.workout_id)
    return build_workout_response(context, user, workout)


@router.delete("/rides/{ride_id}/workout", status_code=204)
def unlink_ride(context: RequestContext, user: PlanUser, ride_id: UUID) -> None:
    completion.unlink_ride_manually(context, user, get_ride(context, user, ride_id))


@router.put("/workouts/{workout_id}/completion")
def complete_strength_session(
    context: RequestContext, user: PlanUser, workout_id: UUID
) -> WorkoutResponse:
    workout = completion.complete_strength_session(context, user, workout_id)
    return build_workout_response(context, user, workout)


@router.delete("/workouts/{workout_id}/completion")
def reopen_strength_session(
    context: RequestContext, user: PlanUser, workout_id: UUID
) -> WorkoutResponse:
    workout = completion.reopen_strength_session(context, user, workout_id)
    return build_workout_response(context, user, workout)
