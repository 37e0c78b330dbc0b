import json
from io import BytesIO
from zipfile import ZipFile

RIDE = {
    "source": "player",
    "externalId": "ride-1",
    "startAt": "2027-04-11T09:00:00Z",
    "durationS": 600,
    "samples": {"power": [200] * 600},
}


def download_export(rider):
    with ZipFile(BytesIO(rider.get("/me/export").content)) as archive:
        return {name: json.loads(archive.read(name)) for name in archive.namelist()}


def test_export_holds_the_profile(rider):
    assert download_export(rider)["profile.json"] == rider.get("/me").json()


def test_export_holds_the_samples_of_each_recording(rider):
    rider.post("/rides", json=RIDE)

    files = download_export(rider)

    [recording] = files["ride_recordings.json"]
    assert files[f"samples/{recording['id']}.json"]["powerW"] == [200] * 600


def test_export_omits_other_riders(create_rider):
    create_rider().post("/rides", json=RIDE)

    assert "rides.json" not in download_export(create_rider())


def test_free_export_ends_with_the_visible_workouts(rider):
    rider.post("/plans", json={})

    workouts = download_export(rider)["workouts.json"]

    assert max(workout["date"] for workout in workouts) == "2027-04-25"


def test_sixth_export_in_an_hour_is_refused(rider):
    status_codes = [rider.get("/me/export").status_code for _ in range(6)]

    assert status_codes == [200] * 5 + [429]
