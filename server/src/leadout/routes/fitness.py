from leadout.rides.schemas.fitness import FitnessResponse
from leadout.routes.http import CurrentUser, RequestContext, create_router
from leadout.workflows.describe_fitness import describe_fitness

router = create_router("fitness")


@router.get("/fitness")
def get_fitness(context: RequestContext, user: CurrentUser) -> FitnessResponse:
    """Return history through today and the forecast from tomorrow, as long as the tier allows."""
    return describe_fitness(context, user)
