"""Opens a job's session with a platform, within the platform's rate limit."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta
from functools import partial

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from leadout.connections.models import PlatformGrant, RateLimitPause
from leadout.connections.platforms.errors import PlatformError, RateLimitedError
from leadout.connections.platforms.registry import create_platform_session
from leadout.connections.platforms.session import PlatformSession
from leadout.connections.providers import Provider
from leadout.connections.tokens import get_access_token
from leadout.core.context import Context, open_context
from leadout.core.services import Services

MAX_PAUSE_S = 24 * 60 * 60

logger = logging.getLogger(__name__)


@contextmanager
def open_platform_session(services: Services, grant: PlatformGrant) -> Iterator[PlatformSession]:
    """Yield a session, or raise RateLimitedError during a pause. Hold no row lock around it."""
    with open_context(services) as context:
        resume_at = get_pauses(context).get(grant.provider)
    if resume_at is not None:
        raise RateLimitedError((resume_at - context.now).total_seconds())
    try:
        yield create_platform_session(
            services, grant.provider, partial(get_access_token, services, grant)
        )
    except PlatformError as error:
        logger.warning("Call to %s failed for grant_id=%s: %s", grant.provider, grant.id, error)
        if isinstance(error, RateLimitedError):
            _pause_provider(services, grant.provider, error.retry_after_s)
        raise


def get_pauses(context: Context) -> dict[Provider, datetime]:
    """Return the time at which each paused provider may be called again."""
    query = select(RateLimitPause).where(RateLimitPause.resume_at > context.now)
    return {pause.provider: pause.resume_at for pause in context.session.scalars(query)}


def _pause_provider(services: Services, provider: Provider, duration_s: float) -> None:
    with open_context(services) as context:
        resume_at = context.now + timedelta(seconds=min(duration_s, MAX_PAUSE_S))
        context.session.execute(
            insert(RateLimitPause)
            .values(provider=provider, resume_at=resume_at)
            .on_conflict_do_update(index_elements=["provider"], set_={"resume_at": resume_at})
        )
