from fastapi import APIRouter, Response

from app.auth import email_codes, sessions, social
from app.auth.dependencies import CurrentSession, Verifier
from app.auth.schemas import (
    AuthProviders,
    EmailCodeRequest,
    EmailCodeVerification,
    SignInResult,
    SocialSignIn,
)
from app.dependencies import AppSettings, ClientAddress, Database, Now
from app.errors import ErrorCode, describe_errors

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/providers")
async def list_auth_providers(verifier: Verifier) -> AuthProviders:
    return AuthProviders(providers=verifier.providers)


@router.post(
    "/email/request",
    status_code=202,
    response_class=Response,
    responses=describe_errors(ErrorCode.RATE_LIMITED),
)
async def request_email_code(
    database: Database,
    settings: AppSettings,
    client_address: ClientAddress,
    now: Now,
    body: EmailCodeRequest,
) -> None:
    """Mails a code that replaces any earlier one. Known and unknown addresses behave alike."""
    await email_codes.send_code(database, settings, body.email, client_address, now)


@router.post(
    "/email/verify", responses=describe_errors(ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED)
)
async def verify_email_code(
    database: Database,
    settings: AppSettings,
    client_address: ClientAddress,
    now: Now,
    body: EmailCodeVerification,
) -> SignInResult:
    """A code is single-use, lasts 10 minutes and allows 5 attempts."""
    account = await email_codes.redeem_code(database, settings, body, client_address, now)
    return await sessions.start_session(database, settings, account, now)


@router.post(
    "/social",
    responses=describe_errors(
        ErrorCode.INVALID_IDENTITY_TOKEN,
        ErrorCode.PROVIDER_NOT_CONFIGURED,
        ErrorCode.SERVICE_UNAVAILABLE,
    ),
)
async def verify_identity_token(
    database: Database, settings: AppSettings, verifier: Verifier, now: Now, body: SocialSignIn
) -> SignInResult:
    """Exchanges an OpenID Connect ID token for a session."""
    identity = await verifier.verify_token(body.provider, body.id_token, body.nonce, now)
    account = await social.resolve_account(database, identity, now)
    return await sessions.start_session(database, settings, account, now)


@router.post("/sign-out", status_code=204)
async def sign_out(database: Database, session: CurrentSession) -> None:
    await sessions.revoke_session(database, session)
