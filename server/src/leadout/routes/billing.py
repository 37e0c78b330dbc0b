from leadout.billing.limits import LIMITS_BY_TIER
from leadout.billing.schemas import TiersResponse
from leadout.routes.http import create_router

router = create_router("billing")


@router.get("/tiers")
def get_tiers() -> TiersResponse:
    return TiersResponse.model_validate(LIMITS_BY_TIER)
