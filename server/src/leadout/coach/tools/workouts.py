"""Answers about one workout."""

from leadout.coach.language.requests import Request
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.knowledge import find_answer
from leadout.coach.tools.memories import describe_injury_caution
from leadout.coach.tools.options import LOCKED_DAY_TEXT
from leadout.coach.tools.preferences import describe_workout_preference
from leadout.coach.tools.schedule import (
    describe_week,
    format_countdown,
    format_next_up,
    format_phase,
    list_day_lines,
)
from leadout.coach.wording import (
    UNITS_BY_MODE,
    format_minutes,
    format_on_day,
    format_workout_name,
    format_workout_size,
    join_sentences,
)
from leadout.plans.workout_responses import resolve_targets
from leadout.training.durations import SECONDS_PER_MINUTE
from leadout.training.planner import ScheduledWorkout
from leadout.training.thresholds import TargetMode
from leadout.training.workouts.steps import StepRole


def describe_workout(rider: RiderData, request: Request) -> Reply:
    if len(request.dates) > 1:
        return describe_week(rider, request)
    workouts = rider.find_workouts(request.dates, request.workout_kind or "next")
    if not workouts:
        return describe_day_without_workout(rider, request)
    workout = workouts[0]
    effort = "a hard day" if workout.is_hard else "at an easy effort"
    return Reply(
        join_sentences(
            f"{format_on_day(workout.date, rider.today)} you have {workout.name} "
            f"({format_workout_size(workout)}), {effort}.",
            format_main_set(rider, workout),
            workout.content.purpose,
            describe_injury_caution(rider),
            describe_workout_preference(rider, workout),
        )
    )


def explain_workout(rider: RiderData, request: Request) -> Reply:
    if not (request.dates or request.workout_kind) and (answer := find_answer(rider, request)):
        return answer
    workouts = rider.find_workouts(request.dates, request.workout_kind or "next")
    if not workouts:
        return describe_day_without_workout(rider, request)
    workout = workouts[0]
    available_s = rider.user.weekday_minutes[workout.date.weekday()] * SECONDS_PER_MINUTE
    return Reply(
        join_sentences(
            f"{format_workout_name(workout, rider.today)} is {format_role(rider, workout)}.",
            workout.content.purpose,
            format_main_set(rider, workout),
            f"At {format_minutes(workout.duration_s)}, it fits your time on {workout.date:%A}s."
            if available_s >= workout.duration_s
            else None,
            format_phase(rider, workout.date),
            format_countdown(rider),
        )
    )


def describe_day_without_workout(rider: RiderData, request: Request) -> Reply:
    if not request.dates:
        is_limited = any(item.date > rider.last_visible_date for item in rider.state.workouts)
        horizon = "in the 14 days that Free shows" if is_limited else "coming up"
        missing = f"I can’t see one of those {horizon}." if rider.upcoming_workouts else None
        return Reply(join_sentences(missing, format_next_up(rider)))
    day = request.dates[0]
    if day > rider.last_visible_date:
        return Reply(LOCKED_DAY_TEXT)
    if lines := list_day_lines(rider, day):
        return Reply("\n".join([*lines, format_next_up(rider)]))
    if not rider.upcoming_workouts:
        return Reply(format_next_up(rider))
    return Reply(
        f"There’s no workout {format_on_day(day, rider.today)}: it’s a rest day, and rest is when "
        f"you adapt. {format_next_up(rider)}"
    )


def format_role(rider: RiderData, workout: ScheduledWorkout) -> str:
    if workout.is_key:
        return "one of the week’s key workouts"
    if workout.is_hard:
        return "a supporting hard day"
    if "long" in rider.list_kinds(workout):
        return "the week’s longest ride"
    return "there to add training without tiring you for the hard days"


def format_main_set(rider: RiderData, workout: ScheduledWorkout) -> str | None:
    groups = [group for group in workout.content.groups if group.role is StepRole.WORK]
    if not groups or not workout.is_ride or workout.is_test:
        return None
    group = max(groups, key=lambda item: item.zone_index)
    targets = resolve_targets(group, rider.user.thresholds)
    mode = rider.user.target_mode
    measured = {TargetMode.POWER: targets.power, TargetMode.HR: targets.hr}.get(mode)
    target, unit = (measured, UNITS_BY_MODE[mode]) if measured else (targets.rpe, "out of 10")
    values = "–".join(dict.fromkeys(str(value) for value in (target.low, target.high)))
    return f"The main set is {group.title} at {values} {unit}."
