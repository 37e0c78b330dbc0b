"""The prompt for a new goal, which follows the rider's last target event."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.queries import get_owned_row
from leadout.notifications.updates import publish_update
from leadout.plans.models import Event, Plan
from leadout.plans.queries import list_active_plans
from leadout.plans.schemas.plans import NextGoalPrompt

PROMPT_DURATION = timedelta(weeks=6)


def find_next_goal_prompt(context: Context, user: User) -> NextGoalPrompt | None:
    today = user.get_local_date(context.now)
    row = context.session.execute(
        select(Plan.id, Plan.is_next_goal_dismissed, Event.name, Event.date)
        .join(Plan.goal_event)
        .where(Plan.user_id == user.id, ~Event.is_removed)
        .where(Event.date < today, Event.date >= today - PROMPT_DURATION)
        .order_by(Event.date.desc(), Plan.is_next_goal_dismissed.desc())
    ).first()
    if row is None or row.is_next_goal_dismissed:
        return None
    has_next_goal = any(
        plan.goal_event.date >= today if plan.goal_event else plan.start_date > row.date
        for plan in list_active_plans(context, user)
    )
    if has_next_goal:
        return None
    return NextGoalPrompt(plan_id=row.id, event_name=row.name, event_date=row.date)


def dismiss_next_goal_prompt(context: Context, user: User, plan_id: UUID) -> None:
    get_owned_row(context, Plan, plan_id, user.id).is_next_goal_dismissed = True
    publish_update(context, user.id, "plan")
