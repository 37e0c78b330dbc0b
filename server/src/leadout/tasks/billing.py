from leadout.accounts.users import run_with_user_lock
from leadout.billing.subscriptions import DEVICE_SYNC_JOB_NAME
from leadout.billing.verification import (
    CHECK_JOB_NAME,
    check_due_subscriptions,
)
from leadout.core.jobs import Job
from leadout.core.services import Services
from leadout.plans.device_sync import request_device_sync


def sync_visible_workouts(services: Services, user_id: str) -> None:
    """Device calendars hold the workouts that the tier shows, so they follow a tier change."""
    run_with_user_lock(services, user_id, request_device_sync)


JOBS = [
    Job(CHECK_JOB_NAME, check_due_subscriptions, interval_s=60),
    Job(DEVICE_SYNC_JOB_NAME, sync_visible_workouts),
]
