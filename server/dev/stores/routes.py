"""Development routes through which the app's fake Billing acts as the phone's store."""

import httpx2

from dev.stores.app import create_stand_in
from dev.stores.ledger import Ledger, PurchaseOrder
from leadout.billing.models import SubscriptionState
from leadout.billing.schemas import PurchaseRequest
from leadout.core.schemas import ApiModel
from leadout.routes.http import AppServices, create_router

router = create_router("dev")


class Receipt(PurchaseRequest):
    id: str


class StateUpdate(ApiModel):
    state: SubscriptionState


@router.post("/dev/purchases")
def create_purchase(services: AppServices, body: PurchaseOrder) -> Receipt:
    purchase = Ledger(services).create_purchase(body)
    token = create_stand_in(services, body.store).create_purchase_token(purchase)
    return Receipt(id=purchase.id, store=body.store, purchase_token=token)


@router.put("/dev/purchases/{purchase_id}", status_code=204)
def change_purchase_state(services: AppServices, purchase_id: str, body: StateUpdate) -> None:
    """Change the purchase at the store, which then notifies the API."""
    purchase = Ledger(services).change_state(purchase_id, body.state)
    notification = create_stand_in(services, purchase.store).build_notification(purchase)
    with httpx2.Client(base_url=services.settings.public_url) as client:
        client.post(**notification).raise_for_status()
