from base64 import b64decode
from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, Field, Json

from leadout.accounts.models import Tier
from leadout.billing.models import Store, SubscriptionState
from leadout.core.schemas import ApiModel

StoreToken = Annotated[str, Field(max_length=32_000, pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]*$")]


class TierLimitsResponse(ApiModel):
    """null means unlimited."""

    active_plan_count: int | None
    visible_workout_days: int | None
    weekly_message_count: int | None
    history_days: int
    forecast_days: int
    monthly_voice_s: int


class TiersResponse(ApiModel):
    free: TierLimitsResponse
    premium: TierLimitsResponse


class PurchaseRequest(ApiModel):
    store: Store
    purchase_token: StoreToken = Field(
        description="The App Store's signed transaction, or Google Play's purchase token."
    )


class SubscriptionResponse(ApiModel):
    store: Store
    state: SubscriptionState
    expires_at: datetime | None


class EntitlementResponse(ApiModel):
    tier: Tier
    product_id: str
    subscription: SubscriptionResponse | None


class AppStoreNotification(ApiModel):
    signed_payload: StoreToken


class PlayEvent(ApiModel):
    purchase_token: StoreToken


class PlayNotification(ApiModel):
    subscription_notification: PlayEvent | None = None
    voided_purchase_notification: PlayEvent | None = None


class PubSubMessage(ApiModel):
    data: Annotated[Json[PlayNotification], BeforeValidator(lambda data: b64decode(str(data)))]


class PubSubPush(ApiModel):
    message: PubSubMessage
