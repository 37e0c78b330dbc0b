"""What a change of profile means for rides and Fitness."""

from collections.abc import Sequence
from datetime import date

from leadout.accounts.models import ThresholdEntry, ThresholdKind, User
from leadout.accounts.thresholds import list_threshold_entries, select_thresholds
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.rides.daily_fitness import recompute_fitness
from leadout.rides.rescoring import score_earlier_rides
from leadout.training.fitness import FITNESS_DAYS, LOAD_PER_HOUR, estimate_fitness
from leadout.training.thresholds import select_target_mode

SEED_FIELDS = {"sign_up_date", "recent_weekly_hours", "preferred_target_mode"}


def apply_profile_change(context: Context, user: User, changed_fields: set[str]) -> None:
    """Apply a first-ever threshold to the rider's history, and set the Fitness seed.

    The seed follows every correction until the sign-up date ends. After that, it changes Load
    scale only if the weeks after sign-up do, or the history would show a false rise or fall there.
    """
    if not user.is_onboarded or changed_fields.isdisjoint({*ThresholdKind, *SEED_FIELDS}):
        return
    entries = list_threshold_entries(context, user)
    recorded_kinds = [entry.kind for entry in entries]
    first_kinds = [
        kind for kind in ThresholdKind if kind in changed_fields and recorded_kinds.count(kind) == 1
    ]
    today, previous_seed = user.get_local_date(context.now), user.seed_fitness
    changed_dates = score_earlier_rides(context, user, first_kinds) if first_kinds else []
    if today <= user.sign_up_date:
        user.seed_fitness = estimate_fitness(user.recent_weekly_hours, user.target_mode)
    elif any(_is_in_seed_window(user, day) for day in (today, *changed_dates)):
        user.seed_fitness = _rescale_seed(user, entries, first_kinds)
    if user.seed_fitness != previous_seed:
        changed_dates.append(user.sign_up_date)
    if changed_dates:
        recompute_fitness(context, user, min(changed_dates))
    publish_update(context, user.id, "rides", "fitness")


def _is_in_seed_window(user: User, day: date) -> bool:
    return 0 <= (day - user.sign_up_date).days <= FITNESS_DAYS


def _rescale_seed(
    user: User, entries: Sequence[ThresholdEntry], first_kinds: list[ThresholdKind]
) -> float:
    """Return the seed on the Load scale of the target mode that first_kinds give the sign-up date.

    A first threshold covers every earlier date. The seed is scaled, not estimated again, because
    recent_weekly_hours may have changed since sign-up.
    """
    previous_entries = [entry for entry in entries if entry.kind not in first_kinds]
    previous_mode, mode = (
        select_target_mode(select_thresholds(each, user.sign_up_date), user.preferred_target_mode)
        for each in (previous_entries, entries)
    )
    return user.seed_fitness * (LOAD_PER_HOUR[mode] / LOAD_PER_HOUR[previous_mode])
