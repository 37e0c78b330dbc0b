from sqlalchemy import func, select

from dev.platforms.stand_in import Fault
from leadout.connections.models import PlatformGrant
from leadout.core.context import open_context
from tests.support.calendars import build_expected_calendar, get_sync_states
from tests.support.platforms import get_connection
from tests.support.rides import list_rides


def count_grants(services):
    with open_context(services) as context:
        return context.session.scalar(select(func.count(PlatformGrant.id)))


def test_disconnecting_revokes_the_tokens(rider, platform, connect_rider, run_until_idle):
    connect_rider(platform)

    rider.delete(f"/connections/{platform.provider}").raise_for_status()
    run_until_idle()

    assert platform.account.refresh_token is None


def test_disconnecting_deletes_the_tokens(rider, services, platform, connect_rider, run_until_idle):
    connect_rider(platform)

    rider.delete(f"/connections/{platform.provider}").raise_for_status()
    run_until_idle()

    assert count_grants(services) == 0


def test_disconnecting_deletes_only_the_rides_that_it_announced(
    rider, strava, garmin, connect_rider
):
    for hours_ago in (2, 26, 50):
        strava.add_ride(hours_ago)
    garmin.add_ride(hours_ago=2, should_notify=False)
    connect_rider(strava)
    connect_rider(garmin)
    assert rider.get("/connections/strava/removal").json() == {"rideCount": 2}

    rider.delete("/connections/strava")

    assert [ride["source"] for ride in list_rides(rider)] == ["garmin"]


def test_disconnecting_clears_the_device_calendar(
    rider, workout, device, connect_rider, run_until_idle
):
    connect_rider(device)

    rider.delete(f"/connections/{device.provider}")
    run_until_idle()

    assert device.list_calendar() == []


def test_disconnecting_turns_sync_off(rider, workout, device, connect_rider, run_until_idle):
    connect_rider(device)

    rider.delete(f"/connections/{device.provider}")
    run_until_idle()

    assert get_sync_states(rider) == {"off"}


def test_revocation_is_retried_after_an_outage(
    rider, strava, connect_rider, run_until_idle, advance_time
):
    connect_rider(strava)
    strava.fail_once(Fault.SERVER_ERROR, "POST", "/oauth/revoke")
    rider.delete("/connections/strava").raise_for_status()
    run_until_idle()

    advance_time(seconds=15)

    assert strava.account.refresh_token is None


def test_reconnecting_cancels_a_waiting_revocation(
    rider, workout, device, connect_rider, advance_time
):
    connect_rider(device)
    rider.delete(f"/connections/{device.provider}")

    connect_rider(device)
    advance_time(hours=12)

    assert get_connection(rider, device)["status"] == "connected"
    assert device.list_calendar() == build_expected_calendar(rider)


def test_revocation_on_the_platform_expires_the_connection(
    rider, garmin, connect_rider, run_until_idle
):
    connect_rider(garmin)

    garmin.stand_in.revoke_access(garmin.account)
    run_until_idle()

    assert get_connection(rider, garmin)["status"] == "expired"


def test_revocation_on_the_platform_deletes_no_ride(
    rider, platform, connect_rider, run_until_idle, advance_time
):
    platform.add_ride()
    connect_rider(platform)
    platform.stand_in.revoke_access(platform.account)
    run_until_idle()

    advance_time(days=60)

    assert len(list_rides(rider)) == 1


def test_revocation_that_strava_does_not_confirm_changes_nothing(
    rider, strava, connect_rider, run_until_idle, advance_time
):
    connect_rider(strava)
    strava.stand_in.notify_revocation(strava.account)
    run_until_idle()

    advance_time(days=7)

    assert get_connection(rider, strava)["status"] == "connected"
