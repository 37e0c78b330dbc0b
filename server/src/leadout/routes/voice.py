from typing import Annotated
from uuid import UUID

from fastapi import Depends

from leadout.coach.dialogue import ModelDraft
from leadout.coach.language_model.drafting import draft_reply
from leadout.coach.schemas import (
    VoiceCallRequest,
    VoiceCallResponse,
    VoiceEndRequest,
    VoiceMeter,
    VoiceStartResponse,
    VoiceTurnRequest,
    VoiceTurnResponse,
)
from leadout.coach.voice import calls
from leadout.routes.http import AppServices, CurrentUser, RequestContext, create_router
from leadout.routes.http.authentication import BearerToken
from leadout.routes.http.plan_user import PlanUser

router = create_router("coach")


def draft_spoken_reply(
    services: AppServices, token: BearerToken, body: VoiceTurnRequest
) -> ModelDraft | None:
    return draft_reply(services, token, body.text, body.id)


@router.post("/voice/start")
def start_voice_call(context: RequestContext, user: CurrentUser) -> VoiceStartResponse:
    """Starts a call, or resumes a dropped one."""
    return calls.start_call(context, user)


@router.post("/voice/heartbeat")
def send_voice_heartbeat(
    context: RequestContext, user: CurrentUser, body: VoiceCallRequest
) -> VoiceMeter:
    return calls.record_heartbeat(context, user, body.id)


# draft precedes context, so that the model runs before the request takes a connection.
@router.post("/voice/turns")
def take_voice_turn(
    draft: Annotated[ModelDraft | None, Depends(draft_spoken_reply)],
    context: RequestContext,
    user: PlanUser,
    body: VoiceTurnRequest,
) -> VoiceTurnResponse:
    return calls.take_turn(context, user, body.id, body.text, draft)


@router.post("/voice/end")
def end_voice_call(
    context: RequestContext, user: CurrentUser, body: VoiceEndRequest
) -> VoiceCallResponse:
    return calls.end_call(context, user, body.id, body.seconds_used)


@router.get("/voice/calls/{call_id}")
def get_voice_call(context: RequestContext, user: CurrentUser, call_id: UUID) -> VoiceCallResponse:
    return calls.build_call_response(context, user, calls.get_call(context, user, call_id))
