"""The Idempotency-Key header: a replayed write returns its first response."""

import hashlib
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.concurrency import run_in_threadpool

from leadout.accounts import idempotency
from leadout.core.context import Context
from leadout.core.errors import InvalidInputError

HEADER_NAME = "Idempotency-Key"
MAX_KEY_LENGTH = 255


class ReplayedRequestError(Exception):
    """Ends a request before its handler runs."""

    def __init__(self, stored: idempotency.StoredResponse) -> None:
        media_type = "application/json" if stored.body else None
        self.response = Response(stored.body, stored.status_code, media_type=media_type)


def is_write(request: Request) -> bool:
    return request.method not in {"GET", "HEAD"}


async def compute_fingerprint(request: Request) -> str | None:
    """Return text that identifies the content of a write with a key, else None."""
    if not is_write(request) or not request.headers.get(HEADER_NAME):
        return None
    url = request.url
    return f"{request.method} {url.path}?{url.query} {await _compute_content_digest(request)}"


async def _compute_content_digest(request: Request) -> str:
    # A multipart body has a new boundary on every retry, so its file is compared instead.
    if upload := getattr(request.state, "upload", None):
        digest = await run_in_threadpool(hashlib.file_digest, upload.file, "sha256")
        await upload.seek(0)
        return digest.hexdigest()
    is_json = request.headers.get("Content-Type", "").startswith("application/json")
    return hashlib.sha256(await request.body() if is_json else b"").hexdigest()


Fingerprint = Annotated[str | None, Depends(compute_fingerprint)]


def detect_replay(
    request: Request, context: Context, user_id: UUID | None, fingerprint: str | None
) -> None:
    if fingerprint is None:
        return
    key = request.headers[HEADER_NAME]
    if len(key) > MAX_KEY_LENGTH:
        raise InvalidInputError(
            "invalid_input", f"{HEADER_NAME} must have at most {MAX_KEY_LENGTH} characters."
        )
    idempotent_request = idempotency.identify_request(context, user_id, key, fingerprint)
    stored = idempotency.find_response(context, idempotent_request)
    if stored is not None:
        raise ReplayedRequestError(stored)
    request.state.idempotent_request = idempotent_request


def record_response(request: Request, context: Context, response: Response) -> None:
    if hasattr(request.state, "idempotent_request"):
        stored = idempotency.StoredResponse(response.status_code, bytes(response.body))
        idempotency.store_response(context, request.state.idempotent_request, stored)
