"""Applies the tier limits to plans and workouts."""

from datetime import date

from leadout.accounts.models import User
from leadout.billing.limits import (
    PremiumFeature,
    get_last_visible_date,
    get_limits,
    require_premium,
)
from leadout.core.context import Context
from leadout.plans.queries import list_active_plans


def require_visible_date(context: Context, user: User, workout_date: date) -> None:
    if workout_date > get_last_visible_date(context, user):
        require_premium(context, user, PremiumFeature.FULL_PLAN)


def can_add_plan(context: Context, user: User) -> bool:
    """A plan whose goal has passed does not count, so that the next can be set in its easy week."""
    max_count = get_limits(context, user).active_plan_count
    if max_count is None:
        return True
    today = user.get_local_date(context.now)
    goals = [plan.goal_event for plan in list_active_plans(context, user)]
    return sum(goal is None or goal.date >= today for goal in goals) < max_count


def require_plan_allowance(context: Context, user: User) -> None:
    if not can_add_plan(context, user):
        require_premium(context, user, PremiumFeature.MULTIPLE_PLANS)
