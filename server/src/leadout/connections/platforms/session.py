"""Authenticated calls to a platform for one account."""

from dataclasses import dataclass
from typing import Protocol, Unpack

from leadout.connections.platforms.errors import AuthenticationError
from leadout.connections.platforms.transport import (
    ModelT,
    RequestPayload,
    Transport,
    parse_response,
)
from leadout.settings.platforms import ProviderSettings


class AccessTokenSource(Protocol):
    def __call__(self, rejected_token: str | None) -> str:
        """Return a current access token, refreshed if the stored one is rejected_token."""


@dataclass(frozen=True)
class PlatformSession:
    settings: ProviderSettings
    transport: Transport
    get_access_token: AccessTokenSource

    def send_request(self, method: str, path: str, **payload: Unpack[RequestPayload]) -> bytes:
        """Call path under the API's base URL. After a 401, refresh the token and repeat once."""
        access_token = self.get_access_token(rejected_token=None)
        try:
            return self._send_with_token(access_token, method, path, payload)
        except AuthenticationError:
            access_token = self.get_access_token(rejected_token=access_token)
            return self._send_with_token(access_token, method, path, payload)

    def fetch_model(self, model: type[ModelT], path: str, **params: str | int) -> ModelT:
        return parse_response(model, self.send_request("GET", path, params=params))

    def _send_with_token(
        self, access_token: str, method: str, path: str, payload: RequestPayload
    ) -> bytes:
        headers = {"Authorization": f"Bearer {access_token}"}
        url = self.settings.api_url + path
        return self.transport.send_request(method, url, headers=headers, **payload)
