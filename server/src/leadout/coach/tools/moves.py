"""Drafts moves and swaps."""

from datetime import date, timedelta

from leadout.coach.language.requests import Intent, Request
from leadout.coach.models import MessageKind
from leadout.coach.replies import Option, Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.options import ask_which_workout, target_workout
from leadout.coach.wording import format_day, format_workout_name, join_sentences
from leadout.plans.edits import MoveWorkout
from leadout.training.dates import list_dates
from leadout.training.planner import (
    ScheduledWorkout,
    WorkoutStatus,
    move_workout,
    validate_schedule,
)

SEARCH_RADIUS = timedelta(days=3)
MAX_ALTERNATIVE_COUNT = 2


def draft_move(rider: RiderData, request: Request) -> Reply:
    workouts = rider.find_workouts(request.dates, request.workout_kind) or [
        workout
        for workout in rider.workouts
        if workout.date in request.dates and workout.status is WorkoutStatus.MISSED
    ]
    if not workouts:
        return ask_which_workout(rider, request)
    workout = workouts[0]
    if request.destination:
        return move_to_day(rider, workout, request.destination, request.is_swap)
    if request.offset_days:
        return move_to_day(rider, workout, workout.date + timedelta(days=request.offset_days))
    return move_to_free_day(rider, workout)


def move_to_day(
    rider: RiderData, workout: ScheduledWorkout, destination: date, is_swap: bool = False
) -> Reply:
    name = format_workout_name(workout, rider.today)
    edits = [MoveWorkout(workout.id, destination)]
    text = f"Sure. Let’s move {name} to {format_day(destination, rider.today)}."
    options = []
    other = next((item for item in rider.find_workouts([destination], None) if item.is_ride), None)
    if other and is_swap:
        edits.append(MoveWorkout(other.id, workout.date))
        text = f"Sure. Let’s swap {name} with {format_workout_name(other, rider.today)}."
    elif other:
        text += f" You’d ride twice, because that day also has {other.name}."
        swap = Request(intent=Intent.MOVE, destination=destination, is_swap=True)
        options = [Option(label="Swap them instead", request=target_workout(swap, workout))]
    if commitment := rider.find_commitments().get(destination.weekday()):
        text += f" You told me “{commitment.text}”, so check that it fits."
    return Reply(text, edits=edits, options=options)


def move_to_free_day(rider: RiderData, workout: ScheduledWorkout) -> Reply:
    name = format_workout_name(workout, rider.today)
    free_days = list_free_days(rider, workout)
    if not free_days:
        return Reply(f"I can’t see a free day near {name}. Which day suits?", MessageKind.QUESTION)
    best, *alternatives = free_days
    return Reply(
        join_sentences(f"{format_day(best, rider.today)} is the best free day for {name}."),
        edits=[MoveWorkout(workout.id, best)],
        options=[
            build_move_option(rider, workout, day) for day in alternatives[:MAX_ALTERNATIVE_COUNT]
        ],
    )


def list_free_days(rider: RiderData, workout: ScheduledWorkout) -> list[date]:
    """Return nearby days with no ride, event or remembered commitment, fewest conflicts first."""
    calendar = rider.state.calendar
    taken_dates = {item.date for item in rider.workouts if item.is_ride} | {workout.date}
    commitments = rider.find_commitments()
    days = [
        day
        for day in list_dates(workout.date - SEARCH_RADIUS, workout.date + SEARCH_RADIUS)
        if rider.today <= day <= rider.last_visible_date
        and day not in taken_dates
        and day.weekday() not in commitments
        and calendar.find_plan(day)
        and not (calendar.list_events(day) or calendar.find_unavailable_period(day))
    ]

    def rank_day(day: date) -> tuple[int, timedelta, bool]:
        conflicts = validate_schedule(rider.state, move_workout(rider.state, workout.id, day))
        return len(conflicts), abs(day - workout.date), day < workout.date

    return sorted(days, key=rank_day)


def build_move_option(rider: RiderData, workout: ScheduledWorkout, day: date) -> Option:
    return Option(
        label=f"Move it to {format_day(day, rider.today)}",
        request=target_workout(Request(intent=Intent.MOVE, destination=day), workout),
    )
