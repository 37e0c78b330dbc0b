import logging
import time
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from leadout.core.byte_sizes import MEGABYTE
from leadout.core.logs import current_request_id
from leadout.routes.http.error_handlers import build_error_response

logger = logging.getLogger("leadout.access")


class RequestLogMiddleware:
    """Gives each request an id, and logs its route template: a real path can hold a secret."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        current_request_id.set(uuid4().hex)
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_s = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-Id"] = current_request_id.get()
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if status_code is None:
                message = "Something went wrong on our side. Try again shortly."
                response = build_error_response(500, "internal_error", message)
                await response(scope, receive, send_with_request_id)
            raise
        finally:
            path = getattr(scope.get("route"), "path", "-")
            elapsed_ms = (time.perf_counter() - start_s) * 1000
            logger.info("%s %s %s %.0f ms", scope["method"], path, status_code, elapsed_ms)


class BodyLimitErrorMiddleware:
    """Replaces the framework's plain-text 413 with an error that states the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                limit_mb = scope[MAX_BODY_SIZE_SCOPE_KEY] / MEGABYTE
                text = f"That’s too large to upload. The limit is {limit_mb:.0f} MB."
                await build_error_response(413, "too_large", text)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
