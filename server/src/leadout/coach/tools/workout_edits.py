"""Drafts skips and reductions."""

from leadout.coach.language.requests import Reduction, Request
from leadout.coach.language.slots import DEFAULT_SHORTER_FRACTION
from leadout.coach.replies import Reply, merge_replies
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.memories import describe_injury_caution
from leadout.coach.tools.moves import build_move_option, list_free_days
from leadout.coach.tools.options import ask_which_workout, list_edit_options
from leadout.coach.wording import (
    format_minutes,
    format_workout_name,
    format_workout_size,
    join_list,
    join_sentences,
)
from leadout.plans.edits import EaseWorkout, PlanEdit, ShortenWorkout, SkipWorkout, SwapWorkout
from leadout.training.durations import SECONDS_PER_MINUTE
from leadout.training.planner import ScheduledWorkout, list_alternatives
from leadout.training.workouts import MIN_DURATION_S, Prescription, build_workout
from leadout.training.workouts.variants import DURATION_STEP_S


def draft_skip(rider: RiderData, request: Request) -> Reply:
    workouts = rider.find_workouts(request.dates, request.workout_kind)
    if not workouts:
        return ask_which_workout(rider, request)
    names = join_list(
        f"{format_workout_name(item, rider.today)} ({format_workout_size(item)})"
        for item in workouts
    )
    text = f"No problem. Let’s skip {names}."
    edits = [SkipWorkout(workout.id) for workout in workouts]
    first = workouts[0]
    if len(workouts) == 1 and first.is_key and (free_days := list_free_days(rider, first)):
        text += " It’s a key workout, so move it instead if you can find the time."
        return Reply(text, edits=edits, options=[build_move_option(rider, first, free_days[0])])
    return Reply(f"{text} There’s no need to make up for it.", edits=edits)


def draft_reduction(rider: RiderData, request: Request) -> Reply:
    workouts = rider.find_workouts(request.dates, request.workout_kind)
    if not workouts:
        return ask_which_workout(rider, request)
    rides = [workout for workout in workouts if workout.is_ride] or workouts
    return merge_replies([reduce_workout(rider, ride, request.reduction) for ride in rides])


def reduce_workout(rider: RiderData, workout: ScheduledWorkout, reduction: Reduction) -> Reply:
    if reduction.workout_type not in {None, workout.type}:
        for prescription in list_alternatives(rider.state, workout.id):
            if build_workout(prescription).type is reduction.workout_type:
                return replace_workout(rider, workout, prescription, reduction)
    name = format_workout_name(workout, rider.today)
    if workout.is_hard and not reduction.has_amount:
        text = join_sentences(
            f"Let’s take {name} down one level.",
            "A session that you finish well does more for you than one that you abandon.",
            describe_injury_caution(rider),
        )
        return Reply(text, edits=[EaseWorkout(workout.id)])
    duration_s = compute_reduced_duration(workout.duration_s, reduction)
    before, after = format_minutes(workout.duration_s), format_minutes(duration_s)
    if duration_s >= workout.duration_s:
        text = join_sentences(f"{name} takes {before}, so it already fits.")
        return Reply(text, options=list_edit_options(rider, workout))
    shorten = ShortenWorkout(workout.id, duration_s)
    if workout.is_hard and reduction.is_easier:
        text = f"Let’s cut {name} from {before} to {after} and take it down one level."
        return Reply(text, edits=[shorten, EaseWorkout(workout.id)])
    text = f"Let’s cut {name} from {before} to {after}. A shorter ride still keeps your rhythm."
    return Reply(text, edits=[shorten])


def replace_workout(
    rider: RiderData, workout: ScheduledWorkout, prescription: Prescription, reduction: Reduction
) -> Reply:
    edits: list[PlanEdit] = [SwapWorkout(workout.id, prescription)]
    duration_s = prescription.duration_s
    reduced_s = compute_reduced_duration(workout.duration_s, reduction)
    if reduction.has_amount and reduced_s < duration_s:
        duration_s = reduced_s
        edits.append(ShortenWorkout(workout.id, duration_s))
    name = format_workout_name(workout, rider.today)
    text = f"Let’s swap {name} for {format_minutes(duration_s)} of {reduction.workout_type} riding."
    return Reply(text, edits=edits)


def compute_reduced_duration(duration_s: int, reduction: Reduction) -> int:
    if reduction.max_minutes:
        reduced_s = reduction.max_minutes * SECONDS_PER_MINUTE
    elif reduction.removed_minutes:
        reduced_s = duration_s - reduction.removed_minutes * SECONDS_PER_MINUTE
    else:
        fraction = reduction.fraction or DEFAULT_SHORTER_FRACTION
        reduced_s = round(duration_s * fraction / DURATION_STEP_S) * DURATION_STEP_S
    return max(reduced_s, MIN_DURATION_S)
