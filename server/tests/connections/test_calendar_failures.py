import pytest

from dev.platforms.stand_in import Fault
from tests.support.calendars import build_expected_calendar, get_sync_states, list_upcoming_rides
from tests.support.plans import (
    WEDNESDAY,
    apply_workout_edit,
    format_day,
)

CREATE_PATHS = [
    ("garmin", "/workoutportal/workout"),
    ("garmin", "/training-api/schedule"),
    ("wahoo", "/v1/plans"),
    ("wahoo", "/v1/workouts"),
]

pytestmark = pytest.mark.usefixtures("workout")


@pytest.mark.parametrize(("provider", "path"), CREATE_PATHS)
def test_retry_after_a_lost_response_makes_no_duplicate(
    rider, platforms, connect_rider, advance_time, provider, path
):
    device = platforms[provider]
    device.fail_once(Fault.LOST_RESPONSE, "POST", path)
    connect_rider(device)

    advance_time(seconds=15)

    assert device.list_calendar() == build_expected_calendar(rider)


@pytest.mark.parametrize(("provider", "path"), CREATE_PATHS)
@pytest.mark.parametrize(
    ("action", "body"), [("move", {"date": format_day(WEDNESDAY)}), ("skip", {})]
)
def test_edit_after_a_lost_response_leaves_no_stale_copy(
    rider, workout, platforms, connect_rider, run_until_idle, provider, path, action, body
):
    device = platforms[provider]
    device.fail_once(Fault.LOST_RESPONSE, "POST", path)
    connect_rider(device)

    apply_workout_edit(rider, workout, action, **body)
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider)


def test_wahoo_plan_is_reused_after_a_timeout(rider, settings, wahoo, connect_rider, advance_time):
    settings.platforms.request_timeout_s = 2
    wahoo.fail_once(Fault.TIMEOUT, "POST", "/v1/plans")
    connect_rider(wahoo)

    advance_time(seconds=15)

    assert len(wahoo.account.definitions) == len(list_upcoming_rides(rider))


@pytest.mark.parametrize(
    ("fault", "expected_state"), [(Fault.SERVER_ERROR, "failed"), (Fault.RATE_LIMIT, "pending")]
)
def test_workout_is_not_sent_until_every_calendar_has_it(
    rider, garmin, wahoo, connect_rider, fault, expected_state
):
    connect_rider(garmin)
    wahoo.fail_once(fault, "POST", "/v1/plans")

    connect_rider(wahoo)

    assert get_sync_states(rider) == {expected_state}


def test_one_failing_platform_does_not_block_the_other(
    rider, workout, garmin, wahoo, connect_rider, run_until_idle
):
    connect_rider(garmin)
    connect_rider(wahoo)
    garmin.set_fault(Fault.SERVER_ERROR)

    apply_workout_edit(rider, workout, "skip")
    run_until_idle()

    assert wahoo.list_calendar() == build_expected_calendar(rider)


def test_change_during_a_sync_reaches_the_calendar(rider, workout, garmin, connect_rider):
    def skip_during_first_upload(method, path):
        if "/workoutportal/" in path:
            garmin.set_fault(None)
            apply_workout_edit(rider, workout, "skip")

    garmin.stand_in.choose_fault = skip_during_first_upload

    connect_rider(garmin)

    assert workout["date"] not in [item.date for item in garmin.list_calendar()]
    assert garmin.list_calendar() == build_expected_calendar(rider)


def test_change_survives_the_loss_of_its_job(
    rider, services, workout, garmin, connect_rider, advance_time
):
    connect_rider(garmin)
    apply_workout_edit(rider, workout, "skip")

    services.job_queue.pending_jobs.clear()
    advance_time(seconds=30)

    assert garmin.list_calendar() == build_expected_calendar(rider)
