"""Tappable options, and the questions that offer them."""

from leadout.coach.language.requests import Intent, Reduction, Request
from leadout.coach.models import MessageKind
from leadout.coach.replies import MAX_OPTION_COUNT, Option, Reply
from leadout.coach.rider_data import RiderData
from leadout.coach.wording import format_day, format_on_day, format_workout_name, join_sentences
from leadout.training.planner import ScheduledWorkout

LOCKED_DAY_TEXT = "That is beyond the 14 days that Free shows. Premium opens your whole plan."
LIGHTER_WEEK_OPTION = Option(
    label="Make this week lighter", request=Request(intent=Intent.LIGHTEN_WEEK)
)
STARTER_OPTIONS = [
    Option(label="What’s on this week?", request=Request(intent=Intent.ASK_WEEK)),
    Option(label="Move a workout", request=Request(intent=Intent.MOVE)),
    Option(label="Make a workout easier", request=Request(intent=Intent.REDUCE)),
]


def target_workout(request: Request, workout: ScheduledWorkout) -> Request:
    return request.model_copy(update={"dates": (workout.date,), "workout_kind": workout.type.value})


def list_edit_options(rider: RiderData, workout: ScheduledWorkout) -> list[Option]:
    day = format_day(workout.date, rider.today)
    requests_by_label = {
        f"Make {day} easier": Request(intent=Intent.REDUCE, reduction=Reduction(is_easier=True)),
        f"Move {day}": Request(intent=Intent.MOVE),
        f"Skip {day}": Request(intent=Intent.SKIP),
    }
    return [
        Option(label=label, request=target_workout(request, workout))
        for label, request in requests_by_label.items()
    ]


def explain_empty_calendar(rider: RiderData) -> str:
    if rider.user.external_plan:
        return "Your plan lives in another app, so I can’t see its workouts."
    if rider.state.calendar.find_plan(rider.today):
        return "You have no workouts coming up just now."
    return "You have no workouts coming up. You can create a plan on the Plan tab."


def ask_which_workout(rider: RiderData, request: Request) -> Reply:
    """Answer a request that identifies no upcoming workout."""
    if request.dates and request.dates[0] > rider.last_visible_date:
        return Reply(LOCKED_DAY_TEXT)
    if not rider.upcoming_workouts:
        return Reply(explain_empty_calendar(rider))
    options = [
        Option(
            label=join_sentences(format_workout_name(workout, rider.today)),
            request=target_workout(request, workout),
        )
        for workout in rider.upcoming_workouts[:MAX_OPTION_COUNT]
    ]
    text = "Which workout do you mean?"
    if len(request.dates) == 1:
        text = f"You have no workout to do {format_on_day(request.dates[0], rider.today)}. {text}"
    return Reply(text, MessageKind.QUESTION, options)
