from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql

_LOCK_PLAYER_TEAMS = text("""
    SELECT id FROM team
    WHERE id = ANY(ARRAY(SELECT team_id FROM membership WHERE user_id = ANY(:user_ids)))
    ORDER BY id
    FOR NO KEY UPDATE
""")


async def lock_player_teams(database: AsyncSession, *user_ids: UUID) -> list[UUID]:
    """The caller holds the players' account locks, so they cannot join another team meanwhile."""
    result = await execute_sql(database, _LOCK_PLAYER_TEAMS, user_ids=list(user_ids))
    return list(result.scalars())
