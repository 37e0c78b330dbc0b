"""The dependencies that an entry point passes in."""

from dataclasses import dataclass

from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy import Engine

from leadout.core.clock import Clock, SystemClock
from leadout.core.database import create_database_engine
from leadout.core.jobs import CeleryJobQueue, JobQueue
from leadout.core.mail import Mailer, SmtpMailer
from leadout.settings import Settings

REDIS_TIMEOUT_S = 2


@dataclass(frozen=True)
class Services:
    settings: Settings
    clock: Clock
    engine: Engine
    redis: Redis
    mailer: Mailer
    job_queue: JobQueue


def create_services(settings: Settings) -> Services:
    return Services(
        settings=settings,
        clock=SystemClock(),
        engine=create_database_engine(settings.database_url, settings.database_pool_size),
        redis=Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_S,
            socket_connect_timeout=REDIS_TIMEOUT_S,
            retry=Retry(NoBackoff(), retries=1),
        ),
        mailer=SmtpMailer(settings.smtp),
        job_queue=CeleryJobQueue(settings),
    )
