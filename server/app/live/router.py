import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from app.auth.dependencies import CurrentSession
from app.auth.sessions import validate_session
from app.auth.tokens import (
    LIVE_TICKET_LIFETIME,
    SessionClaims,
    TokenPurpose,
    decode_token,
    encode_token,
)
from app.dependencies import AppSettings, Now, Resources, get_resources
from app.error_handlers import is_database_unavailable
from app.errors import ApiError, UnauthorizedError
from app.live.hub import Signal, Subscription
from app.live.schemas import (
    AuthenticateMessage,
    CloseCode,
    HeartbeatMessage,
    LiveTicket,
    NoticeMessage,
    ReadyMessage,
)
from app.notices.service import list_notices

router = APIRouter(tags=["live"])

AUTHENTICATION_TIMEOUT_SEC = 10
HEARTBEAT_INTERVAL_SEC = 25


@router.post("/live/ticket")
async def create_live_ticket(
    settings: AppSettings, session: CurrentSession, now: Now
) -> LiveTicket:
    """The ticket opens /live within 30 seconds and is valid for nothing else."""
    expires_at = now + LIVE_TICKET_LIFETIME
    return LiveTicket(ticket=encode_token(settings, TokenPurpose.LIVE_TICKET, session, expires_at))


@router.websocket("/live")
async def stream_live_messages(socket: WebSocket) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        await socket.close(await _serve_socket(socket, get_resources(socket)))


async def _serve_socket(socket: WebSocket, resources: Resources) -> CloseCode:
    try:
        ticket = await _receive_ticket(socket)
        if ticket is None:
            return CloseCode.AUTHENTICATION_TIMEOUT
        claims = decode_token(
            resources.settings, TokenPurpose.LIVE_TICKET, ticket, resources.clock()
        )
        await resources.live_hub.wait_until_listening()
        # Subscribing before the session is validated leaves no gap for a missed revocation.
        with resources.live_hub.open_subscription(claims.account_id) as subscription:
            await _forward_until_disconnected(socket, resources, claims, subscription)
    except ApiError:
        return CloseCode.UNAUTHORIZED
    except Exception as error:
        if not is_database_unavailable(error):
            raise
    return CloseCode.SERVICE_RESTART


async def _receive_frame(socket: WebSocket) -> str:
    """Return the next text frame, or an empty string for a binary one."""
    frame = await socket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return frame.get("text") or ""


async def _receive_ticket(socket: WebSocket) -> str | None:
    try:
        frame = await asyncio.wait_for(_receive_frame(socket), AUTHENTICATION_TIMEOUT_SEC)
        return AuthenticateMessage.model_validate_json(frame).ticket
    except TimeoutError:
        return None
    except ValidationError as error:
        raise UnauthorizedError from error


async def _discard_frames(socket: WebSocket) -> None:
    while True:
        await _receive_frame(socket)


async def _forward_until_disconnected(
    socket: WebSocket, resources: Resources, claims: SessionClaims, subscription: Subscription
) -> None:
    replayed_messages = await _send_initial_messages(socket, resources, claims)
    receiver = asyncio.create_task(_discard_frames(socket))
    receiver.add_done_callback(lambda _task: subscription.put_nowait(Signal.EVENTS_LOST))
    try:
        while (item := await _get_next_item(subscription)) is not Signal.EVENTS_LOST:
            if isinstance(item, Signal):
                async with resources.session_factory() as database:
                    await validate_session(database, claims, resources.clock())
            elif item not in replayed_messages and not receiver.done():
                await socket.send_text(item)
    finally:
        receiver.cancel()
        # Raises WebSocketDisconnect if the client has gone.
        with suppress(asyncio.CancelledError):
            await receiver


async def _send_initial_messages(
    socket: WebSocket, resources: Resources, claims: SessionClaims
) -> list[str]:
    """Send `ready` and the pending notices. Return the notices, which may also be queued."""
    now = resources.clock()
    async with resources.session_factory() as database:
        await validate_session(database, claims, now)
        notices = await list_notices(database, claims.account_id, now)
    messages = [NoticeMessage(notice=notice).model_dump_json() for notice in notices]
    for message in (ReadyMessage().model_dump_json(), *messages):
        await socket.send_text(message)
    return messages


async def _get_next_item(subscription: Subscription) -> str | Signal:
    try:
        async with asyncio.timeout(HEARTBEAT_INTERVAL_SEC):
            return await subscription.get()
    except TimeoutError:
        return HeartbeatMessage().model_dump_json()
