"""Answers about the week, the event and availability."""

import re
from calendar import day_name
from datetime import date, timedelta

from leadout.coach.language.requests import Request
from leadout.coach.models import MemoryCategory
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.options import LOCKED_DAY_TEXT, explain_empty_calendar
from leadout.coach.wording import (
    format_count,
    format_minutes,
    format_on_day,
    format_workout_name,
    format_workout_size,
    join_list,
    join_sentences,
)
from leadout.training.dates import DAYS_PER_WEEK, format_date, list_week_dates
from leadout.training.durations import SECONDS_PER_MINUTE
from leadout.training.planner import EventKind, Phase, ScheduledWorkout
from leadout.training.planner.days import TAPER_DAYS
from leadout.training.rounding import round_half_up

MAX_LISTED_EVENT_COUNT = 3
RECOVERY_WEEK = re.compile(r"\b(?:recovery|rest|easy) week\b")
REST_WORDS = {"rest", "off", "free", "not"}
PHASE_PURPOSES = {
    Phase.BASE: "builds the aerobic endurance that harder work rests on",
    Phase.BUILD: "raises your threshold and top end",
    Phase.PEAK: "rehearses the demands of your event",
    Phase.TAPER: "clears fatigue while keeping you sharp",
    Phase.TRANSITION: "lets you recover from your event",
}


def describe_week(rider: RiderData, request: Request) -> Reply:
    if RECOVERY_WEEK.search(request.text) and not request.dates:
        return Reply(
            join_sentences(format_next_recovery_week(rider), format_phase(rider, rider.today))
        )
    dates = request.dates if len(request.dates) > 1 else tuple(list_week_dates(rider.today))
    if dates[0] > rider.last_visible_date:
        return Reply(LOCKED_DAY_TEXT)
    is_cut_short = dates[-1] > rider.last_visible_date
    dates = tuple(day for day in dates if day <= rider.last_visible_date)
    lines = [line for day in dates for line in list_day_lines(rider, day)]
    if not lines:
        return Reply(join_sentences("Nothing is planned for those days.", format_next_up(rider)))
    summary = join_sentences(
        format_totals(rider, dates),
        format_rest_days(rider, dates) if REST_WORDS & set(request.text.split()) else None,
        format_phase(rider, dates[0]),
        "Premium shows the days after that." if is_cut_short else None,
    )
    return Reply("\n".join([*lines, summary]))


def list_day_lines(rider: RiderData, day: date) -> list[str]:
    entries = [format_entry(workout) for workout in rider.workouts if workout.date == day]
    entries += [event.name for event in rider.state.calendar.list_events(day)]
    label = f"{day:%A}" if day in list_week_dates(rider.today) else format_date(day)
    return [f"• {label}: {entry}" for entry in entries]


def format_rest_days(rider: RiderData, dates: tuple[date, ...]) -> str | None:
    days = [f"{day:%A}" for day in dates[:DAYS_PER_WEEK] if not list_day_lines(rider, day)]
    return f"You rest on {join_list(days)}." if days else None


def format_entry(workout: ScheduledWorkout) -> str:
    entry = f"{workout.name}, {format_workout_size(workout)}"
    if not workout.is_pending:
        return f"{entry} ({workout.status})"
    return f"{entry} (key)" if workout.is_key else entry


def format_totals(rider: RiderData, dates: tuple[date, ...] = ()) -> str | None:
    """dates defaults to the current week."""
    workouts = [
        workout
        for workout in rider.workouts
        if workout.date in (dates or list_week_dates(rider.today))
        and (workout.is_pending or workout.is_done)
    ]
    if not workouts:
        return None
    return (
        f"{'That makes' if dates else 'This week you have'} "
        f"{format_count(len(workouts), 'workout')}: "
        f"{format_minutes(sum(workout.duration_s for workout in workouts))} and a Load of "
        f"{round_half_up(sum(workout.planned_load for workout in workouts))}."
    )


def format_phase(rider: RiderData, day: date) -> str | None:
    week = rider.find_week(day)
    if week is None:
        return None
    if week.is_recovery:
        return "It’s a recovery week, when the work that you’ve done turns into fitness."
    return f"You’re in the {week.phase} phase, which {PHASE_PURPOSES[week.phase]}."


def format_next_recovery_week(rider: RiderData) -> str:
    mondays = (day for day, week in rider.weeks.items() if week.is_recovery and day > rider.today)
    if monday := min(mondays, default=None):
        return f"Your next recovery week starts on {format_date(monday)}."
    return "You have no recovery week coming up."


def format_next_up(rider: RiderData) -> str:
    if not rider.upcoming_workouts:
        return explain_empty_calendar(rider)
    workout = rider.upcoming_workouts[0]
    name = format_workout_name(workout, rider.today)
    return f"Next up is {name} ({format_workout_size(workout)})."


def format_countdown(rider: RiderData) -> str | None:
    if (event := rider.target_event) is None:
        return None
    day_count = (event.date - rider.today).days
    if day_count <= 1:
        return f"{event.name} is {format_on_day(event.date, rider.today)}."
    distance = format_count(day_count, "day")
    if day_count >= 2 * DAYS_PER_WEEK:
        prefix = "about " if day_count % DAYS_PER_WEEK else ""
        distance += f" ({prefix}{round(day_count / DAYS_PER_WEEK)} weeks)"
    return f"{event.name} is {distance} away, on {format_date(event.date)}."


def format_taper(rider: RiderData) -> str | None:
    if (event := rider.target_event) is None or not rider.state.calendar.find_plan(event.date):
        return None
    start_date = event.date - timedelta(days=TAPER_DAYS)
    verb = "starts" if start_date >= rider.today else "started"
    return f"Your taper for {event.name} {verb} {format_on_day(start_date, rider.today)}."


def format_goal(rider: RiderData) -> str | None:
    goals = rider.list_memories(MemoryCategory.GOAL)
    return f"I have your goal in mind: “{goals[0].text}”." if goals else None


def describe_event(rider: RiderData, request: Request) -> Reply:
    others = [
        f"{event.name} on {format_date(event.date)}"
        for event in sorted(rider.state.calendar.events, key=lambda event: event.date)
        if event.date >= rider.today
        and event.kind is not EventKind.CLUB
        and event != rider.target_event
    ][:MAX_LISTED_EVENT_COUNT]
    return Reply(
        join_sentences(
            format_countdown(rider)
            or "You have no target event. Add one on the Plan tab, and your plan will build to it.",
            format_taper(rider) if "taper" in request.text else format_phase(rider, rider.today),
            f"Your calendar also has {join_list(others)}." if others else None,
            format_goal(rider),
        )
    )


def describe_availability(rider: RiderData, _request: Request) -> Reply:
    durations_s = [minutes * SECONDS_PER_MINUTE for minutes in rider.user.weekday_minutes]
    days = [
        f"{format_minutes(duration_s)} on {day_name[weekday]}"
        for weekday, duration_s in enumerate(durations_s)
        if duration_s
    ]
    if not days:
        return Reply("You haven’t set any riding days. Add them under You → Availability.")
    notes = rider.list_memories(MemoryCategory.SCHEDULE)
    return Reply(
        join_sentences(
            f"You have up to {format_minutes(sum(durations_s))} a week: {join_list(days)}.",
            f"You also told me “{notes[0].text}”." if notes else None,
        )
    )
