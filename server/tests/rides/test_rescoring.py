import pytest
from sqlalchemy import select

from leadout.core.context import open_context
from leadout.rides import rescoring
from leadout.rides.models import Ride
from tests.support.rides import list_rides, post_ride

HOUR_AT_THRESHOLD = [0, 0, 0, 3600, 0, 0, 0]


@pytest.fixture
def rider_with_first_ftp(create_rider):
    rider = create_rider(ftpW=None)
    for day in (5, 6, 7):
        post_ride(rider, f"2027-04-0{day}T06:00:00Z", power=250)
    rider.put("/me", json={"ftpW": 250})
    return rider


def list_stored_zone_times(services):
    with open_context(services) as context:
        return context.session.scalars(select(Ride.zone_times_s)).all()


def test_ride_detail_has_zones_before_the_job_runs(rider_with_first_ftp):
    ride = list_rides(rider_with_first_ftp)[0]

    analysis = rider_with_first_ftp.get(f"/rides/{ride['id']}/analysis").json()

    assert analysis["zoneTimesS"] == HOUR_AT_THRESHOLD


@pytest.mark.usefixtures("rider_with_first_ftp")
def test_job_stores_the_zones_of_every_batch(services, run_jobs, monkeypatch):
    monkeypatch.setattr(rescoring, "RESCORE_BATCH_SIZE", 2)

    run_jobs()

    assert list_stored_zone_times(services) == [HOUR_AT_THRESHOLD] * 3


@pytest.mark.usefixtures("rider_with_first_ftp")
def test_lost_job_is_enqueued_again(services, run_periodic_jobs):
    services.job_queue.pending_jobs.clear()

    run_periodic_jobs()

    assert list_stored_zone_times(services) == [HOUR_AT_THRESHOLD] * 3
