"""Date arithmetic on ISO weeks, and dates as riders read them."""

from datetime import date, timedelta

DAYS_PER_WEEK = 7
ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


def get_monday(day: date) -> date:
    return day - ONE_DAY * day.weekday()


def list_dates(first: date, last: date) -> list[date]:
    """Return the dates from first through last."""
    return [first + ONE_DAY * offset for offset in range((last - first).days + 1)]


def list_week_dates(day: date) -> list[date]:
    """Return Monday through Sunday of the week that holds day."""
    monday = get_monday(day)
    return list_dates(monday, monday + ONE_WEEK - ONE_DAY)


def format_date(day: date) -> str:
    """Return text such as "Friday 16 April"."""
    return f"{day:%A} {day.day} {day:%B}"
