"""Drafts changes that span several days."""

from dataclasses import replace
from datetime import date, timedelta

from leadout.coach.language.periods import find_period
from leadout.coach.language.requests import Intent, Request
from leadout.coach.memory import save_memory_item
from leadout.coach.models import MemoryCategory, MessageKind
from leadout.coach.replies import Option, Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.options import ask_which_workout
from leadout.coach.tools.workout_edits import draft_reduction, draft_skip
from leadout.coach.wording import format_count, format_day
from leadout.plans.edits import LightenWeek, SaveUnavailablePeriod, SetAvailability
from leadout.training.planner import UnavailablePeriod, UnavailableReason
from leadout.training.rounding import format_signed

DEFAULT_DAY_COUNTS = {UnavailableReason.ILL: 3, UnavailableReason.INJURED: 7}
WEEKEND_DAY_COUNT = 2
COMMON_ABSENCES = ["This weekend", "The rest of this week", "Next week"]


def draft_lighter_week(rider: RiderData, request: Request) -> Reply:
    workouts = rider.find_workouts(request.dates, "next")
    if not workouts:
        return ask_which_workout(rider, request)
    if 0 < len(request.dates) <= WEEKEND_DAY_COUNT:
        return draft_reduction(rider, request)
    return Reply(
        "Let’s back off: shorter rides for the rest of the week, with the hard ones a level "
        f"easier. Your Form is {format_signed(rider.fitness.form)} today, and how you feel counts "
        "for more than the number.",
        edits=[LightenWeek(workouts[0].date)],
    )


def draft_time_away(rider: RiderData, request: Request) -> Reply:
    if not request.dates:
        return ask_when_away(rider)
    period = build_period(rider, request.dates, UnavailableReason.AWAY)
    workout_count = len(rider.find_workouts(request.dates, None))
    is_range = 1 < len(request.dates) == period.day_count
    if not is_range and workout_count:
        return draft_skip(rider, request)
    if not is_range and period.end_date <= rider.last_visible_date:
        return Reply("You have no workout then, so your plan can stay as it is.")
    count_text = f", which covers {format_count(workout_count, 'workout')}"
    is_count_known = workout_count and period.end_date <= rider.last_visible_date
    return Reply(
        f"Let’s mark you as away {format_period(period, rider.today)}"
        f"{count_text if is_count_known else ''}. The plan picks up when you’re back, "
        "with no cramming.",
        edits=[SaveUnavailablePeriod(period)],
    )


def ask_when_away(rider: RiderData) -> Reply:
    options = [
        Option(
            label=label,
            request=Request(intent=Intent.AWAY, dates=find_period(label.lower(), rider.today)),
        )
        for label in COMMON_ABSENCES
    ]
    return Reply("Which days will you be away?", MessageKind.QUESTION, options)


def draft_illness(rider: RiderData, request: Request) -> Reply:
    period = build_period(rider, request.dates, UnavailableReason.ILL)
    return Reply(
        "Sorry you’re unwell. Training through it tends to prolong it, so let’s rest "
        f"{format_period(period, rider.today)} and then ease back in. Wait for a full day without "
        "symptoms before you ride, and get medical advice if it worsens or lingers.",
        edits=[SaveUnavailablePeriod(period)],
    )


def draft_injury_break(rider: RiderData, request: Request) -> Reply:
    period = build_period(rider, request.dates, UnavailableReason.INJURED)
    reply = Reply(
        f"Sorry to hear that. Let’s clear your plan {format_period(period, rider.today)}, with a "
        "gradual return afterwards. Go by your clinician’s advice, and tell me if you need longer.",
        edits=[SaveUnavailablePeriod(period)],
    )
    if not request.wording:
        return reply
    item = save_memory_item(rider.context, rider.user, MemoryCategory.INJURY, request.wording)
    return replace(reply, memories=[item])


def draft_free_weekday(_rider: RiderData, request: Request) -> Reply:
    day = request.dates[0]
    return Reply(
        f"Let’s keep {day:%A}s free from now on, and fit the plan to your other days.",
        edits=[SetAvailability({day.weekday(): 0})],
    )


def build_period(
    rider: RiderData, dates: tuple[date, ...], reason: UnavailableReason
) -> UnavailablePeriod:
    """Illness and injury start today. "Ill today" says when one began, not when it will end."""
    if reason is UnavailableReason.AWAY:
        return UnavailablePeriod(dates[0], dates[-1], reason)
    if len(dates) > 1:
        start_date = rider.today if reason is UnavailableReason.ILL else dates[0]
        return UnavailablePeriod(start_date, dates[-1], reason)
    default_end = rider.today + timedelta(days=DEFAULT_DAY_COUNTS[reason] - 1)
    return UnavailablePeriod(rider.today, max([default_end, *dates]), reason)


def format_period(period: UnavailablePeriod, today: date) -> str:
    start, end = format_day(period.start_date, today), format_day(period.end_date, today)
    return f"on {start}" if start == end else f"from {start} to {end}"
