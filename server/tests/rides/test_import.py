import gzip

import pytest
from pytest import approx

from leadout.rides.limits import MAX_FILE_BYTES, MAX_RECORDED_S
from tests.support.ride_files import (
    build_fit,
    build_gpx,
    build_records,
    build_tcx,
    build_zip,
    encode_fit,
    get_time,
)
from tests.support.rides import list_rides, upload_file

DAY_S = 24 * 3600

ACCEPTED_FILES = {
    "RIDE.FIT": build_fit(),
    "ride.tcx": build_tcx(),
    "ride.gpx": build_gpx(),
    "ride.fit.gz": gzip.compress(build_fit()),
    "ride.gpx.gz": gzip.compress(build_gpx()),
    "two_members.fit.gz": gzip.compress(build_fit()[:200]) + gzip.compress(build_fit()[200:]),
    "original.zip": build_zip({"1_ACTIVITY.fit": build_fit()}),
    "misnamed.gpx": build_fit(),
}
REFUSED_FILES = {
    "empty_file": b"",
    "unsupported_file": b"date,watts\n2027-04-11,200\n",
    "not_cycling": build_fit(sport="running"),
    "corrupted_file": build_fit()[:-2] + b"\x01\x02",
    "no_ride_data": encode_fit([]),
    "invalid_start": build_fit(start_at=get_time(30 * DAY_S)),
    "ride_too_long": build_gpx(range(0, MAX_RECORDED_S + 50, 25)),
    "multiple_files": build_zip({"a.fit": build_fit(), "b.gpx": build_gpx()}),
}


def test_one_hour_at_ftp_has_intensity_1_and_load_100(create_rider):
    ride = upload_file(create_rider(ftpW=250), build_fit(3600, power=250)).json()

    assert (ride["intensity"], ride["load"], ride["loadSource"]) == (1, 100, "power")


def test_one_hour_at_90_percent_of_threshold_hr_has_load_81(create_rider):
    ride = upload_file(create_rider(thrHr=160), build_fit(3600, heart_rate=144)).json()

    assert (ride["load"], ride["loadSource"]) == (81, "hr")


@pytest.mark.parametrize("name", ACCEPTED_FILES)
def test_format_is_recognised_by_content(rider, name):
    ride = upload_file(rider, ACCEPTED_FILES[name], name).json()

    assert (ride["durationS"], ride["avgPower"]) == (60, 200)


@pytest.mark.parametrize("code", REFUSED_FILES)
def test_refused_file_names_its_cause_and_stores_nothing(rider, code):
    response = upload_file(rider, REFUSED_FILES[code])

    assert (response.status_code, response.json()["code"]) == (422, code)
    assert list_rides(rider) == []


def test_partly_downloaded_gzip_is_refused(rider):
    content = gzip.compress(build_fit(3600))

    assert upload_file(rider, content[: len(content) // 2]).json()["code"] == "corrupted_file"


def test_gzip_that_expands_past_the_limit_is_refused(rider):
    content = gzip.compress(bytes(MAX_FILE_BYTES + 1), compresslevel=1)

    assert upload_file(rider, content).json()["code"] == "too_large"


def test_pause_of_several_days_does_not_count_toward_the_limit(rider):
    offsets_s = [*range(-5 * DAY_S, -5 * DAY_S + 300), *range(300)]

    ride = upload_file(rider, encode_fit(build_records(offsets_s, power=200))).json()

    assert (ride["durationS"], ride["weightedPower"]) == (600, approx(200))


def test_same_file_twice_is_one_recording(rider):
    upload_file(rider, build_fit())
    upload_file(rider, build_fit())

    [ride] = list_rides(rider)
    assert len(ride["recordings"]) == 1


def test_track_name_becomes_one_bounded_line(rider):
    ride = upload_file(rider, build_gpx(name="Col du\n  Galibier " + "x" * 500)).json()

    assert ride["name"] == ("Col du Galibier " + "x" * 500)[:120]


def test_request_without_a_file_is_refused(rider):
    assert rider.post("/rides/import", data={"file": "text"}).status_code == 422


def test_upload_needs_a_valid_token(client):
    client.headers["Authorization"] = "Bearer expired"

    assert upload_file(client, build_fit()).status_code == 401
