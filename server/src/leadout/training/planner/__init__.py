"""The plan engine. Each operation takes a PlannerState and returns a Candidate."""

from leadout.training.planner.calendar import Calendar, Plan, UnavailablePeriod, UnavailableReason
from leadout.training.planner.diff import (
    DiffAction,
    DiffItem,
    RaceDayEffect,
    compute_diff,
    compute_race_day_effect,
    list_event_conflicts,
)
from leadout.training.planner.draft import Candidate
from leadout.training.planner.easing import auto_ease_week, lighten_week
from leadout.training.planner.edits import (
    PlanningError,
    ease_workout,
    get_workout,
    list_alternatives,
    move_workout,
    shorten_workout,
    skip_workout,
    swap_workout,
)
from leadout.training.planner.events import ClubEffort, Discipline, Event, EventKind, Priority
from leadout.training.planner.forecast import compute_planned_loads
from leadout.training.planner.matching import is_false_start, match_ride
from leadout.training.planner.outline import Phase, WeekOutline, compute_plan_end, outline_weeks
from leadout.training.planner.progression import (
    adjust_levels,
    assess_outcome,
    update_levels,
)
from leadout.training.planner.race_week import (
    find_race_week_event,
    needs_race_week_cut,
    resize_race_week,
)
from leadout.training.planner.repair import repair_week
from leadout.training.planner.replanning import replan
from leadout.training.planner.state import (
    HISTORY_DAYS,
    PlannerState,
    Rider,
    RideSummary,
    ScheduledWorkout,
    WorkoutStatus,
)
from leadout.training.planner.validation import (
    Violation,
    compare_violations,
    validate_schedule,
)

__all__ = [
    "HISTORY_DAYS",
    "Calendar",
    "Candidate",
    "ClubEffort",
    "DiffAction",
    "DiffItem",
    "Discipline",
    "Event",
    "EventKind",
    "Phase",
    "Plan",
    "PlannerState",
    "PlanningError",
    "Priority",
    "RaceDayEffect",
    "RideSummary",
    "Rider",
    "ScheduledWorkout",
    "UnavailablePeriod",
    "UnavailableReason",
    "Violation",
    "WeekOutline",
    "WorkoutStatus",
    "adjust_levels",
    "assess_outcome",
    "auto_ease_week",
    "compare_violations",
    "compute_diff",
    "compute_plan_end",
    "compute_planned_loads",
    "compute_race_day_effect",
    "ease_workout",
    "find_race_week_event",
    "get_workout",
    "is_false_start",
    "lighten_week",
    "list_alternatives",
    "list_event_conflicts",
    "match_ride",
    "move_workout",
    "needs_race_week_cut",
    "outline_weeks",
    "repair_week",
    "replan",
    "resize_race_week",
    "shorten_workout",
    "skip_workout",
    "swap_workout",
    "update_levels",
    "validate_schedule",
]
