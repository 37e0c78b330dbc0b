import codecs
import re

import pytest
from pytest import approx

from leadout.rides import errors
from leadout.rides.files.gpx import read_gpx_points
from leadout.rides.files.reader import read_activity
from leadout.rides.summary import summarize_activity
from tests.support.ride_files import START_AT, build_gpx, build_tcx, build_tcx_activity

both_formats = pytest.mark.parametrize("content", [build_gpx(), build_tcx()], ids=["gpx", "tcx"])

VARIANTS = {
    "byte-order mark": lambda content: codecs.BOM_UTF8 + content,
    "leading whitespace": lambda content: b"  \r\n" + content,
    "byte-order mark and whitespace": lambda content: codecs.BOM_UTF8 + b"   " + content,
    "trailing NULs": lambda content: content + bytes(512),
    "undeclared prefix": lambda content: re.sub(rb"(power|Watts)>", rb"px:\1>", content),
    "UTF-16": lambda content: content.decode().replace("UTF-8", "UTF-16").encode("utf-16"),
    "no namespace": lambda content: re.sub(rb' xmlns="[^"]*"', b"", content),
    "times without a zone": lambda content: content.replace(b"+00:00", b""),
    "fractional times": lambda content: content.replace(b"+00:00", b".000Z"),
    "local times": lambda content: content.replace(b"T08", b"T10").replace(b"+00:", b"+02:"),
    "decimal comma": lambda content: content.replace(b">200<", b">200,0<"),
}


def summarize_file(content):
    return summarize_activity(read_activity(content))


@both_formats
@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_gives_the_same_ride_as_the_clean_file(content, variant):
    activity = read_activity(VARIANTS[variant](content))

    assert activity.start_at == START_AT
    assert list(activity.power_w) == [200] * 60


@both_formats
def test_truncated_file_gives_its_complete_points(content):
    assert summarize_file(content[: len(content) // 2]).duration_s == approx(30, abs=2)


@both_formats
def test_broken_markup_inside_the_file_is_refused(content):
    with pytest.raises(errors.CorruptedFileError):
        read_activity(content.replace(b"08:00:30", b"<<"))


@both_formats
def test_unescaped_ampersand_is_refused_with_its_line(content):
    with pytest.raises(errors.MalformedXmlError, match="line 34"):
        read_activity(content.replace(b"08:00:30", b"Coffee & cake"))


def test_web_page_is_not_a_ride_file():
    with pytest.raises(errors.UnsupportedFileError):
        read_activity(b"<!DOCTYPE html><html><body>Sign in</body></html>")


@both_formats
@pytest.mark.parametrize("stale_time", [b"1970-01-01T00:00:00", b"2027-04-03T17:00:00"])
def test_point_from_before_the_clock_was_set_is_ignored(content, stale_time):
    assert read_activity(content.replace(b"2027-04-11T08:00:01", stale_time)).start_at == START_AT


def test_ride_continues_after_a_pause_of_days():
    content = build_tcx(build_tcx_activity([*range(60), *range(300_000, 300_060)]))

    assert summarize_file(content).duration_s == 120


def test_bad_gps_fix_adds_no_distance():
    content = build_gpx(range(101)).replace(b'"47.005000" lon="8.0"', b'"47.005000" lon="9.0"')

    assert summarize_file(content).distance_m == approx(1112, abs=25)


def test_distance_through_a_tunnel_is_kept():
    content = re.sub(rb'lat="47.00[1-8]\d+"', b'lat="47.001000"', build_gpx(range(101)))

    assert summarize_file(content).distance_m == approx(1112, abs=1)


def test_altimeter_dropout_adds_no_climbing():
    assert summarize_file(build_gpx().replace(b"400.5", b"0", 3)).elevation_gain_m is None


@both_formats
def test_entity_declaration_is_refused(content):
    with pytest.raises(errors.XmlEntityError):
        read_activity(content.replace(b"?>", b'?><!DOCTYPE ride [<!ENTITY name "Loop">]>'))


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


def test_tcx_duration_ignores_the_lap_total():
    content = build_tcx(build_tcx_activity([*range(30), *range(870, 900)]))

    assert summarize_file(content).duration_s == 60


def test_tcx_without_points_takes_the_lap_total():
    assert summarize_file(build_tcx(build_tcx_activity([]))).duration_s == 900


def test_multisport_tcx_gives_only_its_cycling_leg():
    content = build_tcx(build_tcx_activity(sport="Running"), build_tcx_activity(range(60, 100)))

    assert summarize_file(content).duration_s == 40


def test_tcx_with_two_rides_is_refused():
    with pytest.raises(errors.MultipleRidesError):
        read_activity(build_tcx(build_tcx_activity(), build_tcx_activity()))
