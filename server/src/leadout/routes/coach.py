from typing import Annotated
from uuid import UUID

from fastapi import Depends

from leadout.coach import chat, memory, ride_reviews, thread
from leadout.coach.dialogue import ModelDraft
from leadout.coach.language_model.drafting import draft_reply
from leadout.coach.schemas import (
    CoachMessageResponse,
    CoachStatus,
    ExchangeResponse,
    MemoryItemResponse,
    MessageRequest,
    RideReview,
)
from leadout.core.schemas import ItemList, Page
from leadout.routes.http import AppServices, CurrentUser, RequestContext, create_router
from leadout.routes.http.authentication import BearerToken
from leadout.routes.http.pagination import DEFAULT_PAGE_SIZE, PageSize, SequenceCursor
from leadout.routes.http.plan_user import PlanUser

router = create_router("coach")


def draft_chat_reply(
    services: AppServices, token: BearerToken, body: MessageRequest
) -> ModelDraft | None:
    return draft_reply(services, token, body.text)


# draft precedes context, so that the model runs before the request takes a connection.
@router.post("/coach/messages")
def send_coach_message(
    draft: Annotated[ModelDraft | None, Depends(draft_chat_reply)],
    context: RequestContext,
    user: PlanUser,
    body: MessageRequest,
) -> ExchangeResponse:
    return chat.send_message(context, user, body.text, draft)


@router.get("/coach/messages")
def list_coach_messages(
    context: RequestContext,
    user: CurrentUser,
    cursor: SequenceCursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[CoachMessageResponse]:
    """Newest first."""
    return thread.build_message_page(context, user, cursor, limit)


@router.get("/coach/status")
def get_coach_status(context: RequestContext, user: CurrentUser) -> CoachStatus:
    return chat.build_status(context, user)


@router.get("/coach/suggestions")
def list_coach_suggestions(context: RequestContext, user: CurrentUser) -> ItemList[str]:
    return ItemList(items=chat.list_suggestions(context, user))


@router.post("/coach/read", status_code=204)
def mark_coach_messages_read(context: RequestContext, user: CurrentUser) -> None:
    thread.mark_thread_read(context, user)


@router.get("/memory")
def list_memory_items(context: RequestContext, user: CurrentUser) -> ItemList[MemoryItemResponse]:
    items = memory.list_memory_items(context, user)
    return ItemList(items=[MemoryItemResponse.model_validate(item) for item in items])


@router.delete("/memory/{item_id}", status_code=204)
def delete_memory_item(context: RequestContext, user: CurrentUser, item_id: UUID) -> None:
    memory.delete_memory_item(context, user, item_id)


@router.get("/rides/{ride_id}/review")
def get_ride_review(context: RequestContext, user: CurrentUser, ride_id: UUID) -> RideReview:
    return ride_reviews.get_ride_review(context, user, ride_id)
