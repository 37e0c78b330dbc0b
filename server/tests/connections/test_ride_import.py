from dataclasses import replace
from itertools import permutations

import pytest

from dev.platforms.consent import connect_platform
from dev.platforms.stand_in import Fault
from tests.support.platforms import get_connection
from tests.support.rides import list_rides


def test_a_new_ride_is_imported(rider, platform, connect, run_until_idle):
    connect(platform)

    platform.add_ride(duration_s=900, avg_power_w=200, name="Lunch loop")
    run_until_idle()

    [ride] = list_rides(rider)
    assert (ride["source"], ride["name"]) == (platform.provider, "Lunch loop")
    assert ride["avgPower"] == pytest.approx(200, abs=1)


def test_a_run_is_passed_over(rider, platform, connect, run_until_idle):
    connect(platform)

    platform.add_ride(is_cycling=False)
    run_until_idle()

    assert list_rides(rider) == []
    assert get_connection(rider, platform)["importProgress"] is None


def test_connecting_imports_a_year_of_rides(rider, platform, connect):
    for days_ago in range(10, 400, 10):
        platform.add_ride(hours_ago=24 * days_ago, duration_s=120, should_notify=False)

    connect(platform)

    assert len(rider.get("/rides", params={"limit": 50}).json()["items"]) == 36


def test_an_interrupted_backfill_reports_its_progress(rider, strava, connect):
    ride_ids = [strava.add_ride(hours_ago=24 * day, should_notify=False) for day in range(1, 6)]
    strava.fail_once(Fault.RATE_LIMIT, "GET", f"/activities/{ride_ids[2]}")

    connect(strava)

    assert get_connection(rider, strava)["importProgress"] == {"doneCount": 2, "totalCount": 5}


def test_rides_that_arrive_minutes_apart_share_one_progress(rider, garmin, connect, advance_time):
    garmin.add_ride(hours_ago=26)
    connect(garmin)

    garmin.fail_once(Fault.RATE_LIMIT, "GET", "/activityFile")
    garmin.add_ride()
    advance_time(minutes=2)

    assert get_connection(rider, garmin)["importProgress"] == {"doneCount": 1, "totalCount": 2}


def test_an_edit_of_an_imported_ride_shows_no_progress(rider, strava, connect, run_until_idle):
    ride_id = strava.add_ride()
    connect(strava)
    strava.set_fault(Fault.RATE_LIMIT)

    strava.stand_in.notify_activity(strava.account, ride_id, "update")
    run_until_idle()

    assert get_connection(rider, strava)["importProgress"] is None


def test_history_that_is_shared_on_reconnecting_is_imported(rider, garmin, connect):
    garmin.add_ride(hours_ago=24 * 20, should_notify=False)
    connect(garmin, permissions=["ACTIVITY_EXPORT"])

    connect(garmin)

    assert len(list_rides(rider)) == 1


def test_garmin_connects_without_access_to_history(rider, garmin, connect):
    connect(garmin, permissions=["ACTIVITY_EXPORT", "WORKOUT_IMPORT"])

    connection = get_connection(rider, garmin)
    assert connection["status"] == "connected"
    assert connection["lastSyncAt"] is not None


@pytest.mark.parametrize("providers", list(permutations(["strava", "garmin", "wahoo"])))
def test_one_ride_from_three_platforms_is_one_ride(
    rider, platforms, connect, run_until_idle, providers
):
    for provider in providers:
        connect(platforms[provider])
        platforms[provider].add_ride()
        run_until_idle()

    assert len(list_rides(rider)) == 1


def test_the_catch_up_imports_a_ride_whose_webhook_was_lost(rider, platform, connect, advance_time):
    connect(platform)

    platform.add_ride(should_notify=False)
    advance_time(hours=12)

    assert len(list_rides(rider)) == 1


def test_sync_now_runs_the_catch_up(rider, strava, connect, run_until_idle):
    connect(strava)
    strava.add_ride(should_notify=False)

    rider.post("/connections/strava/sync").raise_for_status()
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_a_deletion_on_strava_is_mirrored(rider, strava, connect, run_until_idle):
    ride_id = strava.add_ride()
    connect(strava)

    strava.stand_in.delete_activity(strava.account, ride_id)
    run_until_idle()

    assert list_rides(rider) == []


def test_the_catch_up_mirrors_a_deletion_on_wahoo(rider, wahoo, connect, advance_time):
    ride_id = wahoo.add_ride()
    connect(wahoo)

    wahoo.stand_in.delete_activity(wahoo.account, ride_id)
    advance_time(hours=12)

    assert list_rides(rider) == []


@pytest.mark.parametrize(
    ("changes", "expected_names"), [({"name": "Renamed"}, ["Renamed"]), ({"is_cycling": False}, [])]
)
def test_an_edit_on_strava_is_mirrored(
    rider, strava, connect, run_until_idle, changes, expected_names
):
    ride_id = strava.add_ride()
    connect(strava)

    strava.account.activities[ride_id] = replace(strava.account.activities[ride_id], **changes)
    strava.stand_in.notify_activity(strava.account, ride_id, "update")
    run_until_idle()

    assert [ride["name"] for ride in list_rides(rider)] == expected_names


def test_a_ride_that_the_rider_deleted_does_not_return(rider, strava, connect, advance_time):
    ride_id = strava.add_ride()
    connect(strava)
    rider.delete(f"/rides/{list_rides(rider)[0]['id']}").raise_for_status()

    strava.stand_in.notify_activity(strava.account, ride_id, "update")
    advance_time(hours=12)

    assert list_rides(rider) == []


def test_a_failed_download_is_retried(rider, platform, connect, run_until_idle, advance_time):
    connect(platform)
    platform.fail_once(Fault.SERVER_ERROR, "GET", "/")
    platform.add_ride()
    run_until_idle()
    assert list_rides(rider) == []

    advance_time(seconds=15)

    assert len(list_rides(rider)) == 1


def test_a_ride_from_a_refused_file_host_arrives_once_the_setting_is_corrected(
    rider, settings, wahoo, connect, advance_time
):
    file_host_url = settings.platforms.wahoo.file_host_url
    settings.platforms.wahoo.file_host_url = f"{file_host_url}/mistyped"
    wahoo.add_ride()
    connect(wahoo)

    settings.platforms.wahoo.file_host_url = file_host_url
    advance_time(hours=12)

    assert len(list_rides(rider)) == 1


def test_a_missing_wahoo_file_does_not_delete_its_ride(rider, wahoo, connect, run_until_idle):
    ride_id = wahoo.add_ride()
    connect(wahoo)
    wahoo.fail_once(Fault.NOT_FOUND, "GET", "/files/")

    wahoo.stand_in.notify_activity(wahoo.account, ride_id)
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_a_retired_api_address_deletes_no_ride(rider, strava, connect, run_until_idle):
    ride_id = strava.add_ride()
    connect(strava)
    strava.set_fault(Fault.NOT_FOUND)

    strava.stand_in.notify_activity(strava.account, ride_id, "update")
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_retries_back_off(strava, connect, advance_time):
    connect(strava)
    strava.set_fault(Fault.SERVER_ERROR)
    strava.add_ride()
    strava.stand_in.request_count = 0

    for _ in range(20):
        advance_time(seconds=30)

    assert strava.stand_in.request_count == 6


def test_a_lasting_outage_is_an_error_until_it_ends(rider, strava, connect, advance_time):
    connect(strava)
    strava.set_fault(Fault.SERVER_ERROR)
    strava.add_ride()
    for _ in range(3):
        advance_time(minutes=5)
    assert get_connection(rider, strava)["errorCode"] == "platform_unavailable"

    strava.set_fault(None)
    advance_time(minutes=5)

    assert get_connection(rider, strava)["status"] == "connected"


def test_a_rate_limit_pauses_the_calls_of_every_rider(create_rider, strava, connect, advance_time):
    connect(strava)
    other_rider = create_rider()
    connect_platform(other_rider, "strava", username="other")
    strava.fail_once(Fault.RATE_LIMIT, "GET", "/")
    advance_time(minutes=1)
    strava.stand_in.request_count = 0

    strava.add_ride()
    advance_time(minutes=13)

    assert strava.stand_in.request_count == 0
    assert get_connection(other_rider, strava)["pausedUntil"] == "2027-04-12T09:15:00Z"


def test_imports_resume_when_the_rate_limit_resets(rider, platform, connect, advance_time):
    connect(platform)
    platform.fail_once(Fault.RATE_LIMIT, "GET", "/")
    platform.add_ride()
    advance_time(seconds=1)

    advance_time(minutes=15)

    assert len(list_rides(rider)) == 1
