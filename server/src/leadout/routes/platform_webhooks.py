"""Strava and Garmin do not sign their webhooks, so their addresses contain a secret."""

from typing import Annotated

from fastapi import Query

from leadout.connections.platforms.garmin import GarminWebhook
from leadout.connections.platforms.strava import StravaWebhook
from leadout.connections.platforms.wahoo import WahooWebhook
from leadout.connections.providers import Provider
from leadout.connections.webhooks import authenticate_webhook, receive_webhook
from leadout.routes.http import RequestContext, create_router

router = create_router("platform webhooks")


@router.get("/webhooks/strava/{secret}")
def confirm_strava_subscription(
    context: RequestContext,
    secret: str,
    challenge: Annotated[str, Query(alias="hub.challenge", max_length=200)],
) -> dict[str, str]:
    authenticate_webhook(context, Provider.STRAVA, secret)
    return {"hub.challenge": challenge}


@router.post("/webhooks/strava/{secret}")
def receive_strava_webhook(context: RequestContext, secret: str, body: StravaWebhook) -> None:
    receive_webhook(context, Provider.STRAVA, secret, body.list_events())


@router.post("/webhooks/garmin/{secret}")
def receive_garmin_webhook(context: RequestContext, secret: str, body: GarminWebhook) -> None:
    receive_webhook(context, Provider.GARMIN, secret, body.list_events())


@router.post("/webhooks/wahoo")
def receive_wahoo_webhook(context: RequestContext, body: WahooWebhook) -> None:
    receive_webhook(context, Provider.WAHOO, body.webhook_token, body.list_events())
