from leadout.billing import verification
from leadout.billing.limits import LIMITS_BY_TIER
from leadout.billing.schemas import (
    AppStoreNotification,
    EntitlementResponse,
    PubSubPush,
    PurchaseRequest,
    TiersResponse,
)
from leadout.billing.subscriptions import describe_entitlement
from leadout.routes.http import AppServices, CurrentUser, RequestContext, create_router
from leadout.routes.http.authentication import BearerToken

router = create_router("billing")


@router.get("/tiers")
def get_tiers() -> TiersResponse:
    return TiersResponse.model_validate(LIMITS_BY_TIER)


@router.get("/entitlement")
def get_entitlement(context: RequestContext, user: CurrentUser) -> EntitlementResponse:
    return describe_entitlement(context, user)


@router.post("/purchases")
def verify_purchase(
    context: RequestContext, user: CurrentUser, body: PurchaseRequest
) -> EntitlementResponse:
    """Verify a new or restored purchase with its store, and bind it to the rider."""
    verification.verify_purchase(context, user, body)
    return describe_entitlement(context, user)


@router.post("/webhooks/app-store", status_code=204)
def receive_app_store_notification(services: AppServices, body: AppStoreNotification) -> None:
    verification.receive_app_store_notification(services, body.signed_payload)


@router.post(verification.GOOGLE_PLAY_WEBHOOK_PATH, status_code=204)
def receive_play_notification(services: AppServices, token: BearerToken, body: PubSubPush) -> None:
    verification.receive_play_notification(services, token, body.message.data)
