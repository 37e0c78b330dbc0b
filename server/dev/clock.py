from datetime import UTC, datetime, timedelta

from redis import RedisError

from leadout.core.services import Services


class OffsetClock:
    """The system clock plus an offset, which the API and the worker share through Redis."""

    def __init__(self, services: Services) -> None:
        self.redis = services.redis
        self.key = f"{services.settings.redis_key_prefix}dev:clock_offset_s"

    def now(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self.get_offset_s())

    def get_offset_s(self) -> float:
        try:
            return float(self.redis.get(self.key) or 0)
        except RedisError:
            # The production clock works without Redis, so this one must too.
            return 0

    def set_offset_s(self, offset_s: float) -> None:
        self.redis.set(self.key, offset_s)


class FixedClock:
    """Returns the same instant until it is set or advanced."""

    def __init__(self, instant: datetime) -> None:
        self.instant = instant

    def now(self) -> datetime:
        return self.instant

    def set_time(self, instant: datetime) -> None:
        self.instant = instant.astimezone(UTC)

    def advance_time(self, **duration: float) -> None:
        """duration holds the keyword arguments of timedelta."""
        self.instant += timedelta(**duration)
