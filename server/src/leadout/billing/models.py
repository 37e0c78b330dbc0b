from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from leadout.core.database import Base, UserOwned


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class SubscriptionState(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    # Paid until expires_at, and will not renew.
    CANCELLED = "cancelled"
    # A renewal failed, and the store grants access while it retries.
    GRACE = "grace"
    # A renewal failed or the rider paused, and access has ended.
    ON_HOLD = "on_hold"
    EXPIRED = "expired"
    REFUNDED = "refunded"


class Subscription(UserOwned, Base):
    """The store's last reported status. The primary key binds a purchase to one account."""

    __tablename__ = "subscriptions"
    __table_args__ = (Index(None, "user_id"),)

    store: Mapped[Store] = mapped_column(primary_key=True)
    # The App Store's original transaction id, or Google Play's purchase token.
    purchase_id: Mapped[str] = mapped_column(primary_key=True, info={"secret": True})
    state: Mapped[SubscriptionState]
    expires_at: Mapped[datetime | None]
    checked_at: Mapped[datetime]
    # None once only a notification or a new purchase can change the state.
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
