"""What the GPX and TCX readers share."""

import codecs
import re

import pytest
from pytest import approx

from leadout.rides import errors
from leadout.rides.files.gpx import read_gpx_points
from leadout.rides.files.reader import read_activity
from tests.support.ride_files import (
    START_AT,
    build_gpx,
    build_tcx,
    summarize_file,
)

parametrize_formats = pytest.mark.parametrize(
    "content", [build_gpx(), build_tcx()], ids=["gpx", "tcx"]
)

VARIANTS = {
    "byte-order mark": lambda content: codecs.BOM_UTF8 + content,
    "leading whitespace": lambda content: b"  \r\n" + content,
    "byte-order mark and whitespace": lambda content: codecs.BOM_UTF8 + b"   " + content,
    "trailing comment": lambda content: content + b"<!-- Exported -->",
    "trailing NULs": lambda content: content + bytes(512),
    "undeclared prefix": lambda content: re.sub(rb"(power|Watts)>", rb"px:\1>", content),
    "UTF-16": lambda content: content.decode().strip().replace("UTF-8", "UTF-16").encode("utf-16"),
    "no namespace": lambda content: re.sub(rb' xmlns="[^"]*"', b"", content),
    "times without a zone": lambda content: content.replace(b"+00:00", b""),
    "fractional times": lambda content: content.replace(b"+00:00", b".000Z"),
    "local times": lambda content: content.replace(b"T08", b"T10").replace(b"+00:", b"+02:"),
    "decimal comma": lambda content: content.replace(b">200<", b">200,0<"),
}


@parametrize_formats
@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_gives_the_same_ride_as_the_clean_file(content, variant):
    activity = read_activity(VARIANTS[variant](content))

    assert activity.start_at == START_AT
    assert list(activity.power_w) == [200] * 60


@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_of_a_long_route_keeps_every_point(variant):
    assert len(read_gpx_points(VARIANTS[variant](build_gpx(range(2000))))) == 2000


@parametrize_formats
def test_truncated_file_gives_its_complete_points(content):
    assert summarize_file(content[: len(content) // 2]).duration_s == approx(30, abs=2)


@parametrize_formats
def test_broken_markup_inside_the_file_is_refused(content):
    with pytest.raises(errors.CorruptedFileError):
        read_activity(content.replace(b"08:00:30", b"<<"))


@parametrize_formats
@pytest.mark.parametrize("variant", VARIANTS)
@pytest.mark.parametrize("text", [b"Coffee & cake", b"Coffee&nbsp;stop"])
def test_invalid_entity_is_refused_with_its_line(content, variant, text):
    with pytest.raises(errors.MalformedXmlError, match="line 34"):
        read_activity(VARIANTS[variant](content.replace(b"08:00:30", text)))


def test_web_page_is_not_a_ride_file():
    with pytest.raises(errors.UnsupportedFileError):
        read_activity(b"<!DOCTYPE html><html><body>Sign in</body></html>")


@parametrize_formats
@pytest.mark.parametrize("stale_time", [b"1970-01-01T00:00:00", b"2027-04-03T17:00:00"])
def test_point_from_before_the_clock_was_set_is_ignored(content, stale_time):
    assert read_activity(content.replace(b"2027-04-11T08:00:01", stale_time)).start_at == START_AT


@parametrize_formats
def test_entity_declaration_is_refused(content):
    with pytest.raises(errors.XmlEntityError):
        read_activity(content.replace(b"?>", b'?><!DOCTYPE ride [<!ENTITY name "Loop">]>'))
