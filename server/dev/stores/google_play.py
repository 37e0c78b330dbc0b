"""Google's token endpoint, signing keys, subscription API and Pub/Sub push."""

import json
import time
from base64 import b64encode
from typing import Annotated, Any

import jwt
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from fastapi import APIRouter, Form, HTTPException
from jwt.algorithms import RSAAlgorithm

from dev.stores.keys import load_rsa_key
from dev.stores.ledger import GRACE_PERIOD, Ledger, Purchase
from leadout.billing.models import SubscriptionState
from leadout.routes.http.authentication import BearerToken

ACCESS_TOKEN = "development-access-token"
KEY_ID = "development-key"
STATE_NAMES = {
    SubscriptionState.PENDING: "PENDING",
    SubscriptionState.ACTIVE: "ACTIVE",
    SubscriptionState.CANCELLED: "CANCELED",
    SubscriptionState.GRACE: "IN_GRACE_PERIOD",
    SubscriptionState.ON_HOLD: "ON_HOLD",
    SubscriptionState.EXPIRED: "EXPIRED",
    SubscriptionState.REFUNDED: "EXPIRED",
}


class GooglePlayStandIn:
    def __init__(self, ledger: Ledger) -> None:
        self.ledger = ledger
        self.settings = ledger.services.settings.model_copy(deep=True)
        self.key = load_pem_private_key(load_rsa_key().encode(), password=None)
        stores = self.settings.stores
        path = f"/applications/{stores.app_id}/purchases"
        acknowledge_path = f"{path}/subscriptions/{stores.product_id}/tokens/{{purchase_id}}"
        self.router = APIRouter(prefix="/google-play")
        self.router.post("/token")(self.issue_token)
        self.router.get("/certs")(self.list_keys)
        self.router.get(f"{path}/subscriptionsv2/tokens/{{purchase_id}}")(self.get_subscription)
        self.router.post(f"{acknowledge_path}:acknowledge")(self.acknowledge_purchase)

    def issue_token(self, assertion: Annotated[str, Form()]) -> dict[str, str]:
        jwt.decode(
            assertion,
            jwt.Key.load(self.key.public_key(), "RS256"),
            ["RS256"],
            audience=self.settings.stores.google_play.token_url,
            options={"verify_exp": False, "verify_iat": False, "require": ["iss", "exp", "scope"]},
        )
        return {"access_token": ACCESS_TOKEN}

    def list_keys(self) -> dict[str, Any]:
        key = RSAAlgorithm.to_jwk(self.key.public_key(), as_dict=True)
        return {"keys": [key | {"kid": KEY_ID, "alg": "RS256", "use": "sig"}]}

    def get_subscription(self, purchase_id: str, token: BearerToken) -> dict[str, Any]:
        purchase = self._get_purchase(purchase_id, token)
        is_in_grace = purchase.state is SubscriptionState.GRACE
        expires_at = purchase.expires_at + GRACE_PERIOD if is_in_grace else purchase.expires_at
        acknowledgement = "ACKNOWLEDGED" if purchase.is_acknowledged else "PENDING"
        return {
            "subscriptionState": f"SUBSCRIPTION_STATE_{STATE_NAMES[purchase.state]}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [{"productId": self.settings.stores.product_id, "expiryTime": expires_at}],
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": purchase.account_id},
            "linkedPurchaseToken": purchase.linked_purchase_id,
        }

    def acknowledge_purchase(self, purchase_id: str, token: BearerToken) -> None:
        purchase = self._get_purchase(purchase_id, token)
        purchase.is_acknowledged = True
        self.ledger.save_purchase(purchase)

    def create_purchase_token(self, purchase: Purchase) -> str:
        return purchase.id

    def build_notification(self, purchase: Purchase) -> dict[str, Any]:
        """Return the keyword arguments of the POST request to the API."""
        path = "/webhooks/google-play"
        claims = {
            "iss": "https://accounts.google.com",
            "aud": self.settings.public_url + path,
            "exp": time.time() + 3600,
            "email": self.settings.stores.google_play.push_email,
            "email_verified": True,
        }
        token = jwt.encode(claims, jwt.Key.load(self.key, "RS256"), "RS256", {"kid": KEY_ID})
        notification = json.dumps({"subscriptionNotification": {"purchaseToken": purchase.id}})
        return {
            "url": path,
            "headers": {"Authorization": f"Bearer {token}"},
            "json": {"message": {"data": b64encode(notification.encode()).decode()}},
        }

    def _get_purchase(self, purchase_id: str, token: str) -> Purchase:
        if token != ACCESS_TOKEN:
            raise HTTPException(401)
        return self.ledger.get_purchase(purchase_id)
