"""Encrypted storage and serialised refresh of a grant's tokens."""

from datetime import timedelta

from cryptography.fernet import InvalidToken
from sqlalchemy import select, update

from leadout.connections.models import PlatformGrant
from leadout.connections.platforms.errors import AuthenticationError
from leadout.connections.platforms.oauth import Tokens
from leadout.connections.platforms.registry import create_oauth_client
from leadout.core.context import Context, open_context
from leadout.core.encryption import create_cipher
from leadout.core.locks import acquire_advisory_lock
from leadout.core.services import Services

EXPIRY_MARGIN = timedelta(minutes=2)


def encrypt_tokens(context: Context, tokens: Tokens) -> bytes:
    return create_cipher(context.settings).encrypt(tokens.model_dump_json().encode())


def decrypt_tokens(context: Context, ciphertext: bytes | None) -> Tokens | None:
    """Return None for an expired grant, or for one saved under another encryption_secret."""
    if ciphertext is None:
        return None
    try:
        return Tokens.model_validate_json(create_cipher(context.settings).decrypt(ciphertext))
    except InvalidToken:
        return None


def is_grant_expired(context: Context, grant: PlatformGrant) -> bool:
    return decrypt_tokens(context, grant.encrypted_tokens) is None


def get_access_token(services: Services, grant: PlatformGrant, rejected_token: str | None) -> str:
    """Return a usable access token, or raise AuthenticationError if the grant has expired."""
    with open_context(services) as context:
        # A refresh token works once, so concurrent jobs must not both present it.
        acquire_advisory_lock(context, f"tokens:{grant.id}")
        tokens = _load_current_tokens(context, grant, rejected_token)
    if tokens is None:
        raise AuthenticationError(f"grant id={grant.id} has expired")
    return tokens.access_token


def _load_current_tokens(
    context: Context, grant: PlatformGrant, rejected_token: str | None
) -> Tokens | None:
    ciphertext = context.session.scalar(
        select(PlatformGrant.encrypted_tokens).where(PlatformGrant.id == grant.id)
    )
    tokens = decrypt_tokens(context, ciphertext)
    if tokens is None:
        return None
    if tokens.access_token != rejected_token and context.now + EXPIRY_MARGIN < tokens.expires_at:
        return tokens

    oauth_client = create_oauth_client(context.services, grant.provider)
    try:
        new_tokens = oauth_client.refresh_tokens(tokens, context.now)
    except AuthenticationError:
        new_tokens = None
    # Comparing the ciphertext keeps the tokens of a rider who reconnected during the refresh.
    context.session.execute(
        update(PlatformGrant)
        .where(PlatformGrant.id == grant.id, PlatformGrant.encrypted_tokens == ciphertext)
        .values(encrypted_tokens=encrypt_tokens(context, new_tokens) if new_tokens else None)
    )
    return new_tokens
