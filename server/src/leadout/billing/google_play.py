"""The Google Play Developer API, and its notifications through Pub/Sub push."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from urllib.parse import quote

import httpx2
import jwt

from leadout.billing.models import Store, SubscriptionState
from leadout.billing.store_client import InvalidPurchaseError, StoreStatus, send_store_request
from leadout.core.errors import UnauthorizedError
from leadout.settings.stores import GooglePlaySettings, StoreSettings

ALGORITHM = "RS256"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME = timedelta(minutes=5)
PUSH_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
STATES_BY_NAME = {
    "SUBSCRIPTION_STATE_PENDING": SubscriptionState.PENDING,
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionState.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionState.CANCELLED,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionState.GRACE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionState.ON_HOLD,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionState.ON_HOLD,
}

# One client per address, because it caches the keys.
get_jwks_client = cache(jwt.PyJWKClient)


@dataclass(frozen=True)
class GooglePlayClient:
    stores: StoreSettings
    settings: GooglePlaySettings
    now: datetime

    def get_purchase_id(self, purchase_token: str) -> str:
        return purchase_token

    def verify_push_token(self, token: str, audience: str) -> None:
        error = UnauthorizedError("unauthorized", "The Pub/Sub push token is invalid.")
        try:
            key = get_jwks_client(self.settings.jwks_url).get_signing_key_from_jwt(token)
            claims = jwt.decode(token, key, [ALGORITHM], audience=audience, issuer=PUSH_ISSUERS)
        except jwt.PyJWTError as cause:
            raise error from cause
        if claims.get("email") != self.settings.push_email or not claims.get("email_verified"):
            raise error

    def fetch_status(self, purchase_id: str) -> StoreStatus:
        """Also acknowledge a new purchase, which Google would refund after three days."""
        headers = {"Authorization": f"Bearer {self._fetch_access_token()}"}
        base_url = f"{self.settings.api_url}/applications/{self.stores.app_id}/purchases"
        token_path = f"tokens/{quote(purchase_id, safe='')}"
        lookup = httpx2.Request("GET", f"{base_url}/subscriptionsv2/{token_path}", headers=headers)
        purchase = send_store_request(lookup, is_purchase_lookup=True).json()

        items = {item["productId"]: item for item in purchase["lineItems"]}
        if self.stores.product_id not in items:
            raise InvalidPurchaseError
        expiry = items[self.stores.product_id].get("expiryTime")
        state = STATES_BY_NAME.get(purchase["subscriptionState"], SubscriptionState.EXPIRED)

        is_paid = state in {SubscriptionState.ACTIVE, SubscriptionState.CANCELLED}
        if is_paid and purchase["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING":
            url = f"{base_url}/subscriptions/{self.stores.product_id}/{token_path}:acknowledge"
            send_store_request(httpx2.Request("POST", url, headers=headers, json={}))

        account = purchase.get("externalAccountIdentifiers", {})
        return StoreStatus(
            store=Store.GOOGLE_PLAY,
            purchase_id=purchase_id,
            state=state,
            expires_at=datetime.fromisoformat(expiry) if expiry else None,
            checked_at=self.now,
            account_id=account.get("obfuscatedExternalAccountId"),
            replaced_purchase_id=purchase.get("linkedPurchaseToken") if is_paid else None,
        )

    def _fetch_access_token(self) -> str:
        claims = {
            "iss": self.settings.service_account_email,
            "scope": API_SCOPE,
            "aud": self.settings.token_url,
            "iat": self.now,
            "exp": self.now + ASSERTION_LIFETIME,
        }
        key = jwt.Key.load(self.settings.private_key.get_secret_value(), ALGORITHM)
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, key, ALGORITHM),
        }
        response = send_store_request(httpx2.Request("POST", self.settings.token_url, data=form))
        return str(response.json()["access_token"])
