import pytest

from dev.platforms.settings import WEBHOOK_SECRET
from tests.support.platforms import get_connection
from tests.support.rides import list_rides


def test_strava_receives_its_challenge_back(client):
    response = client.get(f"/webhooks/strava/{WEBHOOK_SECRET}", params={"hub.challenge": "abc"})

    assert response.json() == {"hub.challenge": "abc"}


def test_wrong_secret_is_refused(client, platform, webhooks):
    platform.add_ride()
    [(path, body)] = webhooks

    response = client.post(path.replace(WEBHOOK_SECRET, "é"), json=body | {"webhook_token": "é"})

    assert response.status_code == 401


def test_webhook_is_acknowledged_without_a_platform_call(client, platform, connect_rider, webhooks):
    connect_rider(platform)
    platform.add_ride()
    platform.stand_in.request_count = 0
    [(path, body)] = webhooks

    assert client.post(path, json=body).status_code == 200
    assert platform.stand_in.request_count == 0


def test_webhook_for_an_unknown_account_is_acknowledged(client, platform, webhooks):
    platform.add_ride()
    [(path, body)] = webhooks

    assert client.post(path, json=body).status_code == 200


def test_webhook_survives_the_loss_of_its_job(
    rider, client, services, platform, connect_rider, webhooks, advance_time
):
    connect_rider(platform)
    platform.add_ride()
    path, body = webhooks.pop()
    client.post(path, json=body)

    services.job_queue.pending_jobs.clear()
    advance_time(seconds=30)

    assert len(list_rides(rider)) == 1


def test_repeated_webhook_imports_one_ride(
    rider, platform, connect_rider, webhooks, run_until_idle
):
    connect_rider(platform)
    platform.add_ride()

    webhooks *= 3
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_deletion_that_arrives_before_its_creation_leaves_no_ride(
    rider, strava, connect_rider, webhooks, run_until_idle
):
    connect_rider(strava)
    strava.stand_in.delete_activity(strava.account, strava.add_ride())

    webhooks.reverse()
    run_until_idle()

    assert list_rides(rider) == []


def test_deletion_that_strava_does_not_confirm_removes_nothing(
    rider, strava, connect_rider, run_until_idle
):
    ride_id = strava.add_ride()
    connect_rider(strava)

    strava.stand_in.notify_activity(strava.account, ride_id, "delete")
    run_until_idle()

    assert len(list_rides(rider)) == 1


def test_file_outside_the_platform_is_not_downloaded(
    rider, device, strava, connect_rider, run_until_idle
):
    connect_rider(device)
    device.stand_in.base_url = strava.stand_in.base_url

    device.add_ride()
    run_until_idle()

    assert strava.stand_in.request_count == 0
    assert get_connection(rider, device)["importProgress"] is None


@pytest.mark.parametrize("object_id", ["../athlete", "1?x=1", "", None, "1" * 101])
def test_malformed_activity_id_is_refused(client, strava, webhooks, object_id):
    strava.add_ride()
    [(path, body)] = webhooks

    assert client.post(path, json=body | {"object_id": object_id}).status_code == 422


def test_garmin_file_with_a_null_type_is_imported(
    rider, garmin, connect_rider, webhooks, run_until_idle
):
    connect_rider(garmin)
    garmin.add_ride()
    [(_, body)] = webhooks
    body["activityFiles"][0]["activityType"] = None

    run_until_idle()

    assert len(list_rides(rider)) == 1
