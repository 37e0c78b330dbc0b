"""Stores and reads the messages of a rider's conversation."""

import re
from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import ColumnElement, func, select, update

from leadout.accounts.models import User
from leadout.coach.models import CoachMessage, CoachThread, Role, VoiceCall
from leadout.coach.replies import Reply
from leadout.coach.schemas import CoachMessageResponse
from leadout.core.context import Context
from leadout.core.schemas import Page
from leadout.notifications.updates import publish_update
from leadout.plans.change_responses import build_change_response
from leadout.plans.models import PlanChange

EMPHASIS = re.compile(r"\b(?:Form|Fitness|FTP) (?:is|at|of) [+−]?\d+(?: W)?(?![\d%-])")


def get_or_create_thread(context: Context, user: User) -> CoachThread:
    """The caller holds the rider's lock."""
    thread = context.session.get(CoachThread, user.id)
    if thread is None:
        thread = CoachThread(user_id=user.id)
        context.session.add(thread)
        context.session.flush()
    return thread


def build_coach_message(reply: Reply) -> CoachMessage:
    request = reply.answered_request
    return CoachMessage(
        role=Role.COACH,
        kind=reply.kind,
        text=reply.text,
        is_model_written=reply.is_model_written,
        options=[option.model_dump(mode="json") for option in reply.options],
        sources=[asdict(source) for source in reply.sources],
        form_effect=reply.form_effect.model_dump(mode="json") if reply.form_effect else None,
        answered_request=request.model_dump(mode="json") if request else None,
        ride_id=reply.ride_id,
        proposed_change=reply.change,
        saved_memories=list(reply.memories),
    )


def store_message(
    context: Context, user: User, message: CoachMessage, call: VoiceCall | None = None
) -> CoachMessage:
    """Add message to the chat, or as a turn to call."""
    message.user_id = user.id
    message.created_at = context.now
    if call:
        message.voice_call_id = call.id
        message.is_spoken = True
    context.session.add(message)
    context.session.flush()
    publish_update(context, user.id, "coach")
    return message


def list_messages(
    context: Context,
    user: User,
    *conditions: ColumnElement[bool],
    call: VoiceCall | None = None,
    limit: int | None = None,
) -> Sequence[CoachMessage]:
    """Return the messages of the chat, or the turns of call, newest first."""
    query = select(CoachMessage).where(
        CoachMessage.user_id == user.id, CoachMessage.is_spoken == bool(call), *conditions
    )
    if call:
        query = query.where(CoachMessage.voice_call_id == call.id)
    query = query.order_by(CoachMessage.sequence_number.desc()).limit(limit)
    return context.session.scalars(query).all()


def build_message_page(
    context: Context, user: User, cursor: int | None, limit: int
) -> Page[CoachMessageResponse]:
    conditions = [] if cursor is None else [CoachMessage.sequence_number <= cursor]
    messages = list_messages(context, user, *conditions, limit=limit + 1)
    return Page(
        items=[build_message_response(context, user, message) for message in messages[:limit]],
        next_cursor=str(messages[limit].sequence_number) if len(messages) > limit else None,
    )


def build_message_response(
    context: Context, user: User, message: CoachMessage
) -> CoachMessageResponse:
    change = find_current_change(context, message)
    emphasis = EMPHASIS.search(message.text) if message.role is Role.COACH else None
    derived_values = {
        "emphasis": emphasis[0] if emphasis else None,
        "options": [option["label"] for option in message.options],
        "proposed_change_id": change.id if change else None,
        "proposed_change": build_change_response(context, user, change) if change else None,
        "form_effect": message.form_effect if change is message.proposed_change else None,
    }
    stored_names = CoachMessageResponse.model_fields.keys() - derived_values.keys()
    stored_values = {name: getattr(message, name) for name in stored_names}
    return CoachMessageResponse.model_validate(stored_values | derived_values)


def find_current_change(context: Context, message: CoachMessage) -> PlanChange | None:
    """Return the message's proposal, or the fresh one that replaced it when it went stale."""
    change = message.proposed_change
    while change and change.superseded_by_id:
        change = context.session.get(PlanChange, change.superseded_by_id)
    return change


def count_unread_messages(context: Context, user: User) -> int:
    query = select(func.count()).where(CoachMessage.user_id == user.id, CoachMessage.is_unread)
    return context.session.execute(query).scalar_one()


def mark_thread_read(context: Context, user: User) -> None:
    read_ids = context.session.scalars(
        update(CoachMessage)
        .where(CoachMessage.user_id == user.id, CoachMessage.is_unread)
        .values(is_unread=False)
        .returning(CoachMessage.id)
    ).all()
    if read_ids:
        publish_update(context, user.id, "coach")
