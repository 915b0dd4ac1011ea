"""Maps a verified identity to an account."""

from datetime import datetime
from hashlib import sha256

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import AccountRecord
from app.accounts.service import get_or_create_account
from app.auth.identity import CLOCK_LEEWAY, VerifiedIdentity
from app.auth.models import SocialIdentity, UsedNonce
from app.database import acquire_named_lock
from app.errors import ApiError, ErrorCode


async def resolve_account(
    database: AsyncSession, identity: VerifiedIdentity, now: datetime
) -> AccountRecord:
    """A new identity is linked to an existing account only by a verified email address."""
    await acquire_named_lock(database, f"identity:{identity.provider}:{identity.subject}")
    await _consume_nonce(database, identity)
    linked_accounts = await database.exec(
        select(AccountRecord)
        .join(SocialIdentity)
        .where(
            SocialIdentity.provider == identity.provider, SocialIdentity.subject == identity.subject
        )
        .with_for_update(of=AccountRecord, key_share=True)
    )
    account = linked_accounts.first()
    if account is None:
        account = await get_or_create_account(database, identity.email, now)
        database.add(
            SocialIdentity(
                provider=identity.provider, subject=identity.subject, account_id=account.id
            )
        )
    return account


async def _consume_nonce(database: AsyncSession, identity: VerifiedIdentity) -> None:
    digest = sha256(f"{identity.provider}:{identity.subject}:{identity.nonce}".encode()).hexdigest()
    result = await database.exec(
        insert(UsedNonce)
        .values(digest=digest, expires_at=identity.expires_at + 2 * CLOCK_LEEWAY)
        .on_conflict_do_nothing()
    )
    if result.rowcount == 0:
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "nonce has already been used")
