import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from leadout.coach.models import MemoryCategory, MessageKind, Role
from leadout.core.schemas import ApiModel, InputText
from leadout.plans.schemas.changes import PlanChangeResponse

MAX_MESSAGE_LENGTH = 2000
MAX_REPORTED_CALL_S = 86_400


class MessageRequest(ApiModel):
    text: Annotated[InputText, Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)]


class MemoryItemResponse(ApiModel):
    id: UUID
    user_id: UUID
    category: MemoryCategory
    text: str
    updated_at: dt.datetime


class SourceResponse(ApiModel):
    title: str
    url: str | None


class FormEffect(ApiModel):
    """Form on the morning of the first riding day after a proposed change."""

    date: dt.date
    before: float
    after: float


class CoachMessageResponse(ApiModel):
    id: UUID
    user_id: UUID
    role: Role
    initiated_by: Role
    kind: MessageKind
    text: str
    emphasis: str | None = Field(description="A part of text to show in bold.")
    created_at: dt.datetime
    proposed_change_id: UUID | None
    proposed_change: PlanChangeResponse | None = Field(
        description="The proposal in its current state, or the one that replaced it."
    )
    form_effect: FormEffect | None
    options: list[str] = Field(description="Sending one of the newest message's options is free.")
    sources: list[SourceResponse]
    saved_memories: list[MemoryItemResponse]
    ride_id: UUID | None
    voice_call_id: UUID | None


class ExchangeResponse(ApiModel):
    message: CoachMessageResponse
    reply: CoachMessageResponse
    remaining_count: int | None = Field(description="Null when messages are unlimited.")


class MessageQuota(ApiModel):
    """The counts are null when messages are unlimited."""

    weekly_count: int | None
    remaining_count: int | None
    resets_at: dt.datetime


class VoiceAllowance(ApiModel):
    month: str
    monthly_s: int
    remaining_s: int
    resets_at: dt.datetime
    open_call_id: UUID | None = Field(description="A dropped call that starting again resumes.")
    last_call_id: UUID | None = Field(description="The newest call, if it has ended.")


class CoachStatus(ApiModel):
    unread_count: int
    quota: MessageQuota
    voice: VoiceAllowance
    is_language_model_available: bool


class RideReview(ApiModel):
    text: str


class VoiceCallRequest(ApiModel):
    id: UUID


class VoiceTurnRequest(VoiceCallRequest, MessageRequest):
    pass


class VoiceEndRequest(VoiceCallRequest):
    seconds_used: float = Field(default=0, ge=0, le=MAX_REPORTED_CALL_S)


class VoiceMeter(ApiModel):
    id: UUID
    state: Literal["active", "ended"]
    month: str
    seconds_used: int
    remaining_s: int


class VoiceCallResponse(VoiceMeter):
    user_id: UUID
    heartbeat_interval_s: int
    recap: str | None
    proposed_changes: list[PlanChangeResponse]


class Utterance(ApiModel):
    text: str
    speech: str = Field(description="text with its units and symbols spelled out.")


class VoiceStartResponse(VoiceCallResponse):
    greeting: Utterance


class VoiceTurnResponse(VoiceCallResponse):
    reply: Utterance
