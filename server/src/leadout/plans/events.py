"""Reads events, and proposes changes to them."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID, uuid4

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.core.errors import NotFoundError
from leadout.core.queries import get_owned_row
from leadout.plans.edits import RemoveEvent, SaveEvent
from leadout.plans.models import ChangeOrigin, Event, PlanChange
from leadout.plans.planner_state import convert_event
from leadout.plans.proposals import propose_change
from leadout.plans.queries import list_active_plans, list_events_from
from leadout.plans.schemas.events import EventRequest, EventResponse
from leadout.plans.tier_checks import can_add_plan
from leadout.training import planner


def get_event(context: Context, user: User, event_id: UUID) -> Event:
    event = get_owned_row(context, Event, event_id, user.id)
    if event.is_removed:
        raise NotFoundError("not_found", "That event has been removed.")
    return event


def list_events(context: Context, user: User) -> Sequence[Event]:
    """Return the upcoming events and the running weekly club rides."""
    return list_events_from(context, user, user.get_local_date(context.now))


def find_target_event(context: Context, user: User) -> Event | None:
    today = user.get_local_date(context.now)
    goals = (plan.goal_event for plan in list_active_plans(context, user))
    return next((goal for goal in goals if goal and goal.date >= today), None)


def build_event(request: EventRequest) -> planner.Event:
    return planner.Event(id=uuid4(), **request.model_dump())


def build_event_response(user: User, row: Event) -> EventResponse:
    return describe_event(user, convert_event(row))


def describe_event(user: User, event: planner.Event) -> EventResponse:
    derived_values = {
        "user_id": user.id,
        "duration_s": event.expected_duration_s,
        "planned_load": round(event.get_load(user.target_mode), 1),
        "start_time": event.start_time and event.start_time.isoformat("minutes"),
    }
    return EventResponse.model_validate(vars(event) | derived_values)


def propose_new_event(context: Context, user: User, request: EventRequest) -> PlanChange:
    return _propose_event(context, user, build_event(request))


def propose_event_update(
    context: Context, user: User, event_id: UUID, request: EventRequest
) -> PlanChange:
    event = replace(build_event(request), id=get_event(context, user, event_id).id)
    return _propose_event(context, user, event)


def propose_event_duration(
    context: Context, user: User, event_id: UUID, duration_s: int
) -> PlanChange:
    event = convert_event(get_event(context, user, event_id))
    return _propose_event(context, user, replace(event, duration_s=duration_s))


def propose_event_removal(context: Context, user: User, event_id: UUID) -> PlanChange:
    edit = RemoveEvent(convert_event(get_event(context, user, event_id)))
    return propose_change(context, user, ChangeOrigin.EVENT, [edit])


def _propose_event(context: Context, user: User, event: planner.Event) -> PlanChange:
    edit = SaveEvent(event, can_add_plan(context, user))
    return propose_change(context, user, ChangeOrigin.EVENT, [edit])
