"""A rider who has used every feature, for the tests of export, deletion and ownership."""

import pytest

from dev.demo.route import build_route_gpx
from leadout.billing.models import Store
from tests.support.coach import ask_coach
from tests.support.oauth import connect_platform, start_authorization
from tests.support.plans import apply_change, create_plan, format_day
from tests.support.responses import read_json
from tests.support.ride_files import build_fit, build_zip
from tests.support.rides import post_ride, upload_file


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
def populated_rider(rider, client, platforms, stores, run_jobs):
    """Some rows exist only until a job runs, so the last steps leave their jobs pending."""
    ask_coach(rider, "I prefer riding in the morning")
    stores[Store.APP_STORE].subscribe_rider(rider)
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
