"""Records that a rider's device calendars need to be reconciled with the plan."""

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.models import DeviceSyncRequest, DeviceSyncState, Workout
from leadout.training.planner.state import PENDING_STATUSES

SYNC_JOB_NAME = "connections.sync_device_calendars"


def get_unsent_state(user: User) -> DeviceSyncState:
    """Return the state of a workout whose current version no device has."""
    is_syncing = user.has_device_connection and not user.external_plan
    return DeviceSyncState.PENDING if is_syncing else DeviceSyncState.OFF


def request_device_sync(context: Context, user: User) -> None:
    if not user.has_device_connection:
        return
    context.session.execute(
        insert(DeviceSyncRequest)
        .values(user_id=user.id, version=1, requested_at=context.now)
        .on_conflict_do_update(
            index_elements=["user_id"],
            set_={"version": DeviceSyncRequest.version + 1, "requested_at": context.now},
        )
    )
    context.enqueue_job(SYNC_JOB_NAME, user.id)


def reset_device_sync(context: Context, user: User) -> None:
    """Mark every upcoming workout as unsent. Under external_plan, every workout becomes off."""
    statement = update(Workout).where(Workout.user_id == user.id)
    if not user.external_plan:
        today = user.get_local_date(context.now)
        statement = statement.where(Workout.date >= today, Workout.status.in_(PENDING_STATUSES))
    context.session.execute(statement.values(device_sync_state=get_unsent_state(user)))
    request_device_sync(context, user)
