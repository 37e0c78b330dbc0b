"""Decides which threshold test a rider takes, and when."""

from datetime import date

from leadout.training.dates import ONE_DAY, ONE_WEEK, list_dates, list_week_dates
from leadout.training.planner.draft import Draft
from leadout.training.planner.outline import WeekOutline
from leadout.training.planner.state import Rider
from leadout.training.thresholds import TargetMode
from leadout.training.workouts import (
    MIN_LEVEL,
    TEST_PRESCRIPTIONS,
    Prescription,
    ThresholdTestKind,
    get_min_duration,
)
from leadout.training.workouts.threshold_tests import MIN_TEST_DURATION_S

MIN_TEST_INTERVAL = 6 * ONE_WEEK
MAX_TEST_INTERVAL = 8 * ONE_WEEK
MAX_NOVICE_TEST_S = 2700


def select_test(rider: Rider, available_s: int) -> Prescription | None:
    """Return the test for the rider's threshold. The ramp also serves where time is short."""
    if rider.is_novice:
        available_s = min(available_s, MAX_NOVICE_TEST_S)
    kinds = [ThresholdTestKind.RAMP]
    if rider.thresholds.ftp_w is None or rider.target_mode is TargetMode.HR:
        kinds.insert(0, ThresholdTestKind.THRESHOLD_HR)
    for test in (TEST_PRESCRIPTIONS[kind] for kind in kinds):
        if available_s >= get_min_duration(test.structure_key):
            # A ramp from an estimated FTP needs every step that fits.
            level = MIN_LEVEL if rider.thresholds.ftp_w else test.level
            return Prescription(test.structure_key, level, min(test.duration_s, available_s))
    return None


def list_test_dates(draft: Draft, week: WeekOutline) -> list[date]:
    """Return the dates of week that suit its test, or none if it needs no test."""
    dates = list_week_dates(week.start_date)
    if week.has_test:
        return _list_retest_dates(draft, dates) or dates
    if not _needs_first_test(draft, week):
        return []
    novice_date = find_novice_test_date(draft)
    return [day for day in dates if day == novice_date] or dates


def find_novice_test_date(draft: Draft) -> date | None:
    """Return the date of a novice's first test: as late as the plan's first 7 days allow.

    The rides before it are easy, so that nobody goes all out on their first ride.
    """
    if draft.rider.has_threshold or not draft.rider.is_novice:
        return None
    plan = draft.state.calendar.find_plan(draft.today)
    days = [draft.get_day(day) for day in plan.first_week_dates] if plan else []
    days = [day for day in days if day.allows_ride]
    options = [
        day
        for day in days[1:]
        if day.date >= draft.today
        and draft.is_open_to_hard_work(day.date)
        and select_test(draft.rider, day.available_s)
    ]
    adequate_s = MIN_TEST_DURATION_S[ThresholdTestKind.THRESHOLD_HR]
    best = max(options, key=lambda day: (day.available_s >= adequate_s, day.date), default=None)
    return best.date if best else None


def _list_retest_dates(draft: Draft, dates: list[date]) -> list[date]:
    """Return those of dates that are 6 to 8 weeks after a test."""
    earlier = draft.list_workouts(
        list_dates(dates[0] - MAX_TEST_INTERVAL, dates[-1] - MIN_TEST_INTERVAL)
    )
    test_dates = [workout.date for workout in earlier if workout.is_test]
    return [
        day
        for day in dates
        if any(MIN_TEST_INTERVAL <= day - other <= MAX_TEST_INTERVAL for other in test_dates)
    ]


def _needs_first_test(draft: Draft, week: WeekOutline) -> bool:
    if draft.rider.has_threshold or week.index > 1:
        return False
    dates = list_dates(week.start_date - ONE_WEEK, week.start_date + ONE_WEEK - ONE_DAY)
    return not any(workout.is_test for day in dates for workout in draft.list_active(day))
