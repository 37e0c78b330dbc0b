"""The plan's steps in the ride workflows. Each expects Fitness to be up to date."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.billing.limits import is_premium
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.plans.adjustments import REVERSAL_WINDOW, list_recent_changes, submit_adjustment
from leadout.plans.changes import revert_plan_change
from leadout.plans.edits import AutoEaseWeek
from leadout.plans.models import PlanChange, Workout
from leadout.plans.planner_state import convert_ride, convert_workout
from leadout.plans.progression import adjust_progression
from leadout.plans.race_week import size_race_week
from leadout.plans.repairs import refresh_proposed_adjustments
from leadout.plans.ride_links import (
    find_matching_workout,
    link_ride,
    list_linkable_workouts,
    unlink_ride,
)
from leadout.rides.models import Ride
from leadout.training.dates import get_monday
from leadout.training.planner import WorkoutStatus, is_false_start, match_ride
from leadout.training.planner.state import PENDING_STATUSES


def adapt_to_ride(context: Context, user: User, ride: Ride, workout_id: UUID | None = None) -> None:
    """Follow a new, rated or edited ride. workout_id names the workout that the player ran."""
    if workout_id is not None:
        _link_played_workout(context, user, ride, workout_id)
    _match_ride(context, user, ride)
    _adapt_to_load(context, user, ride)


def adapt_to_history(context: Context, user: User, rides: Sequence[Ride]) -> None:
    """Follow a batch of rides. Those on dates that never had a workout cost no query."""
    if not rides:
        return
    dates = select(Workout.date, Workout.moved_from).where(Workout.user_id == user.id)
    workout_dates = {day for row in context.session.execute(dates) for day in row}
    rides = sorted(rides, key=lambda ride: ride.start_at)
    for ride in rides:
        if ride.date in workout_dates:
            _match_ride(context, user, ride)
    _adapt_to_load(context, user, rides[-1])


def match_unlinked_rides(context: Context, user: User) -> None:
    """Before workouts count as missed, match those that were planned after their day's ride."""
    overdue_dates = select(Workout.date).where(
        Workout.user_id == user.id,
        Workout.date < user.get_local_date(context.now),
        Workout.status.in_(PENDING_STATUSES),
    )
    rides = select(Ride).where(
        Ride.user_id == user.id, Ride.date.in_(overdue_dates), Ride.workout_id.is_(None)
    )
    for ride in context.session.scalars(rides.order_by(Ride.start_at)).all():
        _match_ride(context, user, ride)


def release_rides(context: Context, user: User, rides: Sequence[Ride]) -> None:
    """Before rides are deleted, reverse what they did to the plan."""
    is_triggered = PlanChange.trigger_ids.overlap([ride.id for ride in rides])
    for change in list_recent_changes(context, user, is_triggered):
        revert_plan_change(context, user, change)
    for ride in rides:
        unlink_ride(context, user, ride)
    publish_update(context, user.id, "plan")


def _link_played_workout(context: Context, user: User, ride: Ride, workout_id: UUID) -> None:
    """The plan may have dropped workout_id while the ride waited offline. That is no error."""
    for workout in list_linkable_workouts(context, user, ride):
        is_played = workout.id == workout_id and workout.manual_ride_id != ride.id
        if is_played and not is_false_start(convert_ride(ride), convert_workout(workout)):
            link_ride(context, user, ride, workout)
            workout.manual_ride_id = ride.id


def _match_ride(context: Context, user: User, ride: Ride) -> None:
    if ride.workout_id and not _is_link_valid(context, ride):
        unlink_ride(context, user, ride)
    if ride.workout_id is None:
        workouts = list_linkable_workouts(context, user, ride)
        if workout := find_matching_workout(context, user, ride, workouts):
            link_ride(context, user, ride, workout)
    if ride.start_at >= context.now - REVERSAL_WINDOW:
        adjust_progression(context, user, ride)


def _is_link_valid(context: Context, ride: Ride) -> bool:
    workout = context.session.get_one(Workout, ride.workout_id)
    if workout.manual_ride_id == ride.id:
        return True
    pending = replace(convert_workout(workout), status=WorkoutStatus.PLANNED)
    return match_ride(convert_ride(ride), [pending]) is not None


def _adapt_to_load(context: Context, user: User, ride: Ride) -> None:
    monday = get_monday(user.get_local_date(context.now))
    if ride.date >= monday and is_premium(context, user):
        key = f"auto_ease:{monday}"
        submit_adjustment(
            context, user, AutoEaseWeek(), trigger_ids=[ride.id], deduplication_key=key
        )
    size_race_week(context, user)
    refresh_proposed_adjustments(context, user)
    publish_update(context, user.id, "plan")
