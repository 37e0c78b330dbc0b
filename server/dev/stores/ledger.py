"""The purchases that both stand-ins know, kept in Redis so that they outlive a restart."""

import secrets
from datetime import datetime, timedelta
from typing import Literal

from fastapi import HTTPException

from leadout.billing.models import Store, SubscriptionState
from leadout.core.schemas import ApiModel
from leadout.core.services import Services

BILLING_PERIOD = timedelta(days=30)
GRACE_PERIOD = timedelta(days=6)


class PurchaseOrder(ApiModel):
    store: Store
    account_id: str | None = None
    state: SubscriptionState = SubscriptionState.ACTIVE
    environment: Literal["Production", "Sandbox"] = "Production"
    linked_purchase_id: str | None = None


class Purchase(PurchaseOrder):
    id: str
    expires_at: datetime
    is_acknowledged: bool = False


class Ledger:
    def __init__(self, services: Services) -> None:
        self.services = services
        self.key = f"{services.settings.redis_key_prefix}dev:purchases"

    def create_purchase(self, order: PurchaseOrder) -> Purchase:
        expires_at = self.services.clock.now() + BILLING_PERIOD
        purchase = Purchase(**dict(order), id=str(secrets.randbits(50)), expires_at=expires_at)
        self.save_purchase(purchase)
        return purchase

    def get_purchase(self, purchase_id: str) -> Purchase:
        content = self.services.redis.hget(self.key, purchase_id)
        if content is None:
            raise HTTPException(404)
        return Purchase.model_validate_json(content)

    def save_purchase(self, purchase: Purchase) -> None:
        self.services.redis.hset(self.key, purchase.id, purchase.model_dump_json())

    def change_state(self, purchase_id: str, state: SubscriptionState) -> Purchase:
        """Change the state. From active to active is a renewal."""
        purchase = self.get_purchase(purchase_id)
        now = self.services.clock.now()
        if state is SubscriptionState.ACTIVE:
            period_start = purchase.expires_at if purchase.state is state else now
            purchase.expires_at = period_start + BILLING_PERIOD
        elif state is not SubscriptionState.CANCELLED:
            purchase.expires_at = now
        purchase.state = state
        self.save_purchase(purchase)
        return purchase
