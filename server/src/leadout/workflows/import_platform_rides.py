"""The job that brings a connection's rides in. It downloads first, and locks the rider after."""

import logging
from contextlib import suppress
from uuid import UUID

from leadout.connections.catch_up import run_catch_up
from leadout.connections.models import Connection, RideImport
from leadout.connections.platform_access import open_platform_session
from leadout.connections.platforms.errors import (
    PlatformError,
    RateLimitedError,
    RejectedError,
    ResourceMissingError,
)
from leadout.connections.platforms.interfaces import ActivityReference, PlatformClient
from leadout.connections.platforms.registry import CLIENT_CLASSES
from leadout.connections.queries import ConnectionRemovedError, lock_connection
from leadout.connections.ride_imports import (
    claim_next_import,
    finish_import,
    has_due_import,
    record_import_failure,
    record_import_success,
)
from leadout.connections.scheduling import IMPORT_JOB_NAME
from leadout.core.context import open_context
from leadout.core.locks import try_job_lock
from leadout.core.services import Services
from leadout.rides.activity import Activity, RecordingInput
from leadout.rides.errors import NotCyclingError, RideFileError
from leadout.rides.models import RideSource
from leadout.rides.recordings import list_recordings
from leadout.workflows.ingest_ride import ingest_ride
from leadout.workflows.remove_rides import remove_recordings

# A long backfill goes to the end of the queue after each batch, so other riders' jobs get a turn.
BATCH_SIZE = 10

logger = logging.getLogger(__name__)


def import_platform_rides(services: Services, connection_id: str) -> None:
    with suppress(ConnectionRemovedError):
        with try_job_lock(services, f"imports:{connection_id}") as is_locked:
            if not is_locked or not _import_batch(services, UUID(connection_id)):
                return
        # This also covers a webhook whose own job has found the lock taken.
        with open_context(services) as context:
            if has_due_import(context, UUID(connection_id)):
                context.enqueue_job(IMPORT_JOB_NAME, connection_id)


def _import_batch(services: Services, connection_id: UUID) -> bool:
    """Return whether every platform call succeeded."""
    with open_context(services) as context:
        _, connection = lock_connection(context, connection_id)
    try:
        with open_platform_session(services, connection.grant) as session:
            client = CLIENT_CLASSES[connection.provider](session)
            if connection.catch_up_due_at <= context.now:
                run_catch_up(services, connection_id, client)
            _import_due_rides(services, connection, client)
    except RateLimitedError:
        return False
    except PlatformError:
        with open_context(services) as context:
            _, connection = lock_connection(context, connection_id)
            record_import_failure(context, connection)
        return False
    return True


def _import_due_rides(services: Services, connection: Connection, client: PlatformClient) -> None:
    for _ in range(BATCH_SIZE):
        with open_context(services) as context:
            claimed = claim_next_import(context, connection.id)
        if claimed is None:
            return
        reference = ActivityReference(
            claimed.external_id, claimed.start_at, claimed.name, claimed.file_url
        )
        try:
            _store_activity(services, claimed, client.fetch_activity(reference))
        except (RejectedError, RideFileError) as error:
            if claimed.is_imported and isinstance(error, ResourceMissingError):
                # An api_url that answers 404 to everything raises here, so it deletes no ride.
                client.fetch_account_id()
            logger.info("Import id=%s yielded no ride: %s", claimed.id, error)
            _skip_activity(services, claimed, error)


def _store_activity(services: Services, claimed: RideImport, activity: Activity) -> None:
    with open_context(services) as context:
        user, connection = lock_connection(context, claimed.connection_id)
        source = RideSource(connection.provider)
        # An imported activity without a recording is one that the rider has deleted.
        if not claimed.is_imported or list_recordings(context, user, source, claimed.external_id):
            ingest_ride(context, user, RecordingInput(source, claimed.external_id, activity))
        ride_import = finish_import(context, claimed)
        ride_import.is_imported = True
        ride_import.start_at = activity.start_at
        record_import_success(context, connection)


def _skip_activity(services: Services, claimed: RideImport, error: Exception) -> None:
    with open_context(services) as context:
        user, connection = lock_connection(context, claimed.connection_id)
        ride_import = finish_import(context, claimed)
        if ride_import.is_imported and isinstance(error, ResourceMissingError | NotCyclingError):
            remove_recordings(context, user, RideSource(connection.provider), claimed.external_id)
            ride_import.is_imported = False
        # Without its row, an activity whose download was refused is requested by the next catch-up.
        is_unused = ride_import.due_at is None and not ride_import.is_imported
        if is_unused and isinstance(error, RejectedError):
            context.session.delete(ride_import)
        record_import_success(context, connection)
