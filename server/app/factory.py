from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware

from app.api import create_router
from app.auth.identity import IdentityVerifier
from app.clock import Clock
from app.config import Settings
from app.database import create_engine, create_session_factory
from app.dependencies import Resources
from app.error_handlers import register_error_handlers
from app.jobs import schedule_jobs
from app.live.hub import LiveHub
from app.mail.mailer import Mailer
from app.mail.outbox import OutboxDispatcher
from app.middleware import BodyBufferMiddleware, RequestLogMiddleware


def create_app(
    settings: Settings, mailer: Mailer, identity_verifier: IdentityVerifier, clock: Clock
) -> FastAPI:
    engine = create_engine(settings)
    session_factory = create_session_factory(engine)
    resources = Resources(
        settings=settings,
        clock=clock,
        session_factory=session_factory,
        identity_verifier=identity_verifier,
        outbox_dispatcher=OutboxDispatcher(session_factory, mailer, clock),
        live_hub=LiveHub(settings.database_url.get_secret_value()),
    )

    @asynccontextmanager
    async def run_background_services(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(engine.dispose)
            await stack.enter_async_context(resources.live_hub.run_listener())
            if settings.run_periodic_jobs:
                await stack.enter_async_context(schedule_jobs(resources))
            yield

    app = FastAPI(lifespan=run_background_services, openapi_url=None, redirect_slashes=False)
    app.state.resources = resources
    app.include_router(create_router())
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=4096, compresslevel=3)
    app.add_middleware(BodyBufferMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
