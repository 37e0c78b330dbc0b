from datetime import date

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.rides.daily_fitness import recompute_fitness
from leadout.rides.personal_bests import recompute_personal_bests


def recompute_history(context: Context, user: User, start_date: date) -> None:
    """Bring Fitness and personal bests up to date after rides changed from start_date on."""
    recompute_fitness(context, user, start_date)
    recompute_personal_bests(context, user, start_date)
    publish_update(context, user.id, "rides", "fitness", "plan")
