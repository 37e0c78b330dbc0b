"""Fans updates out through Redis to whichever API process holds the rider's WebSocket."""

import logging
from collections.abc import AsyncGenerator
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from leadout.core.context import Context
from leadout.core.services import Services
from leadout.notifications.schemas import Notice, Topic, Update
from leadout.settings import Settings

logger = logging.getLogger(__name__)


def publish_update(
    context: Context, user_id: UUID, *topics: Topic, notice: Notice | None = None
) -> None:
    """Tell the rider's open apps, after the commit, that topics changed."""
    payload = Update(topics=list(topics), notice=notice).model_dump_json(exclude_none=True)
    context.call_after_commit(_publish_payload, _get_channel(context.settings, user_id), payload)


async def subscribe_to_updates(settings: Settings, user_id: UUID) -> AsyncGenerator[str, None]:
    """Yield each Update as JSON. The first has no topics and confirms the subscription."""
    async with (
        Redis.from_url(settings.redis_url, decode_responses=True, socket_timeout=None) as redis,
        redis.pubsub() as subscription,
    ):
        await subscription.subscribe(_get_channel(settings, user_id))
        async for message in subscription.listen():
            is_confirmation = message["type"] == "subscribe"
            yield '{"topics":[]}' if is_confirmation else message["data"]


def _get_channel(settings: Settings, user_id: UUID) -> str:
    return f"{settings.redis_key_prefix}updates:{user_id}"


def _publish_payload(services: Services, channel: str, payload: str) -> None:
    try:
        services.redis.publish(channel, payload)
    except RedisError:
        # The app fetches everything again when its WebSocket reconnects.
        logger.warning("Redis is unavailable; an update was not published")
