"""Answers about Fitness, Fatigue, Form and progress."""

from datetime import date, timedelta

from leadout.billing.limits import get_limits
from leadout.coach.language.requests import Request
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.schedule import format_countdown, format_goal
from leadout.coach.wording import format_on_day, join_sentences
from leadout.rides.daily_fitness import get_fitness_day
from leadout.training.planner.draft import Draft
from leadout.training.planner.forecast import project_race_morning
from leadout.training.rounding import format_signed, round_half_up

TREND_DAYS = 28
MIN_ON_TRACK_COMPLETION = 0.75
TIRED_FORM = -10
# Each reading applies to Form below its limit.
FORM_READINGS = [
    (-30, "That is deep fatigue, so put recovery first."),
    (TIRED_FORM, "You’re carrying fatigue, as you should while you build."),
    (5, "You’re neither tired nor especially fresh, so train as planned."),
    (25, "You’re fresh and ready for a hard effort."),
    (float("inf"), "You’re very fresh, and Fitness will slip unless you ride more."),
]


def format_fitness(rider: RiderData) -> str:
    day = rider.fitness
    return (
        f"Today your Fitness is {round_half_up(day.fitness)}, your Fatigue is "
        f"{round_half_up(day.fatigue)} and your Form is {format_signed(day.form)}."
    )


def describe_fitness(rider: RiderData, request: Request) -> Reply:
    reading = next(text for limit, text in FORM_READINGS if rider.fitness.form < limit)
    if request.dates and request.dates[-1] > rider.today:
        return Reply(
            join_sentences(format_forecast(rider, request.dates[-1]), format_fitness(rider))
        )
    return Reply(join_sentences(format_fitness(rider), reading, format_trend(rider)))


def format_forecast(rider: RiderData, day: date) -> str:
    forecast_days = get_limits(rider.context, rider.user).forecast_days
    if (day - rider.today).days > forecast_days:
        return f"That is beyond your {forecast_days}-day forecast."
    projected = rider.project_day(day)
    return (
        f"If you follow the plan, your Form {format_on_day(day, rider.today)} will be "
        f"{format_signed(projected.form)} and your Fitness {round_half_up(projected.fitness)}."
    )


def format_trend(rider: RiderData) -> str | None:
    """Look back no further than the tier's history, which includes today, or the sign-up."""
    day_count = min(
        TREND_DAYS,
        get_limits(rider.context, rider.user).history_days - 1,
        (rider.today - rider.user.sign_up_date).days,
    )
    if day_count <= 1:
        return None
    earlier = get_fitness_day(rider.context, rider.user, rider.today - timedelta(days=day_count))
    change = round_half_up(rider.fitness.fitness) - round_half_up(earlier.fitness)
    movement = (
        f"{'risen' if change > 0 else 'fallen'} by {abs(change)}" if change else "held steady"
    )
    return f"Fitness has {movement} over the last {day_count} days."


def describe_progress(rider: RiderData, _request: Request) -> Reply:
    return Reply(
        join_sentences(
            format_completion(rider),
            f"Your Fitness is {round_half_up(rider.fitness.fitness)}.",
            format_trend(rider),
            format_countdown(rider),
            format_race_day(rider),
            format_goal(rider),
        )
    )


def format_completion(rider: RiderData) -> str:
    start_date = rider.today - timedelta(days=TREND_DAYS)
    due = [
        workout
        for workout in rider.workouts
        if start_date <= workout.date and (workout.date < rider.today or workout.is_done)
    ]
    if not due:
        return "It’s early days, with no workouts due yet."
    done_count = sum(workout.is_done for workout in due)
    record = f"you’ve done {done_count} of {len(due)} workouts in the last 4 weeks"
    if done_count >= MIN_ON_TRACK_COMPLETION * len(due):
        return f"You’re on track: {record}."
    return (
        f"You’re behind the plan: {record}. Put the key workouts first, and don’t try to catch up."
    )


def format_race_day(rider: RiderData) -> str | None:
    if rider.target_event is None or rider.user.external_plan:
        return None
    morning = project_race_morning(Draft(rider.state), rider.target_event)
    return (
        "Ride the plan from here and you’ll start it with "
        f"Fitness {round_half_up(morning.fitness)} and Form {format_signed(morning.form)}."
    )
