"""Lengths of time in normalised text."""

import re

HOURS = r"(?:hours?|hrs?|h)\b"
MINUTES = r"(?:minutes?|mins?|m)\b"
DURATION = re.compile(
    rf"\b(?:(?P<half_hour>(?:half|1/2) (?:an? )?{HOURS})"
    rf"|(?P<three_quarters>(?:3 quarters|3/4) (?:of )?(?:an )?{HOURS})"
    rf"|(?P<clock_hours>[0-5]):(?P<clock_minutes>[0-5]\d)(?! [ap]m)(?: {HOURS})?"
    rf"|(?:(?P<hours>\d{{1,2}}(?:\.\d+)?)(?P<half_before> and a half)? {HOURS}"
    rf"|(?:an?|one) {HOURS}|hour\b)"
    rf"(?:(?P<half_after> and a half)| (?:and )?(?P<extra_minutes>[0-5]\d)\b(?: {MINUTES})?)?"
    rf"|(?P<minutes>\d{{1,3}}) {MINUTES})"
)
COUNT = r"(?:\d{1,3}|a couple(?: of)?|couple(?: of)?|a few|few|several|some|an?|one)"
DAY_COUNT = re.compile(rf"\b(?P<count>{COUNT}) (?P<unit>day|night|week|fortnight|month)s?\b")
DAYS_PER_UNIT = {"day": 1, "night": 1, "week": 7, "fortnight": 14, "month": 30}


def parse_minutes(match: re.Match[str]) -> int:
    """Return the minutes of a DURATION match."""
    if match["half_hour"]:
        return 30
    if match["three_quarters"]:
        return 45
    if match["minutes"]:
        return int(match["minutes"])
    hours = float(match["hours"] or match["clock_hours"] or 1)
    if match["half_before"] or match["half_after"]:
        hours += 0.5
    return round(hours * 60) + int(match["extra_minutes"] or match["clock_minutes"] or 0)


def find_minutes(text: str) -> list[int]:
    return [parse_minutes(match) for match in DURATION.finditer(text)]


def parse_day_count(match: re.Match[str]) -> int:
    """Return the days of a match that has the groups count and unit."""
    count = match["count"]
    if count.isdigit():
        unit_count = max(int(count), 1)
    elif count in {"a", "an", "one"}:
        unit_count = 1
    else:
        unit_count = 2 if "couple" in count else 3
    return unit_count * DAYS_PER_UNIT[match["unit"]]
