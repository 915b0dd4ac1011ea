"""Revocable sessions. A token is a signed reference to a row, and the row decides its validity."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import text
from sqlmodel import col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import AccountRecord
from app.accounts.service import convert_account
from app.auth.models import AuthSession
from app.auth.schemas import SignInResult
from app.auth.tokens import SessionClaims, TokenPurpose, encode_token
from app.config import Settings
from app.database import execute_sql
from app.errors import AccountDeletedError, UnauthorizedError
from app.live.events import publish_session_revocation

SESSION_IDLE_LIFETIME = timedelta(days=90)
_RENEWAL_INTERVAL = timedelta(days=1)

_SELECT_EXPIRY = text("SELECT expires_at FROM auth_session WHERE id = :session_id")


async def start_session(
    database: AsyncSession, settings: Settings, account: AccountRecord, now: datetime
) -> SignInResult:
    session = AuthSession(id=uuid4(), account_id=account.id, expires_at=now + SESSION_IDLE_LIFETIME)
    database.add(session)
    await database.flush()
    token = encode_token(settings, TokenPurpose.BEARER, SessionClaims(session.id, account.id))
    return SignInResult(token=token, account=convert_account(account))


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
