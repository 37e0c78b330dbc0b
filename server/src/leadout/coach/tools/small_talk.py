"""Replies that only keep the conversation going."""

from leadout.coach.language.requests import Request
from leadout.coach.models import MessageKind
from leadout.coach.replies import Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.tools.options import STARTER_OPTIONS
from leadout.coach.tools.schedule import format_next_up
from leadout.coach.wording import format_workout_name, join_list
from leadout.training.rounding import format_signed


def greet_rider(rider: RiderData, _request: Request) -> Reply:
    form = format_signed(rider.fitness.form)
    return Reply(f"Hi! Your Form is {form} today. {format_next_up(rider)} What’s on your mind?")


def acknowledge_thanks(rider: RiderData, _request: Request) -> Reply:
    return Reply(f"Any time. {format_next_up(rider)}")


def acknowledge_confirmation(rider: RiderData, _request: Request) -> Reply:
    return Reply(f"Good. {format_next_up(rider)}")


def answer_complaint(_rider: RiderData, _request: Request) -> Reply:
    return Reply(
        "Sorry, I got that wrong. Could you say it another way, or pick one of these?",
        MessageKind.QUESTION,
        STARTER_OPTIONS,
    )


def keep_plan(rider: RiderData, request: Request) -> Reply:
    workouts = rider.find_workouts(request.dates, request.workout_kind)
    if not workouts:
        return Reply(f"OK, your plan stays as it is. {format_next_up(rider)}")
    names = join_list(format_workout_name(workout, rider.today) for workout in workouts)
    return Reply(f"Sounds good. We’ll keep {names} as planned.")


def describe_capabilities(_rider: RiderData, _request: Request) -> Reply:
    return Reply(
        "I’m Leadout’s automated Coach. I can explain your plan, rides and Fitness, answer "
        "training questions, and remember your goals, injuries, preferences and schedule. I can "
        "also propose skipping, moving or reducing workouts, and nothing changes until you accept. "
        "My advice is educational and doesn’t replace a clinician or a personal coach.",
        options=STARTER_OPTIONS,
    )
