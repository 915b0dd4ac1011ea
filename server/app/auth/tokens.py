"""Signed references to a session: the bearer token, and the ticket that opens /live."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

import jwt

from app.config import Settings
from app.crypto import compute_digest
from app.errors import UnauthorizedError

LIVE_TICKET_LIFETIME = timedelta(seconds=30)
_ALGORITHM = "HS256"


class TokenPurpose(StrEnum):
    """Each purpose has its own signing key, so one kind of token never passes as the other."""

    BEARER = "bearer"
    LIVE_TICKET = "live_ticket"


@dataclass(frozen=True)
class SessionClaims:
    session_id: UUID
    account_id: UUID


def encode_token(
    settings: Settings,
    purpose: TokenPurpose,
    claims: SessionClaims,
    expires_at: datetime | None = None,
) -> str:
    """Without `expires_at`, the token is valid for as long as its session."""
    payload: dict[str, object] = {"sub": str(claims.account_id), "sid": str(claims.session_id)}
    if expires_at is not None:
        payload["exp"] = expires_at
    return jwt.encode(payload, _derive_signing_key(settings, purpose), _ALGORITHM)


def decode_token(
    settings: Settings, purpose: TokenPurpose, token: str, now: datetime
) -> SessionClaims:
    key = _derive_signing_key(settings, purpose)
    try:
        # PyJWT would compare `exp` with the system time instead of `now`.
        payload = jwt.decode(token, key, [_ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    if "exp" in payload and payload["exp"] <= now.timestamp():
        raise UnauthorizedError
    return SessionClaims(session_id=UUID(payload["sid"]), account_id=UUID(payload["sub"]))


def _derive_signing_key(settings: Settings, purpose: TokenPurpose) -> str:
    return compute_digest(settings, "signing_key", purpose)
