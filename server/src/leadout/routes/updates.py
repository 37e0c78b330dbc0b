"""The live-update WebSocket. The client sends {"token": ...}, then receives Update messages."""

from contextlib import aclosing
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError

from leadout.accounts.tokens import InvalidTokenError, fetch_token_user_id
from leadout.core.schemas import ApiModel
from leadout.core.services import Services
from leadout.notifications.updates import subscribe_to_updates
from leadout.routes.http import AppServices, create_router

AUTHENTICATION_TIMEOUT_S = 10

router = create_router("updates")


class AuthenticationMessage(ApiModel):
    token: str


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, services: AppServices) -> None:
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(forward_updates, websocket, services, token)
            await wait_for_disconnect(websocket)
            task_group.cancel_scope.cancel()
    except* (InvalidTokenError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* (RedisError, OperationalError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass  # The client left, so there is nothing to close.


async def receive_token(websocket: WebSocket) -> str:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_S):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationMessage.model_validate_json(message.get("text") or "").token


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue


async def forward_updates(websocket: WebSocket, services: Services, token: str) -> None:
    user_id = await authenticate_socket(websocket, services, token)
    async with aclosing(subscribe_to_updates(services.settings, user_id)) as updates:
        async for payload in updates:
            # Raises once the rider has signed out.
            await authenticate_socket(websocket, services, token)
            await websocket.send_text(payload)


async def authenticate_socket(websocket: WebSocket, services: Services, token: str) -> UUID:
    # Every app reconnects at once after a restart, which must not exceed the connection pool.
    async with websocket.app.state.transaction_semaphore:
        return await run_in_threadpool(fetch_token_user_id, services, token)
