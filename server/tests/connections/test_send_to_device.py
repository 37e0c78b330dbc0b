from dev.platforms.stand_in import Fault
from tests.support.calendars import build_expected_calendar, get_sync_states


def send_workout(rider, workout):
    return rider.post(f"/workouts/{workout['id']}/send")


def test_sending_retries_a_failed_workout(rider, workout, garmin, connect_rider, run_until_idle):
    garmin.fail_once(Fault.SERVER_ERROR, "POST", "/workout")
    connect_rider(garmin)

    send_workout(rider, workout).raise_for_status()
    run_until_idle()

    assert get_sync_states(rider) == {"sent"}


def test_sending_restores_a_workout_deleted_on_the_platform(
    rider, workout, device, connect_rider, run_until_idle
):
    connect_rider(device)
    del device.account.schedules[min(device.account.schedules)]
    del device.account.definitions[min(device.account.definitions)]

    send_workout(rider, workout).raise_for_status()
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider)


def test_sending_needs_a_device(rider, workout):
    assert send_workout(rider, workout).json()["code"] == "no_device"


def test_sending_is_limited_to_30_an_hour(rider, workout, wahoo, connect_rider):
    connect_rider(wahoo)

    statuses = [send_workout(rider, workout).status_code for _ in range(31)]

    assert statuses == [204] * 30 + [429]


def test_sending_names_the_expired_connection(
    rider, workout, garmin, wahoo, connect_rider, advance_time
):
    connect_rider(garmin)
    connect_rider(wahoo)
    wahoo.account.invalidate_tokens()
    advance_time(hours=12)

    response = send_workout(rider, workout)

    assert response.json()["message"] == "Reconnect Wahoo to send workouts."


def test_locked_workout_cannot_be_sent(rider, locked_workout):
    assert send_workout(rider, locked_workout).status_code == 402
