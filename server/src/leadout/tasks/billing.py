from contextlib import suppress

from leadout.billing.store_client import StoreUnavailableError
from leadout.billing.subscriptions import claim_due_subscriptions
from leadout.billing.verification import refresh_subscription
from leadout.core.context import open_context
from leadout.core.jobs import Job
from leadout.core.services import Services

JOB_NAME = "billing.check_due_subscriptions"
BATCH_SIZE = 20


def check_due_subscriptions(services: Services) -> None:
    with open_context(services) as context:
        subscriptions = claim_due_subscriptions(context, BATCH_SIZE)
        if len(subscriptions) == BATCH_SIZE:
            context.enqueue_job(JOB_NAME)
    for subscription in subscriptions:
        # The failure is logged, and the subscription is soon due again.
        with suppress(StoreUnavailableError):
            refresh_subscription(services, subscription.store, subscription.purchase_id)


JOBS = [Job(JOB_NAME, check_due_subscriptions, interval_s=60)]
