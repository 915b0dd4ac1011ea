import os

import pytest

from dev.databases import DEFAULT_DATABASE_URL, add_name_suffix, drop_database, prepare_database
from tests.support.harness import Harness
from tests.support.servers import serve_app


@pytest.fixture(scope="session")
async def database_url():
    """A database of this test run alone, built by the migrations."""
    base_url = os.getenv("DATABASE_URL") or DEFAULT_DATABASE_URL
    url = add_name_suffix(base_url, f"test_{os.getpid()}")
    await drop_database(url)
    await prepare_database(url)
    yield url
    await drop_database(url)


@pytest.fixture
async def empty_database_url(database_url):
    """The address of a database that does not exist yet."""
    url = add_name_suffix(database_url, "empty")
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def shared_harness(database_url):
    harness = Harness(database_url)
    async with harness.app.router.lifespan_context(harness.app):
        yield harness


@pytest.fixture
async def harness(shared_harness):
    await shared_harness.reset_state()
    return shared_harness


@pytest.fixture(scope="session")
async def live_host(shared_harness):
    """A second worker that serves the sockets, while HTTP requests go to the first one."""
    async with serve_app(shared_harness.create_app()) as host:
        yield host


@pytest.fixture
async def player(harness):
    return await harness.create_player()
