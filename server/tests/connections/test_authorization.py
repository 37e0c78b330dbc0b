import httpx2
import pytest

from dev.platforms.stand_in import Fault
from tests.support.oauth import (
    connect_platform,
    open_callback,
    start_authorization,
    submit_consent,
)
from tests.support.platforms import get_connection


@pytest.fixture
def callback_url(rider, strava):
    return submit_consent(start_authorization(rider, "strava"), "strava")


def redeem_ticket(rider, ticket):
    return rider.post("/connections/strava", json={"ticket": ticket})


def test_consent_connects_the_platform(rider, platform, connect_rider):
    connect_rider(platform)

    connection = get_connection(rider, platform)
    assert connection["status"] == "connected"
    assert connection["lastSyncAt"] == "2027-04-12T09:00:00Z"


def test_platform_without_credentials_is_not_offered(rider, settings):
    settings.platforms.garmin = None

    providers = [item["provider"] for item in rider.get("/connections").json()["items"]]
    assert providers == ["strava", "wahoo"]


def test_platform_without_credentials_cannot_be_authorized(rider, settings):
    settings.platforms.garmin = None

    assert rider.post("/connections/garmin/authorization").status_code == 404


def test_device_platforms_receive_a_pkce_challenge(rider, device):
    params = httpx2.URL(start_authorization(rider, device.provider)).params

    assert params["code_challenge_method"] == "S256"


def test_strava_is_asked_to_show_its_consent_page_every_time(rider, strava):
    assert httpx2.URL(start_authorization(rider, "strava")).params["approval_prompt"] == "force"


def test_consent_in_another_browser_connects_nothing(rider, client, strava, callback_url):
    open_callback(client, callback_url)

    assert get_connection(rider, strava)["status"] == "disconnected"
    assert strava.account.refresh_token is None


def test_another_rider_cannot_redeem_the_ticket(rider, create_rider, client, strava, callback_url):
    other_rider = create_rider()

    response = redeem_ticket(other_rider, open_callback(client, callback_url)["ticket"])

    assert response.status_code == 404
    assert get_connection(rider, strava)["status"] == "disconnected"
    assert get_connection(other_rider, strava)["status"] == "disconnected"


def test_state_does_not_work_as_a_ticket(rider, client, callback_url):
    open_callback(client, callback_url)

    assert redeem_ticket(rider, httpx2.URL(callback_url).params["state"]).status_code == 404


def test_state_works_once(client, callback_url):
    open_callback(client, callback_url)

    assert open_callback(client, callback_url) == {"provider": "strava", "error": "expired"}


def test_state_expires_after_15_minutes(client, clock, callback_url):
    clock.advance_time(minutes=15)

    assert open_callback(client, callback_url)["error"] == "expired"


def test_state_works_only_for_its_own_platform(client, callback_url):
    assert open_callback(client, callback_url.replace("/strava/", "/wahoo/"))["error"] == "expired"


def test_ticket_works_once(rider, client, callback_url):
    ticket = open_callback(client, callback_url)["ticket"]
    redeem_ticket(rider, ticket).raise_for_status()

    assert redeem_ticket(rider, ticket).json()["code"] == "authorization_expired"


def test_denied_consent_returns_to_the_app_with_its_reason(rider, client, strava):
    callback_url = submit_consent(start_authorization(rider, "strava"), "strava", decision="deny")

    assert open_callback(client, callback_url) == {"provider": "strava", "error": "denied"}


@pytest.mark.parametrize(
    ("provider", "permissions", "expected_code"),
    [
        ("strava", [], "missing_ride_permission"),
        ("garmin", ["WORKOUT_IMPORT"], "missing_ride_permission"),
        ("garmin", ["ACTIVITY_EXPORT"], "missing_workout_permission"),
    ],
)
def test_withheld_permission_is_named(rider, platforms, provider, permissions, expected_code):
    connection = connect_platform(rider, provider, permissions=permissions).json()

    assert (connection["status"], connection["errorCode"]) == ("error", expected_code)


def test_permission_granted_later_on_garmin_clears_the_error(
    rider, garmin, connect_rider, run_until_idle
):
    connect_rider(garmin, permissions=["ACTIVITY_EXPORT"])

    garmin.stand_in.change_permissions(garmin.account, ["ACTIVITY_EXPORT", "WORKOUT_IMPORT"])
    run_until_idle()

    assert get_connection(rider, garmin)["status"] == "connected"


def test_failed_code_exchange_is_reported(rider, strava):
    strava.fail_once(Fault.SERVER_ERROR, "POST", "/oauth/token")

    response = connect_platform(rider, "strava")

    assert (response.status_code, response.json()["code"]) == (503, "platform_unavailable")


def test_platform_account_serves_one_rider(create_rider, strava, connect_rider):
    connect_rider(strava)

    assert connect_platform(create_rider(), "strava").json()["code"] == "account_in_use"


def test_refused_second_rider_leaves_the_first_one_connected(
    rider, create_rider, platform, connect_rider, advance_time
):
    connect_rider(platform)

    connect_platform(create_rider(), platform.provider)
    advance_time(days=2)

    assert get_connection(rider, platform)["status"] == "connected"


def test_connecting_another_account_revokes_the_previous_one(rider, strava, connect_rider):
    connect_rider(strava)

    connect_rider(strava, username="second")

    assert strava.account.refresh_token is None
    assert get_connection(rider, strava)["status"] == "connected"
