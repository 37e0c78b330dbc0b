import pytest

from tests.support.calendars import build_expected_calendar, get_sync_states
from tests.support.plans import (
    WEDNESDAY,
    apply_workout_edit,
    format_day,
    reload_workout,
    undo_change,
)

LAST_FREE_DATE = "2027-04-25"

pytestmark = pytest.mark.usefixtures("workout")


def test_connecting_sends_the_visible_plan(rider, device, connect_rider):
    connect_rider(device)

    assert device.list_calendar() == build_expected_calendar(rider)
    assert get_sync_states(rider) == {"sent"}


def test_sync_is_off_without_a_device(rider, strava, connect_rider):
    connect_rider(strava)

    assert get_sync_states(rider) == {"off"}


@pytest.mark.parametrize(
    ("action", "body"),
    [("move", {"date": format_day(WEDNESDAY)}), ("shorten", {"durationS": 2400}), ("skip", {})],
)
def test_applied_change_reaches_the_calendar(
    rider, workout, device, connect_rider, run_until_idle, action, body
):
    connect_rider(device)
    original_calendar = device.list_calendar()

    apply_workout_edit(rider, workout, action, **body)
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider) != original_calendar


def test_undo_restores_the_calendar(rider, workout, device, connect_rider, run_until_idle):
    connect_rider(device)
    original_calendar = device.list_calendar()
    change = apply_workout_edit(rider, workout, "skip")
    run_until_idle()

    undo_change(rider, change)
    run_until_idle()

    assert device.list_calendar() == original_calendar


def test_new_ftp_updates_the_targets(rider, device, connect_rider, run_until_idle):
    connect_rider(device)
    original_calendar = device.list_calendar()

    rider.put("/me", json={"ftpW": 280})
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider) != original_calendar


def test_free_window_moves_with_the_date(rider, device, connect_rider, advance_time):
    connect_rider(device)
    assert device.list_calendar()[-1].date <= LAST_FREE_DATE

    advance_time(days=7)

    assert device.list_calendar()[-1].date > LAST_FREE_DATE


def test_upgrade_sends_the_later_workouts_at_once(
    rider, garmin, connect_rider, change_tier, run_jobs
):
    connect_rider(garmin)

    change_tier(rider, "premium")
    run_jobs()

    assert garmin.list_calendar()[-1].date > LAST_FREE_DATE


def test_downgrade_removes_the_later_workouts(
    rider, garmin, connect_rider, change_tier, advance_time
):
    change_tier(rider, "premium")
    connect_rider(garmin)
    assert garmin.list_calendar()[-1].date > "2027-07-01"

    change_tier(rider, "free")
    advance_time(hours=1)

    assert garmin.list_calendar()[-1].date <= LAST_FREE_DATE


def test_unchanged_plan_makes_no_platform_call(device, connect_rider, advance_time):
    connect_rider(device)
    device.stand_in.request_count = 0

    advance_time(hours=1)

    assert device.stand_in.request_count == 0


def test_completed_workout_stays_on_the_calendar(
    rider, workout, garmin, connect_rider, advance_time
):
    connect_rider(garmin)
    advance_time(days=1, hours=6)
    garmin.add_ride(duration_s=workout["durationS"], avg_power_w=round(workout["weightedPower"]))
    advance_time(minutes=1)

    advance_time(days=1)

    assert reload_workout(rider, workout)["status"] == "done"
    assert garmin.list_calendar()[0].date == workout["date"]


def test_wahoo_workout_that_holds_a_ride_is_never_deleted(
    rider, workout, wahoo, connect_rider, run_until_idle
):
    connect_rider(wahoo)
    schedule = next(iter(wahoo.account.schedules.values()))
    schedule["workout_summary"] = {"file": None}

    apply_workout_edit(rider, workout, "skip")
    run_until_idle()

    assert schedule["id"] in wahoo.account.schedules


def test_strength_sessions_are_not_sent(rider, garmin, connect_rider):
    rider.put("/me", json={"strengthEnabled": True})

    connect_rider(garmin)

    workouts = rider.get("/workouts").json()["items"]
    assert {item["deviceSyncState"] for item in workouts if item["type"] == "strength"} == {"off"}
