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
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from leadout.core.database import Base, UserOwned, UuidPrimaryKey
from leadout.plans.models import PlanChange


class Role(StrEnum):
    USER = "user"
    COACH = "coach"


class MessageKind(StrEnum):
    TEXT = "text"
    QUESTION = "question"
    REFERRAL = "referral"
    RECAP = "recap"


class InsightKind(StrEnum):
    PERSONAL_BEST = "personal_best"
    NOTABLE_RIDE = "notable_ride"
    MISSED_WEEKDAY = "missed_weekday"
    HARD_EASY_DAYS = "hard_easy_days"
    RISING_RPE = "rising_rpe"


class MemoryCategory(StrEnum):
    GOAL = "goal"
    INJURY = "injury"
    PREFERENCE = "preference"
    SCHEDULE = "schedule"


class CoachThread(UserOwned, Base):
    __tablename__ = "coach_threads"
    __table_args__ = (PrimaryKeyConstraint("user_id"),)

    # The Monday of the week that used_message_count covers. Its end is fixed in the zone of the
    # week's first message, so that a change of zone refills nothing.
    quota_week: Mapped[dt.date | None]
    quota_resets_at: Mapped[dt.datetime | None]
    used_message_count: Mapped[int] = mapped_column(default=0)
    last_insight_date: Mapped[dt.date | None]
    # Earlier messages may quote the deleted item, so the language model does not receive them.
    memory_deleted_at: Mapped[dt.datetime | None]


class VoiceCall(UuidPrimaryKey, UserOwned, Base):
    """seconds_used is the call's length up to metered_at, and allowance_s its limit."""

    __tablename__ = "voice_calls"
    __table_args__ = (
        Index(None, "user_id", "month"),
        Index(None, "user_id", unique=True, postgresql_where=text("ended_at IS NULL")),
        CheckConstraint("seconds_used BETWEEN 0 AND allowance_s", name="within_allowance"),
    )

    month: Mapped[str]
    month_ends_at: Mapped[dt.datetime]
    allowance_s: Mapped[int]
    seconds_used: Mapped[int]
    started_at: Mapped[dt.datetime]
    metered_at: Mapped[dt.datetime]
    has_heartbeat: Mapped[bool] = mapped_column(default=False)
    ended_at: Mapped[dt.datetime | None]
    recap: Mapped[str | None]


class CoachMessage(UuidPrimaryKey, UserOwned, Base):
    """A message of the chat, or with is_spoken, a turn of a voice call."""

    __tablename__ = "coach_messages"
    __table_args__ = (
        Index(None, "user_id", "sequence_number"),
        Index(None, "user_id", "insight_kind"),
        Index(None, "user_id", postgresql_where=text("is_unread")),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    role: Mapped[Role]
    initiated_by: Mapped[Role] = mapped_column(default=Role.USER)
    kind: Mapped[MessageKind] = mapped_column(default=MessageKind.TEXT)
    text: Mapped[str]
    created_at: Mapped[dt.datetime]
    is_unread: Mapped[bool] = mapped_column(default=False)
    is_spoken: Mapped[bool] = mapped_column(default=False)
    is_model_written: Mapped[bool] = mapped_column(default=False)
    insight_kind: Mapped[InsightKind | None]
    options: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    sources: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    form_effect: Mapped[dict[str, Any] | None]
    # The Request that a follow-up such as "Friday instead" modifies.
    answered_request: Mapped[dict[str, Any] | None]
    proposed_change_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("plan_changes.id", ondelete="SET NULL"), index=True
    )
    # The message quotes the ride, so it is deleted with it.
    ride_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), index=True
    )
    voice_call_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("voice_calls.id", ondelete="CASCADE"), index=True
    )

    proposed_change: Mapped[PlanChange | None] = relationship(lazy="selectin")
    saved_memories: Mapped[list["MemoryItem"]] = relationship(lazy="selectin")


class MemoryItem(UuidPrimaryKey, UserOwned, Base):
    """subject holds the words that identify the fact, so that a restatement updates it."""

    __tablename__ = "memory_items"
    __table_args__ = (Index(None, "user_id"),)

    category: Mapped[MemoryCategory]
    text: Mapped[str]
    subject: Mapped[str]
    updated_at: Mapped[dt.datetime]
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("coach_messages.id", ondelete="SET NULL"), index=True
    )
