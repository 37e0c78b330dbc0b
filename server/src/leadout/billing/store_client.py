"""What the App Store and Google Play clients share."""

import logging
from dataclasses import dataclass
from datetime import datetime
from http import HTTPStatus
from typing import Protocol

import httpx2

from leadout.billing.models import Store, SubscriptionState
from leadout.core.errors import InvalidInputError, UnavailableError

REQUEST_TIMEOUT_S = 8
UNKNOWN_PURCHASE_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

logger = logging.getLogger(__name__)


class InvalidPurchaseError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("purchase_invalid", "The store doesn’t recognise this purchase.")


class StoreUnavailableError(UnavailableError):
    def __init__(self) -> None:
        super().__init__(
            "store_unavailable", "We couldn’t confirm your purchase with the store yet."
        )


@dataclass(frozen=True)
class StoreStatus:
    store: Store
    purchase_id: str
    state: SubscriptionState
    expires_at: datetime | None
    checked_at: datetime
    # The id of the rider who was signed in at the purchase. None for one made outside the app.
    account_id: str | None
    replaced_purchase_id: str | None = None


class StoreClient(Protocol):
    def get_purchase_id(self, purchase_token: str) -> str:
        """Return the subscription's identifier in the token that the store gave the app."""

    def fetch_status(self, purchase_id: str) -> StoreStatus: ...


def send_store_request(
    request: httpx2.Request, *, is_purchase_lookup: bool = False
) -> httpx2.Response:
    try:
        with httpx2.Client(timeout=REQUEST_TIMEOUT_S) as client:
            response = client.send(request)
    except httpx2.HTTPError as error:
        logger.warning("Store request failed: %s", type(error).__name__)
        raise StoreUnavailableError from None
    if is_purchase_lookup and response.status_code in UNKNOWN_PURCHASE_STATUSES:
        raise InvalidPurchaseError
    if not response.is_success:
        logger.warning("Store request failed with status %s", response.status_code)
        raise StoreUnavailableError
    return response
