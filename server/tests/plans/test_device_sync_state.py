import pytest

from leadout.accounts.users import lock_user
from leadout.core.context import open_context
from leadout.plans.device_sync import SYNC_JOB_NAME
from tests.support.plans import (
    TUESDAY,
    apply_change,
    apply_workout_edit,
    create_plan,
    get_workout_on,
    list_workouts,
    propose_workout_edit,
)


@pytest.fixture
def connected_rider(rider, services):
    with open_context(services) as context:
        lock_user(context, rider.user_id).has_device_connection = True
    create_plan(rider)
    services.job_queue.pending_jobs.clear()
    return rider


def list_sync_states(rider):
    return {workout["deviceSyncState"] for workout in list_workouts(rider)}


def test_sync_is_off_without_a_device(rider):
    create_plan(rider)

    assert list_sync_states(rider) == {"off"}


def test_new_workouts_are_pending_with_a_device(connected_rider):
    assert list_sync_states(connected_rider) == {"pending"}


def test_applied_change_enqueues_a_sync(connected_rider, services):
    workout = get_workout_on(connected_rider, TUESDAY)

    apply_workout_edit(connected_rider, workout, "skip")

    assert (SYNC_JOB_NAME, (str(connected_rider.user_id),)) in services.job_queue.pending_jobs


def test_new_threshold_enqueues_a_sync(connected_rider, services):
    connected_rider.put("/me", json={"ftpW": 260})

    assert (SYNC_JOB_NAME, (str(connected_rider.user_id),)) in services.job_queue.pending_jobs


def test_edited_workout_stays_off_under_an_external_plan(connected_rider):
    connected_rider.put("/me", json={"externalPlan": True})
    workout = get_workout_on(connected_rider, TUESDAY)

    change = propose_workout_edit(connected_rider, workout, "shorten", durationS=1800)
    apply_change(connected_rider, change)

    assert list_sync_states(connected_rider) == {"off"}
