"""Background jobs and the queue that delivers them."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError

from leadout.core.logs import current_request_id
from leadout.settings import Settings

BROKER_TIMEOUT_S = 2

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    """run takes Services, then the enqueued arguments. It must be idempotent.

    A job with interval_s is periodic and takes no arguments.
    """

    name: str
    run: Callable[..., None]
    interval_s: int | None = None


class JobQueue(Protocol):
    def enqueue_job(self, name: str, *args: str) -> None: ...


def create_celery(settings: Settings) -> Celery:
    celery = Celery("leadout", broker=settings.redis_url)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
        worker_hijack_root_logger=False,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": BROKER_TIMEOUT_S,
            "max_retries": 0,
        },
    )
    return celery


class CeleryJobQueue:
    def __init__(self, settings: Settings) -> None:
        self.celery = create_celery(settings)

    def enqueue_job(self, name: str, *args: str) -> None:
        try:
            self.celery.send_task(name, args, headers={"request_id": current_request_id.get()})
        except OperationalError:
            # The pending work is a row, which a periodic job enqueues again.
            logger.warning("Redis is unavailable; job %s was not enqueued", name)
