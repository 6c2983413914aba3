from typing import Annotated

from fastapi import Query, WebSocket

from vanward.auth.dependencies import CurrentBusiness
from vanward.schemas import Id
from vanward.sync.schemas import SyncResponse
from vanward.sync.snapshot import read_changes
from vanward.sync.websocket import serve_live_connection
from vanward.web.dependencies import Context, DatabaseSession
from vanward.web.routing import create_router

router = create_router("sync")


@router.get("/sync")
def get_changes(
    business: CurrentBusiness,
    session: DatabaseSession,
    context: Context,
    since: Annotated[int, Query(ge=0)] = 0,
    epoch: Id | None = None,
) -> SyncResponse:
    """Return the changes after revision `since`, or a full copy if that cursor is unknown."""
    return read_changes(session, context, business, since, epoch)


@router.websocket("/live")
async def watch_revisions(websocket: WebSocket, context: Context) -> None:
    await serve_live_connection(websocket, context)
