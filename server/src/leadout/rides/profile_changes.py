"""What a change of profile means for rides and Fitness."""

from datetime import timedelta

from leadout.accounts.models import ThresholdKind, User
from leadout.accounts.thresholds import list_threshold_entries
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.rides.daily_fitness import recompute_fitness
from leadout.rides.rescoring import score_earlier_rides
from leadout.training.fitness import estimate_fitness

SEED_FIELDS = {"sign_up_date", "recent_weekly_hours", "preferred_target_mode"}
# Covers the threshold test of a plan's first week, also after a repair has moved it.
FIRST_THRESHOLD_SEED_WINDOW = timedelta(days=14)


def apply_profile_change(context: Context, user: User, changed_fields: set[str]) -> None:
    """Score earlier rides with a first-ever threshold, and set the Fitness seed.

    The seed follows corrections until the sign-up date ends. After that, only an early first
    threshold changes it: the rides are then on another Load scale than the RPE-mode seed, which
    would show Fitness falling for weeks while the rider follows the plan.
    """
    if not user.is_onboarded or changed_fields.isdisjoint({*ThresholdKind, *SEED_FIELDS}):
        return
    recorded_kinds = [entry.kind for entry in list_threshold_entries(context, user)]
    first_kinds = [
        kind for kind in ThresholdKind if kind in changed_fields and recorded_kinds.count(kind) == 1
    ]
    seed_window = FIRST_THRESHOLD_SEED_WINDOW if first_kinds else timedelta()
    changed_dates = score_earlier_rides(context, user, first_kinds) if first_kinds else []
    if user.get_local_date(context.now) <= user.sign_up_date + seed_window:
        user.seed_fitness = estimate_fitness(user.recent_weekly_hours, user.target_mode)
        changed_dates.append(user.sign_up_date)
    if changed_dates:
        recompute_fitness(context, user, min(changed_dates))
    publish_update(context, user.id, "rides", "fitness")
