from datetime import datetime

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql
from app.live.events import publish_team_changes
from app.live.schemas import TeamTopic
from app.rankings.schemas import RankingPeriod
from app.rankings.stats import get_window_start, rebuild_player_stats, rebuild_team_stats
from app.teams.locks import lock_player_teams

_BATCH_SIZE = 100

_LOCK_EXPIRED_PLAYERS = text("""
    SELECT account.id
    FROM player_stats
    JOIN account ON account.id = player_stats.user_id
    WHERE period = :period AND oldest_started_at < :window_start
    LIMIT :batch_size
    FOR NO KEY UPDATE OF account SKIP LOCKED
""")


async def rebuild_expired_stats(database: AsyncSession, now: datetime) -> int:
    """Rebuild a batch of players with a match that has left the window. Return their count."""
    result = await execute_sql(
        database,
        _LOCK_EXPIRED_PLAYERS,
        period=RankingPeriod.LAST_30_DAYS,
        window_start=get_window_start(now),
        batch_size=_BATCH_SIZE,
    )
    user_ids = list(result.scalars())
    if user_ids:
        await rebuild_player_stats(database, user_ids, now)
        team_ids = await lock_player_teams(database, *user_ids)
        await rebuild_team_stats(database, team_ids)
        await publish_team_changes(database, dict.fromkeys(team_ids, (TeamTopic.RANKINGS,)))
    return len(user_ids)
