import pytest

from dev.platforms.stand_in import Fault
from tests.support.oauth import connect_platform
from tests.support.platforms import get_connection
from tests.support.rides import list_rides


@pytest.fixture
def fail_three_imports(strava, connect_rider, advance_time):
    connect_rider(strava)
    strava.set_fault(Fault.SERVER_ERROR)
    strava.add_ride()
    for _ in range(3):
        advance_time(minutes=5)


def test_failed_download_is_retried(rider, platform, connect_rider, run_until_idle, advance_time):
    connect_rider(platform)
    platform.fail_once(Fault.SERVER_ERROR, "GET", "/")
    platform.add_ride()
    run_until_idle()
    assert list_rides(rider) == []

    advance_time(seconds=15)

    assert len(list_rides(rider)) == 1


def test_ride_from_a_refused_file_host_arrives_once_the_setting_is_corrected(
    rider, settings, wahoo, connect_rider, advance_time
):
    file_host_url = settings.platforms.wahoo.file_host_url
    settings.platforms.wahoo.file_host_url = f"{file_host_url}/mistyped"
    wahoo.add_ride()
    connect_rider(wahoo)

    settings.platforms.wahoo.file_host_url = file_host_url
    advance_time(hours=12)

    assert len(list_rides(rider)) == 1


def test_missing_wahoo_file_does_not_delete_its_ride(rider, wahoo, connect_rider, run_until_idle):
    ride_id = wahoo.add_ride()
    connect_rider(wahoo)
    wahoo.fail_once(Fault.NOT_FOUND, "GET", "/files/")

    wahoo.stand_in.notify_activity(wahoo.account, ride_id)
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_api_url_that_returns_404_deletes_no_ride(rider, strava, connect_rider, run_until_idle):
    ride_id = strava.add_ride()
    connect_rider(strava)
    strava.set_fault(Fault.NOT_FOUND)

    strava.stand_in.notify_activity(strava.account, ride_id, "update")
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_retries_back_off(strava, connect_rider, advance_time):
    connect_rider(strava)
    strava.set_fault(Fault.SERVER_ERROR)
    strava.add_ride()
    strava.stand_in.request_count = 0

    for _ in range(20):
        advance_time(seconds=30)

    assert strava.stand_in.request_count == 6


@pytest.mark.usefixtures("fail_three_imports")
def test_three_failed_imports_are_an_error(rider, strava):
    assert get_connection(rider, strava)["errorCode"] == "platform_unavailable"


@pytest.mark.usefixtures("fail_three_imports")
def test_successful_retry_clears_the_error(rider, strava, advance_time):
    strava.set_fault(None)

    advance_time(minutes=5)

    assert get_connection(rider, strava)["status"] == "connected"


def test_rate_limit_pauses_the_calls_of_every_rider(
    create_rider, strava, connect_rider, advance_time
):
    connect_rider(strava)
    other_rider = create_rider()
    connect_platform(other_rider, "strava", username="other")
    strava.fail_once(Fault.RATE_LIMIT, "GET", "/")
    advance_time(minutes=1)
    strava.stand_in.request_count = 0

    strava.add_ride()
    advance_time(minutes=13)

    assert strava.stand_in.request_count == 0
    assert get_connection(other_rider, strava)["pausedUntil"] == "2027-04-12T09:15:00Z"


def test_imports_resume_when_the_rate_limit_resets(rider, platform, connect_rider, advance_time):
    connect_rider(platform)
    platform.fail_once(Fault.RATE_LIMIT, "GET", "/")
    platform.add_ride()
    advance_time(seconds=1)

    advance_time(minutes=15)

    assert len(list_rides(rider)) == 1
