"""Keeps the dates of a rider's plans consistent with their goal events."""

from dataclasses import replace
from datetime import date, timedelta

from leadout.core.errors import ConflictError
from leadout.training.planner import Calendar, Event, Plan, PlanningError, compute_plan_end

MAX_GOAL_LEAD_TIME = timedelta(days=366)


def find_general_plan(calendar: Calendar) -> Plan | None:
    return next((plan for plan in calendar.plans if plan.goal_event_id is None), None)


def require_goal_date(today: date, goal: Event) -> None:
    if goal.repeats_weekly:
        raise PlanningError("goal_repeats", "Your target event needs a single date.")
    if goal.date > today + MAX_GOAL_LEAD_TIME:
        raise PlanningError(
            "event_too_far",
            "A plan covers up to 52 weeks. Train for general fitness until your event is closer.",
        )


def sequence_event_plans(today: date, calendar: Calendar) -> Calendar:
    """Return calendar with its event plans end to end, in the order of their goals."""
    plans_by_goal_id = {plan.goal_event_id: plan for plan in calendar.plans}
    goals = [event for event in calendar.events if event.id in plans_by_goal_id]
    plans = [plan for plan in calendar.plans if plan.goal_event_id is None]
    previous_goal = None
    for goal in sorted(goals, key=lambda event: event.date):
        plan = plans_by_goal_id[goal.id]
        start_date = min(plan.start_date, today)
        if previous_goal is not None:
            start_date = plans[-1].end_date + timedelta(days=1)
            if goal.date < start_date:
                raise _build_overlap_error(previous_goal, goal)
        end_date = compute_plan_end(today, goal.date)
        plans.append(replace(plan, start_date=start_date, end_date=end_date))
        previous_goal = goal
    return replace(calendar, plans=tuple(plans))


def _build_overlap_error(first: Event, second: Event) -> ConflictError:
    return ConflictError(
        "plan_overlap",
        f"{first.name} and {second.name} are too close together for separate plans. "
        "Add one of them as an event instead.",
    )
