"""Ends Leadout's access to a platform account after a disconnection or an account deletion."""

from collections.abc import Iterable
from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete, select

from leadout.connections.calendar_writer import lock_calendar, open_calendar_writer
from leadout.connections.models import CalendarEntry, PlatformGrant
from leadout.connections.platform_access import open_platform_session
from leadout.connections.platforms.errors import (
    AuthenticationError,
    ForbiddenError,
    PlatformError,
    RejectedError,
)
from leadout.connections.platforms.registry import CLIENT_CLASSES
from leadout.connections.scheduling import compute_retry_at
from leadout.core.context import Context, open_context
from leadout.core.locks import try_job_lock
from leadout.core.services import Services

# About two days of retries. The tokens are then deleted without the platform's confirmation.
MAX_ATTEMPT_COUNT = 60


def revoke_grant(services: Services, grant_id: str) -> None:
    with try_job_lock(services, f"revocation:{grant_id}") as is_locked:
        grant = _claim_grant(services, UUID(grant_id)) if is_locked else None
        if grant is None:
            return
        try:
            # An AuthenticationError shows that access has already ended.
            with suppress(AuthenticationError), lock_calendar(services, grant.id) as entries:
                _clear_calendar(services, grant, entries.values())
                _revoke_tokens(services, grant)
        except PlatformError:
            if grant.revocation_attempt_count < MAX_ATTEMPT_COUNT:
                return
        with open_context(services) as context:
            if _lock_released_grant(context, grant.id):
                context.session.execute(delete(PlatformGrant).filter_by(id=grant.id))


def _claim_grant(services: Services, grant_id: UUID) -> PlatformGrant | None:
    with open_context(services) as context:
        grant = _lock_released_grant(context, grant_id)
        if grant is not None:
            grant.revocation_attempt_count += 1
            grant.revocation_due_at = compute_retry_at(context.now, grant.revocation_attempt_count)
        return grant


def _clear_calendar(
    services: Services, grant: PlatformGrant, entries: Iterable[CalendarEntry]
) -> None:
    for entry in entries:
        if not _is_released(services, grant):
            return
        # A workout that cannot be deleted must not keep the tokens alive.
        with (
            suppress(ForbiddenError, RejectedError),
            open_calendar_writer(services, grant) as writer,
        ):
            writer.delete_workout(entry)


def _revoke_tokens(services: Services, grant: PlatformGrant) -> None:
    if _is_released(services, grant):
        with open_platform_session(services, grant) as session:
            CLIENT_CLASSES[grant.provider](session).revoke_access()


def _is_released(services: Services, grant: PlatformGrant) -> bool:
    """False once the rider has connected the same account again."""
    with open_context(services) as context:
        return _lock_released_grant(context, grant.id) is not None


def _lock_released_grant(context: Context, grant_id: UUID) -> PlatformGrant | None:
    return context.session.scalar(
        select(PlatformGrant)
        .where(PlatformGrant.id == grant_id, PlatformGrant.revocation_due_at.is_not(None))
        .with_for_update()
    )
