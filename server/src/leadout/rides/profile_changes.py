"""What a change of profile means for rides and Fitness."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from leadout.accounts.models import ThresholdKind, User
from leadout.accounts.thresholds import list_threshold_entries
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.rides.daily_fitness import recompute_fitness
from leadout.rides.models import Ride, RideRecording
from leadout.rides.samples import load_streams
from leadout.rides.scoring import apply_thresholds

SEED_FIELDS = {"sign_up_date", "recent_weekly_hours", "preferred_target_mode"}
RESCORE_BATCH_SIZE = 100


def apply_profile_change(context: Context, user: User, changed_fields: set[str]) -> None:
    """Score earlier rides with a first-ever threshold, and keep the Fitness seed current."""
    if not user.is_onboarded or changed_fields.isdisjoint({*ThresholdKind, *SEED_FIELDS}):
        return
    recorded_kinds = [entry.kind for entry in list_threshold_entries(context, user)]
    first_kinds = [
        kind for kind in ThresholdKind if kind in changed_fields and recorded_kinds.count(kind) == 1
    ]
    ride_dates = _score_earlier_rides(context, user, first_kinds) if first_kinds else []
    recompute_fitness(context, user, min([user.sign_up_date, *ride_dates]))
    publish_update(context, user.id, "rides", "fitness")


def _score_earlier_rides(context: Context, user: User, kinds: list[ThresholdKind]) -> list[date]:
    rides = context.session.scalars(
        select(Ride)
        .where(Ride.user_id == user.id)
        .options(selectinload(Ride.recordings).selectinload(RideRecording.samples))
        .execution_options(yield_per=RESCORE_BATCH_SIZE)
    )
    ride_dates = []
    for batch in rides.partitions():
        for ride in batch:
            for kind in kinds:
                setattr(ride, kind, getattr(user, kind))
            apply_thresholds(ride, load_streams(ride))
            ride_dates.append(ride.date)
        context.session.flush()
    return ride_dates
