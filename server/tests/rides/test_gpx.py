import re

import pytest
from pytest import approx

from leadout.rides import errors
from leadout.rides.files.gpx import read_gpx_points
from leadout.rides.files.reader import read_activity
from tests.support.ride_files import (
    build_gpx,
    summarize_file,
)


def build_two_track_gpx(second_start_s):
    second_file = build_gpx(range(second_start_s, second_start_s + 60))
    return build_gpx().replace(b"</gpx>", second_file[second_file.index(b"<trk>") :])


def test_bad_gps_fix_adds_no_distance():
    content = build_gpx(range(101)).replace(b'"47.005000" lon="8.0"', b'"47.005000" lon="9.0"')

    assert summarize_file(content).distance_m == approx(1112, abs=25)


def test_distance_through_a_tunnel_is_kept():
    content = re.sub(rb'lat="47.00[1-8]\d+"', b'lat="47.001000"', build_gpx(range(101)))

    assert summarize_file(content).distance_m == approx(1112, abs=1)


def test_altimeter_dropout_adds_no_climbing():
    assert summarize_file(build_gpx().replace(b"400.5", b"0", 3)).elevation_gain_m is None


@pytest.mark.parametrize(
    "extensions",
    [
        "<power>200</power><vendor:Extension><vendor:hr>140</vendor:hr></vendor:Extension>",
        "<vendor:PowerInWatts>200</vendor:PowerInWatts><heartrate>140</heartrate>",
    ],
)
def test_gpx_vendor_extensions_are_read(extensions):
    activity = read_activity(build_gpx(extensions=extensions))

    assert (activity.power_w[0], activity.heart_rate[0]) == (200, 140)


def test_gpx_distance_comes_from_its_positions():
    assert summarize_file(build_gpx(range(101))).distance_m == approx(1112, abs=1)


@pytest.mark.parametrize("sport", ["running", "trail_running", "Hike", "9"])
def test_gpx_of_another_sport_is_refused(sport):
    with pytest.raises(errors.NotCyclingError):
        read_activity(build_gpx(sport=sport))


def test_slow_gpx_that_is_named_as_a_run_is_refused():
    content = build_gpx(extensions="", sport="", name="Morning Run")
    slow_content = content.replace(b'lat="47.', b'lat="47.0')

    with pytest.raises(errors.NotCyclingError):
        read_activity(slow_content)


def test_club_run_at_cycling_speed_is_a_ride():
    assert read_activity(build_gpx(extensions="", sport="", name="Club run")).name == "Club run"


def test_gpx_without_times_is_a_route():
    with pytest.raises(errors.RouteFileError):
        read_activity(re.sub(rb"<time>.*?</time>", b"", build_gpx()))


def test_gpx_with_one_point_a_minute_is_refused():
    with pytest.raises(errors.SparseRecordingError):
        summarize_file(build_gpx(range(0, 3600, 60)))


def test_route_points_are_read_where_there_is_no_track():
    content = b'<gpx><rte><rtept lat="47" lon="8"><ele>410</ele></rtept></rte></gpx>'

    assert list(read_gpx_points(content).altitude_m) == [410]


def test_truncated_route_is_refused():
    with pytest.raises(errors.MalformedXmlError):
        read_gpx_points(build_gpx()[:-500])


def test_tracks_an_hour_apart_are_one_ride():
    assert summarize_file(build_two_track_gpx(second_start_s=3600)).duration_s == 120


def test_tracks_a_day_apart_are_refused_as_several_rides():
    with pytest.raises(errors.MultipleRidesError):
        read_activity(build_two_track_gpx(second_start_s=24 * 3600))
