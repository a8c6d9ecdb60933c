from fastapi import APIRouter, WebSocket

from app.modules.auth.dependencies import IdentityDependency
from app.modules.sync.live import serve_live_updates
from app.modules.sync.notifications import ChangeListenerDependency
from app.modules.sync.pull import pull_page
from app.modules.sync.push import push_batch
from app.modules.sync.schemas import PullResponse, PushRequest, PushResponse
from app.shared.context import ContextDependency
from app.shared.schemas import Revision

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def pull_records(
    since: Revision, identity: IdentityDependency, context: ContextDependency
) -> PullResponse:
    """Returns one page of the records whose revision exceeds `since`, oldest first."""
    return await pull_page(context.database, identity, since)


@router.post("/sync")
async def push_records(
    body: PushRequest, identity: IdentityDependency, context: ContextDependency
) -> PushResponse:
    """Stores up to 100 days, 100 recaps and the profile, and returns their stored versions.

    The body limit is 4 MiB. A full batch of maximum-length emoji text fits it with up to 300
    conflictAnswers in total, and any single record fits it.
    """
    return await push_batch(context.database, identity.account_id, body)


@router.websocket("/sync/live")
async def stream_revisions(
    websocket: WebSocket, context: ContextDependency, listener: ChangeListenerDependency
) -> None:
    await serve_live_updates(websocket, context, listener)
