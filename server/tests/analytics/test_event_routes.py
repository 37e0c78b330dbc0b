import gzip

import pytest
from pytest import approx

from tests.support.analytics import TWO_CLIMB_ROUTE, build_route_gpx
from tests.support.plans import apply_change, create_plan
from tests.support.responses import read_error, read_json
from tests.support.ride_files import build_fit

LONG_ROUTE = TWO_CLIMB_ROUTE | {150: 200}


def create_route_url(rider):
    return f"/events/{create_plan(rider, goal_day_index=27)['goalEventId']}/route"


def put_route(rider, url, content):
    return rider.put(url, files={"file": ("route.gpx", content)})


def upload_route(rider, url, *route, **options):
    return read_json(put_route(rider, url, build_route_gpx(*route, **options)))["strategy"]


@pytest.fixture
def url(premium_rider):
    return create_route_url(premium_rider)


def test_event_has_no_strategy_before_an_upload(premium_rider, url):
    assert read_json(premium_rider.get(url))["strategy"] is None


def test_upload_gives_a_power_target_for_each_climb(premium_rider, url):
    climbs = upload_route(premium_rider, url)["climbs"]

    assert [climb["gradientPct"] for climb in climbs] == approx([6, 7], abs=0.1)
    assert {climb["target"]["kind"] for climb in climbs} == {"power"}


def test_gzipped_route_gives_the_same_strategy(premium_rider, url):
    response = put_route(premium_rider, url, gzip.compress(build_route_gpx()))

    assert read_json(response)["strategy"] == upload_route(premium_rider, url)


@pytest.mark.parametrize(
    ("sent_name", "expected_name"),
    [
        ("%C3%89tape%20du%20Tour.gpx", "Étape du Tour.gpx"),
        ("100% gravel.gpx", "100% gravel.gpx"),
        ("line%00%0Abreak.gpx", "line break.gpx"),
    ],
)
def test_file_name_is_percent_decoded(premium_rider, url, sent_name, expected_name):
    files = {"file": (sent_name, build_route_gpx())}

    assert read_json(premium_rider.put(url, files=files))["strategy"]["fileName"] == expected_name


def test_only_a_waypoint_at_the_summit_names_a_climb(premium_rider, url):
    strategy = upload_route(premium_rider, url, waypoint_name_by_km={16: "Larch Pass", 42: "Water"})

    assert [climb["name"] for climb in strategy["climbs"]] == ["Larch Pass", None]


@pytest.mark.parametrize(
    ("thr_hr", "expected_kind", "expected_values"),
    [(160, "hr", range(140, 161)), (None, "rpe", range(5, 9))],
)
def test_rider_without_power_gets_hr_or_effort_targets(
    create_rider, thr_hr, expected_kind, expected_values
):
    rider = create_rider(tier="premium", ftpW=None, thrHr=thr_hr)

    target = upload_route(rider, create_route_url(rider))["climbs"][0]["target"]

    assert target["kind"] == expected_kind
    assert target["value"] in expected_values


def test_higher_ftp_shortens_the_finish_time(premium_rider, url):
    duration_s = upload_route(premium_rider, url)["durationS"]

    read_json(premium_rider.put("/me", json={"ftpW": 300}))

    assert read_json(premium_rider.get(url))["strategy"]["durationS"] < duration_s


@pytest.mark.parametrize("altitude", ["", 0, -32768])
def test_route_without_elevation_has_no_profile(premium_rider, url, altitude):
    strategy = upload_route(premium_rider, url, {0: altitude, 150: altitude})

    assert (strategy["elevationGainM"], strategy["profile"]) == (None, [])


@pytest.mark.parametrize("altitude", ["", 0, -32768])
def test_route_without_elevation_suggests_no_duration(premium_rider, url, altitude):
    strategy = upload_route(premium_rider, url, {0: altitude, 150: altitude})

    assert strategy["suggestedDurationS"] is None


def test_missing_altitudes_add_no_climb(premium_rider, url):
    assert upload_route(premium_rider, url, {0: 800, 5: 800, 6: 0, 7: 800})["climbs"] == []


def test_finish_time_reaches_the_event_only_when_its_proposal_is_applied(premium_rider, url):
    suggested_s = upload_route(premium_rider, url, LONG_ROUTE)["suggestedDurationS"]
    change = read_json(premium_rider.post(f"{url}/proposals"))
    assert read_json(premium_rider.get(url))["event"]["durationS"] != suggested_s

    apply_change(premium_rider, change)

    assert read_json(premium_rider.get(url))["event"]["durationS"] == suggested_s


def test_plan_that_matches_the_route_gets_no_second_proposal(premium_rider, url):
    upload_route(premium_rider, url, LONG_ROUTE)
    apply_change(premium_rider, read_json(premium_rider.post(f"{url}/proposals")))

    assert read_error(premium_rider.post(f"{url}/proposals")) == (409, "no_new_duration")


def test_multi_day_route_is_planned_as_24_hours(premium_rider, url):
    assert upload_route(premium_rider, url, {0: 50, 1200: 50})["suggestedDurationS"] == 24 * 3600


def test_second_upload_replaces_the_route(premium_rider, url):
    upload_route(premium_rider, url)

    upload_route(premium_rider, url, LONG_ROUTE)

    assert read_json(premium_rider.get(url))["strategy"]["distanceM"] == approx(150_000)


def test_removed_route_has_no_strategy(premium_rider, url):
    upload_route(premium_rider, url)

    premium_rider.delete(url).raise_for_status()

    assert read_json(premium_rider.get(url))["strategy"] is None


INVALID_FILES = {
    "empty_file": b"",
    "unsupported_file": build_fit(),
    "empty_route": b"<gpx></gpx>",
    "route_too_long": build_route_gpx({0: 10, 1600: 10}),
    "xml_entities": b'<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>',
}


@pytest.mark.parametrize("code", INVALID_FILES)
def test_invalid_file_is_refused_and_keeps_the_stored_route(premium_rider, url, code):
    strategy = upload_route(premium_rider, url)

    response = put_route(premium_rider, url, INVALID_FILES[code])

    assert read_error(response) == (422, code)
    assert read_json(premium_rider.get(url))["strategy"] == strategy


def test_downgrade_hides_the_route_without_deleting_it(premium_rider, url, change_tier):
    strategy = upload_route(premium_rider, url)

    change_tier(premium_rider, "free")
    assert premium_rider.get(url).status_code == 402

    change_tier(premium_rider, "premium")
    assert read_json(premium_rider.get(url))["strategy"] == strategy
