"""Combines date mentions into lists and ranges of days."""

import re
from datetime import date, timedelta
from itertools import pairwise

from leadout.coach.language.dates import DateMention, find_date_mentions, list_days
from leadout.coach.language.durations import DAY_COUNT, parse_day_count

MAX_PERIOD_DAYS = 366
RANGE_CONNECTOR = re.compile(r" (?:\w+ )?(?:to|through|thru|until|till|til)(?: to)? ")
END_CUE = re.compile(r"\b(?:until|till|til|through|thru|up to|before)(?: at least| about)? $")
RETURN_CUE = re.compile(r"\b(?:back|home|return|returning)(?: on| until| till| late)? $")
LIST_CONNECTOR = re.compile(r" (?:(?:,|and|or|also|again|on|plus) )*")


def find_dates(text: str, today: date) -> tuple[date, ...]:
    """Return every day that text names, with "Thursday to Sunday" expanded."""
    mentions = drop_enclosing_weeks(find_date_mentions(text, today))
    dates = {day for mention in mentions for day in mention.dates}
    for first, second in pairwise(mentions):
        if RANGE_CONNECTOR.fullmatch(text[first.end : second.start]):
            dates.update(list_range(first.dates[0], second))
    if len(mentions) == 1 and END_CUE.search(text[: mentions[0].start]):
        dates.update(list_range(today, mentions[0]))
    return tuple(sorted(dates))


def find_period(text: str, today: date) -> tuple[date, ...]:
    """Return the days of an absence, from today on. Empty if text gives no dates or length."""
    all_mentions = drop_enclosing_weeks(find_date_mentions(text, today))
    mentions = [
        mention
        for mention in all_mentions
        if mention.dates[-1] >= today and not text[: mention.start].endswith("since ")
    ]
    day_count = find_period_length(text, all_mentions)
    if day_count and len(mentions) < 2:
        return list_days(max(mentions[0].dates[0], today) if mentions else today, day_count)
    if not mentions:
        return ()
    first, last = mentions[0], mentions[-1]
    if END_CUE.search(text[: first.start]) or RETURN_CUE.search(text[: first.start]):
        return list_range(today, first)
    if is_list(text, mentions):
        return tuple(sorted({day for item in mentions for day in item.dates if day >= today}))
    return list_range(max(first.dates[0], today), last)


def is_list(text: str, mentions: list[DateMention]) -> bool:
    return "between" not in text and all(
        LIST_CONNECTOR.fullmatch(text[first.end : second.start])
        for first, second in pairwise(mentions)
    )


def find_period_length(text: str, mentions: list[DateMention]) -> int | None:
    for match in DAY_COUNT.finditer(text):
        is_date = any(mention.start <= match.start() < mention.end for mention in mentions)
        is_elapsed = text[match.end() :].startswith((" ago", " now")) or re.search(
            r"\b(?:have|has) (?:been(?! told)|had)\b[^,.]*$", text[: match.start()]
        )
        if not is_date and not is_elapsed:
            return min(parse_day_count(match), MAX_PERIOD_DAYS)
    return None


def list_range(first_date: date, last: DateMention) -> tuple[date, ...]:
    day_count = (last.dates[-1] - first_date).days
    if last.is_bare_weekday:
        day_count = day_count % 7 or 7
    return list_days(first_date, min(day_count + 1, MAX_PERIOD_DAYS))


def drop_enclosing_weeks(mentions: list[DateMention]) -> list[DateMention]:
    """In "next week I can't ride on Tuesday", the week only says which Tuesday."""
    weeks = [mention for mention in mentions if len(mention.dates) > 1]
    others = [mention for mention in mentions if mention not in weeks]
    if len(weeks) != 1 or not others or not all(other.is_bare_weekday for other in others):
        return mentions
    weekdays = {day.weekday() for day in weeks[0].dates}
    if any(other.dates[0].weekday() not in weekdays for other in others):
        return mentions
    first_date = weeks[0].dates[0]
    return [
        DateMention(
            (first_date + timedelta(days=(other.dates[0] - first_date).days % 7),),
            other.start,
            other.end,
            is_bare_weekday=True,
        )
        for other in others
    ]
