"""The App Store Server API and its notifications.

Signed data from the app or a notification only names a subscription. Its status always comes
from the API, so a replayed or reordered message cannot restore a refunded purchase.
"""

from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

import httpx2
import jwt

from leadout.billing.app_store_signatures import ALGORITHM, decode_signed_data
from leadout.billing.models import Store, SubscriptionState
from leadout.billing.store_client import (
    InvalidPurchaseError,
    StoreStatus,
    StoreUnavailableError,
    send_store_request,
)
from leadout.settings.stores import AppStoreSettings, StoreSettings

API_TOKEN_LIFETIME = timedelta(minutes=5)
STATES_BY_STATUS = {
    1: SubscriptionState.ACTIVE,
    2: SubscriptionState.EXPIRED,
    3: SubscriptionState.ON_HOLD,
    4: SubscriptionState.GRACE,
    5: SubscriptionState.REFUNDED,
}


@dataclass(frozen=True)
class AppStoreClient:
    stores: StoreSettings
    settings: AppStoreSettings
    now: datetime

    def get_purchase_id(self, purchase_token: str) -> str:
        return str(self._decode_transaction(purchase_token)["originalTransactionId"])

    def read_notification(self, signed_payload: str) -> str | None:
        """Return the purchase id of a notification. None if it concerns no transaction."""
        signed_transaction = (
            self._decode_payload(signed_payload).get("data", {}).get("signedTransactionInfo")
        )
        return self.get_purchase_id(signed_transaction) if signed_transaction else None

    def fetch_status(self, purchase_id: str) -> StoreStatus:
        item = self._fetch_last_transaction(purchase_id)
        transaction = self._decode_transaction(item["signedTransactionInfo"])
        renewal = self._decode_payload(item["signedRenewalInfo"])
        state = STATES_BY_STATUS[item["status"]]
        expiry_ms = transaction["expiresDate"]
        if state is SubscriptionState.GRACE:
            expiry_ms = renewal["gracePeriodExpiresDate"]
        if state is SubscriptionState.ACTIVE and not renewal["autoRenewStatus"]:
            state = SubscriptionState.CANCELLED
        return StoreStatus(
            store=Store.APP_STORE,
            purchase_id=purchase_id,
            state=state,
            expires_at=datetime.fromtimestamp(expiry_ms / 1000, UTC),
            checked_at=self.now,
            account_id=transaction.get("appAccountToken"),
        )

    def _fetch_last_transaction(self, purchase_id: str) -> dict[str, Any]:
        for group in self._fetch_statuses(purchase_id).json()["data"]:
            for item in group["lastTransactions"]:
                if item["originalTransactionId"] == purchase_id:
                    return dict(item)
        raise InvalidPurchaseError

    def _fetch_statuses(self, purchase_id: str) -> httpx2.Response:
        try:
            return self._request_statuses(self.settings.api_url, purchase_id)
        except (InvalidPurchaseError, StoreUnavailableError):
            # Production answers 401 until the app's first release, which App Review precedes.
            # Its error is kept, so that an outage does not read as an unknown purchase.
            if self.settings.accepts_sandbox:
                with suppress(InvalidPurchaseError):
                    return self._request_statuses(self.settings.sandbox_api_url, purchase_id)
            raise

    def _request_statuses(self, api_url: str, purchase_id: str) -> httpx2.Response:
        claims = {
            "iss": self.settings.issuer_id,
            "iat": self.now,
            "exp": self.now + API_TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self.stores.app_id,
        }
        key = jwt.Key.load(self.settings.private_key.get_secret_value(), ALGORITHM)
        token = jwt.encode(claims, key, ALGORITHM, headers={"kid": self.settings.key_id})
        url = f"{api_url}/inApps/v1/subscriptions/{purchase_id}"
        request = httpx2.Request("GET", url, headers={"Authorization": f"Bearer {token}"})
        return send_store_request(request, is_purchase_lookup=True)

    def _decode_transaction(self, signed_transaction: str) -> dict[str, Any]:
        transaction = self._decode_payload(signed_transaction)
        environments = (
            ["Production", "Sandbox"] if self.settings.accepts_sandbox else ["Production"]
        )
        if (
            transaction.get("bundleId") != self.stores.app_id
            or transaction.get("productId") != self.stores.product_id
            or transaction.get("environment") not in environments
        ):
            raise InvalidPurchaseError
        return transaction

    def _decode_payload(self, signed_data: str) -> dict[str, Any]:
        return decode_signed_data(signed_data, self.settings.root_certificates)
