from datetime import timedelta

from leadout.accounts.models import Tier, User
from leadout.core.context import Context
from leadout.notifications.updates import publish_update

GRANT_DURATION = timedelta(days=20 * 365)


def set_tier(context: Context, user: User, tier: Tier) -> None:
    """Grant or end Premium without a purchase."""
    user.premium_until = context.now + GRANT_DURATION if tier is Tier.PREMIUM else None
    publish_update(context, user.id, "me", "billing", "plan", "rides", "fitness", "coach")
