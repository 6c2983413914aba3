"""The /live protocol: the phone sends its token, then receives `{"revision": n}` messages."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import OperationalError

from vanward.auth.sessions import authenticate_session, decode_session_id
from vanward.businesses.models import Business
from vanward.context import AppContext
from vanward.errors import UnauthorizedError, UnavailableError
from vanward.sync.live import RevisionBroadcaster
from vanward.web.routing import open_session

TOKEN_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


async def serve_live_connection(websocket: WebSocket, context: AppContext) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            # The token is a message rather than a query parameter, which proxies would log.
            message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
            if message["type"] == "websocket.receive":
                session_id = decode_session_id(context, message.get("text") or "")
                await send_until_disconnected(websocket, context, session_id)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (TimeoutError, UnavailableError, OperationalError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def send_until_disconnected(
    websocket: WebSocket, context: AppContext, session_id: str
) -> None:
    sender = asyncio.create_task(send_revisions(websocket, context, session_id))
    receiver = asyncio.create_task(wait_for_disconnect(websocket))
    try:
        await next(asyncio.as_completed([sender, receiver]))
    finally:
        sender.cancel()
        receiver.cancel()


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_revisions(websocket: WebSocket, context: AppContext, session_id: str) -> None:
    async def read_business() -> Business:
        async with open_session(websocket) as session:
            return await run_in_threadpool(authenticate_session, session, context, session_id)

    broadcaster: RevisionBroadcaster = websocket.app.state.broadcaster
    with broadcaster.subscribe((await read_business()).id) as queue:
        # The first revision is read after subscribing, so that no commit falls in between.
        revision: int | None = None
        while True:
            if revision is None:
                revision = (await asyncio.shield(read_business())).revision
            await websocket.send_json({"revision": revision})
            revision = await queue.get()
