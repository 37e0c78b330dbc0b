"""Mentions of days in normalised text."""

import re
from calendar import day_name, month_abbr
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, timedelta

from leadout.coach.language.durations import COUNT, parse_day_count
from leadout.coach.language.lexicon import build_concept_pattern
from leadout.training.dates import ONE_WEEK, get_monday, list_dates

WEEKDAY_NAMES = [name.lower() for name in day_name]
MONTH_PREFIXES = [name.lower() for name in month_abbr[1:]]
WEEK_OFFSETS = {"next": ONE_WEEK, "following": ONE_WEEK, "last": -ONE_WEEK, "past": -ONE_WEEK}

WEEKDAY = rf"(?P<weekday>{'|'.join(WEEKDAY_NAMES)})"
MONTH = (
    r"(?P<month>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
DAY_PREFIX = rf"(?:{WEEKDAY} )?(?:the )?"
DAY_NUMBER = r"(?P<day>[0-3]?\d)"
ORDINAL = r"(?:st|nd|rd|th)"
# "thursdays workout" and "skip thursdays" are possessives without an apostrophe, not plurals.
POSSESSIVE_WEEKDAY = re.compile(
    rf"({build_concept_pattern('skip', 'move', 'reduce')} \w+day"
    r"|day(?=s (?:(?:a|long|easy|hard|one)\b"
    rf"|{build_concept_pattern('workout', 'workout_type')})))s"
)
RECURRING_DAY = re.compile(
    rf"\b(?:(?:every|each) (?:other )?(?:{'|'.join(WEEKDAY_NAMES)}|weekend|week)"
    rf"|(?:{'|'.join(WEEKDAY_NAMES)}|weekend)(?:s| (?:morning|afternoon|evening|night)s))\b"
)


@dataclass(frozen=True)
class DateMention:
    """start and end index the text. is_bare_weekday means that it names no particular week."""

    dates: tuple[date, ...]
    start: int
    end: int
    is_bare_weekday: bool


def list_days(first_date: date, day_count: int) -> tuple[date, ...]:
    return tuple(list_dates(first_date, first_date + timedelta(days=day_count - 1)))


def resolve_weekday(match: re.Match[str], today: date) -> tuple[date, ...]:
    weekday = WEEKDAY_NAMES.index(match["weekday"])
    if match["modifier"] == "last":
        return (today - timedelta(days=(today.weekday() - weekday - 1) % 7 + 1),)
    modifier = match["week_before"] or match["week_after"] or match["modifier"]
    if modifier in WEEK_OFFSETS:
        return (get_monday(today) + WEEK_OFFSETS[modifier] + timedelta(days=weekday),)
    return (today + timedelta(days=(weekday - today.weekday()) % 7),)


def resolve_week(match: re.Match[str], today: date) -> tuple[date, ...]:
    monday = get_monday(today) + WEEK_OFFSETS.get(match["modifier"], timedelta())
    dates = list_days(monday, 7)
    return dates[5:] if "weekend" in match[0] else dates


def resolve_second_week(match: re.Match[str], today: date) -> tuple[date, ...]:
    return resolve_week(match, today + WEEK_OFFSETS[match["modifier"]])


def resolve_calendar_date(match: re.Match[str], today: date) -> tuple[date, ...]:
    """Return the next such date, or one in the last month if the text names its month."""
    month_name = match.groupdict().get("month")
    months = [MONTH_PREFIXES.index(month_name[:3]) + 1] if month_name else range(1, 13)
    earliest = today - timedelta(days=30 if month_name else 0)
    return find_first_date([(month, int(match["day"])) for month in months], earliest)


def resolve_numeric_date(match: re.Match[str], today: date) -> tuple[date, ...]:
    """Read 4/5 as whichever of 4 May and April 5 comes first."""
    first, second = int(match["first"]), int(match["second"])
    return find_first_date([(first, second), (second, first)], today)


def find_first_date(month_days: list[tuple[int, int]], earliest: date) -> tuple[date, ...]:
    candidates = []
    for year in (earliest.year, earliest.year + 1):
        for month, day in month_days:
            with suppress(ValueError):
                candidates.append(date(year, month, day))
    return tuple(sorted(day for day in candidates if day >= earliest)[:1])


def resolve_iso_date(match: re.Match[str], _today: date) -> tuple[date, ...]:
    with suppress(ValueError):
        return (date.fromisoformat(match[0]),)
    return ()


def resolve_day_span(match: re.Match[str], today: date) -> tuple[date, ...]:
    day_count = parse_day_count(match)
    if match["modifier"] == "in":
        return (today + timedelta(days=day_count),)
    is_past = match["modifier"] in {"last", "past"}
    return list_days(today - timedelta(days=day_count if is_past else 0), day_count + 1)


Resolver = Callable[[re.Match[str], date], tuple[date, ...]]


def create_offset_resolver(day_count: int) -> Resolver:
    return lambda _match, today: (today + timedelta(days=day_count),)


# Where two patterns overlap, the earlier one wins.
RESOLVERS_BY_PATTERN: dict[str, Resolver] = {
    r"20\d\d-\d\d-\d\d": resolve_iso_date,
    rf"{DAY_PREFIX}{DAY_NUMBER}{ORDINAL}? (?:of )?{MONTH}": resolve_calendar_date,
    rf"{DAY_PREFIX}{MONTH} (?:the )?{DAY_NUMBER}{ORDINAL}?": resolve_calendar_date,
    rf"{DAY_NUMBER}{ORDINAL}?(?= to \d+{ORDINAL}? (?:of )?{MONTH}\b)": resolve_calendar_date,
    rf"{DAY_PREFIX}{DAY_NUMBER}{ORDINAL}(?! (?:interval|rep|set|time|place|effort|hour|week))": (
        resolve_calendar_date
    ),
    r"(?P<first>\d\d?)/(?P<second>\d\d?)(?! (?:an |of |h))": resolve_numeric_date,
    r"(?:the )?day after tomorrow": create_offset_resolver(2),
    r"(?:the )?week(?:end)? (?:after|before) (?P<modifier>next|last)": resolve_second_week,
    r"tomorrow": create_offset_resolver(1),
    r"today|tonight|this (?:morning|afternoon|evening)s?": create_offset_resolver(0),
    r"yesterday|last night": create_offset_resolver(-1),
    r"(?:(?P<week_before>this|next|last) week (?:on )?)?"
    rf"(?:(?P<modifier>this coming|this|next|last|following) )?{WEEKDAY}s?"
    r"(?: (?:of )?(?P<week_after>this|next|last) week\b)?": resolve_weekday,
    rf"(?:the )?(?P<modifier>next|coming|last|past|in) (?P<count>{COUNT}) (?P<unit>day|week)s?\b"
    r"(?! (?:early|earlier|late|later|sooner))": resolve_day_span,
    r"(?<!after )(?<!after the )(?<!that )(?<!from )(?<!from the )"
    r"(?:(?P<modifier>this|next|last|the|all) )?weekend": resolve_week,
    r"(?:(?:the )?rest of )?(?P<modifier>this|next|last|past|the|my|all) "
    r"(?:whole |entire )?weeks?": resolve_week,
}
RULES = [(re.compile(rf"\b(?:{key})\b"), value) for key, value in RESOLVERS_BY_PATTERN.items()]


def find_date_mentions(text: str, today: date) -> list[DateMention]:
    """Return the mentions in text, in reading order."""
    mentions: list[DateMention] = []
    for pattern, resolve in RULES:
        for match in pattern.finditer(text):
            start, end = match.span()
            is_overlapping = any(start < other.end and other.start < end for other in mentions)
            if not is_overlapping and (dates := resolve(match, today)):
                is_bare_weekday = match[0].removesuffix("s") in WEEKDAY_NAMES
                mentions.append(DateMention(dates, start, end, is_bare_weekday))
    return sorted(mentions, key=lambda mention: mention.start)


def find_weekdays(text: str) -> set[int]:
    weekdays = {index for index, name in enumerate(WEEKDAY_NAMES) if name in text}
    return weekdays | {5, 6} if "weekend" in text else weekdays
