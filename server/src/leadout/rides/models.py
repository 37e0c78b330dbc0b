import datetime as dt
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ARRAY,
    Double,
    ForeignKey,
    Index,
    Integer,
    PrimaryKeyConstraint,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from leadout.core.database import Base, UserOwned, UuidPrimaryKey
from leadout.training.thresholds import TargetMode, Thresholds


class RideSource(StrEnum):
    """Between equally good duplicates, a later member wins."""

    MANUAL = "manual"
    STRAVA = "strava"
    WAHOO = "wahoo"
    GARMIN = "garmin"
    PLAYER = "player"
    FILE = "file"


class RecordingColumns:
    """What a source reports. A Ride holds a copy of these from its best recording."""

    source: Mapped[RideSource]
    external_id: Mapped[str]
    start_at: Mapped[dt.datetime]
    duration_s: Mapped[int]
    distance_m: Mapped[float | None]
    elevation_gain_m: Mapped[float | None]
    device_name: Mapped[str | None]
    is_indoor: Mapped[bool]
    is_power_estimated: Mapped[bool]


class Ride(UuidPrimaryKey, UserOwned, RecordingColumns, Base):
    __tablename__ = "rides"
    __table_args__ = (
        Index(None, "user_id", "date"),
        Index(None, "user_id", "start_at"),
        Index(None, "user_id", postgresql_where=text("needs_rescoring")),
    )

    # The rider's zone at import, so that the local date and time never change.
    time_zone: Mapped[str]
    date: Mapped[dt.date]
    name: Mapped[str | None]

    # The rider's input, which outlives a change of best recording.
    custom_name: Mapped[str | None]
    rpe: Mapped[int | None]
    is_power_excluded: Mapped[bool] = mapped_column(default=False)
    is_ftp_prompt_dismissed: Mapped[bool] = mapped_column(default=False)
    workout_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("workouts.id", ondelete="SET NULL"), index=True
    )

    avg_power: Mapped[float | None]
    max_power: Mapped[float | None]
    weighted_power: Mapped[float | None]
    work_kj: Mapped[float | None]
    avg_hr: Mapped[float | None]
    max_hr: Mapped[float | None]
    avg_cadence: Mapped[float | None]
    avg_temperature_c: Mapped[float | None]
    # Watts at CURVE_DURATIONS_S. Empty where power is absent, estimated or excluded.
    power_curve: Mapped[list[float]] = mapped_column(ARRAY(Double))
    fatigued_power_curve: Mapped[list[float]] = mapped_column(ARRAY(Double))

    # The thresholds that scored the ride. A later value leaves them unchanged.
    ftp_w: Mapped[float | None]
    thr_hr: Mapped[int | None]
    weight_kg: Mapped[float | None]
    intensity: Mapped[float | None]
    load: Mapped[float]
    load_source: Mapped[TargetMode]
    zone_mode: Mapped[TargetMode | None]
    zone_times_s: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    # The zones and fatigued_power_curve predate the thresholds, until rides.rescoring runs.
    needs_rescoring: Mapped[bool] = mapped_column(default=False)

    recordings: Mapped[list["RideRecording"]] = relationship(
        back_populates="ride",
        order_by="RideRecording.source, RideRecording.external_id",
        cascade="all, delete-orphan",
        passive_deletes=True,
    )
    personal_bests: Mapped[list["PersonalBest"]] = relationship(
        order_by="PersonalBest.duration_s", viewonly=True
    )

    @property
    def thresholds(self) -> Thresholds:
        return Thresholds(ftp_w=self.ftp_w, thr_hr=self.thr_hr, weight_kg=self.weight_kg)

    @property
    def local_start_at(self) -> dt.datetime:
        return self.start_at.astimezone(ZoneInfo(self.time_zone))

    @property
    def needs_rating(self) -> bool:
        return self.load_source is TargetMode.RPE and self.rpe is None

    @property
    def ranked_recordings(self) -> list["RideRecording"]:
        """The recordings, best first."""
        return sorted(self.recordings, key=lambda recording: recording.rank, reverse=True)


class RideRecording(UuidPrimaryKey, UserOwned, RecordingColumns, Base):
    """One source's copy of a ride."""

    __tablename__ = "ride_recordings"
    __table_args__ = (
        UniqueConstraint("user_id", "source", "external_id"),
        Index(None, "user_id", "start_at"),
    )

    ride_id: Mapped[UUID] = mapped_column(ForeignKey("rides.id", ondelete="CASCADE"), index=True)
    name: Mapped[str | None]
    has_power: Mapped[bool]
    has_heart_rate: Mapped[bool]

    ride: Mapped[Ride] = relationship(back_populates="recordings")
    samples: Mapped["RecordingSamples"] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def rank(self) -> tuple[bool, bool, bool, int, int, str]:
        """A total order, so that the best duplicate does not depend on the order of arrival."""
        return (
            self.has_power and not self.is_power_estimated,
            self.has_heart_rate,
            self.has_power,
            self.duration_s,
            list(RideSource).index(self.source),
            self.external_id,
        )


class RecordingSamples(UserOwned, Base):
    __tablename__ = "recording_samples"
    __table_args__ = (Index(None, "user_id"),)

    recording_id: Mapped[UUID] = mapped_column(
        ForeignKey("ride_recordings.id", ondelete="CASCADE"), primary_key=True
    )
    compressed_streams: Mapped[bytes]


class PersonalBest(UserOwned, Base):
    """A ride's power for duration_s that beat every earlier ride's."""

    __tablename__ = "personal_bests"
    __table_args__ = (Index(None, "user_id", "date"),)

    ride_id: Mapped[UUID] = mapped_column(
        ForeignKey("rides.id", ondelete="CASCADE"), primary_key=True
    )
    duration_s: Mapped[int] = mapped_column(primary_key=True)
    date: Mapped[dt.date]
    watts: Mapped[float]
    previous_watts: Mapped[float | None]


class DailyFitness(UserOwned, Base):
    """A checkpoint of training.fitness_history. Days with no row are derived when read."""

    __tablename__ = "daily_fitness"
    __table_args__ = (PrimaryKeyConstraint("user_id", "date"),)

    date: Mapped[dt.date]
    fitness: Mapped[float]
    fatigue: Mapped[float]
    form: Mapped[float]
    load: Mapped[float]


class ArchiveStatus(StrEnum):
    IMPORTING = "importing"
    DONE = "done"
    FAILED = "failed"


class FileOutcome(StrEnum):
    IMPORTED = "imported"
    DUPLICATE = "duplicate"
    SKIPPED = "skipped"
    FAILED = "failed"


class RideArchive(UuidPrimaryKey, UserOwned, Base):
    """An uploaded zip and the progress of its import."""

    __tablename__ = "ride_archives"
    __table_args__ = (Index(None, "user_id", "created_at"), Index(None, "status", "updated_at"))

    name: Mapped[str]
    status: Mapped[ArchiveStatus] = mapped_column(default=ArchiveStatus.IMPORTING)
    # None until a job has opened the nested zips.
    file_count: Mapped[int | None]
    processed_count: Mapped[int] = mapped_column(default=0)
    # Jobs started since the last progress.
    attempt_count: Mapped[int] = mapped_column(default=0)
    error_message: Mapped[str | None]
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]


class ArchivePart(UserOwned):
    archive_id: Mapped[UUID] = mapped_column(
        ForeignKey("ride_archives.id", ondelete="CASCADE"), primary_key=True
    )
    index: Mapped[int] = mapped_column(primary_key=True)


class ArchiveChunk(ArchivePart, Base):
    """A slice of the zip's bytes, kept until the import ends."""

    __tablename__ = "ride_archive_chunks"
    __table_args__ = (Index(None, "user_id"),)

    content: Mapped[bytes] = mapped_column(info={"secret": True})


class ArchiveFile(ArchivePart, Base):
    __tablename__ = "ride_archive_files"
    __table_args__ = (Index(None, "user_id"),)

    name: Mapped[str]
    outcome: Mapped[FileOutcome]
    message: Mapped[str | None]
    ride_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("rides.id", ondelete="SET NULL"), index=True
    )
