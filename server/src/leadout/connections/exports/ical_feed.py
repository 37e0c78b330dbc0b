"""Encodes all-day entries as an iCalendar feed (RFC 5545)."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from icalendar import Calendar, Event

CALENDAR_NAME = "Leadout"
REFRESH_INTERVAL = timedelta(hours=1)
# RFC 5545 forbids these in text, and a rider's event name can hold them.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]+")


@dataclass(frozen=True)
class FeedEntry:
    """A calendar app moves the entry with the same uid instead of adding a second one."""

    uid: str
    date: date
    title: str
    description: str


def encode_ical_feed(entries: Iterable[FeedEntry], created_at: datetime) -> bytes:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", f"-//{CALENDAR_NAME}//Training plan//EN")
    calendar.add("x-wr-calname", CALENDAR_NAME)
    calendar.add("refresh-interval", REFRESH_INTERVAL, parameters={"value": "DURATION"})
    for entry in entries:
        event = Event()
        event.add("uid", entry.uid)
        event.add("dtstamp", created_at)
        event.add("dtstart", entry.date)
        event.add("dtend", entry.date + timedelta(days=1))
        event.add("summary", CONTROL_CHARACTERS.sub(" ", entry.title))
        event.add("description", entry.description)
        event.add("transp", "TRANSPARENT")
        calendar.add_component(event)
    return bytes(calendar.to_ical())
