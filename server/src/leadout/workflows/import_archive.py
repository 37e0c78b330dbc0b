"""Imports a zip in batches. Each batch commits with the progress, so a job can stop anywhere."""

import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from copy import copy
from itertools import islice
from tempfile import TemporaryFile
from typing import IO
from uuid import UUID

from leadout.accounts.models import User
from leadout.accounts.users import lock_user
from leadout.core.context import Context, open_context
from leadout.core.services import Services
from leadout.notifications.updates import publish_update
from leadout.rides.activity import RecordingInput
from leadout.rides.archives import IMPORT_JOB_NAME, copy_archive_content, finish_archive
from leadout.rides.errors import (
    EmptyArchiveError,
    InterruptedImportError,
    NotRideError,
    RideFileError,
)
from leadout.rides.files.archive import ArchiveEntry, iterate_entries
from leadout.rides.files.reader import read_activity
from leadout.rides.inputs import build_file_input
from leadout.rides.models import ArchiveFile, ArchiveStatus, FileOutcome, RideArchive
from leadout.rides.recordings import StoredRide, clean_name
from leadout.workflows.ingest_ride import apply_history, store_ride

# Every batch makes the rider's open apps refetch, so quick files go in larger batches.
BATCH_DURATION_S = 3
MAX_BATCH_FILE_COUNT = 5000
# After this long the job enqueues itself again, so that other riders' jobs get a worker.
JOB_DURATION_S = 60
MAX_ATTEMPT_COUNT = 5

DecodedEntry = tuple[str, RecordingInput | RideFileError]


class ObsoleteJobError(Exception):
    """The archive was deleted or finished, or another job has advanced it."""


def import_archive(services: Services, archive_id: UUID) -> None:
    with suppress(ObsoleteJobError), TemporaryFile() as file:
        try:
            start_index = _prepare_file(services, archive_id, file)
            _import_entries(services, archive_id, file, start_index)
        except RideFileError as error:
            with _lock_archive(services, archive_id) as (context, _, archive):
                finish_archive(context, archive, error.message)


def _prepare_file(services: Services, archive_id: UUID, file: IO[bytes]) -> int:
    """Copy the zip to file, count its entries, and return the index of the first one pending."""
    with _lock_archive(services, archive_id) as (_, _, archive):
        archive.attempt_count += 1
        if archive.attempt_count > MAX_ATTEMPT_COUNT:
            raise InterruptedImportError
    with open_context(services) as context:
        copy_archive_content(context, archive_id, file)
    if archive.file_count is None:
        # Counting enforces the limits on every nested zip before any ride is stored.
        file_count = sum(1 for _ in iterate_entries(file))
        if file_count == 0:
            raise EmptyArchiveError
        with _lock_archive(services, archive_id) as (_, _, archive):
            archive.file_count = file_count
    return archive.processed_count


def _import_entries(
    services: Services, archive_id: UUID, file: IO[bytes], start_index: int
) -> None:
    deadline_s = time.monotonic() + JOB_DURATION_S
    entries = islice(iterate_entries(file), start_index, None)
    # Decoding, the slow part, happens before the rider is locked.
    while batch := _decode_batch(entries):
        with _lock_archive(services, archive_id) as (context, user, archive):
            if archive.processed_count != start_index:
                raise ObsoleteJobError
            _store_batch(context, user, archive, batch)
            start_index = archive.processed_count
            if archive.processed_count == archive.file_count:
                finish_archive(context, archive)
            elif time.monotonic() > deadline_s:
                context.enqueue_job(IMPORT_JOB_NAME, archive_id)
                return


def _decode_batch(entries: Iterator[ArchiveEntry]) -> list[DecodedEntry]:
    deadline_s = time.monotonic() + BATCH_DURATION_S
    batch = []
    for entry in islice(entries, MAX_BATCH_FILE_COUNT):
        batch.append(_decode_entry(entry))
        if time.monotonic() > deadline_s:
            break
    return batch


def _decode_entry(entry: ArchiveEntry) -> DecodedEntry:
    try:
        content = entry.read_content()
        return entry.name, build_file_input(content, read_activity(content))
    except RideFileError as error:
        # The copy has no traceback, which would keep the file in memory for the whole batch.
        return entry.name, copy(error)


def _store_batch(
    context: Context, user: User, archive: RideArchive, batch: list[DecodedEntry]
) -> None:
    stored_rides = []
    for name, decoded in batch:
        result = _store_entry(context, user, decoded)
        context.session.add(_build_archive_file(archive, name, result))
        archive.processed_count += 1
        if isinstance(result, StoredRide):
            stored_rides.append(result)
    apply_history(context, user, stored_rides)
    archive.attempt_count = 0
    archive.updated_at = context.now
    publish_update(context, user.id, "rides")


def _store_entry(
    context: Context, user: User, decoded: RecordingInput | RideFileError
) -> StoredRide | RideFileError:
    if isinstance(decoded, RideFileError):
        return decoded
    try:
        return store_ride(context, user, decoded)
    except RideFileError as error:
        return error


def _build_archive_file(
    archive: RideArchive, name: str, result: StoredRide | RideFileError
) -> ArchiveFile:
    archive_file = ArchiveFile(
        user_id=archive.user_id,
        archive_id=archive.id,
        index=archive.processed_count,
        name=clean_name(name),
    )
    if isinstance(result, StoredRide):
        archive_file.outcome = FileOutcome.IMPORTED if result.is_new else FileOutcome.DUPLICATE
        archive_file.ride_id = result.ride.id
    else:
        is_skipped = isinstance(result, NotRideError)
        archive_file.outcome = FileOutcome.SKIPPED if is_skipped else FileOutcome.FAILED
        archive_file.message = result.message
    return archive_file


@contextmanager
def _lock_archive(
    services: Services, archive_id: UUID
) -> Iterator[tuple[Context, User, RideArchive]]:
    with open_context(services) as context:
        archive = context.session.get(RideArchive, archive_id)
        user = lock_user(context, archive.user_id) if archive else None
        # The archive can change or be deleted while this job waits for the lock.
        archive = context.session.get(RideArchive, archive_id, populate_existing=True)
        if user is None or archive is None or archive.status is not ArchiveStatus.IMPORTING:
            raise ObsoleteJobError
        yield context, user, archive
