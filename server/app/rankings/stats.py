"""Maintains the aggregates that rankings are read from."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import execute_sql
from app.rankings.schemas import RankingPeriod
from app.schemas import MIN_INSTANT

MIN_RANKED_MATCH_COUNT = 3
MIN_RANKED_MEMBER_COUNT = 2
_WINDOW_LENGTH = timedelta(days=30)

_ADD_MATCHES = """
    INSERT INTO player_stats AS stats (
        user_id, period, match_count, score_sum, outdoor_match_count, top_speed_kmh,
        oldest_started_at
    )
    SELECT
        owner_id, period, count(*), sum(energy_score), count(*) FILTER (WHERE NOT indoor),
        max(top_speed_kmh) FILTER (WHERE NOT indoor), min(started_at)
    FROM match
    JOIN unnest(CAST(:periods AS text[]), CAST(:period_starts AS timestamptz[]))
        AS periods (period, period_start) ON started_at >= period_start
    WHERE is_ranked AND {match_condition}
    GROUP BY owner_id, period
    ON CONFLICT (user_id, period) DO UPDATE SET
        match_count = stats.match_count + excluded.match_count,
        score_sum = stats.score_sum + excluded.score_sum,
        outdoor_match_count = stats.outdoor_match_count + excluded.outdoor_match_count,
        top_speed_kmh = greatest(stats.top_speed_kmh, excluded.top_speed_kmh),
        oldest_started_at = least(stats.oldest_started_at, excluded.oldest_started_at)
"""
_ADD_ONE_MATCH = text(
    _ADD_MATCHES.format(match_condition="owner_id = :owner_id AND id = :match_id")
)
_ADD_ALL_MATCHES = text(_ADD_MATCHES.format(match_condition="owner_id = ANY(:user_ids)"))
_DELETE_PLAYER_STATS = text("DELETE FROM player_stats WHERE user_id = ANY(:user_ids)")

# The inner round() removes the error of the divisions, so that an exact half rounds up.
_REBUILD_TEAM_STATS = text("""
    INSERT INTO team_stats (team_id, period, score, player_count)
    SELECT
        team_id,
        periods.period,
        (
            SELECT round(round(avg(score_sum::numeric / match_count), 12), 1)
            FROM player_stats
            WHERE user_id = ANY(member_ids)
                AND period = periods.period
                AND match_count >= :min_match_count
            HAVING count(*) >= :min_member_count
        ),
        cardinality(member_ids)
    FROM (
        SELECT team_id, array_agg(user_id) AS member_ids
        FROM membership
        WHERE team_id = ANY(:team_ids)
        GROUP BY team_id
    ) AS team
    CROSS JOIN unnest(CAST(:periods AS text[])) AS periods (period)
    ON CONFLICT (team_id, period) DO UPDATE
    SET score = excluded.score, player_count = excluded.player_count
""")


def get_window_start(now: datetime) -> datetime:
    """UTC midnight 30 days ago."""
    return datetime.combine(now.astimezone(UTC).date() - _WINDOW_LENGTH, time.min, UTC)


def _build_period_parameters(now: datetime) -> dict[str, object]:
    return {
        "periods": [RankingPeriod.LAST_30_DAYS, RankingPeriod.ALL_TIME],
        "period_starts": [get_window_start(now), MIN_INSTANT],
    }


async def add_match_to_player_stats(
    database: AsyncSession, owner_id: UUID, match_id: UUID, now: datetime
) -> None:
    """Count a newly ranked match, without reading the player's other matches."""
    periods = _build_period_parameters(now)
    await execute_sql(database, _ADD_ONE_MATCH, owner_id=owner_id, match_id=match_id, **periods)


async def rebuild_player_stats(database: AsyncSession, user_ids: list[UUID], now: datetime) -> None:
    periods = _build_period_parameters(now)
    await execute_sql(database, _DELETE_PLAYER_STATS, user_ids=user_ids)
    await execute_sql(database, _ADD_ALL_MATCHES, user_ids=user_ids, **periods)


async def rebuild_team_stats(database: AsyncSession, team_ids: list[UUID]) -> None:
    """Reads only the members' statistics. The caller holds the locks of the teams."""
    await execute_sql(
        database,
        _REBUILD_TEAM_STATS,
        team_ids=team_ids,
        periods=list(RankingPeriod),
        min_match_count=MIN_RANKED_MATCH_COUNT,
        min_member_count=MIN_RANKED_MEMBER_COUNT,
    )
