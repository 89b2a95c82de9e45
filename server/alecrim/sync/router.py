import asyncio
from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Query, Response, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from redis import RedisError

from alecrim.auth.dependencies import Nutritionist, authenticate_token
from alecrim.errors import UnauthorizedError
from alecrim.responses import create_json_response
from alecrim.schemas import ApiModel
from alecrim.services import AppServices
from alecrim.sync.feed import read_change_page
from alecrim.sync.notifications import subscribe_to_changes
from alecrim.sync.schemas import ChangePage

router = APIRouter(prefix="/sync", tags=["sync"])

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAXIMUM_CURSOR = 2**53


class LiveAuthentication(ApiModel):
    access_token: str


@router.get("/changes", response_model=ChangePage)
def get_changes(
    user: Nutritionist,
    services: AppServices,
    cursor: Annotated[int, Query(ge=0, le=MAXIMUM_CURSOR)] = 0,
) -> Response:
    with services.database.begin_read() as session:
        return create_json_response(read_change_page(session, user.user_id, cursor))


async def forward_changes(websocket: WebSocket, redis_url: str, user_id: str) -> None:
    with suppress(WebSocketDisconnect):
        try:
            async for _ in subscribe_to_changes(redis_url, user_id):
                await websocket.send_json({"type": "changed"})
        except RedisError:
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, services: AppServices) -> None:
    """Expect `{accessToken}` as the first message, then send `{type: "changed"}` per change."""
    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            return
        authentication = LiveAuthentication.model_validate_json(message.get("text") or "")
        user = authenticate_token(services, authentication.access_token)
    except (TimeoutError, ValidationError, UnauthorizedError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
        return

    redis_url = services.settings.redis_url
    forwarding = asyncio.create_task(forward_changes(websocket, redis_url, user.user_id))
    try:
        # The client sends nothing more, so the next event ends the connection.
        await websocket.receive()
    finally:
        forwarding.cancel()
