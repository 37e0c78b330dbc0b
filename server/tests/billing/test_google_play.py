def test_paid_purchase_is_acknowledged(google_play, rider):
    purchase = google_play.subscribe_rider(rider)

    assert google_play.ledger.get_purchase(purchase.id).is_acknowledged


def test_pending_purchase_grants_nothing(google_play, rider):
    google_play.subscribe_rider(rider, state="pending")

    entitlement = rider.get("/entitlement").json()
    assert (entitlement["tier"], entitlement["subscription"]["state"]) == ("free", "pending")


def test_replaced_purchase_stops_granting_premium(google_play, create_rider):
    first_rider = create_rider()
    first_purchase = google_play.subscribe_rider(first_rider)

    google_play.subscribe_rider(create_rider(), linked_purchase_id=first_purchase.id)

    assert first_rider.get("/me").json()["tier"] == "free"


def test_push_of_another_service_account_is_refused(google_play, rider, settings):
    settings.stores.google_play.push_email = "other@leadout.example"

    assert google_play.send_notification(google_play.create_purchase(rider)).status_code == 401


def test_push_for_another_audience_is_refused(google_play, rider, settings):
    settings.public_url = "https://other.example"

    assert google_play.send_notification(google_play.create_purchase(rider)).status_code == 401
