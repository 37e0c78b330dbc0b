"""The life cycle of a call. Writers hold the rider's lock."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from leadout.accounts.models import User
from leadout.accounts.users import run_with_user_lock
from leadout.billing.limits import PremiumFeature, require_premium
from leadout.coach.dialogue import ModelDraft, Turn, complete_turn
from leadout.coach.language.requests import Intent, Request
from leadout.coach.models import CoachMessage, MessageKind, Role, VoiceCall
from leadout.coach.rider_data import RiderData
from leadout.coach.schemas import (
    VoiceCallResponse,
    VoiceMeter,
    VoiceStartResponse,
    VoiceTurnResponse,
)
from leadout.coach.thread import store_message
from leadout.coach.tools.small_talk import greet_rider
from leadout.coach.voice.metering import HEARTBEAT_INTERVAL_S, get_voice_allowance, meter_call
from leadout.coach.voice.recap import list_call_changes, write_recap
from leadout.coach.voice.speech import build_utterance
from leadout.core.context import Context, open_context
from leadout.core.errors import ConflictError, TierLimitError
from leadout.core.queries import get_owned_row
from leadout.core.services import Services
from leadout.plans.change_responses import build_change_response

RESUME_TIMEOUT = timedelta(minutes=30)
RESUME_GREETING = "Welcome back. Where were we?"


def get_call(context: Context, user: User, call_id: UUID) -> VoiceCall:
    return get_owned_row(context, VoiceCall, call_id, user.id)


def start_call(context: Context, user: User) -> VoiceStartResponse:
    """Resume the rider's dropped call, or open one with the rest of the month's time."""
    require_premium(context, user, PremiumFeature.VOICE_CALL)
    call = resume_open_call(context, user)
    greeting = RESUME_GREETING
    if call is None:
        call = create_call(context, user)
        greeting = greet_rider(RiderData(context, user), Request(intent=Intent.GREETING)).text
    response = build_call_response(context, user, call)
    return VoiceStartResponse(**dict(response), greeting=build_utterance(greeting))


def resume_open_call(context: Context, user: User) -> VoiceCall | None:
    allowance = get_voice_allowance(context, user)
    if allowance.open_call_id is None:
        return None
    call = get_call(context, user, allowance.open_call_id)
    meter_call(call, context.now, is_dropped=True)
    if call.month == allowance.month and call.seconds_used < call.allowance_s:
        return call
    close_call(context, user, call)
    return None


def create_call(context: Context, user: User) -> VoiceCall:
    allowance = get_voice_allowance(context, user)
    if allowance.remaining_s == 0:
        # The recap of a call that has just been closed must outlive the error's rollback.
        context.commit()
        raise TierLimitError(
            "voice_used", "You’ve used this month’s call.", resets_at=allowance.resets_at
        )
    call = VoiceCall(
        user_id=user.id,
        month=allowance.month,
        month_ends_at=allowance.resets_at,
        allowance_s=allowance.remaining_s,
        seconds_used=0,
        started_at=context.now,
        metered_at=context.now,
    )
    context.session.add(call)
    context.session.flush()
    return call


def record_heartbeat(context: Context, user: User, call_id: UUID) -> VoiceMeter:
    call = get_call(context, user, call_id)
    advance_call(context, user, call)
    call.has_heartbeat = True
    return build_meter(call)


def take_turn(
    context: Context, user: User, call_id: UUID, text: str, draft: ModelDraft | None
) -> VoiceTurnResponse:
    """Answer the turn during which time runs out, and a warning symptom even after that."""
    call = get_call(context, user, call_id)
    turn = Turn(RiderData(context, user), text, call)
    if call.ended_at and not turn.has_warning_sign:
        raise ConflictError("call_ended", "This call has ended.")
    _, reply = complete_turn(turn, draft)
    advance_call(context, user, call)
    response = build_call_response(context, user, call)
    return VoiceTurnResponse(**dict(response), reply=build_utterance(reply.text))


def end_call(context: Context, user: User, call_id: UUID, reported_s: float) -> VoiceCallResponse:
    """reported_s can add to the seconds that the server saw, but never take from them."""
    call = get_call(context, user, call_id)
    if call.ended_at is None:
        meter_call(call, context.now)
        call.seconds_used = min(max(call.seconds_used, round(reported_s)), call.allowance_s)
        close_call(context, user, call)
    return build_call_response(context, user, call)


def advance_call(context: Context, user: User, call: VoiceCall) -> None:
    if call.ended_at is None:
        meter_call(call, context.now)
        if call.seconds_used == call.allowance_s:
            close_call(context, user, call)


def close_call(context: Context, user: User, call: VoiceCall) -> CoachMessage:
    call.ended_at = context.now
    call.recap = write_recap(context, user, call)
    message = CoachMessage(
        role=Role.COACH, kind=MessageKind.RECAP, text=call.recap, voice_call_id=call.id
    )
    return store_message(context, user, message)


def list_abandoned_calls(context: Context, user: User | None = None) -> Sequence[VoiceCall]:
    query = select(VoiceCall).where(
        VoiceCall.ended_at.is_(None), VoiceCall.metered_at < context.now - RESUME_TIMEOUT
    )
    return context.session.scalars(query.filter_by(user_id=user.id) if user else query).all()


def close_abandoned_calls(services: Services) -> None:
    with open_context(services) as context:
        user_ids = [call.user_id for call in list_abandoned_calls(context)]
    for user_id in user_ids:
        run_with_user_lock(services, user_id, close_abandoned_call)


def close_abandoned_call(context: Context, user: User) -> None:
    for call in list_abandoned_calls(context, user):
        meter_call(call, context.now, is_dropped=True)
        close_call(context, user, call).is_unread = True


def build_meter(call: VoiceCall) -> VoiceMeter:
    return VoiceMeter(
        id=call.id,
        state="ended" if call.ended_at else "active",
        month=call.month,
        seconds_used=call.seconds_used,
        remaining_s=call.allowance_s - call.seconds_used,
    )


def build_call_response(context: Context, user: User, call: VoiceCall) -> VoiceCallResponse:
    changes = list_call_changes(context, user, call)
    return VoiceCallResponse(
        **dict(build_meter(call)),
        user_id=call.user_id,
        heartbeat_interval_s=HEARTBEAT_INTERVAL_S,
        recap=call.recap,
        proposed_changes=[build_change_response(context, user, change) for change in changes],
    )
