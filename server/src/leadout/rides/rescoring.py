"""Applies a rider's first FTP, threshold HR or weight to their earlier rides.

Load needs only stored averages, so it changes at once. Time in zone and the fatigued power curve
need every ride's samples, so a job recomputes them.
"""

from datetime import date

from sqlalchemy import select, update
from sqlalchemy.orm import selectinload

from leadout.accounts.models import ThresholdKind, User
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.rides.models import Ride, RideRecording
from leadout.rides.queries import defer_power_curves
from leadout.rides.samples import load_streams
from leadout.rides.scoring import apply_thresholds, score_ride

RESCORE_JOB_NAME = "rides.rescore_rides"
RESCORE_BATCH_SIZE = 100


def score_earlier_rides(context: Context, user: User, kinds: list[ThresholdKind]) -> list[date]:
    """Give every ride the rider's current value of kinds. Return the dates whose Load changes."""
    is_owned = Ride.user_id == user.id
    thresholds = {kind.value: getattr(user, kind) for kind in kinds}
    context.session.execute(update(Ride).where(is_owned).values(needs_rescoring=True, **thresholds))
    rides = context.session.scalars(
        select(Ride).where(is_owned).options(*defer_power_curves())
    ).all()
    previous_loads = {ride.id: ride.load for ride in rides}
    for ride in rides:
        score_ride(ride)
    if rides:
        context.enqueue_job(RESCORE_JOB_NAME, user.id)
    return [ride.date for ride in rides if ride.load != previous_loads[ride.id]]


def rescore_next_batch(context: Context, user: User) -> None:
    rides = context.session.scalars(
        select(Ride)
        .where(Ride.user_id == user.id, Ride.needs_rescoring)
        .options(selectinload(Ride.recordings).selectinload(RideRecording.samples))
        .order_by(Ride.date.desc())
        .limit(RESCORE_BATCH_SIZE)
    ).all()
    for ride in rides:
        apply_thresholds(ride, load_streams(ride))
    if len(rides) == RESCORE_BATCH_SIZE:
        context.enqueue_job(RESCORE_JOB_NAME, user.id)
    else:
        publish_update(context, user.id, "rides")


def enqueue_pending_rescoring(context: Context) -> None:
    query = select(Ride.user_id).where(Ride.needs_rescoring).distinct()
    for user_id in context.session.scalars(query):
        context.enqueue_job(RESCORE_JOB_NAME, user_id)
