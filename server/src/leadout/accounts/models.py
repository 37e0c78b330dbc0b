from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, ForeignKey, Identity, Index, Integer
from sqlalchemy.orm import Mapped, mapped_column

from leadout.core.database import Base, UserOwned, UuidPrimaryKey
from leadout.training.dates import DAYS_PER_WEEK
from leadout.training.thresholds import TargetMode, Thresholds, select_target_mode


class Tier(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class Units(StrEnum):
    METRIC = "metric"
    IMPERIAL = "imperial"


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"


class ThresholdKind(StrEnum):
    """Each value is the name of a User and Thresholds attribute."""

    FTP = "ftp_w"
    THRESHOLD_HR = "thr_hr"
    WEIGHT = "weight_kg"


class User(UuidPrimaryKey, Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("cardinality(weekday_minutes) = 7", name="weekday_count"),)

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    birth_date: Mapped[date | None]
    # Selects the Rider Profile's reference table.
    sex: Mapped[Sex | None]
    units: Mapped[Units] = mapped_column(default=Units.METRIC)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    # The local date on which onboarding was completed.
    sign_up_date: Mapped[date]
    # The Fitness that the rider's weekly hours and target mode implied on sign_up_date.
    seed_fitness: Mapped[float] = mapped_column(default=0)
    disclaimer_at: Mapped[datetime | None]

    # The current values. ThresholdEntry holds their history.
    weight_kg: Mapped[float | None]
    ftp_w: Mapped[float | None]
    thr_hr: Mapped[int | None]

    max_hr: Mapped[int | None]
    recent_weekly_hours: Mapped[float] = mapped_column(default=0)
    # The maximum minutes of riding on each weekday, Monday first.
    weekday_minutes: Mapped[list[int]] = mapped_column(
        ARRAY(Integer), default=lambda: [0] * DAYS_PER_WEEK
    )
    preferred_target_mode: Mapped[TargetMode | None]
    strength_enabled: Mapped[bool] = mapped_column(default=False)
    max_hard_days: Mapped[int] = mapped_column(default=2)
    external_plan: Mapped[bool] = mapped_column(default=False)
    language_model_consent: Mapped[bool] = mapped_column(default=False)

    # Maintained by billing and by connections, for the features below them.
    premium_until: Mapped[datetime | None]
    has_device_connection: Mapped[bool] = mapped_column(default=False)

    @property
    def is_onboarded(self) -> bool:
        return self.birth_date is not None and self.disclaimer_at is not None

    @property
    def thresholds(self) -> Thresholds:
        return Thresholds(ftp_w=self.ftp_w, thr_hr=self.thr_hr, weight_kg=self.weight_kg)

    @property
    def target_mode(self) -> TargetMode:
        return select_target_mode(self.thresholds, self.preferred_target_mode)

    def get_tier(self, now: datetime) -> Tier:
        return Tier.PREMIUM if self.premium_until and self.premium_until > now else Tier.FREE

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(ZoneInfo(self.time_zone)).date()

    def get_local_midnight(self, day: date) -> datetime:
        return datetime.combine(day, time.min, ZoneInfo(self.time_zone))


class ThresholdEntry(UserOwned, Base):
    """A value from effective_date onward. A null value means that the rider cleared it."""

    __tablename__ = "threshold_entries"
    __table_args__ = (Index(None, "user_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[ThresholdKind]
    effective_date: Mapped[date]
    value: Mapped[float | None]


class SignInCode(Base):
    """Holds digests only, so that requesting a code stores no address."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_digest: Mapped[str] = mapped_column(index=True)
    code_digest: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)


class AuthSession(UuidPrimaryKey, UserOwned, Base):
    """One sign-in. Deleting the row revokes every token that was issued for it."""

    __tablename__ = "auth_sessions"
    __table_args__ = (Index(None, "user_id"),)

    expires_at: Mapped[datetime] = mapped_column(index=True)


class IdempotencyRecord(Base):
    """The first response to a write that had an Idempotency-Key."""

    __tablename__ = "idempotency_records"

    key_digest: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    request_digest: Mapped[str]
    status_code: Mapped[int]
    encrypted_body: Mapped[bytes]
    expires_at: Mapped[datetime] = mapped_column(index=True)
