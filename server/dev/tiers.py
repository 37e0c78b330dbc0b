from datetime import timedelta

from leadout.accounts.models import Tier, User
from leadout.billing.subscriptions import set_premium_until
from leadout.core.context import Context

GRANT_DURATION = timedelta(days=20 * 365)


def set_tier(context: Context, user: User, tier: Tier) -> None:
    """Grant or end Premium without a purchase."""
    premium_until = context.now + GRANT_DURATION if tier is Tier.PREMIUM else None
    set_premium_until(context, user, premium_until)
