"""The caller of a route that reads or changes the plan."""

from typing import Annotated

from fastapi import Depends

from leadout.accounts.models import User
from leadout.routes.http.authentication import CurrentUser
from leadout.routes.http.router import RequestContext
from leadout.workflows.close_day import close_day_if_due


def get_plan_user(context: RequestContext, user: CurrentUser) -> User:
    """Return the caller, whose missed workouts have been detected and repaired."""
    close_day_if_due(context, user)
    return user


PlanUser = Annotated[User, Depends(get_plan_user)]
