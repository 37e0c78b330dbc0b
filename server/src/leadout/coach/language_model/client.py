"""Calls the chat completions endpoint of an OpenAI-compatible server."""

import asyncio
from typing import Any

import httpx2
from pydantic import BaseModel, Field

from leadout.settings.language_model import LanguageModelSettings

MAX_COMPLETION_TOKENS = 400
TEMPERATURE = 0.2


class FunctionCall(BaseModel):
    name: str
    arguments: str


class ToolCall(BaseModel):
    id: str
    type: str = "function"
    function: FunctionCall


class ChatMessage(BaseModel):
    role: str
    content: str | None = None
    tool_calls: list[ToolCall] | None = None
    tool_call_id: str | None = None


class Choice(BaseModel):
    message: ChatMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


def request_completion(
    settings: LanguageModelSettings,
    messages: list[ChatMessage],
    tools: list[dict[str, Any]],
    timeout_s: float,
) -> Choice:
    """Raise TimeoutError, httpx2.HTTPError or pydantic.ValidationError on a failure."""
    body = {
        "model": settings.name,
        "messages": [message.model_dump(exclude_none=True) for message in messages],
        "tools": tools,
        "max_tokens": MAX_COMPLETION_TOKENS,
        "temperature": TEMPERATURE,
    }
    # httpx2 limits each read, not the whole response, so asyncio enforces the deadline.
    content = asyncio.run(asyncio.wait_for(post_completion(settings, body), timeout_s))
    return Completion.model_validate_json(content).choices[0]


async def post_completion(settings: LanguageModelSettings, body: dict[str, Any]) -> bytes:
    key = settings.api_key
    headers = {"Authorization": f"Bearer {key.get_secret_value()}"} if key else {}
    async with httpx2.AsyncClient(base_url=settings.url or "", timeout=None) as client:
        response = await client.post("chat/completions", json=body, headers=headers)
    return response.raise_for_status().content
