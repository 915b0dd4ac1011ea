"""Loopback servers and the means to wait for them."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

TIMEOUT_SEC = 30


async def wait_until(check_condition):
    async with asyncio.timeout(TIMEOUT_SEC):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(0.01)


def reserve_port():
    """A bound loopback socket. Until it listens, connections to its port are refused."""
    reservation = socket.socket()
    reservation.bind(("127.0.0.1", 0))
    return reservation


@asynccontextmanager
async def serve_app(app):
    """Run `app` under uvicorn on a free loopback port, and yield host:port."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_config=None, access_log=False))
    task = asyncio.create_task(server.serve())

    async def check_started():
        return server.started

    try:
        await wait_until(check_started)
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


async def wait_for_blocked_transactions(harness, expected_count):
    async def check_blocked():
        rows = await harness.fetch_rows(
            "SELECT FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        return len(rows) >= expected_count

    await wait_until(check_blocked)
