from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from leadout.connections.providers import Provider
from leadout.core.database import Base, UserOwned, UuidPrimaryKey

SECRET = {"secret": True}


class PlatformGrant(UuidPrimaryKey, Base):
    """Leadout's access to one platform account.

    It has no user_id, because it outlives the connection and the account until a job has cleared
    the device calendar and revoked the tokens.
    """

    __tablename__ = "platform_grants"
    __table_args__ = (UniqueConstraint("provider", "account_id"),)

    provider: Mapped[Provider]
    account_id: Mapped[str]
    granted_scope: Mapped[str]
    # Null once the platform has refused the refresh token.
    encrypted_tokens: Mapped[bytes | None] = mapped_column(info=SECRET)
    revocation_due_at: Mapped[datetime | None] = mapped_column(index=True)
    revocation_attempt_count: Mapped[int] = mapped_column(default=0)


class Connection(UuidPrimaryKey, UserOwned, Base):
    __tablename__ = "connections"
    __table_args__ = (UniqueConstraint("user_id", "provider"),)

    provider: Mapped[Provider]
    grant_id: Mapped[UUID] = mapped_column(ForeignKey("platform_grants.id"), unique=True)
    can_import_rides: Mapped[bool]
    can_send_workouts: Mapped[bool]
    last_sync_at: Mapped[datetime | None]

    # The end of the period that the last catch-up covered. Null until the backfill has run.
    caught_up_at: Mapped[datetime | None]
    catch_up_due_at: Mapped[datetime] = mapped_column(index=True)
    calendar_due_at: Mapped[datetime | None] = mapped_column(index=True)

    # Consecutive failed runs of each job.
    import_failure_count: Mapped[int] = mapped_column(default=0)
    calendar_failure_count: Mapped[int] = mapped_column(default=0)

    grant: Mapped[PlatformGrant] = relationship(lazy="joined", innerjoin=True)


class AuthorizationAttempt(UuidPrimaryKey, UserOwned, Base):
    """An OAuth flow in progress. The callback replaces state_digest with ticket_digest."""

    __tablename__ = "authorization_attempts"
    __table_args__ = (Index(None, "user_id"),)

    provider: Mapped[Provider]
    expires_at: Mapped[datetime]
    state_digest: Mapped[str | None] = mapped_column(unique=True, info=SECRET)
    ticket_digest: Mapped[str | None] = mapped_column(info=SECRET)
    encrypted_code: Mapped[bytes] = mapped_column(default=b"", info=SECRET)
    granted_scope: Mapped[str] = mapped_column(default="")


class RideImport(UuidPrimaryKey, UserOwned, Base):
    """One activity on a platform. It is pending while due_at is set."""

    __tablename__ = "ride_imports"
    __table_args__ = (
        UniqueConstraint("connection_id", "external_id"),
        Index(None, "user_id"),
        Index(None, "connection_id", "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )

    connection_id: Mapped[UUID] = mapped_column(ForeignKey("connections.id", ondelete="CASCADE"))
    external_id: Mapped[str]
    created_at: Mapped[datetime]
    start_at: Mapped[datetime | None]
    name: Mapped[str | None]
    file_url: Mapped[str | None] = mapped_column(info=SECRET)
    due_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_imported: Mapped[bool] = mapped_column(default=False)


class CalendarEntry(Base):
    """A workout on a device calendar. It outlives the workout until the copy is deleted."""

    __tablename__ = "calendar_entries"

    grant_id: Mapped[UUID] = mapped_column(
        ForeignKey("platform_grants.id", ondelete="CASCADE"), primary_key=True
    )
    workout_id: Mapped[UUID] = mapped_column(primary_key=True)
    scheduled_date: Mapped[date]
    definition_id: Mapped[int | None] = mapped_column(BigInteger)
    schedule_id: Mapped[int | None] = mapped_column(BigInteger)
    # Null from before the first request of a write until the platform confirms the last.
    content_hash: Mapped[str | None]


class CalendarFeed(UuidPrimaryKey, UserOwned, Base):
    """The feed's address holds this row's ID and a signature of it."""

    __tablename__ = "calendar_feeds"
    __table_args__ = (UniqueConstraint("user_id"),)


class RateLimitPause(Base):
    """Platforms count requests per application, so one 429 pauses the jobs of every rider."""

    __tablename__ = "rate_limit_pauses"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    resume_at: Mapped[datetime]
