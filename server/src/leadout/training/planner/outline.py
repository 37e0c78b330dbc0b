"""Divides a plan into phases, recovery weeks and test weeks."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum

from leadout.training.dates import DAYS_PER_WEEK, ONE_DAY, ONE_WEEK, get_monday
from leadout.training.planner.calendar import Calendar, Plan
from leadout.training.planner.days import MASTERS_AGE, TAPER_DAYS, TRANSITION_DAYS
from leadout.training.planner.events import (
    DEFAULT_DURATION_S,
    Discipline,
    Event,
    EventKind,
    Priority,
)
from leadout.training.planner.state import Rider

ROLLING_WEEK_COUNT = 16
BLOCK_WEEK_COUNT = 4
MASTERS_BLOCK_WEEK_COUNT = 3
BLOCKS_PER_TEST = 2
BUILD_FRACTION = 0.4
PEAK_FRACTION = 0.2
MAX_BUILD_WEEKS = 16
MAX_PEAK_WEEKS = 6
MIN_WEEKS_WITH_BASE = 5
NOVICE_BASE_WEEKS = 3
# A week belongs to the phase that holds its Thursday, and so most of its days.
THURSDAY = 3


class Phase(StrEnum):
    BASE = "base"
    BUILD = "build"
    PEAK = "peak"
    TAPER = "taper"
    TRANSITION = "transition"


GENERAL_BLOCK_PHASES = (Phase.BASE, Phase.BUILD, Phase.BUILD)


@dataclass(frozen=True)
class WeekOutline:
    """start_date is a Monday. discipline is None for general fitness.

    index counts the plan's earlier weeks, and loading_index those that are not recovery weeks.
    """

    start_date: date
    index: int
    loading_index: int
    phase: Phase
    is_recovery: bool
    has_test: bool
    discipline: Discipline | None
    goal_duration_s: int


def compute_plan_end(today: date, goal_date: date | None) -> date:
    """Return the last day of the easy week after goal_date, or of the rolling horizon."""
    if goal_date:
        return goal_date + ONE_DAY * TRANSITION_DAYS
    return get_monday(today) + ONE_WEEK * (ROLLING_WEEK_COUNT + 1) - ONE_DAY


def outline_weeks(rider: Rider, calendar: Calendar, plan: Plan) -> list[WeekOutline]:
    """Return every ISO week that plan touches."""
    goal = calendar.find_goal(plan)
    is_masters = rider.age >= MASTERS_AGE
    block_size = MASTERS_BLOCK_WEEK_COUNT if is_masters else BLOCK_WEEK_COUNT
    # Counting a short first week would give a 2:1 rider a recovery week after one full week.
    offset = int(is_masters and plan.start_date.weekday() > THURSDAY)
    week_count = _get_week_index(plan, plan.end_date) + 1
    recovery_indexes = set(range(offset + block_size - 1, week_count, block_size))
    test_interval = block_size * BLOCKS_PER_TEST
    # A plan that starts midweek can hold its first test in the second ISO week.
    test_offset = int(is_masters and plan.start_date.weekday() > 0)
    test_indexes = set(range(test_offset + test_interval, week_count, test_interval))
    if goal:
        phases = _list_event_phases(plan, goal, week_count)
        last_index = phases.index(Phase.TAPER) - 1
        if rider.is_novice:
            base_count = min(NOVICE_BASE_WEEKS, last_index + 1)
            phases[:base_count] = [Phase.BASE] * base_count
        # The taper is a rest already, so a recovery week just before it comes a week earlier.
        recovery_indexes = {
            min(index, last_index - 1) for index in recovery_indexes if index <= last_index
        } - {1}
        test_indexes = {index for index in test_indexes if index < last_index}
    else:
        block_indexes = (max(index - offset, 0) // block_size for index in range(week_count))
        phases = [
            GENERAL_BLOCK_PHASES[index % len(GENERAL_BLOCK_PHASES)] for index in block_indexes
        ]
    return [
        WeekOutline(
            start_date=get_monday(plan.start_date) + ONE_WEEK * index,
            index=index,
            loading_index=index - sum(other < index for other in recovery_indexes),
            phase=phases[index],
            is_recovery=index in recovery_indexes,
            has_test=index in test_indexes,
            discipline=_get_discipline(goal) if goal else None,
            goal_duration_s=goal.expected_duration_s if goal else DEFAULT_DURATION_S,
        )
        for index in range(week_count)
    ]


def outline_calendar(rider: Rider, calendar: Calendar) -> dict[date, WeekOutline]:
    """Return each week's outline by its Monday. A week that plans share follows its Thursday."""
    outlines: dict[date, WeekOutline] = {}
    for plan in sorted(calendar.plans, key=lambda plan: plan.start_date):
        for week in outline_weeks(rider, calendar, plan):
            owner = calendar.find_plan(week.start_date + ONE_DAY * THURSDAY)
            if owner == plan or week.start_date not in outlines:
                outlines[week.start_date] = week
    return outlines


def list_recovery_mondays(rider: Rider, calendar: Calendar) -> list[date]:
    return [
        monday for monday, week in outline_calendar(rider, calendar).items() if week.is_recovery
    ]


def _get_week_index(plan: Plan, day: date) -> int:
    return max((day - get_monday(plan.start_date)).days // DAYS_PER_WEEK, 0)


def _get_discipline(goal: Event) -> Discipline:
    default = Discipline.ROAD_RACE if goal.kind == EventKind.RACE else Discipline.GRAN_FONDO
    return goal.discipline or default


def _list_event_phases(plan: Plan, goal: Event, week_count: int) -> list[Phase]:
    lead_days = TAPER_DAYS - THURSDAY if goal.has_priority(Priority.A) else 0
    training_count = _get_week_index(plan, goal.date - ONE_DAY * lead_days)
    if training_count < MIN_WEEKS_WITH_BASE:
        phases = [Phase.BUILD] * training_count
    else:
        peak_count = min(round(training_count * PEAK_FRACTION), MAX_PEAK_WEEKS)
        build_count = min(round(training_count * BUILD_FRACTION), MAX_BUILD_WEEKS)
        base_count = training_count - build_count - peak_count
        phases = [Phase.BASE] * base_count + [Phase.BUILD] * build_count + [Phase.PEAK] * peak_count
    phases += [Phase.TAPER] * (_get_week_index(plan, goal.date) + 1 - training_count)
    return phases + [Phase.TRANSITION] * (week_count - len(phases))
