import json

from sqlalchemy import select

from leadout.core.database import Base
from tests.support.database import list_populated_tables
from tests.support.plans import list_workouts
from tests.support.riders import download_export

# These hold credentials or copies of other rows, or are exported under another name.
TABLES_WITHOUT_FILE = {
    "auth_sessions",
    "calendar_entries",
    "idempotency_records",
    "platform_grants",
    "recording_samples",
    "sign_in_codes",
    "users",
}
RIDE = {
    "source": "player",
    "externalId": "ride-1",
    "startAt": "2027-04-11T09:00:00Z",
    "durationS": 600,
    "samples": {"power": [200] * 600},
}


def list_secret_strings(services):
    columns = [column for table in Base.metadata.tables.values() for column in table.columns]
    with services.engine.connect() as connection:
        return [
            value.decode("latin-1") if isinstance(value, bytes) else value
            for column in columns
            if column.info.get("secret")
            for value in connection.scalars(select(column))
            if value and isinstance(value, str | bytes)
        ]


def test_export_holds_the_profile(rider):
    assert download_export(rider)["profile.json"] == rider.get("/me").json()


def test_export_holds_the_samples_of_each_recording(rider):
    rider.post("/rides", json=RIDE)

    files = download_export(rider)

    [recording] = files["ride_recordings.json"]
    assert files[f"samples/{recording['id']}.json"]["powerW"] == [200] * 600


def test_export_holds_the_samples_of_every_batch(rider, monkeypatch):
    monkeypatch.setattr("leadout.workflows.export_account.SAMPLE_BATCH_SIZE", 2)
    for day in (5, 6, 7):
        rider.post(
            "/rides", json=RIDE | {"externalId": str(day), "startAt": f"2027-04-0{day}T09:00Z"}
        )

    files = download_export(rider)

    assert len([name for name in files if name.startswith("samples/")]) == 3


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


def test_export_has_a_file_for_every_table_of_rider_data(populated_rider, services):
    files = download_export(populated_rider)

    omitted_tables = {
        name for name in list_populated_tables(services) if f"{name}.json" not in files
    }

    assert omitted_tables == TABLES_WITHOUT_FILE


def test_export_holds_the_altitudes_of_each_route(populated_rider):
    files = download_export(populated_rider)

    [route] = files["event_routes.json"]
    assert max(files[f"routes/{route['eventId']}.json"]["altitudesM"]) > 0


def test_export_holds_the_account_id_on_each_platform(populated_rider, platforms):
    account_ids = download_export(populated_rider)["platform_accounts.json"]

    assert account_ids == {name: str(platform.account.id) for name, platform in platforms.items()}


def test_export_holds_no_secret(populated_rider, platforms, services):
    feed_url = populated_rider.get("/calendar-feed").json()["url"]
    secrets = [
        populated_rider.token,
        feed_url.rpartition("/")[-1].removesuffix(".ics"),
        *(platform.account.refresh_token for platform in platforms.values()),
        *list_secret_strings(services),
    ]

    export_text = json.dumps(download_export(populated_rider))

    assert [secret for secret in secrets if secret in export_text] == []


def test_no_file_names_a_hidden_workout_after_a_downgrade(populated_rider, change_tier):
    hidden_ids = [workout["id"] for workout in list_workouts(populated_rider, first_day_index=14)]
    change_tier(populated_rider, "free")

    export_text = json.dumps(download_export(populated_rider))

    assert {workout_id in export_text for workout_id in hidden_ids} == {False}
