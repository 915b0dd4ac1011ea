from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import fetch_rows
from app.rankings.schemas import (
    PlayerRanking,
    RankedPlayer,
    RankedTeam,
    RankingMetric,
    RankingPeriod,
    TeamRanking,
)
from app.rankings.stats import MIN_RANKED_MATCH_COUNT

# Players below the minimum sort last, so they do not affect the ranks. Of them, only the viewer's
# row is returned, for its match count.
_SELECT_PLAYERS = text("""
    WITH candidate AS (
        SELECT
            user_id,
            CASE WHEN :is_top_speed THEN outdoor_match_count ELSE match_count END AS match_count,
            round(
                CASE WHEN :is_top_speed THEN top_speed_kmh::numeric
                ELSE score_sum::numeric / match_count END,
                1
            ) AS value
        FROM player_stats
        WHERE period = :period AND user_id = ANY(
            ARRAY(
                SELECT teammate.user_id
                FROM membership AS own
                JOIN membership AS teammate USING (team_id)
                WHERE own.user_id = :viewer_id
            ) || CAST(:viewer_id AS uuid)
        )
    ), ranking AS (
        SELECT
            *,
            rank() OVER (ORDER BY match_count < :min_match_count, value DESC) AS rank,
            row_number() OVER (
                ORDER BY match_count < :min_match_count, value DESC, match_count DESC, user_id
            ) - 1 AS row_index
        FROM candidate
    )
    SELECT *, (SELECT display_name FROM account WHERE id = user_id) AS display_name
    FROM ranking
    WHERE user_id = :viewer_id
        OR (match_count >= :min_match_count AND row_index BETWEEN :first_index AND :last_index)
    ORDER BY row_index
""")

_SELECT_TEAM_PAGE = text("""
    SELECT page.*, (SELECT name FROM team WHERE id = team_id) AS name
    FROM (
        SELECT team_id, score, player_count, rank() OVER (ORDER BY score DESC) AS rank
        FROM team_stats
        WHERE period = :period AND score IS NOT NULL
        ORDER BY score DESC, team_id
        OFFSET :offset LIMIT :row_count
    ) AS page
    ORDER BY rank, team_id
""")

_SELECT_VIEWER_TEAMS = text("""
    SELECT
        team_id, name, score, player_count,
        1 + (
            SELECT count(*) FROM team_stats AS better
            WHERE better.period = :period AND better.score > team_stats.score
        ) AS rank
    FROM membership
    JOIN team_stats USING (team_id)
    JOIN team ON team.id = team_id
    WHERE user_id = :viewer_id AND period = :period AND score IS NOT NULL
    ORDER BY score DESC, team_id
""")


async def get_player_ranking(
    database: AsyncSession,
    viewer_id: UUID,
    period: RankingPeriod,
    metric: RankingMetric,
    offset: int,
    limit: int,
) -> PlayerRanking:
    next_offset = offset + limit
    rows = await fetch_rows(
        database,
        _SELECT_PLAYERS,
        viewer_id=viewer_id,
        period=period,
        is_top_speed=metric is RankingMetric.TOP_SPEED,
        min_match_count=MIN_RANKED_MATCH_COUNT,
        first_index=offset,
        last_index=next_offset,
    )
    ranking = PlayerRanking(
        items=[], next_offset=None, viewer=None, matches_needed=MIN_RANKED_MATCH_COUNT
    )
    for row in rows:
        if row["match_count"] < MIN_RANKED_MATCH_COUNT:
            ranking.matches_needed -= row["match_count"]
            continue
        # A viewer who has uploaded matches may not have a profile yet.
        player = RankedPlayer.model_validate(row | {"display_name": row["display_name"] or ""})
        if player.user_id == viewer_id:
            ranking.viewer, ranking.matches_needed = player, 0
        if offset <= row["row_index"] < next_offset:
            ranking.items.append(player)
        elif row["row_index"] == next_offset:
            ranking.next_offset = next_offset
    return ranking


async def get_team_ranking(
    database: AsyncSession, viewer_id: UUID, period: RankingPeriod, offset: int, limit: int
) -> TeamRanking:
    viewer_rows = await fetch_rows(
        database, _SELECT_VIEWER_TEAMS, viewer_id=viewer_id, period=period
    )
    viewer_teams = [RankedTeam.model_validate(row) for row in viewer_rows]
    viewer_team_ids = {team.team_id for team in viewer_teams}

    page_rows = await fetch_rows(
        database, _SELECT_TEAM_PAGE, period=period, offset=offset, row_count=limit + 1
    )
    teams = [RankedTeam.model_validate(row) for row in page_rows]
    for team in teams:
        if team.team_id not in viewer_team_ids:
            team.team_id = None
    return TeamRanking(
        items=teams[:limit],
        next_offset=offset + limit if len(teams) > limit else None,
        viewer_teams=viewer_teams,
    )
