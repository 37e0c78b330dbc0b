"""Keeps the plan in step with the rider's profile."""

from dataclasses import replace

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.plans.adjustments import withdraw_proposed_adjustments
from leadout.plans.changes import apply_plan_change
from leadout.plans.day_cursor import expire_day_cursor
from leadout.plans.device_sync import reset_device_sync
from leadout.plans.edits import ChangeProfile
from leadout.plans.models import ChangeOrigin, Workout
from leadout.plans.patches import read_patch
from leadout.plans.planner_state import build_rider, load_planner_state
from leadout.plans.proposals import draft_change, store_change
from leadout.plans.queries import list_active_plans
from leadout.plans.repairs import refresh_proposed_adjustments
from leadout.rides.models import Ride
from leadout.training.dates import get_monday
from leadout.training.planner import Rider

DEVICE_FIELDS = {"ftp_w", "thr_hr", "preferred_target_mode", "external_plan"}


def adapt_to_profile(
    context: Context, user: User, previous_rider: Rider, changed_fields: set[str]
) -> None:
    """previous_rider is build_rider's result from before the profile was saved."""
    if build_rider(context, user) != previous_rider and list_active_plans(context, user):
        _replan_for_profile(context, user, previous_rider)
    if user.target_mode is not previous_rider.target_mode:
        _rescore_done_workouts(context, user)
    if changed_fields & DEVICE_FIELDS:
        reset_device_sync(context, user)
    if user.external_plan:
        withdraw_proposed_adjustments(context, user)
    if "time_zone" in changed_fields:
        expire_day_cursor(context, user)
    publish_update(context, user.id, "plan")


def _replan_for_profile(context: Context, user: User, previous_rider: Rider) -> None:
    state = load_planner_state(context, user)
    previous_state = replace(state, rider=replace(previous_rider, levels=state.rider.levels))
    change = draft_change(previous_state, ChangeOrigin.RIDER, [ChangeProfile(state.rider)])
    if read_patch(change).items:
        apply_plan_change(context, user, store_change(context, user, change))
    refresh_proposed_adjustments(context, user)


def _rescore_done_workouts(context: Context, user: User) -> None:
    """Put this week's done workouts on the Load scale of their rides, so that the totals agree.

    A threshold test is planned by RPE, and its result then scores its ride by heart rate.
    """
    workouts = context.session.scalars(
        select(Workout)
        .join(Ride, Ride.workout_id == Workout.id)
        .where(Workout.user_id == user.id, Ride.load_source == user.target_mode)
        .where(Workout.date >= get_monday(user.get_local_date(context.now)))
    )
    for workout in workouts:
        workout.planned_load = workout.content.get_load(user.target_mode)
