from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.platforms.stand_in import Fault, PlatformStandIn

RATE_LIMIT_HEADERS = {
    "Retry-After": "60",
    "X-RateLimit-Reset": "60",
    "X-ReadRateLimit-Limit": "100,1000",
    "X-ReadRateLimit-Usage": "101,350",
}


class FaultMiddleware:
    """Counts a stand-in's requests, and fails those for which its choose_fault returns a fault."""

    def __init__(self, app: ASGIApp, stand_in: PlatformStandIn) -> None:
        self.app = app
        self.stand_in = stand_in

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        self.stand_in.request_count += 1
        fault = self.stand_in.choose_fault(scope["method"], scope["path"])
        if fault is None:
            await self.app(scope, receive, send)
        elif fault is Fault.NOT_FOUND:
            await JSONResponse({"message": "Not Found"}, 404)(scope, receive, send)
        elif fault is Fault.RATE_LIMIT:
            response = JSONResponse({"message": "Rate Limit Exceeded"}, 429, RATE_LIMIT_HEADERS)
            await response(scope, receive, send)
        elif fault is Fault.TIMEOUT:
            await self.app(scope, receive, discard_message)
            while (await receive())["type"] != "http.disconnect":
                pass
        else:
            if fault is Fault.LOST_RESPONSE:
                await self.app(scope, receive, discard_message)
            await JSONResponse({"message": "Server Error"}, 500)(scope, receive, send)


async def discard_message(message: Message) -> None:
    pass
