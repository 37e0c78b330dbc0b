from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import httpx2
from fastapi import FastAPI
from fastapi.responses import FileResponse

from dev.platforms import controls, oauth
from dev.platforms.faults import FaultMiddleware
from dev.platforms.garmin import GarminStandIn
from dev.platforms.stand_in import Json, PlatformStandIn, WebhookSender
from dev.platforms.strava import StravaStandIn
from dev.platforms.wahoo import WahooStandIn
from leadout.core.clock import Clock

RETURN_PAGE_PATH = Path(__file__).parent / "return.html"
STAND_IN_CLASSES = {"strava": StravaStandIn, "garmin": GarminStandIn, "wahoo": WahooStandIn}


def create_stand_ins(
    base_url: str, clock: Clock, send_webhook: WebhookSender
) -> dict[str, PlatformStandIn]:
    return {
        provider: stand_in_class(f"{base_url}/{provider}", clock, send_webhook)
        for provider, stand_in_class in STAND_IN_CLASSES.items()
    }


def create_platforms_app(stand_ins: dict[str, PlatformStandIn]) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.add_api_route("/return", lambda: FileResponse(RETURN_PAGE_PATH))
    for provider, stand_in in stand_ins.items():
        platform_app = FastAPI(openapi_url=None)
        platform_app.state.stand_in = stand_in
        for router in (oauth.router, stand_in.router, controls.router):
            platform_app.include_router(router)
        platform_app.add_middleware(FaultMiddleware, stand_in=stand_in)
        app.mount(f"/{provider}", platform_app)
    return app


def create_webhook_sender(api_url: str) -> WebhookSender:
    """Return a sender that posts to Leadout's API from a background thread."""
    client = httpx2.Client(base_url=api_url)
    executor = ThreadPoolExecutor(max_workers=1)

    def send_webhook(path: str, body: Json) -> None:
        executor.submit(client.post, path, json=body)

    return send_webhook
