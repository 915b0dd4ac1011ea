"""Alembic's environment. It reads DATABASE_URL unless the caller provides `database_url`."""

import asyncio
from functools import partial

import asyncpg
from alembic import context
from sqlalchemy import Connection, NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine

from app.config import DatabaseSettings
from app.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=metadata)
    with context.begin_transaction():
        # Concurrent deployments migrate one after the other.
        connection.execute(text("SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))"))
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(asyncpg.connect, database_url),
        poolclass=NullPool,
    )
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(
    migrate_database(
        context.config.attributes.get("database_url")
        or DatabaseSettings().database_url.get_secret_value()
    )
)
