"""A rider who has used every feature, for the tests of export, deletion and ownership."""

import pytest
from fastapi import FastAPI

from dev.demo.route import build_route_gpx
from dev.platforms.app import create_platforms_app, create_stand_ins
from dev.platforms.settings import build_platform_settings
from dev.stores.settings import build_store_settings
from dev.threaded_server import serve_in_thread
from leadout.billing.models import Store
from tests.support.coach import ask_coach
from tests.support.oauth import connect_platform, start_authorization
from tests.support.plans import apply_change, create_plan, format_day
from tests.support.platforms import Platform
from tests.support.responses import read_json
from tests.support.ride_files import build_fit, build_zip
from tests.support.rides import post_ride, upload_file
from tests.support.stores import StoreDriver


@pytest.fixture
def platforms(settings, clock):
    app = FastAPI(openapi_url=None)
    with serve_in_thread(app) as url:
        stand_ins = create_stand_ins(url, clock, lambda path, body: None)
        app.mount("", create_platforms_app(stand_ins))
        settings.platforms = build_platform_settings(url)
        yield {provider: Platform(provider, stand_in) for provider, stand_in in stand_ins.items()}


@pytest.fixture
def store(services, client):
    driver = StoreDriver(services, client, Store.APP_STORE)
    app = FastAPI(openapi_url=None)
    app.include_router(driver.stand_in.router)
    with serve_in_thread(app) as url:
        services.settings.stores = build_store_settings(url)
        yield driver


def add_plan_data(rider):
    event_id = create_plan(rider, goal_day_index=62)["goalEventId"]
    route_file = ("route.gpx", build_route_gpx())
    rider.put(f"/events/{event_id}/route", files={"file": route_file}).raise_for_status()
    override = rider.put(f"/availability/overrides/{format_day(3)}", json={"maxMinutes": 45})
    apply_change(rider, read_json(override))
    period = {"startDate": format_day(20), "endDate": format_day(22), "reason": "away"}
    apply_change(rider, read_json(rider.post("/unavailable-periods", json=period)))


def upload_archive(rider):
    archive = build_zip({"ride.fit": build_fit(power=200)})
    upload_file(rider, archive, "rides.zip", "/ride-archives").raise_for_status()


@pytest.fixture
def populated_rider(rider, client, platforms, store, run_jobs):
    """Some rows exist only until a job runs, so the last steps leave their jobs pending."""
    ask_coach(rider, "I prefer riding in the morning")
    store.subscribe_rider(rider)
    platforms["strava"].add_ride(hours_ago=30)
    for provider in platforms:
        connect_platform(rider, provider).raise_for_status()
    rider.post("/plans", json={}).raise_for_status()
    post_ride(rider, power=200)
    upload_archive(rider)
    run_jobs()

    add_plan_data(rider)
    upload_archive(rider)
    start_authorization(rider, "strava")
    rider.post("/voice/start").raise_for_status()
    rider.post("/calendar-feed", headers={"Idempotency-Key": "feed"}).raise_for_status()
    client.post("/auth/code", json={"email": rider.email}).raise_for_status()
    return rider
