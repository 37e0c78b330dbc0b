"""Job names and retry delays of the platform jobs."""

import random
from datetime import datetime, timedelta

IMPORT_JOB_NAME = "connections.import_rides"
REVOKE_JOB_NAME = "connections.revoke_grant"

FIRST_RETRY_DELAY_S = 15
MAX_RETRY_DELAY_S = 3600
MAX_JITTER_FRACTION = 0.25


def compute_retry_at(now: datetime, attempt_count: int) -> datetime:
    """Return the time of the retry after attempt_count failures, with exponential backoff."""
    delay_s = min(FIRST_RETRY_DELAY_S * 2 ** (attempt_count - 1), MAX_RETRY_DELAY_S)
    return now + timedelta(seconds=delay_s * (1 - random.uniform(0, MAX_JITTER_FRACTION)))
