"""The queue of activities to fetch, which webhooks and catch-ups fill."""

from collections.abc import Iterable
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from leadout.connections.models import Connection, RideImport
from leadout.connections.platforms.interfaces import ActivityReference
from leadout.connections.scheduling import compute_retry_at
from leadout.connections.schemas import ImportProgress
from leadout.core.context import Context
from leadout.notifications.updates import publish_update

# Garmin's backfill arrives as many webhooks, which the rider sees as one import.
BATCH_ARRIVAL_WINDOW = timedelta(minutes=10)


def request_imports(
    context: Context,
    connection: Connection,
    references: Iterable[ActivityReference],
    *,
    should_refetch: bool = False,
) -> None:
    """Make references due. An activity that was fetched before is due only with should_refetch."""
    shared_values = {
        "user_id": connection.user_id,
        "connection_id": connection.id,
        "created_at": context.now,
        "due_at": context.now,
    }
    rows = {reference.external_id: asdict(reference) | shared_values for reference in references}
    if not rows:
        return
    statement = insert(RideImport)
    context.session.execute(
        statement.on_conflict_do_update(
            index_elements=["connection_id", "external_id"],
            set_={"due_at": context.now, "file_url": statement.excluded.file_url},
            where=None if should_refetch else RideImport.due_at.is_not(None),
        ),
        list(rows.values()),
    )


def has_due_import(context: Context, connection_id: UUID) -> bool:
    return _lock_next_import(context, connection_id) is not None


def claim_next_import(context: Context, connection_id: UUID) -> RideImport | None:
    """Return the newest due activity, with its retry already scheduled in case the job dies."""
    ride_import = _lock_next_import(context, connection_id)
    if ride_import is not None:
        ride_import.attempt_count += 1
        ride_import.due_at = compute_retry_at(context.now, ride_import.attempt_count)
    return ride_import


def finish_import(context: Context, claimed_import: RideImport) -> RideImport:
    """Return the current row, which stays due if a webhook changed it since it was claimed."""
    ride_import = context.session.get_one(RideImport, claimed_import.id, with_for_update=True)
    if ride_import.due_at == claimed_import.due_at:
        ride_import.due_at = ride_import.file_url = None
    ride_import.attempt_count = 0
    return ride_import


def record_import_success(context: Context, connection: Connection) -> None:
    connection.import_failure_count = 0
    connection.last_sync_at = context.now
    publish_update(context, connection.user_id, "connections")


def record_import_failure(context: Context, connection: Connection) -> None:
    connection.import_failure_count += 1
    publish_update(context, connection.user_id, "connections")


def get_import_progress(context: Context, connection: Connection) -> ImportProgress | None:
    """Count the activities that were queued with, or after, the oldest pending new one."""
    is_own = RideImport.connection_id == connection.id
    oldest_created_at = context.session.scalar(
        select(func.min(RideImport.created_at)).where(
            is_own, RideImport.due_at.is_not(None), ~RideImport.is_imported
        )
    )
    if oldest_created_at is None:
        return None
    total_count, pending_count = context.session.execute(
        select(func.count(), func.count(RideImport.due_at)).where(
            is_own, RideImport.created_at >= oldest_created_at - BATCH_ARRIVAL_WINDOW
        )
    ).one()
    return ImportProgress(done_count=total_count - pending_count, total_count=total_count)


def _lock_next_import(context: Context, connection_id: UUID) -> RideImport | None:
    return context.session.scalar(
        select(RideImport)
        .join(Connection)
        .where(Connection.id == connection_id, Connection.can_import_rides)
        .where(RideImport.due_at <= context.now)
        .order_by(RideImport.start_at.desc().nulls_first())
        .limit(1)
        .with_for_update(of=RideImport)
    )
