"""Job names, retry delays and mutual exclusion of the platform jobs."""

import random
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

from sqlalchemy import func, select

from leadout.core.context import open_context
from leadout.core.services import Services

IMPORT_JOB_NAME = "connections.import_rides"
REVOKE_JOB_NAME = "connections.revoke_grant"

FIRST_RETRY_DELAY_S = 15
MAX_RETRY_DELAY_S = 3600
MAX_JITTER_FRACTION = 0.25


def compute_retry_at(now: datetime, attempt_count: int) -> datetime:
    """Return the time of the retry after attempt_count failures, with exponential backoff."""
    delay_s = min(FIRST_RETRY_DELAY_S * 2 ** (attempt_count - 1), MAX_RETRY_DELAY_S)
    return now + timedelta(seconds=delay_s * (1 - random.uniform(0, MAX_JITTER_FRACTION)))


@contextmanager
def try_job_lock(services: Services, key: str) -> Iterator[bool]:
    """Yield whether this job is the only one with key.

    The lock is a transaction that locks no row. PostgreSQL releases it if the worker dies.
    """
    with open_context(services) as context:
        lock_id = func.hashtextextended(key, 0)
        yield bool(context.session.scalar(select(func.pg_try_advisory_xact_lock(lock_id))))
