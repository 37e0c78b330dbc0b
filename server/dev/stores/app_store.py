"""The App Store's signed transactions, subscription statuses and notifications."""

from base64 import b64encode
from datetime import datetime
from typing import Any

import jwt
from cryptography.hazmat.primitives.serialization import Encoding
from fastapi import APIRouter, HTTPException

from dev.stores.keys import create_certificate_chain, derive_ec_key
from dev.stores.ledger import GRACE_PERIOD, Ledger, Purchase
from leadout.billing.models import SubscriptionState
from leadout.routes.http.authentication import BearerToken

STATUSES_AND_NOTIFICATION_TYPES = {
    SubscriptionState.ACTIVE: (1, "DID_RENEW"),
    SubscriptionState.CANCELLED: (1, "DID_CHANGE_RENEWAL_STATUS"),
    SubscriptionState.EXPIRED: (2, "EXPIRED"),
    SubscriptionState.ON_HOLD: (3, "GRACE_PERIOD_EXPIRED"),
    SubscriptionState.GRACE: (4, "DID_FAIL_TO_RENEW"),
    SubscriptionState.REFUNDED: (5, "REFUND"),
}


def convert_to_milliseconds(instant: datetime) -> int:
    return int(instant.timestamp() * 1000)


class AppStoreStandIn:
    def __init__(self, ledger: Ledger) -> None:
        self.ledger = ledger
        self.stores = ledger.services.settings.stores.model_copy()
        self.certificates = create_certificate_chain()
        self.production_error_status: int | None = None
        self.router = APIRouter(prefix="/app-store/{environment}")
        self.router.get("/inApps/v1/subscriptions/{purchase_id}")(self.get_statuses)

    def get_statuses(
        self, environment: str, purchase_id: str, token: BearerToken
    ) -> dict[str, Any]:
        key = jwt.Key.load(derive_ec_key("api").public_key(), "ES256")
        options = {"verify_exp": False, "verify_iat": False, "require": ["iss", "exp", "bid"]}
        jwt.decode(token, key, ["ES256"], audience="appstoreconnect-v1", options=options)
        if environment == "Production" and self.production_error_status:
            raise HTTPException(self.production_error_status)
        purchase = self.ledger.get_purchase(purchase_id)
        if purchase.environment != environment:
            raise HTTPException(404)
        return {"data": [{"lastTransactions": [self._describe_purchase(purchase)]}]}

    def create_purchase_token(self, purchase: Purchase) -> str:
        return self._sign_payload(
            {
                "originalTransactionId": purchase.id,
                "bundleId": self.stores.app_id,
                "productId": self.stores.product_id,
                "environment": purchase.environment,
                "appAccountToken": purchase.account_id,
                "expiresDate": convert_to_milliseconds(purchase.expires_at),
            }
        )

    def build_notification(self, purchase: Purchase) -> dict[str, Any]:
        """Return the keyword arguments of the POST request to the API."""
        _, notification_type = STATUSES_AND_NOTIFICATION_TYPES[purchase.state]
        payload = {"notificationType": notification_type, "data": self._describe_purchase(purchase)}
        return {
            "url": "/webhooks/app-store",
            "json": {"signedPayload": self._sign_payload(payload)},
        }

    def _describe_purchase(self, purchase: Purchase) -> dict[str, Any]:
        renewal = {"autoRenewStatus": int(purchase.state is not SubscriptionState.CANCELLED)}
        if purchase.state is SubscriptionState.GRACE:
            grace_end = purchase.expires_at + GRACE_PERIOD
            renewal["gracePeriodExpiresDate"] = convert_to_milliseconds(grace_end)
        return {
            "originalTransactionId": purchase.id,
            "status": STATUSES_AND_NOTIFICATION_TYPES[purchase.state][0],
            "signedTransactionInfo": self.create_purchase_token(purchase),
            "signedRenewalInfo": self._sign_payload(renewal),
        }

    def _sign_payload(self, payload: dict[str, Any]) -> str:
        chain = [b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.certificates]
        key = jwt.Key.load(derive_ec_key("leaf"), "ES256")
        signed_ms = convert_to_milliseconds(self.ledger.services.clock.now())
        return jwt.encode(payload | {"signedDate": signed_ms}, key, "ES256", headers={"x5c": chain})
