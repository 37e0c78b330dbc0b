"""Meters calls by the server's clock."""

from datetime import date, datetime, timedelta

from sqlalchemy import func, select

from leadout.accounts.models import User
from leadout.billing.limits import get_limits
from leadout.coach.models import VoiceCall
from leadout.coach.schemas import VoiceAllowance
from leadout.core.context import Context

HEARTBEAT_INTERVAL_S = 5
HEARTBEAT_TIMEOUT_S = 15


def meter_call(call: VoiceCall, now: datetime, *, is_dropped: bool = False) -> None:
    """Charge the whole seconds since the call was last metered. The fraction carries over.

    A dropped call stops costing after HEARTBEAT_TIMEOUT_S. Silence shows a drop only once the
    client has sent a heartbeat, so a client that sends none pays for all the time.
    """
    elapsed_s = compute_unmetered_seconds(call, now)
    call.metered_at += timedelta(seconds=elapsed_s)
    if is_dropped or call.has_heartbeat:
        elapsed_s = min(elapsed_s, HEARTBEAT_TIMEOUT_S)
    call.seconds_used = min(call.seconds_used + elapsed_s, call.allowance_s)


def compute_unmetered_seconds(call: VoiceCall, now: datetime) -> int:
    return max(int((now - call.metered_at).total_seconds()), 0)


def get_voice_allowance(context: Context, user: User) -> VoiceAllowance:
    latest = context.session.scalar(
        select(VoiceCall)
        .where(VoiceCall.user_id == user.id)
        .order_by(VoiceCall.month.desc(), VoiceCall.ended_at.desc().nulls_first())
        .limit(1)
    )
    month, resets_at = get_current_month(context, user, latest)
    used_s = context.session.scalar(
        select(func.sum(VoiceCall.seconds_used)).where(
            VoiceCall.user_id == user.id, VoiceCall.month == month
        )
    )
    monthly_s = get_limits(context, user).monthly_voice_s
    open_call = latest if latest and latest.ended_at is None else None
    # Resuming an open call charges this much, so it is not part of the remaining time.
    unmetered_s = compute_unmetered_seconds(open_call, context.now) if open_call else 0
    pending_s = min(unmetered_s, HEARTBEAT_TIMEOUT_S)
    return VoiceAllowance(
        month=month,
        monthly_s=monthly_s,
        remaining_s=max(monthly_s - (used_s or 0) - pending_s, 0),
        resets_at=resets_at,
        open_call_id=open_call.id if open_call else None,
        last_call_id=latest.id if latest and latest.ended_at else None,
    )


def get_current_month(
    context: Context, user: User, latest: VoiceCall | None
) -> tuple[str, datetime]:
    """Return the month and its end. Its first call fixes the end against changes of zone."""
    first_date = user.get_local_date(context.now).replace(day=1)
    if latest:
        if context.now < latest.month_ends_at:
            return latest.month, latest.month_ends_at
        first_date = max(first_date, get_next_month(date.fromisoformat(f"{latest.month}-01")))
    return f"{first_date:%Y-%m}", user.get_local_midnight(get_next_month(first_date))


def get_next_month(first_date: date) -> date:
    return (first_date + timedelta(days=31)).replace(day=1)
