from datetime import datetime, timedelta
from itertools import permutations

import pytest
from pytest import approx

from tests.support.real_files import (
    RIDES_DIRECTORY,
    approx_or_none,
    parametrize_references,
)
from tests.support.rides import list_rides, upload_file

ERROR_CODE_BY_KIND = {"not_cycling": "not_cycling", "route": "route_file"}


def upload_real_file(rider, name):
    return upload_file(rider, (RIDES_DIRECTORY / name).read_bytes(), name)


@parametrize_references("ride", "truncated")
def test_ride_matches_its_reference_values(rider, expected):
    ride = upload_real_file(rider, expected["file"]).json()

    start_at = datetime.fromisoformat(ride["startAt"])
    bests = {str(best["durationS"]): best["watts"] for best in ride["personalBests"]}
    expected_bests = {key: watts for key, watts in (expected["bests"] or {}).items() if watts}
    assert abs(start_at - datetime.fromisoformat(expected["start_at"])) <= timedelta(seconds=5)
    assert ride["durationS"] == approx(expected["duration_s"], rel=0.02, abs=5)
    assert ride["distanceM"] == approx_or_none(expected["distance_m"], rel=0.01, abs=20)
    assert ride["avgPower"] == approx_or_none(expected["avg_power"], rel=0.03)
    assert ride["weightedPower"] == approx_or_none(expected["weighted_power"], rel=0.03)
    assert ride["avgHr"] == approx_or_none(expected["avg_hr"], abs=2)
    assert bests == approx(expected_bests, rel=0.03)


@parametrize_references(*ERROR_CODE_BY_KIND)
def test_run_or_route_is_refused_with_its_cause(rider, expected):
    response = upload_real_file(rider, expected["file"])

    assert response.json()["code"] == ERROR_CODE_BY_KIND[expected["kind"]]


@pytest.mark.parametrize("suffixes", list(permutations(["power.fit", "power.tcx", "hr_only.gpx"])))
def test_three_exports_of_one_ride_give_the_same_ride_in_any_order(rider, suffixes):
    for suffix in suffixes:
        upload_real_file(rider, f"duplicate_ride_{suffix}")

    [ride] = list_rides(rider)
    assert (ride["loadSource"], ride["durationS"]) == ("power", 96)
