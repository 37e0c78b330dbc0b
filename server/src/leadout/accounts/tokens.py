"""Bearer tokens. Each names an AuthSession, so that signing out revokes it at once."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import delete, select, update

from leadout.accounts.models import AuthSession, User
from leadout.accounts.schemas import TokenResponse
from leadout.core.context import Context, open_context
from leadout.core.errors import UnauthorizedError
from leadout.core.services import Services

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("unauthorized", "Please sign in again.")


def create_session(context: Context, user: User) -> TokenResponse:
    auth_session = AuthSession(user_id=user.id, expires_at=context.now + TOKEN_LIFETIME)
    context.session.add(auth_session)
    context.session.flush()
    return _encode_token(context, auth_session.id)


def renew_session(context: Context, token: str) -> TokenResponse:
    session_id = _decode_session_id(context, token)
    context.session.execute(
        update(AuthSession)
        .where(AuthSession.id == session_id)
        .values(expires_at=context.now + TOKEN_LIFETIME)
    )
    return _encode_token(context, session_id)


def revoke_session(context: Context, token: str) -> None:
    session_id = _decode_session_id(context, token)
    context.session.execute(delete(AuthSession).where(AuthSession.id == session_id))


def authenticate_token(context: Context, token: str, *, should_lock: bool = False) -> User:
    """Return the token's rider. With should_lock, hold the rider's row until the commit."""
    query = (
        select(User).join(AuthSession).where(AuthSession.id == _decode_session_id(context, token))
    )
    if should_lock:
        query = query.with_for_update(of=User, key_share=True)
    user = context.session.scalar(query)
    if user is None:
        raise InvalidTokenError
    return user


def fetch_token_user_id(services: Services, token: str) -> UUID:
    """Authenticate token in a transaction of its own, for a caller that holds none."""
    with open_context(services) as context:
        return authenticate_token(context, token).id


def delete_expired_sessions(context: Context) -> None:
    context.session.execute(delete(AuthSession).where(AuthSession.expires_at < context.now))


def _load_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.settings.signing_secret.get_secret_value(), TOKEN_ALGORITHM)


def _encode_token(context: Context, session_id: UUID) -> TokenResponse:
    expires_at = context.now + TOKEN_LIFETIME
    claims = {"sid": str(session_id), "iat": context.now, "exp": expires_at}
    token = jwt.encode(claims, _load_key(context), TOKEN_ALGORITHM)
    return TokenResponse(access_token=token, expires_at=expires_at)


def _decode_session_id(context: Context, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            _load_key(context),
            algorithms=[TOKEN_ALGORITHM],
            # PyJWT reads the system clock, so expiry is checked below against the injected one.
            options={"require": ["sid", "exp"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    if claims["exp"] <= context.now.timestamp():
        raise InvalidTokenError
    return UUID(claims["sid"])
