"""The OAuth 2 authorization-code flow. Authlib builds the messages and Transport sends them."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from authlib.oauth2.rfc6749.parameters import prepare_grant_uri, prepare_token_request
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel, Field

from leadout.connections.platforms.errors import PlatformError, RejectedError, UnauthorizedError
from leadout.connections.platforms.transport import Transport, parse_response
from leadout.settings.platforms import ProviderSettings

FORM_HEADERS = {"Content-Type": "application/x-www-form-urlencoded", "Accept": "application/json"}


class Tokens(BaseModel):
    access_token: str = Field(repr=False)
    refresh_token: str = Field(repr=False)
    expires_at: datetime


class TokenResponse(BaseModel):
    access_token: str = Field(repr=False)
    refresh_token: str = Field(repr=False)
    expires_in: int


@dataclass(frozen=True)
class OAuthClient:
    settings: ProviderSettings
    transport: Transport
    scope: str | None
    has_pkce: bool

    def build_authorization_url(self, redirect_uri: str, state: str, code_verifier: str) -> str:
        challenge = {
            "code_challenge": create_s256_code_challenge(code_verifier),
            "code_challenge_method": "S256",
        }
        return prepare_grant_uri(
            self.settings.authorize_url,
            client_id=self.settings.client_id,
            response_type="code",
            redirect_uri=redirect_uri,
            scope=self.scope,
            state=state,
            **(challenge if self.has_pkce else {}),
        )

    def exchange_code(
        self, code: str, redirect_uri: str, code_verifier: str, now: datetime
    ) -> Tokens:
        verifier = {"code_verifier": code_verifier} if self.has_pkce else {}
        return self._fetch_tokens(
            "authorization_code", now, code=code, redirect_uri=redirect_uri, **verifier
        )

    def refresh_tokens(self, tokens: Tokens, now: datetime) -> Tokens:
        return self._fetch_tokens("refresh_token", now, refresh_token=tokens.refresh_token)

    def _fetch_tokens(self, grant_type: str, now: datetime, **parameters: str) -> Tokens:
        form = prepare_token_request(
            grant_type,
            client_id=self.settings.client_id,
            client_secret=self.settings.client_secret.get_secret_value(),
            **parameters,
        )
        try:
            body = self.transport.send_request(
                "POST", self.settings.token_url, content=form, headers=FORM_HEADERS
            )
        except UnauthorizedError as error:
            # RFC 6749, 5.2: a 401 concerns the operator's credentials, and must not expire
            # every rider's connection.
            raise PlatformError("token endpoint refused client_id or client_secret") from error
        except RejectedError as error:
            raise UnauthorizedError(f"token endpoint refused the {grant_type} grant") from error
        response = parse_response(TokenResponse, body)
        return Tokens(
            access_token=response.access_token,
            refresh_token=response.refresh_token,
            expires_at=now + timedelta(seconds=response.expires_in),
        )
