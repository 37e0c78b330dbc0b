"""Assigns a week's hard, long, easy and rest days.

The layout covers the whole week, past days and days lost to a race or illness included. The
rides on those days are then left out, so the remaining days never absorb their Load.
"""

from bisect import bisect_left
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from itertools import combinations

from leadout.training.dates import DAYS_PER_WEEK, ONE_DAY, list_week_dates
from leadout.training.durations import SECONDS_PER_HOUR
from leadout.training.fitness import LOAD_PER_HOUR
from leadout.training.planner.days import MIN_RIDE_S
from leadout.training.planner.draft import Draft
from leadout.training.planner.generation.budget import Budget
from leadout.training.planner.generation.threshold_tests import (
    find_novice_test_date,
    list_test_dates,
)
from leadout.training.planner.outline import WeekOutline
from leadout.training.workouts.variants import DURATION_STEP_S

MIN_LONG_RIDE_S = 7200
ADEQUATE_HARD_RIDE_S = 2400
AMPLE_HARD_RIDE_S = 3600
AMPLE_LONG_RIDE_S = 18000
MIN_RIDE_COUNT = 3
# A week of more hours than each of these has one more ride.
RIDE_COUNT_HOURS = (4, 6.5, 10)
# A week needs more hours than these for a second and a third hard workout.
HARD_COUNT_HOURS = (3, 4)
# By weekday, from Monday. Higher is better.
HARD_DAY_PREFERENCE = (1, 5, 3, 4, 1, 2, 0)
EASY_DAY_PREFERENCE = (0, 3, 4, 2, 1, 6, 5)


@dataclass(frozen=True)
class WeekLayout:
    """capacity_s holds the seconds of each day to ride, in order of importance."""

    capacity_s: dict[date, int]
    hard_dates: tuple[date, ...]
    long_date: date | None


def lay_out_week(draft: Draft, week: WeekOutline, budget: Budget) -> WeekLayout:
    days = [draft.get_day(day) for day in list_week_dates(week.start_date)]
    capacity_s = {
        day.date: max(day.usual_s, day.available_s) // DURATION_STEP_S * DURATION_STEP_S
        for day in days
        if max(day.usual_s, day.available_s) >= MIN_RIDE_S and not day.has_club_ride
    }
    expected_s = min(
        budget.duration_s, budget.load / LOAD_PER_HOUR[draft.rider.target_mode] * SECONDS_PER_HOUR
    )
    hard_count = _count_hard_workouts(draft, week, capacity_s, expected_s / SECONDS_PER_HOUR)
    hard_dates = _choose_hard_dates(draft, week, capacity_s, hard_count)
    easy_dates = sorted(
        (day for day in capacity_s if day not in hard_dates),
        key=lambda day: (capacity_s[day], EASY_DAY_PREFERENCE[day.weekday()]),
        reverse=True,
    )
    ranked = [*hard_dates, *easy_dates]
    club_rides = [event for day in days for event in day.events if event.is_club_ride]
    ride_count = _count_rides([capacity_s[day] for day in ranked], expected_s, len(club_rides))
    long_date = max(
        [*easy_dates, *hard_dates],
        key=lambda day: min(capacity_s[day], AMPLE_LONG_RIDE_S),
        default=None,
    )
    if any(event.expected_duration_s >= MIN_LONG_RIDE_S for event in club_rides):
        long_date = None
    return WeekLayout({day: capacity_s[day] for day in ranked[:ride_count]}, hard_dates, long_date)


def _count_rides(capacities_s: list[int], duration_s: float, club_ride_count: int) -> int:
    """The week keeps a rest day unless duration_s does not fit without it."""
    count = MIN_RIDE_COUNT + bisect_left(RIDE_COUNT_HOURS, duration_s / SECONDS_PER_HOUR)
    count = max(min(count, DAYS_PER_WEEK - 1 - club_ride_count), 0)
    while count < len(capacities_s) and sum(capacities_s[:count]) < duration_s:
        count += 1
    return count


def _count_hard_workouts(
    draft: Draft, week: WeekOutline, capacity_s: dict[date, int], hours: float
) -> int:
    event_count = sum(draft.get_day(day).has_hard_event for day in list_week_dates(week.start_date))
    count = draft.rider.max_hard_days - event_count
    if _holds_a_event(draft, week):
        return min(max(count, 0), 1)
    if not week.is_recovery:
        count = min(count, 1 + bisect_left(HARD_COUNT_HOURS, hours))
    if len(capacity_s) > 1 and max(capacity_s.values()) >= MIN_LONG_RIDE_S:
        count = min(count, len(capacity_s) - 1)
    return max(count, 0)


def _holds_a_event(draft: Draft, week: WeekOutline) -> bool:
    event = draft.get_day(week.start_date).taper_event
    return event is not None and event.date in list_week_dates(week.start_date)


def _choose_hard_dates(
    draft: Draft, week: WeekOutline, capacity_s: dict[date, int], max_count: int
) -> tuple[date, ...]:
    eligible = _list_eligible_dates(draft, capacity_s)
    options = [
        dates
        for count in range(max_count + 1)
        for dates in combinations(eligible, count)
        # Monday and Sunday are adjacent once the layout repeats.
        if all(
            1 < (second - first).days < DAYS_PER_WEEK - 1
            for first, second in combinations(dates, 2)
        )
    ]
    test_dates = list_test_dates(draft, week)
    is_tapering = draft.get_day(week.start_date).taper_event is not None

    def rank_option(dates: tuple[date, ...]) -> tuple[int, ...]:
        days = [draft.get_day(day) for day in dates]
        longest_easy_s = max((capacity_s[day] for day in capacity_s if day not in dates), default=0)
        return (
            any(day in test_dates for day in dates),
            len(dates),
            is_tapering and any(day >= draft.today for day in dates),
            sum(min(day.available_s, ADEQUATE_HARD_RIDE_S) for day in days),
            min(longest_easy_s, AMPLE_LONG_RIDE_S),
            sum(min(day.available_s, AMPLE_HARD_RIDE_S) for day in days),
            sum(HARD_DAY_PREFERENCE[day.weekday()] for day in dates),
        )

    return max(options, key=rank_option)


def _list_eligible_dates(draft: Draft, dates: Iterable[date]) -> list[date]:
    """Return the dates that may be hard days."""
    first_date = find_novice_test_date(draft) or date.min
    return [
        day
        for day in dates
        if day >= first_date
        and draft.is_open_to_hard_work(day)
        and not (day.weekday() == 0 and draft.is_hard_day(day - ONE_DAY))
    ]
