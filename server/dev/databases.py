"""Creates, migrates and drops the databases of development and tests."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from app.database import CONNECT_TIMEOUT_SEC

DEFAULT_DATABASE_URL = "postgresql://mezzala:mezzala@127.0.0.1:5432/mezzala_dev"

_PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def add_name_suffix(database_url: str, suffix: str) -> str:
    parts = urlsplit(database_url)
    return parts._replace(path=f"{parts.path}_{suffix}").geturl()


def _get_database_name(database_url: str) -> str:
    return unquote(urlsplit(database_url).path.removeprefix("/"))


def _quote_database_name(database_url: str) -> str:
    return '"' + _get_database_name(database_url).replace('"', '""') + '"'


@asynccontextmanager
async def _connect_to_server(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    connection = await asyncpg.connect(
        database_url, database="postgres", timeout=CONNECT_TIMEOUT_SEC
    )
    try:
        yield connection
    finally:
        await connection.close()


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=_PYPROJECT_PATH, attributes={"database_url": database_url})


async def drop_database(database_url: str) -> None:
    async with _connect_to_server(database_url) as connection:
        # WITH (FORCE) fails for an ordinary role while autovacuum is working in the database.
        await connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = $1 AND usename = current_user AND backend_type = 'client backend'",
            _get_database_name(database_url),
        )
        await connection.execute(f"DROP DATABASE IF EXISTS {_quote_database_name(database_url)}")


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    try:
        connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SEC)
        await connection.close()
    except asyncpg.InvalidCatalogNameError:
        async with _connect_to_server(database_url) as connection:
            await connection.execute(
                f"CREATE DATABASE {_quote_database_name(database_url)}"
                " ENCODING 'UTF8' TEMPLATE template0"
            )
    # Alembic's environment runs an event loop of its own.
    await asyncio.to_thread(command.upgrade, create_alembic_config(database_url), "head")
