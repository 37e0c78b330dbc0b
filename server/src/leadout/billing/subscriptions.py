"""Stored subscriptions, and the tier that they grant."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, func, select

from leadout.accounts.models import User
from leadout.accounts.users import lock_user
from leadout.billing.models import Store, Subscription, SubscriptionState
from leadout.billing.schemas import EntitlementResponse, SubscriptionResponse
from leadout.billing.store_client import StoreStatus
from leadout.core.context import Context
from leadout.core.errors import ConflictError
from leadout.core.locks import acquire_advisory_lock
from leadout.notifications.updates import publish_update

DEVICE_SYNC_JOB_NAME = "billing.sync_visible_workouts"
ENTITLED_STATES = {SubscriptionState.ACTIVE, SubscriptionState.CANCELLED, SubscriptionState.GRACE}
ENDED_STATES = {SubscriptionState.EXPIRED, SubscriptionState.REFUNDED}
MIN_CHECK_INTERVAL = timedelta(minutes=5)
MAX_CHECK_INTERVAL = timedelta(hours=12)
# A store can report a renewal after the paid period has ended.
RENEWAL_LEEWAY = timedelta(hours=24)


def describe_entitlement(context: Context, user: User) -> EntitlementResponse:
    subscription = context.session.scalar(
        select(Subscription)
        .where(Subscription.user_id == user.id)
        .order_by(Subscription.state.in_(ENDED_STATES), Subscription.expires_at.desc().nulls_last())
        .limit(1)
    )
    return EntitlementResponse(
        tier=user.get_tier(context.now),
        product_id=context.settings.stores.product_id,
        subscription=SubscriptionResponse.model_validate(subscription) if subscription else None,
    )


def record_status(context: Context, status: StoreStatus, claimant: User | None = None) -> None:
    """Store status for its owner. claimant is the rider who presented the purchase, if any."""
    # A request already holds its rider's lock, so riders are always locked before the purchase.
    buyer = _lock_buyer(context, status)
    _lock_stored_owner(context, status)
    acquire_advisory_lock(context, f"purchase:{status.purchase_id}")
    stored = context.session.get(Subscription, (status.store, status.purchase_id))
    previous_owner = _lock_stored_owner(context, status)
    owner = buyer or previous_owner or claimant
    if claimant is not None and owner is not claimant:
        raise ConflictError(
            "purchase_in_use",
            "This subscription belongs to another Leadout account. Sign in with that email.",
        )
    if owner is None or (stored and stored.checked_at > status.checked_at):
        return

    context.session.merge(
        Subscription(
            user_id=owner.id,
            store=status.store,
            purchase_id=status.purchase_id,
            state=status.state,
            expires_at=status.expires_at,
            checked_at=status.checked_at,
            next_check_at=_schedule_check(status),
        )
    )
    if status.replaced_purchase_id:
        _expire_subscription(context, status.store, status.replaced_purchase_id)
    for user in {owner, previous_owner or owner}:
        _update_tier(context, user)


def record_unknown_purchase(context: Context, store: Store, purchase_id: str) -> None:
    """Expire it only after its paid period: a mistyped setting makes every purchase unknown."""
    expires_at = context.session.scalar(
        select(Subscription.expires_at).filter_by(store=store, purchase_id=purchase_id)
    )
    if expires_at is None or expires_at + RENEWAL_LEEWAY <= context.now:
        _expire_subscription(context, store, purchase_id)


def claim_due_subscriptions(context: Context, batch_size: int) -> list[Subscription]:
    """Return subscriptions to check, and postpone them so that a failed check is retried."""
    subscriptions = context.session.scalars(
        select(Subscription)
        .where(Subscription.next_check_at <= context.now)
        .order_by(Subscription.next_check_at)
        .limit(batch_size)
        .with_for_update(skip_locked=True)
    ).all()
    for subscription in subscriptions:
        subscription.next_check_at = context.now + MIN_CHECK_INTERVAL
    return list(subscriptions)


def set_premium_until(context: Context, user: User, premium_until: datetime | None) -> None:
    publish_update(context, user.id, "me", "billing")
    # A comparison of tiers would miss an expiry, which takes effect before the store reports it.
    if premium_until == user.premium_until:
        return
    user.premium_until = premium_until
    publish_update(context, user.id, "plan", "rides", "fitness", "coach")
    if user.has_device_connection:
        context.enqueue_job(DEVICE_SYNC_JOB_NAME, user.id)


def _expire_subscription(context: Context, store: Store, purchase_id: str) -> None:
    subscription = context.session.get(Subscription, (store, purchase_id))
    if subscription and (user := lock_user(context, subscription.user_id)):
        subscription.state = SubscriptionState.EXPIRED
        subscription.next_check_at = None
        _update_tier(context, user)


def _update_tier(context: Context, user: User) -> None:
    access_ends_at = case(
        (Subscription.state == SubscriptionState.ACTIVE, Subscription.expires_at + RENEWAL_LEEWAY),
        else_=Subscription.expires_at,
    )
    premium_until = context.session.scalar(
        select(func.max(access_ends_at)).where(
            Subscription.user_id == user.id, Subscription.state.in_(ENTITLED_STATES)
        )
    )
    set_premium_until(context, user, premium_until)


def _lock_buyer(context: Context, status: StoreStatus) -> User | None:
    try:
        return lock_user(context, UUID(status.account_id or ""))
    except ValueError:
        return None


def _lock_stored_owner(context: Context, status: StoreStatus) -> User | None:
    user_id = context.session.scalar(
        select(Subscription.user_id).filter_by(store=status.store, purchase_id=status.purchase_id)
    )
    return lock_user(context, user_id) if user_id else None


def _schedule_check(status: StoreStatus) -> datetime | None:
    """Regular checks, and one at the expiry, cover lost notifications."""
    if status.state in ENDED_STATES:
        return None
    next_check_at = status.checked_at + MAX_CHECK_INTERVAL
    if status.state in ENTITLED_STATES and status.expires_at:
        next_check_at = min(next_check_at, status.expires_at)
    return max(next_check_at, status.checked_at + MIN_CHECK_INTERVAL)
