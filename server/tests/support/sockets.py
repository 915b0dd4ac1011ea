import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.support.payloads import create_id
from tests.support.servers import TIMEOUT_SEC


class LiveSocket:
    def __init__(self, connection, client=None):
        self.connection = connection
        self._client = client

    async def send_ticket(self, ticket):
        await self.connection.send(json.dumps({"type": "authenticate", "ticket": ticket}))

    async def receive_message(self):
        return json.loads(await asyncio.wait_for(self.connection.recv(), TIMEOUT_SEC))

    async def receive_close_code(self):
        with pytest.raises(ConnectionClosed) as closure:
            await self.receive_message()
        return closure.value.rcvd.code

    async def drain_messages(self):
        """Return every message of the requests so far.

        Events arrive in commit order, so the event of one more write marks the end.
        """
        await self._client.delete_match({"id": create_id()})
        revision = (await self._client.get("/matches/changes"))["revision"]
        marker = {"type": "matchesChanged", "revision": revision}
        messages = []
        while (message := await self.receive_message()) != marker:
            messages.append(message)
        return messages


async def create_ticket(client):
    return (await client.call("POST", "/live/ticket"))["ticket"]


@asynccontextmanager
async def open_unauthenticated_socket(host, client=None):
    async with connect(f"ws://{host}/live", proxy=None) as connection:
        yield LiveSocket(connection, client)


@asynccontextmanager
async def open_socket(host, client):
    async with open_unauthenticated_socket(host, client) as socket:
        await socket.send_ticket(await create_ticket(client))
        assert await socket.receive_message() == {"type": "ready"}
        yield socket
