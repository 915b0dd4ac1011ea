"""Receives NOTIFY events on one connection per process and routes them to its sockets."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from enum import Enum, auto
from uuid import UUID

import asyncpg
import structlog

from app.database import CONNECT_TIMEOUT_SEC
from app.live.events import CHANNEL, Envelope

logger = structlog.get_logger()

MAX_QUEUED_MESSAGES = 256
_RECONNECT_DELAY_SEC = 1
_PROBE_INTERVAL_SEC = 15


class Signal(Enum):
    VALIDATE_SESSION = auto()
    # Events were lost. The socket closes, so that its client reconnects and refetches.
    EVENTS_LOST = auto()


Subscription = asyncio.Queue[str | Signal]


class LiveHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: dict[UUID, set[Subscription]] = {}
        self._is_listening = asyncio.Event()

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def wait_until_listening(self) -> None:
        await asyncio.wait_for(self._is_listening.wait(), CONNECT_TIMEOUT_SEC)

    @contextmanager
    def open_subscription(self, account_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        if not self._is_listening.is_set():
            subscription.put_nowait(Signal.EVENTS_LOST)
        self._subscriptions.setdefault(account_id, set()).add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[account_id].remove(subscription)
            if not self._subscriptions[account_id]:
                del self._subscriptions[account_id]

    async def _maintain_connection(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            # The listener must outlive any failure, whichever class the driver raises for it.
            except Exception as error:
                logger.warning("live_listener_failed", error_type=type(error).__name__)
            self._is_listening.clear()
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.put_nowait(Signal.EVENTS_LOST)
            await asyncio.sleep(_RECONNECT_DELAY_SEC)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SEC,
            server_settings={"application_name": "mezzala-live"},
        )
        try:
            is_disconnected = asyncio.Event()
            connection.add_termination_listener(lambda _connection: is_disconnected.set())
            await connection.add_listener(CHANNEL, self._route_event)
            self._is_listening.set()
            while not is_disconnected.is_set():
                try:
                    await asyncio.wait_for(is_disconnected.wait(), _PROBE_INTERVAL_SEC)
                except TimeoutError:
                    # Detects a connection that was dropped without a TCP reset.
                    await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SEC)
        finally:
            connection.terminate()

    def _route_event(self, _connection: object, _pid: int, _channel: str, payload: str) -> None:
        envelope = Envelope.model_validate_json(payload)
        item = Signal.VALIDATE_SESSION if envelope.message is None else envelope.message
        for account_id in envelope.recipient_ids:
            for subscription in self._subscriptions.get(account_id, ()):
                if subscription.qsize() < MAX_QUEUED_MESSAGES - 1:
                    subscription.put_nowait(item)
                elif subscription.qsize() < MAX_QUEUED_MESSAGES:
                    subscription.put_nowait(Signal.EVENTS_LOST)
