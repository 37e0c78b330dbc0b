from collections.abc import AsyncIterator

from fastapi import Depends, Request

from leadout.accounts import sign_in, tokens
from leadout.accounts.schemas import CodeRequest, CodeVerification, TokenResponse
from leadout.routes.http import RequestContext, create_router
from leadout.routes.http.authentication import BearerToken, authenticate_request, guard_sign_in

router = create_router("auth")


async def limit_concurrent_mail(request: Request) -> AsyncIterator[None]:
    """Keep a slow SMTP relay from occupying every transaction slot."""
    async with request.app.state.mail_semaphore:
        yield


@router.post(
    "/auth/code",
    status_code=204,
    dependencies=[Depends(limit_concurrent_mail), Depends(guard_sign_in)],
)
def request_code(context: RequestContext, body: CodeRequest) -> None:
    """Email a one-time code. The reply is the same for known and unknown addresses."""
    sign_in.send_code(context, body.email)


@router.post("/auth/verify", dependencies=[Depends(guard_sign_in)])
def verify_code(context: RequestContext, body: CodeVerification) -> TokenResponse:
    user = sign_in.verify_code(context, body.email, body.code)
    return tokens.create_session(context, user)


@router.post("/auth/refresh", dependencies=[Depends(authenticate_request)])
def refresh_token(context: RequestContext, token: BearerToken) -> TokenResponse:
    """Exchange a valid token for one with a later expiry."""
    return tokens.renew_session(context, token)


@router.post("/auth/sign-out", status_code=204, dependencies=[Depends(authenticate_request)])
def sign_out(context: RequestContext, token: BearerToken) -> None:
    """Revoke every token of this sign-in."""
    tokens.revoke_session(context, token)
