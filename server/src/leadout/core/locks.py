"""PostgreSQL advisory locks, for work that has no row to lock."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import ColumnElement, func, select

from leadout.core.context import Context, open_context
from leadout.core.services import Services


def acquire_advisory_lock(context: Context, key: str) -> None:
    """Serialise the transactions that share key."""
    context.session.execute(select(func.pg_advisory_xact_lock(_hash_key(key))))


@contextmanager
def try_job_lock(services: Services, key: str) -> Iterator[bool]:
    """Yield whether this job is the only one with key.

    The lock is a transaction that locks no row. PostgreSQL releases it if the worker dies.
    """
    with open_context(services) as context:
        yield bool(context.session.scalar(select(func.pg_try_advisory_xact_lock(_hash_key(key)))))


def _hash_key(key: str) -> ColumnElement[int]:
    return func.hashtextextended(key, 0)
