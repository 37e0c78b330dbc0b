"""Fixtures that run the API on real PostgreSQL and Redis, with a fixed clock."""

from dataclasses import replace
from datetime import UTC, datetime
from itertools import count

import pytest
from fastapi import FastAPI
from fastapi.testclient import TestClient

from dev.clock import FixedClock
from dev.database import add_database_suffix, delete_redis_keys, prepare_database
from dev.job_queue import InProcessJobQueue
from dev.settings import DATABASE_URL, create_dev_settings
from dev.threaded_server import serve_in_thread
from dev.tiers import set_tier
from leadout.accounts.models import Tier
from leadout.accounts.tokens import create_session
from leadout.accounts.users import get_or_create_user, lock_user
from leadout.core.context import open_context
from leadout.core.database import Base
from leadout.core.services import create_services
from leadout.main import create_app
from tests.support.platforms import mount_platforms
from tests.support.riders import DEFAULT_PROFILE, RecordingMailer, RiderClient
from tests.support.stores import mount_stores

MONDAY_MORNING = datetime(2027, 4, 12, 9, tzinfo=UTC)


@pytest.fixture(scope="session")
def shared_services(worker_id):
    database_url = add_database_suffix(DATABASE_URL, f"test_{worker_id}")
    prepare_database(database_url, should_reset=True)
    services = create_services(create_dev_settings(database_url))
    yield services
    services.engine.dispose()


@pytest.fixture(scope="session")
def shared_app(shared_services):
    return create_app(shared_services)


@pytest.fixture
def settings(shared_services):
    """A copy of the development settings, which a test may change."""
    return shared_services.settings.model_copy(deep=True)


@pytest.fixture
def clock():
    return FixedClock(MONDAY_MORNING)


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def services(shared_services, settings, clock, mailer):
    job_queue = InProcessJobQueue()
    yield replace(
        shared_services, settings=settings, clock=clock, mailer=mailer, job_queue=job_queue
    )
    delete_redis_keys(shared_services)
    with shared_services.engine.begin() as connection:
        table_names = ["users", *Base.metadata.tables]
        connection.exec_driver_sql(";".join(f"DELETE FROM {name}" for name in table_names))


@pytest.fixture
def app(shared_app, services):
    shared_app.state.services = services
    return shared_app


@pytest.fixture
def client(app):
    return TestClient(app)


@pytest.fixture
def run_jobs(services):
    return lambda: services.job_queue.run_pending_jobs(services)


@pytest.fixture
def run_periodic_jobs(services):
    return lambda: services.job_queue.run_periodic_jobs(services)


@pytest.fixture
def sign_in(app, services):
    """Return a function that signs in, without onboarding, and returns a RiderClient."""

    def sign_in(email):
        with open_context(services) as context:
            token = create_session(context, get_or_create_user(context, email)).access_token
        return RiderClient(app, email, token)

    return sign_in


@pytest.fixture
def change_tier(services):
    def change_tier(rider, tier):
        with open_context(services) as context:
            set_tier(context, lock_user(context, rider.user_id), Tier(tier))

    return change_tier


@pytest.fixture
def create_rider(sign_in, change_tier):
    """Return a function that onboards a rider. Its keywords override DEFAULT_PROFILE."""
    indexes = count(1)

    def create_rider(tier="free", **profile):
        rider = sign_in(f"rider{next(indexes)}@example.com")
        rider.put("/me", json=DEFAULT_PROFILE | profile).raise_for_status()
        change_tier(rider, tier)
        return rider

    return create_rider


@pytest.fixture
def rider(create_rider):
    return create_rider()


@pytest.fixture
def premium_rider(create_rider):
    return create_rider(tier="premium")


@pytest.fixture(scope="session")
def shared_stand_in_server():
    app = FastAPI(openapi_url=None)
    with serve_in_thread(app) as url:
        yield app, url


@pytest.fixture
def stand_in_server(shared_stand_in_server):
    """An app with no routes and its URL, so that the real clients reach stand-ins over HTTP."""
    app, url = shared_stand_in_server
    app.router.routes.clear()
    return app, url


@pytest.fixture
def webhooks():
    """The (path, body) of each webhook that a platform has sent and nobody has delivered."""
    return []


@pytest.fixture
def platforms(stand_in_server, services, webhooks):
    return mount_platforms(*stand_in_server, services, lambda *webhook: webhooks.append(webhook))


@pytest.fixture
def stores(stand_in_server, services, client):
    return mount_stores(*stand_in_server, services, client)
