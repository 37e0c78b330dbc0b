"""Proposes changes to weekly availability, single dates and unavailable periods."""

from uuid import UUID

from leadout.accounts.models import User
from leadout.accounts.profile import list_weekday_minutes
from leadout.core.context import Context
from leadout.core.queries import get_owned_row
from leadout.plans.edits import RemoveUnavailablePeriod, SaveUnavailablePeriod, SetAvailability
from leadout.plans.models import PlanChange, UnavailablePeriod
from leadout.plans.planner_state import convert_period
from leadout.plans.proposals import propose_rider_edit
from leadout.plans.schemas.availability import AvailabilityRequest, UnavailablePeriodRequest
from leadout.training import planner


def propose_availability(context: Context, user: User, request: AvailabilityRequest) -> PlanChange:
    edit = SetAvailability(dict(enumerate(list_weekday_minutes(request.availability))))
    return propose_rider_edit(context, user, edit)


def propose_period(
    context: Context, user: User, request: UnavailablePeriodRequest, period_id: UUID | None = None
) -> PlanChange:
    """Propose a new period, or new values for period_id."""
    edit = SaveUnavailablePeriod(
        period=planner.UnavailablePeriod(**request.model_dump()),
        replaced_period=_get_period(context, user, period_id) if period_id else None,
    )
    return propose_rider_edit(context, user, edit)


def propose_period_removal(context: Context, user: User, period_id: UUID) -> PlanChange:
    edit = RemoveUnavailablePeriod(_get_period(context, user, period_id))
    return propose_rider_edit(context, user, edit)


def _get_period(context: Context, user: User, period_id: UUID) -> planner.UnavailablePeriod:
    return convert_period(get_owned_row(context, UnavailablePeriod, period_id, user.id))
