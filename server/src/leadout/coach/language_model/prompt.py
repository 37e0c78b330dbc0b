"""The messages that start a language model's turn."""

from sqlalchemy import or_

from leadout.coach.dialogue import Turn
from leadout.coach.language.requests import Intent, Request
from leadout.coach.language_model.client import ChatMessage
from leadout.coach.models import CoachMessage, CoachThread, Role
from leadout.coach.thread import list_messages
from leadout.coach.tools.memories import describe_memory

MAX_HISTORY_COUNT = 10
INSTRUCTIONS = """\
You are the Coach of Leadout, a cycling training planner. Answer in plain text, in at most five \
short sentences. Read the rider's data and the training articles with the tools, and quote only \
numbers that they return. Propose a change only when the rider asks for one or reports illness or \
time away. A proposal changes nothing until the rider accepts it, so never say that it is done. \
Save lasting goals, injuries, preferences and schedule facts. Give no medical advice. Decline \
briefly what is not about cycling or training."""


def build_prompt(turn: Turn) -> list[ChatMessage]:
    rider = turn.rider
    memory = describe_memory(rider, Request(intent=Intent.ASK_MEMORY)).text
    system_text = f"{INSTRUCTIONS}\n\nToday is {rider.today:%A %Y-%m-%d}.\n\n{memory}"
    return [
        ChatMessage(role="system", content=system_text),
        *list_history(turn),
        ChatMessage(role="user", content=turn.text),
    ]


def list_history(turn: Turn) -> list[ChatMessage]:
    """Omit the built-in Coach's messages, which may quote Strava rides."""
    context, user = turn.rider.context, turn.rider.user
    conditions = [or_(CoachMessage.role == Role.USER, CoachMessage.is_model_written)]
    thread = context.session.get(CoachThread, user.id)
    if thread and thread.memory_deleted_at:
        conditions.append(CoachMessage.created_at > thread.memory_deleted_at)
    messages = list_messages(context, user, *conditions, call=turn.call, limit=MAX_HISTORY_COUNT)
    return [
        ChatMessage(role="user" if message.role is Role.USER else "assistant", content=message.text)
        for message in reversed(messages)
    ]
