"""Fixtures that run the real store clients against the stand-ins, over local HTTP."""

import pytest
from fastapi import FastAPI

from dev.stores.settings import build_store_settings
from dev.threaded_server import serve_in_thread
from leadout.billing.models import Store
from tests.support.stores import StoreDriver


@pytest.fixture
def create_driver(services, client):
    app = FastAPI(openapi_url=None)

    def create_driver(name):
        driver = StoreDriver(services, client, name)
        app.include_router(driver.stand_in.router)
        return driver

    with serve_in_thread(app) as url:
        services.settings.stores = build_store_settings(url)
        yield create_driver


@pytest.fixture(params=list(Store))
def store(request, create_driver):
    return create_driver(request.param)


@pytest.fixture
def app_store(create_driver):
    return create_driver(Store.APP_STORE)


@pytest.fixture
def google_play(create_driver):
    return create_driver(Store.GOOGLE_PLAY)
