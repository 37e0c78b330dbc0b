from fastapi import FastAPI

from dev.stores.app_store import AppStoreStandIn
from dev.stores.google_play import GooglePlayStandIn
from dev.stores.ledger import Ledger
from leadout.billing.models import Store
from leadout.core.services import Services

STAND_IN_CLASSES = {Store.APP_STORE: AppStoreStandIn, Store.GOOGLE_PLAY: GooglePlayStandIn}


def create_stand_in(services: Services, store: Store) -> AppStoreStandIn | GooglePlayStandIn:
    return STAND_IN_CLASSES[store](Ledger(services))


def create_stores_app(services: Services) -> FastAPI:
    app = FastAPI(openapi_url=None)
    for store in Store:
        app.include_router(create_stand_in(services, store).router)
    return app
