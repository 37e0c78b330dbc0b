"""The written recap of a call."""

import re
from collections.abc import Sequence

from leadout.accounts.models import User
from leadout.coach.language.requests import SMALL_TALK_INTENTS
from leadout.coach.models import CoachMessage, MessageKind, Role, VoiceCall
from leadout.coach.thread import find_current_change, list_messages
from leadout.coach.wording import format_count
from leadout.core.context import Context
from leadout.plans.models import ChangeState, PlanChange
from leadout.training.durations import SECONDS_PER_MINUTE, format_duration

SENTENCE_END = re.compile(r"(?<=[.!?]) ")
SUMMARY_SENTENCE_COUNT = 2


def list_call_replies(context: Context, user: User, call: VoiceCall) -> Sequence[CoachMessage]:
    return list_messages(context, user, CoachMessage.role == Role.COACH, call=call)[::-1]


def list_call_changes(context: Context, user: User, call: VoiceCall) -> list[PlanChange]:
    replies = list_call_replies(context, user, call)
    changes = (find_current_change(context, reply) for reply in replies)
    return [change for change in changes if change and change.state is not ChangeState.SUPERSEDED]


def write_recap(context: Context, user: User, call: VoiceCall) -> str:
    replies = list_call_replies(context, user, call)
    points = dict.fromkeys(point for reply in replies for point in list_points(reply))
    changes = list_call_changes(context, user, call)
    open_count = sum(change.state is ChangeState.PROPOSED for change in changes)
    is_brief = call.seconds_used < SECONDS_PER_MINUTE
    duration = "under a minute" if is_brief else format_duration(call.seconds_used)
    return "\n".join(
        [
            f"We talked for {duration}.",
            *(f"• {point}" for point in points),
            f"You have {format_count(open_count, 'proposed change')} to confirm."
            if open_count
            else "Your plan stays as it is.",
        ]
    )


def list_points(reply: CoachMessage) -> list[str]:
    points = [f"Noted: {item.text}." for item in reply.saved_memories]
    change = reply.proposed_change
    if change and change.state is ChangeState.PROPOSED:
        points.append(f"Proposed: {change.title}.")
    is_small_talk = (reply.answered_request or {}).get("intent") in SMALL_TALK_INTENTS
    if points or change or is_small_talk or reply.kind is MessageKind.QUESTION:
        return points
    # A reply that lists items ends with its summary.
    sentences = SENTENCE_END.split(reply.text.splitlines()[-1].removeprefix("• "))
    return [" ".join(sentences[:SUMMARY_SENTENCE_COUNT])]
