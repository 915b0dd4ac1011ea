"""The development server: `python -m dev.serve --port 8000 [--reset] [--demo]`."""

import argparse
import asyncio
import os
import sys

import asyncpg
import uvicorn
from pydantic import ValidationError

from app.clock import get_system_time
from app.config import Settings
from app.database import create_engine, create_session_factory
from app.logs import configure_logging
from dev.application import create_development_app, create_development_settings
from dev.databases import DEFAULT_DATABASE_URL, drop_database, prepare_database
from dev.demo.seed import seed_demo_data


def _parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description="Serve the API with stand-ins, on loopback.")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--demo", action="store_true", help="add the demo teams")
    return parser.parse_args()


async def _set_up_database(settings: Settings, *, reset: bool, demo: bool) -> None:
    database_url = settings.database_url.get_secret_value()
    if reset:
        await drop_database(database_url)
    await prepare_database(database_url)
    if demo:
        engine = create_engine(settings)
        async with create_session_factory(engine).begin() as database:
            await seed_demo_data(database, get_system_time())
        await engine.dispose()


def main() -> None:
    arguments = _parse_arguments()
    try:
        settings = create_development_settings(os.getenv("DATABASE_URL") or DEFAULT_DATABASE_URL)
        asyncio.run(_set_up_database(settings, reset=arguments.reset, demo=arguments.demo))
    except ValidationError as error:
        problem = error.errors()[0]
        sys.exit(f"{str(problem['loc'][0]).upper()} is invalid: {problem['msg']}")
    except (OSError, asyncpg.CannotConnectNowError):
        sys.exit("PostgreSQL is not reachable: start it, or set DATABASE_URL to a running server.")
    except (asyncpg.InvalidAuthorizationSpecificationError, asyncpg.InsufficientPrivilegeError):
        sys.exit("PostgreSQL refused the role: set DATABASE_URL to a role that has CREATEDB.")
    configure_logging(settings.log_level)
    uvicorn.run(
        create_development_app(settings),
        port=arguments.port,
        log_config=None,
        access_log=False,
        # At the default of 5 s, a busy test client can reuse a connection as the server closes it.
        timeout_keep_alive=120,
    )


if __name__ == "__main__":
    main()
