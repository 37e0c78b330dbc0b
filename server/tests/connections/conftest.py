"""Fixtures that run the real platform clients against the stand-ins, over local HTTP."""

import pytest
from fastapi import FastAPI

from dev.platforms.app import create_platforms_app, create_stand_ins
from dev.platforms.consent import connect_platform
from dev.platforms.expected_calendar import list_upcoming_rides
from dev.platforms.settings import build_platform_settings
from dev.threaded_server import serve_in_thread
from tests.support.platforms import Platform


@pytest.fixture(scope="session")
def stand_in_server():
    app = FastAPI(openapi_url=None)
    with serve_in_thread(app) as url:
        yield app, url


@pytest.fixture
def webhooks():
    """The (path, body) of each webhook that a stand-in has sent and nobody has delivered."""
    return []


@pytest.fixture
def platforms(stand_in_server, settings, clock, webhooks):
    app, url = stand_in_server
    stand_ins = create_stand_ins(url, clock, lambda path, body: webhooks.append((path, body)))
    app.router.routes.clear()
    app.mount("", create_platforms_app(stand_ins))
    settings.platforms = build_platform_settings(url)
    return {provider: Platform(provider, stand_in) for provider, stand_in in stand_ins.items()}


@pytest.fixture
def strava(platforms):
    return platforms["strava"]


@pytest.fixture
def garmin(platforms):
    return platforms["garmin"]


@pytest.fixture
def wahoo(platforms):
    return platforms["wahoo"]


@pytest.fixture(params=["strava", "garmin", "wahoo"])
def platform(request, platforms):
    return platforms[request.param]


@pytest.fixture(params=["garmin", "wahoo"])
def device(request, platforms):
    return platforms[request.param]


@pytest.fixture
def run_until_idle(client, webhooks, run_jobs):
    """Return a function that runs jobs and delivers webhooks until there are none."""

    def run_until_idle():
        run_jobs()
        while webhooks:
            path, body = webhooks.pop(0)
            client.post(path, json=body).raise_for_status()
            run_jobs()

    return run_until_idle


@pytest.fixture
def advance_time(clock, run_periodic_jobs, run_until_idle):
    """Return a function that moves the clock and runs whatever is then due."""

    def advance_time(**duration):
        clock.advance_time(**duration)
        run_periodic_jobs()
        run_until_idle()

    return advance_time


@pytest.fixture
def connect(rider, run_until_idle):
    def connect(platform, **form):
        connect_platform(rider, platform.provider, **form).raise_for_status()
        run_until_idle()

    return connect


@pytest.fixture
def workout(rider):
    """The first workout of a new plan."""
    rider.post("/plans", json={}).raise_for_status()
    return list_upcoming_rides(rider)[0]
