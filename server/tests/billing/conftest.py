import pytest

from leadout.billing.models import Store


@pytest.fixture(params=list(Store))
def store(request, stores):
    return stores[request.param]


@pytest.fixture
def app_store(stores):
    return stores[Store.APP_STORE]


@pytest.fixture
def google_play(stores):
    return stores[Store.GOOGLE_PLAY]
