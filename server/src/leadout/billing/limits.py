"""Every difference between the free and Premium tiers."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum

from leadout.accounts.models import Tier, User
from leadout.core.context import Context
from leadout.core.errors import TierLimitError


@dataclass(frozen=True)
class TierLimits:
    """None means unlimited."""

    active_plan_count: int | None
    visible_workout_days: int | None
    weekly_message_count: int | None
    history_days: int
    forecast_days: int
    monthly_voice_s: int


LIMITS_BY_TIER = {
    Tier.FREE: TierLimits(
        active_plan_count=1,
        visible_workout_days=14,
        weekly_message_count=5,
        history_days=7,
        forecast_days=30,
        monthly_voice_s=0,
    ),
    Tier.PREMIUM: TierLimits(
        active_plan_count=None,
        visible_workout_days=None,
        weekly_message_count=None,
        history_days=365,
        forecast_days=90,
        monthly_voice_s=600,
    ),
}


class PremiumFeature(StrEnum):
    """Each value is the code of the 402 response, which tells the Paywall what to lead with."""

    MULTIPLE_PLANS = "plan_limit"
    FULL_PLAN = "workout_locked"
    UNLIMITED_MESSAGES = "message_limit"
    RIDE_REVIEWS = "review_locked"
    VOICE_CALL = "voice_locked"
    ROUTE_STRATEGY = "route_strategy_locked"
    ANALYTICS = "analytics_locked"


REFUSAL_MESSAGES = {
    PremiumFeature.MULTIPLE_PLANS: "Free includes one active plan. Premium has no limit.",
    PremiumFeature.FULL_PLAN: "Free shows the next 14 days. Premium shows your whole plan.",
    PremiumFeature.UNLIMITED_MESSAGES: "You’ve used this week’s 5 Coach messages.",
    PremiumFeature.RIDE_REVIEWS: "A Coach review of every ride is part of Premium.",
    PremiumFeature.VOICE_CALL: "The monthly voice call is part of Premium.",
    PremiumFeature.ROUTE_STRATEGY: "Route strategy is part of Premium.",
    PremiumFeature.ANALYTICS: "Power analytics are part of Premium.",
}


def get_limits(context: Context, user: User) -> TierLimits:
    return LIMITS_BY_TIER[user.get_tier(context.now)]


def is_premium(context: Context, user: User) -> bool:
    return user.get_tier(context.now) is Tier.PREMIUM


def require_premium(context: Context, user: User, feature: PremiumFeature) -> None:
    if not is_premium(context, user):
        raise TierLimitError(feature.value, REFUSAL_MESSAGES[feature])


def get_last_visible_date(context: Context, user: User) -> date:
    """Return the last date whose workouts the rider may see. Today is the first visible day."""
    day_count = get_limits(context, user).visible_workout_days
    if day_count is None:
        return date.max
    return user.get_local_date(context.now) + timedelta(days=day_count - 1)
