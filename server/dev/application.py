"""The application with stand-ins, development routes, and CORS for the browser preview."""

from fastapi import APIRouter, FastAPI, Request
from pydantic import SecretStr
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.trustedhost import TrustedHostMiddleware

from app.auth.schemas import EmailAddress, IdentityProvider
from app.clock import get_system_time
from app.config import Settings
from app.dependencies import AppSettings, Database, Now, get_resources
from app.factory import create_app
from app.schemas import ApiSchema
from dev.demo.logins import DemoLogins, create_demo_logins
from dev.identity_provider import LocalIdentityProvider
from dev.mailbox import Mailbox, ReceivedMail

# Every request of the preview and of the browser tests comes from 127.0.0.1.
_PER_IP_LIMIT = 1_000_000
_LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
# 10.0.2.2 is the host as the Android emulator sees it. The list defeats DNS rebinding.
_ALLOWED_HOSTS = ["localhost", "127.0.0.1", "10.0.2.2"]


class IdentityTokenRequest(ApiSchema):
    provider: IdentityProvider
    email: EmailAddress
    nonce: str


class IdentityTokenResponse(ApiSchema):
    id_token: str


def create_development_settings(database_url: str) -> Settings:
    return Settings(
        database_url=SecretStr(database_url),
        secret_key=SecretStr("development-key-that-production-refuses"),
        code_requests_per_ip_per_hour=_PER_IP_LIMIT,
        code_failures_per_ip_per_hour=_PER_IP_LIMIT,
        join_failures_per_ip_per_hour=_PER_IP_LIMIT,
    )


def _create_router(mailbox: Mailbox, identity_provider: LocalIdentityProvider) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/mailbox")
    async def list_mail(request: Request, to: str | None = None) -> list[ReceivedMail]:
        """Oldest first. Includes the mail of every request that has been answered."""
        await get_resources(request).outbox_dispatcher.send_due_mail()
        return [mail for mail in mailbox.messages if to is None or mail.to == to.strip().lower()]

    @router.post("/identity-token")
    async def issue_identity_token(body: IdentityTokenRequest) -> IdentityTokenResponse:
        id_token = identity_provider.issue_token(body.provider, body.email, body.nonce)
        return IdentityTokenResponse(id_token=id_token)

    @router.get("/test-logins")
    async def get_test_logins(database: Database, settings: AppSettings, now: Now) -> DemoLogins:
        return await create_demo_logins(database, settings, now)

    return router


def create_development_app(settings: Settings) -> FastAPI:
    mailbox = Mailbox(get_system_time)
    identity_provider = LocalIdentityProvider(get_system_time)
    app = create_app(settings, mailbox, identity_provider.create_verifier(), get_system_time)
    app.include_router(_create_router(mailbox, identity_provider))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=_LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(TrustedHostMiddleware, allowed_hosts=_ALLOWED_HOSTS)
    return app
