from concurrent.futures import ThreadPoolExecutor

from pydantic import SecretStr

from tests.support.responses import read_error, read_json
from tests.support.ride_files import build_fit

HEADERS = {"Idempotency-Key": "key-1"}


def update_ftp(rider, ftp_w):
    return rider.put("/me", json={"ftpW": ftp_w}, headers=HEADERS)


def upload_ride(rider, content):
    return rider.post("/rides/import", files={"file": content}, headers=HEADERS)


def test_replay_returns_the_first_response(rider):
    first_response = update_ftp(rider, 260)
    rider.put("/me", json={"units": "imperial"})

    assert update_ftp(rider, 260).json() == first_response.json()


def test_replayed_response_forbids_caching(rider):
    update_ftp(rider, 260)

    assert update_ftp(rider, 260).headers["Cache-Control"] == "no-store"


def test_replay_has_no_second_effect(rider):
    update_ftp(rider, 260)
    rider.put("/me", json={"ftpW": 270})

    update_ftp(rider, 260)

    assert rider.get("/me").json()["ftpW"] == 270


def test_key_of_a_different_request_is_a_conflict(rider):
    update_ftp(rider, 260)

    assert update_ftp(rider, 270).status_code == 409


def test_replayed_upload_returns_the_first_ride(rider):
    content = build_fit(power=200)
    first_ride = read_json(upload_ride(rider, content))

    assert read_json(upload_ride(rider, content)) == first_ride


def test_key_of_a_different_file_is_a_conflict(rider):
    upload_ride(rider, build_fit(power=200))

    assert upload_ride(rider, build_fit(power=210)).status_code == 409


def test_replay_after_a_change_of_encryption_secret_is_a_conflict(rider, settings):
    update_ftp(rider, 260)
    settings.encryption_secret = SecretStr("n" * 32)

    assert read_error(update_ftp(rider, 260)) == (409, "already_applied")


def test_riders_do_not_share_keys(create_rider):
    first_rider, second_rider = create_rider(), create_rider()
    update_ftp(first_rider, 260)

    assert update_ftp(second_rider, 260).json()["email"] == second_rider.email


def test_refused_write_does_not_use_its_key(rider):
    update_ftp(rider, -1)

    assert update_ftp(rider, 260).status_code == 200


def test_parallel_replays_share_one_response(client, mailer):
    client.post("/auth/code", json={"email": "sam@example.com"})
    body = {"email": "sam@example.com", "code": mailer.get_code("sam@example.com")}

    def get_token(_):
        return client.post("/auth/verify", json=body, headers=HEADERS).json()["accessToken"]

    with ThreadPoolExecutor() as executor:
        assert len(set(executor.map(get_token, range(4)))) == 1


def test_account_deletion_accepts_a_key(rider):
    assert rider.delete("/me", headers=HEADERS).status_code == 204
