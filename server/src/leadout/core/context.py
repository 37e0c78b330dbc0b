"""The unit of work that every service function receives."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from leadout.core.services import Services


class Context:
    """One transaction, one reading of the clock, and the side effects that follow the commit."""

    def __init__(self, services: Services) -> None:
        self.services = services
        self.settings = services.settings
        self.now = services.clock.now()
        self.session = Session(services.engine, expire_on_commit=False)
        self._deferred_calls: dict[tuple[Callable[..., None], tuple[str, ...]], None] = {}

    def call_after_commit(self, function: Callable[..., None], *args: str) -> None:
        """Call function(services, *args) after the commit, once however often it is requested."""
        self._deferred_calls[function, args] = None

    def enqueue_job(self, name: str, *args: object) -> None:
        """Enqueue the job after the commit. It receives args as strings."""
        self.call_after_commit(_enqueue_job, name, *map(str, args))

    def commit(self) -> None:
        self.session.commit()
        calls, self._deferred_calls = self._deferred_calls, {}
        for function, args in calls:
            function(self.services, *args)


def _enqueue_job(services: Services, name: str, *args: str) -> None:
    services.job_queue.enqueue_job(name, *args)


@contextmanager
def open_context(services: Services) -> Iterator[Context]:
    """Yield a Context that commits on success and rolls back on an exception."""
    context = Context(services)
    with context.session:
        yield context
        context.commit()
