from contextlib import suppress
from uuid import UUID

from leadout.accounts.users import lock_user
from leadout.billing.store_client import StoreUnavailableError
from leadout.billing.subscriptions import DEVICE_SYNC_JOB_NAME, claim_due_subscriptions
from leadout.billing.verification import refresh_subscription
from leadout.core.context import open_context
from leadout.core.jobs import Job
from leadout.core.services import Services
from leadout.plans.device_sync import request_device_sync

CHECK_JOB_NAME = "billing.check_due_subscriptions"
BATCH_SIZE = 20


def check_due_subscriptions(services: Services) -> None:
    with open_context(services) as context:
        subscriptions = claim_due_subscriptions(context, BATCH_SIZE)
        if len(subscriptions) == BATCH_SIZE:
            context.enqueue_job(CHECK_JOB_NAME)
    for subscription in subscriptions:
        # The failure is logged, and the subscription is soon due again.
        with suppress(StoreUnavailableError):
            refresh_subscription(services, subscription.store, subscription.purchase_id)


def sync_visible_workouts(services: Services, user_id: str) -> None:
    """Device calendars hold the workouts that the tier shows, so they follow a tier change."""
    with open_context(services) as context:
        if user := lock_user(context, UUID(user_id)):
            request_device_sync(context, user)


JOBS = [
    Job(CHECK_JOB_NAME, check_due_subscriptions, interval_s=60),
    Job(DEVICE_SYNC_JOB_NAME, sync_visible_workouts),
]
