"""The OAuth flow: start in the app, consent in the browser, finish in the app.

The callback connects nothing, because anyone can open a link that another rider started. It gives
the browser a ticket, which only the rider who started the flow can redeem. Someone who passes the
link on never sees the ticket, and the person who opens it is not signed in as that rider.
"""

import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from threading import BoundedSemaphore
from urllib.parse import urlencode

from sqlalchemy import ColumnElement, delete, select

from leadout.accounts.models import User
from leadout.accounts.tokens import InvalidTokenError
from leadout.accounts.users import lock_user
from leadout.connections.grants import AuthorizedAccount, save_connection
from leadout.connections.models import AuthorizationAttempt, Connection
from leadout.connections.platforms.errors import PlatformError
from leadout.connections.platforms.registry import (
    CLIENT_CLASSES,
    create_oauth_client,
    create_platform_session,
    find_provider_settings,
)
from leadout.connections.providers import PROVIDER_NAMES, Provider
from leadout.connections.schemas import AuthorizationCallback
from leadout.core.context import Context
from leadout.core.encryption import compute_digest, create_cipher
from leadout.core.errors import NotFoundError, UnavailableError

ATTEMPT_LIFETIME = timedelta(minutes=15)
# An exchange occupies one of the API's request slots, and a slow platform must not take them all.
MAX_CONCURRENT_EXCHANGE_COUNT = 4

logger = logging.getLogger(__name__)
_exchange_semaphore = BoundedSemaphore(MAX_CONCURRENT_EXCHANGE_COUNT)


def start_authorization(context: Context, user: User, provider: Provider) -> str:
    """Return the address of the platform's consent page."""
    if find_provider_settings(context.settings, provider) is None:
        raise NotFoundError("platform_not_offered", f"{PROVIDER_NAMES[provider]} isn’t available.")
    state = secrets.token_urlsafe()
    attempt = AuthorizationAttempt(
        user_id=user.id,
        provider=provider,
        state_digest=compute_digest(context.settings, "oauth_state", state),
        expires_at=context.now + ATTEMPT_LIFETIME,
    )
    context.session.add(attempt)
    context.session.flush()
    return create_oauth_client(context.services, provider).build_authorization_url(
        state, _derive_code_verifier(context, attempt)
    )


def receive_callback(context: Context, provider: Provider, callback: AuthorizationCallback) -> str:
    """Use up the callback's state, and return the link that takes the browser back to the app."""
    digest = compute_digest(context.settings, "oauth_state", callback.state)
    attempt = _lock_attempt(context, provider, AuthorizationAttempt.state_digest == digest)
    if attempt is None:
        result = {"error": "expired"}
    elif not callback.code:
        context.session.delete(attempt)
        result = {"error": "denied"}
    else:
        result = {"ticket": _issue_ticket(context, attempt, callback)}
    query = urlencode({"provider": provider, **result})
    return f"{context.settings.platforms.app_return_url}?{query}"


def finish_authorization(
    context: Context, user: User, provider: Provider, ticket: str
) -> Connection:
    digest = compute_digest(context.settings, "oauth_ticket", ticket)
    attempt = _lock_attempt(
        context,
        provider,
        (AuthorizationAttempt.user_id == user.id) & (AuthorizationAttempt.ticket_digest == digest),
    )
    if attempt is None:
        raise NotFoundError(
            "authorization_expired", "That link has expired or isn’t for this account. Try again."
        )
    context.session.delete(attempt)
    # The commit releases the rider's row lock for the duration of the platform calls.
    context.commit()
    try:
        with _limit_concurrent_exchanges():
            account = _fetch_account(context, attempt)
    except PlatformError as error:
        logger.warning("Authorization with %s failed: %s", provider, error)
        message = f"{PROVIDER_NAMES[provider]} didn’t complete the connection. Try again shortly."
        raise UnavailableError("platform_unavailable", message) from error
    if lock_user(context, user.id) is None:
        raise InvalidTokenError
    return save_connection(context, user, account)


def delete_expired_attempts(context: Context) -> None:
    context.session.execute(
        delete(AuthorizationAttempt).where(AuthorizationAttempt.expires_at <= context.now)
    )


def _lock_attempt(
    context: Context, provider: Provider, condition: ColumnElement[bool]
) -> AuthorizationAttempt | None:
    return context.session.scalar(
        select(AuthorizationAttempt)
        .filter_by(provider=provider)
        .where(condition, AuthorizationAttempt.expires_at > context.now)
        .with_for_update()
    )


def _issue_ticket(
    context: Context, attempt: AuthorizationAttempt, callback: AuthorizationCallback
) -> str:
    ticket = secrets.token_urlsafe()
    attempt.state_digest = None
    attempt.ticket_digest = compute_digest(context.settings, "oauth_ticket", ticket)
    attempt.encrypted_code = create_cipher(context.settings).encrypt(callback.code.encode())
    attempt.granted_scope = callback.scope
    return ticket


@contextmanager
def _limit_concurrent_exchanges() -> Iterator[None]:
    if not _exchange_semaphore.acquire(timeout=1):
        raise PlatformError(f"{MAX_CONCURRENT_EXCHANGE_COUNT} code exchanges are in progress")
    try:
        yield
    finally:
        _exchange_semaphore.release()


def _fetch_account(context: Context, attempt: AuthorizationAttempt) -> AuthorizedAccount:
    provider = attempt.provider
    tokens = create_oauth_client(context.services, provider).exchange_code(
        code=create_cipher(context.settings).decrypt(attempt.encrypted_code).decode(),
        code_verifier=_derive_code_verifier(context, attempt),
        now=context.now,
    )
    session = create_platform_session(
        context.services, provider, lambda rejected_token: tokens.access_token
    )
    client = CLIENT_CLASSES[provider](session)
    return AuthorizedAccount(
        provider=provider,
        account_id=client.fetch_account_id(),
        tokens=tokens,
        granted_scope=attempt.granted_scope,
        permissions=client.fetch_permissions(attempt.granted_scope),
    )


def _derive_code_verifier(context: Context, attempt: AuthorizationAttempt) -> str:
    """A keyed digest is as unpredictable as a random PKCE verifier, and needs no storage."""
    return compute_digest(context.settings, "oauth_code_verifier", str(attempt.id))
