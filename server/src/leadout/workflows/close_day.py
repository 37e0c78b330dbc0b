"""What happens to a rider's plan when a local day ends."""

import logging

from leadout.accounts.models import User
from leadout.accounts.users import lock_user, run_with_user_lock
from leadout.coach.insights.delivery import react_to_closed_day
from leadout.core.context import Context, open_context
from leadout.core.services import Services
from leadout.notifications.updates import publish_update
from leadout.plans.day_cursor import advance_day_cursor, claim_due_riders, has_unclosed_day
from leadout.plans.device_sync import request_device_sync
from leadout.plans.lifecycle import advance_plans
from leadout.plans.race_week import size_race_week
from leadout.plans.repairs import (
    mark_missed_workouts,
    repair_missed_workouts,
    restore_unexpired_workouts,
)
from leadout.plans.ride_adaptation import match_unlinked_rides

JOB_NAME = "plans.close_due_days"
BATCH_SIZE = 200

logger = logging.getLogger(__name__)


def close_day(context: Context, user: User) -> None:
    """Close every day before today, once. The caller holds the rider's lock."""
    if has_unclosed_day(context, user):
        restore_unexpired_workouts(context, user)
        match_unlinked_rides(context, user)
        missed_ids = mark_missed_workouts(context, user)
        advance_plans(context, user)
        # Race week comes first, or it would outdate the repair that a free rider is yet to apply.
        size_race_week(context, user, is_new_day=True)
        repair_missed_workouts(context, user, missed_ids)
        if missed_ids:
            react_to_closed_day(context, user)
        # Another day has entered the range that the devices show.
        request_device_sync(context, user)
        publish_update(context, user.id, "plan")
    advance_day_cursor(context, user)


def close_day_if_due(context: Context, user: User) -> None:
    """Serve a request that arrives before the midnight job. Any other request takes no lock."""
    if has_unclosed_day(context, user) and lock_user(context, user.id):
        close_day(context, user)


def close_due_days(services: Services) -> None:
    """Close the day for one batch of riders, each in a transaction of its own."""
    with open_context(services) as context:
        user_ids = claim_due_riders(context, BATCH_SIZE)
        if len(user_ids) == BATCH_SIZE:
            # Another worker can take the next batch while this one runs.
            context.enqueue_job(JOB_NAME)
    for user_id in user_ids:
        try:
            run_with_user_lock(services, user_id, close_day)
        except Exception:
            # The claim expires, so this rider is retried without holding up the others.
            logger.exception("close_day failed for user_id %s", user_id)
