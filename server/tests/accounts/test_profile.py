import pytest

from tests.support.database import list_populated_tables
from tests.support.riders import DEFAULT_PROFILE


@pytest.fixture
def new_rider(sign_in):
    return sign_in("new@example.com")


def test_17_year_old_is_blocked_with_an_age_message(new_rider):
    response = new_rider.put("/me", json=DEFAULT_PROFILE | {"birthDate": "2009-04-13"})

    assert response.status_code == 422
    assert response.json() == {
        "code": "under_age",
        "message": "You must be 18 or older to use Leadout.",
    }


def test_nothing_is_stored_of_a_blocked_person(new_rider, services):
    new_rider.post("/auth/code", json={"email": new_rider.email})

    new_rider.put("/me", json=DEFAULT_PROFILE | {"birthDate": "2010-01-01"})

    assert list_populated_tables(services) == []


def test_rider_is_accepted_on_the_18th_birthday(new_rider):
    response = new_rider.put("/me", json=DEFAULT_PROFILE | {"birthDate": "2009-04-12"})

    assert response.json()["isOnboarded"]


def test_mistyped_birth_date_leaves_an_existing_account_unchanged(rider):
    rider.put("/me", json={"birthDate": "2020-05-01"})

    assert rider.get("/me").json()["birthDate"] == DEFAULT_PROFILE["birthDate"]


def test_omitted_fields_keep_their_values(rider):
    before = rider.get("/me").json()

    assert rider.put("/me", json={"units": "imperial"}).json() == before | {"units": "imperial"}


def test_omitted_weekday_is_a_rest_day(rider):
    profile = rider.put("/me", json={"availability": [{"weekday": 2, "maxMinutes": 60}]}).json()

    assert [day["maxMinutes"] for day in profile["availability"]] == [0, 0, 60, 0, 0, 0, 0]


@pytest.mark.parametrize(
    ("update", "expected_mode"),
    [
        ({}, "power"),
        ({"ftpW": None}, "hr"),
        ({"ftpW": None, "thrHr": None}, "rpe"),
        ({"preferredTargetMode": "hr"}, "hr"),
        ({"preferredTargetMode": "power", "ftpW": None}, "hr"),
    ],
)
def test_target_mode_follows_thresholds_and_preference(rider, update, expected_mode):
    assert rider.put("/me", json=update).json()["targetMode"] == expected_mode


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("weightKg", 0),
        ("ftpW", 2500),
        ("timeZone", "Mars/Olympus"),
        ("units", None),
        ("name", "a\x00b"),
        ("birthDate", "0001-01-01"),
        ("availability", [{"weekday": 1, "maxMinutes": 60}] * 2),
    ],
)
def test_validation_error_names_the_field(rider, field_name, value):
    response = rider.put("/me", json={field_name: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(field_name)


def test_threshold_hr_above_max_hr_is_refused(rider):
    assert rider.put("/me", json={"thrHr": 190}).json()["code"] == "threshold_hr_above_max"


def test_new_ftp_is_effective_on_the_local_date(create_rider, clock):
    rider = create_rider(timeZone="Pacific/Auckland")
    clock.advance_time(hours=4)

    rider.put("/me", json={"ftpW": 260})

    newest_entry = rider.get("/me/thresholds").json()["items"][0]
    assert newest_entry == {"kind": "ftp_w", "effectiveDate": "2027-04-13", "value": 260}


def test_profile_response_forbids_caching(rider):
    assert rider.get("/me").headers["Cache-Control"] == "no-store"
