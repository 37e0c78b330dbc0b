import pytest

from tests.support.calendars import list_upcoming_rides
from tests.support.oauth import connect_platform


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
def connect_rider(rider, run_until_idle):
    def connect_rider(platform, **form):
        connect_platform(rider, platform.provider, **form).raise_for_status()
        run_until_idle()

    return connect_rider


@pytest.fixture
def workout(rider):
    """The first workout of a new plan."""
    rider.post("/plans", json={}).raise_for_status()
    return list_upcoming_rides(rider)[0]


@pytest.fixture
def locked_workout(rider, workout, change_tier):
    """A workout beyond the days that the free tier shows."""
    change_tier(rider, "premium")
    last_workout = list_upcoming_rides(rider)[-1]
    change_tier(rider, "free")
    return last_workout
