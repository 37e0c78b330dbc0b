"""Asks the stores about a purchase: when a rider presents it, on a notification, and regularly."""

import logging
from contextlib import suppress

from leadout.accounts.tokens import authenticate_token
from leadout.billing.app_store import AppStoreClient
from leadout.billing.google_play import GooglePlayClient
from leadout.billing.models import Store
from leadout.billing.schemas import PlayNotification, PurchaseRequest
from leadout.billing.store_client import (
    InvalidPurchaseError,
    StoreClient,
    StoreStatus,
    StoreUnavailableError,
)
from leadout.billing.subscriptions import (
    claim_due_subscriptions,
    record_status,
    record_unknown_purchase,
)
from leadout.core.context import open_context
from leadout.core.rate_limits import enforce_rate_limit
from leadout.core.services import Services

CHECK_JOB_NAME = "billing.check_due_subscriptions"
CHECK_BATCH_SIZE = 20
MAX_VERIFICATIONS_PER_HOUR = 30
GOOGLE_PLAY_WEBHOOK_PATH = "/webhooks/google-play"

logger = logging.getLogger(__name__)


def fetch_purchase_status(
    services: Services, access_token: str, purchase: PurchaseRequest
) -> StoreStatus:
    with open_context(services) as context:
        user = authenticate_token(context, access_token)
        enforce_rate_limit(
            context, f"purchase:{user.id}", MAX_VERIFICATIONS_PER_HOUR, window_s=3600
        )
    client = _create_client(services, purchase.store)
    return client.fetch_status(client.get_purchase_id(purchase.purchase_token))


def receive_app_store_notification(services: Services, signed_payload: str) -> None:
    if purchase_id := _create_app_store_client(services).read_notification(signed_payload):
        refresh_subscription(services, Store.APP_STORE, purchase_id)


def receive_play_notification(
    services: Services, push_token: str, notification: PlayNotification
) -> None:
    audience = services.settings.public_url + GOOGLE_PLAY_WEBHOOK_PATH
    _create_google_play_client(services).verify_push_token(push_token, audience)
    if event := notification.subscription_notification or notification.voided_purchase_notification:
        refresh_subscription(services, Store.GOOGLE_PLAY, event.purchase_token)


def check_due_subscriptions(services: Services) -> None:
    with open_context(services) as context:
        subscriptions = claim_due_subscriptions(context, CHECK_BATCH_SIZE)
        if len(subscriptions) == CHECK_BATCH_SIZE:
            context.enqueue_job(CHECK_JOB_NAME)
    for subscription in subscriptions:
        # The failure is logged, and the subscription is soon due again.
        with suppress(StoreUnavailableError):
            refresh_subscription(services, subscription.store, subscription.purchase_id)


def refresh_subscription(services: Services, store: Store, purchase_id: str) -> None:
    try:
        status = _create_client(services, store).fetch_status(purchase_id)
    except InvalidPurchaseError:
        logger.warning("A purchase is unknown to store=%s under the current settings", store)
        with open_context(services) as context:
            record_unknown_purchase(context, store, purchase_id)
    else:
        with open_context(services) as context:
            record_status(context, status)


def _create_client(services: Services, store: Store) -> StoreClient:
    if store is Store.APP_STORE:
        return _create_app_store_client(services)
    return _create_google_play_client(services)


def _create_app_store_client(services: Services) -> AppStoreClient:
    stores = services.settings.stores
    if stores.app_store is None:
        raise StoreUnavailableError
    return AppStoreClient(stores, stores.app_store, services.clock.now())


def _create_google_play_client(services: Services) -> GooglePlayClient:
    stores = services.settings.stores
    if stores.google_play is None:
        raise StoreUnavailableError
    return GooglePlayClient(stores, stores.google_play, services.clock.now())
