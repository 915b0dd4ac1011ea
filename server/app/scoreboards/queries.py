from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import text
from sqlmodel.ext.asyncio.session import AsyncSession

from app.database import fetch_rows
from app.pagination import MAX_SORT_KEY, PageRequest, SortKey
from app.scoreboards.schemas import (
    MatchSummary,
    Scoreboard,
    ScoreboardPage,
    ScoreboardPreview,
    ScoreboardRow,
)
from app.teams.access import TeamAccess, TeamResourceNotFoundError

# A session has no end time. It is taken to last this long when looking for an overlap.
_ASSUMED_SESSION_LENGTH = timedelta(minutes=60)

_GPS_METRICS = (
    "distance_m",
    "top_speed_kmh",
    "hsr_count",
    "hsr_distance_m",
    "sprint_count",
    "accel_count",
    "decel_count",
    "direction_changes",
)

_HEADER_COLUMNS = """
    scoreboard.id, scoreboard.team_id, scoreboard.started_at,
    (SELECT name FROM team WHERE id = scoreboard.team_id) AS team_name,
    (
        SELECT title FROM team_session
        WHERE team_id = scoreboard.team_id
            AND NOT cancelled
            AND starts_at BETWEEN scoreboard.started_at - CAST(:session_length AS interval)
                AND scoreboard.ended_at
        ORDER BY abs(extract(epoch FROM starts_at - scoreboard.started_at)), id
        LIMIT 1
    ) AS title
"""

_STANDINGS = """
    SELECT
        owner_id, match_id, energy_score,
        CASE WHEN energy_score IS NOT NULL
            THEN rank() OVER (ORDER BY energy_score DESC NULLS LAST)
        END AS rank,
        row_number() OVER (ORDER BY energy_score DESC NULLS LAST, owner_id) AS row_number
    FROM scoreboard_entry
    WHERE scoreboard_id = {scoreboard_id} AND is_displayed
"""

_PREVIEWS = f"""
    SELECT {_HEADER_COLUMNS}, summary.*
    FROM ({{scoreboards}}) AS scoreboard
    CROSS JOIN LATERAL (
        SELECT
            count(*) AS player_count,
            min(rank) FILTER (WHERE owner_id = :viewer_id) AS viewer_rank,
            coalesce(
                json_agg(
                    json_build_object(
                        'userId', owner_id,
                        'displayName', (SELECT display_name FROM account WHERE id = owner_id),
                        'rank', rank,
                        'energyScore', energy_score
                    )
                    ORDER BY row_number
                ) FILTER (WHERE row_number <= 3 AND rank IS NOT NULL),
                '[]'
            ) AS leaders
        FROM ({_STANDINGS.format(scoreboard_id="scoreboard.id")}) AS standing
    ) AS summary
    ORDER BY scoreboard.started_at DESC, scoreboard.id DESC
"""

_SELECT_TEAM_PREVIEWS = text(
    _PREVIEWS.format(
        scoreboards="""
            SELECT * FROM scoreboard
            WHERE team_id = :team_id AND (started_at, id) < (:cursor_instant, :cursor_id)
            ORDER BY started_at DESC, id DESC
            LIMIT :row_count
        """
    )
)

# An entry exists only while its owner is a member, so this needs no further access check.
_SELECT_MATCH_PREVIEWS = text(
    _PREVIEWS.format(
        scoreboards="""
            SELECT scoreboard.* FROM scoreboard_entry
            JOIN scoreboard ON scoreboard.id = scoreboard_id
            WHERE owner_id = :viewer_id AND match_id = :match_id
        """
    )
)

_SELECT_HEADER = text(f"SELECT {_HEADER_COLUMNS} FROM scoreboard WHERE id = :scoreboard_id")

_SELECT_ROWS = text(f"""
    SELECT
        rank, display_name, match.id, match.owner_id, sport, started_at, ended_at, duration_sec,
        indoor, match.energy_score, avg_hr, max_hr, active_kcal, {", ".join(_GPS_METRICS)}
    FROM ({_STANDINGS.format(scoreboard_id=":scoreboard_id")}) AS standing
    JOIN match ON match.owner_id = standing.owner_id AND match.id = standing.match_id
    JOIN account ON account.id = standing.owner_id
    WHERE is_shared
    ORDER BY row_number
""")


async def list_team_scoreboards(
    database: AsyncSession, viewer: TeamAccess, page: PageRequest
) -> ScoreboardPage:
    rows = await fetch_rows(
        database,
        _SELECT_TEAM_PREVIEWS,
        team_id=viewer.team_id,
        viewer_id=viewer.user_id,
        session_length=_ASSUMED_SESSION_LENGTH,
        **page.build_parameters(MAX_SORT_KEY),
    )
    items, next_cursor = page.split_items(
        [ScoreboardPreview.model_validate(row) for row in rows],
        lambda preview: SortKey(preview.started_at, preview.id),
    )
    return ScoreboardPage(items=items, next_cursor=next_cursor)


async def list_match_scoreboards(
    database: AsyncSession, viewer_id: UUID, match_id: UUID
) -> list[ScoreboardPreview]:
    rows = await fetch_rows(
        database,
        _SELECT_MATCH_PREVIEWS,
        viewer_id=viewer_id,
        match_id=match_id,
        session_length=_ASSUMED_SESSION_LENGTH,
    )
    return [ScoreboardPreview.model_validate(row) for row in rows]


async def get_scoreboard(database: AsyncSession, scoreboard_id: UUID) -> Scoreboard:
    headers = await fetch_rows(
        database,
        _SELECT_HEADER,
        scoreboard_id=scoreboard_id,
        session_length=_ASSUMED_SESSION_LENGTH,
    )
    rows = await fetch_rows(database, _SELECT_ROWS, scoreboard_id=scoreboard_id)
    if not headers or not rows:
        raise TeamResourceNotFoundError
    return Scoreboard.model_validate(
        {**headers[0], "player_count": len(rows), "rows": [_convert_row(row) for row in rows]}
    )


def _convert_row(row: dict[str, Any]) -> ScoreboardRow:
    hidden_metrics = dict.fromkeys(_GPS_METRICS) if row["indoor"] else {}
    return ScoreboardRow(
        rank=row["rank"], match=MatchSummary.model_validate({**row, **hidden_metrics})
    )
