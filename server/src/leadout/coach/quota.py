"""The free tier's weekly message quota."""

from datetime import date, datetime

from leadout.accounts.models import User
from leadout.billing.limits import PremiumFeature, get_limits, require_premium
from leadout.coach.models import CoachThread
from leadout.coach.schemas import MessageQuota
from leadout.coach.thread import get_or_create_thread
from leadout.core.context import Context
from leadout.training.dates import ONE_WEEK, get_monday


def get_message_quota(context: Context, user: User) -> MessageQuota:
    _, resets_at, used_count = get_week_usage(context, user)
    weekly_count = get_limits(context, user).weekly_message_count
    return MessageQuota(
        weekly_count=weekly_count,
        remaining_count=None if weekly_count is None else max(weekly_count - used_count, 0),
        resets_at=resets_at,
    )


def require_remaining_message(context: Context, user: User) -> None:
    if get_message_quota(context, user).remaining_count == 0:
        require_premium(context, user, PremiumFeature.UNLIMITED_MESSAGES)


def count_message(context: Context, user: User) -> None:
    """The caller holds the rider's lock, so concurrent messages are counted one at a time."""
    if get_limits(context, user).weekly_message_count is None:
        return
    thread = get_or_create_thread(context, user)
    thread.quota_week, thread.quota_resets_at, used_count = get_week_usage(context, user)
    thread.used_message_count = used_count + 1


def get_week_usage(context: Context, user: User) -> tuple[date, datetime, int]:
    """Return the quota week's Monday, its end, and the messages used in it."""
    monday = get_monday(user.get_local_date(context.now))
    thread = context.session.get(CoachThread, user.id)
    if thread and thread.quota_week and thread.quota_resets_at:
        if context.now < thread.quota_resets_at:
            return thread.quota_week, thread.quota_resets_at, thread.used_message_count
        # After a move west, the local date can still lie in the week that has ended.
        monday = max(monday, thread.quota_week + ONE_WEEK)
    return monday, user.get_local_midnight(monday + ONE_WEEK), 0
