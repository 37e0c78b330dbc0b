import pytest

from dev.stores.keys import create_certificate
from leadout.billing.app_store_signatures import INTERMEDIATE_OID, LEAF_OID

INVALID_CERTIFICATES = {
    "leaf of another key": (0, create_certificate("other", "intermediate", LEAF_OID)),
    "leaf of another issuer": (0, create_certificate("leaf", "other", LEAF_OID)),
    "leaf without its marker": (0, create_certificate("leaf", "intermediate")),
    "unpinned root": (1, create_certificate("intermediate", "other", INTERMEDIATE_OID)),
    "intermediate without its marker": (1, create_certificate("intermediate", "root")),
}


@pytest.mark.parametrize("defect", INVALID_CERTIFICATES)
def test_transaction_with_an_invalid_chain_is_refused(app_store, rider, defect):
    index, certificate = INVALID_CERTIFICATES[defect]
    app_store.stand_in.certificates[index] = certificate

    assert app_store.present_purchase(rider, app_store.create_purchase(rider)).status_code == 422


@pytest.mark.parametrize(("accepts_sandbox", "expected_status"), [(False, 422), (True, 200)])
def test_sandbox_needs_its_setting(app_store, rider, settings, accepts_sandbox, expected_status):
    settings.stores.app_store.accepts_sandbox = accepts_sandbox
    purchase = app_store.create_purchase(rider, environment="Sandbox")

    assert app_store.present_purchase(rider, purchase).status_code == expected_status


def test_unsigned_notification_is_refused(app_store, client):
    assert client.post("/webhooks/app-store", json={"signedPayload": "e30.e30."}).status_code == 422


def test_app_review_can_purchase_before_the_first_release(app_store, rider, settings):
    settings.stores.app_store.accepts_sandbox = True
    app_store.stand_in.production_error_status = 401
    purchase = app_store.create_purchase(rider, environment="Sandbox")

    assert app_store.present_purchase(rider, purchase).json()["tier"] == "premium"


def test_production_outage_does_not_end_a_subscription(app_store, rider, settings):
    settings.stores.app_store.accepts_sandbox = True
    purchase = app_store.subscribe_rider(rider)
    app_store.stand_in.production_error_status = 500

    assert app_store.send_notification(purchase).status_code == 503
    assert rider.get("/me").json()["tier"] == "premium"


def test_transaction_signed_after_its_certificate_expired_is_refused(app_store, rider, clock):
    purchase = app_store.create_purchase(rider)
    clock.advance_time(days=100 * 365)

    assert app_store.send_notification(purchase).status_code == 422
