import pytest

from tests.support.calendars import build_expected_calendar
from tests.support.plans import (
    apply_workout_edit,
    reload_workout,
)
from tests.support.rides import list_rides


@pytest.fixture(autouse=True)
def enable_external_plan(rider, workout, device, connect_rider, run_until_idle):
    connect_rider(device)
    rider.put("/me", json={"externalPlan": True}).raise_for_status()
    run_until_idle()


def test_edited_workout_is_not_pushed(rider, workout, device, run_until_idle):
    device.stand_in.request_count = 0

    apply_workout_edit(rider, workout, "shorten", durationS=2400)
    run_until_idle()

    assert device.stand_in.request_count == 0


def test_edited_workout_has_the_sync_state_off(rider, workout, run_until_idle):
    apply_workout_edit(rider, workout, "shorten", durationS=2400)
    run_until_idle()

    assert reload_workout(rider, workout)["deviceSyncState"] == "off"


def test_future_workouts_leave_the_calendar(device):
    assert device.account.schedules == device.account.definitions == {}


def test_send_to_device_is_refused(rider, workout):
    assert rider.post(f"/workouts/{workout['id']}/send").json()["code"] == "external_plan"


def test_imports_continue(rider, device, run_until_idle):
    device.add_ride()
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_turning_it_off_sends_the_plan_again(rider, device, run_until_idle):
    rider.put("/me", json={"externalPlan": False})
    run_until_idle()

    assert device.list_calendar() == build_expected_calendar(rider) != []
