"""The live-update WebSocket."""

import asyncio
from contextlib import suppress
from typing import Literal

from fastapi import APIRouter, HTTPException, WebSocket, WebSocketDisconnect
from pydantic import RootModel, ValidationError

from dayleaf.auth.sessions import Authentication, authenticate_token
from dayleaf.context import AppContext
from dayleaf.dependencies import Context
from dayleaf.error_handlers import is_transient_failure
from dayleaf.errors import ApiError
from dayleaf.events.hub import CloseCode, EventHub, Subscription
from dayleaf.events.schemas import ServerEvent
from dayleaf.schemas import RequestModel, ResponseModel

HANDSHAKE_TIMEOUT_SECONDS = 10

router = APIRouter(prefix="/v1", tags=["events"])


class AuthenticationMessage(RequestModel):
    session_token: str


class SubscribedMessage(ResponseModel):
    type: Literal["subscribed"] = "subscribed"


class ServerMessage(RootModel[SubscribedMessage | ServerEvent]):
    """A text frame sent by the server."""


@router.get("/events", response_model=ServerMessage)
async def describe_events() -> None:
    """A WebSocket. The client sends `{"session_token": ...}`, then receives these messages.

    OpenAPI cannot describe a WebSocket, so this operation carries its message types.
    """
    raise HTTPException(426, "this path requires a WebSocket", headers={"Upgrade": "websocket"})


@router.websocket("/events")
async def stream_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_subscription(websocket, context, websocket.app.state.event_hub)
        except (ApiError, ValidationError):
            await websocket.close(CloseCode.UNAUTHENTICATED)
        except Exception as error:
            if not is_transient_failure(error):
                raise
            await websocket.close(CloseCode.TRY_AGAIN_LATER)


async def serve_subscription(websocket: WebSocket, context: AppContext, hub: EventHub) -> None:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        frame = await websocket.receive()
        if frame["type"] == "websocket.disconnect":
            return
        token = AuthenticationMessage.model_validate_json(frame.get("text") or "").session_token
        authentication = await authenticate_socket(context, token)
        await hub.is_listening.wait()

    with hub.subscribe(authentication.user.id, authentication.session_id) as subscription:
        # A sign-out before the subscription existed sent its event to nobody.
        await authenticate_socket(context, token)
        await websocket.send_text(SubscribedMessage().model_dump_json())
        send_task = asyncio.create_task(send_messages(websocket, subscription))
        try:
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            send_task.cancel()


async def authenticate_socket(context: AppContext, token: str) -> Authentication:
    async with context.session_factory() as database:
        current_time = context.services.clock.get_current_time()
        return await authenticate_token(database, context.settings, token, current_time)


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(message := await subscription.messages.get(), str):
            await websocket.send_text(message)
        await websocket.close(message)
