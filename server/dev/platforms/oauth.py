"""The consent page and the token endpoint. A refresh token works once, as on Strava."""

import secrets
from datetime import timedelta
from pathlib import Path
from string import Template
from typing import Annotated
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from pydantic import BaseModel

from dev.platforms.activities import PlatformActivity
from dev.platforms.settings import CLIENT_ID, CLIENT_SECRET
from dev.platforms.stand_in import Account, Json, PlatformStandIn, StandIn

CONSENT_PAGE = Template((Path(__file__).parent / "consent.html").read_text())
PERMISSION_INPUT = '<label><input type="checkbox" name="permissions" value="{}" checked> {}</label>'
HISTORY_DAYS_AGO = range(4, 40, 3)

router = APIRouter()


class ConsentForm(BaseModel):
    decision: str
    username: str
    permissions: list[str] = []
    has_history: bool = False


class TokenForm(BaseModel):
    grant_type: str
    client_id: str
    client_secret: str
    code: str = ""
    code_verifier: str = ""
    redirect_uri: str = ""
    refresh_token: str = ""


@router.get("/oauth/authorize")
async def show_consent_page(stand_in: StandIn) -> HTMLResponse:
    inputs = (PERMISSION_INPUT.format(*item) for item in stand_in.optional_permissions.items())
    return HTMLResponse(
        CONSENT_PAGE.substitute(
            platform_name=stand_in.name,
            username=f"rider-{secrets.token_hex(3)}",
            permission_inputs="".join(inputs),
        )
    )


@router.post("/oauth/authorize")
async def submit_consent(
    request: Request, stand_in: StandIn, form: Annotated[ConsentForm, Form()]
) -> RedirectResponse:
    query = dict(request.query_params)
    result = {"error": "access_denied"}
    if form.decision == "allow":
        account = stand_in.get_or_create_account(form.username)
        account.permissions = form.permissions
        if form.has_history and not account.activities:
            add_history(stand_in, account)
        code = secrets.token_urlsafe()
        stand_in.authorizations[code] = (account, query)
        result = {"code": code, "scope": ",".join(["read", *form.permissions])}
    callback_query = urlencode({"state": query["state"], **result})
    return RedirectResponse(f"{query['redirect_uri']}?{callback_query}", status_code=302)


@router.post("/oauth/token")
async def issue_tokens(stand_in: StandIn, form: Annotated[TokenForm, Form()]) -> JSONResponse:
    if (form.client_id, form.client_secret) != (CLIENT_ID, CLIENT_SECRET):
        return stand_in.build_token_error("invalid_client")
    is_refresh = form.grant_type == "refresh_token"
    account = find_token_owner(stand_in, form) if is_refresh else redeem_code(stand_in, form)
    if account is None:
        return stand_in.build_token_error("invalid_grant")
    return JSONResponse(rotate_tokens(stand_in, account))


def rotate_tokens(stand_in: PlatformStandIn, account: Account) -> Json:
    access_token = secrets.token_urlsafe()
    account.token_expiries[access_token] = stand_in.clock.now() + stand_in.token_lifetime
    account.refresh_token = secrets.token_urlsafe()
    return {
        "token_type": "Bearer",
        "access_token": access_token,
        "refresh_token": account.refresh_token,
        "expires_in": int(stand_in.token_lifetime.total_seconds()),
    }


def find_token_owner(stand_in: PlatformStandIn, form: TokenForm) -> Account | None:
    for account in stand_in.accounts.values():
        if account.refresh_token == form.refresh_token:
            is_verified = account.code_verifier == form.code_verifier
            return account if is_verified or not stand_in.requires_verifier_to_refresh else None
    return None


def redeem_code(stand_in: PlatformStandIn, form: TokenForm) -> Account | None:
    account, query = stand_in.authorizations.pop(form.code, (None, {}))
    if account is None or query["redirect_uri"] != form.redirect_uri:
        return None
    is_verified = query.get("code_challenge") == create_s256_code_challenge(form.code_verifier)
    if stand_in.requires_pkce and not is_verified:
        return None
    account.code_verifier = form.code_verifier
    return account


def add_history(stand_in: PlatformStandIn, account: Account) -> None:
    """Every platform gets the same rides, as when one bike computer uploads to all of them."""
    morning = stand_in.clock.now().replace(hour=7, minute=0, second=0, microsecond=0)
    for days_ago in HISTORY_DAYS_AGO:
        activity = PlatformActivity(
            start_at=morning - timedelta(days=days_ago),
            duration_s=2700 + days_ago % 4 * 900,
            avg_power_w=160 + days_ago % 5 * 8,
        )
        stand_in.add_activity(account, activity, should_notify=False)
