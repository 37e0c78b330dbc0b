"""Dependencies that identify and rate-limit the caller."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from leadout.accounts.models import User
from leadout.accounts.tokens import InvalidTokenError, authenticate_token
from leadout.core.errors import ConflictError
from leadout.core.rate_limits import enforce_rate_limit
from leadout.routes.http.idempotency import Fingerprint, detect_replay, is_write
from leadout.routes.http.router import RequestContext

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: Credentials) -> str:
    if credentials is None:
        raise InvalidTokenError
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def authenticate_request(
    request: Request, token: BearerToken, fingerprint: Fingerprint, context: RequestContext
) -> User:
    """Return the caller. A write holds the rider's row lock, so one rider's writes are serial."""
    user = authenticate_token(context, token, should_lock=is_write(request))
    max_count = context.settings.rate_limits.requests_per_rider_per_minute
    enforce_rate_limit(context, f"rider:{user.id}", max_count, window_s=60)
    detect_replay(request, context, user.id, fingerprint)
    return user


SignedInUser = Annotated[User, Depends(authenticate_request)]


async def require_onboarding(request: Request, user: SignedInUser) -> User:
    """Refuse to store anything for a person whose age and consent are unknown."""
    if is_write(request) and not user.is_onboarded:
        raise ConflictError(
            "onboarding_required", "Add your birth date and accept the disclaimer first."
        )
    return user


CurrentUser = Annotated[User, Depends(require_onboarding)]


def guard_sign_in(request: Request, fingerprint: Fingerprint, context: RequestContext) -> None:
    address = request.client.host if request.client else "unknown"
    max_count = context.settings.rate_limits.sign_in_requests_per_address_per_hour
    enforce_rate_limit(context, f"address:{address}", max_count, window_s=3600)
    detect_replay(request, context, None, fingerprint)
