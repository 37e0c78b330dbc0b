import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    PrimaryKeyConstraint,
    UniqueConstraint,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from leadout.core.database import Base, UserOwned, UuidPrimaryKey
from leadout.training.planner import (
    ClubEffort,
    Discipline,
    EventKind,
    Priority,
    UnavailableReason,
    WorkoutStatus,
)
from leadout.training.planner.state import PENDING_STATUSES
from leadout.training.workouts import Prescription, build_workout
from leadout.training.workouts import Workout as WorkoutContent


class PlanStatus(StrEnum):
    ACTIVE = "active"
    ARCHIVED = "archived"


class DeviceSyncState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    OFF = "off"


class ChangeOrigin(StrEnum):
    REPAIR = "repair"
    COACH = "coach"
    AUTO = "auto"
    EVENT = "event"
    VOICE = "voice"
    RIDER = "rider"


class ChangeState(StrEnum):
    PROPOSED = "proposed"
    APPLIED = "applied"
    DECLINED = "declined"
    UNDONE = "undone"
    SUPERSEDED = "superseded"


class ChangeKind(StrEnum):
    MOVE = "move"
    SHORTEN = "shorten"
    EASE = "ease"
    SWAP = "swap"
    SKIP = "skip"
    LIGHTEN_WEEK = "lighten_week"
    AVAILABILITY = "availability"
    OVERRIDE = "override"
    SAVE_PERIOD = "save_period"
    REMOVE_PERIOD = "remove_period"
    SAVE_EVENT = "save_event"
    REMOVE_EVENT = "remove_event"
    CREATE_PLAN = "create_plan"
    ARCHIVE_PLAN = "archive_plan"
    EXTEND_PLAN = "extend_plan"
    PROFILE = "profile"
    REPAIR = "repair"
    AUTO_EASE = "auto_ease"
    PROGRESSION = "progression"
    RACE_WEEK = "race_week"


class Event(UuidPrimaryKey, UserOwned, Base):
    """A race, an event or a club ride. For a weekly club ride, date is the first occurrence."""

    __tablename__ = "events"
    __table_args__ = (Index(None, "user_id", "date"),)

    name: Mapped[str]
    date: Mapped[dt.date]
    priority: Mapped[Priority]
    kind: Mapped[EventKind]
    discipline: Mapped[Discipline | None]
    duration_s: Mapped[int | None]
    effort: Mapped[ClubEffort | None]
    start_time: Mapped[dt.time | None]
    repeats_weekly: Mapped[bool]
    repeat_until: Mapped[dt.date | None]
    # The row outlives its removal, so that an undo also restores the rows that refer to it.
    is_removed: Mapped[bool] = mapped_column(default=False)


class Plan(UuidPrimaryKey, UserOwned, Base):
    """A plan without goal_event is for general fitness, and its end_date advances every week."""

    __tablename__ = "plans"
    __table_args__ = (
        Index(None, "user_id", "status"),
        CheckConstraint("start_date <= end_date", name="date_order"),
    )

    goal_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("events.id", ondelete="SET NULL"), index=True
    )
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    status: Mapped[PlanStatus]
    is_next_goal_dismissed: Mapped[bool] = mapped_column(default=False)

    goal_event: Mapped[Event | None] = relationship(lazy="joined", viewonly=True)


class Workout(UuidPrimaryKey, UserOwned, Base):
    """Stores the prescription only. The name, steps and targets derive from it."""

    __tablename__ = "workouts"
    __table_args__ = (Index(None, "user_id", "date"),)

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"), index=True)
    date: Mapped[dt.date]
    structure_key: Mapped[str]
    level: Mapped[int]
    duration_s: Mapped[int]
    planned_load: Mapped[float]
    status: Mapped[WorkoutStatus]
    is_key: Mapped[bool]
    is_pinned: Mapped[bool]
    moved_from: Mapped[dt.date | None]
    device_sync_state: Mapped[DeviceSyncState]
    # The ride that the rider linked or unlinked. Automatic matching does not override that.
    manual_ride_id: Mapped[UUID | None]

    @property
    def prescription(self) -> Prescription:
        return Prescription(self.structure_key, self.level, self.duration_s)

    @property
    def content(self) -> WorkoutContent:
        return build_workout(self.prescription)

    @property
    def pending_status(self) -> WorkoutStatus:
        """The status that this workout has whenever it is still to be done."""
        return WorkoutStatus.MOVED if self.moved_from else WorkoutStatus.PLANNED

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_STATUSES


class AvailabilityOverride(UserOwned, Base):
    __tablename__ = "availability_overrides"
    __table_args__ = (PrimaryKeyConstraint("user_id", "date"),)

    date: Mapped[dt.date]
    max_minutes: Mapped[int]


class UnavailablePeriod(UuidPrimaryKey, UserOwned, Base):
    __tablename__ = "unavailable_periods"
    __table_args__ = (
        UniqueConstraint("user_id", "end_date", "start_date", "reason"),
        CheckConstraint("start_date <= end_date", name="date_order"),
    )

    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    reason: Mapped[UnavailableReason]


class PlanChange(UuidPrimaryKey, UserOwned, Base):
    """edits is the request, which can be run again. patch is its result, which can be reversed."""

    __tablename__ = "plan_changes"
    __table_args__ = (
        Index(None, "user_id", "sequence_number"),
        Index(None, "user_id", "created_at"),
        Index("ix_plan_changes_unseen", "user_id", postgresql_where=text("needs_attention")),
        UniqueConstraint("user_id", "deduplication_key"),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # Not a foreign key: the change that creates a plan exists before the plan does.
    plan_id: Mapped[UUID | None]
    origin: Mapped[ChangeOrigin]
    kind: Mapped[ChangeKind]
    state: Mapped[ChangeState]
    title: Mapped[str]
    cause: Mapped[str | None]
    # Both are kept out of the export, because they hold workouts that the rider's tier may hide.
    edits: Mapped[list[dict[str, Any]]] = mapped_column(info={"secret": True})
    patch: Mapped[dict[str, Any]] = mapped_column(info={"secret": True})
    # The missed workouts, or the ride, that caused an automatic change.
    trigger_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # Set on a change that may happen only once, for example once in an ISO week.
    deduplication_key: Mapped[str | None]
    needs_attention: Mapped[bool] = mapped_column(default=False)
    superseded_by_id: Mapped[UUID | None]
    created_at: Mapped[dt.datetime]
    resolved_at: Mapped[dt.datetime | None]


class DayCursor(UserOwned, Base):
    """Every day before open_date is closed. The midnight job next visits the rider at due_at."""

    __tablename__ = "day_cursors"
    __table_args__ = (PrimaryKeyConstraint("user_id"),)

    open_date: Mapped[dt.date]
    due_at: Mapped[dt.datetime] = mapped_column(index=True)


class DeviceSyncRequest(UserOwned, Base):
    """The rider's device calendars are out of date. version increases with every request."""

    __tablename__ = "device_sync_requests"
    __table_args__ = (PrimaryKeyConstraint("user_id"),)

    version: Mapped[int]
    requested_at: Mapped[dt.datetime] = mapped_column(index=True)
