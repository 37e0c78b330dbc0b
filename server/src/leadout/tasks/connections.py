from leadout.connections.authorization import delete_expired_attempts
from leadout.connections.calendar_sync import sync_device_calendars
from leadout.connections.due_work import (
    enqueue_due_calendar_syncs,
    enqueue_due_imports,
    enqueue_due_revocations,
)
from leadout.connections.revocation import revoke_grant
from leadout.connections.scheduling import IMPORT_JOB_NAME, REVOKE_JOB_NAME
from leadout.core.context import open_context
from leadout.core.jobs import Job
from leadout.core.services import Services
from leadout.plans.device_sync import SYNC_JOB_NAME
from leadout.workflows.import_platform_rides import import_platform_rides


def enqueue_due_work(services: Services) -> None:
    with open_context(services) as context:
        enqueue_due_imports(context)
        enqueue_due_calendar_syncs(context)
        enqueue_due_revocations(context)


def delete_expired_rows(services: Services) -> None:
    with open_context(services) as context:
        delete_expired_attempts(context)


JOBS = [
    Job(IMPORT_JOB_NAME, import_platform_rides),
    Job(SYNC_JOB_NAME, sync_device_calendars),
    Job(REVOKE_JOB_NAME, revoke_grant),
    Job("connections.enqueue_due_work", enqueue_due_work, interval_s=30),
    Job("connections.delete_expired_rows", delete_expired_rows, interval_s=3600),
]
