import logging

from redis import RedisError

from leadout.core.context import Context
from leadout.core.errors import RateLimitError

logger = logging.getLogger(__name__)


def enforce_rate_limit(context: Context, key: str, max_count: int, window_s: int) -> None:
    """Count one request for key, and raise RateLimitError past max_count in a fixed window."""
    window_index, elapsed_s = divmod(int(context.now.timestamp()), window_s)
    redis_key = f"{context.settings.redis_key_prefix}rate:{key}:{window_index}"
    pipeline = context.services.redis.pipeline()
    pipeline.incr(redis_key)
    pipeline.expire(redis_key, window_s)
    try:
        request_count, _ = pipeline.execute()
    except RedisError:
        # Riders stay served. The limits that protect accounts are counted in PostgreSQL.
        logger.warning("Redis is unavailable; the request was not rate-limited")
        return
    if request_count > max_count:
        raise RateLimitError(
            "rate_limited",
            "That’s too many requests. Try again in a little while.",
            retry_after_s=window_s - elapsed_s,
        )
