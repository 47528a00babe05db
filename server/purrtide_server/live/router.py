import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from purrtide_server.database.engine import OUTAGE_ERRORS, EngineDependency
from purrtide_server.devices.authentication import load_caller
from purrtide_server.devices.tokens import TokenClaims, decode_token
from purrtide_server.errors import ApiError, ErrorCode
from purrtide_server.live.listener import NotificationListener
from purrtide_server.live.schemas import LiveClientMessage, LiveServerMessage, ServerMessageType
from purrtide_server.settings import Settings, SettingsDependency

router = APIRouter()

CLOSE_CODE_OFFSET = 4000  # An error closes the socket with this offset plus its HTTP status.


async def receive_claims(socket: WebSocket, settings: Settings) -> TokenClaims:
    try:
        event = await asyncio.wait_for(socket.receive(), settings.socket_authentication_seconds)
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        message = LiveClientMessage.model_validate_json(event.get("text") or "")
    except (TimeoutError, ValidationError):
        raise ApiError(ErrorCode.UNAUTHORIZED, "Expected an authenticate message.") from None
    return decode_token(message.token, settings)


async def check_not_revoked(engine: AsyncEngine, claims: TokenClaims) -> None:
    async with AsyncSession(engine) as session, session.begin():
        await load_caller(session, claims)


async def send_message(socket: WebSocket, message_type: ServerMessageType) -> None:
    await socket.send_text(LiveServerMessage(type=message_type).model_dump_json())


async def relay_changes(socket: WebSocket, engine: AsyncEngine, settings: Settings) -> None:
    claims = await receive_claims(socket, settings)
    listener: NotificationListener = socket.app.state.listener
    # Subscribing before the check leaves no gap in which a revocation could be missed.
    with listener.subscribe(claims.group_id, claims.device_id) as subscription:
        await check_not_revoked(engine, claims)
        await send_message(socket, "ready")
        disconnection = asyncio.create_task(wait_for_disconnection(socket))
        disconnection.add_done_callback(lambda _: subscription.wake())
        try:
            while True:
                topics = await subscription.take_topics(settings.socket_heartbeat_seconds)
                if disconnection.done():
                    return
                if "devicesChanged" in topics:
                    await check_not_revoked(engine, claims)
                for topic in topics:
                    await send_message(socket, topic)
                if not topics:
                    await send_message(socket, "heartbeat")
        finally:
            disconnection.cancel()


async def wait_for_disconnection(socket: WebSocket) -> None:
    """Discards further client messages until the socket closes."""
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass


@router.websocket("/live")
async def stream_changes(
    socket: WebSocket, engine: EngineDependency, settings: SettingsDependency
) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await relay_changes(socket, engine, settings)
        except ApiError as error:
            await socket.close(CLOSE_CODE_OFFSET + error.status_code, error.code)
        except OUTAGE_ERRORS:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER, ErrorCode.DATABASE_UNAVAILABLE)
