import pytest

from dev.platforms.expected_calendar import build_expected_calendar, list_upcoming_rides
from dev.platforms.stand_in import Fault
from tests.support.plans import apply_workout_edit

WEDNESDAY = "2027-04-14"
LAST_FREE_DATE = "2027-04-25"
CREATE_PATHS = [
    ("garmin", "/workoutportal/workout"),
    ("garmin", "/training-api/schedule"),
    ("wahoo", "/v1/plans"),
    ("wahoo", "/v1/workouts"),
]

pytestmark = pytest.mark.usefixtures("workout")


def get_sync_states(rider):
    return {workout["deviceSyncState"] for workout in list_upcoming_rides(rider)}


def test_connecting_sends_the_visible_plan(rider, device, connect):
    connect(device)

    assert device.list_calendar() == build_expected_calendar(rider)
    assert get_sync_states(rider) == {"sent"}


def test_sync_is_off_without_a_device(rider, strava, connect):
    connect(strava)

    assert get_sync_states(rider) == {"off"}


@pytest.mark.parametrize(
    ("action", "body"),
    [("move", {"date": WEDNESDAY}), ("shorten", {"durationS": 2400}), ("skip", {})],
)
def test_an_applied_change_reaches_the_calendar(
    rider, workout, device, connect, run_until_idle, action, body
):
    connect(device)
    original_calendar = device.list_calendar()

    apply_workout_edit(rider, workout, action, **body)
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider) != original_calendar


def test_undo_restores_the_calendar(rider, workout, device, connect, run_until_idle):
    connect(device)
    original_calendar = device.list_calendar()
    change = apply_workout_edit(rider, workout, "skip")
    run_until_idle()

    rider.post(f"/plan-changes/{change['id']}/undo").raise_for_status()
    run_until_idle()

    assert device.list_calendar() == original_calendar


def test_a_new_ftp_updates_the_targets(rider, device, connect, run_until_idle):
    connect(device)
    original_calendar = device.list_calendar()

    rider.put("/me", json={"ftpW": 280})
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider) != original_calendar


def test_the_free_window_moves_with_the_date(rider, device, connect, advance_time):
    connect(device)
    assert device.list_calendar()[-1].date <= LAST_FREE_DATE

    advance_time(days=7)

    assert device.list_calendar()[-1].date > LAST_FREE_DATE


def test_an_upgrade_sends_the_later_workouts_at_once(rider, garmin, connect, change_tier, run_jobs):
    connect(garmin)

    change_tier(rider, "premium")
    run_jobs()

    assert garmin.list_calendar()[-1].date > LAST_FREE_DATE


def test_a_downgrade_removes_the_later_workouts(rider, garmin, connect, change_tier, advance_time):
    change_tier(rider, "premium")
    connect(garmin)
    assert garmin.list_calendar()[-1].date > "2027-07-01"

    change_tier(rider, "free")
    advance_time(hours=1)

    assert garmin.list_calendar()[-1].date <= LAST_FREE_DATE


def test_an_unchanged_plan_makes_no_platform_call(device, connect, advance_time):
    connect(device)
    device.stand_in.request_count = 0

    advance_time(hours=1)

    assert device.stand_in.request_count == 0


def test_a_completed_workout_stays_on_the_calendar(rider, workout, garmin, connect, advance_time):
    connect(garmin)
    advance_time(days=1, hours=6)
    garmin.add_ride(duration_s=workout["durationS"], avg_power_w=round(workout["weightedPower"]))
    advance_time(minutes=1)

    advance_time(days=1)

    assert rider.get(f"/workouts/{workout['id']}").json()["status"] == "done"
    assert garmin.list_calendar()[0].date == workout["date"]


def test_a_wahoo_workout_that_holds_a_ride_is_never_deleted(
    rider, workout, wahoo, connect, run_until_idle
):
    connect(wahoo)
    schedule = next(iter(wahoo.account.schedules.values()))
    schedule["workout_summary"] = {"file": None}

    apply_workout_edit(rider, workout, "skip")
    run_until_idle()

    assert schedule["id"] in wahoo.account.schedules


@pytest.mark.parametrize(("provider", "path"), CREATE_PATHS)
def test_a_retry_after_a_lost_response_makes_no_duplicate(
    rider, platforms, connect, advance_time, provider, path
):
    device = platforms[provider]
    device.fail_once(Fault.LOST_RESPONSE, "POST", path)
    connect(device)

    advance_time(seconds=15)

    assert device.list_calendar() == build_expected_calendar(rider)


@pytest.mark.parametrize(("provider", "path"), CREATE_PATHS)
@pytest.mark.parametrize(("action", "body"), [("move", {"date": WEDNESDAY}), ("skip", {})])
def test_an_edit_after_a_lost_response_leaves_no_stale_copy(
    rider, workout, platforms, connect, run_until_idle, provider, path, action, body
):
    device = platforms[provider]
    device.fail_once(Fault.LOST_RESPONSE, "POST", path)
    connect(device)

    apply_workout_edit(rider, workout, action, **body)
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider)


def test_a_wahoo_plan_is_reused_after_a_timeout(rider, settings, wahoo, connect, advance_time):
    settings.platforms.request_timeout_s = 2
    wahoo.fail_once(Fault.TIMEOUT, "POST", "/v1/plans")
    connect(wahoo)

    advance_time(seconds=15)

    assert len(wahoo.account.definitions) == len(list_upcoming_rides(rider))


@pytest.mark.parametrize(
    ("fault", "expected_state"), [(Fault.SERVER_ERROR, "failed"), (Fault.RATE_LIMIT, "pending")]
)
def test_a_workout_is_not_sent_until_every_calendar_has_it(
    rider, garmin, wahoo, connect, fault, expected_state
):
    connect(garmin)
    wahoo.fail_once(fault, "POST", "/v1/plans")

    connect(wahoo)

    assert get_sync_states(rider) == {expected_state}


def test_one_failing_platform_does_not_hold_up_the_other(
    rider, workout, garmin, wahoo, connect, run_until_idle
):
    connect(garmin)
    connect(wahoo)
    garmin.set_fault(Fault.SERVER_ERROR)

    apply_workout_edit(rider, workout, "skip")
    run_until_idle()

    assert wahoo.list_calendar() == build_expected_calendar(rider)


def test_a_change_during_a_sync_reaches_the_calendar(rider, workout, garmin, connect):
    def skip_during_first_upload(method, path):
        if "/workoutportal/" in path:
            garmin.set_fault(None)
            apply_workout_edit(rider, workout, "skip")

    garmin.stand_in.choose_fault = skip_during_first_upload

    connect(garmin)

    assert workout["date"] not in [item.date for item in garmin.list_calendar()]
    assert garmin.list_calendar() == build_expected_calendar(rider)


def test_strength_sessions_are_not_sent(rider, garmin, connect):
    rider.put("/me", json={"strengthEnabled": True})

    connect(garmin)

    workouts = rider.get("/workouts").json()["items"]
    assert {item["deviceSyncState"] for item in workouts if item["type"] == "strength"} == {"off"}


def test_a_change_survives_the_loss_of_its_job(
    rider, services, workout, garmin, connect, advance_time
):
    connect(garmin)
    apply_workout_edit(rider, workout, "skip")

    services.job_queue.pending_jobs.clear()
    advance_time(seconds=30)

    assert garmin.list_calendar() == build_expected_calendar(rider)


def test_send_to_device_retries_a_failed_workout(rider, workout, garmin, connect, run_until_idle):
    garmin.fail_once(Fault.SERVER_ERROR, "POST", "/workout")
    connect(garmin)

    rider.post(f"/workouts/{workout['id']}/send").raise_for_status()
    run_until_idle()

    assert get_sync_states(rider) == {"sent"}


def test_send_to_device_restores_a_workout_deleted_on_the_platform(
    rider, workout, device, connect, run_until_idle
):
    connect(device)
    del device.account.schedules[min(device.account.schedules)]
    del device.account.definitions[min(device.account.definitions)]

    rider.post(f"/workouts/{workout['id']}/send").raise_for_status()
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider)


def test_send_to_device_needs_a_device(rider, workout):
    assert rider.post(f"/workouts/{workout['id']}/send").json()["code"] == "no_device"


def test_send_to_device_is_limited_to_30_an_hour(rider, workout, wahoo, connect):
    connect(wahoo)

    statuses = [rider.post(f"/workouts/{workout['id']}/send").status_code for _ in range(31)]

    assert statuses == [204] * 30 + [429]


def test_send_to_device_names_the_expired_connection(
    rider, workout, garmin, wahoo, connect, advance_time
):
    connect(garmin)
    connect(wahoo)
    wahoo.account.invalidate_tokens()
    advance_time(hours=12)

    response = rider.post(f"/workouts/{workout['id']}/send")

    assert response.json()["message"] == "Reconnect Wahoo to send workouts."
