"""Stores each source's recording, and groups duplicates into one Ride."""

from dataclasses import asdict, dataclass
from datetime import UTC, date, datetime, timedelta

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from leadout.accounts.models import User
from leadout.accounts.thresholds import list_threshold_entries, select_thresholds
from leadout.core.context import Context
from leadout.rides.activity import Activity, RecordingInput
from leadout.rides.errors import InvalidStartError
from leadout.rides.limits import EARLIEST_START_AT, MAX_CLOCK_SKEW, MAX_NAME_LENGTH
from leadout.rides.models import RecordingSamples, Ride, RideRecording, RideSource
from leadout.rides.samples import compress_streams
from leadout.rides.scoring import refresh_ride
from leadout.rides.summary import ActivitySummary, summarize_activity
from leadout.training.ride_metrics import has_power_coverage

DUPLICATE_WINDOW = timedelta(minutes=2)


@dataclass(frozen=True)
class StoredRide:
    """first_changed_date is the date from which Fitness and personal bests are out of date.

    merged_rides have given their recordings to ride, and are left for the caller to delete.
    """

    ride: Ride
    is_new: bool
    first_changed_date: date
    merged_rides: list[Ride]


def store_recording(context: Context, user: User, recording_input: RecordingInput) -> StoredRide:
    """Add a recording, or update the one with its external id. A refused one changes nothing."""
    activity = recording_input.activity
    if not EARLIEST_START_AT <= activity.start_at <= context.now + MAX_CLOCK_SKEW:
        raise InvalidStartError
    summary = summarize_activity(activity)

    recording = _find_recording(context, user, recording_input)
    duplicates = list_rides_starting_near(context, user, activity.start_at)
    if recording is not None and recording.ride not in duplicates:
        duplicates.append(recording.ride)
    previous_dates = [duplicate.date for duplicate in duplicates]
    duplicates.sort(key=lambda duplicate: (duplicate.workout_id is None, duplicate.start_at))
    ride, *merged_rides = duplicates or [_create_ride(context, user, activity.start_at)]

    # A new ride's required columns are unset until refresh_ride returns.
    with context.session.no_autoflush:
        if recording is None:
            recording = RideRecording(
                user_id=user.id,
                source=recording_input.source,
                external_id=recording_input.external_id,
            )
            ride.recordings.append(recording)
        _fill_recording(recording, activity, summary)
        for merged_ride in merged_rides:
            _merge_ride(merged_ride, into=ride)
        ride.rpe = recording_input.rpe or ride.rpe
        refresh_ride(ride)
    context.session.add(ride)
    context.session.flush()
    return StoredRide(ride, not duplicates, min([ride.date, *previous_dates]), merged_rides)


def list_rides_starting_near(context: Context, user: User, start_at: datetime) -> list[Ride]:
    """Return the rides with a recording that starts within DUPLICATE_WINDOW of start_at."""
    ride_ids = select(RideRecording.ride_id).where(
        RideRecording.user_id == user.id,
        RideRecording.start_at.between(start_at - DUPLICATE_WINDOW, start_at + DUPLICATE_WINDOW),
    )
    return list(context.session.scalars(select(Ride).where(Ride.id.in_(ride_ids))))


def list_recordings(
    context: Context, user: User, source: RideSource, external_id: str | None = None
) -> list[RideRecording]:
    """Return the recording with external_id, or all of source's when it is None."""
    query = (
        select(RideRecording)
        .where(RideRecording.user_id == user.id, RideRecording.source == source)
        .options(selectinload(RideRecording.ride).selectinload(Ride.recordings))
    )
    if external_id is not None:
        query = query.where(RideRecording.external_id == external_id)
    return list(context.session.scalars(query))


def count_rides_only_from(context: Context, user: User, source: RideSource) -> int:
    has_other_source = Ride.recordings.any(RideRecording.source != source)
    query = select(func.count()).where(Ride.user_id == user.id, ~has_other_source)
    return context.session.execute(query).scalar_one()


def clean_name(name: str | None) -> str | None:
    """Return a file's or platform's text as one bounded line that PostgreSQL can store."""
    line = " ".join((name or "").replace("\x00", " ").split())
    return line[:MAX_NAME_LENGTH] or None


def _find_recording(
    context: Context, user: User, recording_input: RecordingInput
) -> RideRecording | None:
    recordings = list_recordings(context, user, recording_input.source, recording_input.external_id)
    return recordings[0] if recordings else None


def _create_ride(context: Context, user: User, start_at: datetime) -> Ride:
    entries = list_threshold_entries(context, user)
    thresholds = select_thresholds(entries, user.get_local_date(start_at))
    return Ride(user_id=user.id, time_zone=user.time_zone, **asdict(thresholds))


def _fill_recording(recording: RideRecording, activity: Activity, summary: ActivitySummary) -> None:
    recording.start_at = activity.start_at.astimezone(UTC)
    recording.name = clean_name(activity.name)
    recording.device_name = clean_name(activity.device_name)
    recording.is_indoor = activity.is_indoor
    recording.is_power_estimated = activity.is_power_estimated
    recording.duration_s = summary.duration_s
    recording.distance_m = summary.distance_m
    recording.elevation_gain_m = summary.elevation_gain_m
    recording.has_power = has_power_coverage(summary.streams)
    recording.has_heart_rate = not np.isnan(summary.streams.heart_rate).all()
    recording.samples = RecordingSamples(
        user_id=recording.user_id, compressed_streams=compress_streams(summary.streams)
    )


def _merge_ride(ride: Ride, *, into: Ride) -> None:
    """A recording between two rides joins them, as it would have by arriving first."""
    into.recordings.extend(list(ride.recordings))
    into.rpe = into.rpe or ride.rpe
    into.custom_name = into.custom_name or ride.custom_name
    into.is_power_excluded = into.is_power_excluded or ride.is_power_excluded
