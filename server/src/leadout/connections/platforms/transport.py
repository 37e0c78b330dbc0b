"""Sends requests to a platform and maps every failure to a PlatformError."""

from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache
from http import HTTPStatus
from http.cookiejar import CookieJar, DefaultCookiePolicy
from typing import TypedDict, TypeVar, Unpack

import httpx2
from pydantic import BaseModel, ValidationError

from leadout.connections.platforms.errors import (
    AuthenticationError,
    ForbiddenError,
    PlatformError,
    RateLimitedError,
    RejectedError,
    ResourceMissingError,
)
from leadout.core.byte_sizes import MEGABYTE

MAX_RESPONSE_BYTES = 32 * MEGABYTE
DEFAULT_RETRY_AFTER_S = 60
ERROR_BY_STATUS: dict[int, type[PlatformError]] = {
    HTTPStatus.UNAUTHORIZED: AuthenticationError,
    HTTPStatus.FORBIDDEN: ForbiddenError,
    HTTPStatus.NOT_FOUND: ResourceMissingError,
    HTTPStatus.REQUEST_TIMEOUT: PlatformError,
    HTTPStatus.GONE: ResourceMissingError,
    # Garmin reports a missing permission as 412.
    HTTPStatus.PRECONDITION_FAILED: ForbiddenError,
}

ModelT = TypeVar("ModelT", bound=BaseModel)


class RequestPayload(TypedDict, total=False):
    params: Mapping[str, str | int]
    data: Mapping[str, str | int]
    json: object


class RequestOptions(RequestPayload, total=False):
    headers: Mapping[str, str]
    auth: tuple[str, str]


@dataclass(frozen=True)
class Transport:
    timeout_s: float
    read_retry_after_s: Callable[[httpx2.Headers], float]

    def send_request(self, method: str, url: str, **options: Unpack[RequestOptions]) -> bytes:
        """Return the response body. Redirects are not followed."""
        with (
            _map_network_errors(),
            _get_http_client().stream(method, url, timeout=self.timeout_s, **options) as response,
        ):
            self._check_status(response)
            return _read_body(response)

    def _check_status(self, response: httpx2.Response) -> None:
        if response.is_success:
            return
        if response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
            raise RateLimitedError(self.read_retry_after_s(response.headers))
        default_class = PlatformError if response.is_server_error else RejectedError
        error_class = ERROR_BY_STATUS.get(response.status_code, default_class)
        request = response.request
        raise error_class(f"{request.method} {request.url.host} returned {response.status_code}")


def parse_response(model: type[ModelT], body: bytes) -> ModelT:
    try:
        return model.model_validate_json(body)
    except ValidationError:
        # The ValidationError quotes the body, so it is not chained.
        raise PlatformError(f"response body is not a valid {model.__name__}") from None


def read_seconds_header(headers: httpx2.Headers, name: str) -> float:
    value = headers.get(name, "")
    return int(value) if value.isdecimal() else DEFAULT_RETRY_AFTER_S


def check_file_url(file_url: str, allowed_prefix: str) -> None:
    """Refuse a file_url outside allowed_prefix, which must extend past the host name."""
    if not file_url.startswith(allowed_prefix):
        raise RejectedError(f"file_url does not start with {allowed_prefix}")


@cache
def _get_http_client() -> httpx2.Client:
    # Calls for all riders share the connection pool, so it must keep no cookies.
    return httpx2.Client(cookies=CookieJar(DefaultCookiePolicy(allowed_domains=[])))


@contextmanager
def _map_network_errors() -> Iterator[None]:
    try:
        yield
    except httpx2.InvalidURL:
        raise RejectedError("request URL is invalid") from None
    except httpx2.HTTPError as error:
        raise PlatformError(f"request failed with {type(error).__name__}") from None


def _read_body(response: httpx2.Response) -> bytes:
    body = bytearray()
    for chunk in response.iter_bytes():
        body += chunk
        if len(body) > MAX_RESPONSE_BYTES:
            raise RejectedError(f"response body exceeds {MAX_RESPONSE_BYTES} bytes")
    return bytes(body)
