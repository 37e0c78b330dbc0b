"""Receives a large multipart upload without taking anything that other requests need."""

from collections.abc import AsyncIterator
from urllib.parse import unquote

import anyio
from fastapi import Request
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from leadout.accounts.tokens import fetch_token_user_id
from leadout.core.errors import InvalidInputError
from leadout.routes.http.authentication import BearerToken
from leadout.routes.http.router import AppServices

FIELD_NAME = "file"
UPLOAD_SCHEMA = {
    "type": "object",
    "required": [FIELD_NAME],
    "properties": {FIELD_NAME: {"type": "string", "format": "binary"}},
}
UPLOAD_OPENAPI = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
}


class UploadReceiver:
    """A dependency to declare before RequestContext, so that waiting uploads hold no transaction.

    An UploadFile parameter would write the body to disk before the caller is authenticated.
    """

    def __init__(self, max_concurrent_count: int) -> None:
        self._semaphore = anyio.Semaphore(max_concurrent_count)

    async def __call__(
        self, request: Request, token: BearerToken, services: AppServices
    ) -> AsyncIterator[UploadFile]:
        await run_in_threadpool(fetch_token_user_id, services, token)
        async with request.form(max_files=1) as form:
            upload = form.get(FIELD_NAME)
            if not isinstance(upload, UploadFile):
                raise InvalidInputError("invalid_input", f"{FIELD_NAME}: a file is required")
            # React Native percent-encodes file names.
            upload.filename = unquote(upload.filename or "")
            request.state.upload = upload
            async with self._semaphore:
                yield upload
