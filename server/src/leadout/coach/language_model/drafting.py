"""Lets the language model draft a reply before the request's own transaction begins.

No database connection or lock is held while the model runs. Each tool call is tried in a
transaction that is rolled back, and the request's transaction then runs the same calls for real.
"""

import logging
import re
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from threading import Semaphore
from time import monotonic
from uuid import UUID

import httpx2

from leadout.accounts.tokens import authenticate_token
from leadout.coach.dialogue import ModelDraft, Turn
from leadout.coach.language.requests import Request
from leadout.coach.language_model.client import ChatMessage, Choice, request_completion
from leadout.coach.language_model.prompt import build_prompt
from leadout.coach.language_model.tool_calls import TOOL_DEFINITIONS, parse_tool_call
from leadout.coach.quota import get_message_quota
from leadout.coach.responder import answer_requests
from leadout.coach.rider_data import RiderData
from leadout.coach.schemas import MessageRequest
from leadout.coach.voice.calls import get_call
from leadout.core.context import Context
from leadout.core.services import Services
from leadout.plans.models import ChangeOrigin
from leadout.rides.models import RideSource

MAX_TOOL_CALL_COUNT = 6
NUMBER = re.compile(r"\d+(?:\.\d+)?")

logger = logging.getLogger(__name__)


def draft_reply(
    services: Services, token: str, text: str, call_id: UUID | None = None
) -> ModelDraft | None:
    """Return None where the built-in Coach is to answer."""
    settings = services.settings.language_model
    semaphore = get_semaphore(settings.max_concurrent_replies)
    if settings.url is None or not semaphore.acquire(blocking=False):
        return None
    try:
        messages = prepare_prompt(services, token, text, call_id)
        return run_tool_loop(services, token, messages) if messages else None
    except (TimeoutError, httpx2.HTTPError, ValueError) as error:
        # The error's text can hold the rider's data.
        logger.warning("The language model failed with %s", type(error).__name__)
        return None
    finally:
        semaphore.release()


@cache
def get_semaphore(max_count: int) -> Semaphore:
    return Semaphore(max_count)


@contextmanager
def open_dry_run(services: Services, token: str) -> Iterator[RiderData]:
    context = Context(services)
    with context.session:
        user = authenticate_token(context, token)
        yield RiderData(context, user, hidden_source=RideSource.STRAVA)


def prepare_prompt(
    services: Services, token: str, text: str, call_id: UUID | None
) -> list[ChatMessage] | None:
    with open_dry_run(services, token) as rider:
        call = get_call(rider.context, rider.user, call_id) if call_id else None
        turn = Turn(rider, text, call)
        is_for_built_in_coach = (
            not rider.user.language_model_consent
            or (call and call.ended_at)
            or get_message_quota(rider.context, rider.user).remaining_count == 0
            or turn.chosen_option
            or turn.has_warning_sign
        )
        return None if is_for_built_in_coach else build_prompt(turn)


def run_tool_loop(services: Services, token: str, messages: list[ChatMessage]) -> ModelDraft:
    settings = services.settings.language_model
    deadline = monotonic() + settings.timeout_s
    requests: list[Request] = []
    while True:
        choice = request_completion(settings, messages, TOOL_DEFINITIONS, deadline - monotonic())
        tool_calls = choice.message.tool_calls
        if not tool_calls:
            return ModelDraft(validate_reply(choice, messages), requests)
        if len(requests) + len(tool_calls) > MAX_TOOL_CALL_COUNT:
            raise ValueError(f"The model made more than {MAX_TOOL_CALL_COUNT} tool calls")
        messages.append(ChatMessage(role="assistant", tool_calls=tool_calls))
        for tool_call in tool_calls:
            requests.append(parse_tool_call(tool_call.function))
            with open_dry_run(services, token) as rider:
                result = answer_requests(rider, requests[-1:], ChangeOrigin.COACH).text
            messages.append(ChatMessage(role="tool", tool_call_id=tool_call.id, content=result))


def validate_reply(choice: Choice, messages: list[ChatMessage]) -> str:
    """Raise ValueError for text that is empty or truncated, or has a number not in messages."""
    if choice.finish_reason == "length":
        raise ValueError("The reply was truncated")
    text = MessageRequest(text=choice.message.content or "").text
    known_numbers = set(NUMBER.findall(" ".join(message.content or "" for message in messages)))
    if not known_numbers.issuperset(NUMBER.findall(text)):
        raise ValueError("The reply has a number that no tool returned")
    return text
