"""A stand-in for an OpenAI-compatible server. It follows a script, and understands nothing."""

import json
from collections.abc import Callable

from fastapi import FastAPI

Message = dict[str, object]
Script = Callable[[list[Message]], Message]


def build_text_message(text: object) -> Message:
    return {"role": "assistant", "content": text}


def build_tool_message(name: str, **arguments: object) -> Message:
    function = {"name": name, "arguments": json.dumps(arguments)}
    tool_call = {"id": "call_1", "type": "function", "function": function}
    return {"role": "assistant", "content": None, "tool_calls": [tool_call]}


def search_then_quote(messages: list[Message]) -> Message:
    last = messages[-1]
    if last["role"] == "tool":
        return build_text_message(f"Stand-in model: {last['content']}")
    return build_tool_message("search_knowledge", question=last["content"])


def create_language_model_app(script: Script = search_then_quote) -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.post("/chat/completions")
    def create_completion(body: dict) -> dict:
        message = script(body["messages"])
        finish_reason = "tool_calls" if "tool_calls" in message else "stop"
        return {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}

    return app
