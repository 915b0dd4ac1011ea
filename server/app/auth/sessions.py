"""Revocable sessions. A token is a signed reference to a row, and the row decides its validity."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import text
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import AccountRecord
from app.accounts.service import convert_account
from app.auth.models import AuthSession
from app.auth.schemas import SignInResult
from app.config import Settings
from app.crypto import compute_digest
from app.database import execute_sql
from app.errors import AccountDeletedError, UnauthorizedError
from app.live.events import publish_session_revocation

SESSION_IDLE_LIFETIME = timedelta(days=90)
_RENEWAL_INTERVAL = timedelta(days=1)
_ALGORITHM = "HS256"

_SELECT_EXPIRY = text("SELECT expires_at FROM auth_session WHERE id = :session_id")


@dataclass(frozen=True)
class SessionClaims:
    session_id: UUID
    account_id: UUID


def _derive_signing_key(settings: Settings) -> str:
    return compute_digest(settings, "session_token", "signing_key")


async def start_session(
    database: AsyncSession, settings: Settings, account: AccountRecord, now: datetime
) -> SignInResult:
    session = AuthSession(id=uuid4(), account_id=account.id, expires_at=now + SESSION_IDLE_LIFETIME)
    database.add(session)
    await database.flush()
    claims = {"sub": str(account.id), "sid": str(session.id)}
    token = jwt.encode(claims, _derive_signing_key(settings), _ALGORITHM)
    return SignInResult(token=token, account=convert_account(account))


def decode_token(settings: Settings, token: str) -> SessionClaims:
    try:
        claims = jwt.decode(token, _derive_signing_key(settings), [_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return SessionClaims(session_id=UUID(claims["sid"]), account_id=UUID(claims["sub"]))


async def validate_session(database: AsyncSession, claims: SessionClaims, now: datetime) -> None:
    """Raise unless the session is active. Must be the first statement of its transaction."""
    result = await execute_sql(database, _SELECT_EXPIRY, session_id=claims.session_id)
    expires_at = result.scalar()
    if expires_at is None and await database.get(AccountRecord, claims.account_id) is None:
        raise AccountDeletedError
    if expires_at is None or expires_at <= now:
        raise UnauthorizedError
    if now + SESSION_IDLE_LIFETIME - expires_at >= _RENEWAL_INTERVAL:
        await database.exec(
            update(AuthSession)
            .where(col(AuthSession.id) == claims.session_id)
            .values(expires_at=now + SESSION_IDLE_LIFETIME)
        )
        # Release the session's row before the request locks the account.
        await database.commit()


async def revoke_session(database: AsyncSession, claims: SessionClaims) -> None:
    await database.exec(delete(AuthSession).where(col(AuthSession.id) == claims.session_id))
    await publish_session_revocation(database, claims.account_id)
