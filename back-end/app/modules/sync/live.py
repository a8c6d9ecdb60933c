"""The live-update WebSocket. It carries revisions and never content."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from app.modules.auth.sessions import authenticate_token, build_unauthorized_error, decode_token
from app.modules.sync.notifications import ChangeListener
from app.modules.sync.schemas import LiveAuthMessage, LiveRevisionMessage
from app.shared.context import AppContext
from app.shared.errors import ApiError

AUTH_TIMEOUT_SECONDS = 10
# RFC 6455 reserves close codes from 4000 for applications. The HTTP status is added to it.
CLOSE_CODE_BASE = 4000


async def serve_live_updates(
    websocket: WebSocket, context: AppContext, listener: ChangeListener
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await send_revisions(websocket, context, listener, await receive_token(websocket))
        except ApiError as error:
            await websocket.close(CLOSE_CODE_BASE + error.status, error.body.code)


async def receive_token(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTH_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return LiveAuthMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise build_unauthorized_error() from error


async def send_revisions(
    websocket: WebSocket, context: AppContext, listener: ChangeListener, token: str
) -> None:
    account_id, _ = decode_token(context.settings.token_secret, token)
    with listener.subscribe(account_id) as wake_event:
        disconnection = asyncio.create_task(wait_for_disconnect(websocket))
        disconnection.add_done_callback(lambda _: wake_event.set())
        try:
            while not disconnection.done():
                wake_event.clear()
                # Authenticating each time ends the socket of a revoked session or deleted account.
                identity = await authenticate_token(context, token)
                message = LiveRevisionMessage(revision=identity.account_revision)
                await websocket.send_text(message.model_dump_json())
                await wake_event.wait()
        finally:
            disconnection.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
