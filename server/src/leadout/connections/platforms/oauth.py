"""The OAuth 2 authorization-code flow, on Authlib's client."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any

import httpx2
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import OAuth2Client
from pydantic import BaseModel, Field

from leadout.connections.platforms.errors import AuthenticationError, PlatformError
from leadout.settings.platforms import ProviderSettings

# The error code of RFC 6749, and the resource that Strava names in its place.
INVALID_GRANT_CODES = ("invalid_grant", "RefreshToken")


@dataclass(frozen=True)
class OAuthOptions:
    scope: str | None = None
    authorization_params: Mapping[str, str] = field(default_factory=dict)
    has_pkce: bool = False
    needs_verifier_to_refresh: bool = False


class Tokens(BaseModel):
    access_token: str = Field(repr=False)
    refresh_token: str = Field(repr=False)
    code_verifier: str = Field(repr=False)
    expires_at: datetime


@dataclass(frozen=True)
class OAuthClient:
    settings: ProviderSettings
    options: OAuthOptions
    redirect_uri: str
    timeout_s: float

    def build_authorization_url(self, state: str, code_verifier: str) -> str:
        with self._open_client() as client:
            url, _ = client.create_authorization_url(
                self.settings.authorize_url,
                state=state,
                code_verifier=code_verifier,
                scope=self.options.scope,
                **self.options.authorization_params,
            )
        return url

    def exchange_code(self, code: str, code_verifier: str, now: datetime) -> Tokens:
        with self._open_client() as client:
            response = client.fetch_token(
                self.settings.token_url,
                code=code,
                code_verifier=code_verifier if self.options.has_pkce else None,
            )
            return _build_tokens(response, code_verifier, now)

    def refresh_tokens(self, tokens: Tokens, now: datetime) -> Tokens:
        """Raise AuthenticationError only if the platform names the refresh token as invalid."""
        code_verifier = tokens.code_verifier if self.options.needs_verifier_to_refresh else None
        with self._open_client() as client:
            response = client.refresh_token(
                self.settings.token_url,
                refresh_token=tokens.refresh_token,
                code_verifier=code_verifier,
            )
            return _build_tokens(response, tokens.code_verifier, now)

    @contextmanager
    def _open_client(self) -> Iterator[OAuth2Client]:
        client = OAuth2Client(
            client_id=self.settings.client_id,
            client_secret=self.settings.client_secret.get_secret_value(),
            token_endpoint_auth_method="client_secret_post",
            redirect_uri=self.redirect_uri,
            code_challenge_method="S256" if self.options.has_pkce else None,
            timeout=self.timeout_s,
        )
        client.register_compliance_hook("access_token_response", _check_token_response)
        client.register_compliance_hook("refresh_token_response", _check_token_response)
        try:
            with client:
                yield client
        except (OAuthError, httpx2.HTTPError, KeyError, ValueError) as error:
            # The error can quote a token, so it is not chained.
            raise PlatformError(f"token request failed with {type(error).__name__}") from None


def _check_token_response(response: httpx2.Response) -> httpx2.Response:
    """The status cannot identify a refused grant: a wrong client_id or token_url is a 4xx too."""
    if response.is_success:
        return response
    if response.is_client_error and any(code in response.text for code in INVALID_GRANT_CODES):
        raise AuthenticationError("token endpoint refused the grant")
    raise PlatformError(f"token endpoint returned {response.status_code}")


def _build_tokens(response: Mapping[str, Any], code_verifier: str, now: datetime) -> Tokens:
    return Tokens(
        access_token=response["access_token"],
        refresh_token=response["refresh_token"],
        code_verifier=code_verifier,
        expires_at=now + timedelta(seconds=int(response["expires_in"])),
    )
