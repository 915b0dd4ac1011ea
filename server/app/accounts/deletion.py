from datetime import datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app.accounts.models import AccountRecord
from app.accounts.service import lock_account
from app.auth.models import EmailCode
from app.config import Settings
from app.database import execute_sql
from app.live.events import publish_session_revocation
from app.mail.models import OutboxMail
from app.rate_limits.service import CounterScope, delete_counter
from app.teams.members import end_membership
from app.teams.models import Membership

# Former teams are included, because the cascade removes announcements and past answers from them.
_LOCK_AFFECTED_TEAMS = text("""
    SELECT id FROM team
    WHERE id = ANY(ARRAY(
        SELECT team_id FROM membership WHERE user_id = :account_id
        UNION
        SELECT team_id FROM feed_entry WHERE author_id = :account_id
        UNION
        SELECT team_id FROM rsvp JOIN team_session ON team_session.id = rsvp.session_id
        WHERE rsvp.user_id = :account_id
    ))
    ORDER BY id
    FOR NO KEY UPDATE
""")


async def delete_account(
    database: AsyncSession, settings: Settings, account_id: UUID, now: datetime
) -> None:
    emails = await database.exec(select(AccountRecord.email).where(AccountRecord.id == account_id))
    email = emails.first()
    await delete_counter(database, settings, CounterScope.JOIN_FAILURES_BY_ACCOUNT, str(account_id))
    if email is not None:
        await delete_counter(database, settings, CounterScope.CODE_REQUESTS_BY_EMAIL, email)
        await database.exec(delete(EmailCode).where(col(EmailCode.email) == email))

    await lock_account(database, account_id)
    await execute_sql(database, _LOCK_AFFECTED_TEAMS, account_id=account_id)
    memberships = await database.exec(select(Membership).where(Membership.user_id == account_id))
    for membership in memberships.all():
        await end_membership(database, membership, now)

    await database.exec(delete(OutboxMail).where(col(OutboxMail.recipient) == email))
    # Foreign keys cascade to sessions, identities, matches, recordings and everything else.
    await database.exec(delete(AccountRecord).where(col(AccountRecord.id) == account_id))
    await publish_session_revocation(database, account_id)
