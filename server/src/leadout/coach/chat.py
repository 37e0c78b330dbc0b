"""Sending a chat message, and what the chat screen shows around the thread."""

from datetime import timedelta

from leadout.accounts.models import User
from leadout.coach.dialogue import ModelDraft, Turn, complete_turn
from leadout.coach.interpreter import get_interpreter
from leadout.coach.knowledge.search import get_article_index
from leadout.coach.models import MessageKind
from leadout.coach.quota import count_message, get_message_quota, require_remaining_message
from leadout.coach.rider_data import RiderData
from leadout.coach.schemas import CoachStatus, ExchangeResponse
from leadout.coach.thread import build_message_response, count_unread_messages
from leadout.coach.tools.fitness import TIRED_FORM
from leadout.coach.voice.metering import get_voice_allowance
from leadout.coach.wording import format_day
from leadout.core.context import Context

MAX_SUGGESTION_COUNT = 4
RECENT_RIDE_PERIOD = timedelta(days=2)


def prepare_coach() -> None:
    """Train the classifier and index the articles, so that no rider's message waits for them."""
    get_interpreter()
    get_article_index()


def send_message(
    context: Context, user: User, text: str, draft: ModelDraft | None = None
) -> ExchangeResponse:
    """A referral, a clarifying question and a tapped option each cost no message."""
    turn = Turn(RiderData(context, user), text)
    is_free = turn.has_warning_sign or turn.chosen_option is not None
    if not is_free:
        require_remaining_message(context, user)
    message, reply = complete_turn(turn, draft)
    if not is_free and reply.kind is not MessageKind.QUESTION:
        count_message(context, user)
    return ExchangeResponse(
        message=build_message_response(context, user, message),
        reply=build_message_response(context, user, reply),
        remaining_count=get_message_quota(context, user).remaining_count,
    )


def build_status(context: Context, user: User) -> CoachStatus:
    return CoachStatus(
        unread_count=count_unread_messages(context, user),
        quota=get_message_quota(context, user),
        voice=get_voice_allowance(context, user),
        is_language_model_available=context.settings.language_model.url is not None,
    )


def list_suggestions(context: Context, user: User) -> list[str]:
    rider = RiderData(context, user)
    suggestions = []
    if rider.list_rides(rider.today - RECENT_RIDE_PERIOD, rider.today):
        suggestions.append("How was my last ride?")
    for workout in rider.find_workouts((), "next"):
        day = format_day(workout.date, rider.today)
        if rider.fitness.form < TIRED_FORM:
            suggestions.append(f"Make {day} easier")
        suggestions += [f"What is {day}’s workout for?", "Am I on track?"]
    suggestions += ["How fresh am I?", "What should I eat on a long ride?", "What can you do?"]
    return suggestions[:MAX_SUGGESTION_COUNT]
