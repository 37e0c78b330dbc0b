import pytest


def get_tier(rider):
    return rider.get("/me").json()["tier"]


def test_verified_purchase_grants_premium_for_its_period(store, rider):
    entitlement = store.present_purchase(rider, store.create_purchase(rider)).json()

    assert entitlement["tier"] == "premium"
    assert entitlement["subscription"]["expiresAt"] == "2027-05-12T09:00:00Z"


def test_unknown_token_is_refused(store, rider):
    response = rider.post("/purchases", json={"store": store.name, "purchaseToken": "unknown"})

    assert response.json()["code"] == "purchase_invalid"


def test_purchase_of_another_product_is_refused(store, rider, settings):
    settings.stores.product_id = "another.product"

    assert store.present_purchase(rider, store.create_purchase(rider)).status_code == 422


def test_another_riders_purchase_is_refused(store, create_rider):
    purchase = store.create_purchase(create_rider())

    assert store.present_purchase(create_rider(), purchase).json()["code"] == "purchase_in_use"


def test_purchase_without_an_account_binds_to_its_first_claimant(store, create_rider):
    purchase = store.create_purchase()

    responses = [store.present_purchase(create_rider(), purchase) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 409]


def test_purchase_of_a_deleted_account_can_be_restored(store, create_rider):
    buyer = create_rider()
    purchase = store.subscribe_rider(buyer)
    buyer.delete("/me")

    assert store.present_purchase(create_rider(), purchase).json()["tier"] == "premium"


def test_notification_grants_a_purchase_that_the_app_never_reported(store, rider):
    store.send_notification(store.create_purchase(rider))

    assert get_tier(rider) == "premium"


@pytest.mark.parametrize(
    ("state", "elapsed_days", "expected_tier"),
    [
        ("active", 59, "premium"),
        ("cancelled", 29, "premium"),
        ("cancelled", 30, "free"),
        ("grace", 5, "premium"),
        ("grace", 6, "free"),
        ("on_hold", 0, "free"),
        ("expired", 0, "free"),
        ("refunded", 0, "free"),
    ],
)
def test_tier_follows_the_notified_state(store, rider, clock, state, elapsed_days, expected_tier):
    purchase = store.subscribe_rider(rider)

    store.send_notification(store.change_state(purchase, state))
    clock.advance_time(days=elapsed_days)

    assert get_tier(rider) == expected_tier


@pytest.mark.parametrize(("overdue_hours", "expected_tier"), [(23, "premium"), (24, "free")])
def test_unreported_renewal_keeps_premium_for_a_day(
    store, rider, clock, overdue_hours, expected_tier
):
    store.subscribe_rider(rider)

    clock.advance_time(days=30, hours=overdue_hours)

    assert get_tier(rider) == expected_tier


def test_replayed_token_does_not_undo_a_refund(store, rider):
    purchase = store.subscribe_rider(rider)
    store.change_state(purchase, "refunded")

    assert store.present_purchase(rider, purchase).json()["tier"] == "free"


def test_periodic_check_covers_a_lost_notification(store, rider, clock, run_periodic_jobs):
    store.change_state(store.subscribe_rider(rider), "refunded")
    clock.advance_time(hours=12)

    run_periodic_jobs()

    assert get_tier(rider) == "free"


def test_store_without_credentials_is_unavailable(store, rider, settings):
    setattr(settings.stores, store.name, None)

    assert store.present_purchase(rider, store.create_purchase(rider)).status_code == 503


def test_mistyped_product_id_does_not_end_a_paid_period(
    store, rider, settings, clock, run_periodic_jobs
):
    store.subscribe_rider(rider)
    settings.stores.product_id = "mistyped"

    clock.advance_time(hours=12)
    run_periodic_jobs()

    assert get_tier(rider) == "premium"


def test_unrecognised_purchase_expires_after_its_period(
    store, rider, settings, clock, run_periodic_jobs
):
    store.subscribe_rider(rider)
    settings.stores.product_id = "another.product"

    clock.advance_time(days=31)
    run_periodic_jobs()

    assert rider.get("/entitlement").json()["subscription"]["state"] == "expired"
