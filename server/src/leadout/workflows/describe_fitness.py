from datetime import timedelta

from leadout.accounts.models import User
from leadout.billing.limits import get_last_visible_date, get_limits
from leadout.core.context import Context
from leadout.plans.planner_state import get_planned_loads
from leadout.rides.daily_fitness import list_fitness_days
from leadout.rides.schemas.fitness import FitnessResponse
from leadout.training.fitness_history import forecast_fitness


def describe_fitness(context: Context, user: User) -> FitnessResponse:
    """Return the tier's history, which ends today, and its forecast, which starts tomorrow."""
    limits = get_limits(context, user)
    today = user.get_local_date(context.now)
    start_date = today - timedelta(days=limits.history_days - 1)
    end_date = today + timedelta(days=limits.forecast_days)

    history = list_fitness_days(context, user, start_date, today)
    forecast = forecast_fitness(history[-1], get_planned_loads(context, user, end_date), end_date)
    response = FitnessResponse.model_validate({"history": history, "forecast": forecast})
    last_visible_date = get_last_visible_date(context, user)
    for day in response.forecast:
        if day.date > last_visible_date:
            day.load = None
    return response
