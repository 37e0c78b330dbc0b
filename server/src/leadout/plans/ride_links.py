"""Links rides to the workouts that they complete."""

from collections.abc import Sequence
from datetime import timedelta

from leadout.accounts.models import User
from leadout.core.context import Context
from leadout.notifications.updates import publish_update
from leadout.plans.adjustments import list_recent_changes
from leadout.plans.changes import revert_plan_change
from leadout.plans.device_sync import request_device_sync
from leadout.plans.models import ChangeKind, ChangeState, PlanChange, Workout
from leadout.plans.patches import read_patch
from leadout.plans.planner_state import convert_ride, convert_workout
from leadout.plans.reopening import restore_pending_status
from leadout.plans.repairs import repair_missed_workouts
from leadout.plans.workouts import list_visible_workouts
from leadout.rides.models import Ride
from leadout.training.planner import ScheduledWorkout, WorkoutStatus, match_ride

LINK_WINDOW = timedelta(days=7)


def list_linkable_workouts(context: Context, user: User, ride: Ride) -> list[Workout]:
    """Return the cycling workouts within LINK_WINDOW of ride that are not done, nearest first."""
    workouts = list_visible_workouts(
        context, user, ride.date - LINK_WINDOW, ride.date + LINK_WINDOW
    )
    return sorted(
        (
            workout
            for workout in workouts
            if workout.content.is_ride and workout.status is not WorkoutStatus.DONE
        ),
        key=lambda workout: abs(workout.date - ride.date),
    )


def find_matching_workout(
    context: Context, user: User, ride: Ride, workouts: Sequence[Workout]
) -> Workout | None:
    """A late upload is also compared with the workouts that a repair moved away from its date."""
    rows = {workout.id: workout for workout in workouts if workout.manual_ride_id != ride.id}
    candidates = [convert_workout(row) for row in rows.values()]
    if any(row.moved_from for row in rows.values()):
        repaired = _list_repaired_workouts(context, user)
        candidates += [workout for workout in repaired if workout.id in rows]
    match = match_ride(convert_ride(ride), candidates)
    return rows[match.id] if match else None


def link_ride(context: Context, user: User, ride: Ride, workout: Workout) -> None:
    """Complete workout, and withdraw or undo each repair that wrongly took it for missed."""
    missed_ids = []
    for repair in _list_repairs_after_ride(context, user, ride, workout):
        if revert_plan_change(context, user, repair, restores_past_days=True):
            missed_ids += repair.trigger_ids
    # A move that could not be undone leaves the rest of the week as it is.
    if workout.moved_from == ride.date:
        workout.date, workout.moved_from = ride.date, None
    workout.status = WorkoutStatus.DONE
    previous_workout_id, ride.workout_id = ride.workout_id, workout.id
    if previous_workout_id:
        reopen_workout(context, user, context.session.get_one(Workout, previous_workout_id))
    repair_missed_workouts(context, user, [other for other in missed_ids if other != workout.id])
    _publish_status(context, user)


def unlink_ride(context: Context, user: User, ride: Ride) -> None:
    if ride.workout_id is None:
        return
    workout = context.session.get_one(Workout, ride.workout_id)
    ride.workout_id = None
    reopen_workout(context, user, workout)


def reopen_workout(context: Context, user: User, workout: Workout) -> None:
    """Make a done workout pending again, or missed if its day has passed."""
    today = user.get_local_date(context.now)
    if workout.date < today:
        workout.status = WorkoutStatus.MISSED
        repair_missed_workouts(context, user, [workout.id])
    else:
        restore_pending_status(context, user, workout)
    _publish_status(context, user)


def _list_repaired_workouts(context: Context, user: User) -> list[ScheduledWorkout]:
    """Return the missed workouts of the recent repairs, as they were before them."""
    repairs = list_recent_changes(context, user, PlanChange.kind == ChangeKind.REPAIR)
    return [workout for repair in repairs for workout in _list_missed_workouts(repair)]


def _list_repairs_after_ride(
    context: Context, user: User, ride: Ride, workout: Workout
) -> list[PlanChange]:
    """Leave out an applied repair that the rider followed, by riding after the missed day."""
    repairs = list_recent_changes(context, user, PlanChange.trigger_ids.contains([workout.id]))
    return [
        repair
        for repair in repairs
        if repair.state is ChangeState.PROPOSED
        or any(
            missed.id == workout.id and missed.date >= ride.date
            for missed in _list_missed_workouts(repair)
        )
    ]


def _list_missed_workouts(repair: PlanChange) -> list[ScheduledWorkout]:
    workouts = (item.before for item in read_patch(repair).items)
    return [workout for workout in workouts if workout and workout.status is WorkoutStatus.MISSED]


def _publish_status(context: Context, user: User) -> None:
    request_device_sync(context, user)
    publish_update(context, user.id, "plan", "rides", "fitness")
