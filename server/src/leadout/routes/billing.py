from typing import Annotated

from fastapi import Depends

from leadout.billing import verification
from leadout.billing.limits import LIMITS_BY_TIER
from leadout.billing.schemas import (
    AppStoreNotification,
    EntitlementResponse,
    PubSubPush,
    PurchaseRequest,
    TiersResponse,
)
from leadout.billing.store_client import StoreStatus
from leadout.billing.subscriptions import describe_entitlement, record_status
from leadout.routes.http import AppServices, CurrentUser, RequestContext, create_router
from leadout.routes.http.authentication import BearerToken

router = create_router("billing")


@router.get("/tiers")
def get_tiers() -> TiersResponse:
    return TiersResponse.model_validate(LIMITS_BY_TIER)


@router.get("/entitlement")
def get_entitlement(context: RequestContext, user: CurrentUser) -> EntitlementResponse:
    return describe_entitlement(context, user)


def fetch_purchase_status(
    services: AppServices, token: BearerToken, body: PurchaseRequest
) -> StoreStatus:
    return verification.fetch_purchase_status(services, token, body)


# status precedes context, so that a slow store holds neither a connection nor the rider's lock.
@router.post("/purchases")
def verify_purchase(
    status: Annotated[StoreStatus, Depends(fetch_purchase_status)],
    context: RequestContext,
    user: CurrentUser,
) -> EntitlementResponse:
    """Verify a new or restored purchase with its store, and bind it to the rider."""
    record_status(context, status, claimant=user)
    return describe_entitlement(context, user)


@router.post("/webhooks/app-store", status_code=204)
def receive_app_store_notification(services: AppServices, body: AppStoreNotification) -> None:
    verification.receive_app_store_notification(services, body.signed_payload)


@router.post(verification.GOOGLE_PLAY_WEBHOOK_PATH, status_code=204)
def receive_play_notification(services: AppServices, token: BearerToken, body: PubSubPush) -> None:
    verification.receive_play_notification(services, token, body.message.data)
