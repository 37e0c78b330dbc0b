from dev.stores.app import create_stand_in
from dev.stores.ledger import PurchaseOrder
from dev.stores.settings import build_store_settings
from leadout.billing.models import Store, SubscriptionState


class StoreDriver:
    def __init__(self, services, client, name):
        self.name = name
        self.client = client
        self.stand_in = create_stand_in(services, name)
        self.ledger = self.stand_in.ledger

    def create_purchase(self, rider=None, **fields):
        account_id = str(rider.user_id) if rider else None
        order = PurchaseOrder(store=self.name, account_id=account_id, **fields)
        return self.ledger.create_purchase(order)

    def present_purchase(self, rider, purchase):
        token = self.stand_in.create_purchase_token(purchase)
        return rider.post("/purchases", json={"store": self.name, "purchaseToken": token})

    def subscribe_rider(self, rider, **fields):
        purchase = self.create_purchase(rider, **fields)
        self.present_purchase(rider, purchase).raise_for_status()
        return purchase

    def change_state(self, purchase, state):
        return self.ledger.change_state(purchase.id, SubscriptionState(state))

    def send_notification(self, purchase):
        return self.client.post(**self.stand_in.build_notification(purchase))


def mount_stores(app, url, services, client):
    """Add the stand-ins to app, which is served at url, and point the settings at them."""
    services.settings.stores = build_store_settings(url)
    drivers = {name: StoreDriver(services, client, name) for name in Store}
    for driver in drivers.values():
        app.include_router(driver.stand_in.router)
    return drivers
