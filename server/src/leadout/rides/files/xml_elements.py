"""Streams the elements of an untrusted XML file, and reads track points from them."""

import codecs
import math
from collections.abc import Iterator, Mapping
from contextlib import suppress
from datetime import UTC, datetime
from typing import cast

from lxml import etree

from leadout.core.byte_sizes import KILOBYTE
from leadout.rides.errors import MalformedXmlError, RideTooLongError, XmlEntityError
from leadout.rides.limits import MAX_XML_TAG_COUNT

Element = etree._Element

CHUNK_BYTES = 64 * KILOBYTE


def read_root_name(content: bytes) -> str:
    """Return the root element's local name, or "" if content is not XML."""
    return get_local_name(_read_root(content))


def iterate_elements(
    content: bytes, *local_names: str, allows_truncation: bool = False
) -> Iterator[Element]:
    """Yield each complete element with one of local_names, in any namespace, then free it.

    With allows_truncation, a truncated file yields its complete elements and raises no error.
    """
    root = _read_root(content)
    if root is not None and root.getroottree().docinfo.internalDTD is not None:
        raise XmlEntityError
    if content.count(b"<") > MAX_XML_TAG_COUNT:
        raise RideTooLongError
    content = _strip_padding(content)
    parser = etree.XMLPullParser(events=["end"], tag=[f"{{*}}{name}" for name in local_names])
    try:
        for offset in range(0, len(content), CHUNK_BYTES):
            parser.feed(content[offset : offset + CHUNK_BYTES])
            for element in _read_elements(parser):
                yield element
                element.clear()
        if not (allows_truncation and _may_be_truncated(content, root)):
            parser.close()
    except etree.XMLSyntaxError as error:
        # A namespace prefix that is not declared, as several apps write it, is not fatal.
        if fatal_errors := parser.feed_error_log.filter_from_fatals():
            raise MalformedXmlError(fatal_errors[0].line) from error


def get_local_name(element: Element | None) -> str:
    """Return the tag without its namespace, or its prefix where that is undeclared."""
    return "" if element is None else element.tag.rpartition("}")[2].rpartition(":")[2]


def read_row(point: Element, column_by_tag: Mapping[str, str]) -> dict[str, float]:
    """Return the values below point. Vendors nest and capitalise their extensions differently."""
    row = {}
    for element in point.iter("{*}*"):
        column = column_by_tag.get(get_local_name(element).lower())
        if column == "timestamp_s":
            row[column] = parse_timestamp(element.text)
        elif column is not None:
            row[column] = parse_number(element.text)
    return row


def parse_number(text: str | None) -> float:
    """Return NaN unless text is a finite number. Some apps write a decimal comma."""
    try:
        number = float((text or "").replace(",", "."))
    except ValueError:
        return math.nan
    return number if math.isfinite(number) else math.nan


def parse_timestamp(text: str | None) -> float:
    """Return ISO 8601 text as Unix time, or NaN. Both formats define a bare time as UTC."""
    try:
        moment = datetime.fromisoformat((text or "").strip())
    except ValueError:
        return math.nan
    return moment.replace(tzinfo=moment.tzinfo or UTC).timestamp()


def _may_be_truncated(content: bytes, root: Element | None) -> bool:
    """The parser also stops early at an unescaped "&", which it reports only when it is closed."""
    has_end_tag = content.endswith(f"{get_local_name(root)}>".encode())
    has_unterminated_entity = content.rfind(b"&") > content.rfind(b";")
    return not has_end_tag and not has_unterminated_entity


def _read_elements(parser: etree.XMLPullParser) -> Iterator[Element]:
    return (cast(Element, element) for _, element in parser.read_events())


def _read_root(content: bytes) -> Element | None:
    parser = etree.XMLPullParser(events=["start"], resolve_entities=False)
    with suppress(etree.XMLSyntaxError):
        parser.feed(_strip_padding(content[:CHUNK_BYTES]))
    return next(_read_elements(parser), None)


def _strip_padding(content: bytes) -> bytes:
    """XML forbids the spaces that start Strava's exports, and the NULs that end a device's file."""
    if content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE)):
        # Stripping bytes would split a character.
        return content
    return content.lstrip().removeprefix(codecs.BOM_UTF8).rstrip(b"\x00").strip()
