from dataclasses import replace
from itertools import permutations

import pytest

from dev.platforms.stand_in import Fault
from tests.support.platforms import get_connection
from tests.support.rides import list_rides


def test_new_ride_is_imported(rider, platform, connect_rider, run_until_idle):
    connect_rider(platform)

    platform.add_ride(duration_s=900, avg_power_w=200, name="Lunch loop")
    run_until_idle()

    [ride] = list_rides(rider)
    assert (ride["source"], ride["name"]) == (platform.provider, "Lunch loop")
    assert ride["avgPower"] == pytest.approx(200, abs=1)


def test_run_is_skipped(rider, platform, connect_rider, run_until_idle):
    connect_rider(platform)

    platform.add_ride(is_cycling=False)
    run_until_idle()

    assert list_rides(rider) == []
    assert get_connection(rider, platform)["importProgress"] is None


def test_connecting_imports_a_year_of_rides(rider, platform, connect_rider):
    for days_ago in range(10, 400, 10):
        platform.add_ride(hours_ago=24 * days_ago, duration_s=120, should_notify=False)

    connect_rider(platform)

    assert len(list_rides(rider, limit=50)) == 36


def test_interrupted_backfill_reports_its_progress(rider, strava, connect_rider):
    ride_ids = [strava.add_ride(hours_ago=24 * day, should_notify=False) for day in range(1, 6)]
    strava.fail_once(Fault.RATE_LIMIT, "GET", f"/activities/{ride_ids[2]}")

    connect_rider(strava)

    assert get_connection(rider, strava)["importProgress"] == {"doneCount": 2, "totalCount": 5}


def test_rides_that_arrive_minutes_apart_share_one_progress(
    rider, garmin, connect_rider, advance_time
):
    garmin.add_ride(hours_ago=26)
    connect_rider(garmin)

    garmin.fail_once(Fault.RATE_LIMIT, "GET", "/activityFile")
    garmin.add_ride()
    advance_time(minutes=2)

    assert get_connection(rider, garmin)["importProgress"] == {"doneCount": 1, "totalCount": 2}


def test_edit_of_an_imported_ride_shows_no_progress(rider, strava, connect_rider, run_until_idle):
    ride_id = strava.add_ride()
    connect_rider(strava)
    strava.set_fault(Fault.RATE_LIMIT)

    strava.stand_in.notify_activity(strava.account, ride_id, "update")
    run_until_idle()

    assert get_connection(rider, strava)["importProgress"] is None


def test_history_that_is_shared_on_reconnecting_is_imported(rider, garmin, connect_rider):
    garmin.add_ride(hours_ago=24 * 20, should_notify=False)
    connect_rider(garmin, permissions=["ACTIVITY_EXPORT"])

    connect_rider(garmin)

    assert len(list_rides(rider)) == 1


def test_garmin_connects_without_access_to_history(rider, garmin, connect_rider):
    connect_rider(garmin, permissions=["ACTIVITY_EXPORT", "WORKOUT_IMPORT"])

    connection = get_connection(rider, garmin)
    assert connection["status"] == "connected"
    assert connection["lastSyncAt"] is not None


@pytest.mark.parametrize("providers", list(permutations(["strava", "garmin", "wahoo"])))
def test_one_ride_from_three_platforms_is_one_ride(
    rider, platforms, connect_rider, run_until_idle, providers
):
    for provider in providers:
        connect_rider(platforms[provider])
        platforms[provider].add_ride()
        run_until_idle()

    assert len(list_rides(rider)) == 1


def test_catch_up_imports_a_ride_whose_webhook_was_lost(
    rider, platform, connect_rider, advance_time
):
    connect_rider(platform)

    platform.add_ride(should_notify=False)
    advance_time(hours=12)

    assert len(list_rides(rider)) == 1


def test_sync_now_runs_the_catch_up(rider, strava, connect_rider, run_until_idle):
    connect_rider(strava)
    strava.add_ride(should_notify=False)

    rider.post("/connections/strava/sync").raise_for_status()
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_deletion_on_strava_is_mirrored(rider, strava, connect_rider, run_until_idle):
    ride_id = strava.add_ride()
    connect_rider(strava)

    strava.stand_in.delete_activity(strava.account, ride_id)
    run_until_idle()

    assert list_rides(rider) == []


def test_catch_up_mirrors_a_deletion_on_wahoo(rider, wahoo, connect_rider, advance_time):
    ride_id = wahoo.add_ride()
    connect_rider(wahoo)

    wahoo.stand_in.delete_activity(wahoo.account, ride_id)
    advance_time(hours=12)

    assert list_rides(rider) == []


@pytest.mark.parametrize(
    ("changes", "expected_names"), [({"name": "Renamed"}, ["Renamed"]), ({"is_cycling": False}, [])]
)
def test_edit_on_strava_is_mirrored(
    rider, strava, connect_rider, run_until_idle, changes, expected_names
):
    ride_id = strava.add_ride()
    connect_rider(strava)

    strava.account.activities[ride_id] = replace(strava.account.activities[ride_id], **changes)
    strava.stand_in.notify_activity(strava.account, ride_id, "update")
    run_until_idle()

    assert [ride["name"] for ride in list_rides(rider)] == expected_names


def test_ride_that_the_rider_deleted_does_not_return(rider, strava, connect_rider, advance_time):
    ride_id = strava.add_ride()
    connect_rider(strava)
    rider.delete(f"/rides/{list_rides(rider)[0]['id']}").raise_for_status()

    strava.stand_in.notify_activity(strava.account, ride_id, "update")
    advance_time(hours=12)

    assert list_rides(rider) == []
