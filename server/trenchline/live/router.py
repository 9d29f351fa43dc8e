import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from trenchline.authentication import AccessClaims, verify_access_token
from trenchline.clock import get_current_time
from trenchline.errors import UnauthenticatedError
from trenchline.live.hub import Hub, Subscriber
from trenchline.live.schemas import AuthenticateMessage, ConnectionMessage
from trenchline.settings import get_settings

AUTHENTICATION_TIMEOUT_SECONDS = 10
# React Native does not expose ping frames, so the app needs a message to detect a dead socket.
HEARTBEAT_INTERVAL_SECONDS = 25

CLOSE_CODE_UNAUTHENTICATED = 4401
CLOSE_CODE_MEMBERSHIP_REMOVED = 4403


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[dict[str, Hub]]:
    hub = Hub(get_settings().redis_url)
    hub_task = asyncio.create_task(hub.run())
    yield {"hub": hub}
    hub_task.cancel()
    await asyncio.wait([hub_task])


router = APIRouter(lifespan=run_hub)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    """The token arrives in the first message, because proxies write URLs to their logs."""
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        claims = await _authenticate_socket(websocket)
        if claims is None:
            await websocket.close(CLOSE_CODE_UNAUTHENTICATED)
            return

        hub: Hub = websocket.state.hub
        with hub.subscribe(claims.user_id) as subscriber:
            sender = asyncio.create_task(_send_until_closed(websocket, subscriber, claims))
            try:
                while (await websocket.receive())["type"] != "websocket.disconnect":
                    pass
            finally:
                sender.cancel()


async def _authenticate_socket(websocket: WebSocket) -> AccessClaims | None:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            event = await websocket.receive()
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        message = AuthenticateMessage.model_validate_json(event.get("text") or "")
        return verify_access_token(message.access_token)
    except (TimeoutError, ValidationError, UnauthenticatedError):
        return None


async def _send_until_closed(
    websocket: WebSocket, subscriber: Subscriber, claims: AccessClaims
) -> None:
    with suppress(WebSocketDisconnect):
        try:
            async with asyncio.timeout((claims.expires_at - get_current_time()).total_seconds()):
                await _send_until_removed(websocket, subscriber)
        except TimeoutError:
            await websocket.close(CLOSE_CODE_UNAUTHENTICATED)
        else:
            await websocket.close(CLOSE_CODE_MEMBERSHIP_REMOVED)


async def _send_until_removed(websocket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        try:
            message = await asyncio.wait_for(subscriber.messages.get(), HEARTBEAT_INTERVAL_SECONDS)
        except TimeoutError:
            message = ConnectionMessage(type="heartbeat")
        await websocket.send_text(message.model_dump_json())
        if message.type == "projectRemoved":
            return
