"""Creates, extends and archives plans."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.queries import get_owned_row
from leadout.plans.changes import apply_plan_change
from leadout.plans.day_cursor import advance_day_cursor
from leadout.plans.edits import ArchivePlan, CreatePlan, ExtendPlan
from leadout.plans.events import build_event, build_event_response, get_event
from leadout.plans.models import ChangeOrigin, Plan, PlanChange, PlanStatus
from leadout.plans.planner_state import convert_event
from leadout.plans.proposals import propose_change, propose_rider_edit
from leadout.plans.queries import list_active_plans
from leadout.plans.race_week import size_race_week
from leadout.plans.schemas.plans import PlanRequest, PlanResponse
from leadout.plans.tier_checks import require_plan_allowance
from leadout.training.planner import compute_plan_end

MAX_LISTED_PLAN_COUNT = 100


def list_plans(context: Context, user: User) -> Sequence[Plan]:
    """Return the active plans, then the archived ones from the newest."""
    archived_plans = context.session.scalars(
        select(Plan)
        .where(Plan.user_id == user.id, Plan.status == PlanStatus.ARCHIVED)
        .order_by(Plan.start_date.desc(), Plan.id)
        .limit(MAX_LISTED_PLAN_COUNT)
    )
    return [*list_active_plans(context, user), *archived_plans]


def build_plan_response(user: User, plan: Plan) -> PlanResponse:
    return PlanResponse(
        id=plan.id,
        user_id=plan.user_id,
        goal_event_id=plan.goal_event_id,
        goal_event=build_event_response(user, plan.goal_event) if plan.goal_event else None,
        start_date=plan.start_date,
        end_date=plan.end_date,
        status=plan.status,
    )


def create_plan(context: Context, user: User, request: PlanRequest) -> Plan:
    goal = build_event(request.goal_event) if request.goal_event else None
    if request.goal_event_id:
        goal = convert_event(get_event(context, user, request.goal_event_id))
    require_plan_allowance(context, user)
    edit = CreatePlan(uuid4(), goal)
    apply_plan_change(context, user, propose_rider_edit(context, user, edit))
    size_race_week(context, user)
    advance_day_cursor(context, user)
    return context.session.get_one(Plan, edit.plan_id)


def propose_archiving(context: Context, user: User, plan_id: UUID) -> PlanChange:
    edit = ArchivePlan(get_owned_row(context, Plan, plan_id, user.id).id)
    return propose_rider_edit(context, user, edit)


def advance_plans(context: Context, user: User) -> None:
    """Archive the event plans that have ended, and extend the general-fitness plan."""
    today = user.get_local_date(context.now)
    for plan in list_active_plans(context, user):
        if plan.goal_event_id and plan.end_date < today:
            plan.status = PlanStatus.ARCHIVED
        elif not plan.goal_event_id and plan.end_date < compute_plan_end(today, None):
            change = propose_change(context, user, ChangeOrigin.AUTO, [ExtendPlan()])
            apply_plan_change(context, user, change)
