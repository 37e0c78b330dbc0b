"""Adjusts the next workouts of a type to the outcome of the last one."""

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.plans.adjustments import list_recent_changes, submit_adjustment
from leadout.plans.changes import revert_plan_change
from leadout.plans.edits import AdjustProgression
from leadout.plans.models import ChangeKind, PlanChange, Workout
from leadout.plans.planner_state import convert_ride, convert_workout
from leadout.rides.models import Ride
from leadout.training.planner import assess_outcome


def adjust_progression(context: Context, user: User, ride: Ride) -> None:
    """Adjust once for the outcome of ride, in place of the adjustment for an earlier outcome."""
    if ride.workout_id is None:
        _revert_adjustments(context, user, ride, retained_key=None)
        return
    workout = convert_workout(context.session.get_one(Workout, ride.workout_id))
    key = f"progression:{ride.id}:{workout.id}:{assess_outcome(workout, convert_ride(ride))}"
    _revert_adjustments(context, user, ride, retained_key=key)
    if workout.is_hard:
        edit = AdjustProgression(workout.id)
        submit_adjustment(context, user, edit, trigger_ids=[ride.id], deduplication_key=key)


def _revert_adjustments(context: Context, user: User, ride: Ride, retained_key: str | None) -> None:
    changes = list_recent_changes(
        context,
        user,
        PlanChange.kind == ChangeKind.PROGRESSION,
        PlanChange.trigger_ids.contains([ride.id]),
    )
    for change in changes:
        if change.deduplication_key != retained_key and revert_plan_change(context, user, change):
            # Another rating can bring the same outcome back.
            change.deduplication_key = None
