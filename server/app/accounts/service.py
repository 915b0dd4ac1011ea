from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import text
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import AccountRecord
from app.accounts.schemas import Account, AccountProfile
from app.database import execute_sql
from app.errors import AccountDeletedError
from app.live.events import publish_team_changes
from app.live.schemas import TeamTopic
from app.teams.locks import lock_player_teams

# This lock mode does not block the foreign-key checks of teammates' writes.
_LOCK_ACCOUNT = text(
    "SELECT email, display_name FROM account WHERE id = :account_id FOR NO KEY UPDATE"
)


class LockedAccount(NamedTuple):
    email: str | None
    display_name: str | None


def convert_account(account: AccountRecord) -> Account:
    profile = None if account.display_name is None else AccountProfile.model_validate(account)
    return Account(id=account.id, email=account.email, profile=profile)


async def get_account(database: AsyncSession, account_id: UUID) -> Account:
    account = await database.get(AccountRecord, account_id)
    if account is None:
        raise AccountDeletedError
    return convert_account(account)


async def lock_account(database: AsyncSession, account_id: UUID) -> LockedAccount:
    account = (await execute_sql(database, _LOCK_ACCOUNT, account_id=account_id)).first()
    if account is None:
        raise AccountDeletedError
    return LockedAccount(*account)


async def get_or_create_account(
    database: AsyncSession, email: str | None, now: datetime
) -> AccountRecord:
    """Return the locked account of `email`. A null `email` always creates an account."""
    result = await database.exec(
        insert(AccountRecord)
        .values(id=uuid4(), email=email, created_at=now)
        .on_conflict_do_update(
            index_elements=["email"], set_={"created_at": AccountRecord.created_at}
        )
        .returning(AccountRecord)
    )
    account: AccountRecord = result.scalar_one()
    return account


async def update_profile(
    database: AsyncSession, account_id: UUID, profile: AccountProfile
) -> Account:
    account = await lock_account(database, account_id)
    if account.display_name != profile.display_name:
        team_ids = await lock_player_teams(database, account_id)
        await publish_team_changes(database, dict.fromkeys(team_ids, tuple(TeamTopic)))
    await database.exec(
        update(AccountRecord)
        .where(col(AccountRecord.id) == account_id)
        .values(display_name=profile.display_name, gender=profile.gender)
    )
    return Account(id=account_id, email=account.email, profile=profile)
